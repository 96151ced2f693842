import { encodeQr, type QrPayload } from '@kinkeli/core';
import type { Account } from '@kinkeli/core/api';
import { useAccounts, useUser } from '../accounts/useAccounts';
import { useAppSelector } from '../store/hooks';

/** Null while the account has no payment address. */
export function usePersonalCode(account: Account | undefined, amount: number | undefined): QrPayload | null {
  const user = useUser();
  if (!user || !account?.paymentAddress) return null;
  const { id, iban, country, paymentAddress: address } = account;
  return { accountId: id, iban, name: user.name, amount, raw: encodeQr({ address, country, amount }) };
}

/** The code that a locked app can show: the one that was on My QR, or else the selected account's. */
export function useLockedCode() {
  const { displayed, putAway } = useAppSelector((state) => state.myQr);
  const unlockRefused = useAppSelector((state) => state.session.problem !== null);
  const { find, receiving } = useAccounts();
  const account = displayed ? find(displayed.accountId) : receiving.find(({ paymentAddress }) => paymentAddress);
  return {
    code: usePersonalCode(account, displayed?.amount),
    staysOnScreen: displayed !== null && !putAway && !unlockRefused,
  };
}
