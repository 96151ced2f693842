import { useTranslation } from 'react-i18next';
import { useBiometrics } from '../../../domain/settings/useBiometrics';
import { useChangePin } from '../../../domain/settings/useChangePin';
import { showToast } from '../../../shared/components/Toasts';
import { NewPinEntry, PinEntry } from '../../common/components/PinEntry';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const { busy, problem, presentPin, checkPresent, change } = useChangePin(() => {
    showToast({ title: t('notifications.kinds.pin_changed.title') });
    navigation.goBack();
  });
  return (
    <Screen title={t('pin.change')}>
      {change ? (
        <NewPinEntry {...{ busy, problem, presentPin }} onChosen={change} />
      ) : (
        <PinEntry
          title={t('pin.present.title')}
          text={t('pin.present.text')}
          {...{ busy, problem }}
          tryPin={checkPresent}
        />
      )}
    </Screen>
  );
}

export function BiometricsScreen({ navigation }: ScreenProps<'Biometrics'>) {
  const { t } = useTranslation();
  const { busy, problem, enableWithPin } = useBiometrics();
  return (
    <Screen title={t('biometrics.enable')}>
      <PinEntry
        title={t('pin.enter')}
        text={t('biometrics.warning')}
        {...{ busy, problem }}
        tryPin={(pin) => enableWithPin(pin, navigation.goBack)}
      />
    </Screen>
  );
}
