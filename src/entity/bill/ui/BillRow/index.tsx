import { router } from 'expo-router';
import { View } from 'react-native';

import { commonMessages, useFormatter, useTranslation } from '~/shared/i18n';
import { getCalendarDate } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Amount, ListRow, Text } from '~/shared/ui';

import { getBillBalance } from '../../api/getBillBalance';
import type { BillEntry } from '../../model/billStatus';
import { getBillPath } from '../../model/billPaths';
import { BillStatusBadge } from '../BillStatusBadge';
import { BillSyncBadge } from '../BillSyncBadge';
import { BuyerAvatar } from '../BuyerAvatar';

interface BillRowProps {
  entry: BillEntry;
  /** Set in a list with a header for each day: the row then omits the date. */
  isGroupedByDate?: boolean;
}

/** Opens the Bill view when pressed. */
export function BillRow({ entry, isGroupedByDate = false }: BillRowProps) {
  const t = useTranslation(commonMessages);
  const formatter = useFormatter();
  const store = useShopStore();
  const { bill, isCancelled } = entry;
  const syncState = store.outbox.getSyncState(bill);
  const today = store.getToday();
  // The time at which a back-dated bill was entered is not the time of its sale.
  const isTimeShown =
    getCalendarDate(bill.updatedAt) === bill.date && (isGroupedByDate || bill.date === today);
  const timeText = isTimeShown
    ? formatter.formatTime(bill.updatedAt)
    : formatter.formatRelativeDate(bill.date, today);

  return (
    <ListRow
      leading={<BuyerAvatar name={bill.buyer?.name} />}
      title={bill.buyer?.name ?? t('walkIn')}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" color="secondary">
            {bill.number} · {timeText}
          </Text>
          {syncState !== 'synced' && <BillSyncBadge syncState={syncState} />}
        </View>
      }
      value={
        <Amount
          paise={bill.totalPaise}
          variant="bodyStrong"
          color={isCancelled ? 'secondary' : 'foreground'}
          className={isCancelled ? 'line-through' : ''}
        />
      }
      valueCaption={<BillStatusBadge status={getBillBalance(store, entry).status} />}
      onPress={() => router.navigate(getBillPath(bill))}
    />
  );
}
