import { registeredHolder } from './aliases';
import type { BookedTransfer, Platform } from './books';
import type { Clearing } from './clearing';
import type { PayeeKey } from './directory';
import { describeAs, holderOf, type Holder } from './holders';
import { handler, newEndToEndId, newMessageId } from './messages';
import * as schema from './schema';

export interface MoneyIn {
  from: PayeeKey;
  /** The account of the bank's customer. */
  iban: string;
  amount: number;
  reason?: string;
  /** By alias unless this says otherwise. An account with no payment address is paid by IBAN. */
  method?: keyof typeof CHANNELS;
  /** How a transfer that follows a search names the account. */
  naming?: keyof typeof NAMINGS;
  reference?: string;
  /** That of the request which it pays. */
  endToEndId?: string;
}

/** Takes the bank's answer to the message with this id, and says whether that message was one of its own. */
export type AnswerTaker = (msgId: string, refusalCode?: string) => boolean;

const CHANNELS = { alias: '633', iban: '633', qr: '731', request: '631' };

const NAMINGS = {
  iban: (payee: Holder) => payee,
  address: (payee: Holder) => ({ ...payee, iban: undefined }),
  other: (payee: Holder) => ({ ...payee, iban: undefined, alias: undefined, wallet: payee.iban }),
};

const PAYERS_POSITION = { latitudeClientPayeur: '14.69', longitudeClientPayeur: '-17.44' };

/** Money that other institutions send to the bank's customers. Returns and tests are answered on the same path. */
export function createIncoming({ books, clock, post }: Platform, clearing: Clearing, others: AnswerTaker[]) {
  const offer = (transfer: BookedTransfer, payer: Holder, payee: Holder) =>
    post('/transferts', {
      msgId: transfer.msgId,
      endToEndId: transfer.endToEndId,
      montant: String(transfer.amount),
      canalCommunication: transfer.channel,
      dateHeureAcceptation: new Date(transfer.at).toISOString(),
      identifiantTransaction: transfer.reference,
      motif: transfer.reason,
      ...PAYERS_POSITION,
      ...describeAs('Payeur', payer),
      ...describeAs('Paye', payee),
    });

  const handlers = {
    '/verifications-identites/reponses': handler(
      schema.accountCheckAnswer,
      ({
        msgId,
        endToEndId,
        resultatVerification,
        nomClient = '',
        typeClient = '',
        typeCompte = '',
        paysResidence = '',
      }) => {
        const transfer = books.transfers.get(endToEndId);
        if (transfer?.direction !== 'in' || transfer.status !== 'pending' || !transfer.outsider) return;
        if (resultatVerification === 'false') return clearing.end(transfer, 'AC01');
        return offer(transfer, holderOf(transfer.outsider), {
          name: nomClient,
          participant: msgId.slice(1, 7),
          country: paysResidence,
          category: typeClient,
          accountType: typeCompte,
          iban: transfer.iban,
        });
      },
      ({ resultatVerification, nomClient, typeClient, typeCompte, paysResidence }) => [
        resultatVerification === 'true' &&
          !(nomClient && typeClient && typeCompte && paysResidence) &&
          'the holder’s name, kind, country or type of account is missing',
      ],
    ),

    '/transferts/reponses': handler(
      schema.transferAnswer,
      ({ endToEndId, msgIdDemande, statutTransaction, codeRaison }) => {
        const refusalCode = statutTransaction === 'RJCT' ? codeRaison : undefined;
        if (others.some((take) => take(msgIdDemande, refusalCode))) return;
        const transfer = books.transfers.get(endToEndId);
        if (transfer?.direction === 'in' && transfer.msgId === msgIdDemande) return clearing.end(transfer, refusalCode);
      },
      (body) => [body.statutTransaction === 'RJCT' && !body.codeRaison && 'codeRaison is missing'],
    ),
  };

  return {
    handlers,

    /** Resolves once the bank has acknowledged the final status. */
    async moneyIn({ from, method = 'alias', naming = 'iban', ...payment }: MoneyIn): Promise<BookedTransfer> {
      const payer = holderOf(from);
      const { endToEndId = newEndToEndId(payer.participant, clock.now()) } = payment;
      const routing = { msgId: newMessageId(), endToEndId, channel: CHANNELS[method] };
      const transfer = clearing.open({ ...payment, ...routing, direction: 'in', outsider: from, arrivals: 0 });
      const reported = clearing.reported(transfer);

      const payee = method === 'iban' ? undefined : registeredHolder(books, payment.iban);
      if (payee) await offer(transfer, payer, NAMINGS[naming](payee));
      else {
        const check = { endToEndId, ibanClient: payment.iban, codeMembreParticipant: payer.participant };
        await post('/verifications-identites', { msgId: newMessageId(), ...check });
      }
      await reported;
      return transfer;
    },
  };
}

export type Incoming = ReturnType<typeof createIncoming>;
