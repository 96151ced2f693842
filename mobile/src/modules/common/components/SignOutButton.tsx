import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInDoubt } from '../../../domain/payments/slice';
import { useSignOut } from '../../../domain/settings/useSettings';
import { useAppSelector } from '../../../domain/store/hooks';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Question } from '../../../shared/components/Sheet';

export function SignOutButton(look: Pick<ButtonProps, 'kind' | 'icon' | 'grow'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const paymentInDoubt = useAppSelector(({ payments }) => Object.values(payments.byKey).some(isInDoubt));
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
        >
          {paymentInDoubt && <Notice tone="warning" text={t('signOut.paymentInDoubt')} />}
        </Question>
      )}
    </>
  );
}
