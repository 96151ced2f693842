import { encodeQr, SECOND, type QrPayload } from '@kinkeli/core';
import { useEffect, useState } from 'react';
import { ignore } from '../../shared/problem';
import { refreshOverview } from '../accounts/refresh';
import { useAccounts, useUser } from '../accounts/useAccounts';
import { useOffline } from '../connection/useOffline';
import { isPaymentIn } from '../notifications/isPaymentIn';
import { useAppDispatch, useAppSelector, useServices } from '../store/hooks';

const ASK_AGAIN_AFTER = 3 * SECOND;
/** A customer may be at the counter, with this screen open, while the bank completes their record. */
const ASK_AGAIN_AFTER_REFUSAL = 30 * SECOND;

/** The payments that settled on any account since the screen opened, the latest first. */
function useArrivals() {
  const { device } = useServices();
  const news = useAppSelector((state) => state.news.items);
  // Catching up after an outage also brings old payments, which a buyer could pass off as their own.
  const [opened] = useState(() => ({ at: Date.now(), sequence: news[0]?.sequence ?? 0 }));
  const since = opened.at + useAppSelector((state) => state.accounts.clockOffset);
  const arrivals = news.filter(
    (item) => item.sequence > opened.sequence && Date.parse(item.createdAt) >= since && isPaymentIn(item),
  );

  const latest = arrivals[0]?.sequence;
  useEffect(() => {
    if (latest) device.vibrate('success');
  }, [device, latest]);
  return arrivals;
}

export function useMyQr() {
  const dispatch = useAppDispatch();
  const user = useUser();
  const offline = useOffline();
  const unlocked = useAppSelector(({ session }) => session.status === 'unlocked');
  const { selected: account } = useAccounts();
  const [amount, setAmount] = useState<number>();
  const address = account?.paymentAddress;
  const refused = account?.addressRefused === true;
  const closed = account?.status === 'closed';

  useEffect(() => {
    if (address || closed || offline || !unlocked) return;
    const ask = () => void dispatch(refreshOverview()).catch(ignore);
    if (refused) ask();
    const timer = setInterval(ask, refused ? ASK_AGAIN_AFTER_REFUSAL : ASK_AGAIN_AFTER);
    return () => clearInterval(timer);
  }, [dispatch, address, closed, refused, offline, unlocked]);

  const code: QrPayload | null =
    user && account && address
      ? {
          accountId: account.id,
          iban: account.iban,
          name: user.name,
          amount,
          raw: encodeQr({ address, country: account.country, amount }),
        }
      : null;

  const cause = user?.recordIncomplete ? ('record' as const) : ('address' as const);
  const obstacle = closed ? ('closed' as const) : refused && cause;
  return { code, address, obstacle, setAmount, offline, arrivals: useArrivals() };
}
