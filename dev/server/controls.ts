import { randomUUID } from 'node:crypto';
import { DAY, REASON_MAX_LENGTH } from '@kinkeli/core';
import { entities } from '@kinkeli/core/api';
import { putAccountStatus } from '@kinkeli/server/bank/account-status';
import { BANK_CALLS } from '@kinkeli/server/bank/contract';
import { putPosting } from '@kinkeli/server/bank/postings';
import { devices, users } from '@kinkeli/server/store/tables/identity';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { MEMBER_STATUSES, MODES, RECALL_CODES, REQUEST_CHANNELS, RETURN_FATES } from '../network/books';
import { PAYEES } from '../network/directory';
import { NOTICES } from '../network/notices';
import { DIFFERENCES } from '../network/reports';
import { CUSTOMERS, type CustomerKey } from './customers';
import type { Stack } from './stack';

const keyOf = <Key extends string>(table: Record<Key, unknown>) => z.literal(Object.keys(table) as Key[]);

const fromOutside = z.object({
  to: keyOf(CUSTOMERS),
  /** An index into the customer's accounts. */
  account: z.int().default(0),
  from: keyOf(PAYEES).default('cheikh'),
  amount: z.int().positive().max(1_000_000_000),
  reason: z.string().max(REASON_MAX_LENGTH).optional(),
});

const ofCustomer = fromOutside.pick({ to: true, account: true });

function ibanOfCustomer(key: CustomerKey, index: number): string {
  const account = CUSTOMERS[key].accounts[index];
  if (!account) throw new Error(`${CUSTOMERS[key].name} has no such account.`);
  return account.iban;
}

const control =
  <Schema extends z.ZodType, Result>(schema: Schema, act: (input: z.output<Schema>) => Promise<Result>) =>
  async (input: z.input<Schema>) =>
    act(schema.parse(input));

/**
 * What can be done to the world from outside. Each is also `POST /dev/<name>`, with its argument as the JSON body,
 * and resolves once the server has taken in its effect.
 */
