import { formatXof, REASON_MAX_LENGTH } from '@kinkeli/core';
import { useState } from 'react';
import type { REQUEST_CHANNELS } from '../../network/books';
import { PAYEES, type PayeeKey } from '../../network/directory';
import { CUSTOMERS, type CustomerKey } from '../../server/customers';
import { AccountFields, AmountField, francsIn } from './fields';
import { Notice, Select } from './parts';
import { useControl } from './server';

const METHODS = { alias: { name: 'Alias' }, iban: { name: 'IBAN' }, qr: { name: 'QR code' } };

const REQUESTS: Record<(typeof REQUEST_CHANNELS)[number], { name: string }> = {
  401: { name: 'A bill' },
  500: { name: 'A shop’s till' },
  520: { name: 'An online shop, on delivery' },
  521: { name: 'An online shop, at once' },
  631: { name: 'A person’s request' },
};

export function SendIn() {
  const [{ to, account }, setReceiver] = useState({ to: 'awa' as CustomerKey, account: 0 });
  const [from, setFrom] = useState<PayeeKey>('cheikh');
  const [method, setMethod] = useState<keyof typeof METHODS>('alias');
  const [typedAmount, setTypedAmount] = useState('15 000');
  const [reason, setReason] = useState('');
  const [channel, setChannel] = useState<keyof typeof REQUESTS>('631');
  const [documentNumber, setDocumentNumber] = useState('F-2041-0387');
  const [typedCashBack, setTypedCashBack] = useState('');
  const [outcome, setOutcome] = useState<string>();
  const { run, busy, failure } = useControl();

  const amount = francsIn(typedAmount);
  const order = { to, account, from, amount, reason: reason || undefined };
  const { name } = CUSTOMERS[to];

  async function sendMoney() {
    const transfer = await run('moneyIn', { ...order, method });
    setOutcome(transfer && `${formatXof(amount)} to ${name}: ${transfer.status}.`);
  }
  async function sendRequest() {
    const particulars = {
      ...(channel === '401' && { documentNumber }),
      ...(channel === '500' && { breakdown: true, cashBack: francsIn(typedCashBack) }),
    };
    setOutcome(
      (await run('requestIn', { ...order, channel, ...particulars })) && `${name} was asked for ${formatXof(amount)}.`,
    );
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
        <AccountFields label="To" value={{ to, account }} onPick={setReceiver} />
        <AmountField value={typedAmount} onChange={setTypedAmount} />
        <label>
          Reason
          <input maxLength={REASON_MAX_LENGTH} value={reason} onChange={({ target }) => setReason(target.value)} />
        </label>
        <Select label="Kind of request" from={REQUESTS} value={channel} onPick={setChannel} />
        {channel === '401' && (
          <label>
            Bill number
            <input maxLength={35} value={documentNumber} onChange={({ target }) => setDocumentNumber(target.value)} />
          </label>
        )}
        {channel === '500' && (
          <label>
            Of which cash back
            <input
              inputMode="numeric"
              value={typedCashBack}
              onChange={({ target }) => setTypedCashBack(target.value)}
            />
          </label>
        )}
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
