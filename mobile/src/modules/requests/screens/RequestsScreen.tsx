import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../domain/accounts/useAccounts';
import { useOffline } from '../../../domain/connection/useOffline';
import { useRequests } from '../../../domain/requests/useRequests';
import { IconButton } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { Segmented } from '../../../shared/components/Segmented';
import { DayList } from '../../common/components/DayList';
import { BrandHeader } from '../../common/components/Header';
import { TabScreen } from '../../common/components/Screen';
import { useAppNavigation, type TabRoutes } from '../../routes';
import { RequestCard } from '../components/RequestCard';

const DIRECTIONS = ['received', 'sent'] as const;

export function RequestsScreen({ navigation: tab, route }: BottomTabScreenProps<TabRoutes, 'Requests'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useOffline();
  const user = useUser();
  const direction = route.params?.direction ?? 'received';
  const listing = useRequests(direction, useIsFocused());

  const header = (
    <BrandHeader title={t('tabs.Requests')}>
      <IconButton
        tinted
        icon="add"
        tone="onFill"
        label={t('newRequest.title')}
        disabled={offline || !user}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </BrandHeader>
  );

  return (
    <TabScreen list header={header}>
      <DayList
        listing={listing}
        instantOf={({ createdAt }) => createdAt}
        renderItem={(request) => <RequestCard request={request} />}
        header={
          <Segmented
            tabs
            label={t('tabs.Requests')}
            options={DIRECTIONS}
            labelOf={(option) => t(`requests.${option}.tab`)}
            value={direction}
            onChange={(option) => tab.setParams({ direction: option })}
          />
        }
        empty={
          <Hero
            alone
            icon="file-tray-outline"
            title={t(`requests.${direction}.empty`)}
            text={t(`requests.${direction}.emptyText`)}
          />
        }
      />
    </TabScreen>
  );
}
