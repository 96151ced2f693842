import type { Exchange, Span } from '../witness';
import { DAY } from './calendar';
import type { Model } from './model';

/** The calls that reset this customer's PIN. One that has no answer may or may not have. */
export function resetsOf({ customers, witness }: Model, userId: string): Exchange[] {
  const { customerNo } = customers.find((customer) => customer.userId === userId);
  const started = witness.calls('startRecovery').filter(({ input }) => input.customerNo === customerNo);
  const tickets = started.map(({ input }) => input.ticket);
  return witness.calls('registerDevice').filter(({ input, errorCode }) => tickets.includes(input.ticket) && !errorCode);
}

export const mayBeRestricted = (resets: Span[], { from, to }: Span) =>
  resets.some((reset) => reset.from <= to && from < reset.to + DAY);
