import world from 'world-countries';
import { wordKey } from '../../support/vocabulary';

/** Both Congos go by this name, and exports write the three codes for "not available" or its like in French. */
const UNCLEAR: Record<string, string> = {
  congo: 'may be either Congo: write CG or CD',
  na: 'may stand for a missing value: write Namibia, or nothing',
  nc: 'may stand for a missing value: write New Caledonia, or nothing',
  nr: 'may stand for a missing value: write Nauru, or nothing',
};

const NAMERS = ['fr', 'en', 'pt-PT'].map((locale) => new Intl.DisplayNames(locale, { type: 'region' }));

/** What French speakers write and neither source lists. */
const ALSO: Record<string, string[]> = {
  BF: ['Burkina'],
  GN: ['Guinée-Conakry'],
  CD: ['RDC', 'RD Congo'],
  CF: ['Centrafrique', 'RCA'],
  CI: ['RCI'],
};

type WorldCountry = (typeof world)[number];

const spellingsOf = ({ cca2, cca3, name, translations: { fra }, altSpellings, demonyms }: WorldCountry) => [
  ...[cca2, cca3, name.common, name.official, fra?.common, fra?.official],
  ...NAMERS.map((namer) => namer.of(cca2)),
  ...altSpellings,
  ...(ALSO[cca2] ?? []),
  ...Object.values(demonyms).flatMap(({ f, m }) => [f, m]),
];

const BY_SPELLING = new Map<string, Set<WorldCountry>>();
for (const country of world) {
  for (const key of spellingsOf(country).map((spelling) => wordKey(spelling ?? ''))) {
    if (key.length > 1) BY_SPELLING.set(key, (BY_SPELLING.get(key) ?? new Set<WorldCountry>()).add(country));
  }
}

/** The ISO 3166 code of a country given by code, name or nationality, or else what is wrong with the text. */
export function readWorldCountry(text: string): { code: string } | { cause: string } {
  const key = wordKey(text);
  if (Object.hasOwn(UNCLEAR, key)) return { cause: UNCLEAR[key] ?? '' };
  const all = [...(BY_SPELLING.get(key) ?? [])];
  // A territory shares its nationality with the state that it belongs to.
  const states = all.filter(({ independent }) => independent);
  const [code, ...others] = (states.length > 0 ? states : all).map(({ cca2 }) => cca2).sort();
  if (!code) return { cause: 'is not a known country: write its two-letter code, as in SN' };
  return others.length > 0 ? { cause: `may be several countries: write ${[code, ...others].join(' or ')}` } : { code };
}
