import { COUNTRIES } from '@kinkeli/core';
import { z } from 'zod';
import type { ForeignParty } from '../network';
import { memberCode, optional, text, verbatim } from './fields';
import { NETWORK_IBAN } from './identifiers';

/** A transfer or request describes both its parties with the same field names, each ending in one of these. */
export type Side = 'Payeur' | 'Paye';
type Body = Record<string, unknown>;

/** A party under those names, without the ending. Each kind of callback spells them its own way. */
const party = z.object({
  codeMembreParticipant: memberCode,
  nomClient: verbatim,
  paysClient: z.enum(COUNTRIES),
  typeClient: z.enum(['P', 'B', 'G', 'C']),
  typeCompteClient: z.enum(['CACC', 'SVGS', 'TRAN', 'LLSV', 'TRAL', 'VACC', 'TAXE']),
  ibanClient: optional(z.string().regex(NETWORK_IBAN)),
  otherClient: optional(verbatim),
  aliasClient: optional(verbatim),
  villeClient: optional(verbatim),
  adresseClient: optional(verbatim),
  systemeIdentificationClient: optional(z.enum(['TXID', 'CCPT', 'NIDN'])),
  numeroIdentificationClient: optional(verbatim),
  dateNaissanceClient: optional(z.iso.date()),
  villeNaissanceClient: optional(verbatim),
  paysNaissanceClient: optional(z.string().regex(/^[A-Z]{2}$/)),
  numeroRCCMClient: optional(verbatim),
  identificationFiscaleCommercant: optional(verbatim),
});

const tidied = (written: string | undefined): string | undefined => written && text.safeParse(written).data;

/** The network compares a transfer's party with its directory, so `details` keeps each field as it came. */
function toParty(fields: Partial<Record<keyof typeof party.shape, unknown>>): ForeignParty | null {
  const { data } = party.safeParse(fields);
  const name = tidied(data?.nomClient);
  const account = data?.ibanClient ?? tidied(data?.otherClient);
  if (!data || !name || !account) return null;

  const { codeMembreParticipant, paysClient, ...rest } = data;
  const details: ForeignParty['details'] = {};
  for (const [stem, value] of Object.entries(rest)) if (value !== undefined) details[stem] = value;
  return {
    name,
    participant: codeMembreParticipant,
    country: paysClient,
    account,
    alias: tidied(data.aliasClient),
    idNumber: tidied(data.numeroIdentificationClient),
    details,
  };
}

export const partyOnSide = (body: Body, side: Side): ForeignParty | null =>
  toParty(Object.fromEntries(Object.keys(party.shape).map((stem) => [stem, body[stem + side]])));

/** How the answer to a check of an account spells each field. */
export const NAMES_IN_ACCOUNT_CHECK = {
  nomClient: 'nomClient',
  paysClient: 'paysResidence',
  typeClient: 'typeClient',
  typeCompteClient: 'typeCompte',
  deviseCompteClient: 'devise',
  ibanClient: 'ibanClient',
  otherClient: 'otherClient',
  villeClient: 'villeClient',
  adresseClient: 'adresseComplete',
  systemeIdentificationClient: 'systemeIdentification',
  numeroIdentificationClient: 'numeroIdentification',
  dateNaissanceClient: 'dateNaissance',
  villeNaissanceClient: 'villeNaissance',
  paysNaissanceClient: 'paysNaissance',
  numeroRCCMClient: 'numeroRCCMClient',
  identificationFiscaleCommercant: 'identificationFiscaleCommercant',
};

/** A company or a public body. A transfer has room for one identifier of it. */
const isOrganisation = (kind: unknown): boolean => kind === 'B' || kind === 'G';

export const partyOfIbanCheck = (body: Body, participant: unknown): ForeignParty | null =>
  toParty({
    ...Object.fromEntries(Object.entries(NAMES_IN_ACCOUNT_CHECK).map(([stem, name]) => [stem, body[name]])),
    ...(isOrganisation(body.typeClient) &&
      Boolean(body.numeroIdentification) && { numeroRCCMClient: null, identificationFiscaleCommercant: null }),
    codeMembreParticipant: participant,
  });

const identifiedBy = (system: string, number: unknown) =>
  number ? { systemeIdentificationClient: system, numeroIdentificationClient: number } : null;

/** The directory may hold several identifiers, and a transfer takes the one that fits the kind of holder. */
function identityInDirectory(body: Body) {
  if (isOrganisation(body.categorie)) {
    return {
      nomClient: body.denominationSociale || body.nom,
      ...(identifiedBy('TXID', body.identificationFiscale) ?? { numeroRCCMClient: body.identificationRccm }),
    };
  }
  return {
    nomClient: body.nom,
    ...(identifiedBy('NIDN', body.identificationNationale) ?? identifiedBy('CCPT', body.numeroPasseport)),
    numeroRCCMClient: body.identificationRccm,
    identificationFiscaleCommercant: body.categorie === 'C' ? body.identificationFiscale : undefined,
  };
}

export const partyOfSearch = (body: Body): ForeignParty | null =>
  toParty({
    ...identityInDirectory(body),
    codeMembreParticipant: body.participant,
    paysClient: body.paysResidence,
    typeClient: body.categorie,
    typeCompteClient: body.typeCompte,
    ibanClient: body.iban,
    otherClient: body.other,
    aliasClient: body.valeurAlias ?? body.alias,
    villeClient: body.ville,
    adresseClient: body.adresse,
    dateNaissanceClient: body.dateNaissance,
    villeNaissanceClient: body.villeNaissance,
    paysNaissanceClient: body.paysNaissance,
  });
