import { DAY, MINUTE, VERSION_HEADER } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { foreignEndToEndId, networkId } from '../../test/callbacks';
import { setUpBankWithPayments } from '../../test/returns';
import { putAccountStatus } from '../bank/account-status';
import { putPosting } from '../bank/postings';

const bank = setUpBankWithPayments();

const statusOf = async (side) => (await side.read()).recall?.status;
const onHome = async ({ phone }) => (await phone.overview()).recalled.map(({ id }) => id);
const refusalsOf = (payee) => payee.sent('refuseRecall').map(({ inReplyTo, refusal }) => [inReplyTo, refusal]);
const refuse = ({ endToEndId }, msgIdDemande?, msgId = networkId()) =>
  bank.post('/retour-fonds/reponses', { msgId, msgIdDemande, endToEndId, statut: 'RJCR', raison: 'CUST' });

async function close(side) {
  const [{ iban }] = side.phone.accounts;
  await putPosting(
    bank.context,
    { id: randomUUID(), iban, amount: -(await side.balances())[0], label: 'Retrait' },
    'core',
  );
  await putAccountStatus(bank.context, { iban, status: 'closed' }, 'core');
}

describe('inside the bank', () => {
  test('a recall holds nothing, waits on Home, and is answered by the return', async () => {
    const { payer, payee } = await bank.paidInBank();
    const key = randomUUID();
    const answers = await Promise.all([payer.recall('duplicate', key), payer.recall('duplicate', key)]);
    for (const { transfer } of answers)
      expect(transfer.recall).toMatchObject({ status: 'open', reason: 'duplicate', earlier: [] });
    expect(await payer.recall('fraud', key)).toEqual({ errorCode: 'KEY_REUSED' });
    expect(await payer.recall()).toEqual({ errorCode: 'RECALL_OPEN' });
    expect(await payer.keep()).toEqual({ errorCode: 'NOT_RECALLED' });
    expect([await payee.balances(), await onHome(payee), await onHome(payer)]).toEqual([
      [55_000, 55_000],
      [payee.id],
      [],
    ]);

    await payee.sendBack();
    expect([await statusOf(payer), await statusOf(payee), await onHome(payee)]).toEqual(['returned', 'returned', []]);
    expect([await payer.news(), await payee.news()]).toEqual([['recall_sent'], ['recall_received']]);
    expect(await payee.keep()).toMatchObject({ errorCode: 'ALREADY_RETURNED' });
  });

  test('a payment takes three, each lapses after ten days, and a late answer counts', async () => {
    const { payer, payee } = await bank.paidInBank();
    await payer.recall();
    await Promise.all([payee.keep(), payee.keep()]);
    expect([await statusOf(payer), await onHome(payee)]).toEqual(['refused', []]);

    await payer.recall();
    await bank.pass(10 * DAY - 1, payer);
    expect(await statusOf(payer)).toBe('open');
    bank.advance(1);
    await payer.recall();
    await bank.pass(10 * DAY, payer, payee);
    expect([await statusOf(payer), await onHome(payee)]).toEqual(['unanswered', [payee.id]]);
    expect(await payer.recall()).toEqual({ errorCode: 'RECALL_LIMIT' });

    await payee.keep();
    const steps = ['sent', 'refused', 'sent', 'unanswered', 'sent', 'unanswered', 'refused'];
    expect([await payer.news(), await onHome(payee)]).toEqual([steps.map((step) => `recall_${step}`), []]);
    await payee.sendBack();
    expect(await statusOf(payer)).toBe('returned');
  });

  test('one made on the last day can still be granted', async () => {
    const { payer, payee } = await bank.paidInBank();
    await bank.pass(90 * DAY, payer);
    await payer.recall();
    await bank.pass(9 * DAY, payee);
    expect(await payee.sendBack()).toMatchObject({ transfer: { status: 'settled' } });
  });

  test('the bank answers for a closed account', async () => {
    const { payer, payee } = await bank.paidInBank();
    await close(payee);
    expect(await payer.recall()).toMatchObject({ transfer: { recall: { status: 'refused' } } });
    expect([await statusOf(payee), await payee.news()]).toEqual([undefined, []]);
  });

  test('it goes by SMS, is kept from the first app, and for fraud is listed for the operator', async () => {
    const { payer, payee } = await bank.paidInBank();
    await payer.recall('fraud');
    const { items } = await payee.phone.call('listNotifications', { headers: { [VERSION_HEADER]: '1.0.0' } });
    expect(items.map(({ type }) => type)).not.toContain('recall_received');
    await bank.pass(MINUTE);
    expect(
      bank.messages.filter(({ to, text }) => to === payee.phone.record.phone && text.includes('back')),
    ).toHaveLength(1);
    for (const [role, { phone }] of Object.entries({ payer, payee }))
      expect(await bank.review()).toMatch(new RegExp(`${payer.endToEndId} +${phone.record.customerNo} +${role}`));
  });
});

