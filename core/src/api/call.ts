import { z } from 'zod';
import type { EndpointName } from '../endpoints';

export interface CallSchemas {
  summary: string;
  /** The query of a GET, and the body of anything else. */
  input?: z.ZodType;
  output: z.ZodType;
}

export type Calls = Partial<Record<EndpointName, CallSchemas>>;

export const done = z.object({});

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ nextCursor: z.string().nullable() });
