import { z } from 'zod';
import type { Platform } from './books';
import type { Clearing } from './clearing';
import { holderOf, type Holder } from './holders';
import { amount, FIELDS, handler, optional, reason, required } from './messages';

const transferFields = {
  ...FIELDS,
  montant: amount,
  canalCommunication: required,
  dateHeureAcceptation: z.iso.datetime(),
  nomClientPayeur: required,
  ibanClientPayeur: required,
  codeMembreParticipantPaye: required,
  nomClientPaye: required,
  typeClientPaye: required,
  typeCompteClientPaye: required,
  ibanClientPaye: optional,
  otherClientPaye: optional,
  numeroIdentificationClientPaye: optional,
  identifiantTransaction: optional,
  typeTransaction: optional,
  motif: reason,
};

const repeatsLookup = (body: z.output<z.ZodObject<typeof transferFields>>, holder: Holder): boolean =>
  body.codeMembreParticipantPaye === holder.participant &&
  body.nomClientPaye === holder.name &&
  body.typeClientPaye === holder.category &&
  body.typeCompteClientPaye === holder.accountType &&
  body.ibanClientPaye === holder.iban &&
  body.otherClientPaye === holder.wallet &&
  body.numeroIdentificationClientPaye === holder.idNumber;

/** Transfers that the bank sends, and its questions about any transfer. */
export function outgoingHandlers({ books, post }: Platform, clearing: Clearing) {
  const wellFormed = handler(transferFields, (body) => {
    const { endToEndId } = body;
    const known = books.transfers.get(endToEndId);
    if (known) {
      known.arrivals++;
      books.transfers.set(endToEndId, known);
      return clearing.report(known);
    }

    const outsider = books.lookups.get(endToEndId);
    books.lookups.delete(endToEndId);
    const transfer = clearing.open({
      endToEndId,
      direction: 'out',
      iban: body.ibanClientPayeur,
      outsider,
      amount: body.montant,
      reason: body.motif,
      channel: body.canalCommunication,
      reference: body.identifiantTransaction,
      scheduled: body.typeTransaction === 'PRMG',
      arrivals: 1,
    });
    const lookedUp = outsider && repeatsLookup(body, holderOf(outsider));
    return lookedUp ? clearing.endIfDue(transfer) : clearing.end(transfer, 'BE01');
  });

  const malformed = handler({ msgId: FIELDS.msgId }, ({ msgId }) =>
    post('/transferts/echecs', { msgIdDemande: msgId, codeRaisonRejet: 'NARR' }),
  );

  return {
    '/transferts': (body: unknown) => wellFormed(body) || malformed(body),

    '/transferts/statut': handler(FIELDS, ({ endToEndId }) => {
      if (clearing.mode() === 'silent') return;
      const known = books.transfers.get(endToEndId);
      if (known) return clearing.report(known);
      // It never arrived. Booking the refusal keeps it from settling if it still does.
      return clearing.end(clearing.open({ endToEndId, direction: 'out', iban: '', amount: 0, arrivals: 0 }), 'AB04');
    }),
  };
}
