import { parseReason, REASON_MAX_LENGTH, reasonLength } from '@kinkeli/core';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField, type Bound, type FormFieldProps } from '../../../shared/components/FormField';
import { Text } from '../../../shared/components/Text';
import { problemIn } from '../../../shared/problem';
import { groupAsTyped } from '../../../shared/typing';

export function AmountField<Values extends FieldValues>(props: Omit<FormFieldProps<Values>, 'label' | 'icon'>) {
  const { t } = useTranslation();
  return (
    <FormField
      {...props}
      large
      label={t('facts.amount')}
      icon={props.readOnly ? 'lock-closed-outline' : 'cash-outline'}
      placeholder="0"
      inputMode="numeric"
      shape={groupAsTyped}
      trailing={
        <Text variant="figure" tone="primary" style={styles.currency}>
          XOF
        </Text>
      }
    />
  );
}

export function ReasonField<Values extends FieldValues>(bound: Bound<Values>) {
  const { t } = useTranslation();
  const length = reasonLength(useWatch(bound));
  return (
    <FormField
      {...bound}
      label={t('facts.reason')}
      icon="chatbox-outline"
      placeholder={t('fields.optional')}
      autoCorrect
      check={(text) => problemIn(parseReason(text))}
      hint={length > 0 ? `${length} / ${REASON_MAX_LENGTH}` : undefined}
    />
  );
}

const styles = StyleSheet.create({ currency: { marginRight: 8 } });
