import { z } from 'zod';
import { REQUEST_CHANNELS, type Outbound } from '../network';
import { messageNamed, REFERENCE_FIELD, REFUSAL_CODES } from './assumptions';
import { NO_EFFECT, reader, type Written } from './codec';
import { endToEndId, francs, memberCode, messageId, optional, text } from './fields';
import { messageIdAbout } from './identifiers';
import { transferErrorFor } from './reasons';

const QR_CHANNELS = ['731', '000', '400', '500'];

function askStatus(message: Outbound<'askStatus'>): Written {
  return {
    path: '/transferts/statut',
    body: { msgId: messageIdAbout('statusQuestion', message.from, message.endToEndId), endToEndId: message.endToEndId },
  };
}

function answerTransfer(message: Outbound<'answerTransfer'>): Written {
  return {
    path: '/transferts/reponses',
    body: {
      msgId: messageIdAbout('transferAnswer', message.from, message.endToEndId),
      msgIdDemande: message.inReplyTo,
      endToEndId: message.endToEndId,
      statutTransaction: message.refusal ? 'RJCT' : 'ACSP',
      codeRaison: message.refusal ? REFUSAL_CODES[message.refusal] : undefined,
    },
  };
}

const transferStatus = reader(
  {
    endToEndId,
    msgIdDemande: optional(text),
    statutTransaction: z.enum(['ACSP', 'ACSC', 'ACCC', 'RJCT']),
    codeRaison: optional(text),
  },
  ({ endToEndId, msgIdDemande, statutTransaction: status, codeRaison }) => {
    if (status === 'ACSP') return NO_EFFECT;
    return {
      type: 'transferEnded',
      endToEndId,
      errorCode: status === 'RJCT' ? transferErrorFor(codeRaison) : null,
      reasonCode: status === 'RJCT' ? codeRaison : undefined,
      ...messageNamed(msgIdDemande, endToEndId),
    };
  },
);

function methodOf(channel: string, payeeAlias: string | undefined) {
  if (QR_CHANNELS.includes(channel)) return 'qr';
  if (REQUEST_CHANNELS.some((one) => one === channel)) return 'request';
  return payeeAlias ? 'alias' : 'iban';
}

/** The network has checked the payer, so the bank needs only the two ids and the amount. */
const incomingTransfer = reader(
  {
    msgId: messageId,
    endToEndId,
    montant: francs,
    canalCommunication: optional(text),
    codeMembreParticipantPayeur: optional(memberCode),
    nomClientPayeur: optional(text),
    ibanClientPayeur: optional(text),
    otherClientPayeur: optional(text),
    aliasClientPayeur: optional(text),
    ibanClientPaye: optional(text),
    otherClientPaye: optional(text),
    aliasClientPaye: optional(text),
    [REFERENCE_FIELD]: optional(text),
    motif: optional(text),
  },
  (body) => ({
    type: 'transferReceived',
    messageId: body.msgId,
    endToEndId: body.endToEndId,
    amount: body.montant,
    payer: {
      name: body.nomClientPayeur ?? '',
      participant: body.codeMembreParticipantPayeur ?? '',
      account: body.ibanClientPayeur ?? body.otherClientPayeur ?? '',
      alias: body.aliasClientPayeur,
    },
    payeeIban: body.ibanClientPaye ?? null,
    payeeNumber: body.otherClientPaye,
    payeeAlias: body.aliasClientPaye,
    method: methodOf(body.canalCommunication ?? '', body.aliasClientPaye),
    reference: body[REFERENCE_FIELD] ?? null,
    reason: body.motif ?? null,
  }),
);

const returnedMoney = reader(
  { msgId: messageId, endToEndId, montantRetourne: francs, raisonRetour: optional(text) },
  (body) => ({
    type: 'moneyReturned',
    messageId: body.msgId,
    endToEndId: body.endToEndId,
    amount: body.montantRetourne,
    reasonCode: body.raisonRetour ?? null,
  }),
);

export const settlementWriters = { askStatus, answerTransfer };

export const settlementReaders = {
  '/transferts': incomingTransfer,
  '/transferts/reponses': transferStatus,
  '/retour-fonds': returnedMoney,
};
