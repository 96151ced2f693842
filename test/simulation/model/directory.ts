import { PAYEES } from '@kinkeli/dev/network/directory';
import { paymentAddressOf } from '@kinkeli/dev/network/holders';
import type { Stage } from '../stage';

/** An account. Only those of this bank have an `iban` here, and a `userId`. */
export interface Party {
  holder: string;
  country: string;
  iban?: string;
  userId?: string;
}

/** However a wallet's number is typed, it ends in the same eight digits. */
export const walletHandle = (institution: string, number: string) =>
  `${institution}/${number.replace(/\D/g, '').slice(-8)}`;

/** Who is behind each alias, IBAN, wallet number and code: from the customers' records, the aliases they asked for, and the network. */
export function createDirectory({ customers, network, witness }: Stage) {
  const accounts = new Map<string, Party>();
  const handles: [string, Party][] = [];

  for (const { name, institution, phone, iban, address } of Object.values(PAYEES)) {
    for (const handle of [phone, iban ?? walletHandle(institution.code, phone), address])
      if (handle) handles.push([handle, { holder: name, country: institution.country }]);
  }
  for (const { name, country, userId, accounts: own } of customers) {
    for (const { id, iban } of own) {
      const party = { holder: name, country, iban, userId };
      accounts.set(id, party);
      handles.push([iban, party]);
      for (let former = 0; former <= (network.books.formerAddresses.get(iban) ?? 0); former++)
        handles.push([paymentAddressOf(iban, former), party]);
    }
  }
  for (const { input } of witness.calls('addAlias')) handles.push([input.value, accounts.get(input.accountId)]);
  for (const { alias, outsider } of network.books.claims.values())
    handles.push([alias, { holder: PAYEES[outsider].name, country: PAYEES[outsider].institution.country }]);

  return {
    accounts,
    /**
     * The account behind what was typed or scanned. An alias may have passed between the customers who asked for it,
     * so the name that the payer confirmed chooses among them. Undefined if it is the name of none.
     */
    find(given: string, name: string): Party | undefined {
      const isNamed = ({ holder }: Party) => name === holder || name.startsWith(`${holder} Renamed`);
      return handles.find(([handle, party]) => isNamed(party) && given.includes(handle))?.[1];
    },
  };
}
