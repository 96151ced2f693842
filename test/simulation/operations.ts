import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, DECLINE_REASONS, encodeQr, localDay, REPEATS } from '@kinkeli/core';
import type { Quote, Timing } from '@kinkeli/core/api';
import { addressOf } from '@kinkeli/dev/network/aliases';
import { REQUEST_CHANNELS } from '@kinkeli/dev/network/books';
import { ibanAt, NEW_BANK, ownInstitution, PAYEES, UNKNOWN } from '@kinkeli/dev/network/directory';
import { PAYEE_KEYS } from '@kinkeli/dev/network/holders';
import { NOTICES } from '@kinkeli/dev/network/notices';
import { personalCode, SAMPLE_CODES } from '@kinkeli/dev/network/sample-codes';
import { Refused, type Phone } from '@kinkeli/dev/server/client';
import { renewEntries } from '@kinkeli/server/accounts/directory-entries';
import { registerCustomers } from '@kinkeli/server/accounts/register';
import { directoryEntries } from '@kinkeli/server/store/tables/accounts';
import { transact } from '@kinkeli/server/store/transact';
import type { Dice } from './dice';
import { Lost } from './faults';
import { merchantCode } from './merchant-code';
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

const OUTSIDERS = PAYEE_KEYS.filter((key) => !PAYEES[key].institution.down);
const BUSINESSES = OUTSIDERS.filter((key) => PAYEES[key].business);
const PEOPLE = OUTSIDERS.filter((key) => !PAYEES[key].business);
const POSITIONS = [
  { latitude: 14.69, longitude: -17.44 },
  { latitude: 6.37, longitude: 2.39 },
  { latitude: 16.27, longitude: 0 },
  undefined,
];
/** Few enough that customers compete for them. One is someone's at another bank. */
const SPARE_ALIASES = ['+221769000001', '+221769000002', '+221769000003', PAYEES.cheikh.phone, 'tontine', 'boutique'];
const TRIES = 200;

const anAccount = ({ dice, customer }: Turn) => dice.pick(customer.accounts);
const aDate = ({ dice, clock, customer }: Turn) => addDays(localDay(clock.now(), customer.country), dice.between(1, 2));
const anAmount = ({ dice }: Turn) => dice.between(95, dice.pick([9000, 9000, 60_000, 60_000, 2_100_000]));

const anAlias = ({ dice, customers }: Turn) =>
  dice.chance(0.1)
    ? dice.pick([...SPARE_ALIASES, UNKNOWN.phone])
    : dice.pick([dice.pick(customers), PAYEES[dice.pick(OUTSIDERS)]]).phone;

const anIban = ({ dice, customers }: Turn) =>
  dice.pick([dice.pick(dice.pick(customers).accounts), PAYEES[dice.pick(OUTSIDERS)]]).iban ?? UNKNOWN.iban;

function aCode(turn: Turn) {
  const { dice, customers } = turn;
  const amount = dice.chance(0.5) ? anAmount(turn) : undefined;
  const { iban, country } = dice.pick(dice.pick(customers).accounts);
  return dice.pick([
    encodeQr({ address: addressOf(turn.network.books, iban) ?? UNKNOWN.address, country, amount }),
    personalCode(PAYEES[dice.pick(OUTSIDERS)], amount),
    merchantCode(
      PAYEES[dice.pick([...BUSINESSES, 'cheikh'])],
      dice.pick(['000', '400', '500']),
      dice.between(1, 999_999),
    ),
    dice.pick([SAMPLE_CODES.shop, SAMPLE_CODES.sale, SAMPLE_CODES.trader, SAMPLE_CODES.till]).raw,
  ]);
}

async function quoteFor(turn: Turn, payee, terms: { amount?: number; schedule?: Timing } = {}) {
  const { call, reason } = turn;
  const { id: lookupId, lockedAmount } = await untilAnswered(() => call('lookUp', { input: payee }));
  const amount = lockedAmount ?? anAmount(turn);
  const input = { lookupId, fromAccountId: anAccount(turn).id, amount, reason, ...terms };
  return untilAnswered(() => call('createQuote', { input }));
}

/** PROOF_USED answers an unlock on the way that was repeated, and not the call itself. */
const leavesDoubt = (error: unknown) =>
  error instanceof Refused ? error.status >= 500 || error.refusal.errorCode === 'PROOF_USED' : error instanceof Lost;

/** Makes the first call, and the second for as long as the outcome is in doubt. */
async function untilAnswered<Answer>(first: () => Promise<Answer>, again = first): Promise<Answer> {
  for (let tries = 0; ; tries++) {
    try {
      return await (tries === 0 ? first() : again());
    } catch (error) {
      if (!leavesDoubt(error) || tries === TRIES) throw error;
      await sleep(tries);
    }
  }
}

async function submit({ call, customer, dice, witness }: Turn, quote: Quote) {
  const confirmed = customer.confirm(quote);
  witness.payments.set(confirmed.key, quote);
  const input = { ...confirmed.input, position: dice.pick(POSITIONS) };
  const send = () => call('submitTransfer', { ...confirmed, input });
  const ask = () => call('findOutcome', { key: confirmed.key });
  const { transfer } = await untilAnswered(send, dice.pick([send, ask, ask]));
  if (transfer?.networkRef && dice.chance(0.3)) await call('getTransfer', { id: transfer.id, input: {} });
}

