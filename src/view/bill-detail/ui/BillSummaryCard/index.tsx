import { router } from 'expo-router';
import { View } from 'react-native';

import {
  billMessages,
  BillStatusBadge,
  BillSyncBadge,
  getBillTitle,
  type BillBalance,
} from '~/entity/bill';
import type { BillRecord } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Amount, Card, Notice, Text } from '~/shared/ui';

import { messages } from '../../locales';

export function BillSummaryCard({ bill, balance }: { bill: BillRecord; balance: BillBalance }) {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const { formatDate } = useFormatter();
  const syncState = useShopStore().outbox.getSyncState(bill);
  const isCancelled = balance.status === 'cancelled';

  return (
    <>
      <Card testID="bill-summary">
        <Text variant="caption" color="secondary">
          {translateBill(getBillTitle(bill))} · {formatDate(bill.date)}
        </Text>
        <Amount
          paise={bill.totalPaise}
          variant="display"
          color={isCancelled ? 'secondary' : 'foreground'}
          className={isCancelled ? 'line-through' : ''}
        />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1">
          <BillStatusBadge status={balance.status} />
          <View className="grow">
            {balance.status === 'partial' && (
              <Text variant="captionStrong" color="danger">
                {t('dueAmount', { amount: formatMoney(balance.duePaise) })}
              </Text>
            )}
          </View>
          <BillSyncBadge syncState={syncState} />
        </View>
      </Card>
      {syncState === 'failed' && (
        <Notice
          tone="danger"
          message={t('syncFailed')}
          actionLabel={t('seeReason')}
          onPress={() => router.navigate('/settings/sync')}
        />
      )}
    </>
  );
}
