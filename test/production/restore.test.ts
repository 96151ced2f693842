import { DAY } from '@kinkeli/core';
import { emptyTables, loadSnapshot, takeSnapshot } from '@kinkeli/dev/server/database';
import { holdAfterRestore, liftHold } from '@kinkeli/server/admin/restore/hold';
import { recoverTransfer } from '@kinkeli/server/admin/restore/lost-transfers';
import { foreignEndToEndId, setUpBankOnWire } from '@kinkeli/server/test/callbacks';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { operatorOf } from './operator';

const bank = setUpBankOnWire({ memberCodes: { SN: 'SNB700' } });
const admin = operatorOf(bank, { MEMBER_CODES: 'SNB700' });
const AUTHOR = { actor: 'awa' };
const lift = (withoutReports = false) => liftHold(bank.context, AUTHOR, withoutReports);
afterEach(() => bank.query('delete from restores; delete from notices; delete from schedules'));

/** Takes a backup, lets the work happen, restores the backup and declares it. */
async function lose(work) {
  const { pool } = bank.context;
  await bank.idle();
  const backup = await takeSnapshot(pool);
  const lost = await work();
  await bank.idle();
  await emptyTables(pool);
  await loadSnapshot(pool, backup);
  await holdAfterRestore(bank.context, AUTHOR);
  bank.network.sent.length = 0;
  return lost;
}

const report = (lines) =>
  bank.post('/rapports/telechargements/reponses', {
    identifiantReleve: 'RECOSNB70020270112000000',
    codeMembreParticipant: 'SNB700',
    dateDebutCompense: bank.now().toISOString().slice(0, 10),
    dateFinCompense: bank.now().toISOString(),
    transactions: lines.map(({ endToEndId, amount }) => ({ endToEndId, montant: amount })),
  });

const recover = ({ endToEndId }, direction, { accounts }) =>
  recoverTransfer(bank.context, { reference: endToEndId, direction, iban: accounts[0].iban }, AUTHOR);

const sentAmounts = () => bank.runDue().then(() => bank.network.sentOf('transfer').map(({ amount }) => amount));

test('a lost payment stays unknown, to a question and to a late submit, and a kept one is still told', async () => {
  const payer = await bank.customer();
  const [kept, key] = [randomUUID(), randomUUID()];
  await payer.confirm(await payer.quote(await bank.register(), 100), { key: kept });
  const quote = await payer.quote(bank.outsider(), 5000);
  await lose(() => payer.confirm(quote, { key }));

  expect((await payer.call('findOutcome', { key })).http).toBe(503);
  expect((await payer.confirm(quote, { key })).http).toBe(503);
  expect((await payer.call('findOutcome', { key: kept })).outcome).toBe('sent');
  await expect(lift()).rejects.toThrow('SNB700 2027-01-12');
  await report([]);
  await lift();
  expect(await payer.call('findOutcome', { key })).toEqual({ outcome: 'not_sent' });
  expect(await sentAmounts()).toEqual([]);
});

test('a transfer that was unsent at the backup is asked about, and a new one waits for the lift', async () => {
  const { payer, endToEndId } = await bank.sendOut(5000);
  await bank.query("update transfers set status = 'initiated', due_at = created_at where end_to_end_id = $1", [
    endToEndId,
  ]);
  await lose(() => {});
  await payer.send(bank.outsider(), 700);

  expect(await sentAmounts()).toEqual([]);
  expect(bank.network.sentOf('askStatus', endToEndId)).toHaveLength(1);
  await lift(true);
  expect(await sentAmounts()).toEqual([700]);
});

test('a waiting transfer does not leave once its customer is blocked or its account frozen', async () => {
  const [blocked, frozen] = [await bank.customer(), await bank.customer({ birthplace: null })];
  await lose(() => {});
  for (const payer of [blocked, frozen]) await payer.send(bank.outsider(), 700);
  await admin('block', blocked.record.customerNo);
  await admin('account', frozen.accounts[0].iban, 'freeze');

  expect((await lift(true)).transfersFailed).toBe(2);
  expect(await sentAmounts()).toEqual([]);
  expect((await frozen.overview()).transfers).toMatchObject([{ status: 'failed', errorCode: 'TRANSFER_DECLINED' }]);
});

