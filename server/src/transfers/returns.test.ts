import { DAY } from '@kinkeli/core';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { foreignEndToEndId, networkId, setUpBankOnWire } from '../../test/callbacks';
import { resolve as resolveCommand } from '../admin/resolve';
import { applyEarlyRecalls } from '../recalls/from-network';
import { applyEarlyCallbacks } from './final-status';
import { resolveTransfer } from './resolve';

const bank = setUpBankOnWire();

const status = ({ endToEndId, msgId }, statutTransaction) =>
  bank.post('/transferts/reponses', { msgId: networkId(), msgIdDemande: msgId, endToEndId, statutTransaction });
const returnOf = ({ endToEndId }, amount) => ({ msgId: networkId(), endToEndId, montantRetourne: String(amount) });
const answersTo = ({ msgId }) =>
  bank.network.sentOf('answerTransfer').flatMap(({ inReplyTo, refusal }) => (inReplyTo === msgId ? [refusal] : []));
const resolve = (reference, outcome) =>
  resolveTransfer(bank.context, { reference, outcome, reason: 'Daily report', overturn: true });
const balanceOf = async ({ payer }) => (await payer.balances())[0][0];
const contradictionsOf = (...ids) =>
  bank.query('select recorded, claimed from contradictions where end_to_end_id = any($1) and resolved_at is null', [
    ids,
  ]);

async function paid() {
  const transfer = await bank.sendOut(5000);
  await status(transfer, 'ACSC');
  return transfer;
}

async function giveBack(transfer, amount, finalStatus?) {
  const returned = returnOf(transfer, amount);
  await bank.post('/retour-fonds', returned);
  if (finalStatus) await status(returned, finalStatus);
  return returned;
}

test('a return is accepted, and credited only on its own final status', async () => {
  const transfer = await paid();
  const returned = await giveBack(transfer, 5000);
  await status(transfer, 'ACSC');
  expect(answersTo(returned)).toEqual([null]);
  expect(await balanceOf(transfer)).toBe(45_000);

  await Promise.all([status(returned, 'ACCC'), status(returned, 'ACCC')]);
  expect(await transfer.payer.overview()).toMatchObject({
    accounts: [{ balance: 50_000 }],
    transfers: [
      { kind: 'return', direction: 'in' },
      { kind: 'payment', status: 'settled' },
    ],
  });
  expect(await resolve(transfer.endToEndId, 'rejected')).toBe('returned');
});

test('in any order and however often they come, each settled return is one credit and a rejected one is none', async () => {
  const steps = Array.from({ length: 14 }, (_, at) => at % 7);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(steps, { minLength: steps.length }), async (order) => {
      const transfer = await bank.sendOut(5000);
      const returns = [1000, 1000, 3000].map((amount) => returnOf(transfer, amount));
      const callbacks = [
        () => status(transfer, 'ACSC'),
        ...returns.map((one) => () => bank.post('/retour-fonds', one)),
        ...returns.map((one, at) => () => status(one, at < 2 ? 'ACCC' : 'RJCT')),
      ];
      for (const at of order) await callbacks[at]();
      await bank.runDue();

      expect(await transfer.payer.overview()).toMatchObject({
        accounts: [{ balance: 47_000 }],
        transfers: [{ amount: 1000 }, { amount: 1000 }, { amount: 5000, status: 'settled' }],
      });
      expect(await contradictionsOf(transfer.endToEndId, ...returns.map(({ msgId }) => msgId))).toEqual([]);
    }),
    { seed: 19, numRuns: 8 },
  );
}, 30_000);

test('returns never pass the amount together, and a rejected one leaves room for another', async () => {
  const transfer = await paid();
  await giveBack(transfer, 5000, 'RJCT');
  await giveBack(transfer, 3000, 'ACCC');
  const excess = await giveBack(transfer, 2001, 'ACCC');
  expect(answersTo(excess)).toEqual(['too_much']);
  expect(await contradictionsOf(excess.msgId)).toHaveLength(1);
  expect(await resolve(excess.msgId, 'settled')).toBe('too_much');
  await giveBack(transfer, 2000, 'ACCC');
  expect(await balanceOf(transfer)).toBe(50_000);
});

test('a return that repeats an id with another amount is refused and reported', async () => {
  const transfer = await paid();
  const returned = await giveBack(transfer, 1000);
  await bank.post('/retour-fonds', { ...returned, montantRetourne: '4000' });
  expect(answersTo(returned)).toEqual([null, 'duplicate']);
  expect(await contradictionsOf(returned.msgId)).toHaveLength(1);
});

test('a return with no final status is never asked about: the operator sees it, ends it and can correct that', async () => {
  const transfer = await paid();
  const { msgId } = await giveBack(transfer, 2000);
  bank.advance(DAY);
  await bank.runDue();
  await transfer.payer.unlock();
  expect(bank.network.sentOf('askStatus', transfer.endToEndId)).toEqual([]);
  expect(await bank.review()).toContain(msgId);

  for (const [outcome, resolution, balance] of [
    ['rejected', 'dropped', 45_000],
    ['settled', 'corrected', 47_000],
    ['settled', 'confirmed', 47_000],
    ['rejected', 'corrected', 45_000],
    ['settled', 'corrected', 47_000],
  ]) {
    expect([await resolve(msgId, outcome), await balanceOf(transfer)]).toEqual([resolution, balance]);
  }
  expect(await bank.review()).not.toContain(msgId);
});

