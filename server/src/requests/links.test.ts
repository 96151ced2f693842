import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { setUpCoreSystem } from '../../test/core-system';
import { requesting } from '../../test/requests';
import { resolveTransfer } from '../transfers/resolve';

const bank = setUpBank();
const core = setUpCoreSystem(bank);
const { ask, settleIn, statusOf } = requesting(bank);

async function shared(requester, alias = '76 000 00 00') {
  const { id, shareUrl } = await ask(requester, { alias });
  const open = (query = '') => fetch(shareUrl.replace(bank.settings.publicUrl, bank.url) + query);
  return {
    id,
    open,
    showsCode: async () => (await (await open()).text()).includes('<svg'),
    question: async () => (await requester.call('getRequest', { id })).possiblePayment,
    answer: ({ transferId }, paid) => requester.call('identifyPayment', { id, input: { transferId, paid } }),
  };
}

test("a stranger's exact amount takes the code off the oldest link and asks: No puts it back, and Yes closes it", async () => {
  const [requester, stranger] = await Promise.all([bank.customer(), bank.customer({ name: 'Modou Fall' })]);
  const delivered = await ask(requester, bank.outsider());
  const [oldest, newer] = [await shared(requester), await shared(requester, '76 000 00 01')];
  expect((await oldest.open('?picture')).headers.get('content-type')).toBe('image/png');

  await settleIn(requester, {});
  const first = await oldest.question();
  expect(first).toMatchObject({ payerName: 'Koffi Yao' });
  expect([await oldest.showsCode(), await newer.showsCode()]).toEqual([false, true]);
  expect(await (await oldest.open('?picture')).text()).not.toMatch(/PNG|<code>/);
  expect(await requester.notifications()).toMatchObject([
    { type: 'request_maybe_paid', payloadId: oldest.id },
    { type: 'transfer_in' },
  ]);
  await oldest.answer(first, false);
  expect(await oldest.showsCode()).toBe(true);
  expect(await oldest.answer(first, true)).toMatchObject({ status: 'pending' });

  await stranger.send(requester, 3000);
  const second = await oldest.question();
  expect(await newer.answer(second, true)).toMatchObject({ status: 'pending' });
  for (let twice = 0; twice < 2; twice++)
    expect(await oldest.answer(second, true)).toMatchObject({ status: 'accepted', transferId: second.transferId });
  expect((await oldest.open()).status).toBe(404);
  expect(await requester.notifications()).toHaveLength(4);
  expect(await statusOf(requester, delivered)).toBe('pending');
});

test('credits that come before the answer go to the next link, and then wait their turn', async () => {
  const requester = await bank.customer();
  const [oldest, newer] = [await shared(requester), await shared(requester)];
  for (const name of ['First', 'Second', 'Third']) await settleIn(requester, { payer: bank.outsider(name).party });
  expect(await newer.question()).toMatchObject({ payerName: 'Second' });
  expect(await oldest.answer(await oldest.question(), false)).toMatchObject({
    possiblePayment: { payerName: 'Third' },
  });
  expect(await oldest.showsCode()).toBe(false);
});

test("another amount or account, a posting, a return and a move between one's own accounts never match", async () => {
  const requester = await bank.customer({ balances: [50_000, 50_000] });
  const [current, savings] = requester.accounts;
  const link = await shared(requester);
  await settleIn(requester, { amount: 3001 });
  await settleIn(requester, { payeeIban: savings.iban });
  await core.post(current.iban, 3000);
  await requester.send(requester, 3000, { fromAccountId: savings.id });
  const sent = await requester.send(bank.outsider(), 3000);
  await bank.end(sent);
  const endToEndId = sent.transfer.reference;
  await bank.hear({ type: 'moneyReturned', messageId: 'R1', endToEndId, amount: 3000, reasonCode: null });
  await bank.hear({ type: 'transferEnded', endToEndId, about: 'R1', errorCode: null });

  expect((await requester.balances())[0][0]).toBe(59_001);
  expect([await link.question(), await link.showsCode()]).toEqual([undefined, true]);
});

test('a credit that the operator takes back is no longer asked about', async () => {
  const requester = await bank.customer();
  const link = await shared(requester);
  const reference = await settleIn(requester, {});
  expect(await link.showsCode()).toBe(false);
  await resolveTransfer(bank.context, { reference, outcome: 'rejected', reason: 'Daily report', overturn: true });
  expect(await link.showsCode()).toBe(true);
});
