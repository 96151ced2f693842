import { DECLINE_REASONS } from '@kinkeli/core';
import { z } from 'zod';
import { originOf } from '../messages/membership';
import type { RefusalReason } from '../messages/requests';
import { REQUEST_CHANNELS, type Outbound } from '../network';
import { requestRefusalCause } from './assumptions';
import { NO_EFFECT, reader, type Written } from './codec';
import { endToEndId, francs, memberCode, messageId, optional, text, verbatim } from './fields';
import { messageIdAbout, NETWORK_IBAN } from './identifiers';
import { partyOnSide } from './parties';
import { foreignFields, ownFields, withParties } from './party-fields';

const BETWEEN_PERSONS = '631';

const REASON_CODES: Record<RefusalReason, string> = {
  unknown_sender: 'BE05',
  wrong_amount: 'AM09',
  already_paid: 'APAR',
  fraud: 'FR01',
  over_limit: 'AM02',
  account_closed: 'AC04',
  account_blocked: 'AC06',
};

/** `autorisationModificationMontant` is left out: `false` would ask for a deferred debit. */
function requestPayment(message: Outbound<'requestPayment'>): Written {
  const { requester, payer } = message;
  if (!NETWORK_IBAN.test(requester.iban) || !requester.paymentAddress || !payer.alias) return null;
  const body = {
    msgId: messageIdAbout('request', requester.participant, message.endToEndId),
    endToEndId: message.endToEndId,
    clientDemandeur: 'X',
    identifiantDemandePaiement: message.reference,
    montant: String(message.amount),
    codeMembreParticipantPayeur: payer.participant,
    canalCommunication: BETWEEN_PERSONS,
    motif: message.reason ?? undefined,
  };
  return {
    path: '/demandes-paiements',
    body: withParties(body, { Payeur: foreignFields(payer), Paye: ownFields(requester) }),
  };
}

function refuseRequest(message: Outbound<'refuseRequest'>): Written {
  return {
    path: '/demandes-paiements/reponses',
    body: {
      msgId: messageIdAbout('requestRefusal', message.from, message.endToEndId),
      msgIdDemande: message.inReplyTo,
      endToEndId: message.endToEndId,
      identifiantDemandePaiement: message.request.id,
      referenceBulk: message.request.batch,
      statut: 'RJCT',
      codeRaison: REASON_CODES[message.reason],
    },
  };
}

/** A line of a breakdown may be zero, and the transfer repeats it all the same. */
const part = optional(z.union([francs, z.literal(['0', 0]).transform(Number)]));

const incomingRequest = reader(
  {
    msgId: messageId,
    endToEndId,
    identifiantDemandePaiement: verbatim,
    canalCommunication: z.enum(REQUEST_CHANNELS),
    montant: francs,
    motif: optional(verbatim),
    typeDocumentReference: optional(verbatim),
    numeroDocumentReference: optional(verbatim),
    montantAchat: part,
    montantRetrait: part,
    fraisRetrait: part,
    referenceBulk: optional(verbatim),
    dateHeureLimiteAction: optional(z.iso.datetime({ offset: true })),
    ibanClientPayeur: optional(text),
    otherClientPayeur: optional(text),
    aliasClientPayeur: optional(text),
    codeMembreParticipantPayeur: optional(memberCode),
    codeMembreParticipantPaye: optional(memberCode),
  },
  (body) => {
    // The requester's institution made the end-to-end id, which begins with its code.
    const codeMembreParticipantPaye = body.codeMembreParticipantPaye ?? originOf(body.endToEndId);
    const requester = partyOnSide({ ...body, codeMembreParticipantPaye }, 'Paye');
    if (!requester) return null;
    return {
      type: 'paymentRequested',
      messageId: body.msgId,
      endToEndId: body.endToEndId,
      channel: body.canalCommunication,
      amount: body.montant,
      reason: text.safeParse(body.motif).data ?? null,
      request: {
        id: body.identifiantDemandePaiement,
        reason: body.motif,
        documentType: body.typeDocumentReference,
        documentNumber: body.numeroDocumentReference,
        breakdown: { purchase: body.montantAchat, cashBack: body.montantRetrait, cashBackFee: body.fraisRetrait },
        batch: body.referenceBulk,
      },
      expiresAt: body.dateHeureLimiteAction ?? null,
      requester,
      payer: {
        iban: body.ibanClientPayeur,
        other: body.otherClientPayeur,
        alias: body.aliasClientPayeur,
        participant: body.codeMembreParticipantPayeur,
      },
    };
  },
);

const requestAnswer = reader({ endToEndId, statut: text, codeRaison: optional(text) }, (body) =>
  body.statut === 'RJCT'
    ? {
        type: 'requestRefused',
        endToEndId: body.endToEndId,
        cause: requestRefusalCause(body.codeRaison),
        reason: DECLINE_REASONS.find((reason) => REASON_CODES[reason] === body.codeRaison),
      }
    : NO_EFFECT,
);

export const requestWriters = { requestPayment, refuseRequest };

export const requestReaders = {
  '/demandes-paiements': incomingRequest,
  '/demandes-paiements/reponses': requestAnswer,
};
