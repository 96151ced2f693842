import { countryOf, MINUTE, nameKey, type Country } from '@kinkeli/core';
import { and, eq, sql } from 'drizzle-orm';
import { memberCodeOf, summaryOfAccount, summaryOfIban, type HolderSummary } from '../accounts/holders';
import { isOwnCode, memberCode, newEndToEndId, ownCodeOfIban } from '../accounts/member-codes';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { keyedReader } from '../database/loaders';
import { insertInto, isAnyOf, withoutAwaitingDisk } from '../database/statements';
import { writeTogether } from '../database/together';
import type { ForeignParty, Inbound, Outbound } from '../gateways/network';
import {
  institutionName,
  participantOfIban,
  readParticipants,
  whyUnavailable,
  type Participants,
} from '../membership/participants';
import { accounts } from '../store/tables/accounts';
import { aliases } from '../store/tables/aliases';
import { lookupAnswers, type Handle, type Recipient } from '../store/tables/recipients';
import { batched } from '../support/batched';
import { fingerprint } from '../support/crypto';
import { oncePer } from '../support/once-per';
import { isRefused, refuse, type Outcome } from '../support/refusal';
import { withinShare } from '../support/shares';
import { after } from '../support/time';
import { holderKeyOfCustomer } from './recipient';

export const accountKeyOf = ({ participant, account }: Pick<ForeignParty, 'participant' | 'account'>): string =>
  fingerprint(participant, account);

export const holderKeyOf = ({ name, idNumber }: Pick<ForeignParty, 'name' | 'idNumber'>): string =>
  fingerprint(nameKey(name), idNumber);

export const isAlias = ({ type }: Handle): boolean => type !== 'iban' && type !== 'account';

const notFound = (handle: Handle) => refuse(isAlias(handle) ? 'ALIAS_NOT_FOUND' : 'PAYEE_NOT_FOUND');

const readAlias = keyedReader(
  (db) =>
    db
      .select({ key: aliases.value, accountId: aliases.accountId })
      .from(aliases)
      .where(and(isAnyOf(aliases.value, 'keys'), eq(aliases.status, 'active'))),
  ({ key }) => key,
);

const readAddress = keyedReader(
  (db) =>
    db
      .select({ key: sql<string>`${accounts.paymentAddress}`, accountId: accounts.id })
      .from(accounts)
      .where(isAnyOf(accounts.paymentAddress, 'keys')),
  ({ key }) => key,
);

const readAnswer = keyedReader(
  (db) => db.select().from(lookupAnswers).where(isAnyOf(lookupAnswers.endToEndId, 'keys')),
  ({ endToEndId }) => endToEndId,
);

export async function findInBank(db: Database, { type, value }: Handle): Promise<HolderSummary | undefined> {
  if (type === 'account') return undefined;
  if (type === 'iban') return summaryOfIban(db, value);
  const found = await (type === 'address' ? readAddress : readAlias)(db, value);
  return found && summaryOfAccount(db, found.accountId);
}

type Question = Outbound<'findAlias' | 'checkIban' | 'checkAccountNumber'>;

/** Null for what the network cannot know: it has only phone numbers, payment addresses and other institutions' accounts. */
function questionFor(
  { settings }: Context,
  participants: Participants,
  handle: Handle,
  from: string,
  endToEndId: string,
): Outcome<Question> | null {
  const { type, value } = handle;
  if (type === 'phone' || type === 'address') return { type: 'findAlias', endToEndId, alias: value };
  if (type === 'account') {
    const { participant, number } = handle;
    if (isOwnCode(settings, participant) || !participants.has(participant)) return null;
    return (
      whyUnavailable(participants, participant) ?? { type: 'checkAccountNumber', from, endToEndId, number, participant }
    );
  }
  const participant = type === 'iban' && !ownCodeOfIban(settings, value) && participantOfIban(participants, value);
  if (!participant) return null;
  return whyUnavailable(participants, participant) ?? { type: 'checkIban', from, endToEndId, iban: value, participant };
}

