import { encodeQr, MINUTE } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { randomKey } from '../../test/phone';

const bank = setUpBank();
const pair = (fields?) => Promise.all([bank.customer(fields), bank.customer({ name: 'Modou Fall', balances: [0] })]);

describe('inside the bank', () => {
  test('a submit settles in its own answer, and both sides see it', async () => {
    const [payer, payee] = await pair();
    const sent = await payer.send(payee, 10_000, { reason: '  Rent\n of May ' });

    expect(sent).toMatchObject({
      transfer: {
        status: 'settled',
        amount: 10_000,
        fee: 0,
        reason: 'Rent of May',
        counterpartyName: 'Modou Fall',
        networkRef: null,
      },
      account: { balance: 40_000, availableBalance: 40_000 },
      limits: { usedToday: 10_000 },
    });
    const { accounts, transfers } = await payee.overview();
    expect(accounts[0].balance).toBe(10_000);
    expect(transfers).toMatchObject([
      { direction: 'in', counterpartyName: 'Aïssatou Bâ', reference: sent.transfer.reference },
    ]);
    expect(JSON.stringify(transfers)).not.toContain(payer.accounts[0].iban);
    expect(await payee.notifications()).toMatchObject([
      { type: 'transfer_in', payloadId: transfers[0].id, amount: 10_000 },
    ]);
  });

  test('two equal payments are two transfers', async () => {
    const [payer, payee] = await pair();
    await payer.send(payee, 700);
    await payer.send(payee, 700);
    expect(await payee.balances()).toEqual([[1400, 1400]]);
  });

  test("money moves between one's own accounts, but not to the same one", async () => {
    const owner = await bank.customer({ balances: [5000, 0] });
    await owner.send({ by: 'iban', iban: owner.accounts[1].iban }, 2000);
    expect(await owner.balances()).toEqual([
      [3000, 3000],
      [2000, 2000],
    ]);
    expect(await owner.send(owner, 2000)).toEqual({ errorCode: 'SAME_ACCOUNT' });
  });
});

describe('limits', () => {
  test('both bounds are inside, and a limit is named before funds', async () => {
    const [payer, payee] = await pair({ balances: [2_000_100] });
    expect(await payer.send(payee, 99)).toEqual({ errorCode: 'AMOUNT_BELOW_MINIMUM', limit: 100 });
    expect((await payer.send(payee, 100)).http).toBe(200);
    expect((await payer.send(payee, 2_000_000)).http).toBe(200);
    expect(await payer.send(payee, 2_000_001)).toEqual({ errorCode: 'AMOUNT_ABOVE_LIMIT', limit: 2_000_000 });
    expect(await payer.send(payee, 100)).toEqual({ errorCode: 'INSUFFICIENT_FUNDS', limit: 0 });
  });

  test("the daily limit counts pending amounts without fees, on the customer's own calendar day", async () => {
    bank.setTime('2027-01-12T22:55:00Z');
    const [payer, payee] = await pair({ country: 'BJ', balances: [9_000_000] });
    await payer.send(bank.outsider(), 2_000_000);
    await payer.send(payee, 2_000_000);
    expect(await payer.send(payee, 1_000_001)).toEqual({ errorCode: 'DAILY_LIMIT_EXCEEDED', limit: 1_000_000 });
    expect((await payer.send(payee, 1_000_000)).limits).toMatchObject({ day: '2027-01-12', usedToday: 5_000_000 });

    bank.setTime('2027-01-12T23:00:00Z');
    expect((await payer.send(payee, 500)).limits).toMatchObject({ day: '2027-01-13', usedToday: 500 });
  });

  test('the fee must be covered too, and funds are checked again at submit', async () => {
    const [payer, payee] = await pair();
    expect(await payer.send(bank.outsider(), 50_000)).toMatchObject({ errorCode: 'INSUFFICIENT_FUNDS' });
    const quote = await payer.quote(payee, 30_000);
    await payer.send(payee, 30_000);
    expect(await payer.confirm(quote)).toEqual({ errorCode: 'INSUFFICIENT_FUNDS', limit: 20_000 });
  });
});

