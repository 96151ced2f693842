import { resolveTransfer } from '@kinkeli/server/transfers/resolve';
import { expect, test } from 'vitest';
import { operatorOf } from '../production/operator';
import { KNOWN, setUpUpgradedBank } from './upgraded-bank';

const bank = setUpUpgradedBank();
const admin = operatorOf(bank);
const { corrections } = KNOWN;

/** The lines of that section of `review`, by reference. */
async function listed() {
  const [section] = /^Old debts.*(\n(?!.*: (\d+|none)$).*)*/m.exec(await bank.review());
  const lines = [...section.matchAll(/(E\w{34}) +(C\d) +(\d.*XOF)/g)];
  return Object.fromEntries(
    lines.map(([, reference, customer, owed]) => [reference, `${customer} ${owed.replace(/\D/g, '')}`]),
  );
}

/** What the customer sees of the account, and of the rows that are about its corrected transfer. */
async function shown({ iban, reference }) {
  const coumba = bank.phoneOf(KNOWN.customers.coumba);
  const { id, balance } = (await coumba.overview()).accounts.find((account) => account.iban === iban);
  const rows = (await coumba.call('listTransfers', { id })).items.filter((row) => row.reference === reference);
  const [notification] = await coumba.notifications();
  return {
    balance,
    transfer: rows.find(({ kind }) => kind === 'payment'),
    corrections: rows.filter(({ kind }) => kind === 'correction').sort((one, other) => one.amount - other.amount),
    notification,
    pay: () => coumba.send(bank.phoneOf(KNOWN.customers.awa), 100, { fromAccountId: id }),
  };
}

const overturn = (reference: string, outcome: string) =>
  resolveTransfer(bank.context, { reference, outcome, overturn: true, actor: 'khady', reason: 'In the report' });

// It comes first, since each of the others ends a debt.
test('review lists each debt that a correction left, and none that was undone', async () => {
  expect(await listed()).toEqual({
    [corrections['sent after all, with a debt'].reference]: 'C3 14100',
    [corrections['received, reversed, with a debt'].reference]: 'C3 6000',
    [corrections['received, reversed, with a small debt'].reference]: 'C3 500',
    [corrections['received, reversed, all owed'].reference]: 'C3 20000',
  });
});

test('a debt that two operators apply at once is debited once, and overdraws the account', async () => {
  const debt = corrections['received, reversed, all owed'];
  const apply = () => admin('debt', debt.reference, 'apply', '--reason', 'Not repaid').catch(({ message }) => message);
  expect((await Promise.all([apply(), apply()])).sort()).toEqual([
    expect.stringMatching(/^20\s000\sXOF is debited/),
    `Nothing was changed: ${debt.reference} has no old debt.`,
  ]);

  const { transfer, pay, ...account } = await shown(debt);
  expect(account).toMatchObject({
    balance: -20_000,
    corrections: [{ direction: 'out', amount: 20_000, originalId: transfer.id }],
    notification: { event: 'corrected', amount: 20_000 },
  });
  expect(transfer).toMatchObject({ status: 'rejected', correctionId: null });
  expect(await pay()).toMatchObject({ errorCode: 'INSUFFICIENT_FUNDS' });
  expect((await bank.journalOf(debt.iban)).at(-1)).toBe('correction -20000 = -20000');
  expect(await listed()).not.toHaveProperty(debt.reference);
});

test('a dismissed debt leaves the list, changes nothing for the customer, and cannot be applied afterwards', async () => {
  const debt = corrections['received, reversed, with a small debt'];
  const { transfer, notification } = await shown(debt);
  expect(await admin('debt', debt.reference, 'dismiss', '--reason', 'Repaid at the counter')).toMatch(
    /500\sXOF is dismissed/,
  );
  await expect(admin('debt', debt.reference, 'apply', '--reason', 'Mistake')).rejects.toThrow('has no old debt');

  expect(await shown(debt)).toMatchObject({ balance: 0, transfer, corrections: [], notification });
  expect(await listed()).not.toHaveProperty(debt.reference);
  expect(await bank.totalOf('cleared_debts')).toEqual({ SN: -500 });
  expect(
    await bank.query(`select note, actor from audit_events where action = 'debt' and subject_id = $1`, [transfer.id]),
  ).toEqual([{ note: `${debt.reference} dismiss 500: Repaid at the counter`, actor: expect.any(String) }]);
});

test.each(['received, reversed', 'received, reversed, with a debt, undone'])(
  'a transfer that was %s has no debt to apply',
  (shape) =>
    expect(admin('debt', corrections[shape].reference, 'apply', '--reason', 'Mistake')).rejects.toThrow(
      'has no old debt',
    ),
);

test.each([
  // It received 20,000 after all, and had spent 6,000.
  ['received, reversed, with a debt', 'settled', 6000, 20_000, 14_000],
  // It sent nothing after all, and had spent 15,000 of its 21,000.
  ['sent after all, with a debt', 'rejected', 14_100, 20_100, 6000],
])(
  'overturning a transfer that was %s gives back only what was taken',
  async (shape, outcome, owed, moved, balance) => {
    const debt = corrections[shape];
    expect(await overturn(debt.reference, outcome)).toBe('corrected');
    const account = await shown(debt);
    expect(account).toMatchObject({
      balance,
      transfer: { correctionId: account.corrections[1].id },
      corrections: [
        { direction: 'out', amount: owed },
        { direction: 'in', amount: moved },
      ],
    });
    expect(await listed()).not.toHaveProperty(debt.reference);

    await overturn(debt.reference, account.transfer.status);
    expect(await shown(debt)).toMatchObject({ balance: -owed, transfer: { correctionId: null } });
  },
);
