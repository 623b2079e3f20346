import { useState } from 'react';
import { View } from 'react-native';

import {
  getPeriod,
  NoSales,
  PeriodStepper,
  readPurchaseSummary,
  ReportResult,
  SummaryCard,
  useReportQuery,
  type PurchaseSummary,
} from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { Screen, SegmentedControl, useToday } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { messages } from '../../locales';
import { createPurchaseSummaryReport } from '../../model/createPurchaseSummaryReport';
import { CategoryPurchaseList } from '../CategoryPurchaseList';
import { CustomerPurchaseList } from '../CustomerPurchaseList';

const GROUPINGS = ['byCustomer', 'byCategory'] as const;

export function PurchaseSummaryView() {
  const t = useTranslation(messages);
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('year', today));
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byCustomer');
  const query = useReportQuery(['purchaseSummary', period], (store, options) =>
    readPurchaseSummary(store, period, options)
  );
  const { data } = query;

  function renderSummary(summary: PurchaseSummary) {
    if (summary.customers.length === 0) return <NoSales />;
    const header = <SummaryCard label={t('total')} paise={summary.totalPaise} />;
    return grouping === 'byCustomer' ? (
      <CustomerPurchaseList customers={summary.customers} header={header} />
    ) : (
      <CategoryPurchaseList summary={summary} header={header} />
    );
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        <ShareReportButton
          createReport={data && ((language) => createPurchaseSummaryReport(data, period, language))}
        />
      }
      toolbar={
        <View>
          <SegmentedControl
            accessibilityLabel={t('groupBy')}
            options={GROUPINGS.map((value) => ({ value, label: t(value) }))}
            value={grouping}
            onChange={setGrouping}
          />
          <PeriodStepper period={period} onChange={setPeriod} />
        </View>
      }>
      <ReportResult query={query}>{renderSummary}</ReportResult>
    </Screen>
  );
}
