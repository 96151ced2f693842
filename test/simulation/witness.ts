import type { Quote, Transfer } from '@kinkeli/core/api';
import { Refused, type Call, type Link } from '@kinkeli/dev/server/client';
import type { MovableClock } from '@kinkeli/dev/server/clock';

/** By the simulation's clock, in milliseconds, with both ends included. */
export interface Span {
  from: number;
  to: number;
}

/** A call that set out for a server. With neither `answer` nor `errorCode`, it may or may not have had its effect. */
export interface Exchange extends Call, Span {
  /** Whose device made it, and when that device set out to register. */
  userId?: string;
  signedInAt?: number;
  answer?: unknown;
  errorCode?: string;
}

const OPEN = ['initiated', 'pending'];
/** These refuse the call and leave its key unused. */
const NOT_ABOUT_THE_KEY = ['SESSION_EXPIRED', 'SESSION_REVOKED', 'SERVICE_UNAVAILABLE', 'PIN_REQUIRED'];
const LISTS_OF_TRANSFERS = { listTransfers: 'items', getOverview: 'transfers' };
const GIVES_A_REQUEST = ['createRequest', 'getRequest', 'declineRequest', 'cancelRequest'];

const note = (answers: Map<string, Set<string>>, about: string, answer: string) =>
  answers.set(about, (answers.get(about) ?? new Set<string>()).add(answer));

/** All that any client asked and was told, and when the servers were at work. */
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
  /** Each round of the servers' background work, in the order of their starts. */
  readonly rounds: Span[] = [];
  /** From each server's death until its replacement was ready. */
  readonly outages: Span[] = [];
  /** From each call to freeze an account until the answer to its reopening. */
  readonly freezes: (Span & { accountId: string })[] = [];
  private readonly exchanges: Exchange[] = [];
  private readonly underKey = new Map<string, Exchange[]>();
  /** By session token. */
  private readonly devices = new Map<string, Pick<Exchange, 'userId' | 'signedInAt'>>();

  constructor(private readonly clock: MovableClock) {}

  /** The calls with one of these names, or all, in the order in which they set out. */
  calls(...names: string[]): Exchange[] {
    return this.exchanges.filter(({ name }) => names.length === 0 || names.includes(name));
  }

  answered(...names: string[]): Exchange[] {
    return this.calls(...names).filter(({ answer }) => answer);
  }

  /** The first answer under an idempotency key, and the span within which the bank decided on it. */
  outcomeOf(key: string): Span & Pick<Exchange, 'answer' | 'errorCode'> {
    const calls = this.underKey.get(key) ?? [];
    const decisive = calls.find(
      ({ answer, errorCode }) => answer || (errorCode && !NOT_ABOUT_THE_KEY.includes(errorCode)),
    );
    const { answer, errorCode = answer?.refusal?.errorCode, to } = decisive ?? calls.at(-1) ?? {};
    return { from: calls[0]?.from, to, answer, errorCode };
  }

  mayBeFrozen(accountId: string, { from, to }: Span): boolean {
    return this.freezes.some((freeze) => freeze.accountId === accountId && freeze.from <= to && freeze.to >= from);
  }

  /** Adds the time that some work takes to a list. */
  async time<Result>(spans: Span[], work: () => Promise<Result>, span = {}): Promise<Result> {
    spans.push(Object.assign(span, { from: this.clock.now().getTime(), to: Infinity }));
    return work().finally(() => (span.to = this.clock.now().getTime()));
  }

  overhear(link: Link): Link {
    return async (call) => {
      if (call.name === 'deleteSchedule') this.deletedSchedules.add(call.id);
      const exchange: Exchange = { ...call, ...this.devices.get(call.bearer) };
      if (call.key) this.underKey.set(call.key, [...(this.underKey.get(call.key) ?? []), exchange]);
      try {
        exchange.answer = await this.time(this.exchanges, () => link(call), exchange);
        this.hearAnswer(exchange);
        return exchange.answer;
      } catch (error) {
        if (error instanceof Refused) this.hearRefusal(exchange, error);
        throw error;
      }
    };
  }

  private hearRefusal(exchange: Exchange, { status, refusal }: Refused) {
    const { name, key } = exchange;
    if (status < 500) exchange.errorCode = refusal.errorCode;
    if (status === 500) this.internalErrors.push(name);
    else if (key && !NOT_ABOUT_THE_KEY.includes(refusal.errorCode)) note(this.keys, key, refusal.errorCode);
  }

  private hearAnswer({ name, key, answer, from, userId = answer.userId, signedInAt = from }: Exchange) {
    if (answer.sessionToken) this.devices.set(answer.sessionToken, { userId, signedInAt });
    if (key) note(this.keys, key, answer.transfer?.id ?? answer.id ?? answer.refusal?.errorCode ?? 'KEY_CLOSED');

    const transfers: Transfer[] = answer.transfer ? [answer.transfer] : (answer[LISTS_OF_TRANSFERS[name]] ?? []);
    for (const transfer of transfers.filter(({ status }) => !OPEN.includes(status))) {
      const isNews = !this.transfers.has(transfer.id);
      // A request's payment that never left gives its reference up to the next try.
      const keepsReference = transfer.networkRef && !(transfer.method === 'request' && transfer.status === 'failed');
      if (isNews && keepsReference && transfer.direction === 'out' && transfer.kind === 'payment')
        this.ended.push(transfer);
      note(this.transfers, transfer.id, transfer.status);
    }

    const requests = name === 'listRequests' ? answer.items : GIVES_A_REQUEST.includes(name) ? [answer] : [];
    for (const { id, status } of requests) if (!OPEN.includes(status)) note(this.requests, id, status);
  }
}
