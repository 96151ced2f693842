type Hold = () => () => void;

/** Lets holds overlap: the first one starts `hold`, and the last one to be released ends it. */
export function overlapping(hold: Hold): Hold {
  const holders = new Set<symbol>();
  let end: () => void;
  return () => {
    const holder = Symbol();
    if (holders.size === 0) end = hold();
    holders.add(holder);
    return () => {
      if (holders.delete(holder) && holders.size === 0) end();
    };
  };
}

/** Gives two holds. The first holds `hold`, except while the second is held. */
export function suspendable(hold: Hold): [Hold, Hold] {
  const state = { wanted: false, suspended: false };
  let end: (() => void) | undefined;
  const set = (name: keyof typeof state, value: boolean) => {
    state[name] = value;
    end?.();
    end = state.wanted && !state.suspended ? hold() : undefined;
  };
  const holding = (name: keyof typeof state) =>
    overlapping(() => {
      set(name, true);
      return () => set(name, false);
    });
  return [holding('wanted'), holding('suspended')];
}
