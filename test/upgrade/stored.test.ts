import { expect, test } from 'vitest';
import { KNOWN, setUpUpgradedBank } from './upgraded-bank';

// Nothing here changes what is stored. The ledger is audited after each test.

const bank = setUpUpgradedBank();
const { customers, corrections, references, keys } = KNOWN;

test.each(Object.keys(customers))(
  '%s is shown the same accounts, History and lists, with no row added',
  async (name) => {
    const phone = bank.phoneOf(customers[name]);
    for (const { name: call, args, answer } of customers[name].answers)
      expect(await phone.call(call, args), call).toMatchObject(answer);
  },
);

test('each movement becomes a line, and each fee another', async () => {
  const [awa, bio] = [customers.awa, customers.bio].map((customer) => bank.phoneOf(customer).accounts[0]);
  expect(await bank.journalOf(awa.iban)).toEqual([
    'opening 900000 = 900000',
    'payment -40000 = 860000',
    'fee -40 = 859960',
    'payment -30000 = 829960',
    'fee -150 = 829810',
    'return 30000 = 859810',
    'payment 7000 = 866810',
  ]);
  expect(await bank.journalOf(bio.iban)).toEqual([
    'opening 200000 = 200000',
    'payment 40000 = 240000',
    'payment -25000 = 215000',
  ]);
});

const SENT = ['opening 50000 = 50000', 'payment -20000 = 30000', 'fee -100 = 29900'];
const SENT_WITH_DEBT = ['opening 21000 = 21000', 'payment -15000 = 6000', 'correction -6000 = 0'];
const RECEIVED = 'payment 20000 = 20000';
const RECEIVED_WITH_DEBT = [RECEIVED, 'payment -6000 = 14000', 'correction -14000 = 0'];

test.each([
  ['sent, reversed', [...SENT, 'correction 20100 = 50000']],
  ['sent, reversed, restored', [...SENT, 'correction 20100 = 50000', 'correction -20100 = 29900']],
  ['sent after all', SENT],
  ['sent after all, with a debt', SENT_WITH_DEBT],
  ['sent after all, with a debt, undone', [...SENT_WITH_DEBT, 'correction 6000 = 6000']],
  ['received after all', [RECEIVED]],
  ['received, reversed', [RECEIVED, 'correction -20000 = 0']],
  ['received, reversed, restored', [RECEIVED, 'correction -20000 = 0', 'correction 20000 = 20000']],
  ['received, reversed, with a debt', RECEIVED_WITH_DEBT],
  ['received, reversed, all owed', [RECEIVED, 'payment -20000 = 0']],
  ['received, reversed, with a debt, undone', [...RECEIVED_WITH_DEBT, 'correction 14000 = 14000']],
])('the journal tells what happened to a transfer that was %s', async (shape, lines) => {
  expect(await bank.journalOf(corrections[shape].iban)).toEqual(lines);
});

test("each line has the reference of its account's own row in History", async () => {
  const rows = Object.values(customers).flatMap(({ answers }) =>
    answers.flatMap(({ name, answer }) => (name === 'listTransfers' ? answer.items : [])),
  );
  const lines = await bank.query(
    `select transfer_id as id, account_id as "fromAccountId", reference from entries
     where book = 'customer' and kind <> 'opening'`,
  );
  expect(lines.length).toBeGreaterThan(40);
  expect(lines.map((line) => rows.find(({ id }) => id === line.id))).toMatchObject(lines);
});

test("the bank's own books are split by member code", async () => {
  expect(await bank.totalOf('intercompany')).toEqual({ SN: 40_000 - 25_000, BJ: 25_000 - 40_000 });
  expect(await bank.totalOf('opening')).toEqual({ SN: -1_092_000, BJ: -200_000 });
  expect(await bank.totalOf('fees')).toEqual({ SN: 40 + 150 + 3 * 100 });
  expect(await bank.totalOf('settlement')).toEqual({ SN: -7000 });
  expect(await bank.totalOf('receivable')).toEqual({ SN: -(14_100 + 6000 + 500 + 20_000) });
});

test('a return is linked to its payment', async () => {
  const awa = bank.phoneOf(customers.awa);
  const { items } = await awa.call('listTransfers', { id: awa.accounts[0].id });
  const [returned, paid] = items.filter(({ reference }) => reference === references.returned);
  expect(returned).toMatchObject({ kind: 'return', originalId: paid.id });
});

test('each used key gives the answer that it gave before', async () => {
  const awa = bank.phoneOf(customers.awa);
  const { transfer, account } = await awa.call('submitTransfer', keys.paid);
  expect(transfer).toMatchObject({ amount: 40_000, fee: 40, status: 'settled', reason: 'Scolarité d’été' });
  expect(account).toMatchObject(awa.accounts[0]);
  expect(await awa.call('findOutcome', { key: keys.paid.key })).toMatchObject({ outcome: 'sent', transfer });
  expect(await awa.call('submitTransfer', keys.refused)).toEqual({ errorCode: 'QUOTE_USED', transferId: transfer.id });
  expect(await awa.call('submitTransfer', keys.closed)).toEqual({ errorCode: 'KEY_CLOSED' });
});

test('a device that was signed out stays so', async () => {
  expect(await bank.phoneOf({ device: KNOWN.revokedDevice }).overview()).toEqual({ errorCode: 'SESSION_REVOKED' });
});

test.each([
  'update entries set amount = 1',
  'delete from entries',
  'truncate entries cascade',
  'truncate audit_events',
])('the database refuses to %s', (statement) => expect(bank.query(statement)).rejects.toThrow('append only'));
