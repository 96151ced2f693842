import { addDays, DAY, encodeQr, formatIban, SECOND } from '@kinkeli/core';
import { putPosting } from '@kinkeli/server/bank/postings';
import { foreignEndToEndId, networkId, setUpBankOnWire } from '@kinkeli/server/test/callbacks';
import { PassThrough } from 'node:stream';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { followClockOf, operatorOf } from './operator';

const bank = setUpBankOnWire();
const admin = operatorOf(bank, { SUDO_USER: 'khady' });
const linesOf = (printed) => printed.split('\n').map((line) => line.trim().replace(/ {2,}/g, ' | '));
const expectShown = async (what, lines) => {
  const shown = linesOf(await admin('show', what));
  for (const line of lines) expect(shown).toContainEqual(line);
};

beforeEach(() => followClockOf(bank));

/** Runs a command as from a terminal, where `typed` is all that the operator types. */
async function inTerminal(typed, ...args) {
  const [input, output] = [new PassThrough().end(typed), new PassThrough()];
  const spies = Object.entries({ stdin: input, stdout: output }).map(([name, stream]) =>
    vi.spyOn(process, name, 'get').mockReturnValue(Object.assign(stream, { isTTY: true })),
  );
  return admin(...args).finally(() => spies.forEach((spy) => spy.mockRestore()));
}

