import type { Quote, Transfer } from '@kinkeli/core/api';
import { Refused, type Call, type Link } from '@kinkeli/dev/server/client';

const OPEN = ['initiated', 'pending'];
/** These refuse the call and leave its key unused. */
const NOT_ABOUT_THE_KEY = ['SESSION_EXPIRED', 'SERVICE_UNAVAILABLE', 'PIN_REQUIRED'];
const LISTS_OF_TRANSFERS = { listTransfers: 'items', getOverview: 'transfers' };
const GIVES_A_REQUEST = ['createRequest', 'getRequest', 'declineRequest', 'cancelRequest'];

const note = (answers: Map<string, Set<string>>, about: string, answer: string) =>
  answers.set(about, (answers.get(about) ?? new Set<string>()).add(answer));

/** Everything final that any client was told. */
export class Witness {
  /** By idempotency key: the id of what it made, or the code of its refusal. */
  readonly keys = new Map<string, Set<string>>();
  /** Final statuses, by id. */
  readonly transfers = new Map<string, Set<string>>();
  readonly requests = new Map<string, Set<string>>();
  /** What the customer confirmed, by idempotency key. */
  readonly payments = new Map<string, Quote>();
  /** Outgoing network transfers that the bank has called final, oldest first. */
  readonly ended: Transfer[] = [];
  readonly internalErrors: string[] = [];
  readonly deletedSchedules = new Set<string>();

  overhear(link: Link): Link {
    return async (call) => {
      if (call.name === 'deleteSchedule') this.deletedSchedules.add(call.id);
      try {
        const answer = await link(call);
        this.hearAnswer(call, answer);
        return answer;
      } catch (error) {
        if (error instanceof Refused) this.hearRefusal(call, error);
        throw error;
      }
    };
  }

  private hearRefusal({ name, key }: Call, { status, refusal }: Refused) {
    if (status === 500) this.internalErrors.push(name);
    else if (key && !NOT_ABOUT_THE_KEY.includes(refusal.errorCode)) note(this.keys, key, refusal.errorCode);
  }

  private hearAnswer({ name, key }: Call, answer) {
    if (key) note(this.keys, key, answer.transfer?.id ?? answer.id ?? answer.refusal?.errorCode ?? 'KEY_CLOSED');

    const transfers: Transfer[] = answer.transfer ? [answer.transfer] : (answer[LISTS_OF_TRANSFERS[name]] ?? []);
    for (const transfer of transfers.filter(({ status }) => !OPEN.includes(status))) {
      const isNews = !this.transfers.has(transfer.id);
      if (isNews && transfer.networkRef && transfer.direction === 'out') this.ended.push(transfer);
      note(this.transfers, transfer.id, transfer.status);
    }

    const requests = name === 'listRequests' ? answer.items : GIVES_A_REQUEST.includes(name) ? [answer] : [];
    for (const { id, status } of requests) if (!OPEN.includes(status)) note(this.requests, id, status);
  }
}
