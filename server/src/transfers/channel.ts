import type { Position } from '@kinkeli/core/api';
import { PLAIN_ORDER, type Channel, type ChannelDetails, type ForeignParty } from '../gateways/network';

/** Whom a person may pay after a lookup: P is a person, C a trader, B a company and G a public body. */
const PAYEES: Partial<Record<Channel, string[]>> = {
  '633': ['P'],
  '731': ['P'],
  '000': ['C', 'B', 'G'],
  '400': ['C', 'B'],
  '500': ['C', 'B', 'G'],
};

/**
 * A transfer takes its natural channel if the network would accept it there: with the payer's position, and to the
 * requester or a kind of holder that the channel may pay. Otherwise it is a plain order.
 */
export function chooseChannel(
  natural: ChannelDetails,
  payee: ForeignParty,
  position: Position | undefined,
): ChannelDetails {
  const { channel, reference, request } = natural;
  const mayPay = request ? channel !== PLAIN_ORDER : PAYEES[channel]?.includes(payee.details.typeClient ?? 'P');
  return mayPay && position ? { channel, position, reference, request } : { channel: PLAIN_ORDER, reference, request };
}
