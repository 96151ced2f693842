import { formatPhone, type Country } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useContactPicker, type PickedContact } from '../../../domain/recipients/useContactPicker';
import { Button } from '../../../shared/components/Button';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { ChoiceSheet, Question } from '../../../shared/components/Sheet';

interface Props {
  country: Country;
  onPicked: (contact: PickedContact) => void;
  /** Puts a number in the alias field. */
  onNumber: (number: string) => void;
  /** The contact whose hash matched nobody at this bank. */
  missed: PickedContact | null;
  onMissClosed: () => void;
  busy?: boolean;
  disabled?: boolean;
}

export function ContactPicker({ country, onPicked, onNumber, missed, onMissClosed, busy, disabled }: Props) {
  const { t } = useTranslation();
  const { choice, obstacle, ...picker } = useContactPicker(country, { onPicked, onUnreadable: onNumber });

  return (
    <>
      <Button
        small
        kind="secondary"
        icon="people-outline"
        label={t('contacts.pick')}
        {...{ busy, disabled }}
        onPress={picker.open}
      />
      <ProblemNotice problem={picker.problem} />
      {obstacle && (
        <Notice
          tone="warning"
          text={t(`contacts.${obstacle}`)}
          action={obstacle === 'denied' ? { label: t('common.openSettings'), onPress: picker.openSettings } : undefined}
        />
      )}
      {choice && (
        <ChoiceSheet
          title={t('contacts.whichNumber')}
          choices={choice.numbers.map((number) => ({
            value: number,
            title: formatPhone(number),
            subtitle: choice.name,
          }))}
          onChoose={(number) => picker.choose(choice.name, number)}
          onClose={picker.closeChoice}
        />
      )}
      {missed && (
        <Question
          title={t('contacts.missTitle')}
          text={t('contacts.missText', { number: formatPhone(missed.number) })}
          confirm={t('contacts.useNumber')}
          onConfirm={() => onNumber(formatPhone(missed.number))}
          onClose={onMissClosed}
        />
      )}
    </>
  );
}
