import { router } from 'expo-router';

import { CustomerFields, customerMessages, useCustomerForm } from '~/entity/customer';
import { useTranslation } from '~/shared/i18n';
import { Button, Screen, useFormSubmit, useUnsavedChangesGuard } from '~/shared/ui';

export function NewCustomerView() {
  const t = useTranslation(customerMessages);
  const { form, save } = useCustomerForm({});
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const submit = useFormSubmit(form, async (values) => {
    const { id } = await save(values);
    disableGuard();
    router.replace(`/customers/${id}`);
  });
  return (
    <Screen title={t('newCustomer')} footer={<Button label={t('saveCustomer')} onPress={submit} />}>
      <CustomerFields control={form.control} />
    </Screen>
  );
}
