import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** What the server said of a form no longer holds once the form is edited. */
export function useClearOnEdit<Values extends FieldValues>({ subscribe }: UseFormReturn<Values>, clear: () => void) {
  useEffect(() => subscribe({ formState: { values: true }, callback: clear }), [subscribe, clear]);
}
