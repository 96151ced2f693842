import { createHash } from 'node:crypto';
import { PAYEES, type OutsidePayee, type PayeeKey } from './directory';

/** An account holder as the network's messages describe one. */
export interface Holder {
  name: string;
  participant: string;
  country: string;
  category: string;
  accountType: string;
  iban?: string;
  wallet?: string;
  alias?: string;
  city?: string;
  idSystem?: string;
  idNumber?: string;
}

export const PAYEE_KEYS = Object.keys(PAYEES) as PayeeKey[];

export const payeeOf = (key: PayeeKey): OutsidePayee => PAYEES[key];

export const findPayee = (matches: (payee: OutsidePayee) => boolean): PayeeKey | undefined =>
  PAYEE_KEYS.find((key) => matches(PAYEES[key]));

export function holderOf(key: PayeeKey): Holder {
  const { name, institution, business, iban, phone, address, city } = payeeOf(key);
  return {
    name,
    participant: institution.code,
    country: institution.country,
    category: business ? 'B' : 'P',
    accountType: iban ? 'CACC' : 'TRAN',
    iban,
    wallet: iban ? undefined : phone.slice(1),
    alias: address,
    city,
    idSystem: business ? 'TXID' : 'NIDN',
    idNumber: `${institution.country}19${phone.slice(-7)}`,
  };
}

/** A party to a transfer or a request. */
export const describeAs = (side: 'Payeur' | 'Paye', holder: Holder) => ({
  [`codeMembreParticipant${side}`]: holder.participant,
  [`nomClient${side}`]: holder.name,
  [`typeClient${side}`]: holder.category,
  [`paysClient${side}`]: holder.country,
  [`villeClient${side}`]: holder.city,
  [`typeCompteClient${side}`]: holder.accountType,
  [`deviseCompteClient${side}`]: 'XOF',
  [`ibanClient${side}`]: holder.iban,
  [`otherClient${side}`]: holder.wallet,
  [`aliasClient${side}`]: holder.alias,
  [`systemeIdentificationClient${side}`]: holder.idSystem,
  [`numeroIdentificationClient${side}`]: holder.idNumber,
});

/** The real network draws addresses at random. These follow from the account, so a saved QR code outlives a reset. */
export const paymentAddressOf = (iban: string): string =>
  createHash('sha256')
    .update(iban)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
