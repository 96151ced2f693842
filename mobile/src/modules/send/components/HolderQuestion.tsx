import { useTranslation } from 'react-i18next';
import type { RecipientSearch } from '../../../domain/recipients/useRecipient';
import { Question } from '../../../shared/components/Sheet';
import { Summary } from '../../../shared/components/Summary';

export function HolderQuestion({ cause, expected, recipient, ...answers }: NonNullable<RecipientSearch['doubt']>) {
  const { t } = useTranslation();
  const { name, institution } = recipient.lookup.payee;
  return (
    <Question
      title={t(`recipient.doubt.${cause}.title`)}
      text={t('recipient.doubt.text')}
      confirm={t('recipient.doubt.confirm')}
      {...answers}
    >
      <Summary
        facts={[
          [t(`recipient.doubt.${cause}.label`), expected],
          [t('recipient.doubt.holder'), name],
          [t('facts.institution'), institution],
        ]}
      />
    </Question>
  );
}