test('the quote of the same amount to the same payer points to the recalled payment, until that is answered', async () => {
  const [{ payer, payee }, received] = [await bank.paidInBank(), await bank.paidIn()];
  await Promise.all([payer.recall(), bank.recallIn(received)]);
  for (const [side, from] of [
    [payee, payer.phone],
    [received, received.from],
  ]) {
    const pointsTo = async (to, amount) => (await side.phone.quote(to, amount)).recalledTransferId;
    expect(await pointsTo(from, 5000)).toBe(side.id);
    expect([await pointsTo(from, 4999), await pointsTo(bank.outsider('Ama Koné'), 5000)]).toEqual([
      undefined,
      undefined,
    ]);
    await side.keep();
    expect(await pointsTo(from, 5000)).toBeUndefined();
  }
});

describe("a customer's recall over the network", () => {
  test('is sent until the network takes it, and a few times more if it reports a failure', async () => {
    const payer = await bank.paidOut();
    bank.network.delivery.recall = 'unknown';
    await payer.recall('not_delivered');
    bank.network.delivery = {};
    for (let round = 0; round < 2; round++) await bank.pass(MINUTE);
    expect(payer.sent('recall')).toMatchObject(Array(2).fill({ participant: 'SNB810', reason: 'not_delivered' }));

    for (let round = 0; round < 5; round++) {
      await bank.post('/notifications/echecs', { reference: payer.sent('recall').at(-1).messageId });
      await bank.pass(MINUTE);
    }
    expect(payer.sent('recall')).toHaveLength(5);
    expect(await bank.review()).toMatch(/refused or lost[^]*Recall refused[^]*Warnings and/);
    expect(await payer.read()).toMatchObject({ status: 'settled', recall: { status: 'open' } });
  });

  test('is refused once: a repeat of that refusal leaves the next recall open', async () => {
    const payer = await bank.paidOut();
    await payer.recall();
    const [{ messageId }] = payer.sent('recall');
    const refusalId = networkId();
    await refuse(payer, undefined, refusalId);
    await payer.recall();
    await refuse(payer, undefined, refusalId);
    await refuse(payer, messageId);
    expect([await statusOf(payer), await payer.news()]).toEqual([
      'open',
      ['recall_sent', 'recall_refused', 'recall_sent'],
    ]);

    await bank.pass(10 * DAY, payer);
    await payer.recall();
    await refuse(payer, payer.sent('recall')[1].messageId);
    expect(await statusOf(payer)).toBe('refused');
  });

  test('is answered by a partial return, can then ask for the rest, and opens again if a correction undoes that', async () => {
    const payer = await bank.paidOut();
    const giveBack = async (amount, msgId = networkId()) => {
      await bank.post('/retour-fonds', { msgId, endToEndId: payer.endToEndId, montantRetourne: amount });
      await payer.status('ACCC', msgId);
      return msgId;
    };
    await payer.recall('wrong_amount');
    await giveBack('2000');
    expect(await payer.read()).toMatchObject({ recall: { status: 'returned' }, returns: [{ amount: 2000 }] });
    expect(await payer.recall()).toMatchObject({ transfer: { recall: { status: 'open' } } });
    const rest = await giveBack('3000');
    expect(await statusOf(payer)).toBe('returned');
    await bank.resolve(rest, 'rejected');
    expect(await payer.read()).toMatchObject({ recall: { status: 'open' }, returns: [{ amount: 2000 }] });
  });

  test('that a return answered before it could leave is sent once a correction undoes that return', async () => {
    const payer = await bank.paidOut();
    bank.network.delivery.recall = 'unreachable';
    await payer.recall();
    const msgId = networkId();
    await bank.post('/retour-fonds', { msgId, endToEndId: payer.endToEndId, montantRetourne: '2000' });
    await payer.status('ACCC', msgId);
    bank.network.delivery = {};
    await bank.pass(MINUTE);
    expect(payer.sent('recall')).toHaveLength(1);

    await bank.resolve(msgId, 'rejected');
    for (let round = 0; round < 2; round++) await bank.pass(MINUTE);
    expect(payer.sent('recall')).toHaveLength(2);
  });

  test("finds the institution of a payment that kept only its name, by the payee's country, and never guesses", async () => {
    const [payer, other] = [await bank.paidOut(), await bank.paidOut()];
    bank.settings.participants.set('MLB810', 'Banque de la Côte');
    await bank.query('update transfers set payee_participant = null where id = any($1)', [[payer.id, other.id]]);
    await bank.query('delete from beneficiaries where user_id = $1', [other.phone.userId]);
    await payer.recall();
    expect(payer.sent('recall')).toMatchObject([{ participant: 'SNB810' }]);
    expect(await other.recall()).toEqual({ errorCode: 'NOT_RETURNABLE' });
  });
});

