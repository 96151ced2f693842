import { DAY } from '@kinkeli/core';
import { addressOf, claimOn, outsiderWith } from './aliases';
import type { AnsweredLookup, Platform } from './books';
import type { OutsidePayee } from './directory';
import { holderOf, PAYEE_KEYS, payeeOf, type Holder } from './holders';
import { isEnabled, isListed } from './members';
import { handler, newMessageId } from './messages';
import { accountFaults } from './rules';
import * as schema from './schema';

const LOCKED_AFTER = 7 * DAY;

const DIRECTORY_ID_FIELDS: Record<string, string> = { CCPT: 'numeroPasseport', TXID: 'identificationFiscale' };

const birthOf = (holder: Holder) => ({
  dateNaissance: holder.birthDate,
  villeNaissance: holder.birthplace,
  paysNaissance: holder.birthCountry,
});

const directoryEntry = (holder: Holder) => ({
  // A company's `nom` is that of the person who acts for it.
  ...(holder.idSystem === 'TXID' ? { nom: 'Amadou Sy', denominationSociale: holder.name } : { nom: holder.name }),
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
  otherClient: holder.wallet,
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

const BY_ACCOUNT = new Map(
  PAYEE_KEYS.map((key) => {
    const { participant, iban, wallet } = holderOf(key);
    return [`${participant} ${iban} ${wallet}`, key];
  }),
);

/** The search for an alias, and the check of an account. */
export function lookupHandlers({ books, clock, post }: Platform) {
  const isFoundBy = ({ institution, phone, phoneIsNoAlias }: OutsidePayee, alias: string) =>
    isListed(books, institution.code) && !(phoneIsNoAlias && alias === phone);

  /** False if their institution does not answer. */
  function note(endToEndId: string, lookup: AnsweredLookup): boolean {
    if (payeeOf(lookup.outsider).institution.down) return false;
    books.lookups.set(endToEndId, lookup);
    return true;
  }

  return {
    '/alias/recherche': handler(schema.search, ({ endToEndId, alias }) => {
      const claim = claimOn(books, alias);
      if (claim && clock.now().getTime() >= claim.at + LOCKED_AFTER)
        return post('/alias/recherche/reponses', { endToEndId, valeurAlias: alias, statut: 'ECHEC' });
      const named = outsiderWith(books, alias);
      const outsider = named && isFoundBy(payeeOf(named), alias) ? named : undefined;
      if (outsider && !note(endToEndId, { outsider, alias })) return;
      const holder = outsider ? holderOf(outsider) : books.aliases.get(alias);
      return post('/alias/recherche/reponses', {
        endToEndId,
        valeurAlias: alias,
        statut: holder ? 'SUCCES' : 'ECHEC',
        shid: outsider ? holder?.alias : addressOf(books, holder?.iban ?? ''),
        ...(holder && directoryEntry(holder)),
      });
    }),

    '/verifications-identites': handler(
      schema.accountCheck,
      ({ msgId, endToEndId, ibanClient, otherClient, codeMembreParticipant }) => {
        const outsider = BY_ACCOUNT.get(`${codeMembreParticipant} ${ibanClient} ${otherClient}`);
        if (outsider && !isEnabled(books, codeMembreParticipant)) {
          return post('/verifications-identites/rejets', { reference: msgId, codeRaisonRejet: 'AG11' });
        }
        if (outsider && !note(endToEndId, { outsider })) return;
        return post('/verifications-identites/reponses', {
          msgId: newMessageId(),
          msgIdDemande: msgId,
          endToEndId,
          codeMembreParticipant,
          resultatVerification: String(outsider !== undefined),
          ...(outsider ? verifiedIdentity(holderOf(outsider)) : { codeRaison: 'AC01' }),
        });
      },
      (body) => accountFaults(body, ''),
    ),
  };
}
