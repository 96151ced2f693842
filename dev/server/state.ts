import type { Inbox } from './inbox';
import type { Stack } from './stack';

const SHOWN = 30;

const latest = <Entry extends { at: number }>(book: Map<string, Entry>): Entry[] =>
  [...book.values()].sort((one, other) => other.at - one.at).slice(0, SHOWN);

/** What the console shows. The messages, and each list from the network's books, are newest first. */
export const stateOf = ({ clock, network }: Stack, inbox: Inbox) => ({
  now: clock.now().toISOString(),
  clockLead: clock.lead(),
  mode: network.mode(),
  messages: inbox.messages().slice(0, SHOWN),
  transfers: latest(network.books.transfers),
  requests: latest(network.books.requests),
  returns: latest(network.books.returns),
  claims: latest(network.books.claims),
  recalls: latest(network.books.recalls),
  refusals: latest(network.books.refusals),
  members: network.members(),
  availability: network.availability(),
});

export type WorldState = ReturnType<typeof stateOf>;
