import type { Alias } from '@kinkeli/core/api';
import { serverNow } from '../accounts/selectors';
import { aliasOfferAnswered } from '../accounts/slice';
import { useAccounts } from '../accounts/useAccounts';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';
import { untilAnswered } from '../store/retry';
import type { State } from '../store/state';
import { useTask } from '../store/useTask';

function selectOffered(state: State): string | null {
  const { aliasOffer: offer, aliasOfferAnswered: answered } = state.accounts;
  return offer && !answered && offer.expiresAt > serverNow(state).toISOString() ? offer.value : null;
}

/** Null unless the number of a first sign-in can still become an alias. */
export function useAliasOffer(onAccepted: (alias: Alias) => void) {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const number = useAppSelector(selectOffered);
  const [account] = useAccounts().receiving;
  const { run, busy, problem } = useTask();
  if (!number || !account) return null;

  const close = () => void dispatch(aliasOfferAnswered());
  const accept = () =>
    run(
      () => untilAnswered(() => api.aliases.acceptOffer(account.id)),
      (alias) => {
        close();
        onAccepted(alias);
      },
    );
  return { number, accountId: account.id, busy, problem, accept, decline: close };
}
