import { parseEmail, parseIban, parsePhone, type Country } from '@kinkeli/core';
import { anyOf, wordKey, type Term } from '../../support/vocabulary';
import type { AccountRecord, CustomerRecord } from '../record-changes';
import { readWorldCountry } from './countries';
import { parseSavedDate } from './dates';
import { balance, identifier, oneOf, typed, upTo, worldCountry, type Read } from './readers';

/** One row: an account and its holder. */
export interface Values extends Required<Omit<CustomerRecord, 'accounts'>>, AccountRecord {
  firstName: string;
  /** For exports whose balances have no sign. */
  side: 'debit' | 'credit' | null;
}
export type Field = keyof Values;

const HOLDER = 'client customer titulaire holder principal principale main primary';
const DATE_FORMAT = 'jj dd mm aaaa yyyy';
const ACCOUNT = 'compte account';

const ofHolder = anyOf(HOLDER);
const ofHome = anyOf(`${HOLDER} résidence domicile adresse address code ISO`);
const ofContact = anyOf(`${HOLDER} numéro adresse address mobile contact personnel perso personal SMS 1`);
const ofDocument = anyOf(`${HOLDER} identité identity identification document`);

/** Qualifiers come in the singular, which takes the "s" off "sénégalais". */
const isNationality = (word: string) =>
  word.length > 3 && [word, `${word}s`].some((spelling) => 'code' in readWorldCountry(spelling));

const NOT_KNOWN = new Set(['inconnu', 'inconnue', 'non renseigné', 'non renseignée', 'ND', 'unknown'].map(wordKey));

/** A fact that a record may lack. A dash or an "unknown" in its cell must not reach the network as the fact. */
const civilStatus = <T>(spellings: Term['spellings'], read: Read<T>) => ({
  spellings,
  qualifiers: anyOf(`${HOLDER} code ISO M H F`),
  mayBeAbsent: true as const,
  read: (text: string) => (!/[\p{L}\d]/u.test(text) || NOT_KNOWN.has(wordKey(text)) ? null : read(text)),
  ifEmpty: null,
});

interface Column<Value> extends Term {
  mayBeAbsent?: true;
  read: Read<Value>;
  /** Without it, the cell must be filled. */
  ifEmpty?: Value;
}

