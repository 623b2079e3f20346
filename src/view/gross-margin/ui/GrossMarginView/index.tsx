import { useState } from 'react';

import {
  NoSales,
  readProductSales,
  reportMessages,
  ReportResult,
  useReportQuery,
} from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { getFinancialYearRange } from '~/shared/lib';
import { ChipRow, DateRangeFilter, Screen, useToday } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { createMarginReport } from '../../model/createMarginReport';
import { MarginList } from '../MarginList';

export function GrossMarginView() {
  const t = useTranslation(reportMessages);
  const today = useToday();
  const [range, setRange] = useState(() => getFinancialYearRange(today));
  const query = useReportQuery(['productSales', range], (store, options) =>
    readProductSales(store, range, options)
  );
  const { data } = query;

  return (
    <Screen
      title={t('margin')}
      isScrollable={false}
      actions={
        <ShareReportButton
          createReport={data && ((language) => createMarginReport(data, range, language))}
        />
      }
      toolbar={
        <ChipRow>
          <DateRangeFilter value={range} onChange={setRange} />
        </ChipRow>
      }>
      <ReportResult query={query}>
        {(products) => (products.length > 0 ? <MarginList products={products} /> : <NoSales />)}
      </ReportResult>
    </Screen>
  );
}
