import { SECOND } from '@kinkeli/core';
import { useEffect, useState } from 'react';
import { ignore } from '../../shared/problem';
import { refreshOverview } from '../accounts/refresh';
import { useAccounts, useUser } from '../accounts/useAccounts';
import { useOffline } from '../connection/useOffline';
import { useOnScreen } from '../session/useOnScreen';
import { useScreenGuard } from '../session/useScreenGuard';
import { useAppDispatch } from '../store/hooks';
import { codeDisplayed } from './slice';
import { useArrivals } from './useArrivals';
import { usePersonalCode } from './usePersonalCode';

const ASK_AGAIN_AFTER = 3 * SECOND;
/** A customer may be at the counter, with this screen open, while the bank completes their record. */
const ASK_AGAIN_AFTER_REFUSAL = 30 * SECOND;

/** `inFront` is whether its screen is. */
export function useMyQr(inFront: boolean) {
  const dispatch = useAppDispatch();
  const user = useUser();
  const offline = useOffline();
  const onScreen = useOnScreen();
  const { selected, find } = useAccounts();
  // Kept apart from the selected account, which is the one that pays.
  const [chosenId, setChosenId] = useState<string>();
  const [amount, setAmount] = useState<number>();
  const account = find(chosenId) ?? selected;
  const accountId = account?.id;
  const address = account?.paymentAddress;
  const refused = account?.addressRefused === true;
  const closed = account?.status === 'closed';
  const code = usePersonalCode(account, amount);
  const arrivals = useArrivals(accountId);
  useScreenGuard('keepAwake', inFront && onScreen && code !== null);

  useEffect(() => {
    if (address || closed || offline || !onScreen) return;
    const ask = () => void dispatch(refreshOverview()).catch(ignore);
    if (refused) ask();
    const timer = setInterval(ask, refused ? ASK_AGAIN_AFTER_REFUSAL : ASK_AGAIN_AFTER);
    return () => clearInterval(timer);
  }, [dispatch, address, closed, refused, offline, onScreen]);

  useEffect(() => {
    if (!inFront || !accountId) return;
    dispatch(codeDisplayed({ accountId, amount }));
    return () => void dispatch(codeDisplayed(null));
  }, [dispatch, inFront, accountId, amount]);

  /** A new code is for the next buyer, who must not be shown the last one's payment. */
  const forNextBuyer =
    <Value>(change: (value: Value) => void) =>
    (value: Value) => {
      arrivals.clear();
      change(value);
    };

  const cause = user?.recordIncomplete ? ('record' as const) : ('address' as const);
  return {
    account,
    code,
    obstacle: closed ? ('closed' as const) : refused && cause,
    offline,
    arrivals,
    setAmount: forNextBuyer<number | undefined>(setAmount),
    chooseAccount: forNextBuyer<string>(setChosenId),
  };
}
