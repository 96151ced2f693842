import { REASON_MAX_LENGTH, tidy } from '@kinkeli/core';
import { entities, values } from '@kinkeli/core/api';
import { z } from 'zod';
import { journalKind } from '../store/tables/ledger';

const { francs, instant, day, text } = values;

/** Far below 2^53, past which a JSON number no longer counts every franc. */
export const LARGEST_POSTING = 1e12;
export const LARGEST_PAGE = 5000;

const sized = (schema: z.ZodString, longest: number) =>
  schema.min(1, 'must not be empty').max(longest, `must have at most ${longest} characters`).pipe(text(longest));
const oneLine = (longest: number) => sized(z.string().overwrite(tidy), longest);
const reason = oneLine(500).optional().describe('Why, for the audit trail. The customer does not see it.');
const iban = z.string().describe('In any case, with or without spaces.');
const cursor = z.string().regex(/^(start|\d{1,15}-\d{1,9}-[0-9a-f]{32})$/);

export const postingId = sized(z.string(), 200).describe("The caller's own text, matched exactly. Percent-encode it.");
export const postingLabel = oneLine(REASON_MAX_LENGTH).describe('What the customer reads in History.');

const postingOrder = z.object({
  iban,
  amount: francs
    .min(-LARGEST_POSTING)
    .max(LARGEST_POSTING)
    .refine((amount) => amount !== 0)
    .describe('A credit is positive and a debit negative. Never zero.'),
  label: postingLabel,
  force: z.boolean().optional().describe('Debits a frozen account too, and may overdraw.'),
  reason,
});

const posting = z
  .object({
    id: z.string(),
    iban: z.string(),
    amount: francs,
    sequence: z.int().describe('The number of its line on the account.'),
    balanceAfter: francs,
    bookedAt: instant,
  })
  .meta({ id: 'Posting' });

const movement = z
  .object({
    iban: z.string(),
    sequence: z.int().describe("Counts the account's lines from 1, with no gap."),
    amount: francs.describe('A credit is positive.'),
    balanceAfter: francs,
    kind: z.enum(journalKind.enumValues).exclude(['debt']),
    reference: z.string().describe("A transfer's end-to-end id, a posting's id, or the IBAN for an opening balance."),
    movementId: values.id.describe('Shared by the lines that were booked together: both sides, and the fee.'),
    against: z
      .enum(['customer', 'settlement', 'fees', 'postings', 'opening', 'cleared_debts'])
      .describe('The book that holds the other side of the entry.'),
    memberCode: z.string().describe("The bank's code under which the account is held."),
    bookedAt: instant,
    day: day.describe("The calendar day of `bookedAt` in the account's country."),
    label: z.string().nullable().describe("A posting's label, or the reason that a payer typed."),
    counterparty: z.object({ name: z.string(), institution: z.string() }).nullable(),
    cursor: cursor.describe('To read on from just after this line.'),
  })
  .meta({ id: 'Movement' });

const account = entities.account
  .pick({ iban: true, status: true, balance: true, availableBalance: true })
  .extend({ sequence: z.int().describe('The number of its latest line.') })
  .meta({ id: 'AccountState' });

const statusChange = z.object({ status: entities.account.shape.status, reason });

/** The import's own readers judge each value, so that its rules are written once. */
const cell = z.union([text(500), z.number()]).nullish();

const customerRecord = z.strictObject({
  name: cell,
  birthDate: cell,
  country: cell,
  phone: cell,
  email: cell.describe('Null, or left out, for a customer who has none.'),
  city: cell,
  idKind: cell,
  idNumber: cell,
  sex: cell,
  nationality: cell,
  birthplace: cell,
  birthCountry: cell,
  accounts: z
    .array(z.strictObject({ iban: cell, type: cell, label: cell, openedOn: cell, openingBalance: cell }))
    .default([])
    .describe('Those that are new are opened. Any other, listed or not, stays as it is.'),
  reason,
});

const customerOutcome = z.object({
  customerNo: z.string(),
  outcome: z.enum(['created', 'updated', 'unchanged']),
  changedFields: z.array(z.string()),
  openedIbans: z.array(z.string()),
});

export const bankRefusal = z
  .object({
    errorCode: z.string().describe("One of the app API's, or of the few others that docs/bank-api.md lists."),
    field: z.string().optional().describe('The part of a malformed call that is at fault.'),
    limit: francs.optional().describe('The available balance, or the balance that stops an account from closing.'),
    retryAfter: z.int().optional().describe('In seconds.'),
    faults: z.array(z.object({ field: z.string(), cause: z.string() })).optional(),
  })
  .meta({ id: 'BankRefusal' });

export interface BankCall {
  method: 'get' | 'put';
  path: string;
  summary: string;
  params?: z.ZodObject;
  /** The query of a GET, and the body of a PUT. */
  input?: z.ZodObject;
  output: z.ZodType;
}

export const BANK_CALLS = {
  putPosting: {
    method: 'put',
    path: '/v1/postings/:id',
    summary: 'Credit or debit an account. The same id and content give the same answer, or refusal, for good.',
    params: z.object({ id: postingId }),
    input: postingOrder,
    output: posting,
  },
  listMovements: {
    method: 'get',
    path: '/v1/movements',
    summary: "The lines on customers' accounts after a cursor, each once, and in each account's own order.",
    input: z.object({
      after: cursor
        .or(z.literal(''))
        .optional()
        .describe('The `cursor` of the page before. With none, reading starts at the first line.'),
      limit: z.coerce.number().int().min(1).max(LARGEST_PAGE).optional().describe('1,000 if it is left out.'),
    }),
    output: z.object({ items: z.array(movement).describe('Empty once all has been read.'), cursor }),
  },
  getAccount: {
    method: 'get',
    path: '/v1/accounts/:iban',
    summary: "An account's status and balances.",
    params: z.object({ iban }),
    output: account,
  },
  putAccountStatus: {
    method: 'put',
    path: '/v1/accounts/:iban/status',
    summary: 'Freeze, reopen or close an account.',
    params: z.object({ iban }),
    input: statusChange,
    output: account,
  },
  putCustomer: {
    method: 'put',
    path: '/v1/customers/:customerNo',
    summary: "Add a customer or update their record, and open their new accounts, by the import's rules.",
    params: z.object({ customerNo: text(100) }),
    input: customerRecord,
    output: customerOutcome,
  },
} satisfies Record<string, BankCall>;

type Calls = typeof BANK_CALLS;
export type BankCallName = keyof Calls;
type Part<Call, Key extends string> = Call extends Record<Key, infer Schema> ? z.output<Schema> : unknown;

/** The values of its path, with those of its query or body. */
export type BankInput<Name extends BankCallName> = Part<Calls[Name], 'params'> & Part<Calls[Name], 'input'>;
export type BankOutput<Name extends BankCallName> = z.output<Calls[Name]['output']>;
export type Movement = z.infer<typeof movement>;
