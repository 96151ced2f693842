import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { memo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { selectUnreported } from '../../domain/payments/slice';
import { useAppSelector } from '../../domain/store/hooks';
import { AliasCodeScreen } from '../../modules/aliases/screens/AliasCodeScreen';
import { AliasesScreen } from '../../modules/aliases/screens/AliasesScreen';
import { NewAliasScreen } from '../../modules/aliases/screens/NewAliasScreen';
import { StatementScreen } from '../../modules/history/screens/StatementScreen';
import { TransactionScreen } from '../../modules/history/screens/TransactionScreen';
import { AccountDetailsScreen } from '../../modules/home/screens/AccountDetailsScreen';
import { NewsToasts } from '../../modules/notifications/components/NewsToasts';
import { NotificationsScreen } from '../../modules/notifications/screens/NotificationsScreen';
import { MyQrScreen } from '../../modules/qr/screens/MyQrScreen';
import { ScanScreen } from '../../modules/qr/screens/ScanScreen';
import { BlockedRequestersScreen } from '../../modules/requests/screens/BlockedRequestersScreen';
import { NewRequestScreen } from '../../modules/requests/screens/NewRequestScreen';
import { RequestScreen } from '../../modules/requests/screens/RequestScreen';
import { RecallScreen } from '../../modules/returns/screens/RecallScreen';
import { ReturnScreen } from '../../modules/returns/screens/ReturnScreen';
import type { Routes } from '../../modules/routes';
import { ScheduledScreen } from '../../modules/schedules/screens/ScheduledScreen';
import { ScheduleScreen } from '../../modules/schedules/screens/ScheduleScreen';
import { SchedulesScreen } from '../../modules/schedules/screens/SchedulesScreen';
import { AccountNumberScreen } from '../../modules/send/screens/AccountNumberScreen';
import { AmountScreen } from '../../modules/send/screens/AmountScreen';
import { BeneficiariesScreen } from '../../modules/send/screens/BeneficiariesScreen';
import { ConfirmScreen } from '../../modules/send/screens/ConfirmScreen';
import { InstitutionsScreen } from '../../modules/send/screens/InstitutionsScreen';
import { RecipientScreen } from '../../modules/send/screens/RecipientScreen';
import { ResultScreen } from '../../modules/send/screens/ResultScreen';
import { DevicesScreen } from '../../modules/settings/screens/DevicesScreen';
import { LimitsScreen } from '../../modules/settings/screens/LimitsScreen';
import { BiometricsScreen, ChangePinScreen } from '../../modules/settings/screens/PinScreens';
import { PrivacyScreen } from '../../modules/settings/screens/PrivacyScreen';
import { SupportScreen } from '../../modules/settings/screens/SupportScreen';
import { capturable } from './capturable';
import { NO_HEADER, Stack, useNavigationTheme } from './stack';
import { Tabs } from './Tabs';

/** A screen reader sends no touches, so moving between screens counts as activity too. */
export const MainNavigator = memo(function MainNavigator({ onActivity }: { onActivity: () => void }) {
  const navigation = useNavigationContainerRef<Routes>();
  const theme = useNavigationTheme();
  // A payment that was in doubt when the app was killed comes first, before the user can think of making it again.
  const paymentKey = useAppSelector((state) => selectUnreported(state)[0]?.key);
  const initialState = paymentKey
    ? { routes: [{ name: 'Tabs' }, { name: 'Result', params: { paymentKey } }] }
    : undefined;
  const awaitsPin = useAppSelector(({ session }) => paymentKey !== undefined && !session.opened);
  if (awaitsPin) return null;

  // With `getComponent`, a screen's modules run when it is first opened.
  return (
    <GestureHandlerRootView>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={{ enabled: false }}
        initialState={initialState}
        onStateChange={onActivity}
      >
        <Stack.Navigator screenOptions={NO_HEADER}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Recipient" getComponent={() => RecipientScreen} />
          <Stack.Screen name="Institutions" getComponent={() => InstitutionsScreen} />
          <Stack.Screen name="AccountNumber" getComponent={() => AccountNumberScreen} />
          <Stack.Screen name="Beneficiaries" getComponent={() => BeneficiariesScreen} />
          <Stack.Screen name="Scan" getComponent={() => ScanScreen} />
          <Stack.Screen
            name="Amount"
            getComponent={() => AmountScreen}
            getId={({ params }) => params.recipient.lookup.id}
          />
          <Stack.Screen name="Confirm" getComponent={() => ConfirmScreen} getId={({ params }) => params.quote.id} />
          <Stack.Screen name="Result" getComponent={() => ResultScreen} layout={capturable} />
          <Stack.Screen name="Scheduled" getComponent={() => ScheduledScreen} />
          <Stack.Screen name="Transaction" getComponent={() => TransactionScreen} layout={capturable} />
          <Stack.Screen name="AccountDetails" getComponent={() => AccountDetailsScreen} />
          <Stack.Screen name="Recall" getComponent={() => RecallScreen} />
          <Stack.Screen name="Return" getComponent={() => ReturnScreen} getId={({ params }) => params.id} />
          <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
          <Stack.Screen name="MyQr" getComponent={() => MyQrScreen} layout={capturable} />
          <Stack.Screen name="NewRequest" getComponent={() => NewRequestScreen} />
          <Stack.Screen name="Request" getComponent={() => RequestScreen} />
          <Stack.Screen name="BlockedRequesters" getComponent={() => BlockedRequestersScreen} />
          <Stack.Screen name="Schedules" getComponent={() => SchedulesScreen} />
          <Stack.Screen name="Schedule" getComponent={() => ScheduleScreen} />
          <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
          <Stack.Screen name="Aliases" getComponent={() => AliasesScreen} />
          <Stack.Screen name="NewAlias" getComponent={() => NewAliasScreen} />
          <Stack.Screen name="AliasCode" getComponent={() => AliasCodeScreen} />
          <Stack.Screen name="Biometrics" getComponent={() => BiometricsScreen} />
          <Stack.Screen name="ChangePin" getComponent={() => ChangePinScreen} />
          <Stack.Screen name="Devices" getComponent={() => DevicesScreen} />
          <Stack.Screen name="Limits" getComponent={() => LimitsScreen} />
          <Stack.Screen name="Support" getComponent={() => SupportScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        </Stack.Navigator>
        <NewsToasts navigation={navigation} />
      </NavigationContainer>
    </GestureHandlerRootView>
  );
});
