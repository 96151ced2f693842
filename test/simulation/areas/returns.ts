import type { Transfer } from '@kinkeli/core/api';
import { RECALL_CODES } from '@kinkeli/dev/network/books';
import { resolveTransfer } from '@kinkeli/server/transfers/resolve';
import { MINUTE } from '../model/calendar';
import type { Model } from '../model/model';
import type { Stage } from '../stage';
import { anAccount, anAlias, pay, quoteFor, submit, untilAnswered, type Turn } from '../turn';
import type { Area } from './area';

const REASONS = ['wrong_payee', 'wrong_amount', 'duplicate', 'not_delivered', 'fraud'];
/** Few enough that operations meet on one payment. */
const LATEST = 4;

/** The turn of the holder of one of the accounts that a query gives, as if a notification had brought them to the app. */
async function turnOf(turn: Turn, accountIds: string) {
  const { customers, dice, faults, link, store } = turn;
  const accountId = dice.pick((await store.pool.query(accountIds)).rows)?.id ?? anAccount(turn).id;
  const customer = customers.find(({ accounts }) => accounts.some(({ id }) => id === accountId));
  return { ...turn, customer, accountId, call: customer.over(faults.onLink(link, dice)) };
}

/** An operation on a recent row of History: mostly a payment, and now and then one that cannot go back. */
const onRecent =
  (direction: Transfer['direction'], act: (turn: Turn, row: Transfer) => Promise<unknown>) => async (given: Turn) => {
    const turn = await turnOf(
      given,
      `select account_id as id from transfers where kind = 'payment' and direction = '${direction}' order by created_at desc limit 12`,
    );
    const { items } = await turn.call('listTransfers', { id: turn.accountId, input: { direction } });
    const anyKind = turn.dice.chance(0.1);
    const row = turn.dice.pick(items.filter(({ kind }) => anyKind || kind === 'payment').slice(0, LATEST));
    // The network knows nothing of a payment that only the operator has settled.
    if (row && !turn.overruled.has(row.reference)) await act(turn, row);
  };

async function together(...attempts: Promise<unknown>[]) {
  await Promise.allSettled(attempts);
  await Promise.all(attempts);
}

const quoteReturn = ({ call }: Turn, { id }: Transfer) => untilAnswered(() => call('quoteReturn', { id }));
const keep = ({ call }: Turn, { id }: Transfer) => untilAnswered(() => call('refuseRecall', { id }));

/** Alone, or at the same moment as a second return, as Keep, or as a payment of all that the account holds. */
async function giveBack(turn: Turn, payment: Transfer) {
  const quote = await quoteReturn(turn, payment);
  const { fromAccountId, balanceAfter, amount } = quote;
  const rival = turn.dice.pick(['none', 'none', 'return', 'keep', 'spend']);
  if (rival === 'none') return pay(turn, quote);
  if (rival === 'keep') return together(submit(turn, quote), keep(turn, payment));

  const everything = { fromAccountId, amount: Math.min(balanceAfter + amount, 400_000) };
  const quoting =
    rival === 'return' ? quoteReturn(turn, payment) : quoteFor(turn, { by: 'alias', alias: anAlias(turn) }, everything);
  const [other] = await Promise.allSettled([quoting]);
  await together(submit(turn, quote), other.status === 'fulfilled' ? submit(turn, other.value) : quoting);
}

async function recall({ call, dice }: Turn, payment: Transfer) {
  const ask = (args = { id: payment.id, key: crypto.randomUUID(), input: { reason: dice.pick(REASONS) } }) =>
    untilAnswered(() => call('recallTransfer', args));
  await together(ask(), ...(dice.chance(0.3) ? [ask()] : []));
}

async function answer(given: Turn) {
  const turn = await turnOf(
    given,
    `select payee_account_id as id from recalls where status in ('open', 'unanswered') and payee_user_id is not null`,
  );
  const payment = turn.dice.pick((await turn.call('getOverview', {})).recalled);
  if (payment) await (turn.dice.chance(0.5) ? giveBack(turn, payment) : keep(turn, payment));
}

async function recallFromOutside({ dice, network }: Turn) {
  const received = [...network.books.transfers.values()].filter(
    (it) => it.direction === 'in' && it.status === 'settled',
  );
  const recalled = [...network.books.recalls.values()].filter(({ direction }) => direction === 'in');
  const returned = received.filter((it) => it.returned);
  const chosen = dice.pick(dice.pick([received, received, recalled, returned]).slice(-2 * LATEST));
  if (chosen) void network.recallIn(chosen.endToEndId, dice.pick(RECALL_CODES));
}

async function answerFromOutside({ dice, network, overruled }: Turn) {
  const waiting = [...network.books.recalls.values()].filter(
    ({ endToEndId, status }) => status === 'pending' && network.returnable(endToEndId) && !overruled.has(endToEndId),
  );
  const chosen = dice.pick(waiting);
  if (chosen) void network.answerRecall(chosen.endToEndId, dice.pick(['return', 'refuse']));
}