/** Sees every attempt to its end, even when one is refused. */
async function atOnce(count: number, attempt: () => Promise<void>) {
  const attempts = Array.from({ length: count }, attempt);
  await Promise.allSettled(attempts);
  await Promise.all(attempts);
}

/** Now and then the quote is confirmed twice, under two keys. */
const pay = (turn: Turn, quote: Quote) => atOnce(turn.dice.chance(0.05) ? 2 : 1, () => submit(turn, quote));

/** Each may be affordable alone. Together they pass the daily limit, if not the balance. */
function overspend(turn: Turn) {
  const amount = turn.dice.between(1_700_000, 2_000_000);
  const payee = { by: 'alias', alias: PAYEES[turn.dice.pick(OUTSIDERS)].phone };
  return atOnce(3, async () => submit(turn, await quoteFor(turn, payee, { amount })));
}

async function anOpenRequest({ call, dice }: Turn, direction: 'sent' | 'received') {
  const { items } = await call('listRequests', { input: { direction } });
  return dice.pick(items.filter(({ status }) => status === 'pending'));
}

const fromOutside = (turn: Turn) => ({
  from: turn.dice.pick(OUTSIDERS),
  iban: anAccount(turn).iban,
  amount: anAmount(turn),
  reason: turn.reason,
});

/** A person's request, a bill or a shop's. */
function aRequest(turn: Turn) {
  const { dice } = turn;
  const asked = { ...fromOutside(turn), channel: dice.pick(REQUEST_CHANNELS) };
  if (asked.channel === '631') return { ...asked, from: dice.pick(PEOPLE) };
  const document = { documentNumber: `F-${dice.between(1, 99_999)}` };
  const cashBack = { cashBack: Math.floor(asked.amount / 2), cashBackFee: dice.pick([0, 25]) };
  const particulars = dice.pick(asked.channel === '401' ? [document] : [{}, document, { breakdown: true }, cashBack]);
  return { ...asked, ...particulars, from: dice.pick(BUSINESSES), expiresInDays: dice.pick([2, 30, 365]) };
}

/** As an import does. The directory can be told of a new city or passport, but not of a new name. */
function changeRecord({ store, customer, dice, relisted }: Turn) {
  const version = dice.between(1, 999);
  const change = dice.pick([
    { city: `City ${version}` },
    { idNumber: `${customer.idNumber}N${version}` },
    { name: `${customer.name} Renamed ${version}` },
  ]);
  if (change.idNumber && customer.idKind === 'passport') relisted.add(customer.userId);
  customer.record = { ...customer.record, ...change };
  return registerCustomers(store, [customer.record]);
}

/** As the operator does for a customer whose name has changed. */
function registerAgain({ store, customer: { userId }, relisted }: Turn) {
  relisted.add(userId);
  return transact(store, { users: [userId] }, async ({ now }, tx) => {
    const entries = (await tx.select().from(directoryEntries)).filter((it) => it.userId === userId && it.holds);
    await renewEntries(
      tx,
      userId,
      entries.map(({ id }) => id),
      now,
    );
  });
}

async function returnMoney({ dice, network }: Turn) {
  const recent = [...network.books.transfers.keys()].slice(-20);
  const partlyReturned = [...network.books.returns.values()].slice(-3).map(({ endToEndId }) => endToEndId);
  const paid = dice.pick(dice.pick([recent, recent, partlyReturned]).filter(network.returnable));
  if (!paid) return;
  const amount = dice.pick([undefined, dice.between(1, network.returnable(paid))]);
  void network.returnMoney(paid, { amount, fate: dice.chance(0.25) ? 'rejected' : 'settled' });
}

const addOrRemoveAlias = async (turn: Turn) => {
  const { call, customer, dice, inbox } = turn;
  const { items } = await call('listAliases', {});
  const id = items.find((alias) => SPARE_ALIASES.includes(alias.value))?.id;
  if (id) return call('removeAlias', { id, input: { authorisation: customer.authorise({ type: 'removeAlias', id }) } });

  const wanted = { accountId: anAccount(turn).id, value: dice.pick(SPARE_ALIASES) };
  const type = wanted.value.startsWith('+') ? 'phone' : 'custom';
  const authorisation = customer.authorise({ type: 'addAlias', ...wanted });
  const { alias } = await call('addAlias', { input: { ...wanted, type, authorisation } });
  // When two customers want one number at once, one of them reads the other's code and is refused.
  const { code } = inbox
    .messages()
    .find((sms) => sms.code && sms.to === (type === 'phone' ? wanted.value : customer.phone));
  return call('verifyAlias', { id: alias.id, input: { code } });
};

