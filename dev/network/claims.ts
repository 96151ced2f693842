import { DAY } from '@kinkeli/core';
import { claimOn, outsiderWith } from './aliases';
import type { BookedClaim, Platform } from './books';
import type { PayeeKey } from './directory';
import { payeeOf } from './holders';
import { handler, newMessageId } from './messages';
import * as schema from './schema';

const PASSES_AFTER = 14 * DAY;
/** A claim's message names no member, so the network goes by the bank's certificate. */
const BANK = 'SNB001';

const describe = ({ id, alias, status, holder, claimant, at }: BookedClaim) => ({
  identifiantRevendication: id,
  alias,
  statut: status,
  detenteur: holder,
  revendicateur: claimant,
  dateCreation: new Date(at).toISOString(),
});

/** Claims on phone numbers, by the bank and on the bank. */
export function createClaims({ books, clock, post }: Platform) {
  const isOver = ({ at }: BookedClaim) => clock.now().getTime() >= at + PASSES_AFTER;

  function open(terms: Omit<BookedClaim, 'id' | 'status' | 'at'>): BookedClaim {
    const at = clock.now().getTime();
    const claim: BookedClaim = { ...terms, id: `${terms.alias}-${at}`, status: 'INITIEE', at };
    books.claims.set(claim.id, claim);
    books.claimed.set(claim.alias, claim.id);
    return claim;
  }

  /** An accepted claim leaves the number in nobody's name. Another institution then registers it at once. */
  function end(claim: BookedClaim, status: BookedClaim['status']): BookedClaim {
    const { id, alias, direction, outsider } = claim;
    const ended = { ...claim, status, endedAt: clock.now().getTime() };
    books.claims.set(id, ended);
    books.claimed.delete(alias);
    if (status === 'ACCEPTEE') {
      books.aliases.delete(alias);
      books.newHolders.set(alias, direction === 'in' && outsider);
    }
    return ended;
  }

  const tell = (claim: BookedClaim) =>
    claim.toldBy === 'answer'
      ? post('/revendications/reponses', describe(claim))
      : post('/notifications/info-warn', {
          msgId: newMessageId(),
          evenement: 'INFO',
          evenementDescription: `REVENDICATION-${claim.id}-${claim.status}`,
          evenementDate: clock.now().toISOString(),
        });

  function decide(action: string, identifiantRevendication: string, status: BookedClaim['status']) {
    const reply = (body: Record<string, string>) => post(`/revendications/${action}/reponses`, body);
    const claim = books.claims.get(identifiantRevendication);
    if (claim?.direction === 'in' && claim.status === 'INITIEE') return reply(describe(end(claim, status)));
    return reply({ identifiantRevendication, statut: 'ECHEC', raisonRejet: 'Rien à décider pour ce participant' });
  }

  const handlers = {
    '/revendications/creation': handler(schema.claim, ({ alias }) => {
      const reply = (body: Record<string, string>) => post('/revendications/reponses', body);
      const outsider = outsiderWith(books, alias);
      if (!outsider || claimOn(books, alias))
        return reply({ alias, statut: 'ECHEC', raisonRejet: 'Ce numéro ne peut pas être revendiqué' });
      const holder = payeeOf(outsider).institution.code;
      return reply(describe(open({ alias, outsider, holder, claimant: BANK, direction: 'out', toldBy: 'notice' })));
    }),

    '/revendications/recuperation': handler(schema.claimReading, ({ identifiantRevendication }) => {
      const claim = books.claims.get(identifiantRevendication);
      const unknown = { identifiantRevendication, statut: 'ECHEC', raisonRejet: 'Cette revendication est inconnue' };
      return post('/revendications/recuperation/reponses', claim ? describe(claim) : unknown);
    }),

    '/revendications/rejet': handler(schema.claimRejection, (body) =>
      decide('rejet', body.identifiantRevendication, 'REJETEE'),
    ),

    '/revendications/acceptation': handler(
      schema.claimAcceptance,
      (body) => decide('acceptation', body.identifiantRevendication, 'ACCEPTEE'),
      ({ identifiantRevendication, auteurAction }) => {
        const claim = books.claims.get(identifiantRevendication);
        return [claim && auteurAction === 'PARTICIPANT' && !isOver(claim) && 'only the CLIENT accepts before day 14'];
      },
    ),
  };

  return {
    handlers,

    /** Someone at another institution claims a number that the bank has registered. */
    async claimIn(alias: string, outsider: PayeeKey, toldBy: BookedClaim['toldBy'] = 'answer'): Promise<BookedClaim> {
      const holder = books.aliases.get(alias)?.participant;
      if (!holder) throw new Error(`The bank has not registered ${alias}.`);
      if (claimOn(books, alias)) throw new Error(`${alias} is being claimed already.`);
      const claim = open({
        alias,
        outsider,
        holder,
        claimant: payeeOf(outsider).institution.code,
        direction: 'in',
        toldBy,
      });
      await tell(claim);
      return claim;
    },

    /** The holder at another institution answers the bank's claim. */
    async answerClaim(alias: string, answer: 'keep' | 'concede'): Promise<void> {
      const claim = claimOn(books, alias);
      if (claim?.direction !== 'out') throw new Error(`The bank is not claiming ${alias}.`);
      await tell(end(claim, answer === 'keep' ? 'REJETEE' : 'ACCEPTEE'));
    },

    /** Other institutions concede on day 14. */
    runDue: () =>
      Promise.all(
        [...books.claimed.keys()].map((alias) => {
          const claim = claimOn(books, alias);
          return claim?.direction === 'out' && isOver(claim) && tell(end(claim, 'ACCEPTEE'));
        }),
      ),
  };
}
