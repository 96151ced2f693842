// The fields that the network takes in each of the bank's messages. It refuses any other.
import { z } from 'zod';
import { RECALL_CODES, REQUEST_CHANNELS } from './books';
import type { Side } from './holders';

const ZONE = '(BJ|BF|CI|GW|ML|NE|SN|TG)';
const MEMBER = `${ZONE}[B-F]\\d{3}`;
const like = (pattern: string) => z.string().regex(new RegExp(`^${pattern}$`));

const text = z.string().regex(/\S/);
const optional = text.optional();
const short = text.max(35);
const msgId = like(`M${MEMBER}[a-zA-Z\\d]{28}`);
const endToEndId = like(`E${MEMBER}\\d{14}[a-zA-Z\\d]{14}`);
const member = like(MEMBER);
const iban = like(`${ZONE}\\d{2}${ZONE}\\d{22}`);
const francs = like('\\d+');
const zoneCountry = like(ZONE);
const anyCountry = like('[A-Z]{2}');
const phone = like('\\+(22[1356789]|245)\\d{8,12}');
const degrees = like('-?\\d{1,3}(\\.\\d+)?');
const category = z.enum(['P', 'C', 'B', 'G']);
const accountType = z.enum(['CACC', 'SVGS', 'TRAN', 'LLSV', 'TRAL', 'VACC', 'TAXE']);
const idSystem = z.enum(['TXID', 'CCPT', 'NIDN']);
const reply = { msgId, endToEndId, msgIdDemande: like('MPIUMOA[a-zA-Z\\d]{28}') };

const PARTY = {
  nomClient: text,
  typeClient: category,
  paysClient: zoneCountry,
  villeClient: optional,
  adresseClient: optional,
  dateNaissanceClient: z.iso.date().optional(),
  villeNaissanceClient: optional,
  paysNaissanceClient: anyCountry.optional(),
  systemeIdentificationClient: idSystem.optional(),
  numeroIdentificationClient: optional,
  numeroRCCMClient: optional,
  identificationFiscaleCommercant: optional,
  typeCompteClient: accountType,
  deviseCompteClient: z.literal('XOF'),
  ibanClient: iban.optional(),
  otherClient: optional,
  aliasClient: optional,
};

const partyOn = <Ending extends Side>(side: Ending) =>
  Object.fromEntries(Object.entries(PARTY).map(([stem, field]) => [stem + side, field])) as {
    [Stem in keyof typeof PARTY as `${Stem}${Ending}`]: (typeof PARTY)[Stem];
  };

const PAYMENT = {
  msgId,
  endToEndId,
  ...partyOn('Payeur'),
  ...partyOn('Paye'),
  montant: francs,
  motif: text.max(140).optional(),
  referenceBulk: optional,
  typeDocumentReference: z.enum(['CINV', 'CMCN', 'DISP', 'PUOR']).optional(),
  numeroDocumentReference: short.optional(),
  montantAchat: francs.optional(),
  montantRetrait: francs.optional(),
  fraisRetrait: francs.optional(),
};

export const transfer = z.strictObject({
  ...PAYMENT,
  canalCommunication: z.enum([...REQUEST_CHANNELS, '000', '300', '400', '633', '731', '733', '999']),
  dateHeureAcceptation: z.iso.datetime({ precision: 3 }),
  codeMembreParticipantPaye: member,
  codeMembreParticipantPayeur: member.optional(),
  identifiantTransaction: short.optional(),
  typeTransaction: z.enum(['PRMG', 'DISP']).optional(),
  latitudeClientPayeur: degrees.optional(),
  longitudeClientPayeur: degrees.optional(),
});

export type TransferMessage = z.output<typeof transfer>;

export const statusQuestion = z.strictObject({ msgId, endToEndId });

export const transferAnswer = z.strictObject({
  ...reply,
  statutTransaction: z.enum(['ACSP', 'RJCT']),
  codeRaison: like('[a-zA-Z\\d]{4}').optional(),
  informationsAdditionnelles: text.max(105).optional(),
  referenceBulk: optional,
  identifiantTransaction: optional,
  codeService: z.literal('PP2P').optional(),
});

/** As a person may make one. Dates, discounts, mandates and a deferred debit are for businesses. */
export const request = z.strictObject({
  ...PAYMENT,
  canalCommunication: z.literal('631'),
  clientDemandeur: z.literal('X'),
  identifiantDemandePaiement: short,
  codeMembreParticipantPayeur: member,
  aliasClientPayeur: text,
  aliasClientPaye: text,
  villeClientPaye: text,
  systemeIdentificationClientPaye: idSystem,
  numeroIdentificationClientPaye: text,
  latitudeClientPaye: degrees.optional(),
  longitudeClientPaye: degrees.optional(),
});

