import type { ForeignParty, OutboundMessage, OwnParty } from '../network';
import { OTHER_INSTITUTION_FIELD, REFERENCE_FIELD, REFUSAL_CODES } from './assumptions';
import { NETWORK_IBAN, newMessageId, transferMessageId } from './identifiers';
import type { Side } from './parties';

/** A field that is undefined is left out of the JSON. */
type Fields = Record<string, string | undefined>;
type Message<Type> = Extract<OutboundMessage, { type: Type }>;
type Written = { path: string; body: Fields } | null;

const ACCOUNT_TYPES = { current: 'CACC', savings: 'SVGS', wallet: 'TRAN' };
const ID_KINDS = { national_id: 'NIDN', passport: 'CCPT' };
const PERSON = 'P';
const CURRENCY = 'XOF';

const ownFields = (party: OwnParty): Fields => ({
  nomClient: party.name,
  typeClient: PERSON,
  paysClient: party.country,
  villeClient: party.city,
  dateNaissanceClient: party.birthDate,
  systemeIdentificationClient: ID_KINDS[party.idKind],
  numeroIdentificationClient: party.idNumber,
  ibanClient: party.iban,
  typeCompteClient: ACCOUNT_TYPES[party.accountType],
  deviseCompteClient: CURRENCY,
  aliasClient: party.paymentAddress ?? undefined,
});

const foreignFields = (party: ForeignParty): Fields => ({
  ...party.details,
  nomClient: party.name,
  paysClient: party.country,
  numeroIdentificationClient: party.idNumber,
  deviseCompteClient: CURRENCY,
  aliasClient: party.alias,
});

function withParties(body: Fields, parties: Record<Side, Fields>): Fields {
  for (const [side, fields] of Object.entries(parties)) {
    for (const [stem, value] of Object.entries(fields)) body[stem + side] = value;
  }
  return body;
}

function transfer(message: Message<'transfer'>): Written {
  const { endToEndId, payer, payee } = message;
  if (!NETWORK_IBAN.test(payer.iban)) return null;
  const body = {
    msgId: transferMessageId(endToEndId),
    endToEndId,
    montant: String(message.amount),
    codeMembreParticipantPaye: payee.participant,
    canalCommunication: message.channel,
    dateHeureAcceptation: message.acceptedAt.toISOString(),
    [REFERENCE_FIELD]: message.reference ?? undefined,
    typeTransaction: message.scheduled ? 'PRMG' : undefined,
    motif: message.reason ?? undefined,
  };
  return { path: '/transferts', body: withParties(body, { Payeur: ownFields(payer), Paye: foreignFields(payee) }) };
}

function requestPayment(message: Message<'requestPayment'>): Written {
  const { requester, payer } = message;
  if (!NETWORK_IBAN.test(requester.iban) || !requester.paymentAddress || !payer.alias) return null;
  const body = {
    msgId: newMessageId(requester.participant),
    endToEndId: message.endToEndId,
    identifiantDemandePaiement: message.reference,
    montant: String(message.amount),
    autorisationModificationMontant: 'false',
    codeMembreParticipantPayeur: payer.participant,
    canalCommunication: '631',
    dateHeureLimiteAction: message.expiresAt.toISOString(),
    motif: message.reason ?? undefined,
  };
  return {
    path: '/demandes-paiements',
    body: withParties(body, { Payeur: foreignFields(payer), Paye: ownFields(requester) }),
  };
}

function answerIbanCheck({ from, inReplyTo, endToEndId, asker, holder }: Message<'answerIbanCheck'>): Written {
  const verdict =
    holder && NETWORK_IBAN.test(holder.iban)
      ? {
          resultatVerification: 'true',
          ibanClient: holder.iban,
          typeCompte: ACCOUNT_TYPES[holder.accountType],
          devise: CURRENCY,
          nomClient: holder.name,
          typeClient: PERSON,
          paysResidence: holder.country,
          villeClient: holder.city,
          dateNaissance: holder.birthDate,
          systemeIdentification: ID_KINDS[holder.idKind],
          numeroIdentification: holder.idNumber,
        }
      : { resultatVerification: 'false', codeRaison: 'AC01' };
  return {
    path: '/verifications-identites/reponses',
    body: {
      msgId: newMessageId(from),
      msgIdDemande: inReplyTo,
      endToEndId,
      [OTHER_INSTITUTION_FIELD]: asker,
      ...verdict,
    },
  };
}

function createAlias({ id, holder, phone }: Message<'createAlias'>): Written {
  if (!NETWORK_IBAN.test(holder.iban)) return null;
  return {
    path: '/alias/creation',
    body: {
      idCreationAlias: id,
      typeAlias: phone ? 'MBNO' : 'SHID',
      valeurAlias: phone ?? undefined,
      participant: holder.participant,
      iban: holder.iban,
      typeCompte: ACCOUNT_TYPES[holder.accountType],
      dateOuvertureCompte: holder.openedOn,
      nomClient: holder.name,
      categorieClient: PERSON,
      paysResidenceClient: holder.country,
      villeClient: holder.city,
      telephoneClient: holder.phone,
      dateNaissanceClient: holder.birthDate,
      [holder.idKind === 'passport' ? 'numeroPasseport' : 'identificationNationaleClient']: holder.idNumber,
    },
  };
}

/** The path and body of a message, or null if the network's format cannot carry it. */
export function writeMessage(message: OutboundMessage): Written {
  switch (message.type) {
    case 'findAlias':
      return { path: '/alias/recherche', body: { endToEndId: message.endToEndId, alias: message.alias } };
    case 'checkIban':
      if (!NETWORK_IBAN.test(message.iban)) return null;
      return {
        path: '/verifications-identites',
        body: {
          msgId: newMessageId(message.from),
          endToEndId: message.endToEndId,
          ibanClient: message.iban,
          [OTHER_INSTITUTION_FIELD]: message.participant,
        },
      };
    case 'answerIbanCheck':
      return answerIbanCheck(message);
    case 'transfer':
      return transfer(message);
    case 'askStatus':
      return {
        path: '/transferts/statut',
        body: { msgId: newMessageId(message.from), endToEndId: message.endToEndId },
      };
    case 'answerTransfer':
      return {
        path: '/transferts/reponses',
        body: {
          msgId: newMessageId(message.from),
          msgIdDemande: message.inReplyTo,
          endToEndId: message.endToEndId,
          statutTransaction: message.refusal ? 'RJCT' : 'ACSP',
          codeRaison: message.refusal ? REFUSAL_CODES[message.refusal] : undefined,
        },
      };
    case 'createAlias':
      return createAlias(message);
    case 'removeAlias':
      return { path: '/alias/suppression', body: { alias: message.alias, raisonSuppression: 'DEMANDE_CLIENT' } };
    case 'requestPayment':
      return requestPayment(message);
    case 'refuseRequest':
      return {
        path: '/demandes-paiements/reponses',
        body: {
          msgId: newMessageId(message.from),
          msgIdDemande: message.inReplyTo,
          endToEndId: message.endToEndId,
          identifiantDemandePaiement: message.reference,
          statut: 'RJCT',
          codeRaison: REFUSAL_CODES[message.cause],
        },
      };
  }
}
