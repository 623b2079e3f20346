import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { commonMessages, useTranslation } from '~/shared/i18n';

import { useSingleFlight } from '../hooks/useSingleFlight';

/** Returns a single-flight submit function. If `saveValues` rejects, it shows a toast. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => unknown
): () => Promise<void> {
  const t = useTranslation(commonMessages);
  const [submitForm] = useSingleFlight(
    () => form.handleSubmit((values) => saveValues(values))(),
    t('saveFailed')
  );
  return submitForm;
}
