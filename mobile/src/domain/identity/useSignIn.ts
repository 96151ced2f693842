import { parseContact, parseDate, type Country } from '@kinkeli/core';
import type { Challenge, Input } from '@kinkeli/core/api';
import { valueOf } from '../../shared/problem';
import { signIn } from '../session/lifecycle';
import { recoveryCancelled } from '../session/slice';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { useTask } from '../store/useTask';
import { askForRecoveryCode, askForSignInCode } from './askForCode';

export type Identity = Input<'matchCustomer'>;

interface SentCode {
  contact: string;
  challenge: Challenge;
}

/** The steps of signing in and of resetting a forgotten PIN, apart from their one-time codes. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { run, ...task } = useTask();

  return {
    ...task,
    signedOutBecause: useAppSelector(({ session }) => (session.status === 'signedOut' ? session.problem : null)),

    sendCode: (typed: string, country: Country, then: (sent: SentCode) => void) =>
      run(async () => {
        const contact = valueOf(parseContact(typed, country)).value;
        return { contact, challenge: await dispatch(askForSignInCode(contact)) };
      }, then),

    /** A reset may need a second code, which `challenge` then stands for. */
    identify: (
      typed: Identity,
      recovery: boolean,
      then: (next: { identity: Identity; challenge: Challenge | null }) => void,
    ) =>
      run(async () => {
        const identity = { ...typed, birthDate: valueOf(parseDate(typed.birthDate)) };
        if (recovery) return { identity, challenge: await dispatch(askForRecoveryCode(identity)) };
        await api.identity.match(identity);
        return { identity, challenge: null };
      }, then),

    tryPin: (ticket: string, pin: string) => run(() => dispatch(signIn(ticket, pin))),
    setPin: (ticket: string, pin: string) => run(() => dispatch(signIn(ticket, pin, true))),
    cancelRecovery: () => dispatch(recoveryCancelled()),
  };
}
