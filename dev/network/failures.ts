import { randomUUID } from 'node:crypto';
import type { Platform } from './books';
import type { WireMessage } from './courier';
import type { Handler } from './messages';

/** It is refused, or a failure is reported that does not say whether it got through: it did not, or it did. */
export type Mishap = 'refused' | 'dropped' | 'doubted';

/** The fault of a message that only a mishap refused. */
export const NO_FAULT = 'The network could not take the message';

const ANY_MESSAGE = ['/notifications/echecs', '/messages-iso/echec-envoi'];
const REFUSAL_PATHS: Record<string, string[]> = {
  transferts: ['/transferts/echecs', '/transferts/rejets', ...ANY_MESSAGE],
  'verifications-identites': ['/verifications-identites/echecs', '/verifications-identites/rejets', ...ANY_MESSAGE],
};
const DOUBT_PATHS = ['/message-envoi/echec-http', '/messages-iso/echec-envoi/echec-http', '/message-traitement/echec'];
const ID_FIELDS = ['reference', 'msgId', 'msgIdDemande'];

/** Reports the messages that the network does not take. Like the real one, it varies the path and the field names. */
export function createFailures({ books, clock, post }: Platform) {
  let turn = 0;

  function report(paths: string[], msgId: unknown, cause: string) {
    const causes = [
      { codeRaisonRejet: 'FF01', descriptionRaisonRejet: cause },
      { detailEchec: cause },
      { descriptionRaisonRejet: cause },
    ];
    // Each round of the paths shifts the names, so that every path comes with every name.
    const round = Math.floor(turn / paths.length);
    const place = turn++ % paths.length;
    void post(paths[place] ?? '', {
      [ID_FIELDS[(place + round) % 3] ?? '']: msgId,
      ...causes[(place + 2 * round) % 3],
    });
  }

  function refuse({ path, body }: WireMessage, faults: string[]): boolean {
    const { msgId, endToEndId, idCreationAlias, alias } = body;
    const about = typeof endToEndId === 'string' ? endToEndId : undefined;
    books.refusals.set(randomUUID(), { path, endToEndId: about, faults, at: clock.now().getTime() });

    const [, family = ''] = path.split('/');
    const cause = faults.join('; ');
    if (family === 'alias' && (idCreationAlias || alias)) {
      void post(`${path}/reponses`, { idCreationAlias, alias, endToEndId, statut: 'ECHEC', raisonRejet: cause });
    } else if (msgId) report(REFUSAL_PATHS[family] ?? ANY_MESSAGE, msgId, cause);
    else return false;
    return true;
  }

  return {
    /** False if the message is refused and has no id by which a callback could name it. A mishap needs a msgId. */
    handle(message: WireMessage, take: Handler, mishap?: Mishap): boolean {
      if (mishap === 'refused') return refuse(message, [NO_FAULT]);
      if (mishap) report(DOUBT_PATHS, message.body.msgId, 'The connection was reset');
      const faults = mishap === 'dropped' ? [] : take(message.body);
      return faults.length === 0 || refuse(message, faults);
    },
  };
}
