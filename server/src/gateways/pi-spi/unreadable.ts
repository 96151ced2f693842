import type { Inbound } from '../network';
import { END_TO_END_ID } from './identifiers';

/** Wider than the two known paths, since the network spells some of its paths in two ways. */
const LOOKUP_ANSWER = /^\/(alias\/recherche|verifications-identites\/)/;

/** An answer to a lookup that cannot be read still ends the lookup, and is not kept. Null for any other callback. */
export function unreadableLookupAnswer(path: string, body: unknown): Inbound<'notice'> | null {
  if (!LOOKUP_ANSWER.test(path)) return null;
  const written = body instanceof Object && 'endToEndId' in body ? body.endToEndId : body;
  const endToEndId =
    typeof written === 'string' ? written.split(/\W+/).find((word) => END_TO_END_ID.test(word)) : undefined;
  return {
    type: 'notice',
    kind: 'unreadable',
    reference: endToEndId,
    summary: 'An answer to a lookup could not be read',
    confidential: true,
    outcomes: endToEndId ? [{ type: 'lookupAnswered', endToEndId, answer: 'unavailable' }] : [],
  };
}
