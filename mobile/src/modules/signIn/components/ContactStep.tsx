import { parseContact, type Country } from '@kinkeli/core';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCountry } from '../../../domain/accounts/useAccounts';
import { useSignIn } from '../../../domain/identity/useSignIn';
import { useLanguage } from '../../../domain/settings/useSettings';
import { useClearOnEdit } from '../../../domain/store/useClearOnEdit';
import { Button } from '../../../shared/components/Button';
import { ProblemNotice } from '../../../shared/components/Notice';
import { problemIn } from '../../../shared/problem';
import { AliasField } from '../../common/components/AliasField';
import { Page } from '../../common/components/Screen';
import { useAppNavigation } from '../../routes';

const PORTUGUESE_SPEAKING: Country = 'GW';

interface Props {
  recovery: boolean;
  header?: ReactNode;
  /** Goes above the field. */
  children: ReactNode;
}

/** Asks where to send the one-time code. The field takes either kind of contact: the switch only changes the keyboard. */
export function ContactStep({ recovery, header, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendCode, busy, problem, clear } = useSignIn();
  const [kind, setKind] = useState<'phone' | 'email'>('phone');
  const usualCountry = useCountry();
  const form = useForm<{ contact: string; country: Country }>({
    defaultValues: { contact: '', country: useLanguage().language === 'pt' ? PORTUGUESE_SPEAKING : usualCountry },
  });
  useClearOnEdit(form, clear);

  const submit = () =>
    void form.handleSubmit(({ contact, country }) =>
      sendCode(contact, country, (sent) => navigation.navigate('SignInCode', { ...sent, recovery })),
    )();

  const footer = (
    <>
      <ProblemNotice problem={problem} />
      <Button label={t('welcome.sendCode')} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Page header={header} footer={footer}>
      {children}
      <AliasField
        // iOS does not change the keyboard of a field that has the focus.
        key={kind}
        control={form.control}
        name="contact"
        countryName="country"
        label={t(`fields.${kind}`)}
        inputMode={kind === 'phone' ? 'tel' : 'email'}
        autoComplete={kind === 'phone' ? 'tel' : 'email'}
        check={(text, country) => problemIn(parseContact(text, country))}
        onSuggestion={(text) => form.setValue('contact', text)}
        onSubmitEditing={submit}
      />
      <Button
        kind="link"
        label={t(kind === 'phone' ? 'welcome.useEmail' : 'welcome.usePhone')}
        onPress={() => setKind(kind === 'phone' ? 'email' : 'phone')}
      />
    </Page>
  );
}
