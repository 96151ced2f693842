import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** What the server said of a form, or is about to say, no longer holds once the form is edited. */
export function useClearOnEdit<Values extends FieldValues>(
  { subscribe, getValues }: UseFormReturn<Values>,
  clear: () => void,
) {
  useEffect(() => {
    // The form also calls back when it is submitted or a field is left.
    let last = JSON.stringify(getValues());
    function callback() {
      const values = JSON.stringify(getValues());
      if (values !== last) clear();
      last = values;
    }
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, getValues, clear]);
}
