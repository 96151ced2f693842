import { DAY, HOUR, MINUTE, SECOND } from '@kinkeli/core';
import { totalJournal } from '@kinkeli/server/ledger/totals';
import { foreignEndToEndId, networkId } from '@kinkeli/server/test/callbacks';
import { setUpBankWithPayments } from '@kinkeli/server/test/returns';
import { beforeEach, describe, expect, test } from 'vitest';
import { followClockOf, operatorOf } from './operator';

const bank = setUpBankWithPayments();
const admin = operatorOf(bank, { MEMBER_CODES: 'SNB700,BJB700' });
const iso = (time) => new Date(time).toISOString();
const dayOf = (time) => iso(time).slice(0, 10);

/** Each test has days of its own, and starts at 10:00 on the first. */
let midnight = Date.parse('2027-02-01');
beforeEach(() => {
  midnight += 10 * DAY;
  bank.setTime(midnight + 10 * HOUR);
  followClockOf(bank);
});

const end = (endToEndId, statutTransaction = 'ACSC', msgIdDemande?) =>
  bank.post('/transferts/reponses', { endToEndId, statutTransaction, msgIdDemande });

async function paid(amount) {
  const { endToEndId } = await bank.sendOut(amount);
  await end(endToEndId);
  return endToEndId;
}

async function received(amount, fields?) {
  const { endToEndId } = await bank.offer(await bank.register(fields), { amount, endToEndId: foreignEndToEndId() });
  await end(endToEndId);
  return endToEndId;
}

async function returned(endToEndId, amount) {
  const msgId = networkId();
  await bank.post('/retour-fonds', { msgId, endToEndId, montantRetourne: String(amount) });
  await end(endToEndId, 'ACCC', msgId);
  return msgId;
}

describe('report', () => {
  const rowsOf = async (code, time) =>
    (await admin('report', dayOf(time), '--csv'))
      .split('\n')
      .filter((line) => line.startsWith(code))
      .map((line) => line.split(',').slice(2).join());

  test('gives positions, totals by kind, fees and the net position, whether or not the journal has been summed', async () => {
    await paid(10_000);
    await totalJournal(bank.context);
    bank.advance(DAY);
    await returned(await paid(20_000), 3000);
    await totalJournal(bank.context);
    await received(700);

    const rows = await rowsOf('SNB700', bank.now());
    expect(rows).toEqual([
      'customer,Opening position,,,,39950',
      'customer,opening,2,0,100000,100000',
      'customer,fee,1,100,0,-100',
      'customer,payment,2,20000,700,-19300',
      'customer,return,1,0,3000,3000',
      'customer,Closing position,,,,123550',
      'fees,Opening position,,,,50',
      'fees,fee,1,0,100,100',
      'fees,Closing position,,,,150',
      'settlement,Opening position,,,,10000',
      'settlement,payment,2,700,20000,19300',
      'settlement,return,1,3000,0,-3000',
      'settlement,Closing position,,,,26300',
      'opening,Opening position,,,,-50000',
      'opening,opening,2,100000,0,-100000',
      'opening,Closing position,,,,-150000',
      'summary,All books,12,123800,123800,0',
      'summary,Fees earned,,,,100',
      'summary,Net position at the network,,,,-16300',
    ]);
    await Promise.all([totalJournal(bank.context), totalJournal(bank.context)]);
    expect(await rowsOf('SNB700', bank.now())).toEqual(rows);
    expect(await admin('report', 'Yesterday')).toMatch(/SNB700, .*\d\n[^]*customer +Closing position +39 950 XOF/);
    expect(await admin('report', 'today')).toContain('which is not over');
  });

  test("goes by each member code's own day, and takes in a line that commits after later ones were summed", async () => {
    bank.setTime(midnight + 2 * DAY);
    await received(1000);
    await totalJournal(bank.context);
    bank.setTime(midnight + DAY - 30 * MINUTE);
    await received(200);
    await received(300, { country: 'BJ' });
    await totalJournal(bank.context);
    const nets = [];
    for (const code of ['SNB700', 'BJB700'])
      for (const time of [midnight, midnight + DAY]) nets.push((await rowsOf(code, time)).at(-1).split(',').at(-1));
    expect(nets).toEqual(['200', '0', '0', '300']);
  });

  test.each([
    ['31/02/2027', 'must be a day'],
    ['2099-01-01', 'has not begun'],
  ])('%s is refused', (day, message) => expect(admin('report', day)).rejects.toThrow(message));
});

