import { maskIban } from '@kinkeli/core';
import { answeringCode } from '../accounts/member-codes';
import type { Context } from '../context';
import { batchedReadById } from '../database/loaders';
import type { Payer } from '../gateways/messages/settlement';
import { SEND_TIMEOUT, type Inbound, type Outbound } from '../gateways/network';
import { post } from '../ledger/post';
import { institutionName, readParticipants } from '../membership/participants';
import { accountKeyOf } from '../recipients/directory';
import type { AccountRow } from '../store/tables/accounts';
import type { RequestRow } from '../store/tables/requests';
import { incomingTransfers, type IncomingTransferRow } from '../store/tables/transfers';
import type { RowsToLock } from '../store/tracked-tables';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { after } from '../support/time';
import { addHistoryRow } from './history-rows';
import { announceCredit, findNamedRequest, markNotReceived, whyNotOpen } from './linked-requests';
import { findPayee } from './payee';
import { FIRST_QUESTION_AFTER } from './sending';

export const findIncoming = batchedReadById(incomingTransfers);

export const rowsForIncoming = ({
  id,
  userId,
  accountId,
  requestId,
}: Pick<IncomingTransferRow, 'id' | 'userId' | 'accountId' | 'requestId'>): RowsToLock => ({
  users: [userId],
  accounts: [accountId],
  incomingTransfers: [id],
  endToEndIds: [id],
  requests: [requestId],
  openRequestsTo: [accountId],
});

type Received = Inbound<'transferReceived'>;

const isSameTransfer = (first: Received, again: Received): boolean =>
  first.amount === again.amount &&
  first.reference === again.reference &&
  accountKeyOf(first.payer) === accountKeyOf(again.payer) &&
  (again.payeeIban
    ? first.payeeIban === again.payeeIban
    : first.payeeNumber === again.payeeNumber && first.payeeAlias === again.payeeAlias);

const describe = ({ amount, payeeIban, payeeNumber, payeeAlias }: Received): string =>
  `${amount} to ${payeeIban ?? payeeNumber ?? payeeAlias ?? 'nobody'}`;

/** The same content gets the same answer. Other content is refused and reported, and the first transfer stands. */
function answerAgain(
  work: UnitOfWork,
  incoming: IncomingTransferRow,
  message: Received,
): Outbound<'answerTransfer'>['refusal'] {
  if (isSameTransfer(incoming.message, message)) return incoming.refusal;
  work.contradict(incoming.id, describe(incoming.message), `another transfer, ${describe(message)}`);
  if (message.messageId !== incoming.message.messageId)
    work.incomingTransfers.change(incoming, { refusedIds: [...new Set(incoming.refusedIds).add(message.messageId)] });
  return 'duplicate';
}

function refusalOf(account: AccountRow | undefined, request: RequestRow | undefined, now: Date) {
  if (!account) return 'no_account';
  if (account.status === 'closed') return 'account_closed';
  return request && whyNotOpen(request, now) ? 'request_closed' : null;
}

/** Accepts or refuses a transfer from another institution. No money moves until the network's final status. */
export async function transferReceived(context: Context, message: Received): Promise<void> {
  const { endToEndId: id, messageId, amount } = message;
  const [holder, participants] = await Promise.all([findPayee(context.db, message), readParticipants(context)]);
  const payeeIban = message.payeeIban ?? holder?.account.iban ?? null;
  const owner = { id, userId: holder?.user.id ?? null, accountId: holder?.account.id ?? null };
  const requestId = await findNamedRequest(context, owner.accountId, message);

  const refusal = await transactBatched(context, rowsForIncoming({ ...owner, requestId }), (work) => {
    const repeated = work.incomingTransfers.find(id);
    if (repeated) return answerAgain(work, repeated, message);
    const sent = work.transfer('out', id);
    if (sent) {
      work.contradict(id, `sent ${sent.amount}`, `another transfer, ${describe(message)}`);
      return 'duplicate';
    }

    const request = work.requests.find(requestId);
    const refusal = refusalOf(work.accounts.find(owner.accountId), request, work.now);
    const paysRequest = !refusal && request?.amount === amount;
    if (paysRequest) work.requests.change(request, { beingPaid: true });
    work.incomingTransfers.add({
      ...owner,
      message: { ...message, payeeIban },
      refusedIds: null,
      rejectedAt: null,
      reasonCode: null,
      institution: institutionName(participants, message.payer.participant),
      requestId: paysRequest ? requestId : null,
      refusal,
      status: refusal ? 'rejected' : 'pending',
      createdAt: work.now,
      dueAt: refusal ? null : after(work.now, FIRST_QUESTION_AFTER),
    });
    return refusal;
  });

  const from = answeringCode(context.settings, payeeIban);
  context.tasks.run(
    'answerTransfer',
    context.network.send({ type: 'answerTransfer', from, inReplyTo: messageId, endToEndId: id, refusal }, SEND_TIMEOUT),
  );
}

const isAskedOf = (payer: Payer) => (request: RequestRow) =>
  request.payerUserId === null &&
  (request.payerKey === accountKeyOf(payer) || [payer.alias, payer.account].includes(request.payerAlias));

export function creditIncoming(work: UnitOfWork, incoming: IncomingTransferRow, accountId: string): void {
  const { endToEndId, method, amount, reason, payer } = incoming.message;
  const account = work.accounts.get(accountId);
  const institution = incoming.institution ?? work.settings.participants.get(payer.participant) ?? payer.participant;
  const credit = addHistoryRow(work, account, {
    direction: 'in',
    method,
    endToEndId,
    overNetwork: true,
    amount,
    reason,
    counterpartyName: payer.name || institution || endToEndId,
    counterpartyId: payer.account && maskIban(payer.account),
    institution,
  });
  post(work, credit, 'settlement');
  work.incomingTransfers.change(incoming, { status: 'settled', dueAt: null });

  announceCredit(work, { credit, requestId: incoming.requestId, isFromPayerOf: isAskedOf(payer) });
}

export function rejectIncoming(
  work: UnitOfWork,
  incoming: IncomingTransferRow,
  reasonCode: string | null = null,
): void {
  if (incoming.requestId) markNotReceived(work, work.requests.get(incoming.requestId));
  work.incomingTransfers.change(incoming, {
    status: 'rejected',
    rejectedAt: work.now,
    reasonCode,
    requestId: null,
    dueAt: null,
  });
}
