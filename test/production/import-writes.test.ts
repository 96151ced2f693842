import { HOUR } from '@kinkeli/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { csv, iban, row, setUpImport } from './import-files';

const { bank, load, faultsOf, stored } = setUpImport();

const many = (count, fieldsOf?) => Array.from({ length: count }, (_, index) => row(1000 + index, fieldsOf?.(index)));

/** The commands go by the system's clock. */
async function delivered(after = 0) {
  bank.setTime(Date.now() + after);
  await bank.runDue();
  return bank.messages.splice(0);
}

test('the audit trail says who imported what, and why', async () => {
  await load(csv(row(1)), '--reason', 'going live');
  const events = await bank.query('select action, note, actor from audit_events order by action');
  expect(events.map(Object.values)).toEqual([
    ['addAccount', `${iban(1)} with 1250000 XOF: going live`, 'mariam'],
    ['addCustomer', 'C1: going live', 'mariam'],
    ['import', expect.stringMatching(/^list.csv, SHA-256 [\da-f]{64}: going live$/), 'mariam'],
    ['importFinished', expect.stringContaining('New customers 1; Updated customers 0'), 'mariam'],
  ]);
});

test('the server alerts a phone or e-mail that left the record, once, and no other', async () => {
  await load(csv(row(1), row(2), row(3, { email: null })));
  await bank.query(`update users set language = 'en' where customer_no = 'C2'`);
  const file = csv(row(1, { phone: '+221780000001' }), row(2, { email: null }), row(3, { city: 'Mbour' }));
  await load(file);
  await load(file);
  expect((await delivered()).sort((one, other) => one.to.length - other.to.length)).toMatchObject([
    { to: row(1).phone, text: expect.stringContaining('votre banque a remplacé ce numéro') },
    { to: row(2).email, text: expect.stringContaining('this e-mail address off your record') },
  ]);
  expect(await delivered(HOUR / 2)).toEqual([]);
  expect(
    await bank.query(`select note from audit_events where action = 'removeContact' order by length(note)`),
  ).toEqual([{ note: row(1).phone }, { note: row(2).email }]);
});

describe('an import of several batches', () => {
  async function interrupted(rows, condition) {
    await bank.query(`alter table users add constraint stop check (not (${condition})) not valid`);
    const failure = await load(csv(...rows)).catch((error) => error);
    await bank.query('alter table users drop constraint stop');
    return failure.printed;
  }

  test('changes nothing if its last row is bad, and is finished by running it again if it stops', async () => {
    const rows = many(300);
    expect(await faultsOf(csv(...rows, row(1, { phone: rows[0].phone })))).toHaveLength(1);
    expect(await stored()).toEqual([]);

    expect(await interrupted(rows, `customer_no = 'C1299'`)).toBe(
      'The import stopped after 250 of 300 customers. Run it again to finish it.',
    );
    expect(await load(csv(...rows))).toMatch(/New customers +50\n/);
    expect(await stored()).toEqual(rows);
  });

  test('passes phones round a ring larger than a batch, also if it stops, and spreads their alerts out', async () => {
    const before = many(300);
    await load(csv(...before));
    const shifted = many(300, (index) => ({ phone: before[(index + 1) % 300].phone }));
    expect(await interrupted(shifted, `customer_no = 'C1000'`)).toContain('stopped after 249 of 300');
    await load(csv(...shifted));
    expect(await stored()).toEqual(shifted);
    const alerts = await bank.query('delete from outbox returning "to"');
    expect(alerts.map(({ to }) => to).sort()).toEqual(before.map(({ phone }) => phone));

    expect(await load(csv(...before))).toMatch(/Updated customers +300\n/);
    expect(await bank.query(`select from outbox where due_at > now() + '1 minute'`)).toHaveLength(50);
  });

  test('does not keep the others locked while it waits for one customer', async () => {
    await load(csv(...many(20)));
    const [last, ...others] = (await bank.query('select id from users order by id desc')).map(({ id }) => id);
    const blocker = await bank.context.pool.connect();
    onTestFinished(() => blocker.release(true));
    await blocker.query(`begin; select from users where id = '${last}' for no key update`);

    const moved = many(20, () => ({ city: 'Mbour' }));
    const running = load(csv(...moved));
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await bank.query(waiting)).length > 0, 20_000);
    await bank.query('select from users where id = any($1) order by id for no key update', [others]);
    await blocker.query('commit');
    await running;
    expect(await stored()).toEqual(moved);
  });

  test('is not mixed with another: the second is checked against all that the first wrote', async () => {
    const claiming = (first) =>
      Array.from({ length: 260 }, (_, index) => row(first + index, index === 259 ? { phone: row(1).phone } : {}));
    const faults = await Promise.all([1000, 2000].map((first) => faultsOf(csv(...claiming(first)))));
    expect(faults.flat()).toEqual([expect.stringContaining(`${row(1).phone} belongs to customer`)]);
    expect(await stored()).toHaveLength(260);
  });
});
