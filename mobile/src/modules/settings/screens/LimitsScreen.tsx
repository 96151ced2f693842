import { formatXof, leftToday } from '@kinkeli/core';
import type { Limits } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLimits, useOverviewStatus } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { Card, Section } from '../../../shared/components/Card';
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
  const { minimum, perTransfer, daily, usedToday, recoveryLeft, recoveryEndsAt } = limits;
  const left = leftToday(limits);
  const when = recoveryEndsAt && dates.when(recoveryEndsAt);
  // The allowance after a PIN reset does not start again at midnight, so the day's figures would mislead.
  const heldToAllowance = left === recoveryLeft;

  const usual = (
    <>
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

  return (
    <>
      {when !== null && <Notice tone="warning" text={t('limits.recovery', { when })} />}
      <Card padded>
        <View accessible>
          <Text variant="label" tone="muted">
            {t(heldToAllowance ? 'recovery.left' : 'limits.left')}
          </Text>
          <Text variant="amount" tone="primary">
            {formatXof(left)}
          </Text>
        </View>
        {!heldToAllowance && (
          <View style={styles.track}>
            <View style={[styles.used, { width: `${Math.min(100, (usedToday / daily) * 100)}%` }]} />
          </View>
        )}
        <Text variant="caption" tone="muted">
          {heldToAllowance
            ? t('recovery.howCounted')
            : t('limits.used', { used: formatXof(usedToday), daily: formatXof(daily) })}
        </Text>
      </Card>
      {when === null ? usual : <Section title={t('recovery.usualLimits')}>{usual}</Section>}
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