describe("another institution's recall", () => {
  test('reaches the payee once however often it comes, and its refusal is sent until it is taken', async () => {
    const payee = await bank.paidIn();
    const first = networkId();
    await Promise.all([bank.recallIn(payee, 'AM09', first), bank.recallIn(payee, 'AM09', first)]);
    const retry = await bank.recallIn(payee, 'AM09');
    expect(await payee.news()).toEqual(['recall_received']);
    expect((await payee.read()).recall).toMatchObject({ status: 'open', reason: 'wrong_amount', earlier: [] });

    bank.network.delivery.refuseRecall = 'unreachable';
    await payee.keep();
    bank.network.delivery = {};
    for (let round = 0; round < 2; round++) await bank.pass(MINUTE);
    expect(refusalsOf(payee)).toEqual(Array(2).fill([retry, 'kept']));
    await bank.recallIn(payee, 'AM09', first);
    expect([await statusOf(payee), refusalsOf(payee).at(-1)]).toEqual(['refused', [first, 'kept']]);
  });

  test('troubles the payee three times at most, and then gets their last answer', async () => {
    const payee = await bank.paidIn();
    for (let count = 0; count < 3; count++) await bank.recallIn(payee, 'NEW1').then(payee.keep);
    const fourth = await bank.recallIn(payee);
    expect([(await payee.news()).length, refusalsOf(payee).at(-1)]).toEqual([3, [fourth, 'kept']]);
  });

  test("gets the bank's own answer once the money has gone back, and none while it is on its way", async () => {
    const payee = await bank.paidIn();
    await payee.sendBack();
    await bank.recallIn(payee);
    expect(await payee.keep()).toMatchObject({ errorCode: 'RETURN_PENDING' });
    expect(await onHome(payee)).toEqual([]);
    await payee.status('RJCT', payee.sent('returnMoney')[0].messageId);
    expect(await onHome(payee)).toEqual([payee.id]);

    await payee.sendBack();
    await payee.status('ACSC', payee.sent('returnMoney')[1].messageId);
    const late = await bank.recallIn(payee);
    expect([refusalsOf(payee), await statusOf(payee), await payee.news()]).toEqual([
      [[late, 'already_returned']],
      'returned',
      [],
    ]);
  });

  test.each(['before', 'after'])(
    "gets the bank's own answer for an account that is closed %s it comes",
    async (when) => {
      const payee = await bank.paidIn();
      if (when === 'before') await close(payee);
      const msgId = await bank.recallIn(payee);
      if (when === 'after') await close(payee);
      await bank.runDue();
      expect(refusalsOf(payee)).toEqual([[msgId, 'account_closed']]);
      expect(await payee.news()).toHaveLength(when === 'after' ? 1 : 0);
    },
  );

  test('is listed while its transfer is unknown, and reaches the payee if that settles after all', async () => {
    const [phone, endToEndId] = [await bank.customer(), foreignEndToEndId()];
    await bank.recallIn({ endToEndId });
    await bank.offer(phone, { endToEndId, amount: 700 });
    await bank.runDue();
    expect(await bank.review()).toMatch(new RegExp(`${endToEndId} +Recall of a transfer`));

    await bank.hear({ type: 'transferEnded', endToEndId, errorCode: null });
    await bank.runDue();
    expect((await phone.overview()).recalled).toMatchObject([{ reference: endToEndId }]);
    expect(await bank.review()).not.toContain(endToEndId);
  });
});
