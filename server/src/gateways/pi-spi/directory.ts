import type { Outbound } from '../network';
import { NO_NEWS, reader, type Written } from './codec';
import { optional, text } from './fields';
import { NETWORK_IBAN } from './identifiers';
import { ACCOUNT_TYPES, PERSON } from './party-fields';
import { cutToFit, shortName } from './short-names';

const SEXES = { M: '1', F: '2' };

function createAlias({ id, holder, phone }: Outbound<'createAlias'>): Written {
  if (!NETWORK_IBAN.test(holder.iban)) return null;
  return {
    path: '/alias/creation',
    body: {
      idCreationAlias: id,
      typeAlias: phone ? 'MBNO' : 'SHID',
      valeurAlias: phone ?? undefined,
      participant: holder.participant,
      iban: holder.iban,
      typeCompte: ACCOUNT_TYPES[holder.accountType],
      dateOuvertureCompte: holder.openedOn,
      nomClient: shortName(holder.name),
      categorieClient: PERSON,
      paysResidenceClient: holder.country,
      villeClient: cutToFit(holder.city),
      telephoneClient: holder.phone,
      dateNaissanceClient: holder.birthDate,
      genreClient: holder.sex ? SEXES[holder.sex] : undefined,
      nationaliteClient: holder.nationality ?? undefined,
      villeNaissanceClient: holder.birthplace ? cutToFit(holder.birthplace) : undefined,
      paysNaissanceClient: holder.birthCountry ?? undefined,
      [holder.idKind === 'passport' ? 'numeroPasseport' : 'identificationNationaleClient']: holder.idNumber,
    },
  };
}

function removeAlias(message: Outbound<'removeAlias'>): Written {
  return { path: '/alias/suppression', body: { alias: message.alias, raisonSuppression: 'DEMANDE_CLIENT' } };
}

const aliasCreation = reader(
  { idCreationAlias: text, statut: text, alias: optional(text), shid: optional(text) },
  ({ idCreationAlias: id, statut, alias, shid }) => {
    if (statut !== 'SUCCES') return { type: 'aliasCreated', id, alias: null };
    // A phone number comes back with a payment address beside it, which is not what was asked for.
    const created = alias?.startsWith('+') ? alias : (shid ?? alias);
    return created ? { type: 'aliasCreated', id, alias: created } : null;
  },
);

const aliasRemoval = reader({ alias: text, statut: text }, ({ alias, statut }) =>
  statut === 'SUCCES' ? { type: 'aliasRemoved', alias } : NO_NEWS,
);

export const directoryWriters = { createAlias, removeAlias };

export const directoryReaders = {
  '/alias/creation/reponses': aliasCreation,
  '/alias/suppression/reponses': aliasRemoval,
};
