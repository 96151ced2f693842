import type { Database } from '../database/connect';
import type { RowsWrite } from '../database/statements';
import { readTogether, writeTogether, type RowsRead } from '../database/together';
import { awaitAll } from '../support/await-all';
import { TRACKED, type LoadedTables, type RowsToLock } from './tracked-tables';

// Each function sends all its statements in one round trip, and they run in order. Only the first failure has the
// cause: the statements after it say that the transaction is aborted.

const NAMES = Object.keys(TRACKED) as (keyof LoadedTables)[];
const READS = NAMES.flatMap((name): (RowsRead & { lock?: true })[] => TRACKED[name].reads);

function idsByRead(toLock: RowsToLock[]): Record<string, string[]> {
  const ids: Record<string, string[]> = {};
  for (const rows of toLock) {
    for (const [name, listed = []] of Object.entries(rows))
      for (const id of listed) if (id) (ids[name] ??= []).push(id);
  }
  return ids;
}

export async function lockAndLoad(tx: Database, toLock: RowsToLock[]): Promise<LoadedTables> {
  const ids = idsByRead(toLock);
  const wanted = READS.filter(({ name }) => ids[name]);
  // A statement sees what was committed before it began, so each lock is taken in one of its own, ahead of the rest.
  const statements = [
    ...wanted.filter(({ lock }) => lock).map((read) => [read]),
    wanted.filter(({ lock }) => !lock),
  ].filter((reads) => reads.length > 0);
  const found = (await awaitAll(statements.map((reads) => readTogether(tx, reads, ids)))).flat();
  const rowsOf = new Map(statements.flat().map(({ name }, index) => [name, found[index]]));

  const tables = NAMES.map((name) => {
    const { hold, reads } = TRACKED[name];
    return [name, hold(reads.flatMap((read) => rowsOf.get(read.name) ?? []))];
  });
  return Object.fromEntries(tables) as LoadedTables;
}

/** Saves what was added or changed since the last save, and signals the topics. */
export async function save(tx: Database, tables: LoadedTables, topics?: string[]): Promise<void> {
  const statements = [];
  let writes = new Map<RowsWrite, object[]>();
  for (const name of NAMES) {
    const { saveChanged, saveAdded } = TRACKED[name];
    const { changed, added } = tables[name];
    if (saveChanged && changed.size > 0) writes.set(saveChanged, [...changed]);
    // A change may free a unique value that a new row takes, so the new row waits for the next statement. So does the
    // bulk of a payment's rows, which is then serialised while PostgreSQL is already writing the first ones.
    if (added.size > 0 && (changed.size > 0 || name === 'transfers')) {
      statements.push(writeTogether(tx, writes));
      writes = new Map();
    }
    if (added.size > 0) writes.set(saveAdded, [...added]);
    changed.clear();
    added.clear();
  }
  await awaitAll([...statements, writeTogether(tx, writes, topics)]);
}
