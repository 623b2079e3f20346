import { router } from 'expo-router';

import {
  CustomerFields,
  customerMessages,
  hasCustomerHistory,
  isCustomerArchived,
  removeCustomer,
  useCustomerForm,
} from '~/entity/customer';
import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import {
  Button,
  requestConfirmation,
  IconButton,
  Screen,
  useFormSubmit,
  useGoBack,
  useToast,
  useUnsavedChangesGuard,
} from '~/shared/ui';

import { messages } from '../../locales';

export function EditCustomerScreen({ customer }: { customer: CustomerRecord }) {
  const t = useTranslation(messages);
  const translateCustomer = useTranslation(customerMessages);
  const store = useShopStore();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const { form, saveForm } = useCustomerForm(customer);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = useFormSubmit(form, async (values) => {
    await saveForm(values);
    disableGuard();
    goBack();
  });

  async function confirmRemoval() {
    const action = hasCustomerHistory(store, customer.id) ? 'archive' : 'delete';
    const isConfirmed = await requestConfirmation({
      title: t(`${action}Title`, { name: customer.name }),
      message: t(`${action}Message`),
      confirmLabel: t(action),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeCustomer(store, customer.id);
    showSuccess(t(`${action}d`));
    disableGuard();
    router.dismissTo('/customers');
  }

  const removeButton = !isCustomerArchived(store, customer) && (
    <IconButton
      icon="trash-outline"
      color="danger"
      accessibilityLabel={t('remove')}
      onPress={confirmRemoval}
    />
  );

  return (
    <Screen
      title={t('editTitle')}
      actions={removeButton}
      footer={<Button label={translateCustomer('saveCustomer')} onPress={submitForm} />}>
      <CustomerFields control={form.control} customerId={customer.id} />
    </Screen>
  );
}
