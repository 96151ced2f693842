import { maskIban } from '@kinkeli/core';
import type { Account } from '@kinkeli/core/api';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import type { Bound } from '../../../shared/components/FormField';
import { Section } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/Icon';
import { Choices, ChoiceSheet, type Choice } from '../../../shared/components/Sheet';
import { useBalances } from '../../../shared/components/useBalances';

const ACCOUNT_ICONS = { current: 'card-outline', savings: 'leaf-outline', wallet: 'wallet-outline' } as const;

export const iconOf = ({ type }: Account) => ACCOUNT_ICONS[type] ?? ACCOUNT_ICONS.current;

export function useAccountChoices(withBalance: boolean): Choice<string>[] {
  const { accounts, nameOf, statusOf } = useAccounts();
  const balances = useBalances();
  return accounts.map((account) => ({
    value: account.id,
    title: [nameOf(account), statusOf(account)].filter(Boolean).join(' · '),
    subtitle: withBalance
      ? `•••• ${account.iban.slice(-4)} · ${balances.format(account.availableBalance)}`
      : maskIban(account.iban),
    leading: <IconCircle name={iconOf(account)} />,
  }));
}

interface FieldProps<Values extends FieldValues> extends Bound<Values> {
  title: string;
  /** The id of an account to leave out. */
  except?: string;
}

export function AccountField<Values extends FieldValues>({ title, except, ...bound }: FieldProps<Values>) {
  const { value, onChange } = useController(bound).field;
  const { find } = useAccounts();
  const choices = useAccountChoices(true).filter(
    (choice) => choice.value !== except && find(choice.value)?.status !== 'closed',
  );
  return (
    <Section title={title}>
      <Choices title={title} choices={choices} value={value} onChoose={onChange} />
    </Section>
  );
}

/** `open` is undefined for a customer with one account. */
export function useAccountSheet(value: string | undefined, onChoose: (id: string) => void, withBalance = false) {
  const { t } = useTranslation();
  const choices = useAccountChoices(withBalance);
  const [shown, setShown] = useState(false);
  return {
    open: choices.length > 1 ? () => setShown(true) : undefined,
    sheet: shown && (
      <ChoiceSheet title={t('account.choose')} {...{ choices, value, onChoose }} onClose={() => setShown(false)} />
    ),
  };
}
