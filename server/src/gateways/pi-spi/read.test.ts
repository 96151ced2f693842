import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directoryEntry, offer } from '../../../test/wire';
import { readCallback } from './read';

test('no path or body makes the reader throw', () => {
  const sound = { ...offer, ...directoryEntry };
  const damaged = fc
    .dictionary(fc.constantFrom(...Object.keys(sound)), fc.jsonValue())
    .map((damage) => ({ ...sound, ...damage }));
  const paths = fc.constantFrom('/transferts', '/alias/recherche/reponses', '/demandes-paiements', 'constructor');
  fc.assert(
    fc.property(paths, fc.oneof(damaged, fc.jsonValue()), (path, body) => {
      expect(readCallback(path, body)).toBeTypeOf('object');
    }),
  );
});
