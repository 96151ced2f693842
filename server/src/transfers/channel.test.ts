import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { merchantCode } from '../../../core/test/qr-codes';
import { setUpBank } from '../../test/bank';
import { chooseChannel } from './channel';

const bank = setUpBank();
const position = { latitude: 14.69, longitude: -17.45 };
const channelsOf = (terms, from) =>
  [...'PCBG'].map((typeClient) => chooseChannel(terms, { details: { typeClient } }, from).channel).join(' ');

async function send(payer, to, from?) {
  const state = await payer.confirm(await payer.quote(to, 1000), { position: from });
  await bank.idle();
  return { state, sent: bank.network.sentOf('transfer', state.transfer.reference)[0] };
}

test.each([
  ['633', '633 999 999 999'],
  ['731', '731 999 999 999'],
  ['000', '999 000 000 000'],
  ['400', '999 400 400 999'],
  ['500', '999 500 500 500'],
  ['631', '999 999 999 999'],
])('after a lookup, %s pays a person, a trader, a company and a public body on %s', (channel, expected) => {
  expect(channelsOf({ channel }, position)).toBe(expected);
  expect(channelsOf({ channel }, undefined)).toBe('999 999 999 999');
});

test("a request's channel pays whoever made the request", () => {
  expect(channelsOf({ channel: '500', request: { id: 'R' } }, position)).toBe('500 500 500 500');
});

test('a position is made coarse, goes with the transfer, and leaves its row once it is final', async () => {
  const { state, sent } = await send(await bank.customer(), bank.outsider(), {
    latitude: 14.692778,
    longitude: -17.446667,
  });
  expect(sent).toMatchObject({ channel: '633', position });
  await bank.end(state);
  expect(await bank.query('select routing from transfers where id = $1', [state.transfer.id])).toEqual([
    { routing: null },
  ]);
});

test('a plain order keeps the reference of its code, and neither sends nor stores the position', async () => {
  const address = randomUUID();
  bank.network.directory.set(address, bank.outsider().party);
  const code = { by: 'qr', raw: merchantCode({ address, channel: '000', reference: 'STALL-9' }) };
  const { state, sent } = await send(await bank.customer(), code, position);
  expect(sent).toMatchObject({ channel: '999', reference: 'STALL-9' });
  const stored = await bank.query('select routing from transfers where id = $1', [state.transfer.id]);
  expect(JSON.stringify([sent, stored])).not.toContain('latitude');
});

test('an unsent transfer stored with its natural channel and no position leaves as a plain order', async () => {
  const { state } = await send(await bank.customer(), bank.outsider(), position);
  await bank.query(
    `update transfers set status = 'initiated', due_at = created_at, routing = routing::jsonb - 'position' where id = $1`,
    [state.transfer.id],
  );
  await bank.runDue();
  expect(bank.network.sentOf('transfer', state.transfer.reference)[1]).toMatchObject({ channel: '999' });
});
