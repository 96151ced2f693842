import {
  compact,
  parseAmount,
  parseEmail,
  parseIban,
  parsePhone,
  type Country,
  type ErrorCode,
  type Parsed,
} from '@kinkeli/core';
import type { AccountRecord, CustomerRecord } from '../../accounts/register';
import { wordKey, type Column } from '../../production/spreadsheet';
import { readWorldCountry } from './countries';
import { parseSavedDate } from './dates';

/** One row of the file: an account and its holder. */
export type Values = Required<Omit<CustomerRecord, 'accounts'>> & AccountRecord & { firstName: string };
export type Field = keyof Values;

/** What is wrong with a cell, in words that follow its text. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

type Read<T> = (text: string, country?: Country) => T | Unreadable;

const CAUSES: Partial<Record<ErrorCode, string>> = {
  AMOUNT_INVALID: 'is not an amount of zero francs or more',
  AMOUNT_NOT_WHOLE: 'is not a whole number of francs',
  DATE_INVALID: 'is not a date: write the day first, as in 31/12/1990',
  DATE_SHORT_YEAR: 'needs a year of four digits',
  EMAIL_INVALID: 'is not an e-mail address',
  IBAN_COUNTRY: 'is not an IBAN of a UEMOA country',
  IBAN_LENGTH: 'does not have the 28 characters of an IBAN',
  IBAN_CHECK_DIGITS: 'has wrong check digits',
  PHONE_INVALID: 'is not a mobile number: write it whole, as in +221 77 123 45 67',
  PHONE_NEEDS_COUNTRY: 'cannot be read without a country',
  PHONE_OUTSIDE_ZONE: 'is not a number of a UEMOA country',
  PHONE_OLD_BENIN: 'is an old Benin number: they now start with 01',
  PHONE_OLD_IVORIAN: 'is an old Ivorian number: they now have 10 digits',
};

/** Above this, a balance is more likely an account number, and sums of such would lose francs. */
const LARGEST_BALANCE = 1e12;

const typed =
  <T>(parse: (text: string, country?: Country) => Parsed<T>): Read<T> =>
  (text, country) => {
    const parsed = parse(text, country);
    return parsed.ok ? parsed.value : new Unreadable(CAUSES[parsed.error] ?? 'holds characters that it cannot have');
  };

const upTo = (length: number) => (text: string) =>
  text.length > length ? new Unreadable(`is longer than ${length} characters`) : text;

/** A spreadsheet may have written it as a quantity, with groups and decimals. */
function identifier(text: string): string | Unreadable {
  if (/^[\d ]+\.0+$/.test(text)) return new Unreadable('ends in zeros that may be decimals: write it without the dot');
  const quantity = text.includes(',') && parseAmount(text);
  const number = quantity && quantity.ok && !text.startsWith('0') ? String(quantity.value) : compact(text);
  return /^(?=.*\d)[A-Z\d/_]{1,35}$/.test(number)
    ? number
    : new Unreadable('is not a number of up to 35 digits and letters');
}

function oneOf<T extends string>(spellings: Record<T, string[]>): Read<T> {
  const listed = Object.entries(spellings) as [T, string[]][];
  const byKey = new Map(listed.flatMap(([value, words]) => words.map((word) => [wordKey(word), value])));
  const unknown = new Unreadable(`is not one of: ${listed.map(([, words]) => words[0]).join(', ')}`);
  return (text) => byKey.get(wordKey(text)) ?? unknown;
}

function worldCountry(text: string): string | Unreadable {
  const read = readWorldCountry(text);
  return 'code' in read ? read.code : new Unreadable(read.cause);
}

const NOT_KNOWN = new Set(['inconnu', 'inconnue', 'non renseigné', 'non renseignée', 'ND', 'unknown'].map(wordKey));

/** A fact that a record may lack. A dash or an "unknown" in its cell must not reach the network as the fact. */
const civilStatus = <T>(headings: Column['headings'], read: Read<T>) => ({
  headings,
  mayBeAbsent: true as const,
  read: (text: string) => (!/[\p{L}\d]/u.test(text) || NOT_KNOWN.has(wordKey(text)) ? null : read(text)),
  ifEmpty: null,
});

