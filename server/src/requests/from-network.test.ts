import { DAY, MINUTE } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { setUpBank } from '../../test/bank';
import { block } from '../admin/blocking';
import { resolveTransfer } from '../transfers/resolve';
import { askAboutTransfers } from '../transfers/sending';

const bank = setUpBank();
const position = { latitude: 14.79, longitude: -16.93 };
const BILL = { id: 'THEIRS-1', documentType: 'CINV', documentNumber: 'F  2027/01' };
const CASH_BACK = { channel: '500', request: { id: 'TILL-4', breakdown: { purchase: 1000, cashBack: 2000 } } };

const accept = (phone, { id }) => phone.call('acceptRequest', { id, input: { fromAccountId: phone.accounts[0].id } });
const pay = async (phone, request, options?) => phone.confirm(await accept(phone, request), options);
const statusOf = async (phone, { id }) => (await phone.call('getRequest', { id })).status;
const received = async (phone) => (await phone.call('listRequests', { input: { direction: 'received' } })).items;
const lookupsOf = ({ requester }) => bank.network.sentOf('findAlias').filter(({ alias }) => alias === requester.alias);

async function sentFor({ transfer }) {
  await bank.idle();
  return bank.network.sentOf('transfer', transfer.reference);
}

async function refusalsOf({ endToEndId }) {
  await bank.runDue();
  return bank.network.sentOf('refuseRequest', endToEndId).map(({ reason }) => reason);
}

async function arrive(payer, fields?) {
  const [{ party }, alias] = [bank.outsider(), randomUUID()];
  bank.network.directory.set(alias, party);
  const message = {
    type: 'paymentRequested',
    messageId: 'M1',
    endToEndId: randomUUID(),
    channel: '401',
    request: BILL,
    amount: 3000,
    reason: null,
    expiresAt: null,
    requester: { ...party, alias },
    payer,
    ...fields,
  };
  await Promise.all([bank.hear(message), bank.hear(message)]);
  return message;
}

async function billed(fields?) {
  const payer = await bank.customer();
  const message = await arrive({ alias: payer.accounts[0].paymentAddress }, fields);
  const [request] = await received(payer);
  return { payer, message, request };
}

describe('on arrival', () => {
  test('it is listed once, whether its payer is named by IBAN, by account number or by alias', async () => {
    const payer = await bank.customer();
    const [{ iban, paymentAddress }] = payer.accounts;
    for (const named of [{ iban }, { other: iban }, { other: '0042', alias: paymentAddress }]) await arrive(named);
    const details = { kind: 'bill', documentNumber: 'F 2027/01', plainOrder: false };
    expect(await received(payer)).toMatchObject(
      Array(3).fill({ counterpartyName: 'Koffi Yao', institution: 'Banque de la Côte', details }),
    );
  });

  test.each([
    [null, '2027-04-12T10:00:00.000Z'],
    ['2030-01-01T00:00:00Z', '2027-04-12T10:00:00.000Z'],
    ['2027-01-12T11:03:00+01:00', '2027-01-12T10:03:00.000Z'],
  ])('with the deadline %s, it is open until %s', async (expiresAt, expected) => {
    expect((await billed({ expiresAt })).request.expiresAt).toBe(expected);
  });

  test('the bank refuses one that nobody could pay, with its reason', async () => {
    const [payer, blocked, absent] = await Promise.all([bank.customer(), bank.customer(), bank.register()]);
    await bank.query('update users set blocked_at = now() where id = $1', [blocked.accounts[0].userId]);
    for (const [iban, amount, reason] of [
      [payer.accounts[0].iban, 2_000_001, 'over_limit'],
      [payer.accounts[0].iban, 99, 'wrong_amount'],
      [blocked.accounts[0].iban, 3000, 'account_blocked'],
      [absent.accounts[0].iban, 3000, 'account_blocked'],
      [bank.outsider().party.account, 3000, 'account_closed'],
    ]) {
      expect(await refusalsOf(await arrive({ iban }, { amount }))).toEqual([reason]);
    }
    expect(await received(payer)).toEqual([]);
  });
});

