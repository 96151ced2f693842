import type { Stage } from '../stage';
import { createDirectory } from './directory';
import { fundsOf, sum } from './funds';
import { readShown } from './shown';

// The auditor's own idea of the bank. It is built from what clients, the network and the operator asked and were
// told, and takes no logic from the server or from core, so that a mistake there is not repeated here.

/** Money that enters or leaves one account. Once it has settled, it is one row of that account's History. */
export interface Movement {
  iban: string;
  /** The row's kind. */
  kind: string;
  /** A credit is positive. */
  amount: number;
  /** Paid on top. It is negative where a fee is given back. */
  fee: number;
  settled: boolean;
  /** The id by which the network and the operator know it, if they do. */
  reference?: string;
}

export async function createModel(stage: Stage) {
  const { customers, witness, network, overruled } = stage;
  const views = await Promise.all(customers.map((customer) => readShown(customer, stage)));
  const movements: Movement[] = [];
  const offenders: Record<string, string[]> = {};

  return {
    ...{ customers, witness, overruled, books: network.books, directory: createDirectory(stage) },
    /** These two are by user id. */
    shown: new Map(customers.map(({ userId }, index) => [userId, views[index]])),
    funds: new Map(customers.map((customer, index) => [customer.userId, fundsOf(customer, views[index])])),
    /** What the areas have predicted so far. */
    movements,
    offenders,
    expect: (movement: Pick<Movement, 'iban' | 'kind' | 'amount'> & Partial<Movement>) =>
      void movements.push({ fee: 0, settled: true, ...movement }),
    /** Declares a rule, and returns the function that reports a breach of it. */
    rule(rule: string) {
      const found = (offenders[`model: ${rule}`] ??= []);
      return (example: string) => void found.push(example);
    },
  };
}

export type Model = Awaited<ReturnType<typeof createModel>>;

/** Holds each account's balance and History, and the fees that the bank has earned, against the predictions. */
export function compare({ customers, shown, movements, rule }: Model, feesEarned: number) {
  const wrongBalance = rule('each balance is the predicted one');
  const wrongRow = rule('History has each predicted movement with its fee, and no other');
  const wrongFees = rule('the bank has earned the predicted fees');
  const settled = movements.filter((movement) => movement.settled);

  for (const { userId, record } of customers) {
    const { accounts, history } = shown.get(userId);
    for (const { iban, openingBalance } of record.accounts) {
      const own = settled.filter((movement) => movement.iban === iban);
      const predicted = openingBalance + sum(own.map(({ amount, fee }) => amount - fee));
      const { id, balance, availableBalance } = accounts.find((account) => account.iban === iban);
      if (balance !== predicted || availableBalance !== predicted)
        wrongBalance(`${iban} has ${balance}, of which ${availableBalance} is available, against ${predicted}`);

      const surplus = new Map<string, number>();
      const count = (row: string, times: number) => surplus.set(row, (surplus.get(row) ?? 0) + times);
      // A row shows a fee that comes back as part of its amount.
      for (const { kind, amount, fee } of own)
        count(`${kind} of ${amount - Math.min(fee, 0)}, fee ${Math.max(fee, 0)}`, -1);
      for (const { fromAccountId, status, kind, direction, amount, fee } of history) {
        if (fromAccountId === id && status === 'settled')
          count(`${kind} of ${direction === 'in' ? amount : -amount}, fee ${fee}`, 1);
      }
      for (const [row, times] of surplus)
        if (times !== 0) wrongRow(`${iban} ${times > 0 ? 'has an extra' : 'lacks a'} ${row}`);
    }
  }

  const fees = sum(settled.map(({ fee }) => fee));
  if (feesEarned !== fees) wrongFees(`${feesEarned} against ${fees}`);
}
