import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useOffline } from '../../../domain/connection/useOffline';
import { useHome } from '../../../domain/home/useHome';
import { CountBadge } from '../../../shared/components/Badge';
import { IconButton } from '../../../shared/components/Button';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { usePullToRefresh } from '../../../shared/components/usePullToRefresh';
import { firstName } from '../../../shared/names';
import { radius, tint } from '../../../shared/theme';
import { AccountStatusNotice } from '../../common/components/AskTheBank';
import { BrandHeader } from '../../common/components/Header';
import { TabScreen } from '../../common/components/Screen';
import { useAppNavigation } from '../../routes';
import { AccountCard } from '../components/AccountCard';
import { Carousel } from '../components/Carousel';
import { Notices } from '../components/Notices';
import { QuickActions } from '../components/QuickActions';
import { RecentTransfers } from '../components/RecentTransfers';

interface HeaderProps extends Pick<ReturnType<typeof useHome>, 'timeOfDay' | 'unread'> {
  name: string | undefined;
  canPay: boolean;
}

// The parts around the cards are memoised, so that a new balance is drawn without them.
const HomeHeader = memo(function HomeHeader({ name, timeOfDay, unread, canPay }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <BrandHeader above={t(`home.greeting.${timeOfDay}`)} title={name ? firstName(name) : 'Kinkeli'}>
      <IconButton
        tinted
        icon="scan-outline"
        tone="onFill"
        label={t('scan.title')}
        disabled={!canPay}
        onPress={() => navigation.navigate('Scan')}
      />
      <IconButton
        tinted
        icon="notifications-outline"
        tone="onFill"
        label={unread > 0 ? t('notifications.unread', { count: unread }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      >
        <CountBadge count={unread} />
      </IconButton>
    </BrandHeader>
  );
});

export function HomeScreen() {
  const navigation = useAppNavigation();
  const offline = useOffline();
  const { accounts, paying, receiving, selected, select } = useAccounts();
  const { user, timeOfDay, unread, transfers, problem, refresh, ...home } = useHome();
  const refreshControl = usePullToRefresh(refresh);
  const canPay = !offline && paying.length > 0;
  const header = <HomeHeader name={user?.name} {...{ timeOfDay, unread, canPay }} />;

  if (!selected) {
    return (
      <TabScreen {...{ header, refreshControl }}>
        {!problem && <View style={styles.cardOutline} />}
        <Placeholder {...{ problem, refresh }} />
      </TabScreen>
    );
  }

  return (
    <TabScreen {...{ header, refreshControl }}>
      {!offline && <ProblemNotice problem={problem} />}
      <Notices />
      <Carousel
        index={accounts.indexOf(selected)}
        onIndex={(index) => select((accounts[index] ?? selected).id)}
        cards={accounts.map((account) => (
          <AccountCard
            key={account.id}
            account={account}
            checkedAt={home.checkedAt}
            hidden={home.balancesHidden}
            onToggle={account === selected ? home.toggleBalances : undefined}
            onDetails={account === selected ? () => navigation.navigate('AccountDetails') : undefined}
          />
        ))}
      />
      <AccountStatusNotice status={selected.status} />
      <QuickActions canPay={canPay} canRequest={!offline && receiving.length > 0} />
      <RecentTransfers transfers={transfers} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cardOutline: { height: 168, borderRadius: radius.account, backgroundColor: tint('primary') },
});
