import { formatXof, leftToday } from '@kinkeli/core';
import type { Limits } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLimits, useOverviewStatus } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Summary } from '../../../shared/components/Summary';
import { Text } from '../../../shared/components/Text';
import { radius, themed, tint } from '../../../shared/theme';
import { Screen } from '../../common/components/Screen';

function Figures({ limits }: { limits: Limits }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { minimum, perTransfer, daily, usedToday, recoveryEndsAt } = limits;

  return (
    <>
      {recoveryEndsAt !== null && (
        <Notice tone="warning" text={t('limits.recovery', { when: dates.when(recoveryEndsAt) })} />
      )}
      <Card padded>
        <View accessible>
          <Text variant="label" tone="muted">
            {t('limits.left')}
          </Text>
          <Text variant="amount" tone="primary">
            {formatXof(leftToday(limits))}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.used, { width: `${Math.min(100, (usedToday / daily) * 100)}%` }]} />
        </View>
        <Text variant="caption" tone="muted">
          {t('limits.used', { used: formatXof(usedToday), daily: formatXof(daily) })}
        </Text>
      </Card>
      <Summary
        facts={[
          [t('limits.minimum'), formatXof(minimum)],
          [t('limits.perTransfer'), formatXof(perTransfer)],
          [t('limits.daily'), formatXof(daily)],
        ]}
      />
      <Notice text={t('limits.howCounted')} />
    </>
  );
}

export function LimitsScreen() {
  const { t } = useTranslation();
  const limits = useLimits();
  const status = useOverviewStatus();
  return (
    <Screen title={t('limits.title')}>{limits ? <Figures limits={limits} /> : <Placeholder {...status} />}</Screen>
  );
}

const useStyles = themed((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: tint('primary') },
  used: { flex: 1, borderRadius: radius.round, backgroundColor: colors.primary },
}));
