import { createHash } from 'node:crypto';
import { PAYEES, type OutsidePayee, type PayeeKey } from './directory';
import type { Fields } from './messages';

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
  street?: string;
  birthDate?: string;
  birthplace?: string;
  birthCountry?: string;
  idSystem?: string;
  idNumber?: string;
  /** The number in the trade register. */
  rccm?: string;
  /** A sole trader's, beside their identity as a person. A company's is its `idNumber`. */
  taxId?: string;
  /** Only the directory gives these. */
  phone?: string;
  sex?: string;
  nationality?: string;
}

export const PAYEE_KEYS = Object.keys(PAYEES) as PayeeKey[];

export const payeeOf = (key: PayeeKey): OutsidePayee => PAYEES[key];

export const findPayee = (matches: (payee: OutsidePayee) => boolean): PayeeKey | undefined =>
  PAYEE_KEYS.find((key) => matches(PAYEES[key]));

export function holderOf(key: PayeeKey): Holder {
  const { name, listedAs, institution, business, category: kind, iban, phone, address, city } = payeeOf(key);
  const { code, country } = institution;
  const category = kind ?? (business ? 'B' : 'P');
  const serial = Number(phone.slice(-2));
  const idNumber = `${country}19${phone.slice(-7)}`;
  const rccm = `${country}-RCCM-2019-${category === 'C' ? 'A' : 'B'}-${phone.slice(-5)}`;
  const holder = {
    name: listedAs ?? name,
    participant: code,
    country,
    category,
    accountType: code[2] === 'E' ? 'TRAN' : 'CACC',
    iban,
    wallet: iban ? undefined : phone.slice(1),
    alias: address,
    city,
    street: `${serial}, rue du Marché,  ${city}`,
    phone,
    nationality: country,
    idNumber,
  };
  if (category === 'G') return { ...holder, idSystem: 'TXID' };
  if (category === 'B') return { ...holder, idSystem: 'TXID', rccm };
  return {
    ...holder,
    idSystem: 'NIDN',
    sex: String(1 + (serial % 2)),
    birthDate: `${1970 + serial}-06-15`,
    birthplace: city,
    birthCountry: country,
    ...(category === 'C' && { rccm, taxId: `00${phone.slice(-7)}2V1` }),
  };
}

export type Side = 'Payeur' | 'Paye';

/** A party to a transfer or a request. A company goes by one identifier. */
export const describeAs = (side: Side, holder: Holder): Fields => ({
  [`codeMembreParticipant${side}`]: holder.participant,
  [`nomClient${side}`]: holder.name,
  [`typeClient${side}`]: holder.category,
  [`paysClient${side}`]: holder.country,
  [`villeClient${side}`]: holder.city,
  [`adresseClient${side}`]: holder.street,
  [`dateNaissanceClient${side}`]: holder.birthDate,
  [`villeNaissanceClient${side}`]: holder.birthplace,
  [`paysNaissanceClient${side}`]: holder.birthCountry,
  [`typeCompteClient${side}`]: holder.accountType,
  [`deviseCompteClient${side}`]: 'XOF',
  [`ibanClient${side}`]: holder.iban,
  [`otherClient${side}`]: holder.wallet,
  [`aliasClient${side}`]: holder.alias,
  [`systemeIdentificationClient${side}`]: holder.idSystem,
  [`numeroIdentificationClient${side}`]: holder.idNumber,
  [`numeroRCCMClient${side}`]: holder.category === 'C' ? holder.rccm : undefined,
  [`identificationFiscaleCommercant${side}`]: holder.taxId,
});

/** The real network draws addresses at random. These follow from the account, so a saved QR code outlives a reset. */
export const paymentAddressOf = (iban: string, formerAddresses = 0): string =>
  createHash('sha256')
    .update(iban + '+'.repeat(formerAddresses))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
