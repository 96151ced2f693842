import { ibanOf } from '@kinkeli/core';
import { emptyTables } from '@kinkeli/dev/server/database';
import { setUpBank } from '@kinkeli/server/test/bank';
import { beforeEach } from 'vitest';
import { fileOf, operatorOf } from './operator';

export const HEADINGS = {
  customerNo: ['Customer number', 'N° client'],
  name: ['Name', 'Nom complet'],
  birthDate: ['Birth date', 'Date de naissance'],
  phone: ['Phone', 'Téléphone'],
  email: ['E-mail', 'Courriel'],
  country: ['Country', 'Pays'],
  city: ['City', 'Ville'],
  idKind: ['ID type', 'Type de pièce'],
  idNumber: ['ID number', 'Numéro de pièce'],
  iban: ['IBAN', 'IBAN'],
  type: ['Account type', 'Type de compte'],
  openedOn: ['Opening date', 'Date d’ouverture'],
  balance: ['Opening balance', 'Solde initial (F CFA)'],
};
export const FIELDS = Object.keys(HEADINGS);

export const iban = (number, code = 'SN700') => ibanOf('SN', code + String(number).padStart(19, '0'));

/** In the form in which it is stored. */
export const row = (number, fields = {}) => ({
  customerNo: `C${number}`,
  name: 'Aïssatou Bâ',
  birthDate: '1991-07-03',
  phone: `+22177${String(number).padStart(7, '0')}`,
  email: `c${number}@mail.example`,
  country: 'SN',
  city: 'Thiès',
  idKind: 'national_id',
  idNumber: '2619199104417',
  iban: iban(number),
  type: 'savings',
  openedOn: '2020-06-01',
  balance: 1_250_000,
  ...fields,
});

export const csv = (...rows) =>
  [FIELDS.map((field) => HEADINGS[field][0]), ...rows.map((one) => Object.values(one))]
    .map((cells) => cells.join())
    .join('\n');
/** A bank that is emptied before each test, and its operator. */
export function setUpImport() {
  const bank = setUpBank();
  const admin = operatorOf(bank, { MEMBER_CODES: 'SNB700,BJB700', SUDO_USER: 'mariam' });
  const load = (content, ...options) => admin('import', fileOf(content), ...options);
  const faultsOf = (content, ...options) =>
    load(content, ...options).then(
      () => [],
      (error) => error.points,
    );
  const stored = () =>
    bank.query(`
    select customer_no as "customerNo", name, birth_date::text as "birthDate", phone, email, country, city,
      id_kind as "idKind", id_number as "idNumber", iban, type, opened_on::text as "openedOn", balance::float8
    from users join accounts on user_id = users.id order by customer_no, is_default desc`);
  const empty = () => emptyTables(bank.context.pool);

  beforeEach(() => bank.idle().then(empty));

  return { bank, admin, load, faultsOf, stored };
}
