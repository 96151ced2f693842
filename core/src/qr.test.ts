import { assert, constantFrom, integer, nat, option, pre, property, record, string, uuid } from 'fast-check';
import { expect, test } from 'vitest';
import { merchantCode, tlv, withChecksum } from '../test/qr-codes';
import { COUNTRIES, decodeQr, encodeQr } from '.';

const personalCodes = record({
  address: uuid(),
  country: constantFrom(...COUNTRIES),
  amount: option(integer({ min: 1, max: 99_000_000 }), { nil: undefined }),
});
const unsupported = { ok: false, error: 'QR_UNSUPPORTED' };

test("a personal code has the central bank's tags, in their order", () => {
  const address = '5b2e8f10-77c4-4d9a-9e35-0a1b2c3d4e5f';
  expect(encodeQr({ address, country: 'NE', amount: 750 })).toBe(
    withChecksum(`00020136560012int.bceao.pi0136${address}52040000530395254037505802NE5901X6001X62071103731`),
  );
});

test('decoding inverts encoding', () => {
  assert(
    property(
      personalCodes,
      (code) => void expect(decodeQr(encodeQr(code))).toEqual({ ok: true, value: { ...code, channel: '731' } }),
    ),
  );
});

test('any one character before the checksum, changed to another ASCII one, is refused', () => {
  assert(
    property(personalCodes, nat(), integer({ min: 0, max: 127 }), (code, position, character) => {
      const raw = encodeQr(code);
      const at = position % (raw.length - 4);
      pre(raw.charCodeAt(at) !== character);
      expect(decodeQr(raw.slice(0, at) + String.fromCharCode(character) + raw.slice(at + 1))).toEqual(unsupported);
    }),
    { numRuns: 3000 },
  );
});

test('no string makes the decoder throw, with a good checksum or without', () => {
  const anyUnit = integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit));
  assert(
    property(string({ unit: anyUnit }), string({ unit: constantFrom(...'0123456') }), (text, digits) => {
      for (const raw of [text, withChecksum(text), withChecksum(`000201${digits}`), text.repeat(500)])
        expect(decodeQr(raw)).toEqual(unsupported);
    }),
  );
});

test.each([
  ['no category, name or city', {}, { channel: '000', country: 'ML' }],
  ['a single sale', { channel: '400', reference: 'A6304B', amount: '1200' }, { reference: 'A6304B', amount: 1200 }],
  ['channel 500 with no reference', { channel: '500' }, { channel: '500' }],
  ['zero decimals', { amount: '1200.00' }, { amount: 1200 }],
  ['a padded amount', { amount: '000001200' }, { amount: 1200 }],
  ['unknown tags', { extra: tlv('AB', 'x'), more: tlv('80', 'y') }, { channel: '000' }],
  [
    'an address that is not hexadecimal',
    { address: 'zzzzzzzz-77c4-4d9a-9e35-0a1b2c3d4eXY' },
    { address: 'zzzzzzzz-77c4-4d9a-9e35-0a1b2c3d4eXY' },
  ],
  ['accents summed as UTF-8', { name: 'Thé 🍵' }, { channel: '000' }],
  ['accents summed by their low bytes', { name: 'Crèmerie', encoding: 'latin1' }, { channel: '000' }],
])('reads a code with %s', (_, fields, value) => {
  expect(decodeQr(merchantCode(fields))).toMatchObject({ ok: true, value });
});

test('reads a checksum in lower case, and a code with blanks around it', () => {
  const raw = merchantCode({});
  expect(decodeQr(` ${raw.slice(0, -4)}${raw.slice(-4).toLowerCase()}\n`)).toEqual(decodeQr(raw));
});

test.each([
  { version: '02' },
  { scheme: 'com.other.pay' },
  { address: '+22370000000' },
  { currency: '978' },
  { currency: undefined },
  { amount: '0' },
  { amount: '' },
  { amount: '12.5' },
  { amount: '1e3' },
  { country: 'GN' },
  { channel: '633' },
  { channel: undefined },
  { channel: '400' },
  { reference: 'R'.repeat(26) },
  { extra: tlv('11', '731') },
  { more: tlv('58', 'ML') },
  { more: '9908' },
])('refuses a code with %o', (fields) => {
  expect(decodeQr(merchantCode(fields))).toEqual(unsupported);
});
