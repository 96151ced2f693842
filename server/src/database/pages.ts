import { PAGE_SIZE } from '@kinkeli/core';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** One row more than a page holds tells whether there is another page. */
export const ROWS_PER_READ = PAGE_SIZE + 1;

export function olderThan(table: { createdAt: PgColumn; id: PgColumn }, cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [time, id] = cursor.split('_');
  return sql`(${table.createdAt}, ${table.id}) < (${new Date(Number(time)).toISOString()}, ${id})`;
}

export function toPage<Row extends { createdAt: Date; id: string }, Item>(rows: Row[], present: (row: Row) => Item) {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(present),
    nextCursor: last ? `${last.createdAt.getTime()}_${last.id}` : null,
  };
}
