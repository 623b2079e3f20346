import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { Button, Sheet, useFormSubmit } from '~/shared/ui';

import { messages } from '../../locales';
import { parseCustomerQuery } from '../../model/parseCustomerQuery';
import { CustomerFields } from '../CustomerFields';
import { useCustomerForm } from '../useCustomerForm';

interface NewCustomerSheetProps {
  /** The search text, which prefills the name or the phone number. */
  query: string;
  onSaved: (customer: CustomerRecord) => void;
  onClose: () => void;
}

export function NewCustomerSheet({ query, onSaved, onClose }: NewCustomerSheetProps) {
  const t = useTranslation(messages);
  const { form, saveForm } = useCustomerForm(parseCustomerQuery(query));
  const submitForm = useFormSubmit(form, async (values) => onSaved(await saveForm(values)));
  return (
    <Sheet
      isOpen
      isDirty={form.formState.isDirty}
      onClose={onClose}
      title={t('newCustomer')}
      footer={<Button label={t('saveCustomer')} onPress={submitForm} />}>
      <CustomerFields control={form.control} />
    </Sheet>
  );
}
