import { countryOf } from '@kinkeli/core';
import type { Corridor, Settings } from '../settings';
import type { AccountRow } from '../store/tables/accounts';
import type { Recipient } from '../store/tables/recipients';

export function corridorOf(from: Pick<AccountRow, 'iban'>, { route, known }: Recipient): Corridor {
  if (route.via === 'bank') return 'inBank';
  return known.payee.country === countryOf(from.iban) ? 'domestic' : 'crossBorder';
}

export function feeFor(tariff: Settings['tariff'], corridor: Corridor, amount: number): number {
  const rate = tariff[corridor];
  if (!rate || amount <= rate.freeUpTo) return 0;
  return Math.min(Math.floor((amount * rate.basisPoints) / 10_000), rate.cap);
}

/** The largest amount that `funds` cover together with its fee. A fee never falls as the amount grows. */
export function mostSendable(tariff: Settings['tariff'], corridor: Corridor, funds: number): number {
  let [low, high] = [0, funds];
  while (low < high) {
    const amount = Math.ceil((low + high) / 2);
    if (amount + feeFor(tariff, corridor, amount) <= funds) low = amount;
    else high = amount - 1;
  }
  return low;
}
