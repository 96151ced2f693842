import { formatXof } from '@kinkeli/core';
import type { BookedRequest, BookedTransfer } from '../../network/books';
import { PAYEES } from '../../network/directory';
import { CUSTOMERS } from '../../server/customers';
import type { WorldState } from '../../server/state';
import { Badge, formatInstant, Notice } from './parts';
import { useControl } from './server';

type EntryProps = React.PropsWithChildren<{ entry: BookedTransfer | BookedRequest; verb: string }>;

function Entry({ entry: { direction, iban, outsider, amount, reason, at }, verb, children }: EntryProps) {
  const customer = Object.values(CUSTOMERS).find(({ accounts }) => accounts.some((account) => account.iban === iban));
  const names = [customer?.name ?? (iban || 'The bank'), outsider ? PAYEES[outsider].name : 'someone unknown'];
  return (
    <li>
      <div className="row">
        <div className="grow">
          <h3>{formatXof(amount)}</h3>
          <p>{(direction === 'out' ? names : names.reverse()).join(` ${verb} `)}</p>
          <p className="muted">{[formatInstant(at), reason].filter(Boolean).join(' · ')}</p>
        </div>
        {children}
      </div>
    </li>
  );
}

export function NetworkBooks({ transfers, requests }: WorldState) {
  const { run, busy, failure } = useControl();
  const awaited = requests.filter(({ direction, status }) => direction === 'out' && status === 'pending');
  return (
    <>
      <h2>Requests that await an outside payer</h2>
      <Notice text={failure} />
      {awaited.length === 0 && (
        <p className="muted">None. Request money from one of the payees, and answer for them here.</p>
      )}
      <ul className="list">
        {awaited.map((request) => (
          <Entry key={request.reference} entry={request} verb="asks">
            <button disabled={busy} onClick={() => run('answerRequest', { ...request, answer: 'pay' })}>
              Pay
            </button>
            <button disabled={busy} onClick={() => run('answerRequest', { ...request, answer: 'decline' })}>
              Decline
            </button>
          </Entry>
        ))}
      </ul>
      <h2>Latest transfers in the network’s books</h2>
      <ul className="list">
        {transfers.map((transfer) => (
          <Entry key={transfer.endToEndId} entry={transfer} verb="to">
            {transfer.direction === 'out' && transfer.status === 'settled' && !transfer.returned && (
              <button disabled={busy} onClick={() => run('returnMoney', transfer)}>
                Return
              </button>
            )}
            <Badge status={transfer.returned ? 'returned' : transfer.status} />
          </Entry>
        ))}
      </ul>
    </>
  );
}
