import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DECLINE_REASONS } from '@kinkeli/core';
import { addressOf } from '@kinkeli/dev/network/aliases';
import { REQUEST_CHANNELS } from '@kinkeli/dev/network/books';
import { PAYEES, UNKNOWN } from '@kinkeli/dev/network/directory';
import type { Model } from '../model/model';
import { anAccount, anAlias, anAmount, atOnce, OUTSIDERS, pay, untilAnswered, type Turn } from '../turn';
import type { Area } from './area';

const BUSINESSES = OUTSIDERS.filter((key) => PAYEES[key].business);
const PEOPLE = OUTSIDERS.filter((key) => !PAYEES[key].business);

function requestMoney(turn: Turn, alias = anAlias(turn), reason = turn.reason) {
  const { call, dice } = turn;
  const asked = { toAccountId: anAccount(turn).id, amount: anAmount(turn), expiresInDays: dice.between(1, 7) };
  const request = { key: randomUUID(), input: { ...asked, reason, payer: { by: 'alias', alias } } };
  return untilAnswered(() => call('createRequest', request));
}

/** The first few customers ask each other for more than they may, and block each other. */
const QUARRELLING = 3;

function pester(turn: Turn) {
  const { phone } = turn.dice.pick(turn.customers.slice(0, QUARRELLING));
  let asked = 0;
  return atOnce(5, () => requestMoney(turn, phone, `${turn.reason}.${++asked}`));
}

async function blockOrUnblock(turn: Turn) {
  const { call, dice } = turn;
  const blocked = dice.pick((await call('listBlockedRequesters', {})).items);
  if (blocked && dice.chance(0.5)) return call('unblockRequester', { id: blocked.id });
  const id = (await anOpenRequest(turn, 'received'))?.id;
  if (id) await call('blockRequester', { id });
}

/** A stranger pays the amount of a shared link, and the requester says whether that was for it. */
async function collectByLink(turn: Turn) {
  const { call, dice, network, customer, reason } = turn;
  const { id, amount, toAccountId } = await requestMoney(turn, UNKNOWN.phone);
  const { iban } = customer.accounts.find((account) => account.id === toAccountId);
  // With a reference of its own, the operator does not overturn it.
  const payment = { from: dice.pick(PEOPLE), iban, amount, method: 'qr', reference: reason.replace(' ', '-') };
  await Promise.race([network.moneyIn(payment), sleep(1000)]);
  const { transferId } = (await call('getRequest', { id })).possiblePayment ?? {};
  const input = { transferId, paid: dice.chance(0.7) };
  if (transferId) await untilAnswered(() => call('identifyPayment', { id, input }));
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

const requesterOf = ({ counterpartyName, institution }) => `${counterpartyName} at ${institution}`;

function predict({ witness, rule }: Model) {
  const flooded = rule('a payer has at most three open requests from one requester');
  const reached = rule('no request reaches a payer who has blocked its requester');
  const lists = witness.answered('listRequests').filter(({ input }) => input.direction === 'received');

  for (const { answer } of lists) {
    const open = answer.items.filter(({ status }) => status === 'pending').map(requesterOf);
    for (const requester of new Set(open)) if (open.filter((one) => one === requester).length > 3) flooded(requester);
  }
  for (const block of witness.answered('blockRequester')) {
    const isPayers = ({ userId }) => userId === block.userId;
    const undoings = witness.calls('unblockRequester').filter((call) => isPayers(call) && call.to >= block.from);
    const until = Math.min(...undoings.map(({ from }) => from));
    for (const request of lists.filter(isPayers).flatMap(({ answer }) => answer.items)) {
      const made = Date.parse(request.createdAt);
      if (requesterOf(request) === requesterOf(block.answer) && made > block.to && made < until) reached(request.id);
    }
  }
}

/** A request moves no money by itself. Its payment is predicted like any other. */
export const requests = (): Area => ({
  operations: {
    'request money': [9, requestMoney],
    'accept a request': [8, accept],
    'decline or cancel a request': [4, declineOrCancel],
    'pester someone with requests': [1, pester, QUARRELLING],
    'block or unblock a requester': [1, blockOrUnblock, QUARRELLING],
    'collect by a share link': [2, collectByLink],
    'network: request in': [6, requestIn],
    'network: answer a request': [3, answerFromOutside],
  },
  predict,
});
