import { amountReturned, hasSettled, isFinal } from '@kinkeli/core';
import type { Recall } from '@kinkeli/core/api';
import type { RecallRow } from '../store/tables/recalls';
import type { TransferRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import type { UnitOfWork } from '../store/unit-of-work';

// What has become of a payment since it settled: its recalls and its returns.

/** Besides the locks of the payment's owners. */
export const rowsForStory = (endToEndId: string): RowsToLock => ({
  endToEndIds: [endToEndId],
  returnsOf: [endToEndId],
  recallsOf: [endToEndId],
});

/** Oldest first. */
export const recallsOf = (work: UnitOfWork, endToEndId: string): RecallRow[] =>
  work.recalls
    .all()
    .filter((recall) => recall.endToEndId === endToEndId)
    .sort((one, other) => one.number - other.number);

const liveReturnsOf = (work: UnitOfWork, payment: TransferRow) =>
  work.transfers
    .all()
    .filter((row) => row.kind === 'return' && row.originalId === payment.id && (hasSettled(row) || !isFinal(row)))
    .sort((one, other) => one.createdAt.getTime() - other.createdAt.getTime() || one.id.localeCompare(other.id))
    .map((row) => ({
      id: row.id,
      amount: row.amount,
      settledAt: (work.transfers.find(row.correctionId) ?? row).settledAt?.toISOString() ?? null,
    }));

const stepsOf = ({ reason, createdAt, lapsedAt, refusedAt }: RecallRow) => ({
  reason,
  askedAt: createdAt.toISOString(),
  lapsedAt: lapsedAt?.toISOString() ?? null,
  refusedAt: refusedAt?.toISOString() ?? null,
});

function presentLatest(recalls: RecallRow[]): Recall | undefined {
  const latest = recalls.at(-1);
  return latest && { ...stepsOf(latest), status: latest.status, earlier: recalls.slice(0, -1).map(stepsOf) };
}

/** Money that comes back answers the recall, however late. A correction that takes it away puts the recall back. */
function matchReturns(work: UnitOfWork, recall: RecallRow, returned: number): void {
  const { status, returnedBefore, refusedAt, lapsedAt } = recall;
  if (returned > returnedBefore) work.recalls.change(recall, { status: 'returned' });
  else if (status === 'returned')
    work.recalls.change(recall, { status: refusedAt ? 'refused' : lapsedAt ? 'unanswered' : 'open', dueAt: work.now });
}

/** Call it after any change to a payment's recalls or returns, with `rowsForStory` loaded. */
export function updateStory(work: UnitOfWork, endToEndId: string): void {
  const recalls = recallsOf(work, endToEndId);
  const seen = recalls.filter(({ unseen }) => !unseen);
  for (const direction of ['out', 'in'] as const) {
    const payment = work.transfer(direction, endToEndId);
    if (!payment) continue;
    const returns = liveReturnsOf(work, payment);
    const latest = seen.at(-1);
    if (latest) matchReturns(work, latest, amountReturned({ returns }));
    const recall = presentLatest(direction === 'out' ? recalls : seen);
    work.transfers.change(payment, { story: { recall, returns: returns.length > 0 ? returns : undefined } });
  }
}

/** Carries the outcome of a return that the bank sent from its history row to its record and its payment. */
export function concludeReturn(work: UnitOfWork, row: TransferRow): void {
  const returned = work.returns.all().find(({ transferId }) => transferId === row.id);
  if (!returned) throw new Error('A return was concluded without its record');
  work.returns.change(returned, { status: hasSettled(row) ? 'settled' : 'rejected' });
  updateStory(work, row.endToEndId);
}
