import { PAYEES } from '@kinkeli/dev/network/directory';
import { resolveTransfer } from '@kinkeli/server/transfers/resolve';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { KNOWN, setUpUpgradedBank } from './upgraded-bank';

const bank = setUpUpgradedBank();

async function rowOf(name, kind, amount) {
  const phone = bank.phoneOf(KNOWN.customers[name]);
  const { items } = await phone.call('listTransfers', { id: phone.accounts[0].id, input: {} });
  const row = items.find((one) => one.kind === kind && one.amount === amount);
  const recall = () => phone.call('recallTransfer', { id: row.id, key: randomUUID(), input: { reason: 'duplicate' } });
  return { ...row, phone, ask: () => recall().finally(bank.idle) };
}

test('a stored payment inside the bank can be asked back and returned', async () => {
  const [sent, received] = [await rowOf('awa', 'payment', 40_000), await rowOf('bio', 'payment', 40_000)];
  await sent.ask();
  await received.phone.confirm(await received.phone.call('quoteReturn', { id: received.id }));
  expect(await rowOf('awa', 'payment', 40_000)).toMatchObject({ recall: { status: 'returned' } });
});

test("a stored return shows on its payment, and without it a recall finds the payee's institution", async () => {
  const [sent, { id, amount, settledAt }] = [
    await rowOf('awa', 'payment', 30_000),
    await rowOf('awa', 'return', 30_000),
  ];
  expect(sent.returns).toEqual([{ id, amount, settledAt }]);
  expect(await sent.ask()).toEqual({ errorCode: 'ALREADY_RETURNED', transferId: id });

  const reference = `R${id.replaceAll('-', '')}`;
  await resolveTransfer(bank.context, { reference, outcome: 'rejected', overturn: true, actor: 'khady' });
  await sent.ask();
  expect(bank.network.sentOf('recall')).toMatchObject([{ participant: PAYEES.cheikh.institution.code }]);
});
