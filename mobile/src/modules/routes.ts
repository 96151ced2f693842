import type { Alias, Challenge, Institution, PaymentRequest, ScheduledPayment } from '@kinkeli/core/api';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Identity } from '../domain/identity/useSignIn';
import type { QuotedOrder, Recipient, SendStart } from '../domain/payments/order';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Requests: { direction: PaymentRequest['direction'] } | undefined;
  Settings: undefined;
};

export type Routes = {
  Welcome: undefined;
  ForgotPin: undefined;
  SignInCode: { contact: string; challenge: Challenge; recovery: boolean };
  Identity: { ticket: string; recovery: boolean };
  RecoveryCode: { identity: Identity; challenge: Challenge };
  NewPin: { identity: Identity };
  SignInPin: { ticket: string };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Recipient: SendStart | undefined;
  Institutions: SendStart | undefined;
  AccountNumber: SendStart & { institution: Institution };
  Beneficiaries: undefined;
  Scan: undefined;
  Amount: SendStart & { recipient: Recipient };
  Confirm: QuotedOrder;
  Result: { paymentKey: string };
  Scheduled: { schedule: ScheduledPayment };
  Transaction: { id: string };
  Recall: { id: string };
  Return: { id: string };
  AccountDetails: undefined;
  Statement: undefined;
  MyQr: undefined;
  NewRequest: undefined;
  Request: { id: string };
  Schedules: { mayBeScheduled: true } | undefined;
  Schedule: { id: string };
  Notifications: undefined;
  Aliases: undefined;
  NewAlias: undefined;
  AliasCode: { alias: Alias; challenge?: Challenge };
  BlockedRequesters: undefined;
  Biometrics: undefined;
  ChangePin: undefined;
  Devices: undefined;
  Limits: undefined;
  Support: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

export const useAppNavigation = () => useNavigation<Navigation>();
