import { checkBounds, checkFunds, checkLimits, parseAmount, type Refusal } from '@kinkeli/core';
import type { Account, Limits } from '@kinkeli/core/api';
import { problemIn, type Problem } from '../../shared/problem';

const checkTyped =
  (check: (amount: number) => Refusal | null) =>
  (text: string): Problem | null => {
    const amount = parseAmount(text);
    return amount.ok ? check(amount.value) : problemIn(amount);
  };

/** For an amount that is paid later or by someone else: today's limit and the balance say nothing about it. */
export const withinBounds = (limits: Limits | null) => checkTyped((amount) => limits && checkBounds(amount, limits));

export const withinLimits = (limits: Limits | null) => checkTyped((amount) => limits && checkLimits(amount, limits));

/** It is shown as it is typed and stops nothing, since the server's refusal adds the fee and the most that can be sent. */
export function overBalance(text: string, account: Account | undefined): Problem | null {
  const amount = parseAmount(text);
  return amount.ok && account ? checkFunds(amount.value, account.availableBalance) : null;
}
