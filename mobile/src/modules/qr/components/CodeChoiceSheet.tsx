import { formatXof } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { addressIn, type Reading } from '../../../domain/qr/readCodes';
import { Avatar } from '../../../shared/components/Avatar';
import { IconCircle } from '../../../shared/components/Icon';
import { ChoiceSheet, type Choice } from '../../../shared/components/Sheet';
import { describeProblem } from '../../../shared/i18n/describe';
import { shortIdentifier } from '../../../shared/names';

interface Props {
  readings: Reading[];
  onChoose: (reading: Reading) => void;
  onClose: () => void;
}

/** A code that cannot be paid is listed too, since it may be the one that the user meant. */
export function CodeChoiceSheet({ readings, ...handlers }: Props) {
  const { t } = useTranslation();

  function choiceOf(value: Reading): Choice<Reading> {
    if ('problem' in value) {
      const leading = <IconCircle name="qr-code-outline" tone="muted" />;
      return { value, leading, title: t('scan.notPayable'), subtitle: describeProblem(t, value.problem) };
    }
    const { payee, lockedAmount } = value.recipient.lookup;
    const facts = [lockedAmount && formatXof(lockedAmount), payee.institution, shortIdentifier(addressIn(value.raw))];
    return {
      value,
      leading: <Avatar name={payee.name} />,
      title: payee.name,
      subtitle: facts.filter(Boolean).join('\n'),
    };
  }

  return <ChoiceSheet title={t('scan.whichCode')} choices={readings.map(choiceOf)} {...handlers} />;
}
