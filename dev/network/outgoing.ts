import type { Availability } from './availability';
import { requestUnder, type Platform } from './books';
import type { Clearing } from './clearing';
import { handler, type Faults } from './messages';
import { availabilityTestFaults, transferFaults } from './rules';
import * as schema from './schema';

/** Transfers that the bank sends, and its questions about any transfer. */
export function outgoingHandlers({ books }: Platform, clearing: Clearing, availability: Availability) {
  function check(body: schema.TransferMessage): Faults {
    if (body.typeTransaction === 'DISP') return availabilityTestFaults(body);
    return books.transfers.has(body.endToEndId) ? [] : transferFaults(books, body);
  }

  function take(body: schema.TransferMessage) {
    if (body.typeTransaction === 'DISP') return availability.take(body);
    const { msgId, endToEndId } = body;
    const known = books.transfers.get(endToEndId);
    if (known) {
      known.arrivals++;
      books.transfers.set(endToEndId, known);
      return clearing.report(known, msgId);
    }

    const outsider = (requestUnder(books, endToEndId) ?? books.lookups.get(endToEndId))?.outsider;
    books.lookups.delete(endToEndId);
    const transfer = clearing.open({
      msgId,
      endToEndId,
      direction: 'out',
      iban: body.ibanClientPayeur ?? body.otherClientPayeur ?? '',
      outsider,
      amount: Number(body.montant),
      reason: body.motif,
      channel: body.canalCommunication,
      reference: body.identifiantTransaction,
      scheduled: body.typeTransaction === 'PRMG',
      arrivals: 1,
    });
    return clearing.endIfDue(transfer);
  }

  return {
    '/transferts': handler(schema.transfer, take, check),

    '/transferts/statut': handler(schema.statusQuestion, ({ msgId, endToEndId }) => {
      if (clearing.mode() === 'silent') return;
      const known = books.transfers.get(endToEndId);
      if (known) return clearing.report(known, msgId);
      // It never arrived. Booking the refusal keeps it from settling if it still does.
      const absent = clearing.open({ msgId, endToEndId, direction: 'out', iban: '', amount: 0, arrivals: 0 });
      return clearing.end(absent, 'AB04');
    }),
  };
}