export async function askNetwork(context: Context, handle: Handle, question: Question): Promise<Outcome<ForeignParty>> {
  const { endToEndId } = question;
  const deadline = performance.now() + context.settings.lookupTimeout;
  const delivery = await context.network.send(question, context.settings.lookupTimeout);
  if (delivery === 'unsendable') return notFound(handle);
  if (delivery === 'unreachable') return refuse('NETWORK_UNAVAILABLE');

  const answered = await context.signals.watch({
    topic: endToEndId,
    timeout: deadline - performance.now(),
    read: () => readAnswer(context.db, endToEndId),
    until: Boolean,
  });
  const answer = answered?.message.answer ?? 'unavailable';
  if (answer === 'unavailable') return refuse('INSTITUTION_UNAVAILABLE');
  if (answer === 'not_found') return notFound(handle);
  if (question.type === 'findAlias') return { alias: handle.value, ...answer };
  // An answer that is passed on as its sender wrote it names the asker's institution.
  return { ...answer, participant: question.participant };
}

const askWithinShare: typeof askNetwork = (context, handle, question) =>
  withinShare(
    context,
    'network',
    () => askNetwork(context, handle, question),
    () => refuse('NETWORK_UNAVAILABLE'),
  );

/** A payee at another institution, from what the network said of them. */
export function foreignRecipient(
  participants: Participants,
  party: ForeignParty,
  { endToEndId, handle, shownAs }: { endToEndId: string; handle: Handle; shownAs: string },
): Outcome<Recipient> {
  const unavailable = whyUnavailable(participants, party.participant);
  if (unavailable) return unavailable;
  const payee = {
    name: party.name,
    institution: institutionName(participants, party.participant),
    country: countryOf(party.participant),
  };
  const known = { handle, shownAs, payee, accountKey: accountKeyOf(party), holderKey: holderKeyOf(party) };
  return { endToEndId, known, route: { via: 'network', party } };
}

/**
 * Asks this bank's records, and then the network, who is behind a handle. `country` is the asking customer's.
 * Background work passes `askNetwork` as `ask`, so that it neither needs nor takes the calls' share.
 */
export async function findRecipient(
  context: Context,
  country: Country,
  handle: Handle,
  shownAs = handle.value,
  { ask = askWithinShare, mark }: { ask?: typeof askNetwork; mark?: string } = {},
): Promise<Outcome<Recipient>> {
  const { db, settings, clock } = context;
  const from = memberCode(settings, country);
  const endToEndId = newEndToEndId(from, clock.now(), mark);

  const holder = await findInBank(db, handle);
  if (!holder) {
    const participants = await readParticipants(context);
    const question = questionFor(context, participants, handle, from, endToEndId) ?? notFound(handle);
    const party = isRefused(question) ? question : await ask(context, handle, question);
    if (isRefused(party)) return party;
    // The directory may still list an alias that this bank has removed, so the bank's own records decide.
    if (isOwnCode(settings, party.participant)) return notFound(handle);
    return foreignRecipient(participants, party, { endToEndId, handle, shownAs });
  }

  const { user, account } = holder;
  if (account.status === 'closed') return refuse('PAYEE_BLOCKED');
  const payee = { name: user.name, institution: settings.bank.name, country: countryOf(account.iban) };
  const accountKey = accountKeyOf({ participant: memberCodeOf(settings, holder), account: account.iban });
  const known = { handle, shownAs, payee, accountKey, holderKey: holderKeyOfCustomer(user.id) };
  return { endToEndId, known, route: { via: 'bank', userId: user.id, accountId: account.id } };
}

const insertAnswers = insertInto(lookupAnswers, (insert) => insert.onConflictDoNothing(), withoutAwaitingDisk);

const answerWriter = oncePer(({ db, clock }: Context) =>
  batched(async (messages: Inbound<'lookupAnswered'>[]) => {
    const expiresAt = after(clock.now(), MINUTE);
    const ids = messages.map(({ endToEndId }) => endToEndId);
    const rows = messages.map((message) => ({ endToEndId: message.endToEndId, message, expiresAt }));
    await writeTogether(db, new Map([[insertAnswers, rows]]), ids);
    return ids;
  }),
);

export const lookupAnswered = (context: Context, message: Inbound<'lookupAnswered'>) => answerWriter(context)(message);
