import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  getPeriod,
  getSalesPath,
  PeriodPicker,
  readSalesReport,
  type Period,
} from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { TabScreen } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { messages } from '../../locales';
import { ReportLinks } from '../ReportLinks';
import { SalesCard } from '../SalesCard';

export function ReportsView() {
  const t = useTranslation(messages);
  const store = useShopStore();
  const [period, setPeriod] = useState(() => getPeriod('year', store.getToday()));

  function openPeriod(selectedPeriod: Period) {
    if (selectedPeriod.kind === 'day') router.navigate(getSalesPath(selectedPeriod));
    else setPeriod(selectedPeriod);
  }

  return (
    <TabScreen
      title={t('title')}
      actions={
        <ShareReportButton createReport={(language) => readSalesReport(store, period, language)} />
      }>
      <View>
        <PeriodPicker kinds={['day', 'month', 'year']} period={period} onChange={setPeriod} />
        <SalesCard period={period} onSelect={openPeriod} />
      </View>
      <ReportLinks />
    </TabScreen>
  );
}
