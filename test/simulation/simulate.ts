import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, SECOND } from '@kinkeli/core';
import { holderOf } from '@kinkeli/dev/network/holders';
import { newEndToEndId, newMessageId } from '@kinkeli/dev/network/messages';
import { Refused } from '@kinkeli/dev/server/client';
import { AREAS } from './areas';
import type { Area } from './areas/area';
import { audit, unfinished } from './audit';
import { createDice, type Dice } from './dice';
import { Lost, Tally } from './faults';
import { buildStage, type LoggedMessage, type Stage } from './stage';

export interface Simulation {
  seed: number;
  operations: number;
  /** Sees the bank's messages and the network's callbacks, in the network's order. */
  onMessage?: (message: LoggedMessage) => void;
}

const AT_ONCE = 48;
const WORKER_INTERVAL = 400;
const SETTLING_ROUNDS = 10;
const MODE_AFTER = { 'network silent': 'silent', 'network slow': 'slow', 'network rejecting': 'reject' } as const;

/** Past a status question, a quote's life, a session's, a request's, or to the hour at which schedules run. */
function aJump(dice: Dice, now: Date): number {
  const toMorning = DAY - ((now.getTime() - 8 * HOUR) % DAY);
  return dice.pick([30 * SECOND, 70 * SECOND, 2 * MINUTE, 6 * MINUTE, 15 * HOUR, 6 * DAY, toMorning, toMorning]);
}

/** The faults that fall between operations. */
async function disturb({ faults, network, clock, witness, contradicted }: Stage, dice: Dice) {
  const fault = faults.draw(dice, {
    'clock jump': 0.008,
    'network silent': 0.002,
    'network slow': 0.001,
    'network rejecting': 0.001,
    'callback about nothing known': 0.004,
    'callback that contradicts': witness.ended.length > 0 ? 0.004 : 0,
  });
  const sayOf = (endToEndId: string, settled: boolean) =>
    network.postIntact('/transferts/reponses', {
      msgId: newMessageId(),
      endToEndId,
      statutTransaction: settled ? 'ACSC' : 'RJCT',
    });

  if (fault === 'clock jump') await faults.jump(aJump(dice, clock.now()));
  else if (fault === 'callback about nothing known')
    await sayOf(newEndToEndId('MLB871', clock.now()), dice.chance(0.5));
  else if (fault === 'callback that contradicts') {
    const { reference, status } = witness.ended.pop();
    contradicted.push(reference);
    await sayOf(reference, status !== 'settled');
  } else if (fault) void network.setMode(MODE_AFTER[fault]);
  else if (dice.chance(0.02)) void network.setMode('settle');
}

/** With the faults over, lets hours pass until nothing is left to do, or it is clear that something never will be done. */
async function settle(stage: Stage, areas: Area[]) {
  await stage.faults.cease();
  await stage.network.setMode('settle');
  await stage.idle();
  for (const area of areas) await area.windDown?.(stage);
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    await stage.faults.jump(2 * HOUR);
    await Promise.all([stage.network.runDue(), stage.runDue()]);
    await stage.idle();
    if (round > 0 && (await unfinished(stage)).length === 0) return;
  }
}

/**
 * The seed fixes what each operation sets out to do and the order of the faults. Which call meets which fault, and
 * who wins a race, depends on timing, since the servers and the database are real.
 */
export async function simulate({ seed, operations, onMessage }: Simulation) {
  const stage = await buildStage(seed, onMessage);
  const areas = AREAS.map((create) => create());
  const available: Area['operations'] = Object.assign({}, ...areas.map((area) => area.operations));
  const weighted = Object.entries(available).flatMap(([kind, [weight]]) => Array<string>(weight).fill(kind));
  const kinds = new Tally(Object.keys(available).map((kind) => [kind, 0]));
  const outcomes = new Tally();
  let started = 0;

  async function operate(number: number) {
    await disturb(stage, createDice(seed, 'before', number));
    const dice = createDice(seed, 'operation', number);
    const [, run, customers] = available[kinds.count(dice.pick(weighted))];
    const customer = dice.pick(stage.customers.slice(0, customers));
    const call = customer.over(stage.faults.onLink(stage.link, createDice(seed, 'link', number)));
    try {
      await run({ ...stage, dice, customer, call, reason: `Operation ${number}` });
      outcomes.count('done');
    } catch (error) {
      if (!(error instanceof Refused || error instanceof Lost)) throw error;
      outcomes.count(error instanceof Refused ? error.refusal.errorCode : 'given up for lack of an answer');
    }
  }
  async function keepOperating() {
    while (started < operations) await operate(++started);
  }
  async function keepWorking() {
    const rounds = [];
    while (started < operations) rounds.push(stage.runDue(), await sleep(WORKER_INTERVAL));
    await Promise.all(rounds);
  }

  try {
    stage.faults.active = true;
    await Promise.all([keepWorking(), ...Array.from({ length: AT_ONCE }, keepOperating)]);
    await settle(stage, areas);
    const { rows } = await stage.store.pool.query(
      `select concat_ws(' ', direction, case kind when 'payment' then method::text else kind::text end, status) as kind, count(*)::int
       from transfers group by 1`,
    );
    const transfers = new Tally(rows.map(({ kind, count }) => [kind, count]));
    const channels = new Tally();
    for (const { direction, status, channel, outsider } of stage.network.books.transfers.values()) {
      if (direction === 'out' && status === 'settled') channels.count(`${channel} to ${holderOf(outsider).category}`);
    }
    return {
      operations: kinds,
      outcomes,
      transfers,
      channels,
      faults: stage.faults.tally,
      findings: await audit(stage, areas),
    };
  } finally {
    started = operations;
    await stage.close();
  }
}
