import { formatIban, groupDigits } from '@kinkeli/core';
import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { csv, FIELDS, HEADINGS, iban, row, setUpImport } from './import-files';
import { fileOf } from './operator';

const { bank, admin, load, faultsOf, stored } = setUpImport();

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
      [{ balance: '-500 CR' }, 'M (Opening balance): "-500 CR" is not an amount'],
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

test("a bank's own export is read, with its overdraft and without its totals", async () => {
  const header =
    'N° client;Nom et prénom(s);Date naissance;Tél. mobile;Email;Pays;Ville;Type pièce;N° pièce;IBAN;Type compte;Date ouv.;Solde au 31/12/2026';
  const line = (number, balance) =>
    Object.values(row(number, { idKind: 'CNI CEDEAO', type: 'Compte chèque', balance })).join(';');
  const printed = await load(
    [
      header,
      line(1, '80 000'),
      'Sous-total Thiès;;;;;;;;;;;;80 000',
      header,
      line(2, '(5 000)'),
      ';TOTAL;;;;;;;;2 comptes;;;75 000',
      ';;;;;;;;;;;;75 000',
    ].join('\n'),
  );
  expect(await stored()).toEqual([
    row(1, { type: 'current', balance: 80_000 }),
    row(2, { type: 'current', balance: -5000 }),
  ]);
  expect(printed).toMatch(/Credited to them +80 000 XOF[^]*Overdrafts of new accounts +5 000 XOF/);
  expect(printed).toContain('Rows left out as totals: 3, 6, 7');
});

test('a row that may be a customer is never left out as a total', async () => {
  const blank = Object.fromEntries(FIELDS.map((field) => [field, '']));
  const total = { ...blank, name: 'Total Sénégal', balance: 900 };
  const doubtful = [
    { customerNo: '1' },
    { iban: iban(5) },
    { phone: '770000005' },
    { email: 'total@mail.example' },
    { name: '' },
  ];
  const faults = await faultsOf(csv(row(1), ...doubtful.map((cells) => ({ ...total, ...cells }))));
  expect([...new Set(faults.map((fault) => fault.split(',')[0]))]).toEqual([3, 4, 5, 6, 7].map((one) => `row ${one}`));
  await load(csv(row(1, { name: 'Total' })));
  expect(await stored()).toEqual([row(1, { name: 'Total' })]);
});

test('a column of debit and credit gives the balances their signs', async () => {
  const file = (...rows) => csv(...rows).replace('\n', ',Sens\n');
  expect(await faultsOf(file(row(1, { balance: -7, side: 'C' })))).toEqual([
    'row 2, column N (Sens): "C" stands beside an overdrawn balance',
  ]);
  await load(
    file(row(1, { balance: 7, side: 'D' }), row(2, { balance: -8, side: 'Débit' }), row(3, { balance: 9, side: 'C' })),
  );
  expect((await stored()).map(({ balance }) => balance)).toEqual([-7, -8, 9]);
});

test('the closest heading wins, and --column overrules it', async () => {
  const other = '+221780000001';
  const file = csv(row(1, { other, kind: 'VIP' }))
    .replace('\n', ',Tél. mobile,Genre\n')
    .replace('City', 'Zone');
  const named = ['--column', 'zone = Ville', '--column', 'Genre='];
  await expect(load(file)).rejects.toThrow(/add --column[^]*no column "City"/);
  expect(await load(file, ...named)).toContain('not read: "Tél. mobile", "Genre"');
  expect(await stored()).toEqual([row(1)]);
  await load(file, ...named, '--column', 'Tél. mobile=Phone');
  expect(await stored()).toEqual([row(1, { phone: other })]);
  expect(await faultsOf(file, ...named, '--column', 'GSM=Phone')).toEqual(['no column is headed "GSM"']);
  await expect(load(file, '--column', 'City=Zone')).rejects.toThrow('then one of: Customer number, Name');
});

test('a dry run lists each change, and writes nothing', async () => {
  await load(csv(row(1), row(2)));
  const everything = () =>
    Promise.all(
      ['users', 'accounts', 'entries', 'audit_events', 'outbox'].map((table) => bank.query(`table ${table}`)),
    );
  const before = await everything();
  const file = csv(row(1, { phone: '+221780000001', email: null }), row(2), row(3, { balance: -700 }));
  const lines = (await load(file, '--dry-run')).split('\n');
  expect(lines.slice(0, 3)).toEqual([
    'C1 Aïssatou Bâ: Phone +221770000001 → +221780000001; E-mail c1@mail.example → (none)',
    `C3 Aïssatou Bâ: new customer; new account ${iban(3)} with -700 XOF`,
    'Dry run: nothing was changed. The import would give:',
  ]);
  expect(await everything()).toEqual(before);
  expect(await load(file)).toContain(lines.slice(3).join('\n'));
});

describe('rejected rows', () => {
  const freePath = () => `${fileOf('')}.rejected`;

  test('come with their causes, as text, and can be corrected and imported', async () => {
    const path = freePath();
    const odd = { customerNo: '007', name: '=1+1', balance: -5000 };
    const rows = [row(2, odd), row(2, { ...odd, iban: iban(22) }), row(1)];
    const file = csv({ ...rows[0], openedOn: 'hier' }, ...rows.slice(1));
    await expect(load(file, '--rejected', path)).rejects.toThrow(
      `Nothing was imported. The rejected rows are in ${path}.`,
    );
    expect(await stored()).toEqual([]);
    const rejected = readFileSync(path, 'utf8');
    expect(rejected.split('\n')).toEqual([
      `\ufeffRejected row,Rejected because,${csv()}`,
      expect.stringMatching(
        /^2,"Opening date: ""hier"" is not a date.*",'007,'=1\+1,1991-07-03,'\+221.*,'2619199104417,.*,'-5000$/,
      ),
      expect.stringContaining('3,"row 2, of the same customer, is rejected"'),
      '',
    ]);

    await expect(load(file, '--rejected', path, '--skip-rejected')).rejects.toThrow('Some rows were left out.');
    expect(await stored()).toEqual([row(1)]);
    expect(await load(rejected.replace(',hier', ',1/6/2020'))).not.toContain('not read');
    expect(await stored()).toEqual(rows);
  });

  test('take along both claims to one phone, and whoever was to get a contact of theirs', async () => {
    const known = [row(1), row(2), row(3)];
    await load(csv(...known));
    const path = freePath();
    const taking = (number, giver) => row(number, { phone: row(giver).phone });
    const file = csv(taking(3, 2), taking(2, 1), { ...taking(1, 9), city: '' }, row(4), taking(5, 4), row(6));
    expect(await faultsOf(file, '--skip-rejected', '--rejected', path)).toHaveLength(2);
    expect(await stored()).toEqual([...known, row(6)]);
    expect(readFileSync(path, 'utf8').match(/^\d+/gm)).toEqual(['2', '3', '4', '5', '6']);
  });

  test('overwrite no file, and are not told from the rest after an unclosed quotation mark', async () => {
    const corrected = fileOf('an hour of corrections');
    await expect(load(csv(row(1), row(2, { city: '' })), '--skip-rejected', '--rejected', corrected)).rejects.toThrow(
      'may hold corrections',
    );
    expect(readFileSync(corrected, 'utf8')).toBe('an hour of corrections');
    const path = freePath();
    await expect(
      load(csv(row(1), row(2, { city: '"Thiès' }), row(3)), '--skip-rejected', '--rejected', path),
    ).rejects.toThrow('Nothing was imported.');
    expect([existsSync(path), await stored()]).toEqual([false, []]);
  });
});
