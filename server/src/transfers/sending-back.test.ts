import { DAY, MINUTE } from '@kinkeli/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { networkId } from '../../test/callbacks';
import { setUpBankWithPayments } from '../../test/returns';
import { describePayment } from '../admin/show/payment';
import { readRecords } from '../admin/show/records';
import { putAccountStatus } from '../bank/account-status';
import { listMovements } from '../bank/movements';
import { messageIdAbout } from '../gateways/pi-spi/identifiers';

const bank = setUpBankWithPayments();

const setStatus = ({ phone }, status) =>
  putAccountStatus(bank.context, { iban: phone.accounts[0].iban, status }, 'core');
const codeOf = async (answer) => (await answer).errorCode;

async function underWay() {
  const payee = await bank.paidIn();
  const returned = bank.sideOf(payee.phone, (await payee.sendBack()).transfer);
  return { payee, returned, returnId: payee.sent('returnMoney')[0].messageId };
}

describe('inside the bank', () => {
  test('a return is whole and free, keeps the first fee, and links both ways on both sides', async () => {
    bank.settings.tariff = { inBank: { freeUpTo: 0, basisPoints: 100, cap: 900 } };
    const { payer, payee } = await bank.paidInBank(5000, { country: 'BJ' });
    const quote = await payee.quote();
    expect(quote).toMatchObject({
      amount: 5000,
      fee: 0,
      balanceAfter: 50_000,
      returnOf: payee.id,
      payee: { name: 'Aïssatou Bâ', country: 'SN' },
    });

    const key = randomUUID();
    const { transfer, limits } = await payee.phone.confirm(quote, { key });
    expect(transfer).toMatchObject({ kind: 'return', direction: 'out', status: 'settled', originalId: payee.id });
    expect(limits.usedToday).toBe(0);
    expect(await payee.phone.confirm(quote, { key })).toMatchObject({ transfer });
    expect(await payee.phone.call('findOutcome', { key })).toMatchObject({ outcome: 'sent', transfer });
    expect([await payer.balances(), await payee.balances()]).toEqual([
      [49_950, 49_950],
      [50_000, 50_000],
    ]);

    const [credit, payment] = (await payer.phone.overview()).transfers;
    expect(credit).toMatchObject({ kind: 'return', direction: 'in', originalId: payment.id });
    expect(payment.returns).toEqual([{ id: credit.id, amount: 5000, settledAt: credit.settledAt }]);
    expect(await payee.sendBack()).toEqual({ errorCode: 'ALREADY_RETURNED', transferId: transfer.id });
    expect(await codeOf(payer.recall())).toBe('ALREADY_RETURNED');
    expect((await payee.phone.overview()).beneficiaries).toEqual([]);

    const period = { from: '2027-01-12', to: '2027-01-12' };
    const { lines } = await payee.phone.call('getStatement', { id: transfer.fromAccountId, input: period });
    expect(lines.at(-1)).toMatchObject({ kind: 'return', amount: -5000, reference: payee.endToEndId });
  });

  test('only a payment received from another holder can be returned, for 90 days', async () => {
    const { payer, payee } = await bank.paidInBank();
    const owner = await bank.customer({ balances: [900, 0] });
    await owner.send({ by: 'iban', iban: owner.accounts[1].iban }, 500);
    const moves = (await owner.overview()).transfers.map((row) => bank.sideOf(owner, row));
    for (const side of [payer, ...moves]) expect(await codeOf(side.quote())).toBe('NOT_RETURNABLE');
    for (const side of [payee, ...moves]) expect(await codeOf(side.recall())).toBe('NOT_RETURNABLE');

    await bank.pass(90 * DAY, payer, payee);
    const quote = await payee.quote();
    bank.advance(1);
    for (const late of [payee.phone.confirm(quote), payer.recall()]) expect(await codeOf(late)).toBe('PAYMENT_TOO_OLD');
  });

  test('a return cannot go back in its turn, and pays no request', async () => {
    const { payer, payee } = await bank.paidInBank();
    await bank.addAlias(payee.phone, 'custom', 'moussa.sow');
    const input = {
      payer: { by: 'alias', alias: 'moussa.sow' },
      toAccountId: payer.phone.accounts[0].id,
      amount: 5000,
    };
    const { id } = await payer.phone.call('createRequest', { key: randomUUID(), input });
    const debit = bank.sideOf(payee.phone, (await payee.sendBack()).transfer);
    const credit = bank.sideOf(payer.phone, (await payer.phone.overview()).transfers[0]);
    expect([await codeOf(debit.recall()), await codeOf(credit.quote())]).toEqual(['NOT_RETURNABLE', 'NOT_RETURNABLE']);
    expect(await payer.phone.call('getRequest', { id })).toMatchObject({ status: 'pending' });
  });

  test('the funds and both accounts are checked again at the submit', async () => {
    const { payer, payee } = await bank.paidInBank(50_000, { balances: [0] });
    const quote = await payee.quote();
    const submit = () => codeOf(payee.phone.confirm(quote));
    await setStatus(payee, 'frozen');
    expect(await submit()).toBe('ACCOUNT_FROZEN');
    await setStatus(payee, 'open');
    await setStatus(payer, 'closed');
    expect([await submit(), await codeOf(payer.recall())]).toEqual(['PAYEE_BLOCKED', 'ACCOUNT_CLOSED']);
    await setStatus(payer, 'frozen');
    await payee.phone.send(bank.outsider(), 100);
    expect(await submit()).toBe('INSUFFICIENT_FUNDS');
  });
});

