import { formatXof } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import { storyOf, type Step } from '../../../domain/returns/story';
import { Group, Section } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import type { Look } from '../../common/looks';
import { useAppNavigation } from '../../routes';
import { FraudNotice } from './FraudNotice';

const LOOKS: Record<Step['what'], Look> = {
  out: { icon: 'arrow-up', tone: 'primary' },
  in: { icon: 'arrow-down', tone: 'success' },
  asked: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  unanswered: { icon: 'time-outline', tone: 'muted' },
  refused: { icon: 'close', tone: 'error' },
  returning: { icon: 'hourglass-outline', tone: 'warning' },
  returned: { icon: 'arrow-undo-outline', tone: 'success' },
};

/** Shows nothing for a payment that was never asked back or returned. */
export function Story({ payment }: { payment: Transfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const steps = storyOf(payment);
  const name = payment.counterpartyName;
  const ownRecall = payment.direction === 'out' ? payment.recall : undefined;
  if (steps.length === 0) return null;

  return (
    <Section title={t('returns.story.title')}>
      <Group>
        {steps.map(({ what, at, reason, transfer }, index) => (
          <Row
            key={index}
            {...LOOKS[what]}
            title={t(what === 'returned' ? 'returns.returned.status' : `returns.story.${what}`)}
            subtitle={[
              at && dates.moment(at),
              reason && t(`returns.reasons.${reason}`),
              transfer && formatXof(transfer.amount),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={transfer && (() => navigation.push('Transaction', { id: transfer.id }))}
          />
        ))}
      </Group>
      {ownRecall?.status === 'open' && <Notice icon="hourglass-outline" text={t('returns.story.waiting', { name })} />}
      {ownRecall?.reason === 'fraud' && ownRecall.status !== 'returned' && <FraudNotice />}
    </Section>
  );
}
