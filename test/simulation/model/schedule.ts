import type { Notification, Transfer } from '@kinkeli/core/api';
import type { Exchange, Span } from '../witness';
import { dayAfter, dayAt, eightOClock, MINUTE, numberOf } from './calendar';
import type { Party } from './directory';
import type { Model } from './model';
import { replay, type Step } from './replay';
import { mayBeRestricted, resetsOf } from './resets';
import { feeOf } from './tariff';

/** What was confirmed, and cannot be edited. */
export interface Series {
  id: string;
  accountId: string;
  payer: Party;
  payee: Party;
  /** The payee's alias may be given up, or pass to someone else. */
  aliasMayMove: boolean;
  repeat: string;
  reason: string;
  creation: Span;
}

interface State {
  status: 'active' | 'paused' | 'completed' | 'failed' | 'deleted';
  /** Of the next run. */
  day: string;
  /** If the next run was moved for one time: the first of the series' own days that it has not replaced. */
  usual?: string;
  /** The day of the month first chosen. */
  chosen: number;
  amount: number;
  /** Each payment as predicted, with the row that History shows for it. */
  runs: { amount: number; fee: number; row: Transfer }[];
  /** The runs whose failure has yet to be notified. */
  failing: Transfer[];
  /** The latest run's row, unless that run failed with none. */
  latest?: Transfer;
}

type Source = (series: Series, model: Model) => Step<State>[];

const CHANGES = ['editSchedule', 'pauseSchedule', 'resumeSchedule', 'deleteSchedule'];
/** Longer than a dead server's claim on a schedule lasts. */
const RECOVERY_TIME = 2 * MINUTE;
/** Between two tries of a delayed run. */
export const LONGEST_WAIT = 5 * MINUTE;

const at = (instant: string): Span => ({ from: Date.parse(instant), to: Date.parse(instant) });

const isShownAs = ({ status, day, amount }: State, shown) =>
  status === 'deleted'
    ? !shown?.id
    : shown?.status === status && shown.amount === amount && (shown.nextRunAt === day || status === 'failed');

/** The day is undefined once a one-off has had its run. */
function skipRun({ repeat }: Series, state: State): State {
  let day = state.usual ?? dayAfter(state.day, repeat, state.chosen);
  while (day <= state.day) day = dayAfter(day, repeat, state.chosen);
  return { ...state, day, usual: undefined };
}

/** A stopped series goes on from its first run that is still ahead. The clock may jump within the span. */
function caughtUp(series: Series, stopped: State, { from, to }: Span): State[] {
  const states = [];
  for (let state = stopped; ; state = skipRun(series, state)) {
    const due = state.day ? eightOClock(state.day, series.payer.country) : Infinity;
    if (due > from) states.push(state);
    if (due > to) return states;
  }
}

function edit(series: Series, state: State, { amount, date: day, thisTimeOnly }): State {
  if (day === state.day) return { ...state, amount };
  const moved: State = { ...state, amount, day, status: state.status === 'paused' && state.day ? 'paused' : 'active' };
  if (!thisTimeOnly || series.repeat === 'none') return { ...moved, usual: undefined, chosen: numberOf(day) };
  return { ...moved, usual: state.usual ?? (state.status === 'failed' ? state : skipRun(series, state)).day };
}

function change(series: Series, state: State, call: Exchange): State[] {
  const { status } = state;
  if (status === 'deleted') return [];
  if (call.name === 'deleteSchedule') return [{ ...state, status: 'deleted' }];
  if (status === 'completed') return [];
  if (call.name === 'pauseSchedule') return status === 'failed' ? [] : [{ ...state, status: 'paused' }];

  const current = status === 'active' ? [state] : caughtUp(series, state, call);
  if (call.name === 'editSchedule') return current.map((one) => edit(series, one, call.input));
  return current.filter(({ day }) => day).map((one) => ({ ...one, status: 'active' }));
}

const changesOf = ({ id }: Series, { witness }: Model) => witness.calls(...CHANGES).filter((call) => call.id === id);

