import { formatPhone } from '@kinkeli/core';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBank } from '../../../domain/settings/useSettings';
import { useServices } from '../../../domain/store/hooks';
import { Hero } from '../../../shared/components/Hero';
import { Text } from '../../../shared/components/Text';
import { useBackButton } from '../../../shared/components/useBackButton';
import { Page } from '../../common/components/Screen';
import { SignOutButton } from '../../common/components/SignOutButton';
import { PaymentNotices } from '../components/PaymentNotices';

/** Covers an app that the server no longer serves. Its data stays, and its payments are still followed. */
export function UpdateScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { bank } = useBank();
  const { top } = useSafeAreaInsets();
  useBackButton(() => BackHandler.exitApp());

  return (
    <Page header={<View style={{ height: top }} />}>
      <StatusBar style="auto" />
      <Hero alone icon="download-outline" title={t('update.title')} text={t(`update.${device.platform}`)} />
      <PaymentNotices withPending />
      {bank && (
        <Text variant="caption" tone="muted" centered>
          {t('update.help', { phone: formatPhone(bank.supportPhone).replaceAll(' ', '\u00a0') })}
        </Text>
      )}
      <SignOutButton kind="link" />
    </Page>
  );
}
