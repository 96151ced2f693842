// Plain data, like the directory. The merchants' codes are written out, since the app only ever writes personal ones.
import { encodeQr, formatXof } from '@kinkeli/core';
import { PAYEES, UNKNOWN, type OutsidePayee } from './directory';

export interface SampleCode {
  title: string;
  /** What the app does with it. */
  note: string;
  payable: boolean;
  raw: string;
}

export const personalCode = ({ address, institution }: OutsidePayee, amount?: number): string =>
  encodeQr({ address, country: institution.country, amount });

export const SAMPLE_CODES = {
  person: { title: 'A person', note: 'You type the amount', payable: true, raw: personalCode(PAYEES.kouassi) },
  fixedAmount: {
    title: `A person, ${formatXof(5000)}`,
    note: 'The amount is locked',
    payable: true,
    raw: personalCode(PAYEES.mariama, 5000),
  },
  shop: {
    title: 'A shop’s printed code',
    note: 'You type the amount',
    payable: true,
    raw: '00020136560012int.bceao.pi013662ad9e45-b830-4d5f-8e17-c93f05b6ac125204000053039525802SN5901X6001X62190508CAISSE-211030006304A10F',
  },
  sale: {
    title: `One sale, ${formatXof(12_750)}`,
    note: 'It can be paid once',
    payable: true,
    raw: '00020136560012int.bceao.pi0136f94c27b8-1d65-40ea-b7a3-48e6d0c5fd135204000053039525405127505802SN5901X6001X62240513TICKET-00481711034006304E0CD',
  },
  trader: {
    title: 'A trader’s printed code',
    note: 'You type the amount',
    payable: true,
    raw: '00020136560012int.bceao.pi01362b7e4c91-5a03-4f68-9d12-e6c8a07b35145204000053039525802SN5901X6001X62071103000630475DF',
  },
  till: {
    title: `A till, ${formatXof(3500)}`,
    note: 'It has no reference, so it can be paid again',
    payable: true,
    raw: '00020136560012int.bceao.pi01369c15f8d3-72be-4a40-8c57-1d4e6b92a715520400005303952540435005802SN5901X6001X620711035006304EEBD',
  },
  aboveLimit: {
    title: formatXof(2_500_000),
    note: 'Above the limit',
    payable: false,
    raw: personalCode(PAYEES.cheikh, 2_500_000),
  },
  unknownAddress: {
    title: 'Nobody’s address',
    note: 'Not found',
    payable: false,
    raw: encodeQr({ address: UNKNOWN.address, country: 'SN' }),
  },
  badChecksum: {
    title: 'An altered amount',
    note: 'Unsupported: bad checksum',
    payable: false,
    raw: personalCode(PAYEES.mariama, 5000).replace('54045000', '54049000'),
  },
  euros: {
    title: 'A code in euros',
    note: 'Unsupported',
    payable: false,
    raw: '00020136560012int.bceao.pi013662ad9e45-b830-4d5f-8e17-c93f05b6ac125204000053039785402205802SN5901X6001X620711030006304F17A',
  },
  link: { title: 'A web link', note: 'Unsupported, and never opened', payable: false, raw: 'https://example.com/pay' },
} satisfies Record<string, SampleCode>;
