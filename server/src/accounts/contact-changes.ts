import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connect';
import { queueMessages } from '../messaging/outbox';
import { aliases } from '../store/tables/aliases';
import { lockAndLoad } from '../store/load-and-save';
import type { Author, UnitOfWork } from '../store/unit-of-work';
import { notifyAliasOwner, removeAliases } from './alias-removal';
import { aliasRemovedText, contactChangedMessage } from './contact-alert';
import type { CustomerRecord, RecordChange } from './record-changes';

export const CONTACTS = ['phone', 'email'] as const;
export type Contact = (typeof CONTACTS)[number];

/** A record must have a phone, and no other's. This starts that of a customer whose new number is not free yet. */
const NO_PHONE = 'none ';

export const isPlaceholder = (contact: string): boolean => contact.startsWith(NO_PHONE);

/** The record of a customer who has given these contacts up, and cannot have the new ones yet. New accounts wait too. */
export const withoutContacts = (record: CustomerRecord, withheld: Contact[]): CustomerRecord => ({
  ...record,
  accounts: [],
  ...(withheld.includes('phone') && { phone: NO_PHONE + randomUUID() }),
  ...(withheld.includes('email') && { email: null }),
});

/** The phone number and the e-mail address that a change takes off a record. */
export const replacedContacts = ({ userId, before, after }: RecordChange) =>
  CONTACTS.flatMap((contact) => {
    const old = before?.[contact];
    return old && old !== after[contact] && !isPlaceholder(old)
      ? { userId, contact, old, language: before.language }
      : [];
  });

/** Returns the ids of the customers who have lost an alias. */
async function removeTheirAliases(work: UnitOfWork, tx: Database, replaced: ReturnType<typeof replacedContacts>) {
  const [userIds, values] = [replaced.map(({ userId }) => userId), replaced.map(({ old }) => old)];
  const theirs = sql`(${aliases.userId}, ${aliases.value}) in (
    select * from unnest(${sql.param(userIds)}::uuid[], ${sql.param(values)}::text[]))`;
  const lost = (await removeAliases(tx, theirs, work.now)).filter(({ verifiedAt }) => verifiedAt);
  const users = lost.map(({ userId }) => userId);
  work.users.include((await lockAndLoad(tx, [{ users }])).users.all());
  for (const alias of lost) notifyAliasOwner(work, alias, 'alias_off_record');
  return new Set(users);
}

/**
 * Does all that follows when contacts leave their records, in the transaction that changes them and under their
 * customers' locks. Whoever holds the new contact can sign in, so the old one is told, even if it never used the app.
 */
export async function contactsChanged(
  work: UnitOfWork,
  tx: Database,
  changes: RecordChange[],
  { author, alertAt = work.now }: { author?: Author; alertAt?: Date },
): Promise<void> {
  const replaced = changes.flatMap(replacedContacts);
  if (replaced.length === 0) return;
  for (const { userId, old } of replaced) work.audit({ userId, action: 'removeContact', note: old, ...author });
  const lostAlias = await removeTheirAliases(work, tx, replaced);

  const toOld = replaced.map(({ contact, old, language }) => ({
    to: old,
    ...contactChangedMessage(language, contact),
  }));
  const toOwners = changes.flatMap(({ userId, before, after: { phone } }) =>
    before && lostAlias.has(userId) && !isPlaceholder(phone)
      ? { to: phone, text: aliasRemovedText(before.language) }
      : [],
  );
  await queueMessages(
    tx,
    [...toOld, ...toOwners].map((message) => ({ ...message, rank: 'essential', at: alertAt })),
  );
}
