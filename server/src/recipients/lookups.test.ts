import { contactHashInput, encodeQr, HOUR, ibanOf, MINUTE } from '@kinkeli/core';
import { describe, expect, test } from 'vitest';
import { merchantCode } from '../../../core/test/qr-codes';
import { setUpBank } from '../../test/bank';
import { sha256 } from '../support/crypto';

const bank = setUpBank();
const lookUp = (phone, input) => phone.call('lookUp', { input });

test('a lookup gives name, institution and country, and nothing else that the customer did not give', async () => {
  const [payer, payee] = [await bank.customer(), bank.outsider('Adjoua Koné', 'CIB820')];
  for (const [aliasOrIban, input] of [
    [payee.alias, { by: 'alias', alias: payee.alias.replace('+221', ' ') }],
    [payee.party.account, { by: 'iban', iban: `iban: ${payee.party.account.toLowerCase()}` }],
  ]) {
    expect((await lookUp(payer, input)).payee).toEqual({
      name: 'Adjoua Koné',
      institution: 'Banque des Lagunes',
      country: 'CI',
      aliasOrIban,
    });
  }
});

test('"no such payee", "their institution does not answer" and "no network" are told apart', async () => {
  const payer = await bank.customer();
  expect(await lookUp(payer, { by: 'alias', alias: '+221760000000' })).toEqual({ errorCode: 'ALIAS_NOT_FOUND' });
  for (const issuer of ['SN700', 'SN810', 'SN999']) {
    expect(await lookUp(payer, { by: 'iban', iban: ibanOf('SN', issuer + '9'.repeat(19)) })).toEqual({
      errorCode: 'PAYEE_NOT_FOUND',
    });
  }
  bank.network.delivery.findAlias = 'unknown';
  expect(await lookUp(payer, bank.outsider())).toEqual({ errorCode: 'INSTITUTION_UNAVAILABLE' });
  bank.network.delivery.findAlias = 'unreachable';
  expect(await lookUp(payer, bank.outsider())).toEqual({ errorCode: 'NETWORK_UNAVAILABLE' });
});

test("a contact's hash matches this bank's aliases only", async () => {
  const [payer, payee] = await Promise.all([bank.customer(), bank.customer({ name: 'Modou Fall' })]);
  await bank.addAlias(payee, 'phone', payee.record.phone);
  const byContact = (phone) => lookUp(payer, { by: 'contact', hash: sha256(contactHashInput(phone)) });
  expect((await byContact(payee.record.phone)).payee.name).toBe('Modou Fall');
  expect(await byContact(bank.outsider().alias)).toEqual({ errorCode: 'CONTACT_NOT_FOUND' });
});

test('lookups have a quota, and expire', async () => {
  bank.settings.quotas = { ...bank.settings.quotas, lookupsPerUser: { count: 1, seconds: 3600 } };
  const [payer, payee] = [await bank.customer(), bank.outsider()];
  const { id } = await lookUp(payer, payee);
  bank.advance(10 * MINUTE);
  expect(await lookUp(payer, payee)).toEqual({ errorCode: 'RATE_LIMITED', retryAfter: 3000 });

  bank.advance(HOUR);
  await payer.unlock();
  expect((await lookUp(payer, payee)).http).toBe(200);
  expect(
    await payer.call('createQuote', { input: { lookupId: id, fromAccountId: payer.accounts[0].id, amount: 500 } }),
  ).toEqual({ errorCode: 'LOOKUP_EXPIRED' });
});

test('a beneficiary is listed once, is looked up again at each use, and can be removed', async () => {
  const [payer, payee] = [await bank.customer(), bank.outsider()];
  await bank.end(await payer.send({ by: 'iban', iban: payee.party.account }, 500));
  bank.advance(MINUTE);
  await bank.end(await payer.send(payee, 500));
  const { beneficiaries } = await payer.overview();
  expect(beneficiaries).toMatchObject([{ aliasOrIban: payee.alias }]);

  const saved = { by: 'beneficiary', id: beneficiaries[0].id };
  expect((await lookUp(payer, saved)).formerHolder).toBeNull();
  bank.network.directory.set(payee.alias, bank.outsider('Binta Camara').party);
  expect(await lookUp(payer, saved)).toMatchObject({ formerHolder: 'Koffi Yao', payee: { name: 'Binta Camara' } });

  await payer.call('removeBeneficiary', saved);
  expect((await payer.overview()).beneficiaries).toEqual([]);
});

