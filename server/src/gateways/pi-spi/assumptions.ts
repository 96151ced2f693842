/**
 * What the adapter assumes where the network's published messages say nothing. docs/network.md lists each point for
 * the central bank to confirm.
 *
 * These need no code:
 * - A customer's order may go on channel 999, also when scheduled, and may carry a reference there.
 * - A position of two decimals is precise enough.
 * - A transfer's own endToEndId may serve as the reference that its channel demands.
 * - A public body, like a company, is named by its `denominationSociale` where it has one.
 * - A status question about a transfer that never arrived is answered RJCT, and that id is refused from then on.
 * - A transfer named on a refusal path, `/messages-iso/echec-envoi` included, went no further.
 * - Any 28 letters and digits after the member code make a message id.
 * - A return awaits the bank's ACSP and gets a final status of its own. A transfer may have several.
 * - A return that the bank sends gets a final status that names its id.
 * - A recall, or its refusal, may be sent again under a new id.
 * - A report or balance asked for from a member's local midnight covers that day, or what has passed of it.
 * - A report has a line for each settled transfer and return, with `endToEndId` and `montant`. Its count and its total,
 *   which is the net position, are of all its pages. An availability test may have a line, and moves no money.
 * - A check of an account finds a wallet by its mobile number in `otherClient`, as its issuer spells it.
 * - A ping needs no answer beyond its acknowledgement.
 * - A person may have an address for each account, and phone aliases beside them.
 * - The address that the network makes along with a phone alias is modified and removed with it.
 * - An accepted claim leaves its number in nobody's name, for the claimant's institution to register.
 * - The refusal of a claim names its number, and that of any other message about a claim names its id.
 * - A request may be paid from any of the customer's accounts, and not only the one that it names.
 * - A request's amount is all that moves: its fee for cash back, its discount and a deferred debit are not applied.
 * - A plain order may carry a request's id and document, and the request may then be refused with APAR.
 * - A request for an unknown or closed account is refused with AC04. One for a frozen account, or for a customer who
 *   has never signed in, is refused with AC06.
 */

import type { Inbound } from '../network';
import { isOwnMessageAbout, MESSAGE_ID, subjectOf } from './identifiers';

/** A search that finds nothing has a `statut` other than SUCCES. One that finds someone may have none. */
export const searchFoundNothing = (status: string | undefined): boolean => status !== undefined && status !== 'SUCCES';

/**
 * A final status whose `msgIdDemande` is the bank's own transfer or question is about the transfer. An id that is not
 * the bank's is that of a message that it received: an incoming transfer, or a return.
 */
export function messageNamed(
  id: string | undefined,
  endToEndId: string,
): Pick<Inbound<'transferEnded'>, 'about' | 'names'> {
  if (!id || !MESSAGE_ID.test(id)) return { names: 'nothing' };
  if (!isOwnMessageAbout(id, endToEndId)) return { about: id };
  const kind = subjectOf(id)?.kind;
  if (kind === 'return') return { about: id, names: 'return' };
  return kind === 'transferAnswer' ? { names: 'answer' } : {};
}

/** A transfer that pays a request carries the request's id in the same field as a QR code's reference. */
export const REFERENCE_FIELD = 'identifiantTransaction';

/** In a check of an IBAN and in its answer, this field names the other institution, whichever way the message goes. */
export const OTHER_INSTITUTION_FIELD = 'codeMembreParticipant';

/** The reason codes with which the bank refuses a transfer or a return. */
export const REFUSAL_CODES = {
  no_account: 'AC03',
  account_closed: 'AC07',
  request_closed: 'AG01',
  too_much: 'AM09',
  duplicate: 'AM05',
};

const PAYERS_OWN_REASONS = ['AM09', 'APAR', 'ARFR', 'BE05', 'FR01', 'RR07'];

/** A request refused with no reason, or one that only a person gives, was declined. Any other never reached the payer. */
export const requestRefusalCause = (code: string | undefined): 'declined' | 'undeliverable' =>
  code === undefined || PAYERS_OWN_REASONS.includes(code) ? 'declined' : 'undeliverable';

const PAYMENT_ADDRESS = /\b[a-z\d]{8}(?:-[a-z\d]{4}){3}-[a-z\d]{12}\b/gi;

/**
 * The directory's refusal of a second alias quotes the customer's first. That quote reaches the bank, in some field
 * of the answer. It is only a lead, which a search must bear out.
 */
export const addressQuotedIn = (refusal: object, creationId: string): string | undefined =>
  JSON.stringify(refusal)
    .match(PAYMENT_ADDRESS)
    ?.find((found) => found !== creationId);
