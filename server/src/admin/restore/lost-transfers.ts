import { DAY } from '@kinkeli/core';
import { desc } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { findHolderOfIban, memberCodeOf } from '../../accounts/holders';
import { available } from '../../accounts/present';
import type { Store } from '../../context';
import { openDatabase } from '../../database/connect';
import type { ClearingPeriod, ReportLine } from '../../gateways/messages/reports';
import { post } from '../../ledger/post';
import { findReports } from '../../notices/reports';
import { OperatorError } from '../../production/operator-error';
import { spendKey } from '../../store/idempotency';
import type { AccountRow } from '../../store/tables/accounts';
import { restores } from '../../store/tables/operations';
import type { TransferRow } from '../../store/tables/transfers';
import { transact } from '../../store/transact';
import type { Author, UnitOfWork } from '../../store/unit-of-work';
import { addHistoryRow, notifyOwner } from '../../transfers/history-rows';
import { creditIncoming, rowsForIncoming } from '../../transfers/incoming';
import { markAccepted } from '../../transfers/linked-requests';
import { rowsForStory } from '../../transfers/story';
import { bookLostReturn, surplusAmount } from './lost-returns';

/** How long before a restore its lost transfers are looked for. */
const LOOK_BACK = 3 * DAY;

export async function latestRestore({ pool }: Store) {
  const [restore] = await openDatabase(pool).select().from(restores).orderBy(desc(restores.heldAt)).limit(1);
  if (!restore) throw new OperatorError('No restore has been declared. Run: after-restore');
  return restore;
}

export const readLines = async ({ pool }: Store, memberCode: string, period: ClearingPeriod): Promise<ReportLine[]> =>
  (await findReports(openDatabase(pool), memberCode, period)).flatMap(({ lines }) => lines);

/** A payment that left the bank, and that a restore lost. It has no fee, and counts against no limit. */
export function bookLostDebit(
  work: UnitOfWork,
  account: AccountRow,
  { endToEndId, amount }: ReportLine,
  author: Author,
  known: Partial<TransferRow> & Pick<TransferRow, 'counterpartyName'>,
): TransferRow {
  const { userId } = account;
  const unknown = { method: 'iban', reason: null, counterpartyId: '', institution: '' } as const;
  const particulars = { ...unknown, ...known, endToEndId, amount, overNetwork: true };
  const transfer = addHistoryRow(work, account, { ...particulars, direction: 'out' });
  // The money has gone whether or not it is still there, and only a correction may overdraw.
  post(work, available(account) < amount ? { ...transfer, kind: 'correction' } : transfer, 'settlement');
  if (!transfer.scheduleId) spendKey(work, { userId, key: randomUUID(), content: 'recovered' }, transfer);
  // The app may have said that it was not sent, and a payer's `settled` notification is silent.
  notifyOwner(work, transfer, transfer.scheduleId ? 'settled' : 'corrected');
  if (transfer.requestId) markAccepted(work, work.requests.get(transfer.requestId), { debit: transfer });
  work.audit({ userId, action: 'recover', subjectId: transfer.id, note: `${endToEndId} out ${amount}`, ...author });
  return transfer;
}

function bookLostCredit(
  work: UnitOfWork,
  account: AccountRow,
  line: ReportLine,
  author: Author,
  {
    counterpartyName: name,
    method,
    requestId,
  }: Pick<TransferRow, 'counterpartyName' | 'requestId'> & { method: 'iban' | 'request' },
): void {
  const { userId, id: accountId, iban } = account;
  const incoming = work.incomingTransfers.add({
    id: line.endToEndId,
    userId,
    accountId,
    message: {
      ...line,
      type: 'transferReceived',
      messageId: '',
      payer: { name, participant: '', account: '' },
      payeeIban: iban,
      method,
      reference: null,
      reason: null,
    },
    institution: '',
    requestId,
    refusal: null,
    refusedIds: null,
    status: 'pending',
    createdAt: work.now,
    dueAt: null,
    rejectedAt: null,
    reasonCode: null,
  });
  creditIncoming(work, incoming, accountId);
  const subjectId = work.transfer('in', line.endToEndId)?.id;
  work.audit({ userId, action: 'recover', subjectId, note: `${line.endToEndId} in ${line.amount}`, ...author });
}

/** A request is paid under its own end-to-end id. Left open, it could be paid again. */
function requestPaidBy(
  work: UnitOfWork,
  { endToEndId, amount }: ReportLine,
  account: AccountRow,
  direction: 'in' | 'out',
) {
  const request = work.requests.all().find((one) => one.endToEndId === endToEndId && one.amount === amount);
  if (!request || request.status === 'accepted' || request.beingPaid) return undefined;
  const isTheirs = direction === 'in' ? request.toAccountId === account.id : request.payerUserId === account.userId;
  return isTheirs ? request : undefined;
}

export interface LostTransfer {
  reference: string;
  direction: 'in' | 'out';
  iban: string;
  /** The other party's. */
  name?: string;
}

/**
 * Books a transfer that only the network knows of, and returns its amount. That comes from the network's report alone.
 * Where the account already has that payment the other way round, what was lost is its return.
 */
export async function recoverTransfer(store: Store, lost: LostTransfer, author: Author): Promise<number> {
  const { reference, direction, iban, name } = lost;
  const heldAt = (await latestRestore(store)).heldAt.getTime();
  const holder = await findHolderOfIban(openDatabase(store.pool), iban);
  if (!holder) throw new OperatorError(`No account has the IBAN ${iban}.`);
  const memberCode = memberCodeOf(store.settings, holder);
  const reports = await findReports(openDatabase(store.pool), memberCode, { from: heldAt - LOOK_BACK, to: heldAt });
  const line = reports.flatMap(({ lines }) => lines).find(({ endToEndId }) => endToEndId === reference);
  if (!line) throw new OperatorError(`No report of ${memberCode} from before the restore lists ${reference}.`);

  const { id: accountId, userId } = holder.account;
  const toLock = [
    rowsForIncoming({ id: reference, userId, accountId, requestId: null }),
    rowsForStory(reference),
    { requestsByEndToEndId: [reference] },
  ];
  return transact(store, toLock, async (work, tx) => {
    const payment = work.transfer(direction === 'in' ? 'out' : 'in', reference);
    const returned = payment?.accountId === accountId && (await surplusAmount(tx, memberCode, reports, reference));
    if (returned && bookLostReturn(work, payment, returned, author)) return returned;
    if (work.transfer('out', reference) ?? work.incomingTransfers.find(reference))
      throw new OperatorError(`The books already have ${reference}. If its status is wrong, use resolve.`);
    const account = work.accounts.get(accountId);
    const request = requestPaidBy(work, line, account, direction);
    (direction === 'in' ? bookLostCredit : bookLostDebit)(work, account, line, author, {
      counterpartyName: name ?? (direction === 'in' ? request?.payerName : request?.requesterName) ?? reference,
      method: request ? 'request' : 'iban',
      requestId: request?.id ?? null,
    });
    return line.amount;
  });
}
