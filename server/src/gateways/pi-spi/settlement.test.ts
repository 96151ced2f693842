import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADDRESS, endToEndId, msgId, offer, onWire, transfer } from '../../../test/wire';
import { readCallback } from './read';

const status = (statutTransaction, codeRaison) =>
  readCallback('/transferts/reponses', { endToEndId, statutTransaction, codeRaison });

test.each([
  ['ACSC', null, null],
  ['ACCC', 'AC01', null],
  ['RJCT', 'BE01', 'PAYEE_NOT_FOUND'],
  ['RJCT', 'AC06', 'PAYEE_BLOCKED'],
  ['RJCT', 'AB08', 'INSTITUTION_UNAVAILABLE'],
  ['RJCT', 'AM21', 'PAYEE_LIMIT'],
  ['RJCT', 'AM04', 'NETWORK_UNAVAILABLE'],
  ['RJCT', 'FR01', 'TRANSFER_DECLINED'],
  ['RJCT', null, 'TRANSFER_DECLINED'],
])('%s with reason %s ends the transfer with error %s', (state, code, errorCode) => {
  expect(status(state, code)).toEqual({
    type: 'transferEnded',
    endToEndId,
    errorCode,
    reasonCode: (errorCode && code) ?? undefined,
    names: 'nothing',
  });
});

test('a status that is not final ends nothing', () => {
  expect(status('ACSP')).toEqual({ type: 'noEffect' });
  expect(status('PDNG')).toBeNull();
});

test('a status is about the transfer, unless it names a message that the bank received', () => {
  const about = (msgIdDemande) =>
    readCallback('/transferts/reponses', { endToEndId, msgIdDemande, statutTransaction: 'RJCT' }).about;
  const own = [transfer(), onWire({ type: 'askStatus' })].map(({ body }) => body.msgId);
  for (const id of [...own, `MSNB001K${'0f'.repeat(13)}a`, null]) expect(about(id)).toBeUndefined();
  expect(about(msgId)).toBe(msgId);
});

test.each([
  [{}, 'iban'],
  [{ aliasClientPaye: ADDRESS }, 'alias'],
  [{ aliasClientPaye: ADDRESS, canalCommunication: '731' }, 'qr'],
  [{ canalCommunication: '631' }, 'request'],
  [{ canalCommunication: undefined }, 'iban'],
])('an incoming transfer with %o was made by %s', (changes, method) => {
  expect(readCallback('/transferts', { ...offer, ...changes })).toMatchObject({ amount: 2500, method });
});

test("an incoming transfer may keep its sender's message id", () => {
  const sendersId = `MCIB002${'a'.repeat(28)}`;
  expect(readCallback('/transferts', { ...offer, msgId: sendersId })).toMatchObject({ messageId: sendersId });
});

test.each(['0', '-5', '12.5', '1e3', '', '99999999999999999999', null])('the amount %o is refused', (montant) => {
  expect(readCallback('/transferts', { ...offer, montant })).toBeNull();
});

test('whatever reason a stranger writes, the transfer is read and its text can be stored', () => {
  const unit = fc.oneof(fc.constantFrom('\0', '\ud83d', '😀', '\n'), fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (motif) => {
      const reason = readCallback('/transferts', { ...offer, motif }).reason ?? '';
      expect(reason.length).toBeLessThanOrEqual(140);
      expect(reason).not.toMatch(/[\0\n\p{Surrogate}]/u);
    }),
  );
});
