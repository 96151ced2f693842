import type { BookedReturn, Platform } from './books';
import { ACCEPTANCE_LIMIT, type Clearing } from './clearing';
import { handler, newMessageId } from './messages';
import * as schema from './schema';

export type ReturnTerms = Partial<Pick<BookedReturn, 'amount' | 'fate'>> & { reasonCode?: string };

/** Money that goes back, either way. Each return settles like a transfer, under a msgId of its own. */
export function createReturns({ books, clock, post }: Platform, clearing: Clearing) {
  const awaited = new Set([...books.returns.values()].filter((it) => it.status === 'pending' && it.fate !== 'silent'));
  const waiters = new Map<BookedReturn, () => void>();

  const sumOf = (endToEndId: string, ...statuses: BookedReturn['status'][]) =>
    [...books.returns.values()]
      .filter((it) => it.endToEndId === endToEndId && statuses.includes(it.status))
      .reduce((sum, { amount }) => sum + amount, 0);

  /** How much of a transfer can still go back to the bank or, with `out`, from it. */
  function returnable(endToEndId: string, direction: BookedReturn['direction'] = 'in'): number {
    const transfer = books.transfers.get(endToEndId);
    if (transfer?.status !== 'settled' || transfer.direction === direction) return 0;
    return transfer.amount - sumOf(endToEndId, 'pending', 'settled');
  }

  async function end(returned: BookedReturn, codeRaison?: string) {
    if (!awaited.delete(returned)) return;
    const { msgId, endToEndId } = returned;
    returned.status = codeRaison ? 'rejected' : 'settled';
    books.returns.set(msgId, returned);
    const transfer = books.transfers.get(endToEndId);
    if (transfer?.amount === sumOf(endToEndId, 'settled'))
      books.transfers.set(endToEndId, { ...transfer, returned: true });
    for (const recall of codeRaison ? [] : books.recalls.values()) {
      if (recall.endToEndId === endToEndId && recall.status === 'pending')
        books.recalls.set(recall.msgId, { ...recall, status: 'returned' });
    }

    const settled = returned.direction === 'out' ? 'ACSC' : 'ACCC';
    const status = { statutTransaction: codeRaison ? 'RJCT' : settled, codeRaison };
    await post('/transferts/reponses', { msgId: newMessageId(), msgIdDemande: msgId, endToEndId, ...status });
    waiters.get(returned)?.();
    waiters.delete(returned);
  }

  async function endIfDue(returned: BookedReturn) {
    if (returned.direction === 'out') {
      if (clearing.isDue(returned.at)) await end(returned, clearing.mode() === 'reject' ? 'AG01' : undefined);
    } else if (clock.now().getTime() - returned.at >= ACCEPTANCE_LIMIT) await end(returned, 'AB03');
  }

  const takeReturn = handler(
    schema.returnOfFunds,
    ({ msgId, endToEndId, montantRetourne }) => {
      const [amount, at] = [Number(montantRetourne), clock.now().getTime()];
      const returned: BookedReturn = { msgId, endToEndId, direction: 'out', amount, status: 'pending', at };
      books.returns.set(msgId, returned);
      awaited.add(returned);
      return endIfDue(returned);
    },
    ({ msgId, endToEndId, montantRetourne }) => {
      const transfer = books.transfers.get(endToEndId);
      if (transfer?.direction !== 'in' || transfer.status !== 'settled')
        return ['the bank has received no such transfer'];
      return [
        books.returns.has(msgId) && 'msgId has been used',
        msgId.slice(1, 3) !== transfer.iban.slice(0, 2) && 'another member received the transfer',
        Number(montantRetourne) !== transfer.amount && 'montantRetourne is not the whole amount',
        returnable(endToEndId, 'out') === 0 && 'the transfer has been returned',
      ];
    },
  );

  return {
    handlers: { '/retour-fonds': takeReturn },
    returnable,

    /** Returns all that is left, or a part. Resolves once the bank has acknowledged all that it will hear of it. */
    async returnMoney(endToEndId: string, terms: ReturnTerms = {}): Promise<BookedReturn> {
      const left = returnable(endToEndId);
      const { amount = left, fate = 'settled', reasonCode = 'MD06' } = terms;
      if (left === 0 || amount > left) {
        throw new Error('Only a settled transfer to another institution can be returned, and only up to its amount.');
      }
      const msgId = newMessageId();
      const returned: BookedReturn = {
        msgId,
        endToEndId,
        direction: 'in',
        amount,
        fate,
        status: 'pending',
        at: clock.now().getTime(),
      };
      books.returns.set(msgId, returned);
      if (fate !== 'silent') awaited.add(returned);
      const reported = fate !== 'silent' && new Promise<void>((resolve) => waiters.set(returned, resolve));
      await post('/retour-fonds', { msgId, endToEndId, montantRetourne: String(amount), raisonRetour: reasonCode });
      await reported;
      return returned;
    },

    takeAnswer(msgId: string, refusalCode?: string): boolean {
      const returned = books.returns.get(msgId);
      // AM04: the returning institution's guarantee did not cover it.
      if (returned?.fate) void end(returned, refusalCode ?? (returned.fate === 'rejected' ? 'AM04' : undefined));
      return returned !== undefined;
    },

    async runDue() {
      await Promise.all([...awaited].map(endIfDue));
    },

    stop() {
      for (const release of waiters.values()) release();
    },
  };
}
