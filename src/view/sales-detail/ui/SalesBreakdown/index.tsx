import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  formatPeriod,
  getSalesPath,
  hasSales,
  listSalesBreakdown,
  NoSales,
  reportMessages,
  type Period,
} from '~/entity/report';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { List, ListRow } from '~/shared/ui';

interface SalesBreakdownProps {
  period: Period;
  header: ReactElement;
}

/** The months of a year or the days of a month, newest first. */
export function SalesBreakdown({ period, header }: SalesBreakdownProps) {
  const t = useTranslation(reportMessages);
  const formatter = useFormatter();
  const rows = listSalesBreakdown(useShopStore(), period).filter(hasSales).reverse();
  return (
    <List
      header={header}
      empty={<NoSales />}
      items={rows}
      getKey={(sales) => sales.period.startDate}
      renderItem={(sales) => (
        <ListRow
          hasChevron
          title={formatPeriod(sales.period, formatter)}
          subtitle={t('billCount', { count: sales.billCount })}
          value={formatMoney(sales.netPaise)}
          valueCaption={`${t('gst')} ${formatMoney(sales.gstPaise)}`}
          onPress={() => router.navigate(getSalesPath(sales.period))}
        />
      )}
    />
  );
}
