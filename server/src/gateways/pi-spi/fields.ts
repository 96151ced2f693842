import { tidy } from '@kinkeli/core';
import { z } from 'zod';
import { END_TO_END_ID, MEMBER_CODE, MESSAGE_ID } from './identifiers';

/** ISO 20022's longest name, address line or reason. */
const MAX_TEXT_LENGTH = 140;

/** Other institutions' customers write this text, and it is stored and shown: one line, whole characters, bounded. */
const clean = (written: string): string =>
  tidy(written)
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\p{Surrogate}/gu, '');

export const text = z.string().overwrite(clean).min(1);

/** Far above anything that ISO 20022 can carry. */
const MAX_VERBATIM_LENGTH = 2048;

/**
 * Text that a later message has to repeat exactly, and that is never shown. It loses only what neither the network's
 * XML nor PostgreSQL can hold.
 */
export const verbatim = z
  .string()
  .overwrite((written) => written.slice(0, MAX_VERBATIM_LENGTH).replace(/[\0\p{Surrogate}]/gu, ''))
  .min(1);

/** A field that a message can do without. Null, empty or unreadable, it counts as absent. */
export const optional = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

export const endToEndId = z.string().regex(END_TO_END_ID);
export const messageId = z.string().regex(MESSAGE_ID);
export const memberCode = z.string().regex(MEMBER_CODE);

export const francs = z
  .union([z.string().regex(/^\d+(\.0+)?$/), z.number()])
  .transform(Number)
  .pipe(z.int().positive());
