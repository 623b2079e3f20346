import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  getSales,
  PeriodStepper,
  readSalesReport,
  reportMessages,
  SalesLegend,
  SummaryCard,
} from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { formatMoney } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Divider, Screen, ValueRow } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { parsePeriodParameters } from '../../model/parsePeriodParameters';
import { DayDocuments } from '../DayDocuments';
import { SalesBreakdown } from '../SalesBreakdown';

export function SalesDetailView() {
  const t = useTranslation(reportMessages);
  const store = useShopStore();
  const parameters = useLocalSearchParams();
  const [period, setPeriod] = useState(() => parsePeriodParameters(parameters, store.getToday()));
  const sales = getSales(store, period);

  const header = (
    <View className="pb-2">
      <SummaryCard label={t('billCount', { count: sales.billCount })} paise={sales.netPaise}>
        <SalesLegend sales={sales} />
        {sales.returnsPaise !== 0 && (
          <>
            <Divider />
            <ValueRow label={t('returnsDeducted')} value={formatMoney(sales.returnsPaise)} />
          </>
        )}
      </SummaryCard>
    </View>
  );

  return (
    <Screen
      title={t('sales')}
      isScrollable={false}
      toolbar={<PeriodStepper period={period} onChange={setPeriod} />}
      actions={
        <ShareReportButton createReport={(language) => readSalesReport(store, period, language)} />
      }>
      {period.kind === 'day' ? (
        <DayDocuments date={period.startDate} header={header} />
      ) : (
        <SalesBreakdown period={period} header={header} />
      )}
    </Screen>
  );
}
