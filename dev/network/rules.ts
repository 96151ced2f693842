// What the network demands of a transfer or a request, beyond its fields.
import { registeredHolder } from './aliases';
import { REQUEST_CHANNELS, requestUnder, type BookedRequest, type Books } from './books';
import { describeAs, holderOf, type Side } from './holders';
import type { Faults, Fields } from './messages';
import type { TransferMessage } from './schema';

/** The channels on which a person may pay each kind of holder, unasked. */
const CHANNELS_TO = {
  P: ['633', '731', '999'],
  C: ['000', '400', '500', '999'],
  B: ['000', '400', '500', '999'],
  G: ['000', '500', '999'],
};
const CHANNELS_WITH_REFERENCE: string[] = ['400', ...REQUEST_CHANNELS];
const DOCUMENT_OR_BREAKDOWN = /DocumentReference$|^montant(Achat|Retrait)$|^fraisRetrait$/;
const IDENTITY = /^(nom|type|\w+Naissance|\w+Identification|iban)Client/;

const only = (names: RegExp, fields: Fields): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== undefined && names.test(name)));

const lacking = (body: Fields, ...names: string[]): Faults => names.map((name) => !body[name] && `${name} is missing`);

export const differing = (body: Fields, expected: Fields, source: string): Faults =>
  Object.entries(expected).map(([name, value]) => body[name] !== value && `${name} differs from the ${source}`);

export const accountFaults = (body: Fields, side: Side | ''): Faults => [
  !body[`ibanClient${side}`] === !body[`otherClient${side}`] && `give either ibanClient${side} or otherClient${side}`,
];

const birthFaults = (body: Fields, side: Side): Faults =>
  body[`typeClient${side}`] === 'P'
    ? lacking(body, `dateNaissanceClient${side}`, `villeNaissanceClient${side}`, `paysNaissanceClient${side}`)
    : [];

/** The bank's own customer has birth data, and is who the directory says, if they are in it. */
function customerFaults(books: Books, body: Fields, side: Side): Faults {
  const alias = body[`aliasClient${side}`];
  const listed = alias ? books.aliases.get(alias) : registeredHolder(books, body[`ibanClient${side}`] ?? '');
  return [
    ...accountFaults(body, side),
    ...birthFaults(body, side),
    ...(listed ? differing(body, only(IDENTITY, describeAs(side, listed)), 'directory') : []),
    alias !== undefined && !listed && `aliasClient${side} is not in the directory`,
  ];
}

/** The other party is described exactly as the lookup under this endToEndId described them. */
function lookupFaults(books: Books, body: Fields, side: Side): Faults {
  const lookup = books.lookups.get(body.endToEndId ?? '');
  if (!lookup) return ['endToEndId is not that of an unused lookup'];
  const holder = holderOf(lookup.outsider);
  const byAddress = lookup.alias !== undefined && body[`aliasClient${side}`] === holder.alias;
  const expected = describeAs(side, byAddress ? holder : { ...holder, alias: lookup.alias });
  // The directory gives a company's two identifiers. Either will do, but not both.
  if (lookup.alias && holder.category === 'B' && !body[`numeroIdentificationClient${side}`]) {
    expected[`numeroRCCMClient${side}`] = holder.rccm;
    expected[`numeroIdentificationClient${side}`] = expected[`systemeIdentificationClient${side}`] = undefined;
  }
  return differing(body, expected, 'lookup');
}

function paidRequestFaults(body: TransferMessage, { status, reference, message }: BookedRequest): Faults {
  if (!message || status !== 'pending') return ['the request is not open to this payer'];
  const added = Object.keys(only(DOCUMENT_OR_BREAKDOWN, body)).map((name) => [name, undefined]);
  const expected = {
    ...Object.fromEntries(added),
    ...only(DOCUMENT_OR_BREAKDOWN, message),
    ...only(/Paye$|^(montant|motif|canalCommunication|codeMembreParticipantPayeur)$/, message),
    identifiantTransaction: reference,
  };
  return differing(body, expected, 'request');
}

function orderFaults(books: Books, body: TransferMessage): Faults {
  const { canalCommunication: channel, typeClientPaye: kind } = body;
  return [
    ...lookupFaults(books, body, 'Paye'),
    !CHANNELS_TO[kind].includes(channel) && `channel ${channel} does not pay a holder of kind ${kind}`,
  ];
}

export function transferFaults(books: Books, body: TransferMessage): Faults {
  const channel = body.canalCommunication;
  const request = requestUnder(books, body.endToEndId);
  const structured = Object.keys(only(DOCUMENT_OR_BREAKDOWN, body)).length > 0;
  return [
    ...(request ? paidRequestFaults(body, request) : orderFaults(books, body)),
    ...customerFaults(books, body, 'Payeur'),
    ...accountFaults(body, 'Paye'),
    ...(channel === '999' ? [] : lacking(body, 'latitudeClientPayeur', 'longitudeClientPayeur', 'villeClientPayeur')),
    ...(CHANNELS_WITH_REFERENCE.includes(channel) ? lacking(body, 'identifiantTransaction') : []),
    structured && body.motif !== undefined && 'motif cannot go with a document or a breakdown',
  ];
}

/** One franc, as a plain order, from a holder to the same. */
export function availabilityTestFaults(body: TransferMessage): Faults {
  const expected = {
    montant: '1',
    canalCommunication: '999',
    nomClientPaye: body.nomClientPayeur,
    ibanClientPaye: body.ibanClientPayeur,
    otherClientPaye: body.otherClientPayeur,
  };
  return [
    ...differing(body, expected, 'form of an availability test'),
    ...accountFaults(body, 'Payeur'),
    ...birthFaults(body, 'Payeur'),
  ];
}

export const requestFaults = (books: Books, body: Fields): Faults => [
  ...lookupFaults(books, body, 'Payeur'),
  ...customerFaults(books, body, 'Paye'),
  body.aliasClientPaye?.startsWith('+') && 'aliasClientPaye is not a payment address',
];