test.each(['inside the bank', 'over the network'])('of racing quotes %s, one returns the payment', async (where) => {
  const payee = where === 'inside the bank' ? (await bank.paidInBank()).payee : await bank.paidIn();
  const quotes = await Promise.all([payee.quote(), payee.quote(), payee.quote()]);
  const answers = await Promise.all([...quotes, ...quotes].map((quote) => payee.phone.confirm(quote)));
  expect(answers.filter(({ transfer }) => transfer)).toHaveLength(1);
  expect((await payee.balances())[1]).toBe(50_000);
});

test("the bank's movements have each return, against the right book", async () => {
  const [{ payee }, received] = [await bank.paidInBank(), await bank.paidIn()];
  await Promise.all([payee.sendBack(), received.sendBack()]);
  await received.status('ACSC', received.sent('returnMoney')[0].messageId);
  const { items } = await listMovements(bank.context, {});
  const linesOf = ({ endToEndId }) =>
    items
      .filter(({ kind, reference }) => kind === 'return' && reference === endToEndId)
      .map(({ amount, against }) => `${amount} ${against}`);
  expect([linesOf(payee), linesOf(received)]).toEqual([['-5000 customer', '5000 customer'], ['-5000 settlement']]);
});

test('no limit applies but the allowance after a PIN reset, which a rejection gives back', async () => {
  for (const amount of [1, 6_000_000])
    expect(await (await bank.paidIn(amount)).sendBack()).toMatchObject({
      transfer: { amount },
      limits: { usedToday: 0 },
    });

  const paid = await bank.paidIn(70_000);
  bank.advance(MINUTE);
  const phone = await bank.resetPin(paid.phone.record, '739154');
  const payee = bank.sideOf(phone, { id: paid.id, reference: paid.endToEndId });
  expect((await payee.sendBack()).limits.recoveryLeft).toBe(30_000);
  await payee.status('RJCT', payee.sent('returnMoney')[0].messageId);
  await phone.send(bank.outsider(), 30_001);
  expect(await payee.quote()).toEqual({ errorCode: 'RECOVERY_LIMIT_EXCEEDED', limit: 69_999 });
});

