import { ibanAt, ownInstitution } from '@kinkeli/dev/network/directory';
import { signIn, type Link } from '@kinkeli/dev/server/client';
import type { Inbox } from '@kinkeli/dev/server/inbox';
import { devSettings } from '@kinkeli/dev/server/settings';
import { registerCustomers, type CustomerRecord } from '@kinkeli/server/accounts/register';
import type { Store } from '@kinkeli/server/context';
import { openPool } from '@kinkeli/server/database/connect';
import { migrateDatabase } from '@kinkeli/server/database/migrate';
import { DEFAULT_QUOTAS, type Settings } from '@kinkeli/server/settings';
import { temporaryDatabase } from '@kinkeli/server/test/database';

const PHONE_PREFIXES = { SN: '+22177800', BJ: '+229019680', CI: '+225070180' };
const NO_QUOTA = { count: 1_000_000, seconds: 60 };

const ibanOf = (country, customer: number, account: number) => ibanAt(ownInstitution(country), customer * 10 + account);

/** These customers do in a minute what real ones do in months. */
export const SETTINGS: Settings = {
  ...devSettings('https://bank.example'),
  // The first accounts of the first three customers.
  availabilityAccounts: Object.keys(PHONE_PREFIXES).map((country, index) => ibanOf(country, index + 1, 0)),
  // The model reads them all at the end, which in a long run is years later.
  notificationDays: 36_500,
  quotas: Object.fromEntries(Object.keys(DEFAULT_QUOTAS).map((name) => [name, NO_QUOTA])),
};

export async function createBankDatabase() {
  const { url, drop } = await temporaryDatabase();
  const pool = openPool(url, 3);
  await migrateDatabase(pool);
  return { url, pool, drop: () => pool.end().then(drop) };
}

interface Bank {
  store: Store;
  link: Link;
  inbox: Inbox;
}

/** Registers the customer with this number, with an account for each balance, and signs them in. */
export async function enrol({ store, link, inbox }: Bank, number: number, balances: number[], country = 'SN') {
  const record: CustomerRecord = {
    customerNo: `C${number}`,
    name: `Customer ${number}${number % 20 ? '' : ' Whose Name Is Longer Than The Network Takes'}`,
    birthDate: '1987-05-21',
    phone: PHONE_PREFIXES[country] + String(number).padStart(4, '0'),
    email: null,
    country,
    city: 'Capital',
    sex: number % 3 ? 'F' : 'M',
    nationality: number % 4 ? country : 'GH',
    birthplace: 'Home town',
    birthCountry: number % 5 ? country : 'FR',
    idKind: number % 2 ? 'passport' : 'national_id',
    idNumber: `ID${number}`,
    accounts: balances.map((openingBalance, index) => ({
      iban: ibanOf(country, number, index),
      label: '',
      type: index ? 'savings' : 'current',
      openedOn: '2021-08-09',
      openingBalance,
    })),
  };
  await registerCustomers(store, [record]);
  const addDevice = () => signIn(link, { ...record, pin: '402917' }, inbox.codeFor);
  const device = await addDevice();
  const { items: accounts } = await device.call('listAccounts', {});
  return { ...record, ...device, record, accounts, addDevice };
}

export type Customer = Awaited<ReturnType<typeof enrol>>;