describe('reconcile', () => {
  const periodFrom = (from) => ({ dateDebutCompense: iso(from), dateFinCompense: iso(from + DAY - 1) });
  const sideOf = (net) => (net < 0 ? 'DBIT' : 'CRDT');

  /** One line a page, sent in the order given. */
  async function sendReport(lines, net, { from = midnight, order = lines.map((_, index) => index + 1) } = {}) {
    const identifiantReleve = `RECOSNB700${iso(from).replace(/\D/g, '').slice(0, 14)}`;
    for (const page of order)
      await bank.post('/rapports/telechargements/reponses', {
        ...{ msgId: networkId(), identifiantReleve, ...periodFrom(from) },
        pageCourante: page % 2 ? String(page) : page,
        dernierePage: page >= lines.length ? 'true' : 'false',
        nbreTotalTransaction: String(lines.length),
        montantTotalCompensation: `${Math.abs(net)}.00`,
        indicateurSolde: sideOf(net),
        transactions: lines.slice(page - 1, page).map(([endToEndId, amount]) => ({ endToEndId, montant: amount })),
      });
    return identifiantReleve;
  }
  const sendBalance = (net) =>
    bank.post('/reglements/soldes', {
      soldes: [{ participant: 'SNB700', ...periodFrom(midnight), montant: Math.abs(net), operationType: sideOf(net) }],
    });

  /** It must fail exactly when it lists one. */
  async function differences(...which) {
    const run = admin('reconcile', ...which, '--csv');
    const [printed, failed] = await run.then(
      (text) => [text, false],
      (error) => [error.printed, true],
    );
    const lines = printed.split('\n').slice(1);
    expect(failed).toBe(lines.length > 0);
    return lines.map((line) => line.replace(/^SNB700,/, '').replaceAll('"', ''));
  }

  test('agrees with pages in any order and repeated, returns under one id, and availability tests', async () => {
    const [out, whole, into] = [await paid(5000), await paid(900), await received(700)];
    await returned(out, 2000);
    await returned(out, 2000);
    await returned(whole, 900);
    await end((await bank.sendOut()).endToEndId, 'RJCT');
    const tested = foreignEndToEndId();
    await bank.post('/transferts', { msgId: networkId(), endToEndId: tested, typeTransaction: 'DISP' });
    const lines = [
      [out, 2000],
      [whole, 900],
      [out, '5000'],
      [into, '700'],
      [tested, 1],
      [out, 2000],
      [whole, 900],
    ];
    const id = await sendReport(lines, -300, { order: [7, 2, 2, 5, 1, 6, 3, 7, 4] });
    await sendBalance(-300);
    for (const which of [[], ['today'], [id.toLowerCase()]]) expect(await differences(...which)).toEqual([]);
    expect(await admin('reconcile')).toMatch(/Balance .* -300 XOF +-300 XOF\nThe books and the network agree/);
  });

  test("lists a customer's return that the report has and the books hold as pending, until it is resolved", async () => {
    const payee = await bank.paidIn(900);
    await payee.sendBack();
    const [{ messageId }] = payee.sent('returnMoney');
    await sendReport(Array(2).fill([payee.endToEndId, 900]), 0);
    expect(await differences('today')).toContainEqual(
      expect.stringMatching(`^${messageId},,900,Outgoing return .* pending`),
    );

    await admin('resolve', messageId, 'settled', '--reason', 'Daily report');
    expect(await differences('today')).toEqual([]);
    expect(await admin('report', 'today', '--csv')).toContain('settlement,return,1,0,900,900');
  });

  test('lists each kind of difference', async () => {
    const [omitted, misstated, twice] = [await paid(1000), await received(2000), await paid(3000)];
    const { endToEndId: pending } = await bank.sendOut(4000);
    const lostReturn = await returned(twice, 500);
    const unknown = foreignEndToEndId();
    const id = await sendReport(
      [
        [misstated, 2001],
        [twice, 3000],
        [twice, 3000],
        [pending, 4000],
        [unknown, 1],
        [unknown, 'x'],
      ],
      5,
    );
    await sendBalance(6);
    expect((await differences()).sort()).toEqual(
      [
        `${omitted},1000,,Outgoing payment: settled in the books, and not in the report`,
        `${lostReturn},500,,Incoming return of ${twice}: settled in the books, and not in the report`,
        `${misstated},2000,2001,Incoming payment: the amounts differ`,
        `${pending},,4000,Outgoing payment: in the report, and pending in the books`,
        `${twice},,3000,In the report once more than in the books: a return, or a double`,
        `${unknown},,1,In the report, and not in the books`,
        `${id},,,Lines that cannot be read: 1`,
        `${id},-1500,5,The report's net position differs`,
        ',-1500,6,The balance differs',
      ].sort(),
    );
    await end(pending);
  });

  test('agrees on both days once the differences are resolved on the next', async () => {
    const omitted = await paid(1000);
    const [{ endToEndId: pending }, { endToEndId: rejected }] = [await bank.sendOut(4000), await bank.sendOut(600)];
    await end(rejected, 'RJCT');
    await sendReport(
      [
        [pending, 4000],
        [rejected, 600],
      ],
      -4600,
    );
    bank.advance(DAY);
    expect(await differences('yesterday')).toHaveLength(4);

    for (const [reference, outcome] of [
      [omitted, 'rejected'],
      [pending, 'settled'],
      [rejected, 'settled'],
    ])
      await admin('resolve', reference, outcome, '--reason', 'Report', '--overturn');
    await sendReport([], 0, { from: midnight + DAY, order: [1] });
    expect([await differences('yesterday'), await differences('today')]).toEqual([[], []]);
  });

  test.each([0, 1])('takes a transfer that crosses midnight in either report: %i', async (side) => {
    bank.setTime(midnight + DAY - 5 * SECOND);
    const { endToEndId } = await bank.sendOut(800);
    bank.advance(20 * SECOND);
    await end(endToEndId);
    await sendReport([[endToEndId, 800]], -800, { from: midnight + side * DAY });
    await sendReport([], 0, { from: midnight + (1 - side) * DAY, order: [1] });
    expect([await differences('yesterday'), await differences('today')]).toEqual([[], []]);
  });

  test("does not take a return that never arrived for an earlier day's transfer", async () => {
    const out = await paid(800);
    bank.advance(DAY);
    await sendReport([[out, 800]], 800, { from: midnight + DAY });
    expect((await differences('today'))[0]).toMatch(`${out},,800,In the report once more`);
  });

  test('never passes a day whose report is missing, or lacks a page', async () => {
    const lines = [
      [await paid(100), 100],
      [await paid(200), 200],
    ];
    bank.advance(DAY);
    await expect(admin('reconcile', 'yesterday')).rejects.toThrow('No report or balance has come');
    expect(await differences()).toContainEqual(expect.stringMatching(/^,-300,,No report covers .* when 2 settled/));
    const id = await sendReport(lines, -300, { order: [1] });
    expect(await differences('yesterday')).toEqual([expect.stringContaining(`${id},,,Page 2 has not come`)]);
    await sendReport(lines, -300, { order: [2] });
    expect(await differences('yesterday')).toEqual([]);
  });

  test('the server asks for each ended day until it has come, fetches it, and warns once if it does not', async () => {
    const asked = () =>
      bank.network
        .sentOf('askForReport')
        .filter(({ from, since }) => from === 'SNB700' && since.getTime() === midnight)
        .map(({ kind }) => kind);
    await bank.runDue();
    expect(asked()).toEqual([]);
    // It was down at that day's end.
    bank.advance(2 * DAY);
    await bank.runDue();
    await bank.runDue();
    expect(asked()).toEqual(['report', 'balance']);

    const id = await sendReport([], 0, { order: [1] });
    await bank.post('/notifications/info-warn', { evenement: 'INFO', evenementDescription: id });
    expect(bank.network.sentOf('fetchReport')).toEqual([{ type: 'fetchReport', id }]);
    for (let tries = 0; tries < 7; tries++) {
      if (tries === 5) await sendBalance(0);
      bank.advance(15 * MINUTE);
      await bank.runDue();
    }
    expect(asked()).toEqual(['report', ...Array(6).fill('balance')]);
    const warned = bank.logs.map((line) => JSON.parse(line)).filter(({ day }) => day === dayOf(midnight));
    expect(warned.filter(({ memberCode }) => memberCode === 'SNB700')).toMatchObject([
      { level: 40, awaited: ['balance'] },
    ]);
  });
});