export const createControls = (stack: () => Promise<Stack>) => ({
  setMode: control(z.object({ mode: z.enum(MODES) }), async ({ mode }) => (await stack()).network.setMode(mode)),

  /** By so many milliseconds, or to an instant. It never goes back, short of a reset. */
  advanceClock: control(
    z.union([z.object({ by: z.int().max(3660 * DAY) }), z.object({ to: z.coerce.date<Date | string>() })]),
    async (move) => {
      const { clock, store, catchUp } = await stack();
      const distance = 'by' in move ? move.by : move.to.getTime() - clock.now().getTime();
      if (distance < 0) throw new Error('The clock only goes forward. A reset brings it back.');
      clock.advance(distance);
      await store.save();
      await catchUp();
    },
  ),

  moneyIn: control(
    fromOutside.extend({
      method: z.enum(['alias', 'iban', 'qr']).optional(),
      naming: z.enum(['iban', 'address', 'other']).optional(),
      reference: z.string().optional(),
    }),
    async ({ to, account, ...payment }) =>
      (await stack()).network.moneyIn({ ...payment, iban: ibanOfCustomer(to, account) }),
  ),

  requestIn: control(
    fromOutside.extend({
      channel: z.enum(REQUEST_CHANNELS).optional(),
      expiresInDays: z.int().positive().max(3660).optional(),
      documentNumber: z.string().max(35).optional(),
      cashBack: z.int().nonnegative().optional(),
      cashBackFee: z.int().nonnegative().optional(),
      breakdown: z.boolean().optional(),
    }),
    async ({ to, account, ...request }) =>
      (await stack()).network.requestIn({ ...request, iban: ibanOfCustomer(to, account) }),
  ),

  /** As the bank's core system would. A debit is negative. */
  post: control(
    ofCustomer.extend(BANK_CALLS.putPosting.input.omit({ iban: true }).shape),
    async ({ to, account, ...posting }) => {
      const order = {
        ...posting,
        id: `CORE-${randomUUID().slice(0, 8).toUpperCase()}`,
        iban: ibanOfCustomer(to, account),
      };
      return putPosting((await stack()).server.context, order, 'console');
    },
  ),

  setAccountStatus: control(
    ofCustomer.extend({ status: entities.account.shape.status }),
    async ({ to, account, status }) =>
      putAccountStatus((await stack()).server.context, { iban: ibanOfCustomer(to, account), status }, 'console'),
  ),

  /** `reference` is the one in the network's books. */
  answerRequest: control(
    z.object({
      reference: z.string(),
      answer: z.enum(['pay', 'decline']),
      reasonCode: z.string().length(4).optional(),
    }),
    async ({ reference, answer, reasonCode }) => (await stack()).network.answerRequest(reference, answer, reasonCode),
  ),

  /** A transfer's end-to-end id is the reference that the app shows. */
  returnMoney: control(
    z.object({ endToEndId: z.string(), amount: z.int().positive().optional(), fate: z.enum(RETURN_FATES).optional() }),
    async ({ endToEndId, ...terms }) => (await stack()).network.returnMoney(endToEndId, terms),
  ),

  /** The outside payer of a transfer asks for it back. */
  recallIn: control(
    z.object({ endToEndId: z.string(), reasonCode: z.enum(RECALL_CODES).optional() }),
    async ({ endToEndId, reasonCode }) => (await stack()).network.recallIn(endToEndId, reasonCode),
  ),

  answerRecall: control(
    z.object({ endToEndId: z.string(), answer: z.enum(['return', 'refuse']) }),
    async ({ endToEndId, answer }) => (await stack()).network.answerRecall(endToEndId, answer),
  ),

  /** Adds an institution or changes its status. Unless it is announced, the bank learns of it when it next asks. */
  setInstitution: control(
    z.object({
      code: z.string().regex(/^[A-Z]{2}[B-F]\d{3}$/),
      name: z.string().min(1).optional(),
      status: z.enum(MEMBER_STATUSES),
      announce: z.boolean().default(true),
    }),
    async ({ announce, ...member }) => {
      const { network, store } = await stack();
      network.setMember(member);
      await (announce ? network.announceMembers() : store.save());
    },
  ),

  notify: control(z.object({ kind: keyOf(NOTICES), text: z.string().max(1000).optional() }), async ({ kind, text }) =>
    (await stack()).network.notify(kind, text),
  ),

  /** Makes the network's later reports differ from what it told the bank, for `reconcile` to find. */
  plantDifference: control(
    z.object({ kind: z.enum(DIFFERENCES).default('extra'), endToEndId: z.string().optional() }),
    async ({ kind, endToEndId }) => (await stack()).network.plantDifference(kind, endToEndId),
  ),

  /** Another institution's availability test. Gives the bank's answer, if there was one. */
  testAvailability: control(ofCustomer, async ({ to, account }) => {
    const { network, catchUp } = await stack();
    const test = await network.testAvailability(ibanOfCustomer(to, account));
    await catchUp();
    return test;
  }),

  /** A payee claims the customer's phone number. */
  claimIn: control(
    fromOutside.pick({ to: true, from: true }).extend({ toldBy: z.enum(['answer', 'notice']).optional() }),
    async ({ to, from, toldBy }) => (await stack()).network.claimIn(CUSTOMERS[to].phone, from, toldBy),
  ),

  /** The payee whose number a customer has claimed answers. */
  answerClaim: control(
    z.object({ alias: z.string(), answer: z.enum(['keep', 'concede']) }),
    async ({ alias, answer }) => (await stack()).network.answerClaim(alias, answer),
  ),

  /** One payee's phone number passes to another. */
  changeHolder: control(z.object({ of: keyOf(PAYEES), to: keyOf(PAYEES) }), async ({ of, to }) => {
    (await stack()).network.books.newHolders.set(PAYEES[of].phone, to);
  }),

  /** Pushes to each of the customer's devices that has registered, and says how many those are. */
  triggerPush: control(
    z.object({
      to: keyOf(CUSTOMERS),
      type: entities.notification.shape.type.default('transfer_in'),
      payloadId: z.guid().default(() => randomUUID()),
    }),
    async ({ to, ...message }) => {
      const { db, push } = (await stack()).server.context;
      const signedIn = await db
        .select({ token: devices.pushToken })
        .from(devices)
        .innerJoin(users, eq(users.id, devices.userId))
        .where(and(eq(users.customerNo, CUSTOMERS[to].customerNo), isNull(devices.revoked)));
      const tokens = signedIn.flatMap(({ token }) => token ?? []);
      for (const token of tokens) await push?.send(token, message);
      return { devices: tokens.length };
    },
  ),
});

export type Controls = ReturnType<typeof createControls> & {
  /** Back to the test customers as they started, with the true time, a network that settles, and empty inboxes. */
  reset(): Promise<void>;
};
