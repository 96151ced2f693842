import { MINUTE } from '@kinkeli/core';
import { setUpBank } from '@kinkeli/server/test/bank';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { operatorOf } from './operator';

const bank = setUpBank();
const admin = operatorOf(bank, { SUDO_USER: 'khady' });
const resolve = (reference, outcome) => admin('resolve', reference, outcome, '--reason', 'Report 12');
const trailOf = ({ userId }, ...actions) =>
  bank.query(
    'select action, note, actor from audit_events where user_id = $1 and action = any($2) order by created_at',
    [userId, actions],
  );

// The commands go by the system's clock.
beforeEach(() => bank.setTime(Date.now() - 10 * MINUTE));

test('--help lists the commands, with no setting at all', async () => {
  const help = await operatorOf(bank, { DATABASE_URL: '' })('--help');
  expect(help.match(/(?<=^ {2})[a-z]+/gm)).toEqual(
    expect.arrayContaining('migrate import audit review resolve debt reregister block unblock help'.split(' ')),
  );
});

test('migrate prepares an empty database, and can be run again', async () => {
  const database = await temporaryDatabase();
  onTestFinished(database.drop);
  const run = operatorOf(bank, { DATABASE_URL: database.url });
  await expect(run('audit')).rejects.toThrow('not migrated');
  await run('migrate');
  await run('migrate');
  expect(await run('audit')).toContain('The ledger is sound.');
  await database.drop();
  await expect(run('migrate')).rejects.toThrow(/^The database at DATABASE_URL failed: .* does not exist$/);
});

test('audit names a broken rule and what breaks it', async () => {
  const [{ id }] = (await bank.customer()).accounts;
  const shift = (francs) => bank.query('update accounts set balance = balance + $1 where id = $2', [francs, id]);
  await shift(1);
  await expect(admin('audit')).rejects.toThrow(`a balance equals its entries: broken by 1, such as ${id}`);
  await shift(-1);
});