/** Three weekly schedules run in the lost minutes. Returns their payer, and the transfers that reached the network. */
async function loseRuns() {
  const payer = await bank.customer();
  const schedule = { date: '2027-01-13', repeat: 'weekly' };
  await payer.send(bank.outsider(), 1000, { schedule });
  await payer.send(bank.outsider(), 1000, { schedule });
  await payer.send(await bank.register(), 300, { schedule });
  bank.advance(DAY);
  await payer.unlock();
  return { payer, sent: await lose(() => bank.runDue().then(() => bank.network.sentOf('transfer').slice(-2))) };
}

test('a scheduled run that the report lists is booked, and only the others are made again', async () => {
  const { payer, sent } = await loseRuns();
  expect(await sentAmounts()).toEqual([]);
  expect(await payer.balances()).toEqual([[50_000, 50_000]]);

  await report([sent[0]]);
  expect(await lift()).toEqual({ runsBooked: 1, schedulesPaused: 0, transfersFailed: 0 });
  await bank.runDue();
  expect(bank.network.sentOf('transfer').map(({ payee }) => payee)).toEqual([sent[1].payee]);
  expect(await payer.balances()).toEqual([[48_700, 47_700]]);
  const { items } = await payer.call('listSchedules');
  expect(items.map(({ nextRunAt }) => nextRunAt)).toEqual(Array(3).fill('2027-01-20'));
});

test('without the reports, schedules that may have paid another institution are paused', async () => {
  const { payer } = await loseRuns();
  expect((await lift(true)).schedulesPaused).toBe(2);
  expect(await sentAmounts()).toEqual([]);
  expect(await payer.balances()).toEqual([[49_700, 49_700]]);
});

test('transfers that only the network knows are booked once, at its amounts, and money spent twice does not leave', async () => {
  const customer = await bank.customer();
  const { transfer } = await lose(() => customer.send(bank.outsider(), 40_000));
  const debit = { endToEndId: transfer.reference, amount: 40_000 };
  const credit = { endToEndId: foreignEndToEndId(), amount: 2000 };
  await customer.send(await bank.register(), 15_000);
  await customer.send(bank.outsider(), 8000);

  await expect(recover(debit, 'out', customer)).rejects.toThrow('No report of SNB700');
  await report([debit, credit]);
  expect([await recover(debit, 'out', customer), await recover(credit, 'in', customer)]).toEqual([40_000, 2000]);
  for (const line of [debit, credit]) await expect(recover(line, 'in', customer)).rejects.toThrow('already have');
  expect((await lift()).transfersFailed).toBe(1);
  expect(await sentAmounts()).toEqual([]);
  expect(await customer.balances()).toEqual([[-3000, -3000]]);
});

test('a lost return is booked once, either way, and cannot then be made again', async () => {
  const customer = await bank.customer();
  const received = await bank.offer(customer, { endToEndId: foreignEndToEndId(), amount: 2000 });
  await bank.hear({ type: 'transferEnded', endToEndId: received.endToEndId, errorCode: null });
  const [{ id }] = (await customer.overview()).transfers;
  const paid = await customer.send(bank.outsider(), 5000);
  await bank.end(paid);
  const sent = { endToEndId: paid.transfer.reference, amount: 5000 };
  await lose(async () => customer.confirm(await customer.call('quoteReturn', { id })));

  await report([received, received, sent, { ...sent, amount: 1500 }]);
  expect([await recover(received, 'out', customer), await recover(sent, 'in', customer)]).toEqual([2000, 1500]);
  await expect(recover(received, 'out', customer)).rejects.toThrow('already have');
  await expect(recover(sent, 'in', customer)).rejects.toThrow('already have');
  expect(await customer.balances()).toEqual([[46_500, 46_500]]);
  expect(await customer.call('quoteReturn', { id })).toMatchObject({ errorCode: 'ALREADY_RETURNED' });
});