/** The country comes before the phone number, which it helps to read. A cell with no `ifEmpty` must be filled. */
export const COLUMNS: { [Key in Field]: Column & { read: Read<Values[Key]>; ifEmpty?: Values[Key] } } = {
  customerNo: {
    headings: ['Customer number', 'Numéro client', 'Numéro de client', 'Customer ID', 'Code client'],
    read: identifier,
  },
  name: {
    headings: ['Name', 'Nom', 'Full name', 'Nom complet', 'Customer name', 'Nom du client', 'Last name', 'Surname'],
    read: upTo(90),
  },
  firstName: { headings: ['First name', 'Prénom', 'Prénoms'], mayBeAbsent: true, read: upTo(49), ifEmpty: '' },
  birthDate: { headings: ['Birth date', 'Date de naissance', 'Date of birth'], read: typed(parseSavedDate) },
  country: {
    headings: ['Country', 'Pays'],
    read: oneOf<Country>({
      BJ: ['BJ', 'Bénin'],
      BF: ['BF', 'Burkina Faso', 'Burkina'],
      CI: ['CI', "Côte d'Ivoire", 'Ivory Coast'],
      GW: ['GW', 'Guinée-Bissau', 'Guinea-Bissau', 'Guiné-Bissau'],
      ML: ['ML', 'Mali'],
      NE: ['NE', 'Niger'],
      SN: ['SN', 'Sénégal'],
      TG: ['TG', 'Togo'],
    }),
  },
  phone: {
    headings: ['Phone', 'Téléphone', 'Phone number', 'Numéro de téléphone', 'Mobile', 'Tél.'],
    read: typed(parsePhone),
  },
  email: {
    headings: ['E-mail', 'Courriel', 'E-mail address', 'Adresse e-mail'],
    read: typed(parseEmail),
    ifEmpty: null,
  },
  city: { headings: ['City', 'Ville'], read: upTo(140) },
  idKind: {
    headings: ['ID type', 'Type de pièce', 'ID kind', "Type de pièce d'identité"],
    read: oneOf({
      national_id: ['national ID', 'ID card', 'CNI', "carte d'identité", "carte nationale d'identité"],
      passport: ['passport', 'passeport'],
    }),
  },
  idNumber: { headings: ['ID number', 'Numéro de pièce', "Numéro de pièce d'identité"], read: identifier },
  sex: civilStatus(
    ['Sex', 'Sexe', 'Gender', 'Genre'],
    oneOf({
      M: ['M', 'H', 'homme', 'masculin', 'male', 'man', 'monsieur', 'Mr', '1'],
      F: ['F', 'femme', 'féminin', 'female', 'woman', 'madame', 'Mme', 'Mlle', 'Mrs', 'Ms', '2'],
    }),
  ),
  nationality: civilStatus(['Nationality', 'Nationalité', 'Citizenship', 'Pays de nationalité'], worldCountry),
  birthplace: civilStatus(
    ['Birthplace', 'Lieu de naissance', 'Place of birth', 'Ville de naissance', 'Birth city', 'City of birth'],
    upTo(140),
  ),
  birthCountry: civilStatus(['Birth country', 'Pays de naissance', 'Country of birth'], worldCountry),
  iban: { headings: ['IBAN'], read: typed(parseIban) },
  type: {
    headings: ['Account type', 'Type de compte'],
    read: oneOf({
      current: ['current', 'courant', 'current account', 'compte courant'],
      savings: ['savings', 'épargne', 'savings account', 'compte épargne', "compte d'épargne"],
      wallet: ['wallet', 'portefeuille'],
    }),
  },
  label: {
    headings: ['Label', 'Libellé', 'Account label', 'Libellé du compte'],
    mayBeAbsent: true,
    read: upTo(60),
    ifEmpty: '',
  },
  openedOn: { headings: ['Opening date', "Date d'ouverture", 'Opened on'], read: typed(parseSavedDate) },
  openingBalance: {
    headings: ['Opening balance', 'Solde initial', "Solde d'ouverture", 'Balance', 'Solde'],
    read(text) {
      const francs = typed(parseAmount)(text);
      return typeof francs === 'number' && francs > LARGEST_BALANCE ? new Unreadable('is too large a balance') : francs;
    },
  },
};
