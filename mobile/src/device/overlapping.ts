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
