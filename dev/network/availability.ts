import { MINUTE } from '@kinkeli/core';
import { registeredHolder } from './aliases';
import type { Platform } from './books';
import { describeAs, holderOf } from './holders';
import { newEndToEndId, newMessageId } from './messages';
import type { TransferMessage } from './schema';

/** A test is due every five minutes. The sixth allows for a late worker. */
const LONGEST_GAP = 6 * MINUTE;

export interface IncomingTest {
  endToEndId: string;
  answer?: 'ACSP' | 'RJCT';
}

/**
 * Availability tests, both ways, since the stand-in started. Only reports list them. The real network switches off
 * a member that misses one, but here the clock jumps, so a miss is only reported.
 */
export function createAvailability({ books, clock, post }: Platform) {
  const now = () => clock.now().getTime();
  const start = now();
  const members = new Map<string, { tests: number; late: number; last: number }>();
  const unanswered = new Map<string, IncomingTest>();

  return {
    /** For each member code that has sent one: its tests, how many came late, and whether one is overdue now. */
    report: () =>
      [...members].map(([code, { last, ...counts }]) => ({ code, ...counts, overdue: now() - last > LONGEST_GAP })),

    take({ msgId, endToEndId }: TransferMessage) {
      const code = msgId.slice(1, 7);
      const { tests = 0, late = 0, last = start } = members.get(code) ?? {};
      members.set(code, { tests: tests + 1, late: late + Number(now() - last > LONGEST_GAP), last: now() });
      books.otherLines.set(endToEndId, { endToEndId, holder: code, amount: 1, gain: 0, at: now() });
      return post('/transferts/reponses', {
        msgId: newMessageId(),
        msgIdDemande: msgId,
        endToEndId,
        statutTransaction: 'ACSC',
      });
    },

    /** Sends the bank a test that names this account, which must not be credited. `answer` is set when it comes. */
    async test(iban: string): Promise<IncomingTest> {
      const sender = holderOf('cheikh');
      const ids = { msgId: newMessageId(), endToEndId: newEndToEndId(sender.participant, clock.now()) };
      const test = { endToEndId: ids.endToEndId };
      unanswered.set(ids.msgId, test);
      await post('/transferts', {
        ...ids,
        montant: '1',
        typeTransaction: 'DISP',
        canalCommunication: '999',
        dateHeureAcceptation: clock.now().toISOString(),
        ...describeAs('Payeur', sender),
        ...describeAs('Paye', registeredHolder(books, iban) ?? { ...sender, iban, alias: undefined }),
      });
      return test;
    },

    takeAnswer(msgId: string, refusalCode?: string): boolean {
      const test = unanswered.get(msgId);
      if (!test) return false;
      unanswered.delete(msgId);
      test.answer = refusalCode ? 'RJCT' : 'ACSP';
      const status = { statutTransaction: refusalCode ? 'RJCT' : 'ACCC', codeRaison: refusalCode };
      void post('/transferts/reponses', {
        msgId: newMessageId(),
        msgIdDemande: msgId,
        endToEndId: test.endToEndId,
        ...status,
      });
      return true;
    },
  };
}

export type Availability = ReturnType<typeof createAvailability>;
