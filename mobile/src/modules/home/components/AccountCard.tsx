import { formatXof, maskIban } from '@kinkeli/core';
import type { Account } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { IconButton } from '../../../shared/components/Button';
import { Icon, IconCircle } from '../../../shared/components/Icon';
import { Leaf } from '../../../shared/components/Leaf';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { VEIL } from '../../../shared/components/useBalances';
import { balanceDigits } from '../../../shared/money';
import { brand, GUTTER, radius, shadow, TOUCH, useCramped } from '../../../shared/theme';
import { iconOf } from '../../common/components/AccountPickers';

interface Props {
  account: Account;
  checkedAt: string | null;
  hidden: boolean;
  /** Both are left out on a card that only peeks. */
  onToggle?: () => void;
  onDetails?: () => void;
}

export function AccountCard({ account, checkedAt, hidden, onToggle, onDetails }: Props) {
  const { t } = useTranslation();
  const { nameOf, statusOf } = useAccounts();
  const dates = useDates();
  const { narrow, short } = useCramped();
  const { availableBalance, balance, updatedAt, currency } = account;
  const held = balance - availableBalance;
  const figure = hidden ? VEIL : balanceDigits(availableBalance);

  return (
    <View style={styles.shadow}>
      <View style={[styles.card, short && styles.tight]}>
        <View style={styles.watermark}>
          <Leaf size={190} color={brand.onFill} />
        </View>
        <View style={styles.top}>
          {!narrow && <IconCircle name={iconOf(account)} tone="onFill" />}
          <View style={styles.names}>
            <Text variant="strong" tone="onFill" numberOfLines={1}>
              {nameOf(account)}
            </Text>
            <Text variant="caption" tone="mutedOnFill">
              {maskIban(account.iban)}
            </Text>
          </View>
          <View style={styles.eye}>
            {onToggle && (
              <IconButton
                icon={hidden ? 'eye-off-outline' : 'eye-outline'}
                tone="onFill"
                label={t(hidden ? 'home.showBalances' : 'home.hideBalances')}
                onPress={onToggle}
              />
            )}
          </View>
        </View>
        <View accessible>
          <Text variant="label" tone="mutedOnFill">
            {statusOf(account) ?? t('home.available')}
          </Text>
          <Text variant={narrow || figure.length > 11 ? 'amount' : 'display'} tone="onFill">
            {figure}
            <Text variant="figure" tone="mutedOnFill">{`\u00a0${currency}`}</Text>
          </Text>
          {availableBalance < 0 && !hidden && (
            <Text variant="small" tone="onFill">
              {t('home.overdrawn')}
            </Text>
          )}
          {held > 0 && (
            <Text variant="small" tone="onFill">
              {t('home.held', { amount: hidden ? VEIL : formatXof(held) })}
            </Text>
          )}
        </View>
        <View style={styles.foot}>
          <Text variant="caption" tone="mutedOnFill" style={styles.names}>
            {t('home.updated', { when: dates.when(checkedAt && checkedAt > updatedAt ? checkedAt : updatedAt) })}
          </Text>
          {onDetails && (
            <Touchable aria-label={t('details.title')} onPress={onDetails} style={styles.details}>
              <Text variant="strong" tone="onFill">
                {t('details.short')}
              </Text>
              <Icon name="chevron-forward" tone="onFill" size={16} />
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { flexGrow: 1, borderRadius: radius.account, backgroundColor: brand.fill, boxShadow: shadow.raised },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 10,
    overflow: 'hidden',
    padding: GUTTER,
    borderRadius: radius.account,
  },
  tight: { gap: 2, paddingVertical: 10 },
  watermark: { position: 'absolute', right: -44, bottom: -56, opacity: 0.06 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  details: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -10 },
  eye: { width: TOUCH, height: TOUCH, marginRight: -8 },
});