describe('over the network', () => {
  test.each([
    [null, 'MD06'],
    ['DUPL', 'CUST'],
    ['FRAD', 'FR01'],
  ])(
    'after the recall %s, a return goes once with %s, and is held until its own status',
    async (recall, reasonCode) => {
      const payee = await bank.paidIn();
      if (recall) await bank.recallIn(payee, recall);
      await payee.sendBack();
      await bank.runDue();
      expect(payee.sent('returnMoney')).toMatchObject([{ amount: 5000, reasonCode }]);
      expect(await payee.balances()).toEqual([55_000, 50_000]);

      await payee.status('ACSC', payee.sent('returnMoney')[0].messageId);
      expect(await payee.balances()).toEqual([50_000, 50_000]);
      expect((await payee.read()).recall?.status).toBe(recall ? 'returned' : undefined);
    },
  );

  test("in any order and however often, the payment's statuses and the return's never touch each other", async () => {
    const steps = Array.from({ length: 12 }, (_, at) => at % 6);
    const orders = fc.shuffledSubarray(steps, { minLength: steps.length });
    await fc.assert(
      fc.asyncProperty(orders, fc.constantFrom('ACSC', 'RJCT'), async (order, fate) => {
        const { payee, returned, returnId } = await underWay();
        const ours = (kind) => messageIdAbout(kind, 'SNB700', payee.endToEndId);
        const statuses = [
          [fate, returnId],
          [fate, undefined],
          ...[payee.msgId, ours('transferAnswer'), ours('statusQuestion'), undefined].map((named) => ['ACCC', named]),
        ];
        for (const [step, at] of order.entries()) {
          await payee.status(...statuses[at]);
          if (step === order.indexOf(0) - 1) expect((await returned.read()).status).toBe('pending');
        }
        await bank.runDue();

        expect((await returned.read()).status).toBe(fate === 'RJCT' ? 'rejected' : 'settled');
        expect(await payee.balances()).toEqual(Array(2).fill(fate === 'RJCT' ? 55_000 : 50_000));
        expect(await bank.contradictionsOf(payee.endToEndId, returnId)).toEqual([]);
      }),
      { seed: 16, numRuns: 6 },
    );
  }, 30_000);

  test("the rejection of a return that the bank received, or has lost, is not taken for the payment's", async () => {
    const [payer, payee] = [await bank.paidOut(), await bank.paidIn()];
    const msgId = networkId();
    await bank.post('/retour-fonds', { msgId, endToEndId: payer.endToEndId, montantRetourne: '5000' });
    for (const named of [messageIdAbout('transferAnswer', 'SNB700', payer.endToEndId), undefined, msgId, undefined])
      await payer.status('RJCT', named);
    await payee.status('RJCT', messageIdAbout('return', 'SNB700', payee.endToEndId));
    await bank.runDue();
    expect(await bank.contradictionsOf(payer.endToEndId, payee.endToEndId, msgId)).toEqual([]);
  });

  test("a rejection that names an unknown message is not taken for the payment's while its return is open", async () => {
    const { payee, returnId } = await underWay();
    await payee.status('RJCT', networkId());
    await bank.resolve(returnId, 'rejected');
    await bank.runDue();
    expect(await bank.contradictionsOf(payee.endToEndId)).toEqual([]);
  });

  test('a rejection that names nothing contradicts the payment once the return has settled', async () => {
    const { payee, returnId } = await underWay();
    await payee.status('RJCT');
    await payee.status('ACSC', returnId);
    await bank.runDue();
    expect(await bank.contradictionsOf(payee.endToEndId)).toEqual([{ recorded: 'settled', claimed: 'rejected' }]);
  });

  test('one that never left, was refused or was rejected can be made again, on a new quote', async () => {
    const payee = await bank.paidIn();
    const lastId = () => payee.sent('returnMoney').at(-1).messageId;
    const quote = await payee.quote();
    bank.network.delivery.returnMoney = 'unreachable';
    await payee.phone.confirm(quote).finally(bank.idle);
    bank.network.delivery = {};
    expect(await codeOf(payee.phone.confirm(quote))).toBe('QUOTE_USED');

    await payee.sendBack();
    await bank.post('/notifications/echecs', { reference: lastId(), codeRaisonRejet: 'FF01' });
    await payee.sendBack();
    const rejected = lastId();
    await payee.status('RJCT', rejected);
    await payee.sendBack();
    await payee.status('RJCT', rejected);
    await payee.status('ACSC', lastId());

    const { transfers } = await payee.phone.overview();
    expect(transfers.map(({ status }) => status)).toEqual(['settled', 'rejected', 'rejected', 'failed', 'settled']);
    expect(transfers.at(-1).returns).toMatchObject([{ id: transfers[0].id }]);
    const shown = JSON.stringify(describePayment(await readRecords(bank.context.db, rejected)));
    for (const step of ['never reached the network', 'reason FF01', 'debited from']) expect(shown).toContain(step);
  });

  test('one in doubt stays held, is neither asked about nor made again, and waits for the operator', async () => {
    bank.network.delivery.returnMoney = 'unknown';
    const { payee, returned, returnId } = await underWay();
    await bank.post('/message-envoi/echec-http', { msgId: returnId });
    await bank.pass(DAY, payee);
    expect([payee.sent('askStatus').length, payee.sent('returnMoney').length]).toEqual([0, 1]);
    expect(await payee.quote()).toEqual({ errorCode: 'RETURN_PENDING', transferId: returned.id });
    expect((await bank.review()).split('\n').filter((line) => line.includes(payee.phone.record.customerNo))).toEqual([
      expect.stringContaining(returnId),
    ]);
    expect(await bank.resolve(payee.endToEndId, 'settled')).toBe('confirmed');
    expect(await bank.resolve(payee.endToEndId, 'rejected')).toBe('returned');
    expect(await payee.balances()).toEqual([55_000, 50_000]);

    for (const [outcome, resolution, balance, returns] of [
      ['settled', 'entered', 50_000, 1],
      ['settled', 'confirmed', 50_000, 1],
      ['rejected', 'corrected', 55_000, undefined],
      ['settled', 'corrected', 50_000, 1],
    ]) {
      expect(await bank.resolve(returnId, outcome)).toBe(resolution);
      expect([await payee.balances(), (await payee.read()).returns?.length]).toEqual([[balance, balance], returns]);
    }
  });

  test('a rejected one that the network then calls settled cannot be made again until the operator has decided', async () => {
    const { payee, returnId } = await underWay();
    await payee.status('RJCT', returnId);
    const quote = await payee.quote();
    await payee.status('ACSC', returnId);
    expect(await codeOf(payee.phone.confirm(quote))).toBe('RETURN_PENDING');
    expect(await bank.contradictionsOf(returnId)).toEqual([{ recorded: 'rejected', claimed: 'settled' }]);

    expect(await bank.resolve(returnId, 'rejected')).toBe('confirmed');
    expect(await payee.sendBack()).toMatchObject({ transfer: { kind: 'return' } });
    expect(await bank.resolve(returnId, 'settled')).toBe('too_much');
  });

  test('a payment that a correction has taken away cannot be returned', async () => {
    const payee = await bank.paidIn();
    await bank.recallIn(payee);
    const quote = await payee.quote();
    await bank.resolve(payee.endToEndId, 'rejected');
    expect(await codeOf(payee.phone.confirm(quote))).toBe('NOT_RETURNABLE');
    expect((await payee.phone.overview()).recalled).toEqual([]);
  });
});
