import { formatXof } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useUnseenPayments } from '../../../domain/home/useHome';
import { isKnown, type Outcome } from '../../../domain/payments/outcomes';
import { Notice } from '../../../shared/components/Notice';

const NOTICES = {
  checking: { words: 'checking', tone: 'warning' },
  sending: { words: 'pending', tone: 'warning' },
  pending: { words: 'pending', tone: 'warning' },
  unknown: { words: 'unknown', tone: 'warning' },
  not_sent: { words: 'notSent', tone: 'warning' },
  refused: { words: 'notSent', tone: 'warning' },
  settled: { words: 'settled', tone: 'success' },
  rejected: { words: 'rejected', tone: 'error' },
  failed: { words: 'failed', tone: 'error' },
  corrected_settled: { words: 'settled', tone: 'success' },
  corrected_unpaid: { words: 'failed', tone: 'error' },
} as const satisfies Record<Outcome, object>;

interface Props {
  /** For a screen with no list of transactions, where a pending one would show. */
  withPending?: boolean;
  onOpen?: (paymentKey: string) => void;
}

/** Each payment that the user left before its end, until they open or dismiss its outcome. */
export function PaymentNotices({ withPending, onOpen }: Props) {
  const { t } = useTranslation();
  const { payments, dismiss } = useUnseenPayments();

  return payments.map(({ key, outcome, amount, payee }) => {
    const { words, tone } = NOTICES[outcome];
    if (words === 'pending' && !withPending) return null;
    return (
      <Notice
        key={key}
        tone={tone}
        text={t(`home.${words}`, { amount: formatXof(amount), name: payee.name })}
        action={onOpen && { label: t('common.details'), onPress: () => onOpen(key) }}
        onDismiss={isKnown(outcome) || outcome === 'unknown' ? () => dismiss(key) : undefined}
      />
    );
  });
}
