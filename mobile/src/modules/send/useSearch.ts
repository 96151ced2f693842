import { useEffect } from 'react';
import type { Recipient, SendStart } from '../../domain/payments/order';
import { useRecipient } from '../../domain/recipients/useRecipient';
import { useAppNavigation } from '../routes';

/** A search that leads to Amount, unless the user has gone on to another screen by then. */
export function useSearch(start: SendStart | undefined) {
  const navigation = useAppNavigation();
  const onFound = (recipient: Recipient) => navigation.navigate('Amount', { ...start, recipient });
  const search = useRecipient(onFound);
  useEffect(() => navigation.addListener('blur', search.abandon), [navigation, search.abandon]);
  return { search, onFound };
}
