import { ibanTakenFrom, isStartOfIban, latinDigits, parseIban } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import type { RecipientForms } from '../../../domain/recipients/useRecipientForms';
import { Button } from '../../../shared/components/Button';
import { FormField, required } from '../../../shared/components/FormField';
import { problemIn, type Problem } from '../../../shared/problem';

interface Props {
  forms: RecipientForms;
  problem: Problem | null;
  onNoIban: () => void;
}

export function IbanTab({ forms: { ibanForm, submit }, problem, onNoIban }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={ibanForm.control}
        name="iban"
        label={t('recipient.tabs.iban')}
        icon="business-outline"
        autoCapitalize="characters"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="next"
        shape={latinDigits}
        take={ibanTakenFrom}
        check={(text) => problemIn(parseIban(text))}
        unfinished={isStartOfIban}
        problem={problem}
        hint={t('recipient.ibanHint')}
        onSubmitEditing={() => ibanForm.setFocus('name')}
      />
      <Button kind="link" icon="wallet-outline" label={t('byNumber.noIban')} onPress={onNoIban} />
      <FormField
        control={ibanForm.control}
        name="name"
        label={t('recipient.name')}
        icon="person-outline"
        autoCapitalize="words"
        check={required}
        hint={t('recipient.nameHint')}
        onSubmitEditing={submit}
      />
    </>
  );
}
