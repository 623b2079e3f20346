import { useState } from 'react';

import { getPeriod, PeriodStepper, readDaySummary, reportMessages } from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { useShopQuery } from '~/shared/storage';
import { QueryResult, Screen, Skeleton, useToday } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { createDaySummaryReport } from '../../model/createDaySummaryReport';
import { AccountPayments } from '../AccountPayments';
import { DaySummaryContent } from '../DaySummaryContent';

export function DaySummaryView() {
  const t = useTranslation(reportMessages);
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('day', today));
  const date = period.startDate;
  const query = useShopQuery(['daySummary', date], (store) => readDaySummary(store, date));
  const { data } = query;

  return (
    <Screen
      title={t('daySummary')}
      toolbar={<PeriodStepper period={period} onChange={setPeriod} />}
      actions={
        <ShareReportButton
          createReport={data && ((language) => createDaySummaryReport(data, date, language))}
        />
      }>
      <QueryResult query={query} skeleton={<Skeleton hasCard rowCount={3} />}>
        {(summary) => (
          <>
            <DaySummaryContent summary={summary} />
            <AccountPayments date={date} />
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
