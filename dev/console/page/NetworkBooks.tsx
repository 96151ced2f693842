import { formatXof } from '@kinkeli/core';
import { useState } from 'react';
import type { BookedRecall, BookedRequest, BookedReturn, BookedTransfer } from '../../network/books';
import { PAYEES } from '../../network/directory';
import { CUSTOMERS } from '../../server/customers';
import type { WorldState } from '../../server/state';
import { Badge, formatInstant, Notice, Select } from './parts';
import { RECALL_REASONS, Recalls } from './Recalls';
import { useControl } from './server';

type Fate = NonNullable<BookedReturn['fate']>;

const FATES: Record<Fate, { name: string }> = {
  settled: { name: 'Settles' },
  rejected: { name: 'Is rejected' },
  silent: { name: 'Gets no final status' },
};
const PARTS = { all: { name: 'All that is left' }, half: { name: 'Half the transfer' } };

type EntryProps = React.PropsWithChildren<{ entry: BookedTransfer | BookedRequest; verb: string }>;

function Entry({ entry: { direction, iban, outsider, amount, reason, channel, at }, verb, children }: EntryProps) {
  const customer = Object.values(CUSTOMERS).find(({ accounts }) => accounts.some((account) => account.iban === iban));
  const names = [customer?.name ?? (iban || 'The bank'), outsider ? PAYEES[outsider].name : 'someone unknown'];
  return (
    <li>
      <div className="row">
        <div className="grow">
          <h3>{formatXof(amount)}</h3>
          <p>{(direction === 'out' ? names : names.reverse()).join(` ${verb} `)}</p>
          <p className="muted">
            {[formatInstant(at), channel && `channel ${channel}`, reason].filter(Boolean).join(' · ')}
          </p>
        </div>
        {children}
      </div>
    </li>
  );
}

export function NetworkBooks({ transfers, requests, returns, recalls }: WorldState) {
  const { run, busy, failure } = useControl();
  const [fate, setFate] = useState<Fate>('settled');
  const [part, setPart] = useState<keyof typeof PARTS>('all');
  const [reasonCode, setReasonCode] = useState<BookedRecall['reasonCode']>('AC03');
  const sendBack = ({ endToEndId, amount }: BookedTransfer) =>
    run('returnMoney', { endToEndId, fate, amount: part === 'half' ? Math.floor(amount / 2) : undefined });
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
      <Recalls recalls={recalls} />
      {returns.length > 0 && <h2>Latest returns</h2>}
      <ul className="list">
        {returns.map(({ msgId, direction, amount, status }) => (
          <li key={msgId}>
            <div className="row">
              <h3 className="grow">
                {formatXof(amount)} {direction === 'out' ? 'from' : 'to'} the bank
              </h3>
              <Badge status={status} />
            </div>
            <p className="muted">{msgId}</p>
          </li>
        ))}
      </ul>
      <h2>Latest transfers in the network’s books</h2>
      <div className="fields">
        <Select label="A return sends back" from={PARTS} value={part} onPick={setPart} />
        <Select label="And then" from={FATES} value={fate} onPick={setFate} />
        <Select label="A recall gives as its reason" from={RECALL_REASONS} value={reasonCode} onPick={setReasonCode} />
      </div>
      <ul className="list">
        {transfers.map((transfer) => (
          <Entry key={transfer.endToEndId} entry={transfer} verb="to">
            {transfer.direction === 'out' && transfer.status === 'settled' && !transfer.returned && (
              <button disabled={busy} onClick={() => sendBack(transfer)}>
                Return
              </button>
            )}
            {transfer.direction === 'in' && transfer.status === 'settled' && (
              <button disabled={busy} onClick={() => run('recallIn', { endToEndId: transfer.endToEndId, reasonCode })}>
                Recall
              </button>
            )}
            <Badge status={transfer.returned ? 'returned' : transfer.status} />
          </Entry>
        ))}
      </ul>
    </>
  );
}
