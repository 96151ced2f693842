import { NEW_BANK } from '@kinkeli/dev/network/directory';
import { createDice } from '../dice';
import { DAY, dayAt, eightOClock, numberOf } from '../model/calendar';
import type { Model } from '../model/model';
import { expectPayment, readOrders } from '../model/orders';
import { LONGEST_WAIT, predictRuns } from '../model/schedule';
import type { Stage } from '../stage';
import { anAlias, anAmount, quoteFor, SPARE_ALIASES, untilAnswered, type Turn } from '../turn';
import type { Span } from '../witness';
import type { Area } from './area';

const LAST_MORNINGS = 16;
/** What fails to get out at the start of each of them, in turn. */
const CUTS = ['findAlias', 'transfer', undefined];

/** Soon, so that it runs among the faults, or one of the month's last days, which the next month may lack. */
function aDate({ dice, clock, customer }: Turn) {
  const days = Array.from({ length: 40 }, (_, ahead) =>
    dayAt(clock.now().getTime() + (ahead + 1) * DAY, customer.country),
  );
  return dice.pick(
    dice.chance(0.6) ? days.slice(0, 2) : days.filter((day) => numberOf(day) > 29 || day.endsWith('02-28')),
  );
}

async function schedulePayment(turn: Turn) {
  const schedule = { date: aDate(turn), repeat: turn.dice.pick(['none', 'weekly', 'monthly']) };
  const confirmed = turn.customer.confirm(await quoteFor(turn, { by: 'alias', alias: anAlias(turn) }, { schedule }));
  return untilAnswered(() => turn.call('createSchedule', confirmed));
}

async function changeSchedule(turn: Turn) {
  const { call, customer, dice } = turn;
  const schedule = dice.pick((await call('listSchedules', {})).items);
  if (!schedule) return;
  const { id, status } = schedule;
  if (dice.chance(0.3)) return call('deleteSchedule', { id });
  if (dice.chance(0.5)) {
    const amount = anAmount(turn);
    const date = dice.chance(0.3) ? (schedule.resumesOn ?? schedule.nextRunAt) : aDate(turn);
    const { fee } = await call('getScheduleFee', { id, input: { amount } });
    const edit = { amount, fee, date, thisTimeOnly: dice.pick([true, true, false, undefined]) };
    const authorisation = customer.authorise({ type: 'editSchedule', id, ...edit });
    return call('editSchedule', { id, input: { ...edit, authorisation } });
  }
  if (status === 'active') return call('pauseSchedule', { id });
  return call('resumeSchedule', { id, input: { authorisation: customer.authorise({ type: 'resumeSchedule', id }) } });
}

/** A short simulation meets few mornings by chance, so it ends by going from each to the next on which something is due. */
async function windDown({ store, clock, faults, network, witness, runDue, idle }: Stage, troubles: Span[]) {
  network.setMember({ code: NEW_BANK.code, status: 'ENBL' });
  await network.announceMembers();
  troubles.push({ from: 0, to: clock.now().getTime() });
  const work = () => runDue().then(idle);
  for (let morning = 0; morning < LAST_MORNINGS; morning++) {
    const { rows } = await store.pool.query(
      `select next_run_on::text as day, country from schedules where status = 'active'`,
    );
    if (rows.length === 0) return;
    const next = Math.min(...rows.map(({ day, country }) => eightOClock(day, country)));
    await faults.jump(Math.max(0, next - clock.now().getTime()));
    faults.cut = CUTS[morning % CUTS.length];
    if (faults.cut) {
      await witness.time(troubles, work);
      delete faults.cut;
      await faults.jump(LONGEST_WAIT);
    }
    await work();
  }
}

/** Few monthly series of a month's last days outlive the faults until they run, so one more is made that does. */
async function runOnThe31st(stage: Stage) {
  const { clock, faults, customers, runDue, idle } = stage;
  const [payee, customer] = customers.slice(-2);
  // No PIN reset restricts anyone after this.
  await faults.jump(DAY);
  let time = clock.now().getTime() + 2 * DAY;
  while (numberOf(dayAt(time, customer.country)) !== 31) time += DAY;
  const schedule = { date: dayAt(time, customer.country), repeat: 'monthly' };

  const turn = { ...stage, dice: createDice(0, 'the 31st'), customer, call: customer.call, reason: 'The 31st' };
  const quote = await quoteFor(turn, { by: 'iban', iban: payee.accounts[0].iban }, { amount: 500, schedule });
  await customer.call('createSchedule', customer.confirm(quote));
  await faults.jump(eightOClock(schedule.date, customer.country) - clock.now().getTime());
  await runDue().then(idle);
}

function predict(model: Model, troubles: Span[]) {
  const { witness, rule } = model;
  const impossible = rule(
    'a schedule runs at 08:00 on each of its days and at no other time, or fails for a true cause',
  );
  const orders = readOrders(model);
  // A device may be signed out before it hears of the schedule that it made, so a list is the surest source of ids.
  const listed = witness.answered('listSchedules', 'createSchedule').flatMap(({ answer }) => answer.items ?? answer);
  const ids = new Map(listed.map(({ reason, id }) => [reason, id]));

  for (const [key, quoteId] of new Map(witness.calls('createSchedule').map(({ key, input }) => [key, input.quoteId]))) {
    const { quote, accountId, payer, payee, given, amount, schedule } = orders.get(quoteId);
    const { reason } = quote;
    if (!ids.has(reason) || !payee) continue;
    const aliasMayMove = SPARE_ALIASES.includes(given);
    const terms = { accountId, payer, payee, aliasMayMove, repeat: schedule.repeat, reason };
    const series = { ...terms, id: ids.get(reason), creation: witness.outcomeOf(key) };
    const { runs, fault } = predictRuns(series, { amount, day: schedule.date, troubles }, model);
    if (fault) impossible(`${reason} (${schedule.repeat}, ${payer.country}) was ${fault}`);

    for (const { row, ...run } of runs) expectPayment(model, { ...run, payer, payee, reference: row.reference });
  }
}

export function schedules(): Area {
  const troubles: Span[] = [];
  return {
    operations: { 'schedule a payment': [6, schedulePayment], 'change a schedule': [4, changeSchedule] },
    windDown: (stage) => windDown(stage, troubles).then(() => runOnThe31st(stage)),
    predict: (model) => predict(model, troubles),
  };
}
