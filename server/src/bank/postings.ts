import { checkDebitable, checkFunds, checkNotClosed, parseIban, type Refusal } from '@kinkeli/core';
import { available } from '../accounts/present';
import type { Store } from '../context';
import { openDatabase } from '../database/connect';
import { describeFailure } from '../database/failures';
import { post } from '../ledger/post';
import type { AccountRow } from '../store/tables/accounts';
import type { PostingRow } from '../store/tables/bank';
import { transactBatched } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { fingerprint } from '../support/crypto';
import { addHistoryRow, notifyOwner } from '../transfers/history-rows';
import { readAccount } from './accounts';
import { LARGEST_POSTING, type BankInput, type BankOutput } from './contract';
import type { BankRefusal } from './refusals';

type Order = BankInput<'putPosting'>;

const LARGEST_BALANCE = 100 * LARGEST_POSTING;

function checkPosting(account: AccountRow, { amount, force }: Order): Refusal | null {
  if (Math.abs(account.balance + amount) > LARGEST_BALANCE)
    return { errorCode: 'AMOUNT_ABOVE_LIMIT', limit: LARGEST_BALANCE };
  if (amount > 0 || force) return checkNotClosed(account);
  return checkDebitable(account) ?? checkFunds(-amount, available(account));
}

function book(work: UnitOfWork, account: AccountRow, order: Order, actor: string): PostingRow['outcome'] {
  const { id, amount, label, force, reason } = order;
  // Every version of the app shows the counterparty's name as a row's title, and has words for this method.
  const row = addHistoryRow(
    work,
    account,
    {
      direction: amount > 0 ? 'in' : 'out',
      method: 'iban',
      endToEndId: id,
      overNetwork: false,
      amount: Math.abs(amount),
      reason: null,
      counterpartyName: label,
      counterpartyId: '',
      institution: work.settings.bank.name,
    },
    { kind: 'posting' },
  );
  post(work, row, 'postings');
  // Not `settled`, which My QR would announce as a buyer's payment.
  if (amount > 0) notifyOwner(work, row, 'posted');
  else work.woken.add(account.userId);
  const note = `${id} ${account.iban} ${amount}${force ? ' forced' : ''}`;
  work.audit({ userId: account.userId, action: 'post', subjectId: row.id, note, actor, reason });
  return { sequence: account.lastSequence, balanceAfter: account.balance };
}

/** A refused id stays refused, so that a late copy of the call cannot move money that its caller has given up on. */
export async function putPosting(
  store: Store,
  order: Order,
  actor: string,
): Promise<BankOutput<'putPosting'> | BankRefusal> {
  const { id, amount, label, force: forced = false } = order;
  const iban = parseIban(order.iban);
  if (!iban.ok) return { errorCode: iban.error };
  const found = await readAccount(openDatabase(store.pool), iban.value);
  const content = fingerprint(iban.value, amount, label, forced);

  function decide(work: UnitOfWork): PostingRow {
    const earlier = work.postings.find(id);
    if (earlier) return earlier;
    const account = work.accounts.find(found?.id);
    const outcome: PostingRow['outcome'] = account
      ? (checkPosting(account, order) ?? book(work, account, order, actor))
      : { errorCode: 'NOT_FOUND' };
    return work.postings.add({ id, content, forced, outcome, createdAt: work.now });
  }

  const attempt = () =>
    transactBatched(store, { users: [found?.userId], accounts: [found?.id], postings: [id] }, decide);
  const stored = await attempt().catch((error: unknown) => {
    // Two calls that give one id to different accounts share no lock. The second try finds the winner's row.
    if (describeFailure(error).constraint === 'postings_pkey') return attempt();
    throw error;
  });

  if (stored.content !== content) return { errorCode: 'KEY_REUSED' };
  if ('errorCode' in stored.outcome) return stored.outcome;
  const { sequence, balanceAfter } = stored.outcome;
  return { id, iban: iban.value, amount, sequence, balanceAfter, bookedAt: stored.createdAt.toISOString() };
}
