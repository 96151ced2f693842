import type { Country } from '@kinkeli/core';
import type { Account } from '@kinkeli/core/api';

/** An account holder at another institution, as the network describes them. */
export interface ForeignParty {
  name: string;
  /** The institution's member code. */
  participant: string;
  country: Country;
  /** An IBAN, or a wallet's number. */
  account: string;
  /** The alias by which the network knows them, if it gave one. */
  alias?: string;
  /** The number of their identity document, if the network gave one. */
  idNumber?: string;
  /** Whatever else a later message has to repeat. Only the adapter reads it. */
  details: Record<string, string>;
}

/** A customer of this bank, with one of their accounts. */
export interface OwnParty {
  name: string;
  participant: string;
  country: Country;
  city: string;
  birthDate: string;
  /** These four are null where the bank's record lacks them. The two countries are ISO 3166 alpha-2 codes. */
  sex: 'M' | 'F' | null;
  nationality: string | null;
  birthplace: string | null;
  birthCountry: string | null;
  phone: string;
  /** The network knows only the first two. Nothing of another document is sent. */
  idKind: 'national_id' | 'passport' | 'consular_card' | 'residence_card';
  idNumber: string;
  iban: string;
  accountType: Account['type'];
  openedOn: string;
  paymentAddress: string | null;
}
