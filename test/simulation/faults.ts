import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@kinkeli/core';
import type { WireMessage } from '@kinkeli/dev/network/courier';
import type { Mishap } from '@kinkeli/dev/network/failures';
import type { Link } from '@kinkeli/dev/server/client';
import type { MovableClock } from '@kinkeli/dev/server/clock';
import type { PaymentNetwork } from '@kinkeli/server/gateways/network';
import { createDice, type Dice } from './dice';

/** A call that got no answer. */
export class Lost extends Error {}

export class Tally extends Map<string, number> {
  count<Kind extends string | undefined>(kind: Kind): Kind {
    if (kind) this.set(kind, (this.get(kind) ?? 0) + 1);
    return kind;
  }
}

/** The bank can ask for these again, or do without. The network repeats any other until it is acknowledged. */
const LOSABLE = /^\/(transferts|alias\/\w+|verifications-identites)(\/reponses|\/echecs|\/rejets)?$/;

/** Returns and recalls are few, so they meet faults this much more often, and a short run has some. */
const MONEY_BACK_ODDS = 5;

const MISHAPS = {
  'message refused': 'refused',
  'failure reported, message dropped': 'dropped',
  'failure reported, message taken': 'doubted',
} as const;

/** Breaks things between the parts, for as long as it is `active`. */
export class Faults {
  readonly tally = new Tally();
  active = false;
  /** No message of this type reaches the network. */
  cut?: string;
  private readonly stragglers = new Set<Promise<unknown>>();
  private readonly transfersOnTheWire = new Set<Promise<unknown>>();
  private readonly dice: Record<'wire' | 'mishaps' | 'callbacks' | 'commits', Dice>;

  constructor(
    seed: number,
    private readonly clock: MovableClock,
  ) {
    this.dice = {
      wire: createDice(seed, 'wire'),
      mishaps: createDice(seed, 'mishaps'),
      callbacks: createDice(seed, 'callbacks'),
      commits: createDice(seed, 'commits'),
    };
  }

  draw<Kind extends string>(dice: Dice, probabilities: Record<Kind, number>): Kind | undefined {
    return this.active ? this.tally.count(dice.draw(probabilities)) : undefined;
  }

  /** The adapter times a send by the system's clock, so no jump falls inside one. */
  async jump(milliseconds: number) {
    while (this.transfersOnTheWire.size > 0) await Promise.all(this.transfersOnTheWire);
    this.clock.advance(milliseconds);
  }

  /** Between a phone and the servers. Calls with an idempotency key suffer most. */
  onLink(link: Link, dice: Dice): Link {
    return async (call) => {
      const odds = call.key ? 0.04 : 0.004;
      const fault = this.draw(dice, {
        'request lost': odds,
        'request late': odds,
        'request repeated': odds,
        'reply lost': odds,
      });
      if (fault === 'request late' || fault === 'request repeated') {
        const copy = sleep(fault === 'request late' ? dice.between(1, 300) : 0).then(() => link(call));
        this.stragglers.add(copy.catch(() => {}));
      }
      if (!fault || fault === 'request repeated') return link(call);
      if (fault === 'reply lost') await link(call).catch(() => {});
      throw new Lost();
    };
  }

  /** From the servers to the network. */
  onWire({ send, read }: PaymentNetwork): PaymentNetwork {
    return {
      read,
      send: async (message, timeout) => {
        if (message.type === this.cut && this.tally.count('network cut at 08:00')) return 'unreachable';
        const odds = 0.01 * (['returnMoney', 'recall', 'refuseRecall'].includes(message.type) ? MONEY_BACK_ODDS : 1);
        const fault = this.draw(this.dice.wire, {
          'network unreachable': odds,
          'message lost': odds,
          'acknowledgement lost': 2 * odds,
        });
        if (fault === 'network unreachable') return 'unreachable';
        if (fault === 'message lost') return 'unknown';
        const sending = send(message, timeout);
        if (message.type === 'transfer' || message.type === 'returnMoney') this.transfersOnTheWire.add(sending);
        const delivery = await sending;
        this.transfersOnTheWire.delete(sending);
        return fault ? 'unknown' : delivery;
      },
    };
  }

  /** Inside the network, which reports these on its failure paths. */
  onMessage({ body }: WireMessage): Mishap | undefined {
    const odds = Object.fromEntries(Object.keys(MISHAPS).map((fault) => [fault, body.msgId ? 0.015 : 0]));
    return MISHAPS[this.draw(this.dice.mishaps, odds)];
  }

  /** The bank cannot ask for a return's final status, so that one is never lost. */
  onCallback({ path }: WireMessage, endsReturn: boolean): number[] {
    const dice = this.dice.callbacks;
    const lost = path === '/transferts/reponses' ? 0.05 : LOSABLE.test(path) ? 0.01 : 0;
    const fault = this.draw(dice, {
      'callback lost': endsReturn ? 0 : lost,
      'callback repeated': 0.05,
      'callback reordered': 0.05,
    });
    if (fault === 'callback lost') return [];
    if (fault === 'callback repeated') return [0, dice.pick([0, dice.between(1, 1500)])];
    return [fault ? dice.between(20, 400) : 0];
  }

  async aroundCommit(statement: string, commit, kill: () => void) {
    const dice = this.dice.commits;
    const odds = statement === 'commit' || statement.startsWith('update "transfers"') ? 0.0015 : 0.0001;
    const fault = this.draw(dice, { 'stop before a commit': odds, 'stop after a commit': odds });
    if (fault === 'stop before a commit') kill();
    const result = await commit();
    if (fault === 'stop after a commit') kill();

    const claimedTransfers = statement.startsWith('update "transfers"') && result.rowCount > 0;
    if (claimedTransfers && this.draw(dice, { 'sender stalled': 0.02 })) {
      // Mostly for long enough that a worker asks the network about the transfer meanwhile.
      await this.jump(dice.between(5, 240) * SECOND);
      await sleep(1500);
    }
    return result;
  }

  /** Stops breaking things, and waits for the calls that are still on their way. */
  async cease() {
    this.active = false;
    await Promise.all(this.stragglers);
  }
}
