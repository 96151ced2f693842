// Has the release write database.sql, and notes in known.json what its customers and the network knew at that moment.
// Usage: npx tsx test/upgrade/format-1/write.ts CHECKOUT, where CHECKOUT holds commit f6c5516 after `npm ci`.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startRelease } from './release';

const bank = await startRelease(process.argv[2], '2027-01-12T09:47:00Z');
const { network, faults, PAYEES } = bank;
const byAlias = ({ phone }) => ({ by: 'alias', alias: phone });
const cheikh = byAlias(PAYEES.cheikh);

/** An account for each: its opening balance, its transfer and how that ended, what was then spent, and the corrections. */
const CORRECTIONS = {
  'sent, reversed': [50_000, 'out', 'settled', 0, ['rejected']],
  'sent, reversed, restored': [50_000, 'out', 'settled', 0, ['rejected', 'settled']],
  'sent after all': [50_000, 'out', 'rejected', 0, ['settled']],
  'sent after all, with a debt': [21_000, 'out', 'rejected', 15_000, ['settled']],
  'sent after all, with a debt, undone': [21_000, 'out', 'rejected', 15_000, ['settled', 'rejected']],
  'received after all': [0, 'in', 'rejected', 0, ['settled']],
  'received, reversed': [0, 'in', 'settled', 0, ['rejected']],
  'received, reversed, restored': [0, 'in', 'settled', 0, ['rejected', 'settled']],
  'received, reversed, with a debt': [0, 'in', 'settled', 6000, ['rejected']],
  'received, reversed, with a small debt': [0, 'in', 'settled', 500, ['rejected']],
  'received, reversed, all owed': [0, 'in', 'settled', 20_000, ['rejected']],
  'received, reversed, with a debt, undone': [0, 'in', 'settled', 6000, ['rejected', 'settled']],
};

const awa = await bank.customer(1, 'Awa Sy', '+221770000001', 'SN', [900_000, 0]);
const lostPhone = await bank.customer(2, 'Bio Tchané', '+2290197000002', 'BJ', [200_000]);
const balances = Object.values(CORRECTIONS).map(([opening]) => opening);
const coumba = await bank.customer(3, 'Coumba Ndao', '+221770000003', 'SN', balances);

async function send(payer, to, amount: number, { mode = 'settle', ...rest } = {}) {
  await network.setMode(mode);
  const { transfer } = await payer.send(to, amount, rest);
  await bank.idle();
  return transfer.reference;
}

async function receive({ iban }, amount: number, status = 'settled') {
  // The network rejects a transfer that the bank's answer does not accept in time.
  faults.delivery = status === 'rejected' ? { answerTransfer: 'unknown' } : {};
  const ended = network.moneyIn({ from: 'kouassi', iban, amount, reason: 'Loyer' });
  await bank.idle();
  if (status === 'rejected') bank.clock.advance(20_000);
  faults.delivery = {};
  return (await ended).endToEndId;
}

for (const [type, value] of Object.entries({ phone: awa.record.phone, custom: 'awa.sy' })) {
  const { alias } = await awa.authorised('addAlias', { input: { accountId: awa.accounts[0].id, type, value } });
  await awa.call('verifyAlias', { id: alias.id, input: { code: await bank.inbox.codeFor(awa.record.phone) } });
  await bank.idle();
}

const corrections = {};
const savings = { by: 'iban', iban: awa.accounts[1].iban };
for (const [index, [name, [, direction, status, spent, outcomes]]] of Object.entries(CORRECTIONS).entries()) {
  const { id: fromAccountId, iban } = coumba.accounts.find((it) => it.iban === coumba.record.accounts[index].iban);
  const mode = status === 'settled' ? 'settle' : 'reject';
  const reference = await (direction === 'in'
    ? receive({ iban }, 20_000, status)
    : send(coumba, cheikh, 20_000, { fromAccountId, mode }));
  if (spent) await send(coumba, savings, spent, { fromAccountId });
  for (const outcome of outcomes) await bank.resolve(reference, outcome);
  corrections[name] = { iban, reference };
}

