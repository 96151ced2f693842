import { COUNTRIES } from '@kinkeli/core';
import { bigint, customType, text, timestamp } from 'drizzle-orm/pg-core';

export const francs = () => bigint({ mode: 'number' });

/** In milliseconds, as JavaScript keeps them, so that a cursor made from one is exact. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const country = () => text({ enum: COUNTRIES });

/** The values of one of the contract's enums, in the form that `pgEnum` takes. */
export const valuesOf = <Value extends string>(schema: { options: Value[] }) => schema.options as [Value, ...Value[]];

/** Text that is only ever matched whole. Its index compares bytes, whatever the database's locale. */
export const identifier = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** Some of a table's columns, for a read that is too frequent to carry them all. */
export const columnsOf = <Table, Key extends keyof Table>(
  table: Table,
  keys: readonly Key[],
): Pick<Table, NoInfer<Key>> => Object.fromEntries(keys.map((key) => [key, table[key]])) as Pick<Table, Key>;
