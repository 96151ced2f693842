import { z } from 'zod';
import { REPEATS } from '../calendar';
import { COUNTRIES, LANGUAGES } from '../countries';
import { MAX_WAIT_SECONDS } from '../endpoints';
import { ERROR_CODES, type Refusal } from '../errors';
import { coarsen } from '../position';

/** Text that can be stored: no NUL, and no half of a surrogate pair. */
export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !value.includes('\0') && !/\p{Surrogate}/u.test(value));

export const id = z.guid().lowercase();
export const instant = z.iso.datetime();
export const day = z.iso.date().regex(/^(19|2\d)/);
export const francs = z.int();
export const country = z.enum(COUNTRIES);
export const language = z.enum(LANGUAGES);
export const repeat = z.enum(REPEATS);
export const errorCode = z.enum(ERROR_CODES).meta({ id: 'ErrorCode' });
export const sixDigits = z.string().regex(/^\d{6}$/);
export const bytes32 = z.string().regex(/^[0-9a-f]{64}$/);
export const token = z.string().regex(/^[\w.-]{1,200}$/);
export const sequence = z.int32().min(0);
export const cursor = z
  .string()
  .regex(/^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  .describe('The `nextCursor` of the page before.');
export const wait = z.coerce.number().int().min(0).max(MAX_WAIT_SECONDS).describe('Seconds to wait for news.');

export const position = z.object({
  latitude: z.number().min(-90).max(90).overwrite(coarsen),
  longitude: z.number().min(-180).max(180).overwrite(coarsen),
});

export const proof = z.object({ method: z.enum(['pin', 'biometric']), mac: bytes32 }).meta({
  id: 'Proof',
  description: "An HMAC over the quote and the idempotency key, under one of the device's keys.",
});

export const authorisation = proof
  .extend({ nonce: id })
  .meta({ id: 'Authorisation', description: "An HMAC over the action's content and a nonce that is used once." });

export const refusal = z
  .object({
    errorCode,
    field: z.string().optional(),
    limit: francs.optional(),
    fee: francs.optional().describe('Of a quote refused for funds, unless it is free.'),
    sendable: francs
      .optional()
      .describe('The largest amount that the balance covers with its fee, if that can be sent.'),
    triesLeft: z.int().optional(),
    retryAfter: z.int().optional(),
    transferId: id.optional(),
    pending: z.boolean().optional(),
    institution: z.string().optional(),
  })
  .meta({ id: 'Refusal' }) satisfies z.ZodType<Refusal>;

export type Position = z.infer<typeof position>;
export type Proof = z.infer<typeof proof>;
export type Authorisation = z.infer<typeof authorisation>;
