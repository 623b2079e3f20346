import { router } from 'expo-router';

import { CustomerRow, listArchivedCustomers, useRestoreCustomer } from '~/entity/customer';
import { useTranslation } from '~/shared/i18n';
import { useShopStore, useShopValue } from '~/shared/storage';
import { EmptyState, IconButton, List, Notice, Screen } from '~/shared/ui';

import { messages } from '../../locales';

export function ArchivedCustomersView() {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  const customers = useShopValue(listArchivedCustomers);
  const restoreCustomer = useRestoreCustomer();

  if (customers.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="archive-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <List
        items={customers}
        getKey={(customer) => customer.id}
        header={<Notice message={t('explanation')} />}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => router.navigate(`/customers/${customer.id}`)}
            action={
              isOwner && (
                <IconButton
                  icon="arrow-undo-outline"
                  variant="tonal"
                  accessibilityLabel={t('restoreCustomer', { name: customer.name })}
                  onPress={() => restoreCustomer(customer)}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
