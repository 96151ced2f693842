import { z } from 'zod';
import type { Platform } from './books';
import type { PayeeKey } from './directory';
import { findPayee, holderOf, payeeOf, paymentAddressOf, type Holder } from './holders';
import { FIELDS, handler, newMessageId, optional, required } from './messages';

const DIRECTORY_ID_FIELDS: Record<string, string> = { CCPT: 'numeroPasseport', TXID: 'identificationFiscale' };

const birthOf = (holder: Holder) => ({
  dateNaissance: holder.birthDate,
  villeNaissance: holder.birthplace,
  paysNaissance: holder.birthCountry,
});

const directoryEntry = (holder: Holder) => ({
  nom: holder.name,
  denominationSociale: holder.idSystem === 'TXID' ? holder.name : undefined,
  participant: holder.participant,
  iban: holder.iban,
  other: holder.wallet,
  typeCompte: holder.accountType,
  categorie: holder.category,
  paysResidence: holder.country,
  ville: holder.city,
  adresse: holder.street,
  telephone: holder.phone,
  genre: holder.sex,
  nationalite: holder.nationality,
  ...birthOf(holder),
  identificationRccm: holder.rccm,
  identificationFiscale: holder.taxId,
  [DIRECTORY_ID_FIELDS[holder.idSystem ?? ''] ?? 'identificationNationale']: holder.idNumber,
});

const verifiedIdentity = (holder: Holder) => ({
  nomClient: holder.name,
  ibanClient: holder.iban,
  typeCompte: holder.accountType,
  devise: 'XOF',
  typeClient: holder.category,
  paysResidence: holder.country,
  villeClient: holder.city,
  adresseComplete: holder.street,
  ...birthOf(holder),
  numeroRCCMClient: holder.category === 'C' ? holder.rccm : undefined,
  identificationFiscaleCommercant: holder.taxId,
  systemeIdentification: holder.idSystem,
  numeroIdentification: holder.idNumber,
});

/** The directory of aliases, and the two kinds of lookup. */
export function aliasHandlers({ books, post }: Platform) {
  const outsiderWith = (alias: string) =>
    books.newHolders.get(alias) ?? findPayee(({ phone, address }) => alias === phone || alias === address);

  /** False if their institution does not answer. */
  function noteLookup(endToEndId: string, outsider: PayeeKey): boolean {
    if (payeeOf(outsider).institution.down) return false;
    books.lookups.set(endToEndId, outsider);
    return true;
  }

  function register(alias: string, holder: Holder): string | false {
    const owner = books.aliases.get(alias);
    if (outsiderWith(alias) || (owner && owner.iban !== holder.iban)) return false;
    books.aliases.set(alias, { ...holder, alias });
    return alias;
  }

  return {
    '/alias/recherche': handler({ endToEndId: FIELDS.endToEndId, alias: required }, ({ endToEndId, alias }) => {
      const outsider = outsiderWith(alias);
      if (outsider && !noteLookup(endToEndId, outsider)) return;
      const holder = outsider ? holderOf(outsider) : books.aliases.get(alias);
      return post('/alias/recherche/reponses', {
        endToEndId,
        valeurAlias: alias,
        statut: holder ? 'SUCCES' : 'ECHEC',
        ...(holder && directoryEntry(holder)),
      });
    }),

    '/verifications-identites': handler(
      { ...FIELDS, ibanClient: required, codeMembreParticipant: required },
      ({ msgId, endToEndId, ibanClient, codeMembreParticipant }) => {
        const outsider = findPayee(
          ({ iban, institution }) => iban === ibanClient && institution.code === codeMembreParticipant,
        );
        if (outsider && !noteLookup(endToEndId, outsider)) return;
        return post('/verifications-identites/reponses', {
          msgId: newMessageId(),
          msgIdDemande: msgId,
          endToEndId,
          codeMembreParticipant,
          resultatVerification: String(outsider !== undefined),
          ...(outsider ? verifiedIdentity(holderOf(outsider)) : { codeRaison: 'AC01' }),
        });
      },
    ),

    '/alias/creation': handler(
      {
        idCreationAlias: required,
        typeAlias: z.enum(['SHID', 'MBNO']),
        valeurAlias: optional,
        nomClient: required,
        categorieClient: required,
        paysResidenceClient: required,
        telephoneClient: required,
        villeClient: optional,
        identificationNationaleClient: optional,
        numeroPasseport: optional,
        participant: required,
        iban: required,
        typeCompte: required,
        dateOuvertureCompte: z.iso.date(),
      },
      (body) => {
        const shid = paymentAddressOf(body.iban);
        const created =
          books.creations.get(body.idCreationAlias) ??
          register(body.typeAlias === 'SHID' ? shid : (body.valeurAlias ?? body.telephoneClient), {
            name: body.nomClient,
            participant: body.participant,
            country: body.paysResidenceClient,
            category: body.categorieClient,
            accountType: body.typeCompte,
            iban: body.iban,
            city: body.villeClient,
            idSystem: body.numeroPasseport ? 'CCPT' : 'NIDN',
            idNumber: body.numeroPasseport ?? body.identificationNationaleClient,
          });
        books.creations.set(body.idCreationAlias, created);
        return post('/alias/creation/reponses', {
          idCreationAlias: body.idCreationAlias,
          ...(created ? { statut: 'SUCCES', alias: created, shid } : { statut: 'ECHEC' }),
        });
      },
    ),

    '/alias/suppression': handler({ alias: required, raisonSuppression: required }, ({ alias }) => {
      books.aliases.delete(alias);
      return post('/alias/suppression/reponses', { alias, statut: 'SUCCES' });
    }),
  };
}
