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

export const wordsFor = (outcome: Outcome) => NOTICES[outcome].words;

interface Props {
  payment: ReturnType<typeof useUnseenPayments>['payments'][number];
  onOpen?: () => void;
}

/** A payment that the user left before its end, until they open or dismiss its outcome. */
export function PaymentNotice({ payment: { key, outcome, amount, payee }, onOpen }: Props) {
  const { t } = useTranslation();
  const { dismiss } = useUnseenPayments();
  const { words, tone } = NOTICES[outcome];
  return (
    <Notice
      tone={tone}
      text={t(`home.${words}`, { amount: formatXof(amount), name: payee.name })}
      action={onOpen && { label: t('common.details'), onPress: onOpen }}
      onDismiss={isKnown(outcome) || outcome === 'unknown' ? () => dismiss(key) : undefined}
    />
  );
}
