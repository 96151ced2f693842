// The zone's patterns in libphonenumber-js's metadata, which comes from Google's libphonenumber (Apache 2.0).
// Written by `npx vitest run numbering-plans --update`.
import type { Country } from './countries';

export const MOBILE_NUMBERS: Record<Country, RegExp> = {
  BJ: /^(?:01(?:2[5-9]|[4-69]\d)\d{6})$/,
  BF: /^(?:(?:0[1-7]|4[4-6]|5[0-8]|[67]\d)\d{6})$/,
  CI: /^(?:0[157]\d{8})$/,
  GW: /^(?:9(?:5\d|6[569]|77)\d{6})$/,
  ML: /^(?:2(?:0(?:01|79)|17\d)\d{4}|(?:5[0-3]|[679]\d|8[2-59])\d{6})$/,
  NE: /^(?:(?:23|7[0467]|[89]\d)\d{6})$/,
  SN: /^(?:7(?:[015-9]\d|21)\d{6})$/,
  TG: /^(?:(?:7[0-389]|9[0-36-9])\d{6})$/,
};
