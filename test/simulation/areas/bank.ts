import { setTimeout as sleep } from 'node:timers/promises';
import { coreSystem, movementReader } from '@kinkeli/server/test/bank-api';
import { Lost } from '../faults';
import type { Model } from '../model/model';
import type { Stage } from '../stage';
import { anAccount, anAmount, pay, quoteFor, untilAnswered, type Turn } from '../turn';
import type { Span } from '../witness';
import type { Area } from './area';

/** To whichever server is next. One that was killed, or has lost its database, leaves the outcome unknown. */
async function callBank({ bankUrl }: Stage, name: string, inPath: string, input: object) {
  const answer = await coreSystem(bankUrl)
    .call(name, inPath, input)
    .catch((error) => Promise.reject(error instanceof TypeError ? new Lost() : error));
  if (answer.http >= 500) throw new Lost();
  return answer;
}

/** The bank's other systems post, freeze accounts for a while, and keep books from the movements. */
export function bank(): Area {
  const postings = [];
  /** From the answer to a freeze until the call that ended it. */
  const surelyFrozen: (Span & { accountId: string })[] = [];
  const busy = new Set<string>();
  let stage: Stage;
  const reader = movementReader({
    movements: (after = '', limit = 1000) =>
      untilAnswered(() => callBank(stage, 'listMovements', '', { after, limit })),
  });

  async function oneAtATime(subject: string, work: () => Promise<unknown>) {
    if (busy.has(subject)) return;
    busy.add(subject);
    await work().finally(() => busy.delete(subject));
  }

  async function post(turn: Turn, { id: accountId, userId, iban } = anAccount(turn)) {
    const { dice, faults, witness, reason: id } = turn;
    const order = {
      iban,
      amount: anAmount(turn) * dice.pick([1, -1]),
      label: 'At the counter',
      force: dice.chance(0.1),
    };
    const posting = { ...order, id, accountId, userId, answers: [], misuse: undefined };
    const link = faults.onLink(async () => posting.answers.push(await callBank(turn, 'putPosting', id, order)), dice);
    await witness.time(postings, () => untilAnswered(() => link({ key: id })), posting);
    if (dice.chance(0.1))
      posting.misuse = await untilAnswered(() => callBank(turn, 'putPosting', id, { ...order, amount: -order.amount }));
  }

  /** The customer confirms a payment, and the bank posts, just as the account is frozen or while it is. */
  async function freeze(turn: Turn) {
    const { dice, clock, witness, customer, customers } = turn;
    const quote = await quoteFor(turn, { by: 'iban', iban: dice.pick(customers).accounts[0].iban });
    const account = customer.accounts.find(({ id }) => id === quote.fromAccountId);
    const { id: accountId, iban } = account;
    const setStatus = (status) => untilAnswered(() => callBank(turn, 'putAccountStatus', iban, { status }));

    async function whileFrozen() {
      const frozen = setStatus('frozen').then(() => clock.now().getTime());
      if (dice.chance(0.5)) await frozen;
      const attempts = [pay(turn, quote), post(turn, account)];
      await Promise.allSettled([...attempts, frozen, sleep(dice.between(0, 500))]);
      surelyFrozen.push({ accountId, from: await frozen, to: clock.now().getTime() });
      await setStatus('open');
      await Promise.all(attempts);
    }
    await oneAtATime(accountId, () => witness.time(witness.freezes, whileFrozen, { accountId }));
  }

  function readMovements(turn: Turn) {
    stage = turn;
    return oneAtATime('reader', () => reader.readPage(turn.dice.between(1, 80)));
  }

  const wasFrozen = (accountId: string, instant: string, time = Date.parse(instant)) =>
    surelyFrozen.some((span) => span.accountId === accountId && span.from < time && time < span.to);

  function predictPostings({ expect, rule, funds, witness }: Model) {
    const wrongAnswer = rule("a posting's id has one answer, and other content is refused");
    const wrongRefusal = rule('a posting is refused only for a cause that may be true');
    const wrongDebit = rule('only a forced posting overdraws an account, or debits a frozen one');

    for (const { id, iban, accountId, userId, amount, force, answers, misuse, ...span } of postings) {
      const distinct = new Set(answers.map((answer) => JSON.stringify(answer, Object.keys(answer).sort())));
      if (distinct.size > 1 || (misuse && misuse.errorCode !== 'KEY_REUSED')) wrongAnswer(`${id}: ${[...distinct]}`);
      const [{ errorCode, bookedAt }] = answers;
      const { mayExplain, mostAt } = funds.get(userId);
      const needsFunds = amount < 0 && !force;
      if (errorCode) {
        const mayBeTrue = {
          INSUFFICIENT_FUNDS: mayExplain(errorCode, accountId, { amount: -amount, fee: 0 }, span),
          ACCOUNT_FROZEN: witness.mayBeFrozen(accountId, span),
        };
        if (!needsFunds || !mayBeTrue[errorCode]) wrongRefusal(`${id}: ${errorCode}`);
      } else {
        expect({ iban, kind: 'posting', amount });
        if (needsFunds && (mostAt(accountId, Date.parse(bookedAt)) < -amount || wasFrozen(accountId, bookedAt)))
          wrongDebit(id);
      }
    }
  }

  function checkFreezes({ rule, shown, witness }: Model) {
    const wrongPayment = rule('a frozen account pays nothing');
    for (const { history } of shown.values()) {
      for (const { id, kind, direction, fromAccountId, createdAt } of history)
        if (['payment', 'return'].includes(kind) && direction === 'out' && wasFrozen(fromAccountId, createdAt))
          wrongPayment(id);
    }
    const wrongRefusal = rule('only a frozen account is called frozen');
    for (const call of witness.calls().filter(({ errorCode }) => errorCode === 'ACCOUNT_FROZEN')) {
      const span = call.key ? witness.outcomeOf(call.key) : call;
      if (!shown.get(call.userId).accounts.some(({ id }) => witness.mayBeFrozen(id, span))) wrongRefusal(call.name);
    }
  }

  async function checkReader({ rule, shown }: Model) {
    const wrongBalance = rule('a reader of the movements has every balance');
    await reader.catchUp();
    for (const { iban, balance } of [...shown.values()].flatMap(({ accounts }) => accounts))
      if ((reader.accounts.get(iban)?.balance ?? 0) !== balance) wrongBalance(iban);
  }

  return {
    operations: {
      'bank: post': [8, (turn) => post(turn)],
      'bank: freeze an account for a while': [2, freeze],
      'bank: read movements': [2, readMovements],
    },
    windDown: async (given) => void (stage = given),
    async predict(model) {
      predictPostings(model);
      checkFreezes(model);
      await checkReader(model);
    },
  };
}