describe('an idempotency key', () => {
  test('gives the same transfer again, whatever the proof, also once the quote is cleaned up', async () => {
    const [payer, payee] = await pair();
    const [quote, key] = [await payer.quote(payee, 1000), randomUUID()];
    const { transfer } = await payer.confirm(quote, { key });

    bank.advance(48 * 60 * MINUTE);
    await bank.runDue();
    await payer.unlock();
    expect(await bank.query('select from quotes where id = $1', [quote.id])).toEqual([]);
    expect((await payer.confirm(quote, { key, signer: { key: randomKey() } })).transfer).toEqual(transfer);
    expect(await payer.balances()).toEqual([[49_000, 49_000]]);
  });

  test('is needed, serves one content, and belongs to one customer', async () => {
    const [payer, payee] = await pair();
    const key = randomUUID();
    await payer.confirm(await payer.quote(payee, 1000), { key });
    const other = await payer.quote(payee, 1000);

    expect(await payer.confirm(other, { key })).toMatchObject({ http: 422, errorCode: 'KEY_REUSED' });
    expect(await payer.confirm(other, { key: '' })).toMatchObject({ http: 400, errorCode: 'KEY_REQUIRED' });
    expect((await payee.confirm(await payee.quote(payer, 400), { key })).transfer.amount).toBe(400);
  });

  test('is not used up by a wrong PIN', async () => {
    const [payer, payee] = await pair();
    const [quote, key] = [await payer.quote(payee, 1000), randomUUID()];
    expect(await payer.confirm(quote, { key, signer: { key: randomKey() } })).toMatchObject({
      http: 403,
      errorCode: 'PIN_WRONG',
      triesLeft: 4,
    });
    expect((await payer.confirm(quote, { key })).transfer.status).toBe('settled');
  });

  test('tells the outcome of a submit whose reply was lost', async () => {
    const [payer, payee] = await pair();
    const [first, second, third] = await Promise.all([40_000, 40_000, 100].map((amount) => payer.quote(payee, amount)));
    const [sent, refused, unseen] = [randomUUID(), randomUUID(), randomUUID()];
    await payer.confirm(first, { key: sent });
    await payer.confirm(second, { key: refused });

    expect(await payer.call('findOutcome', { key: sent })).toMatchObject({
      outcome: 'sent',
      transfer: { amount: 40_000 },
    });
    expect(await payer.call('findOutcome', { key: refused })).toMatchObject({
      outcome: 'refused',
      refusal: { errorCode: 'INSUFFICIENT_FUNDS' },
    });
    expect(await payer.call('findOutcome', { key: unseen })).toEqual({ outcome: 'not_sent' });
    expect(await payer.confirm(third, { key: unseen })).toEqual({ errorCode: 'KEY_CLOSED' });
  });
});

describe('a quote', () => {
  test('lasts five minutes', async () => {
    const [payer, payee] = await pair();
    const quote = await payer.quote(payee, 1000);
    bank.advance(5 * MINUTE);
    expect(await payer.confirm(quote)).toEqual({ errorCode: 'QUOTE_EXPIRED' });
  });

  test('and its lookup serve one transfer', async () => {
    const [payer, payee] = await pair();
    const quote = await payer.quote(payee, 1000);
    const sibling = await payer.call('createQuote', {
      input: { lookupId: quote.lookupId, fromAccountId: quote.fromAccountId, amount: 500 },
    });
    const { transfer } = await payer.confirm(quote);
    for (const used of [quote, sibling])
      expect(await payer.confirm(used)).toEqual({ errorCode: 'QUOTE_USED', transferId: transfer.id });
  });

  test.each([{ amount: 100 }, { fee: 1 }, { payee: { name: 'Someone Else', institution: 'Banque du Fleuve' } }])(
    'is not paid by a proof over %o',
    async (altered) => {
      const [payer, payee] = await pair();
      expect(await payer.confirm({ ...(await payer.quote(payee, 1000)), ...altered })).toMatchObject({
        errorCode: 'PIN_WRONG',
      });
    },
  );

  test('warns of a first payment, a repeat within ten minutes and a zero too many', async () => {
    const [payer, payee] = await pair();
    const warningsOf = async (amount) => (await payer.quote(payee, amount)).warnings;
    expect(await warningsOf(2000)).toEqual(['first_payment']);
    await payer.send({ by: 'qr', raw: encodeQr({ address: payee.accounts[0].paymentAddress, country: 'SN' }) }, 2000);

    expect(await warningsOf(2000)).toEqual(['possible_duplicate']);
    expect(await warningsOf(6000)).toEqual([]);
    expect(await warningsOf(20_000)).toEqual(['unusual_amount']);
    bank.advance(10 * MINUTE + 1);
    expect(await warningsOf(2000)).toEqual([]);
  });
});

test('impossible travel gets a high score and a security notification, and the transfer still goes', async () => {
  const [payer, payee] = await pair();
  await payer.confirm(await payer.quote(payee, 1000), { position: { latitude: 14.7, longitude: -17.4 } });
  const { transfer } = await payer.confirm(await payer.quote(payee, 1200), {
    position: { latitude: 13.5, longitude: 2.1 },
  });

  expect(transfer.status).toBe('settled');
  expect((await payer.notifications()).filter(({ type }) => type === 'security')).toMatchObject([
    { event: 'unusual_transfer', payloadId: transfer.id },
  ]);
  expect(await bank.query('select fraud_score, note from audit_events where subject_id = $1', [transfer.id])).toEqual([
    { fraud_score: 85, note: 'pin newDevice impossibleTravel' },
  ]);
});
