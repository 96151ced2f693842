import { formatXof, parseAmount, REASON_MAX_LENGTH } from '@kinkeli/core';
import { useState } from 'react';
import { PAYEES, type PayeeKey } from '../../network/directory';
import { CUSTOMERS, type CustomerKey } from '../../server/customers';
import { Notice } from './parts';
import { useControl } from './server';

const METHODS = { alias: { name: 'Alias' }, iban: { name: 'IBAN' }, qr: { name: 'QR code' } };

interface PickProps<Key extends string> {
  label: string;
  from: Record<Key, { name: string }>;
  value: Key;
  onPick: (key: Key) => void;
}

function Select<Key extends string>({ label, from, value, onPick }: PickProps<Key>) {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onPick(target.value as Key)}>
        {Object.entries<{ name: string }>(from).map(([key, { name }]) => (
          <option key={key} value={key}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SendIn() {
  const [{ to, account }, setReceiver] = useState({ to: 'awa' as CustomerKey, account: 0 });
  const [from, setFrom] = useState<PayeeKey>('cheikh');
  const [method, setMethod] = useState<keyof typeof METHODS>('alias');
  const [typedAmount, setTypedAmount] = useState('15 000');
  const [reason, setReason] = useState('');
  const [outcome, setOutcome] = useState<string>();
  const { run, busy, failure } = useControl();

  const parsed = parseAmount(typedAmount);
  const amount = parsed.ok ? parsed.value : 0;
  const order = { to, account, from, amount, reason: reason || undefined };
  const { name, accounts } = CUSTOMERS[to];
  const accountNames = Object.fromEntries(accounts.map(({ label, type }, index) => [index, { name: label || type }]));

  async function sendMoney() {
    const transfer = await run('moneyIn', { ...order, method });
    setOutcome(transfer && `${formatXof(amount)} to ${name}: ${transfer.status}.`);
  }
  async function sendRequest() {
    setOutcome((await run('requestIn', order)) && `${name} was asked for ${formatXof(amount)}.`);
  }
  async function sendPush() {
    const pushed = await run('triggerPush', { to });
    setOutcome(
      pushed &&
        (pushed.devices > 0 ? `${name}’s app was told to read again.` : `${name} has no device that takes pushes.`),
    );
  }

  return (
    <>
      <h2>From another institution</h2>
      <p className="muted">Act as someone outside the bank, and pay a test customer or ask them for money.</p>
      <div className="fields">
        <Select label="From" from={PAYEES} value={from} onPick={setFrom} />
        <Select label="Paying by" from={METHODS} value={method} onPick={setMethod} />
        <Select label="To" from={CUSTOMERS} value={to} onPick={(key) => setReceiver({ to: key, account: 0 })} />
        <Select
          label="Account"
          from={accountNames}
          value={String(account)}
          onPick={(index) => setReceiver({ to, account: Number(index) })}
        />
        <label>
          Amount in XOF
          <input inputMode="numeric" value={typedAmount} onChange={({ target }) => setTypedAmount(target.value)} />
        </label>
        <label>
          Reason
          <input maxLength={REASON_MAX_LENGTH} value={reason} onChange={({ target }) => setReason(target.value)} />
        </label>
      </div>
      <div className="wrap">
        <button className="primary" disabled={busy || !amount} onClick={sendMoney}>
          Send money
        </button>
        <button disabled={busy || !amount} onClick={sendRequest}>
          Send a request
        </button>
        <button disabled={busy} onClick={sendPush}>
          Send a push only
        </button>
      </div>
      <Notice text={amount ? failure : 'Give the amount in whole francs, above zero.'} />
      <p role="status">{outcome}</p>
    </>
  );
}
