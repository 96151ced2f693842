import type { Model } from '../model/model';
import type { Stage } from '../stage';
import type { Turn } from '../turn';

/** One part of the product: what people do with it, and what must come of that. It is made anew for each simulation. */
export interface Area {
  /** Each kind of operation, with how often it comes up and, if only a few customers do it, how many. */
  operations: Record<string, [weight: number, run: (turn: Turn) => Promise<unknown>, customers?: number]>;
  /** Runs once the operations and the faults are over. */
  windDown?(stage: Stage): Promise<void>;
  /** Gives the model the movements that its operations must have made, and checks rules of its own. */
  predict?(model: Model): void | Promise<void>;
}
