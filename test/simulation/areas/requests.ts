import { randomUUID } from 'node:crypto';
import { DECLINE_REASONS } from '@kinkeli/core';
import { addressOf } from '@kinkeli/dev/network/aliases';
import { REQUEST_CHANNELS } from '@kinkeli/dev/network/books';
import { PAYEES } from '@kinkeli/dev/network/directory';
import { anAccount, anAlias, anAmount, OUTSIDERS, pay, untilAnswered, type Turn } from '../turn';
import type { Area } from './area';

const BUSINESSES = OUTSIDERS.filter((key) => PAYEES[key].business);
const PEOPLE = OUTSIDERS.filter((key) => !PAYEES[key].business);

function requestMoney(turn: Turn) {
  const { call, dice, reason } = turn;
  const asked = { toAccountId: anAccount(turn).id, amount: anAmount(turn), expiresInDays: dice.between(1, 7) };
  const request = { key: randomUUID(), input: { ...asked, reason, payer: { by: 'alias', alias: anAlias(turn) } } };
  return untilAnswered(() => call('createRequest', request));
}

async function anOpenRequest({ call, dice }: Turn, direction: 'sent' | 'received') {
  const { items } = await call('listRequests', { input: { direction } });
  return dice.pick(items.filter(({ status }) => status === 'pending'));
}

async function accept(turn: Turn) {
  const id = (await anOpenRequest(turn, 'received'))?.id;
  if (id) await pay(turn, await turn.call('acceptRequest', { id, input: { fromAccountId: anAccount(turn).id } }));
}

async function declineOrCancel(turn: Turn) {
  const { call, dice } = turn;
  const direction = dice.pick(['sent', 'received']);
  const id = (await anOpenRequest(turn, direction))?.id;
  if (!id) return;
  if (direction === 'sent') await call('cancelRequest', { id });
  else await call('declineRequest', { id, input: { reason: dice.pick([...DECLINE_REASONS, undefined]) } });
}

/** A person's request, a bill or a shop's. */
function aRequest(turn: Turn) {
  const { dice, reason } = turn;
  const asked = { iban: anAccount(turn).iban, amount: anAmount(turn), reason, channel: dice.pick(REQUEST_CHANNELS) };
  if (asked.channel === '631') return { ...asked, from: dice.pick(PEOPLE) };
  const document = { documentNumber: `F-${dice.between(1, 99_999)}` };
  const cashBack = { cashBack: Math.floor(asked.amount / 2), cashBackFee: dice.pick([0, 25]) };
  const particulars = dice.pick(asked.channel === '401' ? [document] : [{}, document, { breakdown: true }, cashBack]);
  return { ...asked, ...particulars, from: dice.pick(BUSINESSES), expiresInDays: dice.pick([2, 30, 365]) };
}

async function requestIn(turn: Turn) {
  const request = aRequest(turn);
  if (addressOf(turn.network.books, request.iban)) await turn.network.requestIn(request);
}

async function answerFromOutside({ dice, network }: Turn) {
  const open = [...network.books.requests.values()].filter((it) => it.direction === 'out' && it.status === 'pending');
  const reference = dice.pick(open.slice(-5))?.reference;
  if (!reference) return;
  void network.answerRequest(
    reference,
    dice.pick(['pay', 'pay', 'decline']),
    dice.pick(['BE05', 'AM09', 'APAR', 'AC06']),
  );
}

/** A request moves no money by itself. Its payment is predicted like any other. */
export const requests = (): Area => ({
  operations: {
    'request money': [9, requestMoney],
    'accept a request': [8, accept],
    'decline or cancel a request': [4, declineOrCancel],
    'network: request in': [6, requestIn],
    'network: answer a request': [3, answerFromOutside],
  },
});
