import { formatXof } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDates } from '../../../domain/accounts/useDates';
import { IconButton } from '../../../shared/components/Button';
import { Card, Group, Section } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAnnounce } from '../../../shared/components/useAnnounce';
import { themed, useCramped } from '../../../shared/theme';
import { present } from '../../notifications/present';
import { useAppNavigation } from '../../routes';

const MOST_READ_ALOUD = 3;

function useShown(payments: Notification[]) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  return payments.map((payment) => {
    const { subtitle: sentence, onPress } = present(payment, t, navigation);
    const { sequence, name, amount, createdAt } = payment;
    return {
      sequence,
      name: name ?? '',
      amount: formatXof(amount ?? 0),
      time: dates.time(createdAt),
      sentence,
      onPress,
    };
  });
}

/** The payments that the seller has yet to clear. Its height is bounded, so that the code stays in view. */
export function FreshArrivals({ payments, onClear }: { payments: Notification[]; onClear: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { short, narrow } = useCramped();
  const shown = useShown(payments);
  useAnnounce(
    shown
      .slice(0, MOST_READ_ALOUD)
      .map(({ sentence }) => sentence)
      .join(' '),
  );

  // The key scrolls a new payment back into view.
  return (
    <Card role="alert" style={styles.card}>
      <ScrollView key={shown[0]?.sequence} style={{ maxHeight: short ? 136 : 204 }}>
        {shown.map(({ sequence, name, amount, time, onPress }, index) => (
          <Touchable key={sequence} onPress={onPress} style={[styles.payment, index > 0 && styles.ruled]}>
            <View style={styles.line}>
              <Icon name="checkmark-circle" tone="success" size={16} />
              <Text variant="small" tone="success" style={styles.words}>
                {t('myQr.received', { time })}
              </Text>
            </View>
            <View style={styles.line}>
              <Text variant="strong" numberOfLines={1} style={styles.words}>
                {name}
              </Text>
              <Text variant={narrow ? 'heading' : 'amount'} tone="success" maxFontSizeMultiplier={1.2}>
                {amount}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <View>
        <IconButton icon="close" tone="muted" label={t('common.dismiss')} onPress={onClear} />
        {shown.length > 1 && (
          <Text aria-hidden variant="figure" tone="success" centered maxFontSizeMultiplier={1.2}>
            ({shown.length})
          </Text>
        )}
      </View>
    </Card>
  );
}

export function EarlierArrivals({ payments }: { payments: Notification[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('myQr.earlier')}>
      <Group>
        {useShown(payments).map(({ sequence, name, amount, time, onPress }) => (
          <Row key={sequence} title={name} subtitle={`${amount} · ${time}`} onPress={onPress} />
        ))}
      </Group>
    </Section>
  );
}

const useStyles = themed((colors) => ({
  card: { flexDirection: 'row', overflow: 'hidden', borderWidth: 2, borderColor: colors.success },
  payment: { marginLeft: 14, paddingVertical: 7 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
}));
