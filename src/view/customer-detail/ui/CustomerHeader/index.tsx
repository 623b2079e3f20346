import { router } from 'expo-router';
import { View } from 'react-native';

import type { Ledger } from '~/entity/ledger';
import type { CustomerRecord } from '~/shared/api';
import { useTranslation } from '~/shared/i18n';
import { ActionTile } from '~/shared/ui';
import { ReminderButton, ReminderStatus } from '~/widget/reminder';

import { messages } from '../../locales';
import { BalanceCard } from '../BalanceCard';
import { ArchivedNotice } from './ArchivedNotice';
import { UnallocatedNotice } from './UnallocatedNotice';

export function CustomerHeader({ customer, ledger }: { customer: CustomerRecord; ledger: Ledger }) {
  const t = useTranslation(messages);
  return (
    <View className="gap-3 pt-1">
      <ArchivedNotice customer={customer} />
      <BalanceCard customer={customer} ledger={ledger} />
      <View className="gap-1.5">
        <View className="flex-row gap-2">
          <ReminderButton customerId={customer.id} />
          <ActionTile
            icon="document-text-outline"
            label={t('statement')}
            onPress={() => router.navigate(`/customers/${customer.id}/statement`)}
          />
          <ActionTile
            icon="bag-outline"
            label={t('purchases')}
            onPress={() => router.navigate(`/customers/${customer.id}/purchases`)}
          />
        </View>
        {ledger.outstandingPaise > 0 && <ReminderStatus customer={customer} />}
      </View>
      <UnallocatedNotice customerId={customer.id} ledger={ledger} />
    </View>
  );
}
