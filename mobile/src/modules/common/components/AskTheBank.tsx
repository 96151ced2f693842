import { formatPhone } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../domain/accounts/useAccounts';
import { useBank } from '../../../domain/settings/useSettings';
import { Button } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { Notice } from '../../../shared/components/Notice';
import { useAppNavigation } from '../../routes';

/** Stands in for something that only the bank can make possible, and says how to reach the bank. */
export function AskTheBank({ about }: { about: 'record' | 'address' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bank } = useBank();
  const call = bank && t('askTheBank.call', { phone: formatPhone(bank.supportPhone).replaceAll(' ', '\u00a0') });
  return (
    <Hero
      alone
      icon="business-outline"
      tone="warning"
      title={t(`askTheBank.${about}.title`)}
      text={[t(`askTheBank.${about}.text`), call].join(' ').trim()}
    >
      <Button small label={t('support.contact')} onPress={() => navigation.navigate('Support')} />
    </Hero>
  );
}

/** Shows nothing to a customer whose record is complete. */
export function IncompleteRecordNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = { label: t('support.contact'), onPress: () => navigation.navigate('Support') };
  return useUser()?.recordIncomplete ? (
    <Notice tone="warning" text={t('errors.RECORD_INCOMPLETE')} action={action} />
  ) : null;
}
