import { formatIban, formatPhone } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useAccounts, useSavedAliases, useUser } from '../../../domain/accounts/useAccounts';
import { useAppSelector, useServices } from '../../../domain/store/hooks';
import { useTask } from '../../../domain/store/useTask';
import { shareText } from '../../../services/shareText';
import { Button } from '../../../shared/components/Button';
import { Group, Section } from '../../../shared/components/Card';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { Summary } from '../../../shared/components/Summary';
import { showToast } from '../../../shared/components/Toasts';
import { iconOf } from '../../common/components/AccountPickers';
import { AccountStatusNotice } from '../../common/components/AskTheBank';
import { Screen } from '../../common/components/Screen';
import { useCopyable } from '../../common/useCopyable';
import type { ScreenProps } from '../../routes';

/** All that a payer may need. It comes from the cache, so it is there offline. */
export function AccountDetailsScreen({ navigation }: ScreenProps<'AccountDetails'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { selected: account, nameOf } = useAccounts();
  const user = useUser();
  const bank = useAppSelector((state) => state.accounts.bank?.name);
  const aliases = useSavedAliases();
  const copyable = useCopyable();
  const { run, problem } = useTask();
  if (!account) return null;

  const particulars = [
    copyable(t('details.holder'), user?.name),
    copyable('IBAN', formatIban(account.iban), account.iban),
  ];
  const shortcuts = aliases
    .filter(({ accountId, status }) => accountId === account.id && status === 'active')
    .map(({ type, value }) => copyable(t(`details.${type}`), formatPhone(value), value));
  if (account.paymentAddress) shortcuts.push(copyable(t('myQr.address'), account.paymentAddress));

  function share() {
    const lines = [...particulars, ...shortcuts].map(([label, value]) => t('details.line', { label, value }));
    run(() => shareText(device, [bank, ...lines].join('\n'), () => showToast({ title: t('common.copied') })));
  }

  return (
    <Screen
      title={t('details.title')}
      footer={
        account.status !== 'closed' && (
          <>
            <ProblemNotice problem={problem} />
            <Button icon="share-outline" label={t('common.share')} onPress={share} />
          </>
        )
      }
    >
      <AccountStatusNotice status={account.status} />
      <Summary facts={particulars}>
        <Row icon={iconOf(account)} title={nameOf(account)} subtitle={bank} />
      </Summary>
      {shortcuts.length > 0 && (
        <Section title={t('details.instant')}>
          <Summary facts={shortcuts} />
        </Section>
      )}
      <Group>
        <Row icon="at" title={t('aliases.title')} onPress={() => navigation.navigate('Aliases')} />
      </Group>
    </Screen>
  );
}
