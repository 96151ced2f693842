import { useTranslation } from 'react-i18next';
import { useAliasForm } from '../../../domain/settings/useAliases';
import { FormField } from '../../../shared/components/FormField';
import { Notice } from '../../../shared/components/Notice';
import { Segmented } from '../../../shared/components/Segmented';
import { AccountField } from '../../common/components/AccountPickers';
import { AliasField } from '../../common/components/AliasField';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { SubmitButton } from '../../common/components/Offline';
import { PinPrompt } from '../../common/components/PinPrompt';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

const TYPES = ['phone', 'email', 'custom'] as const;

export function NewAliasScreen({ navigation }: ScreenProps<'NewAlias'>) {
  const { t } = useTranslation();
  const { form, type, edited, checkValue, busy, problem, prompt, submit } = useAliasForm(
    (added) => navigation.replace('AliasCode', added),
    () => navigation.popTo('Aliases'),
  );
  const field = {
    control: form.control,
    name: 'value',
    label: t(`fields.${type}`),
    check: checkValue,
    onSubmitEditing: submit,
  } as const;

  return (
    <Screen
      title={t('aliases.add')}
      cover={prompt && <PinPrompt {...prompt} />}
      footer={<SubmitButton label={t('common.continue')} {...{ busy, problem }} onPress={submit} />}
    >
      <Segmented
        label={t('aliases.type')}
        options={TYPES}
        labelOf={(option) => t(`aliases.types.${option}`)}
        value={type}
        onChange={(option) => form.setValue('type', option)}
      />
      {type === 'phone' ? (
        <AliasField
          {...field}
          countryName="country"
          inputMode="tel"
          onSuggestion={(text) => form.setValue('value', text)}
        />
      ) : (
        <FormField
          {...field}
          icon={type === 'email' ? 'mail-outline' : 'at'}
          inputMode="email"
          autoCapitalize="none"
          hint={type === 'custom' ? t('aliases.customHint') : undefined}
        />
      )}
      <Notice text={t(`aliases.reach.${type}`)} />
      <AccountField control={form.control} name="accountId" title={t('facts.to')} />
      <LeaveGuard edited={edited} />
    </Screen>
  );
}
