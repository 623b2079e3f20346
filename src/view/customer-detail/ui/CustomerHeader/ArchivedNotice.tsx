import { customerMessages, isCustomerArchived, useRestoreCustomer } from '~/entity/customer';
import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Notice, useSingleFlight } from '~/shared/ui';

import { messages } from '../../locales';

export function ArchivedNotice({ customer }: { customer: CustomerRecord }) {
  const t = useTranslation(messages);
  const translateCustomer = useTranslation(customerMessages);
  const store = useShopStore();
  const [restoreCustomer] = useSingleFlight(useRestoreCustomer());
  if (!isCustomerArchived(store, customer)) return null;
  const action = store.isOwner && {
    actionLabel: translateCustomer('restore'),
    onPress: () => restoreCustomer(customer),
  };
  return <Notice tone="warning" icon="archive-outline" message={t('archived')} {...action} />;
}
