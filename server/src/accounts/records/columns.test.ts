import { expect, test } from 'vitest';
import { vocabulary } from '../../support/vocabulary';
import { COLUMNS } from './columns';
import { Unreadable } from './readers';

const match = vocabulary(COLUMNS);

test.each([
  ['customerNo', ['Num. client', 'NUM_CLI', 'N° du client', 'Réf. client', 'Matricule client', 'Cust No']],
  ['name', ['Nom client', 'Nom & Prénoms', 'Prénom(s) et nom', 'Nom du titulaire']],
  ['birthDate', ['Date naissance', 'Dt naiss.', 'DateNaissance', 'Né(e) le', 'Date de naissance (JJ/MM/AAAA)']],
  ['phone', ['Tél. mobile', 'N° tél.', 'Téléphone portable', 'GSM', 'Mobile phone number', 'Téléphone 1']],
  ['email', ['Mail', 'Adresse mail', 'Mél.', 'E-mail du client']],
  ['country', ['Pays de résidence', 'Code pays']],
  ['birthCountry', ['Pays naissance', 'Code pays naiss.']],
  ['birthplace', ['Lieu naiss.', 'Ville naissance']],
  ['sex', ['Sexe (M/F)']],
  ['idKind', ['Type pièce', 'Nature pièce d’identité', 'Type of ID']],
  ['idNumber', ['N° pièce', 'Nº de la pièce', 'Num pièce identité']],
  ['iban', ['N° IBAN', 'IBAN du compte']],
  ['type', ['Type compte', 'Type cpte', 'Type of account']],
  ['openedOn', ['Date ouverture', 'Date ouv. compte', 'Ouvert le']],
  ['openingBalance', ['Solde ouverture', 'Solde comptable', 'Solde en F CFA', 'Solde au 31/12/2026']],
  [
    undefined,
    [
      'N° compte',
      'Type client',
      'Tél. fixe',
      'Téléphone 2',
      'Nom agence',
      'Nom de la mère',
      'Solde disponible',
      'Solde débiteur',
      'Solde (en 000)',
      'Solde EUR',
      'Date',
      'N°',
      'Client',
      'ID',
      'C',
      'de',
      '',
    ],
  ],
])('the headings of %s', (field, headings) => {
  for (const heading of headings) expect([heading, match(heading)?.meaning]).toEqual([heading, field]);
});

test.each([
  [
    'idKind',
    'national_id',
    ['CNI CEDEAO', 'C.N.I.', 'Carte identité biométrique', 'Carte nat. d’identité', 'CNI sénégalaise'],
  ],
  ['idKind', 'passport', ['Passeport CEDEAO', 'Passeport français', 'Pass. diplomatique']],
  [
    'idKind',
    'consular_card',
    ['Carte consulaire', 'Carte d’identité consulaire', 'Carte cons. malienne', 'consular_card'],
  ],
  ['idKind', 'residence_card', ['Carte de séjour', 'Titre séjour', 'CARTE RESIDENT', 'Residence permit']],
  ['type', 'current', ['Compte chèque', 'Compte de chèques', 'Cpte chq particulier', 'Compte à vue', 'Dépôt à vue']],
  ['type', 'savings', ['Cpte épargne', 'Compte sur livret', 'Épargne simple']],
  ['country', 'CI', ['Rép. de Côte d’Ivoire', 'Cote Ivoire']],
])('the values of %s that mean %s', (field, value, texts) => {
  for (const text of texts) expect([text, COLUMNS[field].read(text)]).toEqual([text, value]);
});

test.each([
  ['idKind', ['Permis de conduire', 'Récépissé CNI', 'CNI ou passeport', 'Carte', 'Carte d’électeur']],
  ['type', ['Compte', 'Compte à terme', 'Épargne bloquée', 'Compte courant EUR', 'Chèque épargne']],
  ['country', ['Guinée', 'Nigeria']],
])('values of %s that mean something else are not guessed', (field, texts) => {
  for (const text of texts) expect([text, COLUMNS[field].read(text)]).toEqual([text, expect.any(Unreadable)]);
});
