import { DAY, MINUTE } from '@kinkeli/core';
import { sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Store } from '../../context';
import { inSnapshot, openDatabase, WHOLE_TABLE_PLANS } from '../../database/connect';
import { acknowledgements } from '../../store/tables/review';
import { before } from '../../support/time';
import { directoryLists } from '../directory-review';
import type { Line } from '../terminal';
import type { List } from './list';
import { noticeLists } from './notices';
import { fraudRecalls } from './recalls';
import { fraudList, transferLists } from './transfers';

export interface ReviewOptions {
  minutes: number;
  days: number;
}

/**
 * It comes from what the line says, so a warning that comes again, or a refusal that changes, is a new line.
 * Its count is left out, since that also falls as notices age.
 */
const idOf = (title: string, line: Line): string =>
  createHash('sha256')
    .update(JSON.stringify([title, { ...line, Times: null }]))
    .digest('hex')
    .slice(0, 12);

/** Every list, less what has been acknowledged. A line that can be has an `Id`. */
export async function readLists({ pool, clock }: Store, { minutes, days }: ReviewOptions): Promise<List[]> {
  const window = { from: before(clock.now(), days * DAY), until: before(clock.now(), minutes * MINUTE) };
  const found = [
    ...(await inSnapshot(pool, async (tx) => [
      ...(await transferLists(tx, window)),
      ...(await noticeLists(tx, window)),
      await fraudRecalls(tx, window),
      await fraudList(tx, window),
    ])),
    ...(await inSnapshot(pool, (tx) => directoryLists(tx, window), WHOLE_TABLE_PLANS)),
  ];
  const lists = found.map((list): List =>
    list.needs === 'acknowledgement'
      ? { ...list, lines: list.lines.map((line) => ({ Id: idOf(list.title, line), ...line })) }
      : list,
  );
  const ids = lists.flatMap(({ lines }) => lines.flatMap((line) => line.Id ?? []));
  const rows = await openDatabase(pool)
    .select()
    .from(acknowledgements)
    .where(sql`${acknowledgements.id} = any(${sql.param(ids)})`);
  const acknowledged = new Set<unknown>(rows.map(({ id }) => id));
  return lists.map((list) => ({ ...list, lines: list.lines.filter((line) => !acknowledged.has(line.Id)) }));
}
