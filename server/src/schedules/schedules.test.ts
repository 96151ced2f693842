import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { merchantCode } from '../../../core/test/qr-codes';
import { setUpBank } from '../../test/bank';
import { listed, scheduling } from '../../test/schedules';
import { block } from '../admin/blocking';
import { resolveTransfer } from '../transfers/resolve';

const bank = setUpBank();
const scheduled = scheduling(bank);

test('runs once at 08:00 local time, which in Benin is 07:00 UTC', async () => {
  const { payer, id, at, balance } = await scheduled('2027-01-13', 'none', { country: 'BJ' });
  expect((await at('2027-01-13T06:59:59Z')).status).toBe('active');
  expect((await at('2027-01-13T07:00:00Z')).status).toBe('completed');
  await at('2027-01-13T09:00:00Z');
  expect(await balance()).toBe(40_000);
  expect(await payer.overview()).toMatchObject({ transfers: [{ method: 'scheduled' }], limits: { usedToday: 10_000 } });
  expect(await payer.notifications()).toMatchObject([
    {
      type: 'scheduled_run',
      event: 'settled',
      payloadId: id,
      read: false,
      transferId: (await payer.overview()).transfers[0].id,
    },
    { event: 'schedule_created' },
  ]);
});

test('a monthly series keeps the day first chosen, also when its amount is edited in a short month', async () => {
  const { payer, id, at, balance } = await scheduled('2027-01-31', 'monthly');
  expect((await at('2027-01-31T08:00:00Z')).nextRunAt).toBe('2027-02-28');
  await payer.authorised('editSchedule', { id, input: { amount: 500, fee: 0, date: '2027-02-28' } });
  expect((await at('2027-02-28T23:59:00Z')).nextRunAt).toBe('2027-03-31');
  expect(await balance()).toBe(39_500);
});

test('too little money is a warning at first and a failure at the run, which stops the series until it is resumed', async () => {
  const { payer, id, at } = await scheduled('2027-01-19', 'weekly', { amount: 60_000 });
  const quote = await payer.quote(await bank.register(), 60_000, { schedule: { date: '2027-01-19', repeat: 'none' } });
  expect(quote.warnings).toContain('insufficient_funds');

  expect(await at('2027-01-19T08:00:00Z')).toMatchObject({
    status: 'failed',
    errorCode: 'INSUFFICIENT_FUNDS',
    nextRunAt: '2027-01-19',
    resumesOn: '2027-01-26',
  });
  await at('2027-01-26T08:00:00Z');
  expect(await payer.notifications()).toMatchObject([
    { type: 'scheduled_run', event: 'failed' },
    { event: 'schedule_created' },
  ]);
  expect(await payer.authorised('resumeSchedule', { id })).toMatchObject({
    status: 'active',
    errorCode: null,
    nextRunAt: '2027-02-02',
  });
});

test('a run that was missed for its whole day fails', async () => {
  const { payer, id, at, balance } = await scheduled('2027-01-13', 'none');
  expect(await at('2027-01-14T00:00:00Z')).toMatchObject({
    status: 'failed',
    errorCode: 'SCHEDULE_MISSED',
    resumesOn: null,
  });
  expect(await balance()).toBe(50_000);
  expect(await payer.authorised('editSchedule', { id, input: { amount: 500, fee: 0, date: '2027-01-14' } })).toEqual({
    errorCode: 'DATE_TOO_EARLY',
  });
  expect(
    (await payer.authorised('editSchedule', { id, input: { amount: 500, fee: 0, date: '2027-01-15' } })).status,
  ).toBe('active');
});

test('a paused or deleted schedule does not run', async () => {
  const { payer, id, at, balance } = await scheduled('2027-01-13', 'weekly');
  await payer.call('pauseSchedule', { id });
  expect(await at('2027-01-13T08:00:00Z')).toMatchObject({ status: 'paused', resumesOn: '2027-01-20' });
  await payer.authorised('resumeSchedule', { id });
  await payer.call('deleteSchedule', { id });
  expect(await at('2027-01-20T08:00:00Z')).toBeUndefined();
  expect(await balance()).toBe(50_000);
});

test("a run over the network costs no more than was confirmed, and the network's rejection fails the series", async () => {
  const { payer, id, at, balance } = await scheduled('2027-01-13', 'weekly', { payee: bank.outsider() });
  bank.settings.tariff = { domestic: { freeUpTo: 0, basisPoints: 300, cap: 5000 } };
  expect(await payer.call('getScheduleFee', { id, input: { amount: 20_000 } })).toEqual({ fee: 600 });
  expect(
    await payer.authorised('editSchedule', { id, input: { amount: 20_000, fee: 100, date: '2027-01-13' } }),
  ).toEqual({ errorCode: 'FEE_CHANGED' });

  const { lastTransferId } = await at('2027-01-13T08:00:00Z');
  const state = await payer.call('getTransfer', { id: lastTransferId });
  expect(state.transfer.fee).toBe(50);
  expect(bank.network.sentOf('transfer', state.transfer.reference)).toMatchObject([{ scheduled: true }]);

  await bank.end(state, 'PAYEE_BLOCKED');
  expect(await listed(payer)).toMatchObject([
    { status: 'failed', errorCode: 'PAYEE_BLOCKED', nextRunAt: '2027-01-13', resumesOn: '2027-01-20' },
  ]);
  expect(await balance()).toBe(50_000);
});

test('a run fails if someone else now holds the alias', async () => {
  const payee = bank.outsider();
  const { at } = await scheduled('2027-01-13', 'monthly', { payee });
  bank.network.directory.set(payee.alias, bank.outsider('Binta Camara').party);
  expect(await at('2027-01-13T08:00:00Z')).toMatchObject({
    status: 'failed',
    errorCode: 'HOLDER_CHANGED',
    lastTransferId: null,
  });
});