describe('review and resolve', () => {
  test('a stuck transfer is listed until its outcome is entered, with a reason and a notification', async () => {
    const payer = await bank.customer();
    const { reference } = (await payer.send(bank.outsider('Koffi \u001b[2J\u202eYao\n'), 10_000)).transfer;
    await bank.idle();
    const listed = await admin('review');
    expect(listed).toMatch(new RegExp(`${reference} +${payer.record.customerNo} +10 000 XOF +yes +Koffi \\[2JYao`));
    expect(await admin('review', '--minutes', '30')).not.toContain(reference);

    expect(await resolve(reference, 'Settled')).toContain('is now settled');
    expect(await payer.balances()).toEqual([[39_950, 39_950]]);
    expect((await payer.notifications())[0]).toMatchObject({ type: 'transfer_out', event: 'settled' });
    expect(await trailOf(payer, 'resolve')).toMatchObject([
      { note: `${reference} settled: Report 12`, actor: 'khady' },
    ]);
    expect(await admin('review')).not.toContain(reference);

    expect(await resolve(reference, 'settled')).toContain('No money moved');
    expect(await payer.balances()).toEqual([[39_950, 39_950]]);
  });

  test('a contradiction is listed until it is corrected', async () => {
    const payer = await bank.customer();
    const sent = await payer.send(bank.outsider(), 5000);
    const { reference } = sent.transfer;
    await bank.end(sent);
    await bank.end(sent, 'PAYEE_BLOCKED');
    expect(await admin('review')).toMatch(new RegExp(`Contradictions: 1\\n.*\\n.*${reference} +settled +rejected`));

    expect(await resolve(reference, 'rejected')).toContain('corrected to rejected');
    expect(await payer.balances()).toEqual([[50_000, 50_000]]);
    expect((await payer.notifications())[0].event).toBe('corrected');
    expect(await admin('review')).toContain('Contradictions: none');
  });

  test('a final status that the network has not contradicted is overturned only with its flag', async () => {
    const payer = await bank.customer();
    const sent = await payer.send(bank.outsider(), 10_000);
    const { reference } = sent.transfer;
    await bank.end(sent);
    // A contradiction, but not of its outcome.
    await bank.offer(payer, { endToEndId: reference, amount: 1 });
    await expect(resolve(reference, 'rejected')).rejects.toThrow(
      `would credit 10 050 XOF to ${payer.accounts[0].iban}, of Aïssatou Bâ, and leave a balance of 50 000 XOF`,
    );
    expect(await payer.balances()).toEqual([[39_950, 39_950]]);
    expect(await trailOf(payer, 'resolve')).toEqual([]);
    expect(await admin('review')).toContain('Contradictions: 1');

    await admin('resolve', reference, 'rejected', '--reason', 'Report 12', '--overturn');
    expect(await payer.balances()).toEqual([[50_000, 50_000]]);
    await expect(resolve(reference, 'settled')).rejects.toThrow('would debit 10 050 XOF');
  });

  test.each([
    [null, 'rejected', 'would debit 700 XOF'],
    ['TRANSFER_DECLINED', 'settled', 'would credit 700 XOF'],
  ])('an incoming transfer that ended with %s is not made %s without that flag', async (errorCode, outcome, said) => {
    const { endToEndId } = await bank.offer(await bank.register(), { amount: 700 });
    await bank.hear({ type: 'transferEnded', endToEndId, errorCode });
    await expect(resolve(endToEndId, outcome)).rejects.toThrow(said);
  });

  test('an incoming transfer is listed, and credited with DATABASE_URL as the only setting', async () => {
    const payee = await bank.customer();
    const { endToEndId } = await bank.offer(payee, { amount: 7000 });
    expect(await admin('review')).toMatch(new RegExp(`Incoming .*: 1\\n.*\\n.*${endToEndId} .* 7 000 XOF +Koffi Yao`));

    await resolve(endToEndId, 'settled');
    expect((await payee.overview()).transfers).toMatchObject([{ amount: 7000, institution: 'Banque de la Côte' }]);
  });

  test('callbacks about nothing known and high fraud scores are listed', async () => {
    await bank.hear({ type: 'transferEnded', endToEndId: 'NOBODYS', errorCode: null });
    const payer = await bank.customer({ balances: [2_000_000] });
    const sent = await payer.send(bank.outsider(), 1_500_000);
    await bank.end(sent);
    const listed = await admin('review');
    expect(listed).toMatch(/NOBODYS +settled/);
    expect(listed).toMatch(
      new RegExp(`scores: 1\\n.*\\n.*${payer.record.customerNo} +80 .*${sent.transfer.reference}: 1 500 000 XOF`),
    );
  });

  test.each([
    [['resolve', 'E1', 'settled', '--reason', 'Why'], 'Nothing was changed: E1 is not the reference'],
    [['resolve', 'E1', 'paid', '--reason', 'Why'], 'must be settled or rejected'],
    [['resolve', 'E1', 'settled', '--reason', ' '], 'must not be empty'],
    [['resolve', 'E1', 'settled'], "required option '--reason"],
    [['review', '--days', 'all'], 'must be a whole number'],
    [['block', '77 000 00 00'], 'No customer has "77 000 00 00"'],
  ])('%j is refused', (args, message) => expect(admin(...args)).rejects.toThrow(message));
});

describe('block and unblock', () => {
  test('a blocked customer is signed out, and cannot sign in until unblocked', async () => {
    const phone = await bank.customer();
    const { record } = phone;
    const waiting = phone.call('awaitNotifications', { input: { after: 99, wait: 30 } });
    await admin('block', record.customerNo.toLowerCase(), '--reason', 'Stolen');
    expect(await waiting).toEqual({ errorCode: 'CUSTOMER_BLOCKED' });
    const { ticket } = await bank.verify(record.phone);
    expect(await bank.finishSignIn(record, ticket)).toEqual({ errorCode: 'CUSTOMER_BLOCKED' });

    await admin('unblock', record.email.toUpperCase());
    expect(await phone.overview()).toEqual({ errorCode: 'CUSTOMER_BLOCKED' });
    expect(await bank.finishSignIn(record, ticket)).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
    expect(await (await bank.signIn(record)).balances()).toEqual([[50_000, 50_000]]);
    expect(await trailOf(phone, 'block', 'unblock')).toEqual([
      { action: 'block', note: 'Stolen', actor: 'khady' },
      { action: 'unblock', note: null, actor: 'khady' },
    ]);
    await expect(admin('unblock', record.customerNo)).rejects.toThrow('is not blocked');
  });

  test('a phone number finds the customer, unless it is also a customer number', async () => {
    const owner = await bank.register({ phone: '+221765554433' });
    await bank.register({ customerNo: '221765554433' });
    await expect(admin('block', '221765554433')).rejects.toThrow('could mean');
    expect(await admin('block', '+221', '76', '555', '44', '33')).toContain(`(${owner.customerNo}) is blocked`);
  });
});
