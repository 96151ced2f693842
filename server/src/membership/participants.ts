import { DAY, MINUTE } from '@kinkeli/core';
import { ne, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { NIL } from 'uuid';
import { memberCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { bankCodeOf, bankCodeOfIban, type Participant } from '../gateways/messages/membership';
import { SEND_TIMEOUT, type Inbound } from '../gateways/network';
import { participantList } from '../store/tables/membership';
import { batched } from '../support/batched';
import { oncePer } from '../support/once-per';
import { refuse, type Refused } from '../support/refusal';
import { after } from '../support/time';
import { claimPeriodic, reschedulePeriodic } from './periodic';

const TASK = 'participants';
const ASK_AGAIN_AFTER = 5 * MINUTE;

/** By member code. */
export type Participants = ReadonlyMap<string, Participant>;

const byCode = (participants: Participant[]): Participants => new Map(participants.map((one) => [one.code, one]));

const participantsReader = oncePer(({ db, settings }: Context) => {
  const newerList = db
    .select()
    .from(participantList)
    .where(ne(participantList.version, sql.placeholder('version')))
    .prepare('newer_participant_list');
  let version: string = NIL;
  let participants = byCode(
    Array.from(settings.participants, ([code, name]) => ({ code, name, bankCode: bankCodeOf(code), enabled: true })),
  );
  return batched(
    async (callers: void[]) => {
      const [list] = await newerList.execute({ version });
      if (list) [version, participants] = [list.version, byCode(list.participants)];
      return callers.map(() => participants);
    },
    { inFlight: 1 },
  );
});

/** The network's latest list, whichever process received it. Until there is one, the list in the settings. */
export const readParticipants = (context: Context): Promise<Participants> => participantsReader(context)();

export const institutionName = (participants: Participants, code: string): string =>
  participants.get(code)?.name ?? code;

/** Institutions of different kinds may share three digits. An IBAN is then the bank's, whose letter is B. */
export const participantOfIban = (participants: Participants, iban: string): string | undefined =>
  [...participants.values()]
    .filter(({ bankCode }) => bankCode === bankCodeOfIban(iban))
    .map(({ code }) => code)
    .sort()[0];

/** One that the list lacks may have joined since, so the network is left to decide. */
export function whyUnavailable(participants: Participants, code: string): Refused | null {
  const participant = participants.get(code);
  return participant?.enabled === false ? refuse('INSTITUTION_UNAVAILABLE', { institution: participant.name }) : null;
}

const askedSinceStart = new WeakSet<Context>();

/** Asks for the list when this process starts and a day after the last one came, and again until it is answered. */
export async function askForParticipants(context: Context): Promise<void> {
  const { db, clock, settings, network } = context;
  const claimed = await claimPeriodic(db, [TASK], clock.now(), after(clock.now(), ASK_AGAIN_AFTER));
  if (claimed.length === 0 && askedSinceStart.has(context)) return;
  askedSinceStart.add(context);
  await network.send({ type: 'listParticipants', from: memberCode(settings) }, SEND_TIMEOUT);
}

export async function participantsListed(
  { db, clock }: Context,
  { participants }: Inbound<'participantsListed'>,
): Promise<void> {
  const list = { id: true, version: randomUUID(), participants };
  await db.insert(participantList).values(list).onConflictDoUpdate({ target: participantList.id, set: list });
  await reschedulePeriodic(db, TASK, after(clock.now(), DAY));
}
