import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../../domain/accounts/useDates';
import { useNotifications } from '../../../domain/notifications/useNotifications';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { DayList } from '../../common/components/DayList';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { present } from '../present';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { listing, highlighted } = useNotifications();

  return (
    <Screen list title={t('notifications.title')}>
      <DayList
        listing={listing}
        instantOf={({ createdAt }) => createdAt}
        renderItem={(notification) => (
          <Card>
            <Row {...present(notification, t, navigation)}>
              <View style={styles.foot}>
                <Text variant="small" tone="muted">
                  {dates.time(notification.createdAt)}
                </Text>
                {highlighted.has(notification.sequence) && <Badge label={t('notifications.new')} tone="primary" />}
              </View>
            </Row>
          </Card>
        )}
        empty={
          <Hero
            alone
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            text={t('notifications.empty.text')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ foot: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