describe('show', () => {
  test("a payment has both parties, the payee's account, each step's time and the network's reason", async () => {
    const [payer, payee] = [await bank.customer(), bank.outsider()];
    const { reference: endToEndId } = (await payer.send(payee, 10_000)).transfer;
    await bank.idle();
    const parties = [
      `Payer | Aïssatou Bâ (${payer.record.customerNo})`,
      `Payer's account | ${payer.accounts[0].iban}`,
      'Payee | Koffi Yao, at Banque de la Côte',
      `Payee's account | ${payee.party.account}`,
      '2027-01-12 10:00:00 | Sent to the network',
    ];
    await expectShown(endToEndId, [...parties, 'Status | pending']);
    bank.advance(17 * SECOND);
    await bank.post('/transferts/reponses', { endToEndId, statutTransaction: 'RJCT', codeRaison: 'AC06' });
    await expectShown(endToEndId.toLowerCase().replace(/.{5}/g, '$& '), [
      ...parties,
      'Status | rejected',
      expect.stringMatching(/^2027-01-12 10:00:17 \| Rejected, with the network's reason AC06.*PAYEE_BLOCKED/),
    ]);
  });

  test("a return's id gives its transfer's whole story, in order", async () => {
    const { endToEndId, payer } = await bank.sendOut();
    const msgId = networkId();
    for (const [path, body] of [
      ['/transferts/reponses', { statutTransaction: 'ACSC' }],
      ['/retour-fonds', { msgId, montantRetourne: '2000', raisonRetour: 'MD06' }],
      ['/transferts/reponses', { statutTransaction: 'ACCC', msgIdDemande: msgId }],
      ['/transferts/reponses', { statutTransaction: 'RJCT' }],
    ]) {
      bank.advance(SECOND);
      await bank.post(path, { endToEndId, ...body });
    }
    expect(linesOf(await admin('show', msgId)).slice(-4)).toEqual([
      '2027-01-12 10:00:01 | Settled',
      expect.stringMatching(new RegExp(`10:00:02 . Return ${msgId} of 2 000 XOF .* MD06, and accepted`)),
      `2027-01-12 10:00:03 | 2 000 XOF credited to ${payer.accounts[0].iban}, as a return`,
      '2027-01-12 10:00:04 | Contradiction: the books said "settled", and the network "rejected"',
    ]);
  });

  test('an incoming transfer is found, also if it never reached an account', async () => {
    const payee = await bank.register();
    const { endToEndId, payer } = await bank.offer(payee, { amount: 700, endToEndId: foreignEndToEndId() });
    await bank.post('/transferts/reponses', { endToEndId, statutTransaction: 'RJCT', codeRaison: 'AB03' });
    await expectShown(endToEndId, [
      `Payer's account | ${payer.account}`,
      expect.stringContaining("network's reason AB03"),
    ]);
    const lost = await bank.offer(payee, { amount: 700, payeeIban: payer.account });
    await expectShown(lost.endToEndId, [
      'Payee | no customer of the bank',
      expect.stringContaining('refused with AC03'),
    ]);
  });

  test('a posting is found by its id, booked or refused', async () => {
    const [{ iban }] = (await bank.register()).accounts;
    await putPosting(bank.context, { id: 'gab-7.a', iban, amount: -20_000, label: 'Retrait' }, 'core');
    await putPosting(bank.context, { id: 'gab-8', iban, amount: -40_000, label: 'Retrait' }, 'core');
    await expectShown('gab-7.a', ['Amount | -20 000 XOF', `Account | ${iban}`, 'Label | Retrait']);
    await expectShown('gab-8', ['Status | refused: INSUFFICIENT_FUNDS']);
  });

  test('a customer is the same by number, phone, e-mail or IBAN, with all that a call may be about', async () => {
    const [payer, payee] = [await bank.customer({ phone: '+221781234567' }), await bank.register()];
    const { reference } = (await payer.send({ by: 'iban', iban: payee.accounts[0].iban }, 3000)).transfer;
    await expectShown(reference, [`Payee's account | ${payee.accounts[0].iban}`]);

    const {
      customerNo,
      email,
      accounts: [{ iban }],
    } = payer.record;
    await expectShown(customerNo, [
      expect.stringContaining(`${iban} | current | open, default | 47 000 XOF | 0 XOF | 47 000 XOF`),
      'Used today | 3 000 XOF',
      expect.stringMatching(/\(android\) .* signed in/),
      `2027-01-12 10:00:00 | ${reference} | payment | -3 000 XOF | settled | Aïssatou Bâ`,
      '2027-01-12 10:00:00 | sign-in | sms | yes, to the gateway',
    ]);
    const shown = await admin('show', customerNo);
    for (const typed of ['78 123 45 67', '00221.78.123.45.67', email.toUpperCase(), `IBAN ${formatIban(iban)}`])
      expect(await admin('show', ...typed.split(' '))).toBe(shown);
    expect(await admin('show', customerNo, '--csv')).toMatch(/^Customer,Aïssatou Bâ,.*,'\+221 78[^]*,payment,-3000,/m);
    await expect(admin('show', 'E0')).rejects.toThrow('Nothing has "E0"');
  });
});

describe('choosing a customer', () => {
  const isBlocked = async ({ customerNo }) => (await admin('show', customerNo)).includes('Blocked since');

  test('a local number of two countries is asked about in a terminal, and refused elsewhere', async () => {
    const malian = await bank.register({ phone: '+22370123456' });
    const burkinabe = await bank.register({ phone: '+22670123456' });
    await expect(admin('block', '70 12 34 56')).rejects.toThrow(new RegExp(`${malian.customerNo}.*\\+223[^]*\\+226`));
    expect(await inTerminal('2\n', 'show', '70123456')).toMatch(new RegExp(`Customer number +${burkinabe.customerNo}`));
    await expect(inTerminal('3\n', 'show', '70123456')).rejects.toThrow('no customer was chosen');
    await bank.register({ customerNo: '70123456' });
    expect(await admin('block', '70123456')).toContain('(70123456) is blocked');
  });

  test('block shows the record and asks, in a terminal', async () => {
    const [record, other] = [await bank.register(), await bank.register()];
    for (const typed of ['n\n', '\n', ''])
      await expect(inTerminal(typed, 'block', record.phone)).rejects.toMatchObject({
        message: 'Nothing was changed.',
        printed: expect.stringMatching(/Aïssatou Bâ[^]*1991-07-23/),
      });
    expect(await isBlocked(record)).toBe(false);
    await inTerminal('Oui\n', 'block', record.phone);
    await inTerminal('', 'block', other.phone, '--yes');
    expect([await isBlocked(record), await isBlocked(other)]).toEqual([true, true]);
  });
});

describe('limit', () => {
  test("a customer's own limits are shown and enforced for them alone, until they are reset", async () => {
    const [payer, other] = [await bank.customer({ balances: [9_000_000] }), await bank.customer()];
    const limit = (...options) => admin('limit', payer.record.customerNo, ...options);
    const payee = { by: 'iban', iban: other.accounts[0].iban };

    expect(await limit('--per-transfer', '6 000 000', '--daily', '7.000.000 F', '--reason', 'House')).toContain(
      '6 000 000 XOF (their own)',
    );
    expect((await payer.overview()).limits).toMatchObject({ perTransfer: 6_000_000, daily: 7_000_000 });
    expect((await other.overview()).limits).toMatchObject({ perTransfer: 2_000_000, daily: 5_000_000 });
    expect(await payer.send(payee, 6_000_000)).toMatchObject({
      transfer: { status: 'settled' },
      limits: { daily: 7_000_000 },
    });

    const quote = await payer.quote(payee, 1000);
    await limit('--daily', '6000500');
    expect(await payer.confirm(quote)).toEqual({ errorCode: 'DAILY_LIMIT_EXCEEDED', limit: 500 });

    await limit('--reset');
    expect((await payer.overview()).limits).toMatchObject({ perTransfer: 2_000_000, daily: 5_000_000 });
    expect(await limit()).not.toContain('their own');
    expect(await bank.query("select note from audit_events where action = 'limit' and actor = 'khady'")).toEqual([
      { note: 'per transfer 6000000, daily 7000000: House' },
      { note: 'per transfer 6000000, daily 6000500' },
      { note: 'per transfer default, daily default' },
    ]);
  });

  test('they also bound a scanned amount and a schedule', async () => {
    const payer = await bank.customer();
    await admin('limit', payer.record.phone, '--daily', '1000');
    const refusal = { errorCode: 'AMOUNT_ABOVE_LIMIT', limit: 1000 };
    const raw = encodeQr({ address: crypto.randomUUID(), country: 'SN', amount: 1001 });
    expect(await payer.call('lookUp', { input: { by: 'qr', raw } })).toEqual(refusal);
    const schedule = { date: addDays('2027-01-12', 1), repeat: 'none' };
    expect(await payer.quote(bank.outsider(), 1001, { schedule })).toEqual(refusal);
  });

  test.each([
    ['--daily', '99', 'at least 100 XOF'],
    ['--per-transfer', '5000001', 'above their daily limit'],
    ['--daily', '12,5', 'whole francs'],
  ])('%s %s is refused', async (option, value, message) => {
    await expect(admin('limit', (await bank.register()).phone, option, value)).rejects.toThrow(message);
  });
});

test('a statement runs from its opening to its closing balance, and its text stays text in CSV', async () => {
  const record = await bank.register();
  const [{ iban }] = record.accounts;
  bank.advance(DAY);
  const sent = await (await bank.signIn(record)).send(bank.outsider('=1+1'), 10_000);
  await bank.end(sent);
  bank.advance(DAY);
  await putPosting(bank.context, { id: 'later', iban, amount: 5, label: 'Interest' }, 'core');

  const csv = await admin(
    'statement',
    ...formatIban(iban).split(' '),
    '--from',
    '13/01/2027',
    '--to',
    'yesterday',
    '--csv',
  );
  expect(csv.split('\n').slice(1)).toEqual([
    '2027-01-13,,,,Opening balance,,,,50000',
    `2027-01-13,2027-01-13 10:00:00,payment,${sent.transfer.reference},'=1+1,,-10000,50,39950`,
    '2027-01-13,,,,Closing balance,,,,39950',
  ]);
  expect(await admin('statement', iban)).toMatch(/from 2027-01-01 to 2027-01-14[^]*Closing balance +39 955 XOF$/);
  await expect(admin('statement', iban, '--from', '2027-02-01')).rejects.toThrow('after its end');
  await expect(admin('statement', bank.outsider().party.account)).rejects.toThrow('has no account');
});
