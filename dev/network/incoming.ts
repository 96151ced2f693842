import { z } from 'zod';
import type { BookedTransfer, Platform } from './books';
import type { Clearing } from './clearing';
import type { PayeeKey } from './directory';
import { describeAs, holderOf, paymentAddressOf, type Holder } from './holders';
import { FIELDS, handler, newEndToEndId, newMessageId, optional, required } from './messages';

export interface MoneyIn {
  from: PayeeKey;
  /** The account of the bank's customer. */
  iban: string;
  amount: number;
  reason?: string;
  /** By alias unless this says otherwise. An account with no payment address is paid by IBAN. */
  method?: keyof typeof CHANNELS;
  reference?: string;
}

const CHANNELS = { alias: '633', iban: '633', qr: '731', request: '631' };

/** Money that other institutions send to the bank's customers, or send back. */
export function createIncoming({ books, clock, post }: Platform, clearing: Clearing) {
  const offer = (transfer: BookedTransfer, payer: Holder, payee: Holder) =>
    post('/transferts', {
      msgId: newMessageId(),
      endToEndId: transfer.endToEndId,
      montant: String(transfer.amount),
      canalCommunication: transfer.channel,
      dateHeureAcceptation: new Date(transfer.at).toISOString(),
      identifiantTransaction: transfer.reference,
      motif: transfer.reason,
      ...describeAs('Payeur', payer),
      ...describeAs('Paye', payee),
    });

  const handlers = {
    '/verifications-identites/reponses': handler(
      {
        ...FIELDS,
        msgIdDemande: required,
        resultatVerification: z.stringbool(),
        nomClient: required.default(''),
        typeClient: required.default(''),
        typeCompte: required.default(''),
        paysResidence: required.default(''),
      },
      (body) => {
        const transfer = books.transfers.get(body.endToEndId);
        if (transfer?.direction !== 'in' || transfer.status !== 'pending' || !transfer.outsider) return;
        if (!body.resultatVerification) return clearing.end(transfer, 'AC01');
        return offer(transfer, holderOf(transfer.outsider), {
          name: body.nomClient,
          participant: body.msgId.slice(1, 7),
          country: body.paysResidence,
          category: body.typeClient,
          accountType: body.typeCompte,
          iban: transfer.iban,
        });
      },
    ),

    '/transferts/reponses': handler(
      { ...FIELDS, msgIdDemande: required, statutTransaction: z.enum(['ACSP', 'RJCT']), codeRaison: optional },
      ({ endToEndId, statutTransaction, codeRaison = 'NARR' }) => {
        const transfer = books.transfers.get(endToEndId);
        if (transfer?.direction !== 'in') return;
        return clearing.end(transfer, statutTransaction === 'RJCT' ? codeRaison : undefined);
      },
    ),
  };

  return {
    handlers,

    /** Resolves once the bank has acknowledged the final status. */
    async moneyIn({ from, method = 'alias', ...payment }: MoneyIn): Promise<BookedTransfer> {
      const payer = holderOf(from);
      const endToEndId = newEndToEndId(payer.participant, clock.now());
      const channel = CHANNELS[method];
      const transfer = clearing.open({ ...payment, endToEndId, direction: 'in', outsider: from, channel, arrivals: 0 });
      const reported = clearing.reported(transfer);

      const payee = method === 'iban' ? undefined : books.aliases.get(paymentAddressOf(payment.iban));
      if (payee) await offer(transfer, payer, payee);
      else {
        const check = { endToEndId, ibanClient: payment.iban, codeMembreParticipant: payer.participant };
        await post('/verifications-identites', { msgId: newMessageId(), ...check });
      }
      await reported;
      return transfer;
    },

    /** The payee's institution sends a settled transfer back, whole. */
    async returnMoney(endToEndId: string) {
      const transfer = books.transfers.get(endToEndId);
      if (transfer?.direction !== 'out' || transfer.status !== 'settled' || transfer.returned) {
        throw new Error('Only a settled transfer to another institution can be returned, and only once.');
      }
      books.transfers.set(endToEndId, { ...transfer, returned: true });
      const returned = { endToEndId, montantRetourne: String(transfer.amount), raisonRetour: 'CUST' };
      await post('/retour-fonds', { msgId: newMessageId(), ...returned });
    },
  };
}

export type Incoming = ReturnType<typeof createIncoming>;
