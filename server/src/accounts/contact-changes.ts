import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connect';
import { queueMessages } from '../messaging/outbox';
import type { Author, UnitOfWork } from '../store/unit-of-work';
import { contactChangedMessage } from './contact-alert';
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
  for (const { userId, old } of replaced) work.audit({ userId, action: 'removeContact', note: old, ...author });
  await queueMessages(
    tx,
    replaced.map(({ contact, old, language }) => ({
      to: old,
      ...contactChangedMessage(language, contact),
      rank: 'essential',
      at: alertAt,
    })),
  );
}
