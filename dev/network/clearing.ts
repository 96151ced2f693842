import { SECOND } from '@kinkeli/core';
import { requestUnder, type BookedTransfer, type Mode, type Platform } from './books';
import { payeeOf } from './holders';
import { isEnabled } from './members';
import { newMessageId } from './messages';

/** Longer than the app waits on Result, so that its polling shows. */
const SLOW_DELAY = 45 * SECOND;
/** How long the bank has to accept a transfer or a return for one of its customers. */
export const ACCEPTANCE_LIMIT = 20 * SECOND;

/** Gives each pending transfer its final status, once, when the mode and the clock say so. */
export function createClearing({ books, clock, post }: Platform, delay: number) {
  const pending = new Set([...books.transfers.values()].filter(({ status }) => status === 'pending'));
  const waiters = new Map<BookedTransfer, () => void>();
  const mode = (): Mode => books.modes.get('transfers') ?? 'settle';

  function report(transfer: BookedTransfer, inReplyTo = transfer.msgId): Promise<void> {
    const { endToEndId, direction, status, reasonCode } = transfer;
    const statuses = { pending: 'ACSP', settled: direction === 'out' ? 'ACSC' : 'ACCC', rejected: 'RJCT' };
    return post('/transferts/reponses', {
      msgId: newMessageId(),
      msgIdDemande: inReplyTo,
      endToEndId,
      statutTransaction: statuses[status],
      codeRaison: reasonCode,
    });
  }

  /** Settles it, or with a reason code rejects it. */
  async function end(transfer: BookedTransfer, reasonCode?: string) {
    if (!pending.delete(transfer)) return;
    transfer.status = reasonCode ? 'rejected' : 'settled';
    transfer.reasonCode = reasonCode;
    books.transfers.set(transfer.endToEndId, transfer);

    const request = requestUnder(books, transfer.endToEndId);
    if (request && !reasonCode) books.requests.set(request.reference, { ...request, status: 'paid' });

    await report(transfer);
    waiters.get(transfer)?.();
    waiters.delete(transfer);
  }

  /** Whether something that the bank sent at this time is now to end. */
  const isDue = (at: number): boolean =>
    mode() !== 'silent' && clock.now().getTime() - at >= (mode() === 'slow' ? SLOW_DELAY : delay);

  async function endIfDue(transfer: BookedTransfer) {
    const age = clock.now().getTime() - transfer.at;
    if (transfer.direction === 'in') return age >= ACCEPTANCE_LIMIT ? end(transfer, 'AB03') : undefined;
    if (!isDue(transfer.at)) return;

    const payee = transfer.outsider && payeeOf(transfer.outsider);
    if (payee && !isEnabled(books, payee.institution.code)) return end(transfer, 'AG11');
    if (payee?.refuses && transfer.amount > payee.refuses.above) return end(transfer, payee.refuses.code);
    return end(transfer, mode() === 'reject' ? 'AG01' : undefined);
  }

  async function runDue() {
    await Promise.all([...pending].map(endIfDue));
  }

  return {
    mode,
    isDue,
    report,
    end,
    endIfDue,
    runDue,
    open(entry: Omit<BookedTransfer, 'status' | 'at'>): BookedTransfer {
      const transfer: BookedTransfer = { ...entry, status: 'pending', at: clock.now().getTime() };
      books.transfers.set(transfer.endToEndId, transfer);
      pending.add(transfer);
      return transfer;
    },
    /** Resolves once the bank has acknowledged this pending transfer's final status. */
    reported: (transfer: BookedTransfer) => new Promise<void>((resolve) => waiters.set(transfer, resolve)),
    /** It applies to the transfers that are waiting too. */
    setMode(next: Mode): Promise<void> {
      books.modes.set('transfers', next);
      return runDue();
    },
    stop() {
      for (const release of waiters.values()) release();
    },
  };
}

export type Clearing = ReturnType<typeof createClearing>;
