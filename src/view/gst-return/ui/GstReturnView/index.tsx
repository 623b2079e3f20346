import { useState } from 'react';
import { View } from 'react-native';

import { readGstReturn } from '~/entity/gst-return/core';
import {
  NoSales,
  PeriodPicker,
  reportMessages,
  ReportResult,
  useReportQuery,
} from '~/entity/report';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Screen } from '~/shared/ui';
import { ShareReportButton } from '~/widget/report-share';

import { createGstReport } from '../../model/createGstReport';
import { getDefaultPeriod } from '../../api/getDefaultPeriod';
import { GstReturnContent } from '../GstReturnContent';
import { ShareCsvButton } from '../ShareCsvButton';

export function GstReturnView() {
  const t = useTranslation(reportMessages);
  const store = useShopStore();
  const [period, setPeriod] = useState(() => getDefaultPeriod(store));
  const query = useReportQuery(['gstReturn', period], (_store, options) =>
    readGstReturn(store, period, options)
  );
  const { data } = query;
  // An outdated return must be read again before it is sent.
  const isShareable = data && data.salesRegister.rows.length > 0 && !query.isOutdated;
  const report = isShareable ? createGstReport(data, period) : undefined;

  return (
    <Screen
      title={t('gstReturn')}
      actions={<ShareReportButton createReport={report && (() => report)} />}
      footer={
        data && report && <ShareCsvButton report={report} problemCount={data.problems.length} />
      }>
      <View className="-mb-3">
        <PeriodPicker kinds={['month', 'quarter']} period={period} onChange={setPeriod} />
      </View>
      <ReportResult query={query}>
        {(gstReturn) =>
          gstReturn.salesRegister.rows.length > 0 ? (
            <GstReturnContent gstReturn={gstReturn} />
          ) : (
            <NoSales />
          )
        }
      </ReportResult>
    </Screen>
  );
}
