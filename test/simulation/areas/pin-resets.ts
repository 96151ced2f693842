import { setTimeout as sleep } from 'node:timers/promises';
import { Refused, signIn } from '@kinkeli/dev/server/client';
import { Lost } from '../faults';
import { DAY, MINUTE } from '../model/calendar';
import { sum } from '../model/funds';
import type { Model } from '../model/model';
import { mayBeRestricted, resetsOf } from '../model/resets';
import type { Customer } from '../population';
import { anAlias, atOnce, quoteFor, submit, type Turn } from '../turn';
import type { Span } from '../witness';
import type { Area } from './area';

const ALLOWANCE = 100_000;
const RESTRICTED = ['addAlias', 'moveAlias', 'createSchedule', 'editSchedule'];
const TRIES = 20;

/** Any step may be lost, or meet an alias's code in the inbox. The customer then waits until a new code can be sent. */
async function replaceDevice({ link, inbox, faults, customer, dice }: Turn) {
  const login = { ...customer.record, pin: `${dice.between(30, 89)}0917`, forgotPin: true };
  const failures = [];
  while (failures.length < TRIES) {
    try {
      return Object.assign(customer, await signIn(link, login, inbox.codeFor));
    } catch (error) {
      if (!(error instanceof Refused || error instanceof Lost)) throw error;
      failures.push(error.message);
      // A killed server takes real time to come back.
      await sleep(100 * failures.length);
      await faults.jump(MINUTE);
    }
  }
  throw new Error(`A PIN cannot be reset: ${failures.join('; ')}`);
}

/** Then, as a thief would, it sends more than the allowance in several payments at once. */
async function resetPin(turn: Turn) {
  const { customer, dice } = turn;
  if (customer.signingIn) return;
  customer.signingIn = replaceDevice(turn).finally(() => delete customer.signingIn);
  await customer.signingIn;

  const next = { ...turn, call: customer.call };
  const amount = dice.between(20_000, 60_000);
  await atOnce(3, async () => submit(next, await quoteFor(next, { by: 'alias', alias: anAlias(turn) }, { amount })));
}

/** The times that are surely within 24 hours of a reset. A further reset prolongs them, with the same allowance. */
function restrictedSpans(resets: Span[]): Span[] {
  const spans: Span[] = [];
  for (const { from, to } of resets) {
    if (to < spans.at(-1)?.to) spans.at(-1).to = from + DAY;
    else spans.push({ from: to, to: from + DAY });
  }
  return spans;
}

function predictFor(model: Model, { userId, customerNo }: Customer) {
  const { witness, shown, funds, rule } = model;
  const overspent = rule('after a PIN reset, no more than the allowance is sent');
  const allowed = rule('after a PIN reset, no alias or schedule is added or edited, and no earlier device is served');
  const wrongRefusal = rule('a PIN reset restricts its customer for 24 hours only');

  const possible = resetsOf(model, userId);
  const certain = possible.filter(({ answer }) => answer);
  const own = witness.calls().filter((call) => call.userId === userId);
  const { history } = shown.get(userId);
  const corrected = new Set(history.filter(({ kind }) => kind === 'correction').map(({ originalId }) => originalId));

  for (const span of restrictedSpans(certain)) {
    // An overturned payment gives its allowance back.
    const counted = funds
      .get(userId)
      .paymentsLiveIn(span, ['payment', 'return'])
      .filter((it) => it.at > span.from && it.at < span.to && it.status === 'settled' && !corrected.has(it.id));
    const sent = sum(counted.map(({ amount }) => amount));
    if (sent > ALLOWANCE) overspent(`${customerNo} sent ${sent}`);
    for (const { name, answer, from, to } of own) {
      if (answer && RESTRICTED.includes(name) && from > span.from && to < span.to) allowed(`${customerNo}: ${name}`);
    }
  }

  for (const { name, key, answer, errorCode, from, to, signedInAt } of own) {
    if (answer && certain.some((reset) => signedInAt < reset.from && reset.to < from))
      allowed(`${customerNo}: ${name} from an earlier device`);
    // A key repeats its first answer for good, so a call with one may be refused later too.
    if (errorCode?.startsWith('RECOVERY_') && !key && !mayBeRestricted(possible, { from, to }))
      wrongRefusal(`${customerNo}: ${name}`);
  }
}

export const pinResets = (): Area => ({
  operations: { 'reset a PIN': [1, resetPin, 4] },
  predict: (model) => model.customers.forEach((customer) => predictFor(model, customer)),
});
