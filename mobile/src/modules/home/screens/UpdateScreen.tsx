import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { BackHandler, Linking, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnseenPayments } from '../../../domain/home/useHome';
import { useBank } from '../../../domain/settings/useSettings';
import { useServices } from '../../../domain/store/hooks';
import { useTask } from '../../../domain/store/useTask';
import { Button } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useBackButton } from '../../../shared/components/useBackButton';
import { unbrokenPhone } from '../../../shared/names';
import { Page } from '../../common/components/Screen';
import { SignOutButton } from '../../common/components/SignOutButton';
import { PaymentNotice } from '../components/PaymentNotice';

/** Covers an app that the server no longer serves. Its data stays, and its payments are still followed. */
export function UpdateScreen() {
  const { t } = useTranslation();
  const { platform, storeUrl } = useServices().device;
  const { run, problem } = useTask();
  const { payments } = useUnseenPayments();
  const { bank } = useBank();
  const { top } = useSafeAreaInsets();
  useBackButton(() => BackHandler.exitApp());

  const footer = storeUrl !== null && (
    <>
      <ProblemNotice problem={problem} />
      <Button label={t('update.action')} onPress={() => run(() => Linking.openURL(storeUrl))} />
    </>
  );

  return (
    <Page header={<View style={{ height: top }} />} footer={footer}>
      <StatusBar style="auto" />
      <Hero alone icon="download-outline" title={t('update.title')} text={t(`update.${platform}`)} />
      {payments.map((payment) => (
        <PaymentNotice key={payment.key} payment={payment} />
      ))}
      {bank && (
        <Text variant="caption" tone="muted" centered>
          {t('update.help', { phone: unbrokenPhone(bank.supportPhone) })}
        </Text>
      )}
      <SignOutButton kind="link" />
    </Page>
  );
}
