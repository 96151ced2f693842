import type { Span } from '../witness';

/** Something that happened at one moment of its span. */
export interface Step<State> extends Span {
  description: string;
  /** The states that it may lead to from this one. None if it cannot happen in this one. */
  apply(state: State): State[];
}

/**
 * Looks for an order of the steps, true to their spans, in which each is possible: a check of linearizability.
 * If there is none, it returns the state that got furthest, and the steps that were left.
 */
export function replay<State>(state: State, steps: Step<State>[]): { state: State; left: Step<State>[] } {
  let best = { state, left: steps };
  const firstEnd = Math.min(...steps.map(({ to }) => to));
  for (const step of steps.filter(({ from }) => from <= firstEnd)) {
    const others = steps.filter((other) => other !== step);
    for (const next of step.apply(state)) {
      const reached = replay(next, others);
      if (reached.left.length === 0) return reached;
      if (reached.left.length < best.left.length) best = reached;
    }
  }
  return best;
}