describe('a scanned code', () => {
  const address = '7d1f0c52-9a3e-4b68-8c21-5e4f6a7b8c9d';
  const scanned = (fields) => {
    bank.network.directory.set(address, { ...bank.outsider('Pharmacie du Port').party, details: { typeClient: 'B' } });
    return { by: 'qr', raw: merchantCode({ address, ...fields }) };
  };

  test('fixes the amount, and its channel and reference reach the network', async () => {
    const [payer, code] = [await bank.customer(), scanned({ channel: '000', amount: '2500', reference: 'TILL-4' })];
    expect(await lookUp(payer, code)).toMatchObject({
      method: 'qr',
      lockedAmount: 2500,
      schedulable: true,
      payee: { name: 'Pharmacie du Port' },
    });
    expect(await payer.send(code, 2400)).toEqual({ errorCode: 'AMOUNT_LOCKED' });

    const position = { latitude: 14.69, longitude: -17.45 };
    const { transfer } = await payer.confirm(await payer.quote(code, 2500), { position });
    await bank.idle();
    expect(bank.network.sentOf('transfer', transfer.reference)).toMatchObject([
      { channel: '000', reference: 'TILL-4', amount: 2500 },
    ]);
    expect((await payer.send(code, 2500)).http).toBe(200);
  });

  test('outside the limits gets the limit error, and a damaged one is unsupported', async () => {
    const payer = await bank.customer();
    const raw = encodeQr({ address, country: 'SN', amount: 2_000_001 });
    expect(await lookUp(payer, { by: 'qr', raw })).toMatchObject({ errorCode: 'AMOUNT_ABOVE_LIMIT' });
    expect(await lookUp(payer, { by: 'qr', raw: raw.replace('2000001', '1000001') })).toEqual({
      errorCode: 'QR_UNSUPPORTED',
    });
  });

  test('for a single sale is paid once, cannot be scheduled, and is free again after a rejection', async () => {
    const [payer, code] = [await bank.customer(), scanned({ channel: '400', amount: '900', reference: 'SALE-77' })];
    expect(await payer.quote(code, 900, { schedule: { date: '2027-02-01', repeat: 'none' } })).toEqual({
      errorCode: 'NOT_SCHEDULABLE',
    });
    const second = await payer.quote(code, 900);
    const first = await payer.send(code, 900);

    const alreadyPaid = { errorCode: 'QR_ALREADY_PAID', transferId: first.transfer.id, pending: true };
    expect(await lookUp(payer, code)).toEqual(alreadyPaid);
    expect(await payer.confirm(second)).toEqual(alreadyPaid);
    expect((await lookUp(payer, scanned({ channel: '400', amount: '7500', reference: 'SALE-77' }))).http).toBe(200);
    await bank.end(first, 'INSTITUTION_UNAVAILABLE');
    const third = await payer.quote(code, 900);
    const paid = await payer.send(code, 900);
    await bank.end(paid);
    const settled = { errorCode: 'QR_ALREADY_PAID', transferId: paid.transfer.id, pending: false };
    expect(await lookUp(payer, code)).toEqual(settled);
    expect(await payer.confirm(third)).toEqual(settled);
  });

  test('for a single sale with no reference is paid again after a warning, and cannot be scheduled', async () => {
    const [payer, code] = [await bank.customer(), scanned({ channel: '500', amount: '900' })];
    expect(await lookUp(payer, code)).toMatchObject({ schedulable: false });
    expect(await payer.quote(code, 900, { schedule: { date: '2027-02-01', repeat: 'none' } })).toEqual({
      errorCode: 'NOT_SCHEDULABLE',
    });
    await payer.send(code, 900);
    const again = await payer.quote(code, 900);
    expect(again.warnings).toEqual(['possible_duplicate']);
    expect((await payer.confirm(again)).account.availableBalance).toBe(48_200);
  });
});

test("an account is at the institution that was asked, even if the answer carries the asker's code", async () => {
  const { party } = bank.outsider();
  bank.network.directory.set(party.account, { ...party, participant: 'SNB700' });
  const { payee } = await lookUp(await bank.customer(), { by: 'iban', iban: party.account });
  expect(payee).toMatchObject({ name: 'Koffi Yao', institution: 'Banque de la Côte' });
});
