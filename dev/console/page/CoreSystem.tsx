import { formatXof } from '@kinkeli/core';
import { useState } from 'react';
import { AccountFields, AmountField, francsIn, type PickedAccount } from './fields';
import { Notice } from './parts';
import { useControl } from './server';

const STATUSES = { Freeze: 'frozen', Reopen: 'open', Close: 'closed' } as const;

export function CoreSystem() {
  const [picked, setPicked] = useState<PickedAccount>({ to: 'awa', account: 0 });
  const [typedAmount, setTypedAmount] = useState('25 000');
  const [outcome, setOutcome] = useState<string>();
  const { run, busy, failure } = useControl();
  const amount = francsIn(typedAmount);

  function report(answer?: { errorCode: string } | { balanceAfter: number } | { status: string }) {
    if (!answer) setOutcome(undefined);
    else if ('errorCode' in answer) setOutcome(`Refused: ${answer.errorCode}.`);
    else if ('status' in answer) setOutcome(`The account is ${answer.status}.`);
    else setOutcome(`The balance is now ${formatXof(answer.balanceAfter)}.`);
  }
  const post = (signed: number, label: string) => run('post', { ...picked, amount: signed, label }).then(report);

  return (
    <>
      <h2>The bank’s core system</h2>
      <p className="muted">
        Act as the bank’s other systems. A credit notifies the customer. The app shows a debit or a new status when it
        next reads, as after a relaunch.
      </p>
      <div className="fields">
        <AccountFields label="Customer" value={picked} onPick={setPicked} />
        <AmountField value={typedAmount} onChange={setTypedAmount} />
      </div>
      <div className="wrap">
        <button className="primary" disabled={busy || !amount} onClick={() => post(amount, 'Salaire')}>
          Pay a salary
        </button>
        <button disabled={busy || !amount} onClick={() => post(-amount, 'Retrait au guichet')}>
          Withdraw cash
        </button>
        {Object.entries(STATUSES).map(([action, status]) => (
          <button
            key={status}
            disabled={busy}
            onClick={() => run('setAccountStatus', { ...picked, status }).then(report)}
          >
            {action}
          </button>
        ))}
      </div>
      <Notice text={amount ? failure : 'Give the amount in whole francs, above zero.'} />
      <p role="status">{outcome}</p>
    </>
  );
}
