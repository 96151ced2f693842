import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenRequestCount } from '../../domain/requests/useRequests';
import { HistoryScreen } from '../../modules/history/screens/HistoryScreen';
import { HomeScreen } from '../../modules/home/screens/HomeScreen';
import { RequestsScreen } from '../../modules/requests/screens/RequestsScreen';
import type { TabRoutes } from '../../modules/routes';
import { SettingsScreen } from '../../modules/settings/screens/SettingsScreen';
import { CountBadge } from '../../shared/components/Badge';
import { Icon } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { radius, themed, tint } from '../../shared/theme';
import { OnceOpened } from './OnceOpened';
import { NO_HEADER } from './stack';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'History', icon: 'receipt' },
  { name: 'Requests', icon: 'file-tray' },
  { name: 'Settings', icon: 'settings' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openRequests = useOpenRequestCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const active = state.routes[state.index]?.name === name;
        const tone = active ? 'primary' : 'muted';
        const count = name === 'Requests' ? openRequests : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            aria-label={count > 0 ? t('requests.awaiting', { count }) : t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.marker, active && styles.activeMarker]} />
            <View style={[styles.pill, active && styles.activePill]}>
              <Icon name={active ? icon : `${icon}-outline`} tone={tone} size={22} />
            </View>
            <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </Text>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={({ children }) => <OnceOpened>{children}</OnceOpened>}
      tabBar={(props) => (
        <OnceOpened>
          <TabBar {...props} />
        </OnceOpened>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Requests" getComponent={() => RequestsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = themed((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: 6 },
  marker: { width: 32, height: 3, marginBottom: 2, borderRadius: radius.round },
  activeMarker: { backgroundColor: colors.primary },
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  activePill: { backgroundColor: tint('primary') },
}));
