/**
 * What the adapter assumes where the network's published messages say nothing. docs/network.md lists each point for
 * the central bank to confirm.
 *
 * Four of them need no code:
 * - A status question about a transfer that never arrived is answered RJCT, and that id is refused from then on.
 * - A transfer passes without the payer's position, and with a birth date that has no birthplace. Neither is invented.
 * - Creating an alias again under the same id gives the same answer.
 * - Removing an alias that the network does not know succeeds.
 */

import { isOwnMessageAbout } from './identifiers';

/** A search that finds nothing has a `statut` other than SUCCES. One that finds someone may have none. */
export const searchFoundNothing = (status: string | undefined): boolean => status !== undefined && status !== 'SUCCES';

/**
 * A final status whose `msgIdDemande` is absent, or is the bank's own transfer, answer or question, is about the
 * transfer. Any other id is that of a message that the bank received: an incoming transfer, or a return.
 */
export const receivedMessageNamed = (id: string | undefined, endToEndId: string): string | undefined =>
  id && !isOwnMessageAbout(id, endToEndId) ? id : undefined;

/** A transfer that pays a request carries the request's id in the same field as a QR code's reference. */
export const REFERENCE_FIELD = 'identifiantTransaction';

/** In a check of an IBAN and in its answer, this field names the other institution, whichever way the message goes. */
export const OTHER_INSTITUTION_FIELD = 'codeMembreParticipant';

/** The reason codes with which the bank refuses. A customer who declines a request is not asked why. */
export const REFUSAL_CODES = {
  no_account: 'AC03',
  request_closed: 'AG01',
  too_much: 'AM09',
  duplicate: 'AM05',
  undeliverable: 'BE01',
  declined: undefined,
};

const PAYERS_OWN_REASONS = ['AM09', 'APAR', 'ARFR', 'BE05', 'FR01', 'RR07'];

/** A request refused with no reason, or one that only a person gives, was declined. Any other never reached the payer. */
export const requestRefusalCause = (code: string | undefined): 'declined' | 'undeliverable' =>
  code === undefined || PAYERS_OWN_REASONS.includes(code) ? 'declined' : 'undeliverable';