test.each([
  [60_000, { balance: 340_000, recoveryLeft: 40_000 }],
  [300_000, { balance: 400_000, recoveryLeft: 100_000 }],
])('a run of %i is held to the allowance that follows a PIN reset', async (amount, { balance, recoveryLeft }) => {
  const { payer, id } = await scheduled('2027-01-13', 'none', { amount, balances: [400_000] });
  const phone = await bank.resetPin(payer.record, '739154');
  await phone.authorised('resumeSchedule', { id });
  bank.setTime('2027-01-13T08:00:00Z');
  await bank.runDue();
  await phone.unlock();
  expect(await phone.overview()).toMatchObject({ accounts: [{ balance }], limits: { recoveryLeft } });
});

test('a quote with a date starts tomorrow at the earliest, makes one schedule, and is never paid at once', async () => {
  const [payer, payee, key] = [await bank.customer(), await bank.register(), randomUUID()];
  expect(await payer.quote(payee, 500, { schedule: { date: '2027-01-12', repeat: 'none' } })).toEqual({
    errorCode: 'DATE_TOO_EARLY',
  });
  const quote = await payer.quote(payee, 500, { schedule: { date: '2027-01-13', repeat: 'none' } });

  const other = randomUUID();
  const input = { quoteId: quote.id, proof: payer.prove({ type: 'pay', quote }, other) };
  expect(await payer.call('submitTransfer', { key: other, input })).toEqual({ errorCode: 'NOT_FOUND' });
  expect(await payer.confirm(quote, { key })).toEqual(await payer.confirm(quote, { key }));
  expect(await payer.confirm(quote)).toEqual({ errorCode: 'QUOTE_USED' });
  const requoted = await payer.call('createQuote', { input: { ...quote, reason: undefined } });
  expect(requoted.warnings).toContain('duplicate_schedule');
  expect(await payer.confirm(requoted)).toEqual({ errorCode: 'QUOTE_USED' });
  expect(await listed(payer)).toHaveLength(1);
  expect((await payer.overview()).beneficiaries).toEqual([]);
});

test('a payee who has renewed their identity card is still paid', async () => {
  const payee = bank.outsider();
  const { at } = await scheduled('2027-01-13', 'monthly', { payee });
  payee.party.idNumber = 'RENEWED';
  expect(await at('2027-01-13T08:00:00Z')).toMatchObject({ status: 'active', nextRunAt: '2027-02-13' });
});

test('a scheduled code keeps its amount and reference, and runs as a plain order', async () => {
  const address = randomUUID();
  bank.network.directory.set(address, bank.outsider().party);
  const payee = { by: 'qr', raw: merchantCode({ address, amount: '2000', reference: 'METER-42' }) };
  const { payer, id, at } = await scheduled('2027-01-13', 'monthly', { payee, amount: 2000 });
  expect(await payer.authorised('editSchedule', { id, input: { amount: 300, fee: 0, date: '2027-01-13' } })).toEqual({
    errorCode: 'AMOUNT_LOCKED',
  });
  await at('2027-01-13T08:00:00Z');
  expect(bank.network.sentOf('transfer')).toContainEqual(
    expect.objectContaining({ amount: 2000, channel: '999', reference: 'METER-42', scheduled: true }),
  );
});

test('a run that has just been made cannot be postponed', async () => {
  const { payer, id, at } = await scheduled('2027-01-13', 'monthly');
  await at('2027-01-13T08:00:00Z');
  const input = { amount: 10_000, fee: 0, date: '2027-01-15', seenNextRunAt: '2027-01-13' };
  expect(await payer.authorised('editSchedule', { id, input })).toEqual({ errorCode: 'SCHEDULE_CHANGED' });
});

test('a run that the operator finds settled no longer shows as failed', async () => {
  const { payer, at } = await scheduled('2027-01-13', 'none', { payee: bank.outsider() });
  const state = await payer.call('getTransfer', { id: (await at('2027-01-13T08:00:00Z')).lastTransferId });
  await bank.end(state, 'TRANSFER_DECLINED');
  await resolveTransfer(bank.context, {
    overturn: true,
    reference: state.transfer.reference,
    outcome: 'settled',
    reason: 'Daily report',
  });
  expect(await listed(payer)).toMatchObject([{ status: 'completed', errorCode: null }]);
});

test("the late outcome of one run's transfer leaves a later run's failure as it is", async () => {
  const { payer, at } = await scheduled('2027-01-13', 'weekly', { payee: bank.outsider(), amount: 30_000 });
  const state = await payer.call('getTransfer', { id: (await at('2027-01-13T08:00:00Z')).lastTransferId });
  const failure = { status: 'failed', errorCode: 'INSUFFICIENT_FUNDS', nextRunAt: '2027-01-20' };
  expect(await at('2027-01-20T08:00:00Z')).toMatchObject(failure);

  await bank.end(state, 'PAYEE_BLOCKED');
  expect(await listed(payer)).toMatchObject([failure]);
  for (const outcome of ['settled', 'rejected']) {
    const { reference } = state.transfer;
    await resolveTransfer(bank.context, { overturn: true, reference, outcome, reason: 'Daily report' });
    expect(await listed(payer)).toMatchObject([failure]);
  }
  expect(await payer.notifications()).toContainEqual(expect.objectContaining({ event: 'rejected' }));
});

test("blocking a customer pauses their schedules, which may be a thief's", async () => {
  const { payer, id } = await scheduled('2027-01-13', 'none');
  await block(bank.context, payer.record.phone, { actor: 'khady', reason: 'Stolen phone' });
  expect(await bank.query('select status from schedules where id = $1', [id])).toEqual([{ status: 'paused' }]);
});
