import { setTimeout as sleep } from 'node:timers/promises';
import type { Quote, Timing } from '@kinkeli/core/api';
import { PAYEES, UNKNOWN } from '@kinkeli/dev/network/directory';
import { PAYEE_KEYS } from '@kinkeli/dev/network/holders';
import { Refused, type Phone } from '@kinkeli/dev/server/client';
import type { Dice } from './dice';
import { Lost } from './faults';
import { TARIFF } from './model/tariff';
import type { Customer } from './population';
import type { Stage } from './stage';

/** One customer's turn. `call` goes over a link that loses and repeats things. */
export interface Turn extends Stage {
  dice: Dice;
  customer: Customer;
  call: Phone['call'];
  /** A reason that no other operation gives. */
  reason: string;
}

export const OUTSIDERS = PAYEE_KEYS.filter((key) => !PAYEES[key].institution.down);
/** Few enough that customers compete for them. One is someone's at another bank. */
export const SPARE_ALIASES = [
  '+221769000001',
  '+221769000002',
  '+221769000003',
  PAYEES.cheikh.phone,
  'tontine',
  'boutique',
];
const POSITIONS = [
  { latitude: 14.69, longitude: -17.44 },
  { latitude: 6.37, longitude: 2.39 },
  { latitude: 16.27, longitude: 0 },
  undefined,
];
const FEE_THRESHOLDS = Object.values(TARIFF).flatMap(({ freeUpTo }) => [freeUpTo, freeUpTo + 1]);
const TRIES = 200;

export const anAccount = ({ dice, customer }: Turn) => dice.pick(customer.accounts);
export const anAmount = ({ dice }: Turn) => dice.between(95, dice.pick([9000, 9000, 60_000, 60_000, 2_100_000]));

export const anAlias = ({ dice, customers }: Turn) =>
  dice.chance(0.1)
    ? dice.pick([...SPARE_ALIASES, UNKNOWN.phone])
    : dice.pick([dice.pick(customers), PAYEES[dice.pick(OUTSIDERS)]]).phone;

/** A wallet's number, typed in any usual way. Now and then it is asked of the wrong issuer. */
export function aWallet({ dice }: Turn) {
  const wallets = OUTSIDERS.map((key) => PAYEES[key]).filter(({ iban }) => !iban);
  const { phone, institution } = dice.pick(wallets);
  const number = dice.pick([phone, phone.slice(1), `00${phone.slice(1)}`, phone.slice(4).replace(/../g, '$& ')]);
  return { by: 'account', institution: (dice.chance(0.1) ? dice.pick(wallets).institution : institution).code, number };
}

/** PROOF_USED answers an unlock on the way that was repeated, and not the call itself. */
const leavesDoubt = (error: unknown) =>
  error instanceof Refused ? error.status >= 500 || error.refusal.errorCode === 'PROOF_USED' : error instanceof Lost;

/** Makes the first call, and the second for as long as the outcome is in doubt. */
export async function untilAnswered<Answer>(first: () => Promise<Answer>, again = first): Promise<Answer> {
  for (let tries = 0; ; tries++) {
    try {
      return await (tries === 0 ? first() : again());
    } catch (error) {
      if (!leavesDoubt(error) || tries === TRIES) throw error;
      await sleep(tries);
    }
  }
}

export async function quoteFor(
  turn: Turn,
  payee,
  terms: { amount?: number; fromAccountId?: string; schedule?: Timing } = {},
) {
  const { call, dice, reason } = turn;
  const { id: lookupId, lockedAmount } = await untilAnswered(() => call('lookUp', { input: payee }));
  const amount = lockedAmount ?? (dice.chance(0.15) ? dice.pick(FEE_THRESHOLDS) : anAmount(turn));
  const input = { lookupId, fromAccountId: anAccount(turn).id, amount, reason, ...terms };
  return untilAnswered(() => call('createQuote', { input }));
}

const isSignedOut = (error) => error.refusal?.errorCode === 'SESSION_REVOKED';

/** A try may have got through before its device was signed out. */
async function askFromNextDevice(customer: Customer, key: string) {
  await customer.signingIn;
  const { call } = customer;
  await untilAnswered(() => call('findOutcome', { key })).catch((error) => {
    const replaced = customer.signingIn || customer.call !== call;
    if (!isSignedOut(error) || !replaced) throw error;
    return askFromNextDevice(customer, key);
  });
}

export async function submit({ call, customer, dice, witness }: Turn, quote: Quote) {
  const { key, input } = customer.confirm(quote);
  witness.payments.set(key, quote);
  const position = dice.pick(POSITIONS);
  const send = () => call('submitTransfer', { key, input: { ...input, position } });
  const ask = () => call('findOutcome', { key });
  const { transfer } = await untilAnswered(send, dice.pick([send, ask, ask])).catch(async (error) => {
    if (isSignedOut(error)) await askFromNextDevice(customer, key);
    throw error;
  });
  if (transfer?.networkRef && dice.chance(0.3)) await call('getTransfer', { id: transfer.id, input: {} });
}

/** Sees every attempt to its end, even when one is refused. */
export async function atOnce(count: number, attempt: () => Promise<void>) {
  const attempts = Array.from({ length: count }, attempt);
  await Promise.allSettled(attempts);
  await Promise.all(attempts);
}

/** Now and then the quote is confirmed twice, under two keys. */
export const pay = (turn: Turn, quote: Quote) => atOnce(turn.dice.chance(0.05) ? 2 : 1, () => submit(turn, quote));
