import { expect, test } from 'vitest';
import { strayFiles } from './sources';

const RELEASE = [
  '/mobile/index.ts',
  '/mobile/src/device/index.ts',
  '/core/src/qr.ts',
  '/node_modules/expo/src/dev/a.ts',
];

test('stand-ins, tests and the server are stray, and nothing else is', () => {
  const strays = [
    '/dev/app/phone.ts',
    '/test/e2e/a.ts',
    '/mobile/test/phone.ts',
    '/core/src/qr.test.ts',
    '/server/src/a.ts',
  ];
  expect(strayFiles([...RELEASE, ...strays])).toEqual(strays);
});

test('a source map with other paths does not pass', () => {
  expect(() => strayFiles(['/index.ts', '/../dev/app/phone.ts'])).toThrow('does not list');
});
