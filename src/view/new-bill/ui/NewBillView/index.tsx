import { router, useLocalSearchParams, useNavigation } from 'expo-router';

import { billMessages, getBillPath, type BillKey } from '~/entity/bill';
import { useTranslation } from '~/shared/i18n';
import { ErrorState, Screen, Skeleton } from '~/shared/ui';
import { BillEditor, useOpenedEditor } from '~/widget/bill-editor';

type SearchParams = Partial<Record<'customerId' | 'copyBillId' | 'copyBillDate', string>>;

export function NewBillView() {
  const t = useTranslation(billMessages);
  const navigation = useNavigation();
  const { customerId, copyBillId, copyBillDate } = useLocalSearchParams<SearchParams>();
  const billToCopy =
    copyBillId && copyBillDate ? { id: copyBillId, date: copyBillDate } : undefined;
  const query = useOpenedEditor({ customerId, billToCopy });

  function openSavedBill(bill: BillKey) {
    // The user may have left during the save, and `replace` would then close another screen.
    if (navigation.isFocused()) router.replace(getBillPath(bill));
  }

  if (query.data) return <BillEditor openedEditor={query.data} onSaved={openSavedBill} />;
  return (
    <Screen title={t('newBill')}>
      {query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <Skeleton hasCard />}
    </Screen>
  );
}