function submission(quote) {
  const key = randomUUID();
  return { key, input: { quoteId: quote.id, proof: awa.prove({ type: 'pay', quote }, key) } };
}
const abroad = await awa.quote(lostPhone, 40_000, { reason: 'Scolarité d’été' });
const keys = { paid: submission(abroad), refused: submission(abroad), closed: submission(abroad) };
await awa.call('submitTransfer', keys.paid);
await awa.call('submitTransfer', keys.refused);
await awa.call('findOutcome', { key: keys.closed.key });

const references = { returned: await send(awa, cheikh, 30_000) };
await network.returnMoney(references.returned);
await send(awa, cheikh, 9000, { mode: 'reject' });
faults.delivery = { transfer: 'unreachable' };
await send(awa, cheikh, 9500);
await receive(awa.accounts[0], 7000);

const bio = await bank.signIn(lostPhone.record, '730418', { forgotPin: true });
await bio.call('markNotificationsRead', { input: { from: 1, to: 2 } });
await send(bio, savings, 25_000);

await awa.send(bio, 5000, { schedule: { date: '2027-01-31', repeat: 'monthly' } });
await awa.send(byAlias(PAYEES.mariama), 12_000, { schedule: { date: '2027-01-31', repeat: 'none' } });
await awa.call('pauseSchedule', await awa.send(cheikh, 1000, { schedule: { date: '2027-01-31', repeat: 'weekly' } }));

const ask = (requester, payer, amount: number) =>
  requester.call('createRequest', {
    key: randomUUID(),
    input: { payer, toAccountId: requester.accounts[0].id, amount },
  });
await ask(bio, byAlias(awa.record), 3000);
await ask(awa, cheikh, 4000);
await network.requestIn({ from: 'mariama', iban: awa.accounts[0].iban, amount: 2500 });
await bank.idle();

// What follows is under way when the server stops.
bank.setTime('2027-01-12T09:58:00Z');
await bank.runDue();
faults.lost = '/transferts/reponses';
references.pendingIn = await receive(awa.accounts[0], 11_000);
references.pendingOut = await send(awa, cheikh, 10_000, { mode: 'silent' });
references.returnedEarly = await send(awa, cheikh, 2000);
await network.returnMoney(references.returnedEarly);

// A process that dies before it claims a transfer leaves it unsent. Making the claim fail has the same effect.
await bank.pool.query('create trigger dead before update on transfers execute function refuse_change()');
references.unsent = await send(awa, byAlias(PAYEES.mariama), 16_000);
await bank.pool.query('drop trigger dead on transfers');

const quote = await awa.quote(cheikh, 1500);
const lookup = await awa.call('lookUp', { input: cheikh });

async function knownTo({ record, pin, device, accounts, call }) {
  const reads = [
    ...['listAccounts', 'listAliases', 'listSchedules', 'listNotifications'].map((name) => [name, {}]),
    ...['sent', 'received'].map((direction) => ['listRequests', { input: { direction } }]),
    ...accounts.map(({ id }) => ['listTransfers', { id }]),
  ];
  const answers = await Promise.all(
    reads.map(async ([name, args]) => ({ name, args, answer: await call(name, args) })),
  );
  const { user, limits, beneficiaries, openRequests } = await call('getOverview');
  answers.push({ name: 'getOverview', args: {}, answer: { user, limits, beneficiaries, openRequests } });
  return { phone: record.phone, pin, device, answers };
}

const bodiesOn = (path: string) => bank.callbacks.filter((it) => it.path === path).map(({ body }) => body);
const { bank: contacts, secrets, memberCodes, tariff } = bank.settings;
const known = {
  settings: { bank: contacts, secrets, memberCodes, tariff },
  ...{ references, corrections, keys, quote, lookup },
  revokedDevice: lostPhone.device,
  network: {
    pendingIn: bodiesOn('/transferts').at(-1),
    mariama: bodiesOn('/alias/recherche/reponses').findLast(({ nom }) => nom === PAYEES.mariama.name),
    request: [...network.books.requests.values()].find(({ direction }) => direction === 'out'),
  },
  customers: { awa: await knownTo(awa), bio: await knownTo(bio), coumba: await knownTo(coumba) },
};
writeFileSync(join(import.meta.dirname, 'known.json'), JSON.stringify(known));
writeFileSync(join(import.meta.dirname, 'database.sql'), await bank.dump());
