import { PAYEES } from '@kinkeli/dev/network/directory';
import { readCallback } from '@kinkeli/server/gateways/pi-spi/read';
import { writeMessage } from '@kinkeli/server/gateways/pi-spi/write';
import { networkId } from '@kinkeli/server/test/callbacks';
import { resolveTransfer } from '@kinkeli/server/transfers/resolve';
import { beforeAll, expect, test } from 'vitest';
import { KNOWN, setUpUpgradedBank } from './upgraded-bank';

// What the first release left unfinished comes to its right end. The ledger is audited after each test.

const bank = setUpUpgradedBank();
const { customers, references, network } = KNOWN;
let awa, bio;

beforeAll(() => {
  [awa, bio] = [customers.awa, customers.bio].map(bank.phoneOf);
  const { answer: mariama } = readCallback('/alias/recherche/reponses', network.mariama);
  bank.network.directory.set(PAYEES.mariama.phone, mariama).set(PAYEES.mariama.address, mariama);
});

const report = (endToEndId: string, statutTransaction: string, more?) =>
  bank.post('/transferts/reponses', { msgId: networkId(), endToEndId, statutTransaction, ...more });

/** By how much the steps change the balance and the available balance of Awa's first account. */
async function effectOf(steps: () => Promise<unknown>) {
  const [before] = await awa.balances();
  await steps();
  const [after] = await awa.balances();
  return [after[0] - before[0], after[1] - before[1]];
}

async function rowsOf(reference: string) {
  const { items } = await awa.call('listTransfers', { id: awa.accounts[0].id });
  return items.filter((row) => row.reference === reference);
}

async function requestFor(phone, direction: string, amount: number) {
  return (await phone.call('listRequests', { input: { direction } })).items.find((it) => it.amount === amount);
}

async function accept(amount: number) {
  const { id } = await requestFor(awa, 'received', amount);
  const { transfer } = await awa.confirm(
    await awa.call('acceptRequest', { id, input: { fromAccountId: awa.accounts[0].id } }),
  );
  await bank.idle();
  return transfer;
}

test('a quote can be confirmed, and a lookup quoted', async () => {
  expect((await awa.confirm(KNOWN.quote)).transfer).toMatchObject({ amount: 1500, counterpartyName: 'Cheikh Fall' });
  const input = { lookupId: KNOWN.lookup.id, fromAccountId: awa.accounts[0].id, amount: 10_000 };
  expect(await awa.call('createQuote', { input })).toMatchObject({ fee: 50, payee: KNOWN.lookup.payee });
});

test('a pending payment is asked about and not sent again, and its final status wakes a waiting read', async () => {
  await bank.runDue();
  expect(bank.network.sentOf('askStatus', references.pendingOut)).toHaveLength(1);
  expect(bank.network.sentOf('transfer', references.pendingOut)).toEqual([]);

  const [{ id }] = await rowsOf(references.pendingOut);
  const waiting = awa.call('getTransfer', { id, input: { wait: 20 } });
  expect(await effectOf(() => report(references.pendingOut, 'ACSC'))).toEqual([-10_050, 0]);
  expect((await waiting).transfer).toMatchObject({ status: 'settled', amount: 10_000, fee: 50 });
});

test('an unsent payment goes out once, to the payee that was confirmed, and settles', async () => {
  await bank.runDue();
  await bank.runDue();
  expect(bank.network.sentOf('transfer', references.unsent).map((message) => writeMessage(message).body)).toMatchObject(
    [
      {
        montant: '16000',
        // The first release kept no position.
        canalCommunication: '999',
        ibanClientPayeur: awa.accounts[0].iban,
        nomClientPaye: 'Mariama Sow',
        otherClientPaye: '221785550202',
        codeMembreParticipantPaye: 'SNE821',
      },
    ],
  );
  expect(await effectOf(() => report(references.unsent, 'ACSC'))).toEqual([-16_080, 0]);
});

test('a pending incoming transfer is known when it comes again, and credited once', async () => {
  const { msgId, endToEndId } = network.pendingIn;
  expect(await effectOf(() => bank.post('/transferts', network.pendingIn))).toEqual([0, 0]);
  expect(bank.network.sentOf('answerTransfer', endToEndId)).toMatchObject([{ refusal: null }]);

  const settle = () => report(references.pendingIn, 'ACCC', { msgIdDemande: msgId });
  expect(await effectOf(() => settle().then(settle))).toEqual([11_000, 11_000]);
  expect(await rowsOf(endToEndId)).toMatchObject([
    { counterpartyName: 'Kouassi N’Guessan', institution: 'Banque des Trois Lagunes', reason: 'Loyer' },
  ]);
});

