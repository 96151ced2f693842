import { isPaymentAddress } from './alias';
import { isCountry, type Country } from './countries';
import { invalid, valid, type Parsed } from './result';

/** A person, a merchant's static code, and two kinds of single sale. */
const CHANNELS = ['731', '000', '400', '500'] as const;
export type QrChannel = (typeof CHANNELS)[number];

export interface QrCode {
  address: string;
  country: Country;
  channel: QrChannel;
  amount?: number;
  reference?: string;
}

/** A customer's own code. The IBAN and the name are for display: `raw` holds neither. */
export interface QrPayload {
  accountId: string;
  iban: string;
  name: string;
  amount?: number;
  raw: string;
}

const SCHEME = 'int.bceao.pi';
const XOF = '952';
const CRC_HEADER = '6304';
/** EMV's bound on a whole payload. */
const MAX_LENGTH = 512;
const MAX_REFERENCE_LENGTH = 25;

export const isSingleUse = (channel: string): boolean => channel === '400' || channel === '500';

/** CRC-16/CCITT-FALSE over the low byte of each character. */
function crc(bytes: string): string {
  let sum = 0xffff;
  for (let index = 0; index < bytes.length; index++) {
    sum ^= (bytes.charCodeAt(index) & 0xff) << 8;
    for (let bit = 0; bit < 8; bit++) sum = ((sum << 1) ^ (sum & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return sum.toString(16).toUpperCase().padStart(4, '0');
}

/** EMV sums UTF-8 bytes, and the central bank's SDKs one byte a character. They differ only outside ASCII. */
function hasValidChecksum(raw: string): boolean {
  const summed = raw.slice(0, -4);
  const written = raw.slice(-4).toUpperCase();
  return crc(summed) === written || crc(String.fromCharCode(...new TextEncoder().encode(summed))) === written;
}

const field = (tag: string, value: string): string => tag + String(value.length).padStart(2, '0') + value;

/** The fields in their order. Malformed text and a repeated tag give none at all. */
function readFields(text = ''): Map<string, string> {
  const characters = Array.from(text);
  const fields = new Map<string, string>();
  for (let start = 0; start < characters.length;) {
    const [, tag, length] = /^([a-z\d]{2})(\d\d)$/i.exec(characters.slice(start, start + 4).join('')) ?? [];
    const end = start + 4 + Number(length);
    if (tag === undefined || fields.has(tag) || end > characters.length) return new Map();
    fields.set(tag, characters.slice(start + 4, end).join(''));
    start = end;
  }
  return fields;
}

export function encodeQr({ address, country, amount }: Pick<QrCode, 'address' | 'country' | 'amount'>): string {
  const summed = [
    field('00', '01'),
    field('36', field('00', SCHEME) + field('01', address)),
    field('52', '0000'),
    field('53', XOF),
    amount ? field('54', String(amount)) : '',
    field('58', country),
    field('59', 'X'),
    field('60', 'X'),
    field('62', field('11', '731')),
    CRC_HEADER,
  ].join('');
  return summed + crc(summed);
}

export function decodeQr(scanned: string): Parsed<QrCode> {
  const raw = scanned.trim();
  if (raw.length > MAX_LENGTH || !hasValidChecksum(raw)) return invalid('QR_UNSUPPORTED');

  const fields = readFields(raw);
  const account = readFields(fields.get('36'));
  const extra = readFields(fields.get('62'));
  const address = account.get('01') ?? '';
  const country = fields.get('58');
  const channel = CHANNELS.find((known) => known === extra.get('11'));
  const reference = extra.get('05') ?? '';
  const writtenAmount = fields.get('54');
  const amount = /^\d{1,13}(\.0*)?$/.test(writtenAmount ?? '') ? Number(writtenAmount) : 0;

  const supported =
    fields.get('00') === '01' &&
    [...fields.keys()].pop() === '63' &&
    fields.get('63')?.length === 4 &&
    account.get('00') === SCHEME &&
    isPaymentAddress(address) &&
    fields.get('53') === XOF &&
    (writtenAmount === undefined || amount > 0) &&
    isCountry(country) &&
    channel !== undefined &&
    Array.from(reference).length <= MAX_REFERENCE_LENGTH &&
    (channel !== '400' || reference !== '');
  if (!supported) return invalid('QR_UNSUPPORTED');

  return valid({ address, country, channel, ...(amount > 0 && { amount }), ...(reference && { reference }) });
}
