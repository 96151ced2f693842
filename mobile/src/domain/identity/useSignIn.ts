import { parseContact, parseDate, type Country } from '@kinkeli/core';
import type { Challenge, Input } from '@kinkeli/core/api';
import { useRef } from 'react';
import { languageOf } from '../../shared/i18n/createI18n';
import { hasCode, problemOf, valueOf } from '../../shared/problem';
import { signIn } from '../session/lifecycle';
import { recoveryCancelled } from '../session/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

export type Identity = Input<'matchCustomer'>;

interface SentCode {
  contact: string;
  challenge: Challenge;
}

/** The steps of signing in and of resetting a forgotten PIN, apart from their one-time codes. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const { api, i18n } = useServices();
  const { run, ...task } = useTask();
  const lastSent = useRef<SentCode>(null);

  /** Someone who went back by mistake returns to the code that they have, if it is too soon for another. */
  async function sendCode(contact: string): Promise<SentCode> {
    try {
      lastSent.current = { contact, challenge: await api.identity.sendCode(contact, languageOf(i18n)) };
      return lastSent.current;
    } catch (error) {
      const { retryAfter = Infinity } = problemOf(error);
      const last = lastSent.current;
      if (last?.contact !== contact || !hasCode(error, 'RATE_LIMITED') || retryAfter > last.challenge.resendAfter)
        throw error;
      return { contact, challenge: { ...last.challenge, resendAfter: retryAfter } };
    }
  }

  return {
    ...task,
    signedOutBecause: useAppSelector(({ session }) => (session.status === 'signedOut' ? session.problem : null)),

    sendCode: (typed: string, country: Country, then: (sent: SentCode) => void) =>
      run(() => sendCode(valueOf(parseContact(typed, country)).value), then),

    /** A reset may need a second code, which `challenge` then stands for. */
    identify: (
      typed: Identity,
      recovery: boolean,
      then: (next: { identity: Identity; challenge: Challenge | null }) => void,
    ) =>
      run(async () => {
        const identity = { ...typed, birthDate: valueOf(parseDate(typed.birthDate)) };
        if (recovery) return { identity, ...(await api.identity.startRecovery(identity)) };
        await api.identity.match(identity);
        return { identity, challenge: null };
      }, then),

    finish: (ticket: string, pin: string) => run(() => dispatch(signIn(ticket, pin))),
    cancelRecovery: () => dispatch(recoveryCancelled()),
  };
}