/** The bank never asks about a return, so one whose message was lost ends only when the operator finds it in no report. */
async function rejectLostReturns({ store, network, clock, lostReturns }: Stage) {
  const { rows } = await store.pool.query(
    `select r.id from returns r join transfers t on t.id = transfer_id where t.status = 'pending' and sent_at < $1`,
    [new Date(clock.now().getTime() - MINUTE)],
  );
  for (const { id } of rows.filter(({ id }) => !network.books.returns.has(id))) {
    lostReturns.add(id);
    await resolveTransfer(store, { reference: id, outcome: 'rejected', reason: 'In no report', actor: 'operator' });
  }
}

function predictReturns({ witness, shown, books, funds, expect, rule }: Model) {
  const wrongQuote = rule(
    'a return is quoted whole and free, to its payer, and only for a payment from another holder',
  );
  const wrongRefusal = rule(
    'a return is refused for funds only when they lack, and for no daily or per-transfer limit',
  );
  const overdrawn = rule('no return is made without the funds');
  const twice = rule('no payment is returned twice');

  const rows = [...shown].flatMap(([userId, { accounts, history }]) =>
    history.map((row) => ({ ...row, userId, iban: accounts.find(({ id }) => id === row.fromAccountId).iban })),
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  const debits = new Map(
    rows.filter((row) => row.kind === 'payment' && row.direction === 'out').map((row) => [row.reference, row]),
  );

  for (const { id, answer: quote } of witness.answered('quoteReturn')) {
    const { kind, direction, amount, counterpartyName, fromAccountId, reference, userId } = byId.get(id);
    const asked = ['payment', 'in', quote.amount, quote.fee, quote.payee.name, quote.fromAccountId];
    if (
      `${asked}` !== `${[kind, direction, amount, 0, counterpartyName, fromAccountId]}` ||
      debits.get(reference)?.userId === userId
    )
      wrongQuote(`${id}: ${asked}`);
  }

  // The incoming area predicts those that the network settled, from its books.
  const wentBack = [...books.returns.values()]
    .filter((it) => it.direction === 'out' && it.status === 'settled')
    .map((it) => it.endToEndId);
  for (const [key, { returnOf }] of [...witness.payments].filter(([, quote]) => quote.returnOf)) {
    const { amount, fromAccountId, reference, userId, iban } = byId.get(returnOf);
    const { answer, errorCode = '', ...span } = witness.outcomeOf(key);
    const { mayExplain, mostAt } = funds.get(userId);
    if (!answer?.transfer) {
      if (/^(AMOUNT|DAILY)_/.test(errorCode) || !mayExplain(errorCode, fromAccountId, { amount, fee: 0 }, span))
        wrongRefusal(`${reference}: ${errorCode}`);
      continue;
    }
    if (amount > mostAt(fromAccountId, Date.parse(answer.transfer.createdAt))) overdrawn(reference);
    if (!debits.has(reference)) continue;
    wentBack.push(reference);
    expect({ iban, kind: 'return', amount: -amount });
    expect({ iban: debits.get(reference).iban, kind: 'return', amount });
  }
  wentBack.filter((reference, at) => wentBack.indexOf(reference) < at).forEach(twice);
}

function checkRecalls({ witness, shown, books, overruled, rule }: Model) {
  const miscounted = rule(
    'a payment shows each recall that its payer was told of, three at most and one open at a time',
  );
  const unheard = rule('each recall and each refusal reaches the other side');
  const asked = witness.answered('recallTransfer');
  const inDoubt = new Set(
    witness
      .calls('recallTransfer')
      .filter(({ errorCode }) => errorCode === 'SESSION_REVOKED')
      .map(({ id }) => id),
  );
  const booked = [...books.recalls.values()];

  for (const { id, kind, direction, networkRef, correctionId, recall, returns } of [...shown.values()].flatMap(
    ({ history }) => history,
  )) {
    if (kind !== 'payment') continue;
    const count = recall ? recall.earlier.length + 1 : 0;
    const told = new Set(asked.filter((call) => call.id === id).map(({ key }) => key)).size;
    const overlapping = !networkRef && recall?.earlier.some(({ lapsedAt, refusedAt }) => !lapsedAt && !refusedAt);
    if (count > 3 || overlapping || (direction === 'out' && !inDoubt.has(id) && count !== told))
      miscounted(`${id}: ${count}`);

    // The network takes no recall of a payment that the operator settled while that recall was on its way.
    if (!networkRef || returns || correctionId || overruled.has(networkRef)) continue;
    const atNetwork = booked.filter(({ endToEndId }) => endToEndId === networkRef).map(({ status }) => status);
    const agreed = {
      refused: atNetwork.includes('refused'),
      open: atNetwork.length > 0,
      unanswered: atNetwork.length > 0,
      none: atNetwork.length === 0,
    };
    if (!agreed[recall?.status ?? 'none']) unheard(`${networkRef} is ${recall?.status}, against ${atNetwork}`);
  }
}

export const returns = (): Area => ({
  operations: {
    'ask for a payment back': [6, onRecent('out', recall)],
    'answer a recall': [4, answer],
    'return a payment unasked': [6, onRecent('in', giveBack)],
    'network: recall': [3, recallFromOutside],
    'network: answer a recall': [2, answerFromOutside],
    'operator: reject a lost return': [1, rejectLostReturns],
  },
  async windDown(stage) {
    await stage.runDue();
    await stage.faults.jump(2 * MINUTE);
    await stage.idle();
    await rejectLostReturns(stage);
  },
  predict(model) {
    predictReturns(model);
    checkRecalls(model);
  },
});
