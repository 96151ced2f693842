import { groupDigits, parseAmount } from '@kinkeli/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLimits } from '../../../domain/accounts/useAccounts';
import { withinBounds } from '../../../domain/payments/amountRules';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { valueOf } from '../../../shared/problem';
import { AmountField } from '../../common/components/MoneyFields';

interface Props {
  amount: number | undefined;
  onChange: (amount: number | undefined) => void;
  onClose: () => void;
}

export function FixedAmountSheet({ amount, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const check = withinBounds(useLimits());
  const { control, handleSubmit } = useForm({ defaultValues: { typed: amount ? groupDigits(amount) : '' } });

  function finish(francs?: number) {
    onChange(francs);
    onClose();
  }
  const submit = () => void handleSubmit(({ typed }) => finish(valueOf(parseAmount(typed))))();

  return (
    <Sheet title={t('myQr.fixedAmount')} onClose={onClose}>
      <AmountField
        control={control}
        name="typed"
        check={check}
        autoFocus
        hint={t('myQr.amountHint')}
        onSubmitEditing={submit}
      />
      <Button label={t('myQr.setAmount')} onPress={submit} />
      {amount !== undefined && <Button kind="link" label={t('myQr.clearAmount')} onPress={finish} />}
    </Sheet>
  );
}
