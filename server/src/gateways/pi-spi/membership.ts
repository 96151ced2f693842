import { z } from 'zod';
import { bankCodeOf, type Participant } from '../messages/membership';
import type { Outbound } from '../network';
import { reader, type Written } from './codec';
import { endToEndId, memberCode, messageId, optional, text } from './fields';
import { messageIdAbout, NETWORK_IBAN, newMessageId } from './identifiers';
import { ownFields, withParties } from './party-fields';

const AVAILABILITY_TEST = 'DISP';

function testAvailability({ endToEndId, holder, sentAt }: Outbound<'testAvailability'>): Written {
  if (!NETWORK_IBAN.test(holder.iban)) return null;
  const body = {
    msgId: messageIdAbout('availabilityTest', holder.participant, endToEndId),
    endToEndId,
    montant: '1',
    codeMembreParticipantPaye: holder.participant,
    canalCommunication: '999',
    dateHeureAcceptation: sentAt.toISOString(),
    typeTransaction: AVAILABILITY_TEST,
  };
  return { path: '/transferts', body: withParties(body, { Payeur: ownFields(holder), Paye: ownFields(holder) }) };
}

const listParticipants = ({ from }: Outbound<'listParticipants'>): Written => ({
  path: '/participants/listes',
  body: { msgId: newMessageId(from), requete: 'ALLL' },
});

/** It comes on the path of incoming transfers. Null for any other transfer. */
export const availabilityTest = reader(
  {
    typeTransaction: z.literal(AVAILABILITY_TEST),
    msgId: messageId,
    endToEndId,
    codeMembreParticipantPaye: optional(memberCode),
  },
  (body) => ({
    type: 'availabilityTested',
    messageId: body.msgId,
    endToEndId: body.endToEndId,
    to: body.codeMembreParticipantPaye ?? null,
  }),
);

const NOT_ENABLED = ['JOIN', 'DSBL', 'DLTD'];

const participant = z
  .object({
    codeMembreParticipant: memberCode,
    codeBanque: optional(z.string().regex(/^[A-Z]{2}\d{3}$/)),
    nomOfficiel: optional(text),
    statut: optional(text),
  })
  .transform(({ codeMembreParticipant: code, codeBanque, nomOfficiel, statut = '' }): Participant => ({
    code,
    name: nomOfficiel ?? code,
    bankCode: codeBanque ?? bankCodeOf(code),
    enabled: !NOT_ENABLED.includes(statut),
  }));

/** One odd entry does not lose the others. A list with nobody in it is not believed. */
const participantList = reader({ listeParticipant: z.array(optional(participant)) }, ({ listeParticipant }) => {
  const participants = listeParticipant.filter((entry) => entry !== undefined);
  return participants.length > 0 ? { type: 'participantsListed', participants } : null;
});

export const membershipWriters = { testAvailability, listParticipants };

export const membershipReaders = { '/participants/liste/reponses': participantList };