test('a credited return that comes again is not credited twice', async () => {
  const returned = {
    msgId: networkId(),
    endToEndId: references.returned,
    montantRetourne: '30000',
    raisonRetour: 'CUST',
  };
  const repeat = () =>
    bank
      .post('/retour-fonds', returned)
      .then(() => report(returned.endToEndId, 'ACCC', { msgIdDemande: returned.msgId }));
  expect(await effectOf(repeat)).toEqual([0, 0]);
  expect(await bank.review()).toContain('may repeat an earlier return');
});

test("a return that came before its payment's final status is left to the operator", async () => {
  expect(await effectOf(() => report(references.returnedEarly, 'ACSC'))).toEqual([-2000, 0]);
  const [reference] = /\bR[\da-f]{32}\b/.exec(await bank.review());
  const entry = { reference, outcome: 'settled', actor: 'khady', reason: 'In the report' };
  expect(await effectOf(() => resolveTransfer(bank.context, entry))).toEqual([2000, 2000]);
});

test("a customer's request is paid inside the bank", async () => {
  expect(await effectOf(() => accept(3000))).toEqual([-3000, -3000]);
  expect(await requestFor(bio, 'sent', 3000)).toMatchObject({ status: 'accepted' });
});

test('a request from the network is paid as a plain order, and then closed there', async () => {
  const { reference } = await accept(2500);
  expect(bank.network.sentOf('transfer', reference)).toMatchObject([
    { channel: '999', payee: { name: 'Mariama Sow' } },
  ]);
  await report(reference, 'ACSC');
  await bank.runDue();
  expect(await requestFor(awa, 'received', 2500)).toMatchObject({ status: 'accepted' });
  expect(bank.network.sentOf('refuseRequest')).toMatchObject([{ reason: 'already_paid', from: 'SNB001' }]);
});

test('a request sent to the network is closed by the transfer that names it', async () => {
  const { endToEndId, reference } = network.request;
  const transfer = {
    ...network.pendingIn,
    msgId: networkId(),
    endToEndId,
    identifiantTransaction: reference,
    montant: '4000',
  };
  expect(await effectOf(() => bank.post('/transferts', transfer).then(() => report(endToEndId, 'ACCC')))).toEqual([
    4000, 4000,
  ]);
  expect(await requestFor(awa, 'sent', 4000)).toMatchObject({ status: 'accepted' });
});

test('aliases and payment addresses find their holder, and a PIN reset keeps what is left of its allowance', async () => {
  for (const alias of ['awa.sy', customers.awa.phone, awa.accounts[0].paymentAddress])
    expect(await bio.quote({ by: 'alias', alias }, 75_000)).toMatchObject({ payee: { name: 'Awa Sy' } });
  expect(await bio.send(awa, 75_001)).toEqual({ errorCode: 'RECOVERY_LIMIT_EXCEEDED', limit: 75_000 });
});

test('a PIN signs a new device in, and no other does', async () => {
  const { phone, pin } = customers.coumba;
  const { ticket } = await bank.verify(phone);
  expect(await bank.finishSignIn({}, ticket, '591730')).toMatchObject({ errorCode: 'PIN_WRONG' });
  expect(await bank.finishSignIn({}, ticket, pin)).toMatchObject({ userId: customers.coumba.device.userId });
});

test('each schedule is known to be set on the device that made it', async () => {
  const owners = await bank.query('select devices.user_id from schedules join devices on devices.id = device_id');
  expect(owners).toEqual(Array(3).fill({ user_id: awa.accounts[0].userId }));
});

// It comes last, since the requests above expire on the way.
test('schedules run on their day, for the same payees, and a paused one does not', async () => {
  bank.setTime('2027-01-31T08:00:00Z');
  await bank.runDue();
  await awa.unlock();
  const { items } = await awa.call('listSchedules');
  expect(items.toSorted((one, other) => one.amount - other.amount)).toMatchObject([
    { amount: 1000, status: 'paused', lastTransferId: null },
    { amount: 5000, status: 'active', nextRunAt: '2027-02-28' },
    { amount: 12_000, status: 'completed' },
  ]);
  const { items: runs } = await awa.call('listTransfers', { id: awa.accounts[0].id, input: { from: '2027-01-31' } });
  expect(runs.map(({ amount, fee, counterpartyName }) => `${amount}+${fee} to ${counterpartyName}`).sort()).toEqual([
    '12000+60 to Mariama Sow',
    '5000+0 to Bio Tchané',
  ]);
});
