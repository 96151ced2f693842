import { DAY } from '@kinkeli/core';
import type { Context } from '../context';
import type { NoticeKind } from '../gateways/messages/notices';
import type { Inbound } from '../gateways/network';
import { notices } from '../store/tables/notices';
import { fingerprint } from '../support/crypto';
import { after } from '../support/time';

export interface Callback {
  path: string;
  /** Null if it could not be received. */
  body: string | null;
}

/** These are kept until the year that they belong to has been closed. */
const ACCOUNTING: NoticeKind[] = ['balance', 'report', 'invoice'];
const ROUTINE: NoticeKind[] = [...ACCOUNTING, 'information'];

const lifetimeOf = (kind: NoticeKind): number => (ACCOUNTING.includes(kind) ? 550 : 90) * DAY;

export async function keepNotice(
  { db, clock, log }: Context,
  { path, body }: Callback,
  {
    kind,
    reference,
    summary,
    confidential,
    memberCode,
    period,
    routine = ROUTINE.includes(kind),
  }: Omit<Inbound<'notice'>, 'type'>,
): Promise<void> {
  const receivedAt = clock.now();
  const times = { receivedAt, expiresAt: after(receivedAt, lifetimeOf(kind)) };
  await db
    .insert(notices)
    .values({
      id: fingerprint(kind, path, body),
      kind,
      path,
      reference,
      summary,
      routine,
      memberCode,
      periodFrom: period && new Date(period.from),
      periodTo: period && new Date(period.to),
      // PostgreSQL's text cannot hold a NUL. Nor can JSON, so this changes no readable body.
      body: confidential ? null : body?.replaceAll('\0', '\ufffd'),
      ...times,
    })
    .onConflictDoUpdate({ target: notices.id, set: times });
  // The summary and the reference may hold a customer's data.
  log[routine ? 'info' : 'warn']({ kind, path }, 'callback kept');
}
