import fc from 'fast-check';
import { isValidPhoneNumber } from 'libphonenumber-js/mobile';
import world from 'libphonenumber-js/mobile/metadata';
import { expect, test } from 'vitest';
import { CALLING_CODES, COUNTRIES } from './countries';
import { parsePhone } from './phone';

test("the numbering plans are the installed library's", async () => {
  const plans = {
    version: world.version,
    country_calling_codes: Object.fromEntries(COUNTRIES.map((country) => [CALLING_CODES[country], [country]])),
    countries: Object.fromEntries(COUNTRIES.map((country) => [country, world.countries[country]])),
    nonGeographic: {},
  };
  await expect(`// The zone's part of libphonenumber-js's mobile metadata, which comes from Google's libphonenumber (Apache 2.0).
// Written by \`npx vitest run numbering-plans --update\`.
import type { MetadataJson } from 'libphonenumber-js/core';

// prettier-ignore
export const NUMBERING_PLANS: MetadataJson = ${JSON.stringify(plans)};
`).toMatchFileSnapshot('./numbering-plans.ts');
});

test("a number of the zone is valid exactly when the whole world's metadata says so", () => {
  const digits = fc.stringMatching(/^(0[157]|7|9[56])?\d{7,8}$/);
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(CALLING_CODES)), digits, (code, national) => {
      expect(parsePhone(`+${code}${national}`).ok).toBe(isValidPhoneNumber(`+${code}${national}`));
    }),
    { numRuns: 2000 },
  );
});
