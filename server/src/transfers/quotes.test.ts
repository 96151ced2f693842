import { encodeQr, MINUTE, VERSION_HEADER } from '@kinkeli/core';
import { createHmac, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';

const bank = setUpBank();

test('a quote that the balance does not cover says the fee, and the most that can be sent', async () => {
  const [payer, payee] = [await bank.customer({ balances: [310_000, 99] }), bank.outsider()];
  const short = { errorCode: 'INSUFFICIENT_FUNDS', limit: 310_000, fee: 1550 };
  expect(await payer.quote(payee, 310_000)).toEqual({ ...short, sendable: 308_458 });
  expect(await payer.quote(payee, 308_458)).toMatchObject({ fee: 1542, balanceAfter: 0 });

  const address = randomUUID();
  bank.network.directory.set(address, payee.party);
  const locked = { by: 'qr', raw: encodeQr({ address, country: 'SN', amount: 310_000 }) };
  expect(await payer.quote(locked, 310_000)).toEqual(short);
  expect(await payer.quote(payee, 100, { fromAccountId: payer.accounts[1].id })).toEqual({
    errorCode: 'INSUFFICIENT_FUNDS',
    limit: 99,
  });
});

test('a rest of the daily limit that is under the minimum is not offered', async () => {
  bank.settings.limits = { ...bank.settings.limits, daily: 1050 };
  const [payer, payee] = [await bank.customer(), bank.outsider()];
  await payer.send(payee, 1000);
  expect(await payer.quote(payee, 100)).toEqual({ errorCode: 'DAILY_LIMIT_EXCEEDED', limit: 0 });
});

test('a repeat is warned of for as long as the first payment is pending, whatever has followed it', async () => {
  const [payer, payee] = [await bank.customer(), bank.outsider()];
  const first = await payer.send(payee, 700);
  await bank.idle();
  bank.advance(11 * MINUTE);
  for (let later = 0; later < 20; later++) await payer.send(payee, 500);
  expect((await payer.quote(payee, 700)).warnings).toEqual(['possible_duplicate']);
  expect((await payer.quote(payee, 701)).warnings).toEqual([]);
  await bank.end(first);
  expect((await payer.quote(payee, 700)).warnings).toEqual([]);
});

test('the proof that the app 1.0.0 makes of a quote pays it', async () => {
  const payer = await bank.customer();
  const [quote, key] = [await payer.quote(bank.outsider(), 700), randomUUID()];
  const signed = `["kinkeli.proof.1","pay","${key}","${quote.id}",700,0,"Koffi Yao","Banque de la Côte",null,null]`;
  const mac = createHmac('sha256', Buffer.from(payer.pinKey, 'hex')).update(signed).digest('hex');
  const input = { quoteId: quote.id, proof: { method: 'pin', mac } };
  expect((await payer.call('submitTransfer', { key, input, headers: { [VERSION_HEADER]: '' } })).http).toBe(200);
});

test("a move between one's own accounts raises no warning and makes no beneficiary", async () => {
  const phone = await bank.customer({ balances: [50_000, 0] });
  for (const amount of [500, 500, 40_000]) {
    const quote = await phone.quote({ by: 'iban', iban: phone.accounts[1].iban }, amount);
    expect(quote.warnings).toEqual([]);
    await phone.confirm(quote);
  }
  expect(await phone.overview()).toMatchObject({
    beneficiaries: [],
    accounts: [{ balance: 9000 }, { balance: 41_000 }],
  });
});