async function changeSchedule(turn: Turn) {
  const { call, customer, dice } = turn;
  const schedule = dice.pick((await call('listSchedules', {})).items);
  if (!schedule) return;
  const { id, status } = schedule;
  if (dice.chance(0.3)) return call('deleteSchedule', { id });
  if (dice.chance(0.5)) {
    const amount = anAmount(turn);
    const edit = { amount, date: aDate(turn), ...(await call('getScheduleFee', { id, input: { amount } })) };
    const authorisation = customer.authorise({ type: 'editSchedule', id, ...edit });
    return call('editSchedule', { id, input: { ...edit, authorisation } });
  }
  if (status === 'active') return call('pauseSchedule', { id });
  return call('resumeSchedule', { id, input: { authorisation: customer.authorise({ type: 'resumeSchedule', id }) } });
}

/** Each kind of operation, with how often it comes up and, if only a few customers do it, how many. */
export const OPERATIONS: Record<string, [weight: number, run: (turn: Turn) => Promise<unknown>, customers?: number]> = {
  'pay an alias': [16, async (turn) => pay(turn, await quoteFor(turn, { by: 'alias', alias: anAlias(turn) }))],
  'pay an IBAN': [10, async (turn) => pay(turn, await quoteFor(turn, { by: 'iban', iban: anIban(turn) }))],
  'pay a QR code': [10, async (turn) => pay(turn, await quoteFor(turn, { by: 'qr', raw: aCode(turn) }))],
  'pay a beneficiary': [
    3,
    async (turn) => {
      const id = turn.dice.pick((await turn.call('getOverview', {})).beneficiaries)?.id;
      if (id) await pay(turn, await quoteFor(turn, { by: 'beneficiary', id }));
    },
  ],
  'pay too much at once': [2, overspend],
  'read the history': [11, (turn) => turn.call('listTransfers', { id: anAccount(turn).id, input: {} })],

  'request money': [
    9,
    (turn) => {
      const { call, dice, reason } = turn;
      const asked = { toAccountId: anAccount(turn).id, amount: anAmount(turn), expiresInDays: dice.between(1, 7) };
      const request = { key: randomUUID(), input: { ...asked, reason, payer: { by: 'alias', alias: anAlias(turn) } } };
      return untilAnswered(() => call('createRequest', request));
    },
  ],
  'accept a request': [
    8,
    async (turn) => {
      const id = (await anOpenRequest(turn, 'received'))?.id;
      if (id) await pay(turn, await turn.call('acceptRequest', { id, input: { fromAccountId: anAccount(turn).id } }));
    },
  ],
  'decline or cancel a request': [
    4,
    async (turn) => {
      const direction = turn.dice.pick(['sent', 'received']);
      const id = (await anOpenRequest(turn, direction))?.id;
      if (!id) return;
      if (direction === 'sent') await turn.call('cancelRequest', { id });
      else
        await turn.call('declineRequest', { id, input: { reason: turn.dice.pick([...DECLINE_REASONS, undefined]) } });
    },
  ],

  'schedule a payment': [
    4,
    async (turn) => {
      const schedule = { date: aDate(turn), repeat: turn.dice.pick(REPEATS) };
      const confirmed = turn.customer.confirm(
        await quoteFor(turn, { by: 'alias', alias: anAlias(turn) }, { schedule }),
      );
      return untilAnswered(() => turn.call('createSchedule', confirmed));
    },
  ],
  'change a schedule': [3, changeSchedule],
  'add or remove an alias': [4, addOrRemoveAlias],
  'change a record': [1, changeRecord, 6],
  'register a customer again': [1, registerAgain, 2],

  'network: money in': [
    9,
    async (turn) => {
      const { dice, network } = turn;
      const payment = {
        ...fromOutside(turn),
        method: dice.pick(['alias', 'iban', 'qr']),
        naming: dice.pick(['iban', 'address', 'other']),
      };
      void network.moneyIn(dice.chance(0.05) ? { ...payment, iban: ibanAt(ownInstitution('SN'), 999_999) } : payment);
    },
  ],
  'network: request in': [
    6,
    async (turn) => {
      const request = aRequest(turn);
      if (addressOf(turn.network.books, request.iban)) await turn.network.requestIn(request);
    },
  ],
  'network: answer a request': [
    3,
    async ({ dice, network }) => {
      const open = [...network.books.requests.values()].filter(
        (it) => it.direction === 'out' && it.status === 'pending',
      );
      const reference = dice.pick(open.slice(-5))?.reference;
      if (reference)
        void network.answerRequest(
          reference,
          dice.pick(['pay', 'pay', 'decline']),
          dice.pick(['BE05', 'AM09', 'APAR', 'AC06']),
        );
    },
  ],
  'network: return money': [3, returnMoney],
  'network: notice': [1, ({ dice, network }) => network.notify(dice.pick(Object.keys(NOTICES)))],
  'network: availability test': [1, (turn) => turn.network.testAvailability(anAccount(turn).iban)],
  'network: enable or disable a bank': [
    1,
    async ({ dice, network }) => {
      network.setMember({ code: NEW_BANK.code, status: dice.pick(['ENBL', 'ENBL', 'DSBL']) });
      if (dice.chance(0.5)) await network.announceMembers();
    },
  ],
};
