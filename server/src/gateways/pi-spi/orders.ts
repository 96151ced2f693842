import type { Outbound } from '../network';
import { REFERENCE_FIELD } from './assumptions';
import type { Written } from './codec';
import { endToEndId } from './fields';
import { NETWORK_IBAN, transferMessageId } from './identifiers';
import { foreignFields, ownFields, withParties } from './party-fields';

function transfer(message: Outbound<'transfer'>): Written {
  const { endToEndId, payer, payee } = message;
  if (!NETWORK_IBAN.test(payer.iban)) return null;
  const body = {
    msgId: transferMessageId(endToEndId),
    endToEndId,
    montant: String(message.amount),
    codeMembreParticipantPaye: payee.participant,
    canalCommunication: message.channel,
    dateHeureAcceptation: message.acceptedAt.toISOString(),
    [REFERENCE_FIELD]: message.reference ?? undefined,
    typeTransaction: message.scheduled ? 'PRMG' : undefined,
    motif: message.reason ?? undefined,
  };
  return { path: '/transferts', body: withParties(body, { Payeur: ownFields(payer), Paye: foreignFields(payee) }) };
}

export const orderWriters = { transfer };