describe('a refusal', () => {
  test.each([
    [undefined, 'unknown_sender'],
    [{ reason: 'wrong_amount' }, 'wrong_amount'],
  ])('declined with %j, it says %s', async (input, reason) => {
    const { payer, message, request } = await billed();
    await payer.call('declineRequest', { id: request.id, input });
    expect(await refusalsOf(message)).toEqual([reason]);
  });

  test('blocking a customer refuses the requests that await them', async () => {
    const { payer, message } = await billed();
    await block(bank.context, payer.record.customerNo, { actor: 'khady' });
    expect(await refusalsOf(message)).toEqual(['account_blocked']);
  });

  test("the customer's and the bank's own are sent until the network has taken them", async () => {
    bank.network.delivery.refuseRequest = 'unreachable';
    const { payer, message, request } = await billed();
    await payer.call('declineRequest', request);
    const stray = await arrive({}, { expiresAt: bank.now().toISOString() });
    for (const delivery of ['unreachable', 'unknown', 'taken', 'taken']) {
      bank.network.delivery.refuseRequest = delivery;
      await bank.runDue();
      bank.advance(MINUTE);
    }
    for (const refused of [message, stray]) expect(await refusalsOf(refused)).toHaveLength(3);
    expect(await bank.query('select from requests where end_to_end_id = $1', [stray.endToEndId])).toEqual([]);
  });
});

describe('with a position', () => {
  test.each(['401', '500', '520', '521', '631'])(
    'on %s it is paid under its own id, with no lookup',
    async (channel) => {
      const { payer, message, request } = await billed({ channel });
      const sent = await pay(payer, request, { position });
      const { endToEndId, requester: payee } = message;
      expect(await sentFor(sent)).toMatchObject([
        { endToEndId, channel, position, payee, request: BILL, amount: 3000 },
      ]);

      await bank.end(sent);
      expect(await statusOf(payer, request)).toBe('accepted');
      expect([lookupsOf(message), await refusalsOf(message)]).toEqual([[], []]);
      expect(await bank.query('select requester from requests where id = $1', [request.id])).toEqual([
        { requester: null },
      ]);
    },
  );

  test("it is not paid under an id that is another transfer's", async () => {
    const other = await bank.customer();
    const sent = await other.send(bank.outsider(), 500);
    await bank.end(sent);
    bank.network.delivery.transfer = 'unreachable';
    const failed = await other.send(bank.outsider(), 500);
    const { endToEndId: incoming } = await bank.offer(other, { amount: 500 });
    for (const endToEndId of [incoming, failed.transfer.reference, sent.transfer.reference]) {
      const { payer, request } = await billed({ endToEndId });
      expect(await pay(payer, request, { position })).toEqual({ errorCode: 'REQUEST_NOT_PAYABLE' });
    }
  });

  test('it is locked while it is being paid, even past its expiry', async () => {
    const { payer, request } = await billed({ expiresAt: '2027-01-13T10:00:00Z' });
    const others = [await accept(payer, request), await accept(payer, request)];
    const sent = await pay(payer, request, { position });
    const locked = { errorCode: 'REQUEST_BEING_PAID', transferId: sent.transfer.id };
    expect([await payer.confirm(others[0], { position }), await payer.confirm(others[1])]).toEqual([locked, locked]);
    expect(await payer.call('declineRequest', request)).toEqual({ errorCode: 'REQUEST_BEING_PAID' });

    bank.advance(3 * DAY);
    await bank.runDue();
    await bank.end(sent);
    await payer.unlock();
    expect(await statusOf(payer, request)).toBe('accepted');
  });

  test('transfers that never left keep its id usable, and each quote serves one', async () => {
    const { payer, message, request } = await billed();
    bank.network.delivery.transfer = 'unreachable';
    for (let twice = 0; twice < 2; twice++) {
      const quote = await accept(payer, request);
      await sentFor(await payer.confirm(quote, { position }));
      expect(await payer.confirm(quote, { position })).toEqual({ errorCode: 'QUOTE_USED' });
    }

    bank.network.delivery.transfer = 'taken';
    const sent = await pay(payer, request, { position });
    expect(sent.transfer.reference).toBe(message.endToEndId);
    await bank.end(sent);
    const { items } = await payer.call('listTransfers', { id: payer.accounts[0].id });
    expect(items.map(({ status }) => status)).toEqual(['settled', 'failed', 'failed']);
    expect(await payer.balances()).toEqual([[47_000, 47_000]]);
  });

  test.each([
    ['was asked for meanwhile', 61_000, 1],
    ['is about to be asked for', 59_000, 0],
  ])('a transfer that never left spends its id if its status %s', async (_, stalledFor, questions) => {
    const { payer, message, request } = await billed();
    vi.spyOn(bank.network, 'send').mockImplementationOnce(async () => {
      bank.advance(stalledFor);
      await askAboutTransfers(bank.context);
      return 'unreachable';
    });
    await pay(payer, request, { position });
    await bank.idle();
    expect(bank.network.sentOf('askStatus', message.endToEndId)).toHaveLength(questions);
    expect((await pay(payer, request, { position })).transfer.reference).not.toBe(message.endToEndId);
  });

  test('after a rejection it is paid only as a plain order', async () => {
    const { payer, message, request } = await billed();
    const early = await accept(payer, request);
    await bank.end(await pay(payer, request, { position }), 'INSTITUTION_UNAVAILABLE');
    expect(await payer.confirm(early, { position })).toEqual({ errorCode: 'QUOTE_USED' });

    const quote = await accept(payer, request);
    expect(quote.request.plainOrder).toBe(true);
    expect(await sentFor(await payer.confirm(quote, { position }))).toMatchObject([{ channel: '999', request: BILL }]);
    expect(bank.network.sentOf('transfer', message.endToEndId)).toHaveLength(1);
  });
});

