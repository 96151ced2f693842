import { ibanAt, ownInstitution } from '@kinkeli/dev/network/directory';
import { NOTICES } from '@kinkeli/dev/network/notices';
import type { Model } from '../model/model';
import { anAccount, anAmount, OUTSIDERS, type Turn } from '../turn';
import type { Area } from './area';

async function moneyIn(turn: Turn) {
  const { dice, network, reason } = turn;
  void network.moneyIn({
    from: dice.pick(OUTSIDERS),
    iban: dice.chance(0.05) ? ibanAt(ownInstitution('SN'), 999_999) : anAccount(turn).iban,
    amount: anAmount(turn),
    reason,
    method: dice.pick(['alias', 'iban', 'qr']),
    naming: dice.pick(['iban', 'address', 'other']),
  });
}

async function returnMoney({ dice, network, overruled }: Turn) {
  const recent = [...network.books.transfers.keys()].slice(-20);
  const partlyReturned = [...network.books.returns.values()].slice(-3).map(({ endToEndId }) => endToEndId);
  const candidates = dice.pick([recent, recent, partlyReturned]);
  // The return of a transfer that the bank holds as rejected would wait for the operator.
  const paid = dice.pick(candidates.filter((id) => network.returnable(id) && !overruled.has(id)));
  if (!paid) return;
  const amount = dice.pick([undefined, dice.between(1, network.returnable(paid))]);
  void network.returnMoney(paid, { amount, fate: dice.chance(0.25) ? 'rejected' : 'settled' });
}

function predict({ books, expect }: Model) {
  for (const { direction, iban, amount, status, endToEndId: reference } of books.transfers.values()) {
    if (direction === 'in') expect({ iban, kind: 'payment', amount, reference, settled: status === 'settled' });
  }
  for (const { endToEndId, direction, amount, status, msgId: reference } of books.returns.values()) {
    const { iban } = books.transfers.get(endToEndId);
    expect({
      iban,
      kind: 'return',
      amount: direction === 'out' ? -amount : amount,
      reference,
      settled: status === 'settled',
    });
  }
}

/** What the network sends unasked. */
export const incoming = (): Area => ({
  operations: {
    'network: money in': [9, moneyIn],
    'network: return money': [3, returnMoney],
    'network: notice': [1, ({ dice, network }) => network.notify(dice.pick(Object.keys(NOTICES)))],
    'network: availability test': [1, (turn) => turn.network.testAvailability(anAccount(turn).iban)],
  },
  predict,
});
