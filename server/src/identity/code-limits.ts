import { MINUTE } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import type { Settings } from '../settings';
import { codePurpose, quotaUse } from '../store/tables/identity';
import type { CodePurpose } from './messages';
import { countUse, quotaKey, refundQuota, spendQuota, type QuotaName } from './quotas';

const FIRST_WAIT = 2 * MINUTE;
/** Anyone can ask for another's code, so a wait must never shut its owner out for long. */
const LONGEST_WAIT = 30 * MINUTE;

export interface CodeRequest {
  purpose: CodePurpose;
  to: string;
  /** Undefined for a contact that is on no customer's record. */
  userId: string | undefined;
  clientAddress: string;
}

/** A subscriber gets a whole IPv6 /64, so it counts as one address. */
export function subscriberOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Whoever asks for a code: the signed-in customer, or else the network address. */
const askerOf = ({ purpose, userId, clientAddress }: CodeRequest): [QuotaName, string] =>
  purpose === 'alias' && userId ? ['aliasCodesPerUser', userId] : ['codesPerAddress', subscriberOf(clientAddress)];

export const spendAskersQuota = (context: Context, request: CodeRequest) => spendQuota(context, ...askerOf(request));
export const refundAskersQuota = (context: Context, request: CodeRequest) => refundQuota(context, ...askerOf(request));

type Destination = Pick<CodeRequest, 'purpose' | 'to'>;

const subjectOf = ({ purpose, to }: Destination) => `${purpose}:${to}`;
const waitKey = (settings: Settings, destination: Destination) =>
  quotaKey(settings, 'codeWait', subjectOf(destination));

/** The time, in milliseconds, before which the contact gets no further code for this purpose. */
export async function contactWait({ db, settings }: Context, destination: Destination): Promise<number> {
  const [wait] = await db
    .select()
    .from(quotaUse)
    .where(eq(quotaUse.key, waitKey(settings, destination)));
  return wait?.expiresAt.getTime() ?? 0;
}

/** Counts a code that was issued, and gives the new `contactWait`. Once the quota is spent, each code doubles it. */
export async function countAgainstContact(context: Context, destination: Destination): Promise<number> {
  const { left, renewsAt } = await countUse(context, 'codesPerContact', subjectOf(destination));
  if (left > 0) return 0;
  const wait = Math.min(FIRST_WAIT * 2 ** -left, LONGEST_WAIT);
  const expiresAt = new Date(Math.min(context.clock.now().getTime() + wait, renewsAt.getTime()));
  await context.db
    .insert(quotaUse)
    .values({ key: waitKey(context.settings, destination), used: 0, expiresAt })
    .onConflictDoUpdate({ target: quotaUse.key, set: { expiresAt } });
  return expiresAt.getTime();
}

/** The rows of `quota_use` that can keep a customer from getting a code, or from matching their identity. */
export const waitKeysOf = (settings: Settings, userId: string, contacts: string[]): string[] => [
  quotaKey(settings, 'aliasCodesPerUser', userId),
  ...contacts.flatMap((to) => [
    quotaKey(settings, 'matchesPerContact', to),
    ...codePurpose.enumValues.flatMap((purpose) => [
      quotaKey(settings, 'codesPerContact', subjectOf({ purpose, to })),
      waitKey(settings, { purpose, to }),
    ]),
  ]),
];
