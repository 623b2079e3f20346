import { router } from 'expo-router';

import { listArchivedCustomers } from '~/entity/customer';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, EmptyState } from '~/shared/ui';

import { messages } from '../../locales';

export function NoCustomers() {
  const t = useTranslation(messages);
  const store = useShopStore();
  return (
    <EmptyState icon="people-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button
        icon="person-add-outline"
        label={t('add')}
        onPress={() => router.navigate('/customers/new')}
      />
      <Button
        variant="secondary"
        label={t('importContacts')}
        onPress={() => router.navigate('/customers/contacts')}
      />
      {store.isOwner && (
        <Button
          variant="text"
          label={t('importFile')}
          onPress={() => router.navigate('/import?kind=customers')}
        />
      )}
      {listArchivedCustomers(store).length > 0 && (
        <Button
          variant="text"
          label={t('archived')}
          onPress={() => router.navigate('/customers/archived')}
        />
      )}
    </EmptyState>
  );
}
