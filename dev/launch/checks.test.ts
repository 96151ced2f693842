import { expect, test } from 'vitest';
import { listen, LOOPBACK } from '../network/listen';
import { checkDatabase, checkPort, lanAddress } from './checks';

test('a taken port is named, with what to do', async () => {
  const { port, close } = await listen(() => {});
  await expect(checkPort(port, LOOPBACK, 'Metro')).rejects.toThrow(`Port ${port}, which Metro needs, is taken. Stop`);
  await close();
  await expect(checkPort(port, LOOPBACK, 'Metro')).resolves.toBeUndefined();
});

test('a database that does not answer is named without its password', async () => {
  const { port, close } = await listen(() => {});
  await close();
  const { message } = await checkDatabase(`postgres://me:hibiscus@${LOOPBACK}:${port}/bank`).catch((error) => error);
  expect(message).toContain(`PostgreSQL at ${LOOPBACK}:${port} does not answer. Start it`);
  expect(message).not.toMatch(/hibiscus|\n/);
});

test.each(['kinkeli_dev', 'localhost:5432/kinkeli_dev', 'postgres://host:port/name'])('%s is not an address', (url) =>
  expect(checkDatabase(url)).rejects.toThrow('DATABASE_URL is not a PostgreSQL address'),
);

test("a phone is given the computer's address on its real network", () => {
  const at = (address, internal = false) => [
    { family: 'IPv6', address: 'fe80::1', internal },
    { family: 'IPv4', address, internal },
  ];
  const unreachable = { lo: at(LOOPBACK, true), docker0: at('172.17.0.1') };
  expect(lanAddress({ ...unreachable, wlan0: at('192.168.1.20') })).toBe('192.168.1.20');
  expect(() => lanAddress(unreachable)).toThrow('on no network');
});
