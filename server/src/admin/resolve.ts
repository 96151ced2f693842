import type { Store } from '../context';
import { Complaint } from '../production/complaint';
import { resolveTransfer, type Ruling } from '../transfers/resolve';
import { say } from './terminal';

export async function resolve(store: Store, ruling: Ruling): Promise<void> {
  const { endToEndId, outcome } = ruling;
  const unchanged = (why: string) => new Complaint(`Nothing was changed: ${endToEndId} ${why}.`);
  switch (await resolveTransfer(store, ruling)) {
    case 'entered':
      return say(`${endToEndId} is now ${outcome}. The customer has been notified.`);
    case 'corrected':
      return say(`${endToEndId} is corrected to ${outcome}, by new entries. The customer has been notified.`);
    case 'confirmed':
      return say(`The books already agree on ${endToEndId}. No money moved, and its contradictions are closed.`);
    case 'not_found':
      throw unchanged('is not the reference of a transfer over the network');
    case 'not_sent_yet':
      throw unchanged('has not been sent yet, which a running server will do');
    case 'returned':
      throw unchanged('was settled, and its money has already come back');
    case 'no_account':
      throw unchanged('is for an account that the bank does not have');
  }
}
