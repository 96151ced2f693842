import { formatIban, formatPhone } from '@kinkeli/core';
import { PAYEES, UNKNOWN, type OutsidePayee } from '../../network/directory';
import { CUSTOMERS, type TestCustomer } from '../../server/customers';
import { Copy } from './parts';

const customers: TestCustomer[] = Object.values(CUSTOMERS);
const outsiders: OutsidePayee[] = Object.values(PAYEES);

function Person({ name, note, children }: React.PropsWithChildren<{ name: string; note?: string }>) {
  return (
    <li>
      <div>
        <h3>{name}</h3>
        <p className="muted">{note}</p>
      </div>
      <div className="wrap">{children}</div>
    </li>
  );
}

export function Logins({ phoneUrl }: { phoneUrl: string | null }) {
  return (
    <>
      <h2>Test logins</h2>
      <p className="muted">
        Sign in with a phone number, the code that arrives in the inbox, and the PIN. A click copies a value.
      </p>
      <ul className="list">
        {phoneUrl && (
          <Person name="On your phone" note={`Scan this with Expo Go, or open ${phoneUrl}`}>
            <img src="/qr/phone.png" alt="The app's address, as a QR code" width={160} />
          </Person>
        )}
        {customers.map(({ name, note, phone, pin, email, customerNo, birthDate }) => (
          <Person key={name} name={name} note={note}>
            <Copy label="Phone" value={phone} shown={formatPhone(phone)} />
            {pin && <Copy label="PIN" value={pin} />}
            <Copy label="Customer no." value={customerNo} />
            <Copy label="Birth date" value={birthDate.split('-').reverse().join('/')} />
            {email && <Copy label="E-mail" value={email} />}
          </Person>
        ))}
      </ul>
    </>
  );
}

function Payee({ name, note, aliases, iban }: { name: string; note?: string; aliases: string[]; iban?: string }) {
  return (
    <Person name={name} note={note}>
      {aliases.map((alias) => (
        <Copy key={alias} label="Alias" value={alias} shown={formatPhone(alias)} />
      ))}
      {iban && <Copy label="IBAN" value={iban} shown={formatIban(iban)} />}
    </Person>
  );
}

export function Payees() {
  return (
    <>
      <h2>At other institutions</h2>
      <p className="muted">Above 8 000 XOF, paying them costs 0.5%, and 5 000 XOF at most.</p>
      <ul className="list">
        {outsiders.map(({ name, institution, note, phone, iban }) => (
          <Payee key={name} name={name} note={`${institution.name} · ${note}`} aliases={[phone]} iban={iban} />
        ))}
        <Payee name="Nobody" note="Well formed, and not found" aliases={[UNKNOWN.phone]} iban={UNKNOWN.iban} />
      </ul>
      <h2>At this bank, free of charge</h2>
      <ul className="list">
        {customers.map(({ name, aliases, accounts }) => (
          <Payee key={name} name={name} aliases={aliases.map(({ value }) => value)} iban={accounts[0].iban} />
        ))}
      </ul>
    </>
  );
}
