import type { InboundMessage, Outbound } from '../network';
import { addressQuotedIn } from './assumptions';
import { reader, type Written } from './codec';
import { optional, text } from './fields';
import { NETWORK_IBAN } from './identifiers';
import { ACCOUNT_TYPES, PERSON } from './party-fields';
import { cutToFit, shortName } from '../short-names';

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
      identificationNationaleClient: holder.idKind === 'national_id' ? holder.idNumber : undefined,
      numeroPasseport: holder.idKind === 'passport' ? holder.idNumber : undefined,
    },
  };
}

function modifyAlias({ alias, holder }: Outbound<'modifyAlias'>): Written {
  return {
    path: '/alias/modification',
    body: {
      alias,
      telephoneClient: holder.phone,
      villeClient: cutToFit(holder.city),
      numeroPasseport: holder.idKind === 'passport' ? holder.idNumber : undefined,
    },
  };
}

function removeAlias({ alias, accountClosed }: Outbound<'removeAlias'>): Written {
  const raisonSuppression = accountClosed ? 'FERMETURE_COMPTE_CLIENT' : 'DEMANDE_CLIENT';
  return { path: '/alias/suppression', body: { alias, raisonSuppression } };
}

const VERDICT = { statut: text, raisonRejet: optional(text) };

const aliasCreation = reader(
  { idCreationAlias: text, ...VERDICT, alias: optional(text), shid: optional(text) },
  (body) => {
    const { idCreationAlias: id, statut, raisonRejet: cause, alias, shid } = body;
    if (statut !== 'SUCCES')
      return { type: 'aliasCreated', id, alias: null, cause, quotedAddress: addressQuotedIn(body, id) };
    // A phone number comes back with a payment address beside it, which is not what was asked for.
    const created = alias?.startsWith('+') ? alias : (shid ?? alias);
    return created ? { type: 'aliasCreated', id, alias: created } : null;
  },
);

const aliasChange = (type: 'aliasModified' | 'aliasRemoved') =>
  reader({ alias: text, ...VERDICT }, ({ alias, statut, raisonRejet: cause }): InboundMessage =>
    statut === 'SUCCES' ? { type, alias } : { type: 'aliasChangeRefused', alias, cause },
  );

export const directoryWriters = { createAlias, modifyAlias, removeAlias };

export const directoryReaders = {
  '/alias/creation/reponses': aliasCreation,
  '/alias/modification/reponses': aliasChange('aliasModified'),
  '/alias/suppression/reponses': aliasChange('aliasRemoved'),
};
