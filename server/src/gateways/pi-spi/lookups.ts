import { z } from 'zod';
import type { Outbound } from '../network';
import { OTHER_INSTITUTION_FIELD, searchFoundNothing } from './assumptions';
import { reader, type Written } from './codec';
import { endToEndId, memberCode, messageId, optional, text } from './fields';
import { NETWORK_IBAN, newMessageId } from './identifiers';
import { partyOfIbanCheck, partyOfSearch } from './parties';
import { ACCOUNT_TYPES, CURRENCY, ID_KINDS, PERSON } from './party-fields';
import { lookupFailureFor } from './reasons';

function findAlias(message: Outbound<'findAlias'>): Written {
  return { path: '/alias/recherche', body: { endToEndId: message.endToEndId, alias: message.alias } };
}

function checkIban(message: Outbound<'checkIban'>): Written {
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
}

function answerIbanCheck({ from, inReplyTo, endToEndId, asker, holder }: Outbound<'answerIbanCheck'>): Written {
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
  { msgId: messageId, endToEndId, ibanClient: optional(text), [OTHER_INSTITUTION_FIELD]: memberCode },
  (body) => ({
    type: 'ibanChecked',
    messageId: body.msgId,
    endToEndId: body.endToEndId,
    iban: body.ibanClient ?? null,
    asker: body[OTHER_INSTITUTION_FIELD],
  }),
);

export const lookupWriters = { findAlias, checkIban, answerIbanCheck };

export const lookupReaders = {
  '/alias/recherche/reponses': searchAnswer,
  '/verifications-identites': ibanCheck,
  '/verifications-identites/reponses': ibanCheckAnswer,
};
