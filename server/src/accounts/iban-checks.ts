import type { Context } from '../context';
import { SEND_TIMEOUT, type Inbound } from '../gateways/network';
import { asParty, findHolderOfIban } from './holders';
import { answeringCode } from './participants';

/** Tells another institution who holds one of this bank's accounts. */
export async function answerIbanCheck(
  { db, settings, network, tasks }: Context,
  { messageId, endToEndId, iban, asker }: Inbound<'ibanChecked'>,
): Promise<void> {
  const found = await findHolderOfIban(db, iban);
  const holder = found ? asParty(settings, found) : null;
  const from = answeringCode(settings, iban);
  tasks.run(
    'answerIbanCheck',
    network.send({ type: 'answerIbanCheck', from, inReplyTo: messageId, endToEndId, asker, holder }, SEND_TIMEOUT),
  );
}
