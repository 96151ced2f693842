import { createHash } from 'node:crypto';

/** Random choices that follow from the labels alone. Each operation has its own, so timing does not shift them. */
export function createDice(...labels: (string | number)[]) {
  let throws = 0;
  const fraction = () => createHash('sha1').update(`${labels} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (lowest: number, highest: number) => lowest + Math.floor(fraction() * (highest - lowest + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)],
    /** One of the names by its probability, or undefined with the probability that is left over. */
    draw<Name extends string>(probabilities: Record<Name, number>): Name | undefined {
      let left = fraction();
      return (Object.keys(probabilities) as Name[]).find((name) => (left -= probabilities[name]) < 0);
    },
  };
}

export type Dice = ReturnType<typeof createDice>;
