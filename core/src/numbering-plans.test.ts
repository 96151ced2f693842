import fc from 'fast-check';
import { isValidPhoneNumber, Metadata } from 'libphonenumber-js/mobile';
import { expect, test } from 'vitest';
import { CALLING_CODES, COUNTRIES } from './countries';
import { parsePhone } from './phone';

test("the numbering plans are the installed library's", async () => {
  const patternOf = (country) => new Metadata().selectNumberingPlan(country).numberingPlan.type('MOBILE').pattern();
  await expect(`// The zone's patterns in libphonenumber-js's metadata, which comes from Google's libphonenumber (Apache 2.0).
// Written by \`npx vitest run numbering-plans --update\`.
import type { Country } from './countries';

export const MOBILE_NUMBERS: Record<Country, RegExp> = {
${COUNTRIES.map((country) => `  ${country}: /^(?:${patternOf(country)})$/,`).join('\n')}
};
`).toMatchFileSnapshot('./numbering-plans.ts');
});

const agreesWithLibrary = (number) => parsePhone(number).ok === isValidPhoneNumber(number);

test('a number of the zone is valid exactly when the library says so', () => {
  const digits = fc.stringMatching(/^(0[157]|7|9[56])?\d{7,8}$/);
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(CALLING_CODES)), digits, (code, national) =>
      agreesWithLibrary(`+${code}${national}`),
    ),
    { numRuns: 2000 },
  );
});

test.each(Object.values(CALLING_CODES))('and so is every start of three digits after +%s, at each length', (code) => {
  const starts = Array.from({ length: 1000 }, (_, start) => String(start).padStart(3, '0'));
  const numbers = starts.flatMap((start) => [7, 8, 9, 10].map((length) => `+${code}${start.padEnd(length, '9')}`));
  expect(numbers.filter((number) => !agreesWithLibrary(number))).toEqual([]);
});
