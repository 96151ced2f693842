import { DAY, MINUTE, SECOND } from '@kinkeli/core';
import { eq } from 'drizzle-orm';
import { asParty, findHolderOfIban } from '../accounts/holders';
import { isOwnCode, memberCode, newEndToEndId, ownCodeOfIban } from '../accounts/member-codes';
import type { Context } from '../context';
import { SEND_TIMEOUT, type Inbound } from '../gateways/network';
import { availabilityTests } from '../store/tables/membership';
import { after } from '../support/time';
import { claimPeriodic, reschedulePeriodic } from './periodic';

/** The network switches off a participant that misses five minutes. The margin covers the worker's own delay. */
const TEST_EVERY = 5 * MINUTE - 5 * SECOND;
const RETRY_AFTER = 15 * SECOND;
export const AVAILABILITY_TEST_LIFETIME = 2 * DAY;

const taskOf = (code: string): string => `availability ${code}`;

const accountOf = ({ settings }: Context, code: string): string | undefined =>
  settings.availabilityAccounts.find((iban) => ownCodeOfIban(settings, iban) === code);

export function warnOfUntestedCodes(context: Context): void {
  const memberCodes = Object.values(context.settings.memberCodes).filter((code) => !accountOf(context, code));
  if (memberCodes.length > 0)
    context.log.warn({ memberCodes }, 'no availability test: AVAILABILITY_ACCOUNTS has no account for these codes');
}

async function sendTest(context: Context, code: string): Promise<void> {
  const { db, clock, settings, network, log } = context;
  const holder = await findHolderOfIban(db, accountOf(context, code) ?? null);
  if (!holder)
    return log.warn({ memberCode: code }, 'no availability test: its account in AVAILABILITY_ACCOUNTS is not imported');
  const sentAt = clock.now();
  const endToEndId = newEndToEndId(code, sentAt);
  await db.insert(availabilityTests).values({ endToEndId, memberCode: code, createdAt: sentAt });
  const delivery = await network.send(
    { type: 'testAvailability', endToEndId, holder: asParty(settings, holder), sentAt },
    SEND_TIMEOUT,
  );
  // A second test does no harm, and a missed one does.
  if (delivery === 'unreachable' || delivery === 'unknown')
    await reschedulePeriodic(db, taskOf(code), after(clock.now(), RETRY_AFTER));
}

/** One franc from a holder to the same, for each member code. It moves nothing, so it never enters the ledger. */
export async function testAvailability(context: Context): Promise<void> {
  const { db, clock, settings } = context;
  const codes = Object.values(settings.memberCodes).filter((code) => accountOf(context, code));
  if (codes.length === 0) return;
  const claimed = await claimPeriodic(db, codes.map(taskOf), clock.now(), after(clock.now(), TEST_EVERY));
  await Promise.all(codes.filter((code) => claimed.includes(taskOf(code))).map((code) => sendTest(context, code)));
}

/** Accepts another participant's test, or the bank's own, which the network delivers to it as the payee. */
export async function availabilityTested(
  { db, clock, settings, network, tasks }: Context,
  { messageId, endToEndId, to }: Inbound<'availabilityTested'>,
): Promise<void> {
  await db.insert(availabilityTests).values({ endToEndId, createdAt: clock.now() }).onConflictDoNothing();
  const from = to && isOwnCode(settings, to) ? to : memberCode(settings);
  tasks.run(
    'answerTransfer',
    network.send({ type: 'answerTransfer', from, inReplyTo: messageId, endToEndId, refusal: null }, SEND_TIMEOUT),
  );
}

/** Takes a final status if it is an availability test's, and says whether it was. */
export async function endAvailabilityTest(
  { db, log }: Context,
  { endToEndId, errorCode }: Pick<Inbound<'transferEnded'>, 'endToEndId' | 'errorCode'>,
): Promise<boolean> {
  const [test] = await db.select().from(availabilityTests).where(eq(availabilityTests.endToEndId, endToEndId));
  if (test?.memberCode && errorCode)
    log.warn({ memberCode: test.memberCode, endToEndId, errorCode }, 'availability test rejected');
  return test !== undefined;
}
