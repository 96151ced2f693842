import type { Context } from '../context';
import { SEND_TIMEOUT, type Inbound } from '../gateways/network';
import { asParty } from './holders';
import { answeringCode } from './member-codes';
import { findByNumber } from './numbers';

/** Tells another institution who holds one of this bank's accounts. */
export async function answerIbanCheck(
  { db, settings, network, tasks }: Context,
  { messageId, endToEndId, iban, asker }: Inbound<'ibanChecked'>,
): Promise<void> {
  const found = await findByNumber(db, iban ?? '');
  const holder = found && found.account.status !== 'closed' ? asParty(settings, found) : null;
  const from = answeringCode(settings, holder?.iban ?? iban);
  tasks.run(
    'answerIbanCheck',
    network.send({ type: 'answerIbanCheck', from, inReplyTo: messageId, endToEndId, asker, holder }, SEND_TIMEOUT),
  );
}
