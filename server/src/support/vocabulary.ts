import { fold } from '@kinkeli/core';

/** The same for two spellings that differ only in case, accents, punctuation, "N°" for "numéro" or a final "(XOF)". */
export const wordKey = (text: string): string =>
  fold(text)
    .replace(/n[°º]|numero|number/, 'no')
    .replace(/[^a-z\d]/g, '')
    .replace(/(xof|f?cfa)$/, '');

/** "e" and "s" are what is left of "e-mail", "né(e)" and "prénom(s)". */
const PARTICLES = new Set('de du des d la le les l en et sur of the in and e s'.split(' '));

/** Each word, with its abbreviations. */
const ABBREVIATIONS = {
  account: 'acct acc',
  adresse: 'adr',
  balance: 'bal',
  cheque: 'chq',
  client: 'cli clt',
  compte: 'cpt cpte cte',
  consulaire: 'cons consul',
  customer: 'cust',
  date: 'dt dte dat',
  epargne: 'ep epg eparg',
  identite: 'id ident',
  libelle: 'lib',
  mail: 'email mel courriel',
  mobile: 'mob port portable gsm cel cell cellulaire',
  naissance: 'nai nais naiss',
  national: 'nat nationale',
  numero: 'n no nr num nbr number',
  ouverture: 'ouv ouvert',
  passeport: 'pass passep passport',
  piece: 'pce',
  reference: 'ref',
  telephone: 'tel teleph phone',
  type: 'typ',
};

const IN_FULL = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([word, short]) => short.split(' ').map((one) => [one, word])),
);

/** The words that carry the meaning, in full and in the singular. */
function wordsOf(text: string): string[] {
  const written = fold(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/\p{Ll}+|\d[\d/.-]*/gu) ?? [];
  return written
    .filter((word) => !PARTICLES.has(word))
    .map((word) => {
      const singular = word.replace(/(?<=...)s$/, '');
      return IN_FULL.get(word) ?? IN_FULL.get(singular) ?? singular;
    });
}

export type Qualifiers = (word: string) => boolean;

export function anyOf(words: string, more?: Qualifiers): Qualifiers {
  const listed = new Set(wordsOf(words));
  return (word) => listed.has(word) || Boolean(more?.(word));
}

export interface Term {
  /** Messages use the first. */
  spellings: [string, ...string[]];
  /** Other words for it, which give way to a spelling where a file has both. */
  synonyms?: string[];
  /** Words that may be added without changing the meaning. Any other may change it, as in "Pays de naissance". */
  qualifiers?: Qualifiers;
}

/** `distance` is 0 for a listed spelling, 1 for the same words, and 2 for those words with qualifiers. */
export interface Match<Meaning> {
  meaning: Meaning;
  distance: number;
}

/**
 * Reads a heading or a value as exports write it: without its particles, abbreviated, in another order or qualified.
 * Text that fits two meanings equally well has none.
 */
export function vocabulary<Meaning extends string>(terms: Record<Meaning, Term>) {
  const all = Object.entries(terms) as [Meaning, Term][];
  const byKey = new Map(all.flatMap(([meaning, { spellings }]) => spellings.map((text) => [wordKey(text), meaning])));
  const known = all.flatMap(([meaning, { spellings, synonyms = [], qualifiers }]) =>
    [...spellings, ...synonyms].map((text) => ({ meaning, qualifiers, words: wordsOf(text) })),
  );

  return (text: string): Match<Meaning> | undefined => {
    const listed = byKey.get(wordKey(text));
    if (listed) return { meaning: listed, distance: 0 };

    const given = wordsOf(text);
    const matches = known.flatMap(({ meaning, qualifiers, words }) => {
      // A single letter, as is left of "D/C", is too little to go by.
      if (words.join('').length < 2 || !words.every((word) => given.includes(word))) return [];
      const added = given.filter((word) => !words.includes(word));
      return added.every((word) => qualifiers?.(word)) ? { meaning, distance: added.length > 0 ? 2 : 1 } : [];
    });
    const [best, ...others] = matches.sort((one, other) => one.distance - other.distance);
    const isTied = others.some(({ meaning, distance }) => distance === best?.distance && meaning !== best.meaning);
    return isTied ? undefined : best;
  };
}
