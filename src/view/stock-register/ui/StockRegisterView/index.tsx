import { router } from 'expo-router';
import { useState } from 'react';

import { readStockRegister, reportMessages, ReportResult, useReportQuery } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { getMonthRange } from '~/shared/lib';
import { Button, ChipRow, DateRangeFilter, EmptyState, Screen, useToday } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { messages } from '../../locales';
import { createStockRegisterReport } from '../../model/createStockRegisterReport';
import { StockRegisterList } from '../StockRegisterList';

export function StockRegisterView() {
  const t = useTranslation(messages);
  const translateReport = useTranslation(reportMessages);
  const today = useToday();
  const [range, setRange] = useState(() => getMonthRange(today));
  const query = useReportQuery(['stockRegister', range], (store, options) =>
    readStockRegister(store, range, options)
  );
  const { data } = query;

  return (
    <Screen
      title={translateReport('stockRegister')}
      isScrollable={false}
      actions={
        <ShareReportButton
          createReport={data && ((language) => createStockRegisterReport(data, range, language))}
        />
      }
      toolbar={
        <ChipRow>
          <DateRangeFilter value={range} onChange={setRange} />
        </ChipRow>
      }>
      <ReportResult query={query}>
        {(rows) =>
          rows.length > 0 ? (
            <StockRegisterList rows={rows} />
          ) : (
            <EmptyState icon="albums-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
              <Button
                variant="secondary"
                label={t('openProducts')}
                onPress={() => router.dismissTo('/products')}
              />
            </EmptyState>
          )
        }
      </ReportResult>
    </Screen>
  );
}
