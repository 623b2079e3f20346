import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { billMessages } from '~/entity/bill';
import { CustomerNotFound } from '~/entity/customer';
import { readPurchaseHistory, ReportResult, useReportQuery } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import type { DateRange } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Button, ChipRow, DateRangeFilter, EmptyState, Screen } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { messages } from '../../locales';
import { createPurchaseHistoryReport } from '../../model/createPurchaseHistoryReport';
import { PurchaseList } from '../PurchaseList';

export function PurchaseHistoryView() {
  const t = useTranslation(messages);
  const translateBill = useTranslation(billMessages);
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const customerName = useShopStore().catalogue.customer.get(customerId)?.name;
  const [range, setRange] = useState<DateRange | null>(null);
  const query = useReportQuery(['purchaseHistory', customerId, range], (store, options) =>
    readPurchaseHistory(store, customerId, range, options)
  );
  const { data } = query;

  if (customerName === undefined) return <CustomerNotFound />;

  const emptyState = range ? (
    <EmptyState icon="bag-outline" title={t('emptyTitle')} message={t('emptyRangeMessage')} />
  ) : (
    <EmptyState icon="bag-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button
        icon="add"
        label={translateBill('newBill')}
        onPress={() => router.navigate(`/bills/new?customerId=${customerId}`)}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        <ShareReportButton
          createReport={
            data &&
            ((language) => createPurchaseHistoryReport(data, { customerName, range }, language))
          }
        />
      }
      toolbar={
        <ChipRow>
          <DateRangeFilter value={range} onChange={setRange} onClear={() => setRange(null)} />
        </ChipRow>
      }>
      <ReportResult query={query}>
        {(history) =>
          history.documents.length > 0 ? (
            <PurchaseList history={history} customerName={customerName} />
          ) : (
            emptyState
          )
        }
      </ReportResult>
    </Screen>
  );
}
