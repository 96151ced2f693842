import type { BookedReturn, Platform } from './books';
import { ACCEPTANCE_LIMIT } from './clearing';
import { newMessageId } from './messages';

export type ReturnTerms = Partial<Pick<BookedReturn, 'amount' | 'fate'>>;

/** Money that a payee's institution sends back. Each return settles like a transfer, under a msgId of its own. */
export function createReturns({ books, clock, post }: Platform) {
  const awaited = new Set([...books.returns.values()].filter((it) => it.status === 'pending' && it.fate !== 'silent'));
  const waiters = new Map<BookedReturn, () => void>();

  const sumOf = (endToEndId: string, ...statuses: BookedReturn['status'][]) =>
    [...books.returns.values()]
      .filter((it) => it.endToEndId === endToEndId && statuses.includes(it.status))
      .reduce((sum, { amount }) => sum + amount, 0);

  /** How much of a transfer can still go back. */
  function returnable(endToEndId: string): number {
    const transfer = books.transfers.get(endToEndId);
    if (transfer?.direction !== 'out' || transfer.status !== 'settled') return 0;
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

    const status = { statutTransaction: codeRaison ? 'RJCT' : 'ACCC', codeRaison };
    await post('/transferts/reponses', { msgId: newMessageId(), msgIdDemande: msgId, endToEndId, ...status });
    waiters.get(returned)?.();
    waiters.delete(returned);
  }

  return {
    returnable,

    /** Returns all that is left, or a part. Resolves once the bank has acknowledged all that it will hear of it. */
    async returnMoney(endToEndId: string, terms: ReturnTerms = {}): Promise<BookedReturn> {
      const left = returnable(endToEndId);
      const { amount = left, fate = 'settled' } = terms;
      if (left === 0 || amount > left) {
        throw new Error('Only a settled transfer to another institution can be returned, and only up to its amount.');
      }
      const msgId = newMessageId();
      const returned: BookedReturn = { msgId, endToEndId, amount, fate, status: 'pending', at: clock.now().getTime() };
      books.returns.set(msgId, returned);
      if (fate !== 'silent') awaited.add(returned);
      const reported = fate !== 'silent' && new Promise<void>((resolve) => waiters.set(returned, resolve));
      await post('/retour-fonds', { msgId, endToEndId, montantRetourne: String(amount), raisonRetour: 'MD06' });
      await reported;
      return returned;
    },

    takeAnswer(msgId: string, refusalCode?: string): boolean {
      const returned = books.returns.get(msgId);
      // AM04: the returning institution's guarantee did not cover it.
      if (returned) void end(returned, refusalCode ?? (returned.fate === 'rejected' ? 'AM04' : undefined));
      return returned !== undefined;
    },

    async runDue() {
      const late = [...awaited].filter(({ at }) => clock.now().getTime() - at >= ACCEPTANCE_LIMIT);
      await Promise.all(late.map((returned) => end(returned, 'AB03')));
    },

    stop() {
      for (const release of waiters.values()) release();
    },
  };
}
