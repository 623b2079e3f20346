import { router, useLocalSearchParams } from 'expo-router';

import {
  CustomerFields,
  customerMessages,
  parseCustomerQuery,
  useCustomerForm,
} from '~/entity/customer';
import { useTranslation } from '~/shared/i18n';
import { Button, Screen, useFormSubmit, useUnsavedChangesGuard } from '~/shared/ui';

export function NewCustomerView() {
  const t = useTranslation(customerMessages);
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const { form, saveForm } = useCustomerForm(parseCustomerQuery(query));
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(form, async (values) => {
    const { id } = await saveForm(values);
    disableGuard();
    router.replace(`/customers/${id}`);
  });
  return (
    <Screen
      title={t('newCustomer')}
      footer={<Button label={t('saveCustomer')} onPress={submitForm} />}>
      <CustomerFields control={form.control} />
    </Screen>
  );
}
