import { fold } from '@kinkeli/core';
import { vocabulary, wordKey, type Match, type Term } from '../support/vocabulary';
import { quoted } from './operator-error';

export interface Column extends Term {
  mayBeAbsent?: true;
}

/** What the operator says of some headings. A column whose field is null is not to be read. */
export type ChosenColumns<Field> = { heading: string; field: Field | null }[];

export const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** A heading such as "#" has no letters. */
const keyOf = (heading: string): string => wordKey(heading) || fold(heading);

export function headerReader<Field extends string>(columns: Record<Field, Column>, chosen: ChosenColumns<Field> = []) {
  const recognise = vocabulary(columns);
  const choices = new Map(chosen.map(({ heading, field }) => [keyOf(heading), field]));

  function match(heading: string): Match<Field> | undefined {
    const meaning = choices.get(keyOf(heading));
    if (meaning === undefined) return recognise(heading);
    return meaning === null ? undefined : { meaning, distance: -1 };
  }

  return {
    isKnown: (heading: string): boolean => match(heading) !== undefined,

    /** Gives each field the column whose heading is closest, and says what keeps it from doing so. */
    place(headings: string[]) {
      const matches = headings.map(match);
      const places = new Map<Field, number>();
      const unclear = chosen
        .filter(({ heading }) => !headings.some((found) => keyOf(found) === keyOf(heading)))
        .map(({ heading }) => `no column is headed ${quoted(heading)}`);

      for (const [field, { spellings, mayBeAbsent }] of Object.entries(columns) as [Field, Column][]) {
        const found = matches.flatMap((one, index) => (one?.meaning === field ? { ...one, index } : []));
        const least = Math.min(...found.map(({ distance }) => distance));
        const closest = found.filter(({ distance }) => distance === least).map(({ index }) => index);
        if (closest.length > 1)
          unclear.push(`columns ${closest.map(letterOf).join(' and ')} each give ${quoted(spellings[0])}`);
        else if (closest[0] !== undefined) places.set(field, closest[0]);
        else if (!mayBeAbsent) unclear.push(`no column ${spellings.slice(0, 2).map(quoted).join(' or ')}`);
      }
      return { places, unclear };
    },
  };
}
