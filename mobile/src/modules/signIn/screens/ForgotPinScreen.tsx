import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../../domain/identity/useSignIn';
import { Hero } from '../../../shared/components/Hero';
import { useBackButton } from '../../../shared/components/useBackButton';
import { Header } from '../../common/components/Header';
import { ContactStep } from '../components/ContactStep';

export function ForgotPinScreen() {
  const { t } = useTranslation();
  const { cancelRecovery } = useSignIn();
  useBackButton(cancelRecovery, useIsFocused());
  return (
    <ContactStep recovery header={<Header title={t('recovery.header')} onBack={cancelRecovery} />}>
      <Hero icon="key-outline" title={t('recovery.title')} text={t('recovery.text')} />
    </ContactStep>
  );
}
