import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { Problem } from '../problem';
import { isPaste } from '../typing';
import { Field, type FieldProps } from './Field';
import { useShapedInput } from './useShapedInput';

/** No further typing can mend these, so they show at once. The others wait until the user leaves the field. */
const SHOWN_AT_ONCE: Problem['errorCode'][] = [
  'AMOUNT_ABOVE_LIMIT',
  'DAILY_LIMIT_EXCEEDED',
  'RECOVERY_LIMIT_EXCEEDED',
  'INSUFFICIENT_FUNDS',
  'IBAN_CHECK_DIGITS',
  'IBAN_CHARACTERS',
  'ALIAS_IS_IBAN',
  'PHONE_SEVERAL',
  'PHONE_OUTSIDE_ZONE',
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
  /** What counts of a text that was pasted, or that the user has finished typing. The field then shows only that. */
  take?: (text: string) => string;
  /** Whether more typing could mend the text, where its error code alone does not say. */
  unfinished?: (text: string) => boolean;
}

const asItIs = (text: string) => text;

/** `problem` is what the server said of this field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  check,
  shape = asItIs,
  take = asItIs,
  unfinished,
  problem,
  ...props
}: FormFieldProps<Values>) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { isTouched },
    formState: { isSubmitted },
  } = useController({ control, name, rules: { validate: (text: string) => check(text) === null } });

  const input = useShapedInput((typed) => shape(isPaste(typed, value) ? take(typed) : typed, value), onChange);

  function finish() {
    const taken = take(value);
    if (taken !== value) onChange(taken);
  }

  const found = check(value);
  const beyondMending = found && (unfinished ? !unfinished(value) : SHOWN_AT_ONCE.includes(found.errorCode));
  const due = found && (isSubmitted || (isTouched && value !== '') || beyondMending);
  return (
    <Field
      autoCorrect={false}
      {...props}
      ref={ref}
      value={value}
      {...input}
      onBlur={() => {
        finish();
        onBlur();
      }}
      onSubmitEditing={(event) => {
        finish();
        props.onSubmitEditing?.(event);
      }}
      problem={due ? found : problem}
    />
  );
}

export const required = (text: string): Problem | null => (text.trim() ? null : { errorCode: 'REQUIRED' });