/** A call that got no answer may or may not have had its effect. */
const changesAsked: Source = (series, model) =>
  changesOf(series, model)
    .filter(({ errorCode }) => !errorCode)
    .map((call) => ({
      from: call.from,
      to: call.to,
      description: call.name,
      apply(state) {
        const changed = change(series, state, call);
        return call.answer ? changed.filter((next) => isShownAs(next, call.answer)) : [state, ...changed];
      },
    }));

const resetsSince = ({ payer, creation }: Series, model: Model) =>
  resetsOf(model, payer.userId).filter(({ to }) => to >= creation.from);

const pinResets: Source = (series, model) =>
  resetsSince(series, model).map(({ from, to, answer }) => ({
    ...{ from, to, description: 'a PIN reset' },
    apply: (state) =>
      state.status === 'active' ? [{ ...state, status: 'paused' }, ...(answer ? [] : [state])] : [state],
  }));

const isDue = ({ payer }: Series, { status, day }: State, time: number) =>
  status === 'active' && time >= eightOClock(day, payer.country);

const rowsOf = ({ payer, reason }: Series, { shown }: Model) =>
  shown
    .get(payer.userId)
    .history.filter((it) => it.method === 'scheduled' && it.kind === 'payment' && it.direction === 'out')
    .filter((row) => row.reason === reason);

const runsMade: Source = (series, model) => {
  const { payer, payee, accountId } = series;
  return rowsOf(series, model).map((row) => ({
    ...at(row.createdAt),
    description: 'a run',
    apply(state) {
      const time = Date.parse(row.createdAt);
      if (!isDue(series, state, time) || dayAt(time, payer.country) !== state.day || row.fromAccountId !== accountId)
        return [];
      const next = skipRun(series, state);
      const runs = [...state.runs, { amount: state.amount, fee: feeOf(payer, payee, state.amount), row }];
      const failing = row.status === 'settled' || row.givenUpAt ? state.failing : [...state.failing, row];
      return [{ ...(next.day ? next : { ...state, status: 'completed' }), runs, failing, latest: row }];
    },
  }));
};

/** A run whose transfer never left is due again, unless its schedule was stopped meanwhile. */
const triesGivenUp: Source = (series, model) =>
  rowsOf(series, model)
    .filter(({ givenUpAt }) => givenUpAt)
    .map((row) => ({
      ...at(row.givenUpAt),
      description: 'a try that never left',
      apply(state) {
        if (state.latest !== row || !['active', 'completed'].includes(state.status)) return [];
        const day = dayAt(Date.parse(row.createdAt), series.payer.country);
        return [{ ...state, status: 'active', day, usual: state.status === 'active' ? state.day : undefined }];
      },
    }));

/** Whether a due run could rightly fail at this time, for this cause. */
function mayFail(series: Series, model: Model, { day, amount }: State, cause: string, time: number): boolean {
  const { payer, payee, accountId, aliasMayMove } = series;
  switch (cause) {
    case 'SCHEDULE_MISSED':
      return dayAt(time, payer.country) > day;
    case 'INSUFFICIENT_FUNDS':
    case 'DAILY_LIMIT_EXCEEDED': {
      const price = { amount, fee: feeOf(payer, payee, amount) };
      return model.funds.get(payer.userId).mayExplain(cause, accountId, price, { from: time, to: time });
    }
    case 'ACCOUNT_FROZEN':
      return model.witness.mayBeFrozen(accountId, { from: time, to: time });
    case 'RECOVERY_LIMIT_EXCEEDED':
      return mayBeRestricted(resetsOf(model, payer.userId), { from: time, to: time });
    default:
      return aliasMayMove && ['ALIAS_NOT_FOUND', 'HOLDER_CHANGED'].includes(cause);
  }
}

