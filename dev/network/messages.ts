import { randomUUID } from 'node:crypto';
import type { z } from 'zod';

export type Fields = Record<string, string | undefined>;

/** Takes one message from the bank, or gives the reasons for which the network refuses it. */
export type Handler = (body: unknown) => string[];

export type Faults = (string | false | undefined)[];

/** `take` gets only a message that fits the schema and in which `check` finds no fault. */
export function handler<Schema extends z.ZodType>(
  schema: Schema,
  take: (body: z.output<Schema>) => unknown,
  check: (body: z.output<Schema>) => Faults = () => [],
): Handler {
  return (body) => {
    const { data, error } = schema.safeParse(body);
    if (error) return error.issues.map(({ path, message }) => [...path, message].join(': '));
    const faults = check(data).filter((fault) => typeof fault === 'string');
    if (faults.length === 0) take(data);
    return faults;
  };
}

export const randomText = (length: number): string => randomUUID().replaceAll('-', '').slice(-length);

export const newMessageId = (): string => `MPIUMOA${randomText(28)}`;

export const newEndToEndId = (memberCode: string, now: Date): string =>
  `E${memberCode}${now.toISOString().replace(/\D/g, '').slice(0, 14)}${randomText(14).toUpperCase()}`;
