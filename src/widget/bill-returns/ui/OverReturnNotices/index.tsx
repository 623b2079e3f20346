import { router } from 'expo-router';

import { getBillPath } from '~/entity/bill';
import { listOverReturnedBills } from '~/entity/sales-return';
import { useTranslation } from '~/shared/i18n';
import { useShopStore, useShopValue } from '~/shared/storage';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';

/** Shows the owner each bill with more returned than sold, until that bill is cancelled. */
export function OverReturnNotices() {
  const t = useTranslation(messages);
  const { isOwner } = useShopStore();
  const bills = useShopValue(listOverReturnedBills);
  if (!isOwner) return null;
  return bills.map((bill) => (
    <Notice
      key={bill.id}
      tone="danger"
      message={t('overReturnSummary', { number: bill.number })}
      actionLabel={t('openBill')}
      onPress={() => router.navigate(getBillPath(bill))}
    />
  ));
}
