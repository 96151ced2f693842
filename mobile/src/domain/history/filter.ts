import { isFinal, localDay, searchText, searchWords, type Country } from '@kinkeli/core';
import type { Input, Transfer } from '@kinkeli/core/api';

export type HistoryFilter = Omit<Input<'listTransfers'>, 'cursor'>;

/** The server's filter, for what the phone learns after a page was read, and for use offline. */
export function matching({ direction, status, from, to, search = '' }: HistoryFilter, country: Country) {
  const words = searchWords(search);
  return (transfer: Transfer): boolean =>
    (!direction || transfer.direction === direction) &&
    (!status || (status === 'pending' ? !isFinal(transfer) : transfer.status === status)) &&
    (!from || localDay(transfer.createdAt, country) >= from) &&
    (!to || localDay(transfer.createdAt, country) <= to) &&
    words.every((word) => searchText(transfer).includes(word));
}
