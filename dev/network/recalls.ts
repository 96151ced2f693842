import type { BookedRecall, Platform } from './books';
import { holderOf } from './holders';
import { handler, newMessageId } from './messages';
import type { createReturns } from './returns';
import * as schema from './schema';

/** Requests to have a transfer back, both ways. One that the bank sends waits until `answerRecall` acts for its payee. */
export function createRecalls({ books, clock, post }: Platform, { returnMoney }: ReturnType<typeof createReturns>) {
  /** The other institution of a settled transfer that went this way. */
  function otherMember(endToEndId: string, direction: BookedRecall['direction']): string | undefined {
    const transfer = books.transfers.get(endToEndId);
    const outsider = transfer?.direction === direction && transfer.status === 'settled' && transfer.outsider;
    return outsider ? holderOf(outsider).participant : undefined;
  }

  function book(entry: Omit<BookedRecall, 'status' | 'at'>): BookedRecall {
    const recall: BookedRecall = { ...entry, status: 'pending', at: clock.now().getTime() };
    books.recalls.set(recall.msgId, recall);
    return recall;
  }

  /** Oldest first. A recall that is sent again has an entry for each id, and one answer ends them all. */
  const pendingUnder = (endToEndId: string) =>
    [...books.recalls.values()]
      .filter((recall) => recall.endToEndId === endToEndId && recall.status === 'pending')
      .sort((one, other) => one.at - other.at);

  function markRefused({ endToEndId, at }: BookedRecall, refusalCode: string) {
    for (const recall of pendingUnder(endToEndId))
      if (recall.at <= at) books.recalls.set(recall.msgId, { ...recall, status: 'refused', refusalCode });
  }

  const handlers = {
    '/retour-fonds/demande': handler(
      schema.recall,
      ({ msgId, endToEndId, raison }) => book({ msgId, endToEndId, direction: 'out', reasonCode: raison }),
      ({ msgId, endToEndId, codeMembreParticipantPaye }) => [
        books.recalls.has(msgId) && 'msgId has been used',
        otherMember(endToEndId, 'out') !== codeMembreParticipantPaye &&
          'the bank has paid that member no such transfer',
      ],
    ),

    '/retour-fonds/reponses': handler(
      schema.recallRefusal,
      ({ msgIdDemande, raison }) => {
        const recall = books.recalls.get(msgIdDemande);
        if (recall) markRefused(recall, raison);
      },
      ({ msgIdDemande, endToEndId, codeMembreParticipantPayeur, raison }) => [
        books.recalls.get(msgIdDemande)?.endToEndId !== endToEndId && 'msgIdDemande is no recall of this transfer',
        otherMember(endToEndId, 'in') !== codeMembreParticipantPayeur && 'that member did not pay the transfer',
        raison === 'ARDT' && !books.transfers.get(endToEndId)?.returned && 'the transfer has not been returned',
      ],
    ),
  };

  return {
    handlers,

    /** An outside payer asks for their transfer back. Resolves once the bank has acknowledged it. */
    async recallIn(endToEndId: string, reasonCode: BookedRecall['reasonCode'] = 'AC03'): Promise<BookedRecall> {
      const codeMembreParticipantPayeur = otherMember(endToEndId, 'in');
      if (!codeMembreParticipantPayeur)
        throw new Error('Only a settled transfer from another institution can be recalled.');
      const recall = book({ msgId: newMessageId(), endToEndId, direction: 'in', reasonCode });
      await post('/retour-fonds/demande', {
        msgId: recall.msgId,
        endToEndId,
        codeMembreParticipantPayeur,
        raison: reasonCode,
      });
      return recall;
    },

    /** The outside payee returns or keeps a transfer that the bank has recalled. */
    async answerRecall(endToEndId: string, answer: 'return' | 'refuse') {
      const recall = pendingUnder(endToEndId).at(-1);
      if (recall?.direction !== 'out') throw new Error('No recall of that transfer awaits an answer.');
      if (answer === 'return') return void (await returnMoney(endToEndId, { reasonCode: 'CUST' }));
      markRefused(recall, 'CUST');
      const ids = { msgId: newMessageId(), msgIdDemande: recall.msgId, endToEndId };
      await post('/retour-fonds/reponses', { ...ids, statut: 'RJCR', raison: 'CUST' });
    },
  };
}
