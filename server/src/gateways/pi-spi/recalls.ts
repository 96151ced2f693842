import type { RecallReason } from '@kinkeli/core';
import { z } from 'zod';
import type { RecallRefusal } from '../messages/recalls';
import type { Outbound } from '../network';
import { reader, type Reader, type Written } from './codec';
import { endToEndId, memberCode, messageId, optional, text } from './fields';
import { recallNotice } from './notices';

const REASON_CODES: Record<RecallReason, string> = {
  wrong_payee: 'AC03',
  wrong_amount: 'AM09',
  duplicate: 'DUPL',
  not_delivered: 'SVNR',
  fraud: 'FRAD',
};

const REFUSAL_CODES: Record<RecallRefusal, string> = { kept: 'CUST', already_returned: 'ARDT', account_closed: 'AC04' };

const meaningOf = <Meaning extends string>(codes: Record<Meaning, string>, code: string | undefined) =>
  (Object.keys(codes) as Meaning[]).find((meaning) => codes[meaning] === code);

const recall = (message: Outbound<'recall'>): Written => ({
  path: '/retour-fonds/demande',
  body: {
    msgId: message.messageId,
    endToEndId: message.endToEndId,
    codeMembreParticipantPaye: message.participant,
    raison: REASON_CODES[message.reason],
  },
});

const refuseRecall = (message: Outbound<'refuseRecall'>): Written => ({
  path: '/retour-fonds/reponses',
  body: {
    msgId: message.messageId,
    msgIdDemande: message.inReplyTo,
    endToEndId: message.endToEndId,
    codeMembreParticipantPayeur: message.participant,
    statut: 'RJCR',
    raison: REFUSAL_CODES[message.refusal],
  },
});

const returnMoney = (message: Outbound<'returnMoney'>): Written => ({
  path: '/retour-fonds',
  body: {
    msgId: message.messageId,
    endToEndId: message.endToEndId,
    montantRetourne: String(message.amount),
    raisonRetour: message.reasonCode,
  },
});

const incomingRecall = reader(
  { msgId: messageId, endToEndId, codeMembreParticipantPayeur: optional(memberCode), raison: optional(text) },
  (body) => ({
    type: 'recallReceived',
    messageId: body.msgId,
    endToEndId: body.endToEndId,
    participant: body.codeMembreParticipantPayeur,
    reason: meaningOf(REASON_CODES, body.raison) ?? null,
  }),
);

const incomingRefusal = reader(
  {
    msgId: optional(text),
    msgIdDemande: optional(text),
    endToEndId,
    statut: z.literal('RJCR'),
    raison: optional(text),
  },
  (body) => ({
    type: 'recallRefused',
    messageId: body.msgId,
    inReplyTo: body.msgIdDemande,
    endToEndId: body.endToEndId,
    refusal: meaningOf(REFUSAL_CODES, body.raison) ?? 'kept',
  }),
);

/** One that lacks what the bank needs to act on it still reaches the operator as a recall. */
const orNotice =
  (read: Reader): Reader =>
  (body) =>
    read(body) ?? recallNotice(body);

export const recallWriters = { recall, refuseRecall, returnMoney };

export const recallReaders = {
  '/retour-fonds/demande': orNotice(incomingRecall),
  '/retour-fonds/reponses': orNotice(incomingRefusal),
};
