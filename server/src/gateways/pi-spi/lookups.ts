import { z } from 'zod';
import type { Outbound, OwnParty } from '../network';
import { OTHER_INSTITUTION_FIELD, searchFoundNothing } from './assumptions';
import { reader, type Fields, type Written } from './codec';
import { endToEndId, memberCode, messageId, optional, text } from './fields';
import { messageIdAbout, NETWORK_IBAN } from './identifiers';
import { NAMES_IN_ACCOUNT_CHECK, partyOfIbanCheck, partyOfSearch } from './parties';
import { ownFields } from './party-fields';
import { lookupFailureFor } from './reasons';

function findAlias(message: Outbound<'findAlias'>): Written {
  return { path: '/alias/recherche', body: { endToEndId: message.endToEndId, alias: message.alias } };
}

function checkAccount(message: Outbound<'checkIban' | 'checkAccountNumber'>, account: Fields): Written {
  return {
    path: '/verifications-identites',
    body: {
      msgId: messageIdAbout('accountCheck', message.from, message.endToEndId),
      endToEndId: message.endToEndId,
      ...account,
      [OTHER_INSTITUTION_FIELD]: message.participant,
    },
  };
}

const checkIban = (message: Outbound<'checkIban'>): Written =>
  NETWORK_IBAN.test(message.iban) ? checkAccount(message, { ibanClient: message.iban }) : null;

const checkAccountNumber = (message: Outbound<'checkAccountNumber'>): Written =>
  checkAccount(message, { otherClient: message.number });

/** The asker repeats this in a transfer, so it is what the customer's own transfers say of them. */
function holderFields(holder: OwnParty): Fields {
  const fields = ownFields(holder);
  return Object.fromEntries(Object.entries(NAMES_IN_ACCOUNT_CHECK).map(([stem, name]) => [name, fields[stem]]));
}

function answerIbanCheck({ from, inReplyTo, endToEndId, asker, holder }: Outbound<'answerIbanCheck'>): Written {
  const verdict =
    holder && NETWORK_IBAN.test(holder.iban)
      ? { resultatVerification: 'true', ...holderFields(holder) }
      : { resultatVerification: 'false', codeRaison: 'AC01' };
  return {
    path: '/verifications-identites/reponses',
    body: {
      msgId: messageIdAbout('accountCheckAnswer', from, endToEndId),
      msgIdDemande: inReplyTo,
      endToEndId,
      [OTHER_INSTITUTION_FIELD]: asker,
      ...verdict,
    },
  };
}

const searchAnswer = reader({ endToEndId, statut: optional(text) }, (body) => {
  const answer = searchFoundNothing(body.statut) ? 'not_found' : partyOfSearch(body);
  return answer && { type: 'lookupAnswered', endToEndId: body.endToEndId, answer };
});

const ibanCheckAnswer = reader(
  { endToEndId, resultatVerification: z.union([z.stringbool(), z.boolean()]), codeRaison: optional(text) },
  (body) => {
    const answer = body.resultatVerification
      ? partyOfIbanCheck(body, body[OTHER_INSTITUTION_FIELD])
      : lookupFailureFor(body.codeRaison ?? 'AC01');
    return answer && { type: 'lookupAnswered', endToEndId: body.endToEndId, answer };
  },
);

const ibanCheck = reader(
  {
    msgId: messageId,
    endToEndId,
    ibanClient: optional(text),
    otherClient: optional(text),
    [OTHER_INSTITUTION_FIELD]: memberCode,
  },
  (body) => ({
    type: 'ibanChecked',
    messageId: body.msgId,
    endToEndId: body.endToEndId,
    iban: body.ibanClient ?? body.otherClient ?? null,
    asker: body[OTHER_INSTITUTION_FIELD],
  }),
);

export const lookupWriters = { findAlias, checkIban, checkAccountNumber, answerIbanCheck };

export const lookupReaders = {
  '/alias/recherche/reponses': searchAnswer,
  '/verifications-identites': ibanCheck,
  '/verifications-identites/reponses': ibanCheckAnswer,
};
