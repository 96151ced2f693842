import type { Transfer } from '@kinkeli/core/api';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Group } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Text } from '../../../shared/components/Text';
import { TransferRow } from '../../history/components/TransferRow';
import { useAppNavigation } from '../../routes';

export function RecentTransfers({ transfers }: { transfers: Transfer[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The rows are most of Home's first render, so the balance is drawn before them.
  const due = useDeferredValue(true, false);

  if (!due) return null;
  if (transfers.length === 0) {
    return <Hero alone icon="receipt-outline" title={t('history.empty.title')} text={t('history.empty.text')} />;
  }
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('home.recent')}
        </Text>
        <Button
          kind="link"
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
        />
      </View>
      <Group>
        {transfers.map((transfer) => (
          <TransferRow key={transfer.id} transfer={transfer} withDay />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: -4, marginBottom: -12, marginLeft: 4 },
  title: { flex: 1 },
});
