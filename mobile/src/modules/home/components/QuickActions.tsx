import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useCramped } from '../../../shared/theme';
import { useAppNavigation } from '../../routes';

const ACTIONS = [
  { name: 'send', icon: 'paper-plane-outline', route: 'Recipient', needs: 'canPay' },
  { name: 'request', icon: 'download-outline', route: 'NewRequest', needs: 'canRequest' },
  { name: 'myQr', icon: 'qr-code-outline', route: 'MyQr', needs: null },
  { name: 'scheduled', icon: 'calendar-outline', route: 'Schedules', needs: null },
] as const;

export const QuickActions = memo(function QuickActions(able: { canPay: boolean; canRequest: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { short, veryNarrow } = useCramped();

  return (
    <Card style={styles.row}>
      {ACTIONS.map(({ name, icon, route, needs }) => (
        <Touchable
          key={name}
          disabled={needs !== null && !able[needs]}
          onPress={() => navigation.navigate(route)}
          style={[styles.action, short && styles.tight, veryNarrow && styles.half]}
        >
          <IconCircle name={icon} size={short ? 36 : 48} />
          <Text variant="small" centered>
            {t(`home.actions.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4 },
  action: { flexGrow: 1, minWidth: '22%', alignItems: 'center', gap: 6, paddingVertical: 12 },
  half: { minWidth: '45%' },
  tight: { gap: 2, paddingVertical: 8 },
});
