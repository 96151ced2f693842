import { expect, test } from 'vitest';
import { customer, onWire, transfer } from '../../../test/wire';
import { readCallback } from './read';

test('an alias with no phone number asks for a payment address', () => {
  const create = (phone) => onWire({ type: 'createAlias', id: 'a', holder: customer, phone }).body;
  expect(create(null)).toMatchObject({ typeAlias: 'SHID', numeroPasseport: 'A01234567' });
  expect(create(null)).not.toHaveProperty('valeurAlias');
  expect(create('+221780000009')).toMatchObject({ typeAlias: 'MBNO', valeurAlias: '+221780000009' });
});

test('a creation has the civil status that there is, and names of 35 characters at most', () => {
  const create = (facts) =>
    onWire({ type: 'createAlias', id: 'a', holder: { ...customer, ...facts }, phone: null }).body;
  const city = 'Commune de Sicap-Liberté, arrondissement de Grand Dakar';
  expect(create({ name: 'Maria da Conceição Nhaga Lopes Correia', city, sex: 'F', nationality: 'PT' })).toMatchObject({
    nomClient: 'Maria da C. Nhaga Lopes Correia',
    villeClient: 'Commune de Sicap-Liberté, arrondiss',
    genreClient: '2',
    nationaliteClient: 'PT',
  });
  expect(create({ sex: null })).not.toHaveProperty('genreClient');
});

test("a modification carries a passport's number, and not an identity card's", () => {
  const modify = (idKind) => onWire({ type: 'modifyAlias', alias: 'a', holder: { ...customer, idKind } }).body;
  expect(modify('national_id')).toEqual({ alias: 'a', telephoneClient: customer.phone, villeClient: customer.city });
  expect(modify('passport').numeroPasseport).toBe('A01234567');
});

test.each(['consular_card', 'residence_card'])(
  'a %s is not passed off as a document that the network knows',
  (idKind) => {
    const holder = { ...customer, idKind };
    const about = (type) => onWire({ type, id: 'a', alias: 'a', holder, phone: null, inReplyTo: 'M', asker: 'TGE010' });
    for (const { body } of [
      ...['createAlias', 'modifyAlias', 'answerIbanCheck'].map(about),
      transfer({ payer: holder }),
    ]) {
      expect(Object.values(body)).toContain(customer.city);
      expect(
        Object.keys(body).filter((name) => /identification|passeport/i.test(name) && !name.endsWith('Paye')),
      ).toEqual([]);
    }
  },
);

test('a refusal gives its cause, and the address that it quotes', () => {
  const [id, address] = [crypto.randomUUID(), crypto.randomUUID()];
  const refusal = { idCreationAlias: id, statut: 'ECHEC', raisonRejet: 'Forbidden' };
  const read = (more) => readCallback('/alias/creation/reponses', { ...refusal, ...more });
  expect(read({})).toEqual({ type: 'aliasCreated', id, alias: null, cause: 'Forbidden' });
  for (const informationsAdditionnelles of [`${id} : existe déjà sous ${address}.`, { alias: { shid: address } }])
    expect(read({ informationsAdditionnelles }).quotedAddress).toBe(address);

  for (const path of ['/alias/modification/reponses', '/alias/suppression/reponses'])
    expect(readCallback(path, { ...refusal, alias: 'a' })).toEqual({
      type: 'aliasChangeRefused',
      alias: 'a',
      cause: 'Forbidden',
    });
});

test('a removal says whether the account was closed', () => {
  const reasonFor = (accountClosed) =>
    onWire({ type: 'removeAlias', alias: 'a', accountClosed }).body.raisonSuppression;
  expect([reasonFor(false), reasonFor(true)]).toEqual(['DEMANDE_CLIENT', 'FERMETURE_COMPTE_CLIENT']);
});
