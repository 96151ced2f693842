import type { ForeignParty, OwnParty } from '../network';
import type { Fields } from './codec';
import type { Side } from './parties';
import { cutToFit, shortName } from '../short-names';

export const ACCOUNT_TYPES = { current: 'CACC', savings: 'SVGS', wallet: 'TRAN' };
const ID_KINDS: Partial<Record<OwnParty['idKind'], string>> = { national_id: 'NIDN', passport: 'CCPT' };
export const PERSON = 'P';
const CURRENCY = 'XOF';

export const ownFields = (party: OwnParty): Fields => ({
  nomClient: shortName(party.name),
  typeClient: PERSON,
  paysClient: party.country,
  villeClient: cutToFit(party.city),
  dateNaissanceClient: party.birthDate,
  villeNaissanceClient: party.birthplace ? cutToFit(party.birthplace) : undefined,
  paysNaissanceClient: party.birthCountry ?? undefined,
  systemeIdentificationClient: ID_KINDS[party.idKind],
  numeroIdentificationClient: ID_KINDS[party.idKind] && party.idNumber,
  ibanClient: party.iban,
  typeCompteClient: ACCOUNT_TYPES[party.accountType],
  deviseCompteClient: CURRENCY,
  aliasClient: party.paymentAddress ?? undefined,
});

/** What the network gave goes back as it came. The tidied values serve only where `details` has none. */
export const foreignFields = (party: ForeignParty): Fields => ({
  nomClient: party.name,
  paysClient: party.country,
  numeroIdentificationClient: party.idNumber,
  deviseCompteClient: CURRENCY,
  aliasClient: party.alias,
  ...party.details,
});

export function withParties(body: Fields, parties: Record<Side, Fields>): Fields {
  for (const [side, fields] of Object.entries(parties)) {
    for (const [stem, value] of Object.entries(fields)) body[stem + side] = value;
  }
  return body;
}
