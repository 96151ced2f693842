import { formatXof, sameName } from '@kinkeli/core';
import type { Input, Lookup, Payee, Quote, RequestDetails } from '@kinkeli/core/api';
import type { TFunction } from 'i18next';
import type { Api } from '../../services/createServices';
import { hasCode, ProblemError } from '../../shared/problem';

/** A payee who was found, and how to find them again. */
export interface Recipient {
  query: Input<'lookUp'>;
  lookup: Lookup;
}

/** All that it takes to quote a payment, again if need be. */
type Order =
  | ({ recipient: Recipient } & Omit<Input<'createQuote'>, 'lookupId'>)
  /** `unlocated`: the user chose to pay it with no position. */
  | { requestId: string; fromAccountId: string; unlocated?: boolean }
  | { returnOf: string };

export interface QuotedOrder {
  order: Order;
  quote: Quote;
}

/** What was entered for a payment, from which a new one starts. */
export interface Draft {
  query: Recipient['query'];
  payee: Omit<Payee, 'country'>;
  fromAccountId: string;
  amount: number;
  reason: string | null;
}

/** What a send opens with. Each screen up to Amount passes it on. */
export interface SendStart {
  scheduled?: boolean;
  draft?: Draft;
}

export const draftOf = ({ order, quote: { payee, fromAccountId, amount, reason } }: QuotedOrder): Draft | undefined =>
  'recipient' in order ? { query: order.recipient.query, payee, fromAccountId, amount, reason } : undefined;

/** With no position, the network cannot tie a payment to a bill or a shop's request. */
export const wantsPosition = (details: RequestDetails | undefined): boolean =>
  !!details && details.kind !== 'person' && !details.plainOrder;

/** The server forgets quotes and lookups a day after they expire, and then does not find them. */
export const hasLapsed = (error: unknown): boolean => hasCode(error, 'QUOTE_EXPIRED', 'LOOKUP_EXPIRED', 'NOT_FOUND');

const PROMPTS = {
  pay: 'confirm.payPrompt',
  schedule: 'confirm.schedulePrompt',
  return: 'returns.confirm.prompt',
} as const;

/** What the PIN pad and the biometric prompt say is being authorised. */
export const purposeOf = (
  t: TFunction,
  kind: keyof typeof PROMPTS,
  { amount, payee }: Pick<Quote, 'amount' | 'payee'>,
) => ({
  text: t(PROMPTS[kind], { amount: formatXof(amount), name: payee.name }),
});

export const findRecipient = async (api: Api, query: Recipient['query']): Promise<Recipient> => ({
  query,
  lookup: await api.transfers.lookUp(query),
});

export async function quoteOrder(api: Api, order: Order): Promise<QuotedOrder> {
  if ('returnOf' in order) return { order, quote: await api.transfers.quoteReturn(order.returnOf) };
  if ('requestId' in order) return { order, quote: await api.requests.accept(order.requestId, order.fromAccountId) };

  const { recipient, ...terms } = order;
  const quoteFor = async (found: Recipient) => ({
    order: { ...terms, recipient: found },
    quote: await api.transfers.quote({ ...terms, lookupId: found.lookup.id }),
  });
  try {
    return await quoteFor(recipient);
  } catch (error) {
    if (!hasLapsed(error)) throw error;
    const again = await findRecipient(api, recipient.query);
    if (sameName(again.lookup.payee.name, recipient.lookup.payee.name)) return quoteFor(again);
    throw new ProblemError({ errorCode: 'HOLDER_CHANGED' });
  }
}
