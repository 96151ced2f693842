import { z } from 'zod';
import type { Inbound, InboundMessage } from '../network';
import { reader, type Reader } from './codec';
import { directoryReaders } from './directory';
import { endToEndId, optional, text } from './fields';
import { END_TO_END_ID, NETWORK_MESSAGE_ID, subjectOf, type Subject } from './identifiers';
import { lookupFailureFor, transferErrorFor } from './reasons';

const failure = z.object({
  reference: optional(text),
  msgIdDemande: optional(text),
  msgId: optional(text),
  endToEndId: optional(endToEndId),
  idCreationAlias: optional(text),
  alias: optional(text),
  codeRaisonRejet: optional(text),
  codeRaison: optional(text),
  descriptionRaisonRejet: optional(text),
  descriptionRejet: optional(text),
  detailEchec: optional(text),
  emplacementErreur: optional(text),
});
type Failure = z.output<typeof failure>;

const NAMES: Record<Subject['kind'], string> = {
  transfer: 'Transfer',
  statusQuestion: 'Status question',
  transferAnswer: 'Answer to a transfer or return',
  accountCheck: 'Account check',
  accountCheckAnswer: 'Answer to an account check',
  request: 'Request',
  requestRefusal: 'Refusal of a request',
  availabilityTest: 'Availability test',
  return: 'Return',
  recall: 'Recall',
  recallRefusal: 'Refusal of a recall',
};

const idsIn = (body: Failure): string[] =>
  [body.reference, body.msgIdDemande, body.msgId].filter((id) => id !== undefined);

const codeOf = (body: Failure) => body.codeRaisonRejet ?? body.codeRaison;
const descriptionOf = (body: Failure) => body.descriptionRaisonRejet ?? body.descriptionRejet ?? body.detailEchec;

const endLookup = (endToEndId: string, body: Failure): Inbound<'lookupAnswered'> => ({
  type: 'lookupAnswered',
  endToEndId,
  answer: lookupFailureFor(codeOf(body)),
});

type Named = Subject & { messageId: string };

const isOfRecall = ({ kind }: Subject): boolean => kind === 'recall' || kind === 'recallRefusal';

function endingOf(subject: Named, body: Failure, certain: boolean): InboundMessage[] {
  const { kind, endToEndId, messageId } = subject;
  if (isOfRecall(subject)) return [{ type: 'recallMessageFailed', endToEndId, messageId }];
  if (kind === 'accountCheck') return [endLookup(endToEndId, body)];
  if (!certain) return [];
  const rejection = { endToEndId, errorCode: transferErrorFor(codeOf(body)), reasonCode: codeOf(body) };
  if (kind === 'transfer' || kind === 'availabilityTest') return [{ type: 'transferEnded', ...rejection }];
  if (kind === 'return') return [{ type: 'transferEnded', ...rejection, about: messageId, names: 'return' }];
  return kind === 'request' ? [{ type: 'requestRefused', endToEndId, cause: 'undeliverable' }] : [];
}

/**
 * A message to the directory has no id, so its refusal is read as the directory's own. A bare reference may be a
 * creation's id or an alias, and finds nothing as the one that it is not.
 */
function endAliasChange(body: Failure): InboundMessage[] {
  const readers: Partial<Record<string, Reader>> = directoryReaders;
  const reference = idsIn(body).find((id) => !NETWORK_MESSAGE_ID.test(id));
  const { idCreationAlias = reference, alias = reference } = body;
  const refusal = { statut: 'ECHEC', raisonRejet: codeOf(body) ?? descriptionOf(body) };
  return [
    readers['/alias/creation/reponses']?.({ ...refusal, idCreationAlias }),
    readers['/alias/modification/reponses']?.({ ...refusal, alias }),
  ].filter((message) => !!message);
}

/** `certain`: the message went no further. Otherwise a transfer or a request may have arrived, and goes on. */
const failed = (certain: boolean): Reader =>
  reader(failure.shape, (body) => {
    const ids = idsIn(body);
    const [subject] = ids.flatMap((messageId): Named[] => {
      const named = subjectOf(messageId);
      return named ? [{ ...named, messageId }] : [];
    });
    // By itself it ends only a lookup: the refusal of a status question carries its transfer's endToEndId too.
    const bare = body.endToEndId ?? ids.find((id) => END_TO_END_ID.test(id));

    let outcomes: InboundMessage[] = [];
    if (subject) outcomes = endingOf(subject, body, certain);
    else if (bare) outcomes = [endLookup(bare, body)];
    else if (certain) outcomes = endAliasChange(body);

    const what = `${subject ? NAMES[subject.kind] : 'Message'} ${certain ? 'refused' : 'interrupted'}`;
    return {
      type: 'notice',
      kind: 'failure',
      // A failure under the reference of a transfer that has ended needs nobody, and a recall's transfer always has.
      reference: subject && isOfRecall(subject) ? subject.messageId : (subject?.endToEndId ?? bare ?? ids[0]),
      summary: [what, codeOf(body), descriptionOf(body), body.emplacementErreur].filter(Boolean).join(': '),
      // A customer has mistyped an account.
      routine: outcomes.some((outcome) => outcome.type === 'lookupAnswered' && outcome.answer === 'not_found'),
      outcomes,
    };
  });

const refusal = failed(true);
const interruption = failed(false);

export const failureReaders = {
  '/transferts/echecs': refusal,
  '/transferts/rejets': refusal,
  '/verifications-identites/echecs': refusal,
  '/verifications-identites/rejets': refusal,
  '/notifications/echecs': refusal,
  '/messages-iso/echec-envoi': refusal,
  '/message-traitement/echec': interruption,
  '/message-envoi/echec-http': interruption,
  '/messages-iso/echec-envoi/echec-http': interruption,
};