test('the return of a transfer that the books hold as rejected waits for the operator', async () => {
  const transfer = await bank.sendOut(5000);
  await status(transfer, 'RJCT');
  const { msgId } = await giveBack(transfer, 4000, 'ACCC');
  await bank.runDue();
  expect(await balanceOf(transfer)).toBe(50_000);
  expect(await contradictionsOf(transfer.endToEndId)).toEqual([{ recorded: 'rejected', claimed: 'returned 4000' }]);
  expect(await resolve(msgId, 'settled')).toBe('not_settled');

  await resolve(transfer.endToEndId, 'settled');
  await bank.runDue();
  expect(await balanceOf(transfer)).toBe(49_000);
});

test('the return of a transfer that the bank never sent is refused and listed, and ends no incoming one', async () => {
  const payee = await bank.customer();
  const offer = await bank.offer(payee, { endToEndId: foreignEndToEndId(), amount: 300 });
  for (const transfer of [{ endToEndId: foreignEndToEndId() }, offer]) {
    const returned = await giveBack(transfer, 300, 'ACCC');
    expect(answersTo(returned)).toEqual(['no_account']);
    expect(await bank.review()).toContain(returned.msgId);
    expect(await resolve(returned.msgId, 'rejected')).toBe('dropped');
  }
  expect(await payee.balances()).toEqual([[50_000, 50_000]]);
});

test('a return that may repeat one whose id was not kept is left to the operator', async () => {
  const transfer = await paid();
  const returned = await giveBack(transfer, 2000, 'ACCC');
  await bank.query("update returns set id = 'R1', id_known = false where id = $1", [returned.msgId]);
  await bank.post('/retour-fonds', returned);
  await status(returned, 'ACCC');
  await giveBack(transfer, 500, 'ACCC');
  expect(await balanceOf(transfer)).toBe(47_500);
  expect(await contradictionsOf(returned.msgId)).toHaveLength(1);
  expect(await resolve(returned.msgId, 'settled')).toBe('entered');
});

test('"settled" ends a transfer whatever message it names, and leaves nothing for the operator', async () => {
  const transfer = await bank.sendOut(5000);
  const unknown = { ...transfer, msgId: networkId() };
  await Promise.all([status(unknown, 'ACSC'), status(unknown, 'ACSC')]);
  await status(unknown, 'ACSC');
  expect([(await transfer.read()).status, await balanceOf(transfer)]).toEqual(['settled', 45_000]);
  expect(await bank.review()).not.toContain(transfer.endToEndId);
});

test('a rejection that names an unknown message ends the transfer, unless that may be a return', async () => {
  const transfer = await bank.sendOut(5000);
  await status({ ...transfer, msgId: networkId() }, 'RJCT');
  expect((await transfer.read()).status).toBe('pending');
  await status({ ...transfer, msgId: 'NOTPROVIDED' }, 'RJCT');
  expect((await transfer.read()).status).toBe('rejected');
});

test('an early status or recall that cannot be applied holds up no other', async () => {
  const payees = [await bank.customer(), await bank.customer()];
  const ids = [foreignEndToEndId(), foreignEndToEndId()];
  const forbid = (table) =>
    bank.query(`alter table ${table} add constraint broken check (end_to_end_id <> '${ids[0]}')`);
  const allow = (table) => bank.query(`alter table ${table} drop constraint if exists broken`);
  onTestFinished(() => Promise.all(['transfers', 'recalls'].map(allow)));
  for (const [index, endToEndId] of ids.entries()) {
    bank.advance(1);
    await status({ endToEndId }, 'ACCC');
    await bank.post('/retour-fonds/demande', { msgId: networkId(), endToEndId, raison: 'DUPL' });
    await bank.offer(payees[index], { endToEndId, amount: 300 });
  }

  for (const table of ['transfers', 'recalls']) await forbid(table);
  await expect(applyEarlyCallbacks(bank.context)).rejects.toThrow();
  expect(await payees[1].balances()).toEqual([[50_300, 50_300]]);
  await allow('transfers');
  await applyEarlyCallbacks(bank.context);
  await expect(applyEarlyRecalls(bank.context)).rejects.toThrow();
  expect((await payees[1].overview()).recalled).toHaveLength(1);
});

test('resolve names the pending return of the transfer that it is given, and says truly who was told', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  const transfer = await paid();
  const { msgId } = await giveBack(transfer, 2000);
  await resolveCommand(bank.context, { reference: transfer.endToEndId, outcome: 'settled' });
  expect(printed.mock.calls.join()).toContain(msgId);

  const { endToEndId } = await bank.offer(await bank.customer(), { amount: 300 });
  await resolveCommand(bank.context, { reference: endToEndId, outcome: 'rejected' });
  expect(printed).toHaveBeenLastCalledWith(`${endToEndId} is now rejected. No money moved.`);
});
