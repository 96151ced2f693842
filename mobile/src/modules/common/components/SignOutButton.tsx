import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../../domain/settings/useSettings';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { Question } from '../../../shared/components/Sheet';

export function SignOutButton(look: Pick<ButtonProps, 'kind' | 'icon' | 'grow'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...look} label={t('settings.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <Question
          danger
          title={t('settings.signOutTitle')}
          text={t('settings.signOutText')}
          confirm={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
