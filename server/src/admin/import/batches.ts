import type { Contact } from '../../accounts/contact-changes';
import type { Handover } from '../../accounts/records/conflicts';
import { groupBy } from '../../support/group-by';

/** The customers of one transaction. */
export interface Batch {
  customers: string[];
  /** Contacts that a customer cannot have yet. That customer comes again in a later batch. */
  withheld: Map<string, Contact[]>;
}

/** Puts each customer after those whose contacts they take, as far as rings allow. Chains are too long for recursion. */
function giversFirst(customers: Iterable<string>, takenBy: Map<string, Handover[]>): string[] {
  const order: string[] = [];
  const seen = new Set<string>();
  for (const first of customers) {
    const path = seen.has(first) ? [] : [first];
    for (let customer = path.pop(); customer !== undefined; customer = path.pop()) {
      seen.add(customer);
      const next = takenBy.get(customer)?.find(({ from }) => !seen.has(from));
      if (next) path.push(customer, next.from);
      else order.push(customer);
    }
  }
  return order;
}

/**
 * Splits an import into transactions, after each of which every contact has one owner. Customers who swap contacts
 * stay together. Only a ring of more than `size` is cut, and whoever is at the cut goes without until it closes.
 */
export function* planBatches(customers: Iterable<string>, handovers: Handover[], size: number): Generator<Batch> {
  const takenBy = groupBy(handovers, ({ to }) => to);
  const order = giversFirst(customers, takenBy);
  const placeOf = new Map<string, number>();
  // A giver who takes nothing is always ahead of their taker.
  order.forEach((customer, place) => takenBy.has(customer) && placeOf.set(customer, place));
  const giverPlace = ({ from }: Handover) => placeOf.get(from) ?? 0;

  let waiting: string[] = [];
  for (let start = 0; start < order.length;) {
    const candidates = order.slice(start, start + size);
    let end = start + candidates.length;
    let lastGiver = 0;
    for (const [offset, customer] of candidates.entries()) {
      lastGiver = Math.max(lastGiver, ...(takenBy.get(customer) ?? []).map(giverPlace));
      if (lastGiver <= start + offset) end = start + offset + 1;
    }

    const stillHeld = (customer: string) =>
      (takenBy.get(customer) ?? []).filter((one) => giverPlace(one) >= end).map(({ contact }) => contact);
    const mustWait = (customer: string) => stillHeld(customer).length > 0;
    const batch = order.slice(start, end);
    const cut = batch.filter(mustWait);
    yield { customers: batch, withheld: new Map(cut.map((customer) => [customer, stillHeld(customer)])) };

    const freed = waiting.filter((customer) => !mustWait(customer));
    while (freed.length > 0) yield { customers: freed.splice(0, size), withheld: new Map() };
    waiting = [...waiting.filter(mustWait), ...cut];
    start = end;
  }
}
