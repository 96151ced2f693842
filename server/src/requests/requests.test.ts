import { DAY, MINUTE } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { requesting } from '../../test/requests';

const bank = setUpBank();
const { ask, accept, statusOf, listed, settleIn, twoCustomers } = requesting(bank);

describe('between customers', () => {
  test('pending → accepted when its transfer settles, and it cannot be paid twice', async () => {
    const [requester, payer] = await twoCustomers();
    const request = await ask(requester, payer);
    expect(request).toMatchObject({
      counterpartyName: 'Modou Fall',
      shareUrl: null,
      expiresAt: '2027-01-14T10:00:00.000Z',
    });
    expect((await payer.overview()).openRequests).toBe(1);

    const [first, second] = [await accept(payer, request), await accept(payer, request)];
    const { transfer } = await payer.confirm(first);
    expect(await payer.confirm(second)).toEqual({ errorCode: 'REQUEST_CLOSED', transferId: transfer.id });
    expect(await listed(payer, 'received')).toMatchObject([
      { status: 'accepted', transferId: transfer.id, requesterId: null },
    ]);
    expect((await requester.notifications())[0]).toMatchObject({ type: 'request_accepted', payloadId: request.id });
    expect(await requester.balances()).toEqual([[3000, 3000]]);
    expect(JSON.stringify(await payer.overview())).not.toContain(requester.accounts[0].iban);
  });

  test('only the payer declines and only the requester cancels', async () => {
    const [requester, payer] = await twoCustomers();
    const [one, other] = [await ask(requester, payer), await ask(requester, payer)];
    for (const refused of [
      requester.call('declineRequest', one),
      payer.call('cancelRequest', one),
      accept(requester, one),
    ]) {
      expect(await refused).toEqual({ errorCode: 'NOT_FOUND' });
    }
    expect((await payer.call('declineRequest', one)).status).toBe('declined');
    expect(await requester.call('cancelRequest', one)).toEqual({ errorCode: 'REQUEST_CLOSED' });
    expect((await requester.call('cancelRequest', other)).status).toBe('cancelled');
    expect(await requester.notifications()).toMatchObject([{ type: 'request_declined', event: null }]);
  });

  test('the requester reads why it was declined, only if the payer said', async () => {
    const [requester, payer] = await twoCustomers();
    for (const reason of ['wrong_amount', undefined]) {
      const { id } = await ask(requester, payer);
      await payer.call('declineRequest', { id, input: { reason } });
      expect((await requester.call('getRequest', { id })).declineReason).toBe(reason);
    }
  });

  test("pending → expired by the server's clock, before any worker has run", async () => {
    const [requester, payer] = await twoCustomers();
    const request = await ask(requester, payer, { expiresInDays: 1 });
    bank.advance(DAY);
    await payer.unlock();
    expect(await listed(payer, 'received')).toMatchObject([{ status: 'expired' }]);
    expect(await accept(payer, request)).toEqual({ errorCode: 'REQUEST_CLOSED' });
  });

  test('a plain transfer of the exact amount from the payer closes the oldest one', async () => {
    const [requester, payer] = await twoCustomers();
    await ask(requester, payer);
    bank.advance(MINUTE);
    await ask(requester, payer);
    await payer.send(requester, 2999);
    await payer.send(requester, 3000);
    expect(await listed(requester, 'sent')).toMatchObject([{ status: 'pending' }, { status: 'accepted' }]);
  });

  test('has bounds, a quota and one result for each key, and goes to no one but another', async () => {
    const [requester, payer] = await twoCustomers();
    expect(await ask(payer, payer)).toEqual({ errorCode: 'REQUEST_TO_SELF' });
    expect(await ask(payer, { alias: 'no.such.shop' })).toEqual({ errorCode: 'ALIAS_NOT_FOUND' });
    expect(await ask(requester, payer, { amount: 99 })).toMatchObject({ errorCode: 'AMOUNT_BELOW_MINIMUM' });

    bank.settings.quotas = { ...bank.settings.quotas, requestsPerUser: { count: 1, seconds: 60 } };
    const key = randomUUID();
    expect(await ask(requester, payer, {}, key)).toEqual(await ask(requester, payer, {}, key));
    expect(await ask(requester, payer, { amount: 4000 }, key)).toEqual({ errorCode: 'KEY_REUSED' });
    expect(await ask(requester, payer)).toMatchObject({ errorCode: 'RATE_LIMITED' });
  });
});

