import { DAY, SECOND } from '@kinkeli/core';
import { describe, expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { resolveTransfer } from './resolve';

const bank = setUpBank();

async function sentOut(amount = 10_000, participant?) {
  const payer = await bank.customer();
  const state = await payer.send(bank.outsider('Koffi Yao', participant), amount);
  await bank.idle();
  const read = async (input?) => (await payer.call('getTransfer', { id: state.transfer.id, input })).transfer;
  return { payer, state, read, endToEndId: state.transfer.reference };
}
const contradictionsOf = (id) =>
  bank.query('select recorded, claimed from contradictions where end_to_end_id = $1 and resolved_at is null', [id]);
const ended = (endToEndId, errorCode = null) => bank.hear({ type: 'transferEnded', endToEndId, errorCode });
const resolve = (reference, outcome) =>
  resolveTransfer(bank.context, { reference, outcome, reason: 'Daily report', overturn: true });

describe('an outgoing transfer', () => {
  test('initiated → pending → settled: holds, then posts, and wakes the waiting read', async () => {
    const { payer, state, read } = await sentOut();
    expect(state).toMatchObject({
      transfer: { status: 'initiated', fee: 50 },
      account: { balance: 50_000, availableBalance: 39_950 },
    });
    expect((await read()).status).toBe('pending');
    expect((await payer.overview()).beneficiaries).toEqual([]);

    const waiting = read({ wait: 30 });
    await bank.end(state);
    expect((await waiting).status).toBe('settled');
    expect(await payer.balances()).toEqual([[39_950, 39_950]]);
    expect((await payer.overview()).beneficiaries).toMatchObject([
      { name: 'Koffi Yao', institution: 'Banque de la Côte' },
    ]);
  });

  test('across a border costs the cross-border rate', async () => {
    expect((await sentOut(5000, 'CIB820')).state.transfer.fee).toBe(50);
  });

  test('pending → rejected gives back money and allowance', async () => {
    const { payer, state, read } = await sentOut();
    await bank.end(state, 'PAYEE_BLOCKED');
    expect(await read()).toMatchObject({ status: 'rejected', errorCode: 'PAYEE_BLOCKED' });
    expect(await payer.overview()).toMatchObject({
      accounts: [{ availableBalance: 50_000 }],
      limits: { usedToday: 0 },
      beneficiaries: [],
    });
  });

  test('is failed only when it certainly did not reach the network', async () => {
    bank.network.delivery.transfer = 'unreachable';
    const { payer, read } = await sentOut();
    expect(await read()).toMatchObject({ status: 'failed', errorCode: 'NETWORK_UNAVAILABLE' });
    expect(await payer.balances()).toEqual([[50_000, 50_000]]);
  });

  test('that may have arrived is never sent again: it is asked about after a minute, less and less often', async () => {
    bank.network.delivery.transfer = 'unknown';
    const { payer, read, endToEndId } = await sentOut();
    const questionsAfter = async (milliseconds) => {
      bank.advance(milliseconds);
      await bank.runDue();
      return bank.network.sentOf('askStatus', endToEndId).length;
    };
    expect(await questionsAfter(59 * SECOND)).toBe(0);
    expect(await questionsAfter(SECOND)).toBe(1);
    expect(await questionsAfter(15 * SECOND)).toBe(2);
    expect(await questionsAfter(15 * SECOND)).toBe(2);
    expect(await questionsAfter(30 * DAY)).toBe(3);

    await payer.unlock();
    expect((await read()).status).toBe('pending');
    expect(bank.network.sentOf('transfer', endToEndId)).toHaveLength(1);
  });

  test('moves on the first word only, and a contrary one is recorded', async () => {
    const { payer, state, endToEndId } = await sentOut();
    await Promise.all([bank.end(state), bank.end(state)]);
    expect(await contradictionsOf(endToEndId)).toEqual([]);
    await bank.end(state, 'TRANSFER_DECLINED');
    expect(await payer.balances()).toEqual([[39_950, 39_950]]);
    expect(await contradictionsOf(endToEndId)).toEqual([{ recorded: 'settled', claimed: 'rejected' }]);
  });
});

describe('an incoming transfer', () => {
  test('is shown and credited on the final word, once, whatever the limits', async () => {
    const payee = await bank.customer();
    const offer = await bank.offer(payee, { amount: 7_000_000 });
    await bank.hear(offer);
    expect((await payee.overview()).transfers).toEqual([]);

    await Promise.all([ended(offer.endToEndId), ended(offer.endToEndId)]);
    expect(await payee.balances()).toEqual([[7_050_000, 7_050_000]]);
    expect(await payee.notifications()).toMatchObject([{ type: 'transfer_in', name: 'Koffi Yao' }]);
  });

  test('is credited when its final word came first', async () => {
    const payee = await bank.customer();
    expect(await ended('EARLY')).toBe(202);
    await bank.offer(payee, { endToEndId: 'EARLY', amount: 300 });
    await bank.runDue();
    expect(await payee.balances()).toEqual([[50_300, 50_300]]);
  });

  test('is asked about when no word comes', async () => {
    const { endToEndId } = await bank.offer(await bank.customer(), { amount: 300 });
    bank.advance(60 * SECOND);
    await bank.runDue();
    expect(bank.network.sentOf('askStatus', endToEndId)).toHaveLength(1);
  });

  test('is refused for an account that the bank does not have', async () => {
    const { endToEndId } = await bank.offer({ accounts: [{ iban: bank.outsider().party.account }] }, { amount: 300 });
    expect(bank.network.sentOf('answerTransfer', endToEndId)).toMatchObject([{ refusal: 'no_account' }]);
  });

  test("may follow a check of the IBAN, which is answered with the holder's record", async () => {
    const { accounts } = await bank.register({ country: 'BJ' });
    for (const iban of [accounts[0].iban, null])
      await bank.hear({ type: 'ibanChecked', messageId: 'M', endToEndId: 'CHECK', iban, asker: 'CIB820' });
    expect(bank.network.sentOf('answerIbanCheck')).toMatchObject([
      { from: 'BJB700', holder: { name: 'Aïssatou Bâ' } },
      { holder: null },
    ]);
  });
});

describe('a status that an operator enters', () => {
  test('ends a stuck transfer, and the same status again changes nothing', async () => {
    const { payer, endToEndId } = await sentOut();
    expect([await resolve(endToEndId, 'settled'), await resolve(endToEndId, 'settled')]).toEqual([
      'entered',
      'confirmed',
    ]);
    expect(await payer.balances()).toEqual([[39_950, 39_950]]);
    expect(await resolve('UNKNOWN', 'settled')).toBe('not_found');
  });

  test('refunds amount and fee of a transfer that had not settled after all', async () => {
    const { payer, state, endToEndId } = await sentOut();
    await bank.end(state);
    await bank.end(state, 'TRANSFER_DECLINED');
    expect(await resolve(endToEndId, 'rejected')).toBe('corrected');
    expect(await payer.balances()).toEqual([[50_000, 50_000]]);
    expect((await payer.notifications())[0]).toMatchObject({ event: 'corrected', payloadId: state.transfer.id });
    expect(await contradictionsOf(endToEndId)).toEqual([]);
  });

  test('adds a history row for a correction, links it both ways, and leaves the first row as it was told', async () => {
    const { payer, state, endToEndId } = await sentOut();
    const { id } = state.transfer;
    await bank.end(state);
    await resolve(endToEndId, 'rejected');
    const [correction, original] = (await payer.overview()).transfers;
    expect(correction).toMatchObject({
      kind: 'correction',
      direction: 'in',
      amount: 10_050,
      originalId: id,
      reference: endToEndId,
    });
    expect(original).toMatchObject({ id, status: 'settled', amount: 10_000, correctionId: correction.id });

    await bank.end(state, 'TRANSFER_DECLINED');
    expect(await contradictionsOf(endToEndId)).toEqual([]);
    await bank.end(state);
    expect(await contradictionsOf(endToEndId)).toEqual([{ recorded: 'rejected', claimed: 'settled' }]);

    await resolve(endToEndId, 'settled');
    expect((await payer.overview()).transfers).toMatchObject([
      { kind: 'correction', direction: 'out', amount: 10_000, fee: 50, originalId: id },
      correction,
      { id, correctionId: null },
    ]);
    expect(
      await bank.query('select book, sum(amount)::int from entries where reference = $1 group by 1 order by 1', [
        endToEndId,
      ]),
    ).toEqual([
      { book: 'customer', sum: -10_050 },
      { book: 'fees', sum: 50 },
      { book: 'settlement', sum: 10_000 },
    ]);
  });

  test('overdraws an account whose money was spent, which then pays nothing until that is covered', async () => {
    const { payer, state, endToEndId } = await sentOut();
    const friend = await bank.customer();
    await bank.end(state, 'TRANSFER_DECLINED');
    await payer.send(friend, 46_000);
    await resolve(endToEndId, 'settled');
    expect(await payer.balances()).toEqual([[-6050, -6050]]);
    expect(await payer.send(friend, 100)).toMatchObject({ errorCode: 'INSUFFICIENT_FUNDS' });
    await friend.send(payer, 6150);
    expect((await payer.send(friend, 100)).account.balance).toBe(0);
  });

  test('corrects an incoming transfer in either direction', async () => {
    const payee = await bank.customer();
    const { endToEndId } = await bank.offer(payee, { amount: 300 });
    await ended(endToEndId, 'TRANSFER_DECLINED');
    for (const [outcome, balance] of [
      ['settled', 50_300],
      ['rejected', 50_000],
      ['settled', 50_300],
    ]) {
      expect(await resolve(endToEndId, outcome)).toBe('corrected');
      expect(await payee.balances()).toEqual([[balance, balance]]);
    }
  });

  test('that is undone leaves the balance as it was', async () => {
    const payee = await bank.customer({ balances: [0] });
    const { endToEndId } = await bank.offer(payee, { amount: 1000 });
    await ended(endToEndId);
    await payee.send(await bank.register(), 900);
    for (const outcome of ['rejected', 'settled']) await resolve(endToEndId, outcome);
    expect(await payee.balances()).toEqual([[100, 100]]);
  });
});
