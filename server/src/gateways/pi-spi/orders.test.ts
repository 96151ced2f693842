import { expect, test } from 'vitest';
import { ADDRESS, customer, endToEndId, transfer } from '../../../test/wire';

test("a transfer repeats its lookup's identity data, and says where the payer is", () => {
  expect(transfer()).toEqual({
    path: '/transferts',
    body: {
      msgId: 'MSNB00120270107120000ABCDEFGHJKLMNP',
      endToEndId,
      montant: '10000',
      canalCommunication: '633',
      latitudeClientPayeur: '14.42',
      longitudeClientPayeur: '-16.96',
      dateHeureAcceptation: '2027-01-07T12:00:05.000Z',
      nomClientPayeur: 'Ndèye Faye',
      typeClientPayeur: 'P',
      paysClientPayeur: 'SN',
      villeClientPayeur: 'Mbour',
      dateNaissanceClientPayeur: '1988-06-01',
      systemeIdentificationClientPayeur: 'CCPT',
      numeroIdentificationClientPayeur: 'A01234567',
      ibanClientPayeur: customer.iban,
      typeCompteClientPayeur: 'SVGS',
      deviseCompteClientPayeur: 'XOF',
      aliasClientPayeur: ADDRESS,
      codeMembreParticipantPaye: 'TGE010',
      nomClientPaye: 'Yao Adjo',
      typeClientPaye: 'P',
      paysClientPaye: 'TG',
      villeClientPaye: 'Kara',
      dateNaissanceClientPaye: '1990-02-03',
      systemeIdentificationClientPaye: 'NIDN',
      numeroIdentificationClientPaye: '0042',
      otherClientPaye: '90000002',
      typeCompteClientPaye: 'TRAN',
      deviseCompteClientPaye: 'XOF',
      aliasClientPaye: '+22890000002',
    },
  });
});

test('a transfer carries its channel, reference, reason and schedule mark', () => {
  expect(transfer({ channel: '400', reference: 'T-17', reason: 'Pain', scheduled: true }).body).toMatchObject({
    canalCommunication: '400',
    identifiantTransaction: 'T-17',
    motif: 'Pain',
    typeTransaction: 'PRMG',
  });
});
