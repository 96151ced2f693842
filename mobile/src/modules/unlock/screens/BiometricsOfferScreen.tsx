import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBiometrics } from '../../../domain/settings/useBiometrics';
import { Button } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { Notice } from '../../../shared/components/Notice';
import { useBackButton } from '../../../shared/components/useBackButton';
import { SubmitButton } from '../../common/components/Offline';
import { SENSOR_ICONS } from '../../common/components/PinEntry';
import { Page } from '../../common/components/Screen';

export function BiometricsOfferScreen() {
  const { t } = useTranslation();
  const { sensor, busy, problem, acceptOffer, disable } = useBiometrics();
  const kind = sensor ?? 'fingerprint';
  useBackButton(disable);

  const footer = (
    <>
      <SubmitButton label={t('biometrics.enable')} {...{ busy, problem }} onPress={acceptOffer} />
      <Button kind="link" label={t('biometrics.later')} onPress={disable} />
    </>
  );

  return (
    <Page header={<StatusBar style="auto" />} footer={footer}>
      <View style={styles.middle}>
        <Hero icon={SENSOR_ICONS[kind]} title={t(`biometrics.offer.${kind}`)} text={t('biometrics.offer.text')} />
      </View>
      <Notice text={t('biometrics.warning')} />
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center', paddingTop: 48 } });