describe('to another institution', () => {
  async function askedOutside(rest?) {
    const [requester, payer] = [await bank.customer({ balances: [0] }), bank.outsider()];
    const request = await ask(requester, payer, rest);
    return { requester, payer, request, message: bank.network.sentOf('requestPayment').at(-1) };
  }

  test('a transfer that names it locks it, and settles it', async () => {
    const {
      requester,
      request,
      message: { reference },
    } = await askedOutside();
    expect(request.shareUrl).toBeNull();
    const { endToEndId } = await bank.offer(requester, { amount: 3000, reference });
    expect(await requester.call('cancelRequest', request)).toEqual({ errorCode: 'REQUEST_BEING_PAID' });
    await bank.hear({ type: 'transferEnded', endToEndId, errorCode: null });
    expect(await statusOf(requester, request)).toBe('accepted');
  });

  test('a transfer that names a cancelled one is refused', async () => {
    const {
      requester,
      request,
      message: { reference },
    } = await askedOutside();
    await requester.call('cancelRequest', request);
    const { endToEndId } = await bank.offer(requester, { amount: 3000, reference });
    expect(bank.network.sentOf('answerTransfer', endToEndId)).toMatchObject([{ refusal: 'request_closed' }]);
  });

  test('a transfer under its own end-to-end id pays it, whatever its reference', async () => {
    const { requester, request, message } = await askedOutside();
    await settleIn(requester, { endToEndId: message.endToEndId, reference: 'MADE-BY-THEIR-BANK' });
    expect(await statusOf(requester, request)).toBe('accepted');
  });

  test('the bank enforces its expiry, of which the network knows nothing', async () => {
    const {
      requester,
      message: { endToEndId, reference },
    } = await askedOutside({ expiresInDays: 1 });
    bank.advance(DAY);
    await bank.offer(requester, { amount: 3000, endToEndId, reference });
    expect(bank.network.sentOf('answerTransfer', endToEndId)).toMatchObject([{ refusal: 'request_closed' }]);
  });

  test('the payer can decline', async () => {
    const { requester, request, message } = await askedOutside();
    await bank.hear({
      type: 'requestRefused',
      endToEndId: message.endToEndId,
      cause: 'declined',
      reason: 'already_paid',
    });
    expect(await listed(requester, 'sent')).toMatchObject([
      { id: request.id, status: 'declined', declineReason: 'already_paid' },
    ]);
  });

  test("one that cannot be delivered gets a page that keeps text as text, and ends when the payer's money comes", async () => {
    const { requester, payer, request, message } = await askedOutside({ reason: '<b>50% & "more"</b>' });
    for (let twice = 0; twice < 2; twice++)
      await bank.hear({ type: 'requestRefused', endToEndId: message.endToEndId, cause: 'undeliverable' });
    expect(await requester.notifications()).toMatchObject([{ type: 'request_declined', event: 'failed' }]);
    const { shareUrl } = await requester.call('getRequest', request);
    const open = () =>
      fetch(shareUrl.replace(bank.settings.publicUrl, bank.url), { headers: { 'Accept-Language': 'pt-PT' } });

    const page = await (await open()).text();
    for (const shown of [
      'Aïssatou B.',
      '3\u00a0000\u00a0XOF',
      '&lt;b&gt;50% &amp; &quot;more&quot;&lt;/b&gt;',
      '<svg',
      'Válido até 14 de janeiro',
    ]) {
      expect(page).toContain(shown);
    }
    expect(page).not.toMatch(/Bâ|<form|SN\d\d/);

    await settleIn(requester, {});
    expect(await statusOf(requester, request)).toBe('pending');
    await settleIn(requester, { payer: payer.party });
    expect(await statusOf(requester, request)).toBe('accepted');
    expect((await open()).status).toBe(404);
  });

  test('a number that the network does not know gets the link at once', async () => {
    expect(await ask(await bank.customer(), { alias: '76 000 00 00' })).toMatchObject({
      counterpartyName: null,
      shareUrl: expect.stringMatching(/\/r\/[\w-]{32}$/),
    });
  });
});

test('a link sent to a customer who has no alias ends when they pay', async () => {
  const [requester, payer] = await Promise.all([bank.customer(), bank.customer()]);
  const request = await ask(requester, { alias: payer.record.phone });
  expect(request).toMatchObject({ counterpartyName: null, shareUrl: expect.any(String) });
  await payer.send(requester, 3000);
  expect(await statusOf(requester, request)).toBe('accepted');
  expect(await ask(requester, { alias: requester.record.email })).toEqual({ errorCode: 'REQUEST_TO_SELF' });
});
