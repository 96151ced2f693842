import type { Account } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../domain/accounts/useAccounts';
import { useBank } from '../../../domain/settings/useSettings';
import { Button } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { Notice } from '../../../shared/components/Notice';
import { unbrokenPhone } from '../../../shared/names';
import { useContactBank } from '../useContactBank';

/** Stands in for something that only the bank can make possible, and says how to reach the bank. */
export function AskTheBank({ about }: { about: 'record' | 'address' | 'closed' }) {
  const { t } = useTranslation();
  const contactBank = useContactBank();
  const { bank } = useBank();
  const call = bank && t('askTheBank.call', { phone: unbrokenPhone(bank.supportPhone) });
  return (
    <Hero
      alone
      icon="business-outline"
      tone="warning"
      title={t(`askTheBank.${about}.title`)}
      text={[t(`askTheBank.${about}.text`), call].join(' ').trim()}
    >
      <Button small {...contactBank} />
    </Hero>
  );
}

export function SupportNotice({ text }: { text: string }) {
  return <Notice tone="warning" text={text} action={useContactBank()} />;
}

/** Shows nothing to a customer whose record is complete. */
export function IncompleteRecordNotice() {
  const { t } = useTranslation();
  return useUser()?.recordIncomplete ? <SupportNotice text={t('errors.RECORD_INCOMPLETE')} /> : null;
}

/** Shows nothing for an open account. */
export function AccountStatusNotice({ status }: Pick<Account, 'status'>) {
  const { t } = useTranslation();
  return status === 'frozen' || status === 'closed' ? <SupportNotice text={t(`account.${status}.text`)} /> : null;
}