describe('as a plain order', () => {
  test('with no position it gets a lookup of its own, and is refused as paid once that settles', async () => {
    const { payer, message, request } = await billed();
    const [quote, key] = [await accept(payer, request), randomUUID()];
    const sent = await payer.confirm(quote, { key });
    expect((await payer.confirm(quote, { key })).transfer.id).toBe(sent.transfer.id);
    expect(lookupsOf(message)).toMatchObject([{ endToEndId: sent.transfer.reference }]);
    expect(await sentFor(sent)).toMatchObject([{ channel: '999', request: BILL }]);
    expect(await refusalsOf(message)).toEqual([]);

    await bank.end(sent);
    expect([await statusOf(payer, request), await refusalsOf(message)]).toEqual(['accepted', ['already_paid']]);
  });

  test("its rejection uses up the quote, and not the request's own id", async () => {
    const { payer, message, request } = await billed();
    const quote = await accept(payer, request);
    await bank.end(await payer.confirm(quote), 'TRANSFER_DECLINED');
    expect(await payer.confirm(quote)).toEqual({ errorCode: 'QUOTE_USED' });
    expect((await pay(payer, request, { position })).transfer.reference).toBe(message.endToEndId);
  });

  test('corrected to rejected, it reopens the request and withdraws the refusal', async () => {
    const { payer, message, request } = await billed();
    const sent = await pay(payer, request);
    await bank.end(sent);
    await resolveTransfer(bank.context, {
      reference: sent.transfer.reference,
      outcome: 'rejected',
      reason: 'Report',
      overturn: true,
    });
    expect([await statusOf(payer, request), await refusalsOf(message)]).toEqual(['pending', []]);
  });

  test('two submits at once, with and without a position, pay once', async () => {
    const { payer, request } = await billed();
    const quote = await accept(payer, request);
    await Promise.all([payer.confirm(quote), payer.confirm(quote), payer.confirm(quote, { position })]);
    expect(await payer.balances()).toEqual([[50_000, 47_000]]);
  });

  test("the lookup must give the request's account, by IBAN or by number", async () => {
    const wallet = bank.outsider().party;
    const requester = { ...wallet, account: '770001122', alias: randomUUID() };
    const { payer, request } = await billed({ requester });
    bank.network.directory.set(requester.alias, wallet);
    expect(await pay(payer, request)).toEqual({ errorCode: 'REQUEST_NOT_PAYABLE' });
    bank.network.directory.set(requester.alias, { ...wallet, details: { otherClient: '770001122' } });
    expect(await sentFor(await pay(payer, request))).toHaveLength(1);
  });

  test('cash back is never paid so', async () => {
    const { payer, message, request } = await billed(CASH_BACK);
    expect(request.details).toMatchObject({ kind: 'shop', purchase: 1000, cashBack: 2000 });
    expect(await pay(payer, request)).toEqual({ errorCode: 'LOCATION_REQUIRED' });
    await bank.end(await pay(payer, request, { position }), 'TRANSFER_DECLINED');
    expect(await accept(payer, request)).toEqual({ errorCode: 'REQUEST_NOT_PAYABLE' });
    expect(lookupsOf(message)).toEqual([]);
  });

  test('one stored in database format 1 is paid so', async () => {
    const { payer, message, request } = await billed({ reason: 'Taxi' });
    await bank.query('update requests set received = null, requester = null where id = $1', [request.id]);
    const sent = await pay(payer, request, { position });
    expect(await sentFor(sent)).toMatchObject([{ channel: '999', request: { id: 'THEIRS-1', reason: 'Taxi' } }]);
    await bank.end(sent);
    expect(await refusalsOf(message)).toEqual(['already_paid']);
  });
});
