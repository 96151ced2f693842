import type { Customer } from '../population';
import type { Span } from '../witness';
import { dayAt } from './calendar';
import type { Shown } from './shown';

export const DAILY_LIMIT = 5_000_000;

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/**
 * Bounds on what one customer could spend at a past moment. Only the bank knows who won a race, so the times are
 * those of their History, whose amounts the model checks by itself.
 */
export function fundsOf({ record, country }: Customer, { accounts, history, notifications }: Shown) {
  const notified = new Map(notifications.map((it) => [`${it.payloadId} ${it.event}`, Date.parse(it.createdAt)]));
  const rows = history.map((row) => ({
    ...row,
    at: Date.parse(row.createdAt),
    day: dayAt(Date.parse(row.createdAt), country),
    /** One that did not settle held its money until the customer was told so. */
    until: (row.status !== 'settled' && notified.get(`${row.id} ${row.status}`)) || Infinity,
  }));

  function available(accountId: string, counts: (row: (typeof rows)[number]) => boolean) {
    const { iban } = accounts.find(({ id }) => id === accountId);
    const counted = rows.filter((row) => row.fromAccountId === accountId && counts(row));
    const moved = counted.map(({ direction, amount, fee }) => (direction === 'in' ? amount : -amount - fee));
    return record.accounts.find((account) => account.iban === iban).openingBalance + sum(moved);
  }

  const paymentsLiveIn = ({ from, to }: Span, kinds = ['payment']) =>
    rows.filter((row) => row.direction === 'out' && kinds.includes(row.kind) && row.at <= to && row.until >= from);

  return {
    paymentsLiveIn,
    /** The most that can have been available just before this time. */
    mostAt: (accountId: string, time: number) =>
      available(accountId, (row) =>
        row.direction === 'in' ? row.at <= time : row.at < time && row.status === 'settled',
      ),

    /** False for a refusal, for lack of funds or of daily allowance, that was true at no moment of the span. */
    mayExplain(errorCode: string, accountId: string, { amount, fee }, span: Span): boolean {
      const { from, to } = span;
      if (errorCode === 'INSUFFICIENT_FUNDS') {
        const least = available(accountId, (row) =>
          row.direction === 'in' ? row.at < from : row.at <= to && row.until >= from,
        );
        return least < amount + fee;
      }
      if (errorCode !== 'DAILY_LIMIT_EXCEEDED') return true;
      const today = paymentsLiveIn(span).filter(({ day }) => day >= dayAt(from, country));
      return sum(today.map((row) => row.amount)) + amount > DAILY_LIMIT;
    },
  };
}
