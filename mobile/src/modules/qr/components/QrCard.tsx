import { formatXof, maskIban, type QrPayload } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { radius, useCramped } from '../../../shared/theme';
import { QrSymbol } from './QrSymbol';

export function QrCard({ code }: { code: QrPayload }) {
  const { t } = useTranslation();
  const { short } = useCramped();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('myQr.image', { name: code.name })} style={styles.symbol}>
        <QrSymbol raw={code.raw} size={short ? 216 : 280} />
      </View>
      {code.amount !== undefined && (
        <Text variant="amount" tone="primary">
          {formatXof(code.amount)}
        </Text>
      )}
      <Text variant="heading" centered>
        {code.name}
      </Text>
      <Text variant="caption" tone="muted">
        {maskIban(code.iban)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2, padding: 16 },
  symbol: { overflow: 'hidden', marginBottom: 8, borderRadius: radius.notice },
});
