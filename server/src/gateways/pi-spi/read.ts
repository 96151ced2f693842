import { z } from 'zod';
import type { InboundMessage } from '../network';
import { OTHER_INSTITUTION_FIELD, REFERENCE_FIELD, requestRefusalCause, searchFoundNothing } from './assumptions';
import { endToEndId, francs, memberCode, messageId, optional, text } from './fields';
import { transferNamedBy } from './identifiers';
import { partyOfIbanCheck, partyOfSearch, partyOnSide } from './parties';
import { lookupFailureFor, transferErrorFor } from './reasons';

type Reader = (body: unknown) => InboundMessage | null;

const NO_NEWS: InboundMessage = { type: 'noNews' };
const QR_CHANNELS = ['731', '000', '400', '500'];

/** Fields beyond `shape` reach `interpret` unchecked, for the readers of parties. */
function reader<Shape extends z.ZodRawShape>(
  shape: Shape,
  interpret: (body: z.output<z.ZodObject<Shape, z.core.$loose>>) => InboundMessage | null,
): Reader {
  const schema = z.looseObject(shape);
  return (body) => {
    const parsed = schema.safeParse(body);
    return parsed.success ? interpret(parsed.data) : null;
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

const ibanCheckFailure = reader({ endToEndId: optional(endToEndId), codeRaisonRejet: optional(text) }, (body) =>
  body.endToEndId
    ? { type: 'lookupAnswered', endToEndId: body.endToEndId, answer: lookupFailureFor(body.codeRaisonRejet) }
    : NO_NEWS,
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
  const transfer = transferNamedBy(body.msgIdDemande);
  if (!transfer) return NO_NEWS;
  return { type: 'transferEnded', endToEndId: transfer, errorCode: transferErrorFor(body.codeRaisonRejet) };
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

const aliasCreation = reader(
  { idCreationAlias: text, statut: text, alias: optional(text), shid: optional(text) },
  ({ idCreationAlias: id, statut, alias, shid }) => {
    if (statut !== 'SUCCES') return { type: 'aliasCreated', id, alias: null };
    // A phone number comes back with a payment address beside it, which is not what was asked for.
    const created = alias?.startsWith('+') ? alias : (shid ?? alias);
    return created ? { type: 'aliasCreated', id, alias: created } : null;
  },
);

const aliasRemoval = reader({ alias: text, statut: text }, ({ alias, statut }) =>
  statut === 'SUCCES' ? { type: 'aliasRemoved', alias } : NO_NEWS,
);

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

const READERS = new Map([
  ['/alias/recherche/reponses', searchAnswer],
  ['/alias/creation/reponses', aliasCreation],
  ['/alias/suppression/reponses', aliasRemoval],
  ['/verifications-identites', ibanCheck],
  ['/verifications-identites/reponses', ibanCheckAnswer],
  ['/verifications-identites/echecs', ibanCheckFailure],
  ['/transferts', incomingTransfer],
  ['/transferts/reponses', transferStatus],
  ['/transferts/echecs', malformedMessage],
  ['/retour-fonds', returnedMoney],
  ['/demandes-paiements', incomingRequest],
  ['/demandes-paiements/reponses', requestAnswer],
]);

export const readCallback = (path: string, body: unknown): InboundMessage | null => READERS.get(path)?.(body) ?? null;
