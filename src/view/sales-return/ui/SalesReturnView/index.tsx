import { useLocalSearchParams } from 'expo-router';

import { readBill, type BillDetails } from '~/entity/bill';
import { hasReturnableLines } from '~/entity/sales-return';
import { commonMessages, useTranslation } from '~/shared/i18n';
import { useShopQuery } from '~/shared/storage';
import { Button, EmptyState, QueryResult, Screen, useGoBack } from '~/shared/ui';

import { messages } from '../../locales';
import { ReturnForm } from '../ReturnForm';

function getRefusalKey(details: BillDetails | null) {
  if (details === null) return 'notFound';
  return details.isCancelled ? 'cancelled' : 'fullyReturned';
}

export function SalesReturnView() {
  const t = useTranslation(messages);
  const translateCommon = useTranslation(commonMessages);
  const goBack = useGoBack();
  const { billId, date = '' } = useLocalSearchParams<{ billId: string; date?: string }>();
  const query = useShopQuery(['billForReturn', billId, date], (store) =>
    readBill(store, { id: billId, date })
  );
  if (query.data && hasReturnableLines(query.data)) return <ReturnForm details={query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryResult query={query}>
        {(details) => (
          <EmptyState icon="receipt-outline" tone="secondary" title={t(getRefusalKey(details))}>
            <Button variant="secondary" label={translateCommon('close')} onPress={goBack} />
          </EmptyState>
        )}
      </QueryResult>
    </Screen>
  );
}
