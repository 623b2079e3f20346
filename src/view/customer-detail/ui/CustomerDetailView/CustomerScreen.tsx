import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { billMessages } from '~/entity/bill';
import { isCustomerArchived } from '~/entity/customer';
import { useAccount } from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Button, IconButton, QueryResult, Screen, Skeleton } from '~/shared/ui';
import { QuickPaySheet } from '~/widget/quick-pay';

import { messages } from '../../locales';
import { Timeline } from '../Timeline';

export function CustomerScreen({ customer }: { customer: CustomerRecord }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const store = useShopStore();
  const accountQuery = useAccount(customer.id);
  const [isQuickPayOpen, setIsQuickPayOpen] = useState(false);

  const editButton = store.isOwner && (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('edit')}
      onPress={() => router.navigate(`/customers/${customer.id}/edit`)}
    />
  );
  const footer = (
    <View className="flex-row gap-3">
      {!isCustomerArchived(store, customer) && (
        <Button
          variant="secondary"
          className="flex-1"
          label={translateBill('newBill')}
          onPress={() => router.navigate(`/bills/new?customerId=${customer.id}`)}
        />
      )}
      <Button className="flex-1" label={t('quickPay')} onPress={() => setIsQuickPayOpen(true)} />
    </View>
  );

  return (
    <Screen title={customer.name} isScrollable={false} actions={editButton} footer={footer}>
      <QueryResult query={accountQuery} skeleton={<Skeleton hasCard />}>
        {(account) => <Timeline customer={customer} account={account} />}
      </QueryResult>
      <QuickPaySheet
        customerId={customer.id}
        isOpen={isQuickPayOpen}
        onClose={() => setIsQuickPayOpen(false)}
      />
    </Screen>
  );
}
