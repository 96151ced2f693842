import { z } from 'zod';
import type { Outbound } from '../network';
import { REFUSAL_CODES, requestRefusalCause } from './assumptions';
import { NO_NEWS, reader, type Written } from './codec';
import { endToEndId, francs, messageId, optional, text } from './fields';
import { NETWORK_IBAN, newMessageId } from './identifiers';
import { partyOnSide } from './parties';
import { foreignFields, ownFields, withParties } from './party-fields';

function requestPayment(message: Outbound<'requestPayment'>): Written {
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

function refuseRequest(message: Outbound<'refuseRequest'>): Written {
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

const incomingRequest = reader(
  {
    msgId: messageId,
    endToEndId,
    identifiantDemandePaiement: text,
    montant: francs,
    motif: optional(text),
    dateHeureLimiteAction: optional(z.iso.datetime({ offset: true })),
    ibanClientPayeur: optional(text),
    aliasClientPayeur: text,
  },
  (body) => {
    const requester = partyOnSide(body, 'Paye');
    if (!requester?.alias) return null;
    return {
      type: 'paymentRequested',
      messageId: body.msgId,
      endToEndId: body.endToEndId,
      reference: body.identifiantDemandePaiement,
      amount: body.montant,
      reason: body.motif ?? null,
      expiresAt: body.dateHeureLimiteAction ? new Date(body.dateHeureLimiteAction) : null,
      requester: { ...requester, alias: requester.alias },
      payerIban: body.ibanClientPayeur ?? null,
      payerAlias: body.aliasClientPayeur,
    };
  },
);

const requestAnswer = reader({ endToEndId, statut: text, codeRaison: optional(text) }, (body) =>
  body.statut === 'RJCT'
    ? { type: 'requestRefused', endToEndId: body.endToEndId, cause: requestRefusalCause(body.codeRaison) }
    : NO_NEWS,
);

export const requestWriters = { requestPayment, refuseRequest };

export const requestReaders = {
  '/demandes-paiements': incomingRequest,
  '/demandes-paiements/reponses': requestAnswer,
};