async function billed() {
  const [payer, endToEndId] = [await bank.customer(), foreignEndToEndId()];
  await bank.hear({
    ...{ type: 'paymentRequested', messageId: 'M', endToEndId, channel: '401', request: { id: 'F-1' }, amount: 3000 },
    ...{ reason: null, expiresAt: null, requester: bank.outsider().party, payer: { iban: payer.accounts[0].iban } },
  });
  const [{ id }] = (await payer.call('listRequests', { input: { direction: 'received' } })).items;
  const accept = () => payer.call('acceptRequest', { id, input: { fromAccountId: payer.accounts[0].id } });
  return { payer, id, accept, line: { endToEndId, amount: 3000 } };
}

test('a bill, a return or a run that may have been paid cannot be ordered again until the lift', async () => {
  const { payer, accept } = await billed();
  const { endToEndId } = await bank.offer(payer, { endToEndId: foreignEndToEndId(), amount: 2000 });
  await bank.hear({ type: 'transferEnded', endToEndId, errorCode: null });
  const [received] = (await payer.overview()).transfers;
  const { id } = await payer.send(bank.outsider(), 1000, { schedule: { date: '2027-01-13', repeat: 'none' } });
  bank.advance(DAY);
  await payer.unlock();
  const postpone = () => payer.authorised('editSchedule', { id, input: { amount: 1000, fee: 0, date: '2027-01-14' } });
  const refusals = async () =>
    [await accept(), await payer.call('quoteReturn', received), await postpone()].map(({ errorCode }) => errorCode);

  await lose(() => {});
  expect(await refusals()).toEqual(Array(3).fill('NETWORK_UNAVAILABLE'));
  await report([]);
  await lift();
  expect((await refusals()).filter(Boolean)).toEqual([]);
});

test('a recovered payment closes its request, either way, and its payer is alerted', async () => {
  const { payer: customer, id, accept, line } = await billed();
  const asked = await bank.requestFrom(customer, 700);
  const paidIn = bank.network.sentOf('requestPayment').at(-1);
  await lose(() => {});
  await report([line, paidIn]);
  await recover(line, 'out', customer);
  expect((await customer.notifications())[0]).toMatchObject({ event: 'corrected', name: 'Koffi Yao', read: false });
  await recover(paidIn, 'in', customer);
  await lift();

  for (const request of [{ id }, asked]) expect((await customer.call('getRequest', request)).status).toBe('accepted');
  expect(await accept()).toMatchObject({ errorCode: 'REQUEST_CLOSED' });
});

test('a phone that saw the lost minutes takes the restored balance, and hears the next notification', async () => {
  const [payer, payee] = [await bank.customer(), await bank.customer()];
  const seen = await lose(async () => {
    for (const amount of [100, 200]) await payer.send(payee, amount);
    return payee.overview();
  });
  expect((await payee.overview()).accounts[0].version).toBeGreaterThan(seen.accounts[0].version);
  await payer.send(payee, 300);
  const { items } = await payee.call('awaitNotifications', { input: { after: seen.sequence } });
  expect(items).toMatchObject([{ type: 'transfer_in', amount: 300 }]);
});

test('the command holds once, lifts once, and is audited', async () => {
  expect(await admin('after-restore', '--reason', 'disk lost')).toContain('The hold is on');
  expect(await admin('after-restore')).toContain('already on');
  expect(await admin('after-restore', '--lift', '--without-reports', '--reason', 'disk lost')).toContain('is lifted');
  await expect(admin('after-restore', '--lift')).rejects.toThrow('Nothing is held');
  expect(await bank.query("select action from audit_events where note like '%disk lost%' order by 1")).toEqual([
    { action: 'holdAfterRestore' },
    { action: 'liftHold' },
  ]);
});
