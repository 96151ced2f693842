import { COUNTRIES } from '@kinkeli/core';
import { bigint, text, timestamp } from 'drizzle-orm/pg-core';

export const francs = () => bigint({ mode: 'number' });

/** In milliseconds, as JavaScript keeps them, so that a cursor made from one is exact. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const country = () => text({ enum: COUNTRIES });

/** The values of one of the contract's enums, in the form that `pgEnum` takes. */
export const valuesOf = <Value extends string>(schema: { options: Value[] }) => schema.options as [Value, ...Value[]];
