import type { TFunction } from 'i18next';
import { formatBalance, formatFee } from '../money';
import type { Problem } from '../problem';

function waitText(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('wait.seconds', { count: Math.max(1, seconds) });
  if (seconds < 3600) return t('wait.minutes', { count: Math.ceil(seconds / 60) });
  return t('wait.hours', { count: Math.ceil(seconds / 3600) });
}

const FIGURES: Partial<Record<Problem['errorCode'], 'minimum' | 'maximum' | 'available'>> = {
  AMOUNT_BELOW_MINIMUM: 'minimum',
  AMOUNT_ABOVE_LIMIT: 'maximum',
  INSUFFICIENT_FUNDS: 'available',
};

function causeOf(t: TFunction, { errorCode, institution, pending }: Problem): string {
  if (institution) return t('figures.unavailable', { institution });
  return errorCode === 'QR_ALREADY_PAID' && pending ? t('scan.beingPaid') : t(`errors.${errorCode}`);
}

/** The cause, then whatever figures came with it. */
export const describeProblem = (t: TFunction, { limit, fee, triesLeft, retryAfter, ...problem }: Problem): string =>
  [
    causeOf(t, problem),
    limit !== undefined &&
      t(`figures.${FIGURES[problem.errorCode] ?? (limit > 0 ? 'left' : 'nothingLeft')}`, {
        amount: formatBalance(limit),
      }),
    fee && t('figures.fee', { amount: formatFee(t, fee) }),
    triesLeft && t('figures.tries', { count: triesLeft }),
    retryAfter && waitText(t, retryAfter),
  ]
    .filter(Boolean)
    .join(' ');
