import { DAY, MINUTE } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { requesting } from '../../test/requests';

const bank = setUpBank();
const { ask, listed, twoCustomers } = requesting(bank);
const atOnce = (length, call) => Promise.all(Array.from({ length }, call));
const statuses = async (payer) => (await listed(payer, 'received')).map(({ status }) => status).sort();

async function arrive(payer, requester, fields?) {
  const message = {
    ...{ type: 'paymentRequested', messageId: 'M1', endToEndId: randomUUID(), channel: '631', request: { id: 'R' } },
    ...{ amount: 3000, reason: null, expiresAt: null, requester, payer: { iban: payer.accounts[0].iban } },
    ...fields,
  };
  expect(await bank.hear(message)).toBe(202);
  return message;
}

async function refusalsOf(...messages) {
  await bank.runDue();
  return messages
    .flatMap(({ endToEndId }) => bank.network.sentOf('refuseRequest', endToEndId))
    .map(({ reason }) => reason);
}

test('of many requests to one payer at once three are made, whatever the alias, and a place frees when one ends', async () => {
  const [requester, payer] = await twoCustomers();
  const aliases = [payer.alias, (await bank.addAlias(payer, 'custom', 'chez.modou')).value];
  const answers = await atOnce(12, (_, index) => ask(requester, { alias: aliases[index % 2] }, { expiresInDays: 1 }));
  expect(answers.flatMap(({ errorCode }) => errorCode ?? [])).toEqual(Array(9).fill('REQUEST_LIMIT'));
  expect((await payer.notifications()).filter(({ type }) => type === 'request_received')).toHaveLength(3);
  expect((await ask(await bank.customer(), payer)).status).toBe('pending');

  await payer.call('declineRequest', { id: answers.find(({ id }) => id).id });
  expect((await ask(requester, payer)).status).toBe('pending');
  bank.advance(DAY);
  await requester.unlock();
  expect((await ask(requester, payer)).status).toBe('pending');
});

test('the same holds for a payer at another bank, and for one who gets a link', async () => {
  const requester = await bank.customer();
  for (const payer of [bank.outsider(), { alias: '76 000 00 00' }])
    expect((await atOnce(5, () => ask(requester, payer))).filter(({ id }) => id)).toHaveLength(3);
});

test('from another bank three are shown, whichever alias or account they name, and a repeat of one is not refused', async () => {
  const [payer, { party }] = [await bank.customer(), bank.outsider()];
  const disguised = () => ({ ...party, alias: randomUUID(), account: bank.outsider().party.account });
  const messages = await atOnce(40, () => arrive(payer, disguised()));
  await Promise.all(messages.map(bank.hear));
  expect(await statuses(payer)).toEqual(Array(3).fill('pending'));
  expect(await payer.notifications()).toHaveLength(3);
  expect(await refusalsOf(...messages)).toEqual(Array(37).fill('over_limit'));
  expect(await refusalsOf(await arrive(payer, bank.outsider().party))).toEqual([]);
});

test('requests from another bank that expire at once have a quota', async () => {
  bank.settings.quotas = { ...bank.settings.quotas, requestsPerUser: { count: 5, seconds: 3600 } };
  const [payer, { party }] = [await bank.customer(), bank.outsider()];
  for (let sent = 0; sent < 7; sent++) {
    await arrive(payer, party, { expiresAt: new Date(bank.now().getTime() + 1000).toISOString() });
    bank.advance(MINUTE);
  }
  expect(await payer.notifications()).toHaveLength(5);
});

test('blocking a customer declines their requests and refuses new ones, to this payer alone, until it is undone', async () => {
  const [[requester, payer], [other, otherPayer]] = await Promise.all([twoCustomers(), twoCustomers()]);
  const [{ id }] = await Promise.all([
    ask(requester, payer),
    ask(requester, payer),
    ask(other, payer),
    ask(requester, otherPayer),
  ]);
  await atOnce(2, () => payer.call('blockRequester', { id }));
  expect([await statuses(payer), await statuses(otherPayer)]).toEqual([
    ['declined', 'declined', 'pending'],
    ['pending'],
  ]);
  expect(await ask(requester, payer)).toEqual({ errorCode: 'REQUESTER_BLOCKED' });
  expect((await ask(requester, otherPayer)).status).toBe('pending');

  const { items } = await payer.call('listBlockedRequesters');
  expect(items).toMatchObject([{ name: 'Aïssatou Bâ', institution: 'Banque du Fleuve' }]);
  await payer.call('unblockRequester', { id: items[0].id });
  expect((await ask(requester, payer)).status).toBe('pending');
});

test('a blocked requester at another bank is refused as unknown, also under another name', async () => {
  const [payer, { party }] = [await bank.customer(), bank.outsider()];
  const first = await arrive(payer, party);
  await payer.call('blockRequester', { id: (await listed(payer, 'received'))[0].id });
  const second = await arrive(payer, { ...party, name: 'Someone Else', alias: randomUUID() });
  expect(await refusalsOf(first, second)).toEqual(['unknown_sender', 'unknown_sender']);
  expect(await statuses(payer)).toEqual(['declined']);
});
