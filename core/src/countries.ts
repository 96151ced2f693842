export const COUNTRIES = ['BJ', 'BF', 'CI', 'GW', 'ML', 'NE', 'SN', 'TG'] as const;
export type Country = (typeof COUNTRIES)[number];

export const LANGUAGES = ['fr', 'en', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CALLING_CODES: Record<Country, string> = {
  BJ: '229',
  BF: '226',
  CI: '225',
  GW: '245',
  ML: '223',
  NE: '227',
  SN: '221',
  TG: '228',
};

export const isCountry = (code: string | undefined): code is Country => COUNTRIES.some((country) => country === code);

/** Where an account is held, from a valid IBAN or member code: both start with the country. */
export const countryOf = (ibanOrCode: string): Country => ibanOrCode.slice(0, 2) as Country;
