import { z } from 'zod';
import type { Outbound } from '../network';
import { REFERENCE_FIELD, REFUSAL_CODES } from './assumptions';
import { NO_NEWS, reader, type Written } from './codec';
import { endToEndId, francs, messageId, optional, text } from './fields';
import { messageIdAbout, subjectOf } from './identifiers';
import { partyOnSide } from './parties';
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
  { endToEndId, statutTransaction: z.enum(['ACSP', 'ACSC', 'ACCC', 'RJCT']), codeRaison: optional(text) },
  (body) => {
    if (body.statutTransaction === 'ACSP') return NO_NEWS;
    const errorCode = body.statutTransaction === 'RJCT' ? transferErrorFor(body.codeRaison) : null;
    return { type: 'transferEnded', endToEndId: body.endToEndId, errorCode };
  },
);

/** An endToEndId in this message is not read: the refusal of a status question carries its transfer's too. */
const malformedMessage = reader({ msgIdDemande: z.string(), codeRaisonRejet: optional(text) }, (body) => {
  const subject = subjectOf(body.msgIdDemande);
  if (subject?.kind !== 'transfer') return NO_NEWS;
  return { type: 'transferEnded', endToEndId: subject.endToEndId, errorCode: transferErrorFor(body.codeRaisonRejet) };
});

function methodOf(channel: string, payeeAlias: string | undefined) {
  if (channel === '631') return 'request';
  if (QR_CHANNELS.includes(channel)) return 'qr';
  return payeeAlias ? 'alias' : 'iban';
}

const incomingTransfer = reader(
  {
    msgId: messageId,
    endToEndId,
    montant: francs,
    canalCommunication: z.string(),
    ibanClientPaye: optional(text),
    aliasClientPaye: optional(text),
    [REFERENCE_FIELD]: optional(text),
    motif: optional(text),
  },
  (body) => {
    const payer = partyOnSide(body, 'Payeur');
    if (!payer) return null;
    return {
      type: 'transferOffered',
      messageId: body.msgId,
      endToEndId: body.endToEndId,
      amount: body.montant,
      payer,
      payeeIban: body.ibanClientPaye ?? null,
      method: methodOf(body.canalCommunication, body.aliasClientPaye),
      reference: body[REFERENCE_FIELD] ?? null,
      reason: body.motif ?? null,
    };
  },
);

const returnedMoney = reader({ endToEndId, montantRetourne: francs }, (body) => ({
  type: 'moneyReturned',
  endToEndId: body.endToEndId,
  amount: body.montantRetourne,
}));

export const settlementWriters = { askStatus, answerTransfer };

export const settlementReaders = {
  '/transferts': incomingTransfer,
  '/transferts/reponses': transferStatus,
  '/transferts/echecs': malformedMessage,
  '/retour-fonds': returnedMoney,
};
