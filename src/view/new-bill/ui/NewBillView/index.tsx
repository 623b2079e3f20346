import { router, useLocalSearchParams } from 'expo-router';

import { billMessages, getBillPath } from '~/entity/bill';
import { useTranslation } from '~/shared/i18n';
import { ErrorState, Screen, Skeleton } from '~/shared/ui';
import { BillEditor, useOpenedEditor } from '~/widget/bill-editor';

type SearchParams = Partial<Record<'customerId' | 'copyBillId' | 'copyBillDate', string>>;

export function NewBillView() {
  const t = useTranslation(billMessages);
  const { customerId, copyBillId, copyBillDate } = useLocalSearchParams<SearchParams>();
  const billToCopy =
    copyBillId && copyBillDate ? { id: copyBillId, date: copyBillDate } : undefined;
  const query = useOpenedEditor({ customerId, billToCopy });

  if (query.data) {
    return (
      <BillEditor openedEditor={query.data} onSaved={(bill) => router.replace(getBillPath(bill))} />
    );
  }
  return (
    <Screen title={t('newBill')}>
      {query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <Skeleton hasCard />}
    </Screen>
  );
}