/** A notice is of a run that made no transfer, or of a transfer that came to nothing, which stops the series if it was the last. */
const failuresNotified: Source = (series, model) => {
  const { notifications, schedules } = model.shown.get(series.payer.userId);
  const listed = [...model.witness.answered('listSchedules').flatMap(({ answer }) => answer.items), ...schedules];
  const failures = listed.filter(({ id, status }) => id === series.id && status === 'failed');

  function apply({ event, createdAt }: Notification, state: State): State[] {
    const time = Date.parse(createdAt);
    const stops = (row: Transfer) => state.status !== 'deleted' && row === state.latest;
    const ended = state.failing
      .filter(({ status }) => status === event)
      .map((row) => ({
        ...state,
        failing: state.failing.filter((other) => other !== row),
        ...(stops(row) && { status: 'failed' }),
      }));
    // The cause is unknown if the customer changed the schedule before they saw it.
    const cause = failures.find(({ nextRunAt }) => nextRunAt === state.day)?.errorCode;
    const refused =
      event === 'failed' && isDue(series, state, time) && (!cause || mayFail(series, model, state, cause, time));
    return refused ? [...ended, { ...state, status: 'failed', latest: undefined }] : ended;
  }

  return notifications
    .filter(({ payloadId, event }) => payloadId === series.id && (event === 'failed' || event === 'rejected'))
    .map((notice) => ({
      ...at(notice.createdAt),
      description: `a ${notice.event} run`,
      apply: (state) => apply(notice, state),
    }));
};

const lastListing: Source = ({ id, payer }, { shown }) => {
  const schedule = shown.get(payer.userId).schedules.find((it) => it.id === id);
  const { status = 'deleted', nextRunAt = '', errorCode } = schedule ?? {};
  const apply = (state: State) => (isShownAs(state, schedule) && state.failing.length === 0 ? [state] : []);
  return [
    { from: Number.MAX_VALUE, to: Infinity, description: `the end, as ${errorCode ?? status} ${nextRunAt}`, apply },
  ];
};

/** Each kind of thing that happens to a schedule. */
const SOURCES: Source[] = [changesAsked, pinResets, runsMade, triesGivenUp, failuresNotified, lastListing];

/** The end of the workers' first round after `due` that nothing kept from the schedule. */
function deadline(due: number, rounds: Span[], hindrances: Span[]): number {
  const first = rounds.find(({ from }) => from >= due);
  if (!first) return Infinity;
  // Any round under way may be the one that claimed it.
  const end = Math.max(...rounds.filter(({ from }) => from <= first.to).map(({ to }) => to));
  const hindered = hindrances.some(({ from, to }) => from <= end && to >= due);
  return hindered ? deadline(end + RECOVERY_TIME, rounds, hindrances) : end;
}

/**
 * Plays a schedule's life from its creation. Gives its runs, and what could not have happened, if anything.
 * `troubles` are the times in which a message to the network may have failed.
 */
export function predictRuns(series: Series, { amount, day, troubles }, model: Model) {
  const { rounds, outages } = model.witness;
  const needsNetwork = series.aliasMayMove || !series.payee.iban;
  const delays = needsNetwork ? troubles.map(({ from, to }) => ({ from, to: to + LONGEST_WAIT })) : [];
  // A worker skips a schedule that a call has locked.
  const calls = [series.creation, ...changesOf(series, model), ...resetsSince(series, model)];
  const hindrances = [...outages, ...delays, ...calls];
  const isOverdue = (state: State, time: number) =>
    state.status === 'active' && time > deadline(eightOClock(state.day, series.payer.country), rounds, hindrances);

  const steps = SOURCES.flatMap((source) => source(series, model))
    .map((step) => ({ ...step, apply: (state: State) => (isOverdue(state, step.from) ? [] : step.apply(state)) }))
    .sort((one, other) => one.to - other.to);
  const { state, left } = replay<State>(
    { status: 'active', day, chosen: numberOf(day), amount, runs: [], failing: [] },
    steps,
  );

  const [stuck] = left;
  const when = stuck && stuck.to < Infinity ? ` at ${new Date(stuck.to).toISOString()}` : '';
  return { runs: state.runs, fault: stuck && `${state.status} for ${state.day}, and then ${stuck.description}${when}` };
}
