import { parseContact, type Country } from '@kinkeli/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCountry, useUser } from '../../../domain/accounts/useAccounts';
import { earlierChallenge } from '../../../domain/identity/askForCode';
import { useAwaitedCode } from '../../../domain/identity/useAwaitedCode';
import { useSignIn } from '../../../domain/identity/useSignIn';
import { useLanguage } from '../../../domain/settings/useSettings';
import { useClearOnEdit } from '../../../domain/store/useClearOnEdit';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { unbrokenPhone } from '../../../shared/names';
import { problemIn } from '../../../shared/problem';
import { AliasField } from '../../common/components/AliasField';
import { CodeProblem } from '../../common/components/CodeProblem';
import { Page } from '../../common/components/Screen';
import { useAppNavigation } from '../../routes';

const PORTUGUESE_SPEAKING: Country = 'GW';

interface Props {
  recovery: boolean;
  header?: ReactNode;
  /** Goes above the field. */
  children: ReactNode;
}

/** The way back to a code's field after Back, a lost reply or a relaunch. */
function AwaitedCodeNotice({ recovery, asking }: { recovery: boolean; asking: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const awaited = useAwaitedCode(useIsFocused() && !asking);
  if (!awaited) return null;

  const { sentTo, identity } = awaited;
  const challenge = earlierChallenge(sentTo);
  const onPress = () =>
    identity
      ? navigation.navigate('RecoveryCode', { identity, challenge })
      : navigation.navigate('SignInCode', { contact: sentTo, challenge, recovery });
  const text = t('code.awaited', { contact: unbrokenPhone(sentTo) });
  return <Notice icon="chatbubble-ellipses-outline" text={text} action={{ label: t('code.enterIt'), onPress }} />;
}

/** Asks where to send the one-time code. The field takes either kind of contact: the switch only changes the keyboard. */
export function ContactStep({ recovery, header, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendCode, busy, problem, clear } = useSignIn();
  const [kind, setKind] = useState<'phone' | 'email'>('phone');
  const usualCountry = useCountry();
  const guessedCountry = useLanguage().language === 'pt' ? PORTUGUESE_SPEAKING : usualCountry;
  const form = useForm<{ contact: string; country: Country }>({
    defaultValues: { contact: '', country: useUser()?.country ?? guessedCountry },
  });
  useClearOnEdit(form, clear);

  const submit = () =>
    void form.handleSubmit(({ contact, country }) =>
      sendCode(contact, country, (sent) => navigation.navigate('SignInCode', { ...sent, recovery })),
    )();

  const footer = (
    <>
      <CodeProblem problem={problem} />
      <Button label={t('welcome.sendCode')} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Page header={header} footer={footer}>
      {children}
      <AwaitedCodeNotice recovery={recovery} asking={busy} />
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
