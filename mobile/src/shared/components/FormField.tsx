import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { Problem } from '../problem';
import { Field, type FieldProps } from './Field';

/** No further typing can mend these, so they show at once. The others wait until the user leaves the field. */
const SHOWN_AT_ONCE: Problem['errorCode'][] = [
  'AMOUNT_ABOVE_LIMIT',
  'DAILY_LIMIT_EXCEEDED',
  'RECOVERY_LIMIT_EXCEEDED',
  'INSUFFICIENT_FUNDS',
  'IBAN_CHECK_DIGITS',
  'IBAN_CHARACTERS',
  'REASON_TOO_LONG',
];

export interface Bound<Values extends FieldValues, Value = string> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

export interface FormFieldProps<Values extends FieldValues> extends Bound<Values>, FieldProps {
  check: (text: string) => Problem | null;
  /** Tidies the text as it is typed. */
  shape?: (text: string, before: string) => string;
}

/** `problem` is what the server said of this field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  check,
  shape,
  problem,
  ...props
}: FormFieldProps<Values>) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { isTouched },
    formState: { isSubmitted },
  } = useController({ control, name, rules: { validate: (text: string) => check(text) === null } });

  const found = check(value);
  const due = found && (isSubmitted || (isTouched && value !== '') || SHOWN_AT_ONCE.includes(found.errorCode));
  return (
    <Field
      autoCorrect={false}
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(shape ? shape(text, value) : text)}
      onBlur={onBlur}
      problem={due ? found : problem}
    />
  );
}

export const required = (text: string): Problem | null => (text.trim() ? null : { errorCode: 'REQUIRED' });