export const requestRefusal = z.strictObject({
  ...reply,
  identifiantDemandePaiement: text,
  referenceBulk: optional,
  statut: z.literal('RJCT'),
  codeRaison: z.enum(['BE05', 'AM09', 'APAR', 'FR01', 'AM02', 'AC04', 'AC06']),
});

export const returnOfFunds = z.strictObject({
  msgId,
  endToEndId,
  montantRetourne: francs,
  raisonRetour: z.enum(['AC06', 'AC07', 'FR01', 'MD06', 'BE01', 'RR04', 'CUST']),
});

export const recall = z.strictObject({
  msgId,
  endToEndId,
  codeMembreParticipantPaye: member,
  raison: z.enum(RECALL_CODES),
});

export const recallRefusal = z.strictObject({
  ...reply,
  codeMembreParticipantPayeur: member,
  statut: z.literal('RJCR'),
  raison: z.enum(['CUST', 'AC04', 'ARDT']),
});

export const search = z.strictObject({ endToEndId, alias: text });

const CHECKED_ACCOUNT = { ibanClient: iban.optional(), otherClient: optional, codeMembreParticipant: member };

export const accountCheck = z.strictObject({ msgId, endToEndId, ...CHECKED_ACCOUNT });

export const accountCheckAnswer = z.strictObject({
  ...reply,
  ...CHECKED_ACCOUNT,
  resultatVerification: z.enum(['true', 'false']),
  codeRaison: z.literal('AC01').optional(),
  typeCompte: accountType.exclude(['LLSV', 'VACC']).optional(),
  devise: z.literal('XOF').optional(),
  nomClient: optional,
  typeClient: category.optional(),
  paysResidence: zoneCountry.optional(),
  villeClient: optional,
  adresseComplete: optional,
  dateNaissance: z.iso.date().optional(),
  villeNaissance: optional,
  paysNaissance: anyCountry.optional(),
  systemeIdentification: idSystem.optional(),
  numeroIdentification: optional,
  numeroRCCMClient: optional,
  identificationFiscaleCommercant: optional,
});

const CHANGEABLE = {
  villeClient: short.optional(),
  adresseClient: optional,
  emailClient: optional,
  photoClient: optional,
  numeroPasseport: short.optional(),
  denominationSociale: optional,
  preConfirmation: z.boolean().optional(),
};

/** For a person with an account at a bank, as every customer of this bank is. */
export const aliasCreation = z.strictObject({
  ...CHANGEABLE,
  idCreationAlias: text,
  typeAlias: z.enum(['SHID', 'MBNO']),
  valeurAlias: phone.optional(),
  nomClient: short,
  categorieClient: z.literal('P'),
  genreClient: z.enum(['1', '2']),
  nationaliteClient: anyCountry,
  dateNaissanceClient: z.iso.date(),
  villeNaissanceClient: text,
  paysNaissanceClient: anyCountry,
  paysResidenceClient: zoneCountry,
  telephoneClient: phone,
  codePostaleClient: optional,
  nomMere: optional,
  identificationNationaleClient: optional,
  participant: member,
  iban,
  typeCompte: accountType,
  dateOuvertureCompte: z.iso.date(),
});

export const aliasChange = z.strictObject({
  ...CHANGEABLE,
  alias: text,
  paysResidenceClient: zoneCountry.optional(),
  telephoneClient: phone.optional(),
  codePostalClient: optional,
});

export const aliasRemoval = z.strictObject({
  alias: text,
  raisonSuppression: z.enum(['DEMANDE_CLIENT', 'FERMETURE_COMPTE_CLIENT']),
});

export const claim = z.strictObject({ alias: phone });
export const claimReading = z.strictObject({ identifiantRevendication: text });
export const claimRejection = claimReading.extend({ dateAction: z.iso.datetime({ precision: 3 }) });
export const claimAcceptance = claimRejection.extend({ auteurAction: z.enum(['CLIENT', 'PARTICIPANT']) });

export const listRequest = z.strictObject({ msgId, requete: z.literal('ALLL') });

/** The bank asks for no invoice, which is the third type. */
export const reportRequest = z.strictObject({
  msgId,
  typeRapport: z.enum(['COMP', 'TRANS']),
  dateDebutPeriode: z.iso.date(),
  heureDebutPeriode: like('([01]\\d|2[0-3])(:[0-5]\\d){2}\\.\\d{3}Z'),
});

export type ReportRequest = z.output<typeof reportRequest>;

export const reportDownload = z.strictObject({ id: text });
