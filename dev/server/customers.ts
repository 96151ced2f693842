// The dev app imports this file, so it holds plain data and nothing from Node. Every person in it is made up.
import type { Country, Language } from '@kinkeli/core';
import type { Account, Alias } from '@kinkeli/core/api';
import { ibanAt, ownInstitution } from '../network/directory';

/** `balance` is what the account holds after a reset, its history included. */
export type TestAccount = Pick<Account, 'label' | 'type' | 'iban' | 'balance'>;

export interface TestCustomer {
  customerNo: string;
  name: string;
  birthDate: string;
  birthplace: string;
  sex: 'M' | 'F';
  phone: string;
  email: string | null;
  country: Country;
  city: string;
  language: Language;
  /** Null for someone who has never signed in. */
  pin: string | null;
  /** The first is the default, and has the aliases. */
  accounts: readonly [TestAccount, ...TestAccount[]];
  aliases: readonly Pick<Alias, 'type' | 'value'>[];
  /** What this login is good for. */
  note: string;
}

const iban = (country: Country, account: number) => ibanAt(ownInstitution(country), account);

export const CUSTOMERS = {
  awa: {
    customerNo: '10482731',
    name: 'Awa Diop',
    birthDate: '1991-04-17',
    birthplace: 'Rufisque',
    sex: 'F',
    phone: '+221771230101',
    email: 'awa.diop@example.com',
    country: 'SN',
    city: 'Dakar',
    language: 'fr',
    pin: '258036',
    accounts: [
      { label: '', type: 'current', iban: iban('SN', 1048273104417), balance: 50_000 },
      { label: '', type: 'savings', iban: iban('SN', 1048273128652), balance: 425_000 },
    ],
    aliases: [
      { type: 'phone', value: '+221771230101' },
      { type: 'custom', value: 'awa.diop' },
    ],
    note: 'Two accounts and a few beneficiaries. Start here',
  },
  moussa: {
    customerNo: '10395264',
    name: 'Moussa Ndiaye',
    birthDate: '1984-11-02',
    birthplace: 'Tivaouane',
    sex: 'M',
    phone: '+221771230102',
    email: 'moussa.ndiaye@example.com',
    country: 'SN',
    city: 'Thiès',
    language: 'fr',
    pin: '147085',
    accounts: [{ label: 'Atelier Ndiaye', type: 'current', iban: iban('SN', 1039526407930), balance: 1_284_500 }],
    aliases: [
      { type: 'phone', value: '+221771230102' },
      { type: 'email', value: 'moussa.ndiaye@example.com' },
      { type: 'custom', value: 'atelier.ndiaye' },
    ],
    note: 'A tailor with four months of history, requests and a scheduled payment',
  },
  senami: {
    customerNo: '20718845',
    name: 'Sènami Dossou',
    birthDate: '1996-07-23',
    birthplace: 'Ouidah',
    sex: 'F',
    phone: '+2290196230103',
    email: null,
    country: 'BJ',
    city: 'Cotonou',
    language: 'fr',
    pin: '369025',
    accounts: [{ label: '', type: 'current', iban: iban('BJ', 2071884501268), balance: 310_000 }],
    aliases: [{ type: 'phone', value: '+2290196230103' }],
    note: 'In Benin, an hour ahead of UTC, with no e-mail address',
  },
  maria: {
    customerNo: '40263917',
    name: 'Maria da Conceição Nhaga Lopes Correia',
    birthDate: '1978-02-09',
    birthplace: 'Bafatá',
    sex: 'F',
    phone: '+245955230104',
    email: 'maria.correia@example.com',
    country: 'GW',
    city: 'Bissau',
    language: 'pt',
    pin: '741963',
    accounts: [
      {
        label: 'Exportação de castanha de caju',
        type: 'current',
        iban: iban('GW', 4026391703581),
        balance: 12_750_000,
      },
      { label: '', type: 'wallet', iban: iban('GW', 4026391735094), balance: 75_000 },
    ],
    aliases: [{ type: 'phone', value: '+245955230104' }],
    note: 'A long name, and enough money to reach the limits',
  },
  idrissa: {
    customerNo: '30957402',
    name: 'Idrissa Coulibaly',
    birthDate: '2001-09-30',
    birthplace: 'Ferkessédougou',
    sex: 'M',
    phone: '+2250701230105',
    email: 'idrissa.coulibaly@example.com',
    country: 'CI',
    city: 'Korhogo',
    language: 'fr',
    pin: '852047',
    accounts: [{ label: '', type: 'current', iban: iban('CI', 3095740206743), balance: 0 }],
    aliases: [],
    note: 'An empty account with no transactions and no alias',
  },
  fatou: {
    customerNo: '10561198',
    name: 'Fatou Sarr',
    birthDate: '1999-03-05',
    birthplace: 'Podor',
    sex: 'F',
    phone: '+221771230106',
    email: 'fatou.sarr@example.com',
    country: 'SN',
    city: 'Saint-Louis',
    language: 'fr',
    pin: null,
    accounts: [{ label: '', type: 'current', iban: iban('SN', 1056119802375), balance: 120_000 }],
    aliases: [],
    note: 'Has never signed in: needs her customer number and birth date',
  },
} as const satisfies Record<string, TestCustomer>;

export type CustomerKey = keyof typeof CUSTOMERS;
