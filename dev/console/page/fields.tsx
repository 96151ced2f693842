import { parseAmount } from '@kinkeli/core';
import { CUSTOMERS, type CustomerKey } from '../../server/customers';
import { Select } from './parts';

export interface PickedAccount {
  to: CustomerKey;
  /** An index into the customer's accounts. */
  account: number;
}

interface AccountProps {
  label: string;
  value: PickedAccount;
  onPick: (picked: PickedAccount) => void;
}

export function AccountFields({ label, value: { to, account }, onPick }: AccountProps) {
  const names = CUSTOMERS[to].accounts.map((one, index) => [index, { name: one.label || one.type }]);
  return (
    <>
      <Select label={label} from={CUSTOMERS} value={to} onPick={(key) => onPick({ to: key, account: 0 })} />
      <Select
        label="Account"
        from={Object.fromEntries(names)}
        value={String(account)}
        onPick={(index) => onPick({ to, account: Number(index) })}
      />
    </>
  );
}

export const AmountField = ({ value, onChange }: { value: string; onChange: (typed: string) => void }) => (
  <label>
    Amount in XOF
    <input inputMode="numeric" value={value} onChange={({ target }) => onChange(target.value)} />
  </label>
);

/** Zero for what is not an amount. */
export function francsIn(typed: string): number {
  const parsed = parseAmount(typed);
  return parsed.ok ? parsed.value : 0;
}
