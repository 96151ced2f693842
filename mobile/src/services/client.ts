import { endpoints, SECOND, type Endpoint } from '@kinkeli/core';
import type { Overview } from '@kinkeli/core/api';
import { asksForPin, hasCode, ignore, ProblemError, problemOf, type Problem } from '../shared/problem';
import { createHttp, type Call, type SendOptions } from './http';
import type { Presence } from './presence';
import type { Signer } from './signer';
import type { Vault } from './vault';

export interface ClientEvents {
  reachable(reachable: boolean): void;
  revoked(problem: Problem): void;
  expired(): void;
  outdated(): void;
  /** The phone accepted the PIN or the biometrics, and the server then did not. */
  unlockRefused(problem: Problem, signer: Signer): void;
}

const UNLOCK_TIMEOUT = 10 * SECOND;
const dropped = () => new ProblemError({ errorCode: 'DROPPED' });

/** Calls the API within a session: a call made while the app is locked waits for the next one. */
export function createClient(apiUrl: string, vault: Vault, presence: Presence, events: ClientEvents) {
  let transport: Call<SendOptions> | undefined;
  /** Made at first use, which keeps axios out of the launch. */
  const http = () => (transport ??= createHttp(apiUrl));
  /** Grows at each sign-out, so that an answer to the last customer never reaches the next. */
  let customer = 0;
  let sessionToken: string | null = null;
  /** Kept from Unlock until the server gives a session, which offline may be much later. */
  let unlocker: Signer | null = null;
  let opening: Promise<Overview | undefined> | null = null;
  let renewal: Promise<unknown> = Promise.resolve();
  let lastActiveCall = 0;
  const waiting: (() => void)[] = [];

  const send: Call<SendOptions> = async (name, parts, options) => {
    const askedFor = customer;
    try {
      const output = await http()(name, parts, options);
      if (askedFor === customer) {
        events.reachable(true);
        return output;
      }
    } catch (error) {
      if (askedFor === customer && !hasCode(error, 'DROPPED')) {
        const answered = !hasCode(error, 'UNREACHABLE');
        // Proxies cut waiting reads short, so one that fails does not show that the bank is out of reach.
        if (answered || !('waits' in endpoints[name])) events.reachable(answered);
        if (hasCode(error, 'SESSION_REVOKED', 'PIN_TRIES_EXHAUSTED', 'CUSTOMER_BLOCKED'))
          events.revoked(problemOf(error));
        if (hasCode(error, 'UPDATE_REQUIRED')) events.outdated();
        throw error;
      }
    }
    throw dropped();
  };

  function setSession(token: string | null, signer: Signer | null = null) {
    sessionToken = token;
    unlocker = signer;
    lastActiveCall = Date.now();
    for (const wake of waiting.splice(0)) wake();
  }

  function requestSession(signer: Signer, withOverview?: true) {
    const input = { authorisation: signer.authorise({ type: 'unlock' }), withOverview };
    return call('unlock', { input }, { timeout: UNLOCK_TIMEOUT });
  }

  async function open(signer: Signer, withOverview?: true): Promise<Overview | undefined> {
    try {
      const reply = await requestSession(signer, withOverview);
      if (unlocker !== signer) return;
      setSession(reply.sessionToken);
      return reply.overview;
    } catch (error) {
      if (unlocker !== signer) return;
      if (!asksForPin(error)) throw error;
      setSession(null);
      events.unlockRefused(problemOf(error), signer);
    } finally {
      opening = null;
    }
  }

  async function session(): Promise<string> {
    const askedFor = customer;
    while (askedFor === customer) {
      if (sessionToken) return sessionToken;
      await (unlocker ? (opening ??= open(unlocker)) : new Promise<void>((wake) => waiting.push(wake)));
    }
    throw dropped();
  }

  const call: Call = async (name, parts, options) => {
    const endpoint: Endpoint = endpoints[name];
    if (endpoint.token === 'none') return send(name, parts, options);
    if (endpoint.token === 'device') return send(name, parts, { ...options, token: vault.read().deviceToken });

    const token = await session();
    const background = endpoint.waits ?? (endpoint.method === 'get' && !presence.justActed());
    if (!background) lastActiveCall = Date.now();
    try {
      return await send(name, parts, { ...options, token, background });
    } catch (error) {
      if (!hasCode(error, 'SESSION_EXPIRED')) throw error;
      await renewal.catch(ignore);
      if (token === sessionToken) {
        setSession(null);
        events.expired();
      }
      return call(name, parts, options);
    }
  };

  return {
    call,
    prepare: () => void http(),
    startSession: (token: string) => setSession(token),
    /** The next call gets a session with this signer. */
    unlockWith: (signer: Signer) => setSession(null, signer),
    /**
     * Asks for that session before any call needs it, and for the overview in the same reply. The calls report a
     * failure, and then try for the session alone, in case the link is too slow for both.
     */
    openAhead() {
      if (unlocker) (opening ??= open(unlocker, true)).catch(ignore);
    },
    /** Only while that reply is awaited, so that an overview is never used late. */
    overviewOnItsWay: () => opening,
    /** Asks the server at once. The session that it gives ends the one before, which is no reason to lock. */
    renew: (signer: Signer) => (renewal = requestSession(signer).then((reply) => setSession(reply.sessionToken))),
    lock: () => setSession(null),
    /** How long the server has seen no activity, in milliseconds. */
    quietFor: () => Date.now() - lastActiveCall,
    dropEverything() {
      customer++;
      setSession(null);
    },
  };
}
