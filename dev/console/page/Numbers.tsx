import { formatPhone } from '@kinkeli/core';
import { useState } from 'react';
import { PAYEES, type PayeeKey } from '../../network/directory';
import { CUSTOMERS, type CustomerKey } from '../../server/customers';
import type { WorldState } from '../../server/state';
import { Badge, formatInstant, Notice, Select } from './parts';
import { useControl } from './server';

const STATUSES = { INITIEE: 'pending', ACCEPTEE: 'passed', REJETEE: 'kept' };

export function Numbers({ claims }: WorldState) {
  const [to, setTo] = useState<CustomerKey>('awa');
  const [from, setFrom] = useState<PayeeKey>('cheikh');
  const { run, busy, failure } = useControl();

  return (
    <>
      <h2>Claim a customer’s number</h2>
      <div className="fields">
        <Select label="Holder" from={CUSTOMERS} value={to} onPick={setTo} />
        <Select label="Claimant" from={PAYEES} value={from} onPick={setFrom} />
      </div>
      <div className="wrap">
        <button className="primary" disabled={busy} onClick={() => run('claimIn', { to, from })}>
          Claim
        </button>
        <button disabled={busy} onClick={() => run('claimIn', { to, from, toldBy: 'notice' })}>
          Claim, told by a notice
        </button>
      </div>
      <Notice text={failure} />

      <h2>Claims on the network</h2>
      <p className="muted">
        To claim a payee’s number, add it as an alias in the app. Move the clock for days 7 and 14.
      </p>
      <ul className="list">
        {claims.map(({ id, alias, direction, outsider, status, at }) => (
          <li key={id}>
            <div className="row">
              <div className="grow">
                <h3>{formatPhone(alias)}</h3>
                <p className="muted">
                  {direction === 'in' ? 'Claimed by' : 'Held by'} {PAYEES[outsider].name} · {formatInstant(at)}
                </p>
              </div>
              <Badge status={STATUSES[status]} />
            </div>
            {direction === 'out' && status === 'INITIEE' && (
              <div className="wrap">
                <button disabled={busy} onClick={() => run('answerClaim', { alias, answer: 'keep' })}>
                  Keep it
                </button>
                <button disabled={busy} onClick={() => run('answerClaim', { alias, answer: 'concede' })}>
                  Give it up
                </button>
              </div>
            )}
          </li>
        ))}
      </ul>
    </>
  );
}
