import { encodeQr } from '@kinkeli/core';
import { addressOf } from '@kinkeli/dev/network/aliases';
import { PAYEES, UNKNOWN } from '@kinkeli/dev/network/directory';
import { personalCode, SAMPLE_CODES } from '@kinkeli/dev/network/sample-codes';
import { merchantCode } from '../merchant-code';
import type { Model } from '../model/model';
import { expectPayment, readOrders } from '../model/orders';
import { anAccount, anAlias, anAmount, atOnce, aWallet, OUTSIDERS, pay, quoteFor, submit, type Turn } from '../turn';
import type { Area } from './area';

const SHOPS = [...OUTSIDERS.filter((key) => PAYEES[key].business), 'cheikh'];

const anIban = ({ dice, customers }: Turn) =>
  dice.pick([dice.pick(dice.pick(customers).accounts), PAYEES[dice.pick(OUTSIDERS)]]).iban ?? UNKNOWN.iban;

function aCode(turn: Turn) {
  const { dice, customers } = turn;
  const amount = dice.chance(0.5) ? anAmount(turn) : undefined;
  const { iban, country } = dice.pick(dice.pick(customers).accounts);
  return dice.pick([
    encodeQr({ address: addressOf(turn.network.books, iban) ?? UNKNOWN.address, country, amount }),
    personalCode(PAYEES[dice.pick(OUTSIDERS)], amount),
    merchantCode(PAYEES[dice.pick(SHOPS)], dice.pick(['000', '400', '500']), dice.between(1, 999_999)),
    dice.pick([SAMPLE_CODES.shop, SAMPLE_CODES.sale, SAMPLE_CODES.trader, SAMPLE_CODES.till]).raw,
  ]);
}

async function payBeneficiary(turn: Turn) {
  const id = turn.dice.pick((await turn.call('getOverview', {})).beneficiaries)?.id;
  if (id) await pay(turn, await quoteFor(turn, { by: 'beneficiary', id }));
}

async function payAgain(turn: Turn) {
  const { items } = await turn.call('listTransfers', { id: anAccount(turn).id, input: { direction: 'out' } });
  const id = turn.dice.pick(items)?.id;
  if (id) await pay(turn, await quoteFor(turn, { by: 'transfer', id }));
}

async function moveBetweenAccounts(turn: Turn) {
  const from = anAccount(turn);
  const to = turn.dice.pick(turn.customer.accounts.filter((account) => account !== from));
  if (to) await pay(turn, await quoteFor(turn, { by: 'iban', iban: to.iban }, { fromAccountId: from.id }));
}

/** Each may be affordable alone. Together they pass the daily limit, if not the balance. */
function overspend(turn: Turn) {
  const amount = turn.dice.between(1_700_000, 2_000_000);
  const payee = { by: 'alias', alias: PAYEES[turn.dice.pick(OUTSIDERS)].phone };
  return atOnce(3, async () => submit(turn, await quoteFor(turn, payee, { amount })));
}

/** Covers every submitted quote but a return's. */
function predict(model: Model) {
  const { witness, funds, rule } = model;
  const wrongQuote = rule("each quote has the payee and the amount asked for, and the tariff's fee");
  const wrongRefusal = rule('a payment is refused for funds or the daily limit only when it would pass them');
  const overdrawn = rule('no payment is made without the funds');
  const orders = readOrders(model);

  for (const { quote, accountId, payee, amount, fee } of orders.values()) {
    if (!payee || quote.fromAccountId !== accountId || quote.amount !== amount || quote.fee !== fee)
      wrongQuote(`${quote.amount}+${quote.fee} to ${quote.payee.name}, against ${amount}+${fee} to ${payee?.holder}`);
  }

  const asToAStranger = rule("a move between one's own accounts raises no warning and makes no beneficiary");
  for (const { quote, payer, payee, schedule } of orders.values()) {
    if (payer.userId === payee?.userId && !schedule && quote.warnings.length > 0)
      asToAStranger(`${quote.warnings} from ${payer.iban}`);
  }
  for (const { answer } of witness.answered('getOverview')) {
    for (const { iban } of answer.accounts)
      if (answer.beneficiaries.some(({ aliasOrIban }) => aliasOrIban === iban)) asToAStranger(`${iban} is listed`);
  }

  const made = [];
  for (const [key, { id, returnOf }] of witness.payments) {
    if (returnOf) continue;
    const order = orders.get(id);
    const { answer, errorCode, ...span } = witness.outcomeOf(key);
    if (answer?.transfer)
      made.push({ ...order, reference: answer.transfer.reference, createdAt: answer.transfer.createdAt });
    else if (!funds.get(order.payer.userId).mayExplain(errorCode, order.accountId, order, span))
      wrongRefusal(`${errorCode} for ${order.amount} from ${order.payer.iban}`);
  }

  // A request's reference serves again after a transfer that never left, so only its last transfer can have arrived.
  made.sort((one, other) => one.createdAt.localeCompare(other.createdAt));
  const lastUnder = new Map(made.map((payment) => [payment.reference, payment]));
  for (const { payer, payee, accountId, amount, fee, reference, createdAt } of lastUnder.values()) {
    const most = funds.get(payer.userId).mostAt(accountId, Date.parse(createdAt));
    if (amount + fee > most) overdrawn(`${reference} took ${amount}+${fee} out of ${most}`);
    expectPayment(model, { payer, payee, amount, fee, reference });
  }
}

export const payments = (): Area => ({
  operations: {
    'pay an alias': [16, async (turn) => pay(turn, await quoteFor(turn, { by: 'alias', alias: anAlias(turn) }))],
    'pay an IBAN': [10, async (turn) => pay(turn, await quoteFor(turn, { by: 'iban', iban: anIban(turn) }))],
    'pay a QR code': [10, async (turn) => pay(turn, await quoteFor(turn, { by: 'qr', raw: aCode(turn) }))],
    'pay a wallet by number': [4, async (turn) => pay(turn, await quoteFor(turn, aWallet(turn)))],
    'move between accounts': [3, moveBetweenAccounts],
    'pay again': [3, payAgain],
    'pay a beneficiary': [3, payBeneficiary],
    'pay too much at once': [2, overspend],
    'read the history': [11, (turn) => turn.call('listTransfers', { id: anAccount(turn).id, input: {} })],
  },
  predict,
});
