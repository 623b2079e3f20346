import { router, useLocalSearchParams } from 'expo-router';

import { useTranslation } from '~/shared/i18n';
import { useShopQuery } from '~/shared/storage';
import { Button, EmptyState, QueryResult, Screen, Skeleton } from '~/shared/ui';
import { BillActions } from '~/widget/bill-actions';

import { readBillPage } from '../../api/readBillPage';
import { messages } from '../../locales';
import { BillContent } from '../BillContent';
import { useScrollToCancellation } from '../useScrollToCancellation';

export function BillDetailView() {
  const t = useTranslation(messages);
  const { billId, date = '' } = useLocalSearchParams<{ billId: string; date?: string }>();
  const query = useShopQuery(['billPage', billId, date], (store) =>
    readBillPage(store, { id: billId, date })
  );
  const bill = query.data?.details.bill;
  const scrollRef = useScrollToCancellation(query.data?.details.isCancelled ?? false);

  return (
    <Screen
      title={bill?.number ?? t('title')}
      scrollRef={scrollRef}
      footer={bill && <BillActions bill={bill} />}>
      <QueryResult query={query} skeleton={<Skeleton hasCard />}>
        {(page) =>
          page ? (
            <BillContent page={page} />
          ) : (
            <EmptyState
              icon="receipt-outline"
              tone="secondary"
              title={t('notFoundTitle')}
              message={t('notFoundMessage')}>
              <Button label={t('allBills')} onPress={() => router.dismissTo('/bills')} />
            </EmptyState>
          )
        }
      </QueryResult>
    </Screen>
  );
}