/** Each field's headings and reader. The country comes before the phone number, which it helps to read. */
export const COLUMNS: { [Key in Field]: Column<Values[Key]> } = {
  customerNo: {
    spellings: ['Customer number', 'Numéro client', 'Numéro de client', 'Customer ID', 'Code client'],
    synonyms: ['Customer code', 'ID client', 'Identifiant client', 'Référence client', 'Matricule', 'Radical'],
    qualifiers: anyOf('client numéro'),
    read: identifier,
  },
  name: {
    spellings: ['Name', 'Nom', 'Full name', 'Nom complet', 'Customer name', 'Nom du client', 'Last name', 'Surname'],
    synonyms: ['Nom et prénom', 'Nom de famille', 'Family name', 'Titulaire', 'Titulaire du compte', 'Account holder'],
    qualifiers: ofHolder,
    read: upTo(90),
  },
  firstName: {
    spellings: ['First name', 'Prénom', 'Prénoms'],
    synonyms: ['Given name', 'Forename'],
    qualifiers: ofHolder,
    mayBeAbsent: true,
    read: upTo(49),
    ifEmpty: '',
  },
  birthDate: {
    spellings: ['Birth date', 'Date de naissance', 'Date of birth'],
    synonyms: ['Né le', 'DOB', 'DDN'],
    qualifiers: anyOf(`${HOLDER} ${DATE_FORMAT}`),
    read: typed(parseSavedDate),
  },
  country: {
    spellings: ['Country', 'Pays'],
    qualifiers: ofHome,
    read: oneOf<Country>(
      {
        BJ: ['BJ', 'BEN', 'Bénin'],
        BF: ['BF', 'BFA', 'Burkina Faso', 'Burkina'],
        CI: ['CI', 'CIV', 'RCI', "Côte d'Ivoire", 'Ivory Coast'],
        GW: ['GW', 'GNB', 'Guinée-Bissau', 'Guinea-Bissau', 'Guiné-Bissau'],
        ML: ['ML', 'MLI', 'Mali'],
        NE: ['NE', 'NER', 'Niger'],
        SN: ['SN', 'SEN', 'Sénégal'],
        TG: ['TG', 'TGO', 'Togo'],
      },
      anyOf('république rép republic'),
    ),
  },
  phone: {
    spellings: ['Phone', 'Téléphone', 'Phone number', 'Numéro de téléphone', 'Mobile', 'Tél.'],
    qualifiers: ofContact,
    read: typed(parsePhone),
  },
  email: {
    spellings: ['E-mail', 'Courriel', 'E-mail address', 'Adresse e-mail'],
    synonyms: ['Adresse électronique'],
    qualifiers: ofContact,
    read: typed(parseEmail),
    ifEmpty: null,
  },
  city: { spellings: ['City', 'Ville'], synonyms: ['Town', 'Localité'], qualifiers: ofHome, read: upTo(140) },
  idKind: {
    spellings: ['ID type', 'Type de pièce', 'ID kind', "Type de pièce d'identité"],
    synonyms: ['Nature de la pièce', 'Type de document'],
    qualifiers: ofDocument,
    read: oneOf(
      {
        national_id: [
          'national ID',
          'ID card',
          'identity card',
          'CNI',
          'CNIB',
          'CIN',
          "carte d'identité",
          "carte nationale d'identité",
          'carte CEDEAO',
        ],
        passport: ['passport', 'passeport'],
        consular_card: ['consular card', 'consular', 'consular ID', 'consulaire', "carte d'identité consulaire"],
        residence_card: [
          'residence card',
          'residence permit',
          'carte de séjour',
          'titre de séjour',
          'permis de séjour',
          'carte de résident',
          'carte de résidence',
        ],
      },
      anyOf(
        'carte card national CEDEAO ECOWAS UEMOA biométrique biometric bio électronique numérisée ordinaire ordinary diplomatique diplomatic service',
        isNationality,
      ),
    ),
  },
  idNumber: {
    spellings: ['ID number', 'Numéro de pièce', "Numéro de pièce d'identité"],
    synonyms: ['Référence de la pièce', 'Numéro de document'],
    qualifiers: ofDocument,
    read: identifier,
  },
  sex: civilStatus(
    ['Sex', 'Sexe', 'Gender', 'Genre'],
    oneOf({
      M: ['M', 'H', 'homme', 'masculin', 'masc', 'male', 'man', 'monsieur', 'Mr', '1'],
      F: ['F', 'femme', 'féminin', 'fém', 'female', 'woman', 'madame', 'Mme', 'Mlle', 'Mrs', 'Ms', '2'],
    }),
  ),
  nationality: civilStatus(['Nationality', 'Nationalité', 'Citizenship', 'Pays de nationalité'], worldCountry),
  birthplace: civilStatus(
    ['Birthplace', 'Lieu de naissance', 'Place of birth', 'Ville de naissance', 'Birth city', 'City of birth'],
    upTo(140),
  ),
  birthCountry: civilStatus(['Birth country', 'Pays de naissance', 'Country of birth'], worldCountry),
  iban: { spellings: ['IBAN'], qualifiers: anyOf(`${ACCOUNT} ${HOLDER} numéro code RIB`), read: typed(parseIban) },
  type: {
    spellings: ['Account type', 'Type de compte'],
    synonyms: ['Nature du compte', 'Catégorie de compte'],
    read: oneOf(
      {
        current: ['current', 'courant', 'current account', 'compte courant', 'chèque', 'checking', 'à vue', 'DAV'],
        savings: [
          'savings',
          'épargne',
          'savings account',
          'compte épargne',
          "compte d'épargne",
          'livret',
          "livret d'épargne",
        ],
        wallet: ['wallet', 'portefeuille', 'porte-monnaie'],
      },
      anyOf(
        `${ACCOUNT} dépôt deposit particulier personnel personal individuel individual ordinaire classique simple standard salaire salarié électronique mobile XOF FCFA`,
      ),
    ),
  },
  label: {
    spellings: ['Label', 'Libellé', 'Account label', 'Libellé du compte'],
    mayBeAbsent: true,
    read: upTo(60),
    ifEmpty: '',
  },
  openedOn: {
    spellings: ['Opening date', "Date d'ouverture", 'Opened on'],
    synonyms: ['Ouvert le', 'Date opened', 'Open date', 'Date de création du compte'],
    qualifiers: anyOf(`${ACCOUNT} ${DATE_FORMAT}`),
    read: typed(parseSavedDate),
  },
  openingBalance: {
    spellings: ['Opening balance', 'Solde initial', "Solde d'ouverture", 'Balance', 'Solde'],
    // A date may follow, as in "Solde au 31/12/2026".
    qualifiers: anyOf(
      `${ACCOUNT} comptable ledger actuel current initial montant XOF FCFA F CFA francs au as at`,
      (word) => /^\d+\D\d+\D\d+$/.test(word),
    ),
    read: balance,
  },
  side: {
    spellings: ['Debit or credit', 'Sens', 'Sens du solde', 'Débit/crédit', 'D/C', 'DB/CR', 'DR/CR'],
    mayBeAbsent: true,
    read: oneOf({ debit: ['D', 'DB', 'DR', 'débit', 'débiteur'], credit: ['C', 'CR', 'crédit', 'créditeur'] }),
    ifEmpty: null,
  },
};

export const FIELDS = Object.keys(COLUMNS) as Field[];

export const ACCOUNT_FIELDS: Field[] = ['iban', 'type', 'label', 'openedOn', 'openingBalance', 'side'];

export const headingOf = (field: Field): string => COLUMNS[field].spellings[0];
