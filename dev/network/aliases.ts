import type { Books, Platform } from './books';
import type { PayeeKey } from './directory';
import { findPayee, paymentAddressOf, type Holder } from './holders';
import { handler } from './messages';
import * as schema from './schema';

export const outsiderWith = (books: Books, alias: string): PayeeKey | undefined =>
  (books.newHolders.get(alias) ?? findPayee(({ phone, address }) => alias === phone || alias === address)) || undefined;

export const claimOn = (books: Books, alias: string) => books.claims.get(books.claimed.get(alias) ?? '');

/** The directory's entry under the payment address of one of the bank's accounts. */
export const registeredHolder = (books: Books, iban: string): Holder | undefined =>
  books.aliases.get(paymentAddressOf(iban, books.formerAddresses.get(iban)));

export const addressOf = (books: Books, iban: string): string | undefined => registeredHolder(books, iban)?.alias;

const EXISTS = { statut: 'ECHEC', raisonRejet: 'Cet alias existe déjà' };
const UNKNOWN = { statut: 'ECHEC', raisonRejet: 'Cet alias est inconnu' };
const CLAIMED = { statut: 'ECHEC', raisonRejet: 'Cet alias est revendiqué' };
const NO_PASSPORT = { statut: 'ECHEC', raisonRejet: 'Ce client n’est pas identifié par un passeport' };

/** The bank's own entries in the directory. No change can be made twice: the second try fails. */
export function aliasHandlers({ books, post }: Platform) {
  return {
    '/alias/creation': handler(
      schema.aliasCreation,
      (body) => {
        const { idCreationAlias, valeurAlias, iban } = body;
        const reply = (outcome: object) => post('/alias/creation/reponses', { idCreationAlias, ...outcome });
        const alias = valeurAlias ?? paymentAddressOf(iban, books.formerAddresses.get(iban));
        if (books.aliases.get(alias)?.iban === iban)
          return reply({ ...EXISTS, informationsAdditionnelles: `Ce compte a déjà l’alias ${alias}` });
        if (books.aliases.has(alias) || outsiderWith(books, alias)) return reply(EXISTS);

        books.aliases.set(alias, {
          alias,
          iban,
          name: body.nomClient,
          participant: body.participant,
          country: body.paysResidenceClient,
          category: body.categorieClient,
          accountType: body.typeCompte,
          city: body.villeClient,
          street: body.adresseClient,
          phone: body.telephoneClient,
          sex: body.genreClient,
          nationality: body.nationaliteClient,
          birthDate: body.dateNaissanceClient,
          birthplace: body.villeNaissanceClient,
          birthCountry: body.paysNaissanceClient,
          idSystem: body.numeroPasseport ? 'CCPT' : 'NIDN',
          idNumber: body.numeroPasseport ?? body.identificationNationaleClient,
        });
        return reply({ statut: 'SUCCES', alias, shid: addressOf(books, iban) });
      },
      (body) => [
        (body.typeAlias === 'MBNO') === !body.valeurAlias && 'valeurAlias goes with MBNO, and with no other type',
        !body.numeroPasseport === !body.identificationNationaleClient && 'give one identity document',
      ],
    ),

    '/alias/modification': handler(schema.aliasChange, ({ alias, ...change }) => {
      const reply = (outcome: object) => post('/alias/modification/reponses', { alias, ...outcome });
      const holder = books.aliases.get(alias);
      if (!holder) return reply(UNKNOWN);
      if (claimOn(books, alias)) return reply(CLAIMED);
      if (change.numeroPasseport && holder.idSystem !== 'CCPT') return reply(NO_PASSPORT);
      books.aliases.set(alias, {
        ...holder,
        country: change.paysResidenceClient ?? holder.country,
        city: change.villeClient ?? holder.city,
        street: change.adresseClient ?? holder.street,
        phone: change.telephoneClient ?? holder.phone,
        idNumber: change.numeroPasseport ?? holder.idNumber,
      });
      return reply({ statut: 'SUCCES' });
    }),

    '/alias/suppression': handler(schema.aliasRemoval, ({ alias }) => {
      if (claimOn(books, alias)) return post('/alias/suppression/reponses', { alias, ...CLAIMED });
      const iban = books.aliases.get(alias)?.iban;
      // An address is never given out twice.
      if (iban && alias === addressOf(books, iban))
        books.formerAddresses.set(iban, (books.formerAddresses.get(iban) ?? 0) + 1);
      return post('/alias/suppression/reponses', {
        alias,
        ...(books.aliases.delete(alias) ? { statut: 'SUCCES' } : UNKNOWN),
      });
    }),
  };
}
