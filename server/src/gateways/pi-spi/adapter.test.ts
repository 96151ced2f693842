import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPiSpi } from './adapter';

const search = (alias) => ({ type: 'findAlias', endToEndId: 'ESNB00120270107120000ABCDEFGHJKLMNP', alias });

async function connectTo(answer) {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push({ path: request.url, port: request.socket.remotePort, ...(await json(request)) });
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const network = createPiSpi({ url: `http://127.0.0.1:${server.address().port}/pi/` });
  onTestFinished(() => server.close().closeAllConnections());
  return { network, received, server };
}

test('an acknowledged message is taken, under the path of the address', async () => {
  const { network, received } = await connectTo((response) => response.end('"OK"'));
  expect(await network.send(search('+221770000001'), 5000)).toBe('taken');
  expect(received).toMatchObject([{ path: '/pi/alias/recherche', alias: '+221770000001' }]);
});

test('connections are used again', async () => {
  const { network, received } = await connectTo((response) => response.end());
  for (let count = 0; count < 10; count++) await network.send(search('a'), 5000);
  expect(new Set(received.map(({ port }) => port)).size).toBeLessThanOrEqual(2);
});

test.each([
  ['an error status', (response) => response.writeHead(503).end()],
  ['a refusal', (response) => response.writeHead(400).end()],
  ['a redirection', (response) => response.writeHead(307, { location: '/again' }).end()],
  ['a cut connection', (response) => response.destroy()],
  ['silence', () => {}],
])('after %s the message may have arrived, and is not sent again', async (_, answer) => {
  const { network, received } = await connectTo(answer);
  expect(await network.send(search('a'), 1500)).toBe('unknown');
  await network.close();
  expect(received).toHaveLength(1);
});

test('a refused connection is unreachable', async () => {
  const { network, server } = await connectTo(() => {});
  await once(server.close(), 'close');
  expect(await network.send(search('a'), 5000)).toBe('unreachable');
});

test('a closed adapter sends nothing', async () => {
  const { network, received } = await connectTo((response) => response.end());
  await network.close();
  expect(await network.send(search('a'), 5000)).toBe('unreachable');
  expect(received).toEqual([]);
});

test('a message still queued at its timeout never leaves, and one about money does not queue behind others', async () => {
  const held = [];
  const { network, received } = await connectTo((response) => held.push(response));
  const busy = Array.from({ length: 64 }, () => network.send(search('early'), 30_000));
  await vi.waitUntil(() => held.length === 64, 20_000);

  expect(await network.send(search('late'), 20)).toBe('unreachable');
  const answer = { ...search(), type: 'answerTransfer', from: 'SNB001', inReplyTo: 'M1', refusal: null };
  busy.push(network.send(answer, 30_000));
  await vi.waitUntil(() => held.length === 65, 20_000);
  held.forEach((response) => response.end());
  await Promise.all([...busy, network.close()]);
  expect(received.map(({ alias }) => alias)).not.toContain('late');
});

test('a message never leaves after the process has stalled past its timeout', async () => {
  const { network, received } = await connectTo((response) => response.end());
  const delivery = network.send(search('a'), 10);
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 30);
  expect(await delivery).toBe('unreachable');
  await network.close();
  expect(received).toEqual([]);
});

test('what the format cannot carry is not sent', async () => {
  const { network, received } = await connectTo((response) => response.end());
  const check = { ...search(''), type: 'checkIban', from: 'SNB001', iban: 'CI93CI0080111301134291200A89' };
  expect(await network.send(check, 5000)).toBe('unsendable');
  expect(received).toEqual([]);
});
