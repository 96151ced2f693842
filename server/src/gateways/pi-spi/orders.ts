import { PLAIN_ORDER, REQUEST_CHANNELS, type Channel, type Outbound } from '../network';
import { REFERENCE_FIELD } from './assumptions';
import type { Fields, Written } from './codec';
import { NETWORK_IBAN, transferMessageId } from './identifiers';
import { foreignFields, ownFields, withParties } from './party-fields';

const NEEDS_REFERENCE: Channel[] = ['400', ...REQUEST_CHANNELS];

/** Where the channel demands a reference and the code has none, the transfer's own id serves. */
const referenceOf = ({ request, reference, channel, endToEndId }: Outbound<'transfer'>) =>
  request?.id ?? reference ?? (NEEDS_REFERENCE.includes(channel) ? endToEndId : undefined);

/** What the payment is for. The network takes a document and a breakdown, or else free text, and never both. */
function remittance({ request, reason, channel }: Outbound<'transfer'>): Fields {
  if (!request) return { motif: reason ?? undefined };
  const breakdown = channel === PLAIN_ORDER ? undefined : request.breakdown;
  const structured = {
    typeDocumentReference: request.documentType,
    numeroDocumentReference: request.documentNumber,
    montantAchat: breakdown?.purchase?.toString(),
    montantRetrait: breakdown?.cashBack?.toString(),
    fraisRetrait: breakdown?.cashBackFee?.toString(),
  };
  return Object.values(structured).some(Boolean) ? structured : { motif: request.reason };
}

function transfer(message: Outbound<'transfer'>): Written {
  const { endToEndId, payer, payee, channel, position, request } = message;
  if (!NETWORK_IBAN.test(payer.iban)) return null;
  const body = {
    msgId: transferMessageId(endToEndId, payer.participant),
    endToEndId,
    montant: String(message.amount),
    codeMembreParticipantPaye: payee.participant,
    canalCommunication: channel,
    latitudeClientPayeur: position?.latitude.toFixed(2),
    longitudeClientPayeur: position?.longitude.toFixed(2),
    dateHeureAcceptation: message.acceptedAt.toISOString(),
    [REFERENCE_FIELD]: referenceOf(message),
    typeTransaction: message.scheduled ? 'PRMG' : undefined,
    ...remittance(message),
    ...(request &&
      channel !== PLAIN_ORDER && { codeMembreParticipantPayeur: payer.participant, referenceBulk: request.batch }),
  };
  return { path: '/transferts', body: withParties(body, { Payeur: ownFields(payer), Paye: foreignFields(payee) }) };
}

export const orderWriters = { transfer };
