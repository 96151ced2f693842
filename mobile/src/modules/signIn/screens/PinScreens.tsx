import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../../domain/identity/useSignIn';
import { Button } from '../../../shared/components/Button';
import { NewPinEntry, PinEntry } from '../../common/components/PinEntry';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

export function NewPinScreen({ route }: ScreenProps<'NewPin'>) {
  const { t } = useTranslation();
  const { ticket, birthDate } = route.params.identity;
  const { setPin, busy, problem } = useSignIn();
  return (
    <Screen noBanner title={t('settings.security')}>
      <NewPinEntry {...{ busy, problem, birthDate }} onChosen={(pin) => setPin(ticket, pin)} />
    </Screen>
  );
}

export function SignInPinScreen({ navigation, route }: ScreenProps<'SignInPin'>) {
  const { t } = useTranslation();
  const { ticket } = route.params;
  const { tryPin, busy, problem } = useSignIn();
  return (
    <Screen noBanner title={t('welcome.signIn')}>
      <PinEntry
        title={t('pin.enter')}
        text={t('pin.existing')}
        {...{ busy, problem }}
        tryPin={(pin) => tryPin(ticket, pin)}
      >
        <Button
          kind="link"
          label={t('pin.forgot')}
          onPress={() => navigation.navigate('Identity', { ticket, recovery: true })}
        />
      </PinEntry>
    </Screen>
  );
}
