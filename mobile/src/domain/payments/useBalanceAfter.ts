import type { Quote } from '@kinkeli/core/api';
import { useState } from 'react';
import { useAccounts } from '../accounts/useAccounts';

/** The quote's figure until the account changes. It stands still while `paying`, when the change may be this payment. */
export function useBalanceAfter(quote: Quote, paying: boolean): number {
  const account = useAccounts().find(quote.fromAccountId);
  const quoted = { quoteId: quote.id, version: account?.version, balance: quote.balanceAfter };
  const [shown, setShown] = useState(quoted);

  if (shown.quoteId !== quote.id) setShown(quoted);
  else if (account && account.version !== shown.version && !paying)
    setShown({ ...quoted, balance: account.availableBalance - quote.amount - quote.fee });
  return shown.balance;
}
