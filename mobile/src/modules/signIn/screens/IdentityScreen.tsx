import { parseDate } from '@kinkeli/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../../domain/identity/useSignIn';
import { useClearOnEdit } from '../../../domain/store/useClearOnEdit';
import { Button } from '../../../shared/components/Button';
import { FormField, required } from '../../../shared/components/FormField';
import { Hero } from '../../../shared/components/Hero';
import { Notice } from '../../../shared/components/Notice';
import { problemIn, type Problem } from '../../../shared/problem';
import { slashAsTyped } from '../../../shared/typing';
import { CodeProblem } from '../../common/components/CodeProblem';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

function adviceOn(problem: Problem | null) {
  if (problem?.errorCode === 'CODE_NOT_SENT') return 'recovery.notSent';
  if (problem?.retryAfter && problem.errorCode !== 'SERVICE_UNAVAILABLE') return 'identity.bankEndsWait';
  return problem?.triesLeft && problem.triesLeft <= 2 ? 'identity.lastTries' : undefined;
}

export function IdentityScreen({ navigation, route }: ScreenProps<'Identity'>) {
  const { t } = useTranslation();
  const { ticket, recovery } = route.params;
  const { identify, busy, problem, clear } = useSignIn();
  const form = useForm({ defaultValues: { customerNo: '', birthDate: '' } });
  useClearOnEdit(form, clear);

  const submit = () =>
    void form.handleSubmit((typed) =>
      identify({ ticket, ...typed }, recovery, ({ identity, challenge }) => {
        if (challenge) navigation.replace('RecoveryCode', { identity, challenge });
        else navigation.replace('NewPin', { identity });
      }),
    )();

  const advice = adviceOn(problem);
  const footer = (
    <>
      <CodeProblem problem={problem} advice={advice && t(advice)} />
      <Button label={t('common.continue')} busy={busy} onPress={submit} />
    </>
  );

  return (
    <Screen noBanner title={t(recovery ? 'recovery.header' : 'identity.header')} footer={footer}>
      <Hero icon="id-card-outline" title={t('identity.title')} text={t('identity.text')} />
      <FormField
        control={form.control}
        name="customerNo"
        label={t('identity.customerNo')}
        icon="person-outline"
        autoCapitalize="characters"
        maxLength={60}
        returnKeyType="next"
        check={required}
        onSubmitEditing={() => form.setFocus('birthDate')}
      />
      <FormField
        control={form.control}
        name="birthDate"
        label={t('identity.birthDate')}
        icon="calendar-outline"
        placeholder={t('identity.datePattern')}
        inputMode="numeric"
        shape={slashAsTyped}
        check={(text) => problemIn(parseDate(text))}
        onSubmitEditing={submit}
      />
      {recovery && <Notice text={t('recovery.consequences')} />}
    </Screen>
  );
}
