import { ibanTakenFrom, issuesWallets, latinDigits, parseAccountNumber, phoneTakenFrom } from '@kinkeli/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClearOnEdit } from '../../../domain/store/useClearOnEdit';
import { Card } from '../../../shared/components/Card';
import { FormField } from '../../../shared/components/FormField';
import { Row } from '../../../shared/components/Row';
import { problemIn } from '../../../shared/problem';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { SubmitButton } from '../../common/components/Offline';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { iconOfInstitution } from '../institutionLook';
import { useSearch } from '../useSearch';

export function AccountNumberScreen({ route }: ScreenProps<'AccountNumber'>) {
  const { t } = useTranslation();
  const { institution, ...start } = route.params;
  const { code, name, country } = institution;
  const { search } = useSearch(start);
  const { busy, problem } = search.statusOf('number');
  const form = useForm({ defaultValues: { number: '' } });
  useClearOnEdit(form, search.clear);

  const kind = issuesWallets(code) ? 'wallet' : 'account';
  const submit = () => void form.handleSubmit(({ number }) => search.byNumber(code, number))();

  return (
    <Screen
      title={t('recipient.title')}
      footer={<SubmitButton label={t('common.continue')} busy={busy} onPress={submit} />}
    >
      <Card>
        <Row icon={iconOfInstitution(institution)} title={name} subtitle={t(`countries.${country}`)} />
      </Card>
      <FormField
        control={form.control}
        name="number"
        label={t(`byNumber.${kind}.label`)}
        icon="keypad-outline"
        autoFocus
        autoCapitalize="characters"
        shape={latinDigits}
        take={kind === 'wallet' ? phoneTakenFrom : ibanTakenFrom}
        check={(text) => problemIn(parseAccountNumber(text))}
        problem={problem}
        hint={t(`byNumber.${kind}.hint`)}
        onSubmitEditing={submit}
      />
      <LeaveGuard edited={form.formState.isDirty} />
    </Screen>
  );
}
