import { formatIban, groupDigits, ibanOf } from '@kinkeli/core';
import { emptyTables } from '@kinkeli/dev/server/database';
import { setUpBank } from '@kinkeli/server/test/bank';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { fileOf, operatorOf } from './operator';

const bank = setUpBank();
const admin = operatorOf(bank, { MEMBER_CODES: 'SNB700,BJB700' });

const HEADINGS = {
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
const FIELDS = Object.keys(HEADINGS);

const iban = (number, code = 'SN700') => ibanOf('SN', code + String(number).padStart(19, '0'));

/** In the form in which it is stored. */
const row = (number, fields = {}) => ({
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

const csv = (...rows) =>
  [FIELDS.map((field) => HEADINGS[field][0]), ...rows.map((one) => Object.values(one))]
    .map((cells) => cells.join())
    .join('\n');
const load = (content) => admin('import', fileOf(content));
const faultsOf = (content) =>
  load(content).then(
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

test('a file reads the same however a spreadsheet saves it', async () => {
  const style = fc.record({
    language: fc.constantFrom(0, 1),
    fields: fc.shuffledSubarray(FIELDS, { minLength: FIELDS.length }),
    delimiter: fc.constantFrom(';', ',', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    mark: fc.constantFrom('', '\ufeff'),
    title: fc.constantFrom([], ['Clients, agence de Thiès; "final"', ''], ['sep=;']),
    gaps: fc.boolean(),
    letterCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    dateMark: fc.constantFrom('/', '.', '-'),
    groupMark: fc.constantFrom(' ', '\u202f', ',', '.'),
    phoneFrom: fc.constantFrom(0, 1, 4),
    balance: fc.integer({ min: 0, max: 2e9 }),
  });
  let number = 0;
  await fc.assert(
    fc.asyncProperty(style, async ({ language, fields, delimiter, balance, ...saved }) => {
      const clean = row(++number, { balance, name: 'Bâ, Aïssatou; dite "Ata"' });
      const dayFirst = (day) => day.split('-').reverse().join(saved.dateMark);
      const cells = {
        ...clean,
        ...(language && { country: 'Sénégal', idKind: 'Carte d’identité', type: 'Épargne' }),
        birthDate: dayFirst(clean.birthDate),
        openedOn: dayFirst(clean.openedOn),
        phone: clean.phone.slice(saved.phoneFrom),
        iban: formatIban(clean.iban),
        idNumber: groupDigits(Number(clean.idNumber)).replaceAll('\u00a0', saved.groupMark),
        balance: groupDigits(balance).replaceAll('\u00a0', saved.groupMark),
      };
      const cased = (text) => text[saved.letterCase]();
      const escape = (text) =>
        text.includes(delimiter) || text.includes('"') ? `"${text.replaceAll('"', '""')}"` : text;
      const line = (textOf) => fields.map((field) => escape(cased(textOf(field)))).join(delimiter);
      const gap = saved.gaps ? ['', line(() => '')] : [];
      const lines = [
        ...saved.title,
        line((field) => HEADINGS[field][language]),
        ...gap,
        line((field) => cells[field]),
        ...gap,
      ];

      await load(saved.mark + lines.join(saved.lineEnd));
      expect(await stored()).toContainEqual({ ...clean, name: cased(clean.name), city: cased(clean.city) });
    }),
    { numRuns: 30 },
  );
});

test('first names in a column of their own are joined on, and a column that is not read is named', async () => {
  const rows = [row(1, { name: 'Bâ', first: 'Aïssatou', branch: 'Sud' }), row(2, { first: 'Aïssatou', branch: '' })];
  expect(await load(csv(...rows).replace('\n', ',Prénom,Agence\n'))).toContain('Columns that were not read: "Agence"');
  expect(await stored()).toEqual([row(1), row(2)]);
});

describe('run again', () => {
  test('it credits nothing twice, also when both run at once', async () => {
    const rows = [row(1, { iban: iban(9) }), row(1, { balance: 0 }), row(2, { email: null })];
    await Promise.all([load(csv(...rows)), load(csv(...rows))]);
    expect(await load(csv(...rows))).toMatch(/New accounts +0\n.* 0 XOF\n +Known accounts.* 3$/m);
    expect(await stored()).toEqual(rows);
  });

  test('it updates contacts and adds accounts, and leaves known balances alone', async () => {
    await load(csv(row(1)));
    const moved = row(1, { phone: '+221780000001', email: null });
    const second = { ...moved, iban: iban(2), balance: 700 };
    expect(await load(csv({ ...moved, balance: 5 }, second))).toMatch(
      /Updated customers +1\n +New accounts +1\n.* 700 XOF/,
    );
    expect(await stored()).toEqual([moved, second]);
    expect(await bank.query(`select note from audit_events where action = 'updateRecord'`)).toEqual([
      { note: 'phone email' },
    ]);
    expect((await bank.signIn(moved)).accounts).toHaveLength(2);
  });

  test('contacts can pass between the customers of one file', async () => {
    await load(csv(row(1), row(2)));
    const withContactsOf = (number, owner) => row(number, { phone: row(owner).phone, email: row(owner).email });
    await load(csv(withContactsOf(1, 2), withContactsOf(2, 1)));
    await load(csv(withContactsOf(3, 2), withContactsOf(1, 3)));
    expect(await stored()).toEqual([withContactsOf(1, 3), withContactsOf(2, 1), withContactsOf(3, 2)]);
  });
});

describe('it imports nothing, and names row and column', () => {
  test('for each cell that cannot be read', async () => {
    const cases = [
      [{ customerNo: '1,07345E+12' }, 'A (Customer number): "1,07345E+12" was rounded by the spreadsheet'],
      [{ customerNo: '10734502.0' }, 'A (Customer number): "10734502.0" ends in zeros that may be decimals'],
      [{ customerNo: 'à venir' }, 'A (Customer number): "à venir" is not a number'],
      [{ name: '' }, 'B (Name): is empty'],
      [{ name: 'AÃ¯ssatou' }, 'B (Name): "AÃ¯ssatou" has garbled letters'],
      [{ birthDate: '07/23/1991' }, 'C (Birth date): "07/23/1991" is not a date: write the day first'],
      [{ birthDate: '23/07/91' }, 'C (Birth date): "23/07/91" needs a year of four digits'],
      [{ birthDate: '23/07/2991' }, 'C (Birth date): "23/07/2991" is in the future'],
      [{ phone: '97230203', country: 'BJ' }, 'D (Phone): "97230203" is an old Benin number'],
      [{ email: '\u001b[2Jawa' }, 'E (E-mail): "[2Jawa" is not an e-mail address'],
      [{ country: 'Ghana' }, 'F (Country): "Ghana" is not one of: BJ, BF'],
      [{ city: '#N/A' }, 'G (City): "#N/A" stands for a missing value'],
      [{ iban: `${iban(1).slice(0, -2)}99` }, 'has wrong check digits'],
      [{ iban: iban(1, 'SN810') }, "is not one of this bank's"],
      [{ openedOn: '1/6/1980' }, `L (Opening date): "1/6/1980" is before the holder's birth`],
      [{ balance: '-500' }, 'M (Opening balance): "-500" is not an amount'],
      [{ balance: '1 250,50' }, 'M (Opening balance): "1 250,50" is not a whole number of francs'],
      [{ balance: '1073450201184' }, 'M (Opening balance): "1073450201184" is too large'],
    ];
    const rows = cases.map(([fields], index) => Object.values(row(index + 10, fields)).map((cell) => `"${cell}"`));
    const faults = await faultsOf(`Clients\n\n${csv(row(1, { city: '"Two\nlines"' }), ...rows)}`);
    expect(faults).toEqual(cases.map(([, fault]) => expect.stringContaining(fault)));
    expect(faults.map((fault) => fault.split(',')[0])).toEqual(cases.map((_, index) => `row ${index + 5}`));
    expect(await stored()).toEqual([]);
  });

  test('for rows at odds with each other', async () => {
    const { phone, email } = row(1);
    expect(
      await faultsOf(csv(row(1), row(1, { iban: iban(2), birthDate: '3/7/1992' }), row(1), row(3, { phone, email }))),
    ).toEqual([
      'row 3, column C (Birth date): differs from row 2, which has the same customer number',
      `row 4, column J (IBAN): ${iban(1)} is also in row 2`,
      `row 5, column D (Phone): ${phone} is also given to customer C1, in row 2`,
      `row 5, column E (E-mail): ${email} is also given to customer C1, in row 2`,
    ]);
  });

  test("for rows at odds with the bank's records", async () => {
    const known = [row(1), row(2), row(3)];
    await load(csv(...known));
    const rows = [
      row(1, { customerNo: 'C9' }),
      row(2, { country: 'BJ' }),
      row(3, { name: 'Omar Sy', birthDate: '1/1/1980' }),
      row(4),
    ];
    expect(await faultsOf(csv(...rows))).toEqual([
      'row 2, column D (Phone): +221770000001 belongs to customer C1',
      'row 2, column E (E-mail): c1@mail.example belongs to customer C1',
      `row 2, column J (IBAN): ${iban(1)} belongs to customer C1`,
      "row 3, column F (Country): customer C2 is in SN, and a customer's country cannot change",
      'row 4, column A (Customer number): C3 is Aïssatou Bâ, who has another name and birth date',
    ]);
    expect(await faultsOf(csv(row(3, { name: 'Omar Sy', idNumber: 'X77', phone: '+221770000077' })))).toEqual([
      'row 2, column A (Customer number): C3 is Aïssatou Bâ, who has another name, ID number and phone',
    ]);
    expect(await stored()).toEqual(known);
  });

  test('for rows whose cells cannot be told apart', async () => {
    expect(await faultsOf(csv(row(1, { balance: '50,000' }), row(2, { city: '"Thiès' }), row(3)))).toEqual([
      'row 2, column N: the row is longer than the header: put quotes around a value that holds ","',
      'row 3, column G (City): a quotation mark is never closed',
    ]);
  });

  test('for a header with a column missing or repeated', async () => {
    expect(await faultsOf(csv(row(1)).replace('E-mail', 'Mobile'))).toEqual([
      'columns D and E each give "Phone"',
      'no column "E-mail" or "Courriel"',
    ]);
  });
});

test('a file that is not UTF-8, has no rows or is not there is refused with that cause', async () => {
  const text = csv(row(1));
  for (const bytes of [
    Buffer.from(text, 'latin1'),
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    Buffer.from(csv(), 'utf16le'),
  ]) {
    await expect(load(bytes)).rejects.toThrow('The file is not UTF-8 text.');
  }
  await expect(load('')).rejects.toThrow('The file has no header');
  await expect(load(csv())).rejects.toThrow('The file has no row under its header.');
  await expect(admin('import', `${fileOf('')}.absent`)).rejects.toThrow('no such file');
});

test('a long import shows progress, and a failure at its very end undoes all of it', async () => {
  const file = fileOf(csv(...Array.from({ length: 5001 }, (_, index) => row(index))));
  await bank.query(`alter table users add constraint not_the_last check (customer_no <> 'C5000')`);
  await expect(admin('import', file)).rejects.toMatchObject({
    printed: 'Wrote 5 000 of 5 001 customers…',
    message: expect.stringContaining('not_the_last'),
  });
  expect(await stored()).toEqual([]);
});

describe('sex, nationality and place of birth', () => {
  const withColumns = (headings, ...rows) =>
    csv(...rows.map(([one, ...cells]) => ({ ...one, more: cells.join() }))).replace('\n', `,${headings}\n`);
  const FRENCH = 'Sexe,Nationalité,Lieu de naissance,Pays de naissance';
  const facts = async () =>
    (await bank.query('select sex, nationality, birthplace, birth_country from users order by customer_no')).map(
      Object.values,
    );

  test('are read as people write them, and never erased', async () => {
    const printed = await load(
      withColumns(
        FRENCH,
        [row(1), 'Féminin', 'Sénégalaise', 'Marseille', 'France'],
        [row(2), 'H', '', 'Inconnu', '-'],
        [row(2, { iban: iban(22) }), '', 'LBN', '', ''],
      ),
    );
    expect(printed).toMatch(/network demands: 1\n.*\n +C2 +Aïssatou Bâ +no +Birthplace, Birth country$/);

    expect(await load(csv(row(1), row(2)))).toMatch(/Updated customers +0/);
    await load(withColumns('Birthplace', [row(1, { city: 'Mbour' }), ''], [row(2), 'Tyr']));
    expect(await facts()).toEqual([
      ['F', 'SN', 'Marseille', 'FR'],
      ['M', 'LB', 'Tyr', null],
    ]);
  });

  test('are not guessed', async () => {
    const file = withColumns(
      'Sex,Nationality',
      [row(1), 'X', 'Congolaise'],
      [row(2), '', ''],
      [row(2, { iban: iban(22) }), 'M', ''],
      [row(2, { iban: iban(23) }), 'F', ''],
    );
    expect(await faultsOf(file)).toEqual([
      expect.stringMatching(/^row 2, .*Sex.* is not one of: M, F$/),
      expect.stringMatching(/^row 2, .*Nationality.* write CD or CG$/),
      expect.stringMatching(/^row 5, .*Sex.* differs from row 4/),
    ]);
  });

  test('that many customers lack make a short list, and a whole one on demand', async () => {
    const named = (printed) => printed.match(/^ +C\d+ /gm).length;
    const printed = await load(csv(...Array.from({ length: 25 }, (_, index) => row(index + 1))));
    expect(printed).toContain('And 5 more');
    expect([printed, await admin('review'), await admin('review', '--all')].map(named)).toEqual([20, 20, 25]);
  });
});
