import {
  AGE_BANDS,
  createReportTable,
  reportMessages,
  type CustomerDues,
  type Report,
  type ReportColumn,
} from '~/entity/report/core';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';
import { formatPhone, type CalendarDate } from '~/shared/lib';

import { messages } from '../locales';

/** `filterLabels` name the active filters, for the subtitle. */
export function createDuesReport(
  dues: readonly CustomerDues[],
  { today, filterLabels }: { today: CalendarDate; filterLabels: string[] },
  language: Language
): Report {
  const t = createTranslator(messages, language);
  const translateReport = createTranslator(reportMessages, language);
  const title = translateReport('dues');
  const columns: ReportColumn<CustomerDues>[] = [
    { header: translateReport('customer'), kind: 'text', getValue: (row) => row.customer.name },
    { header: translateReport('village'), kind: 'text', getValue: (row) => row.customer.village },
    {
      header: createTranslator(commonMessages, language)('mobileNumber'),
      kind: 'text',
      getValue: ({ customer }) => customer.phone && formatPhone(customer.phone),
    },
    { header: t('ageHeader'), kind: 'number', getValue: (row) => row.ageDays },
    ...AGE_BANDS.map((band): ReportColumn<CustomerDues> => ({
      header: t(band),
      kind: 'amount',
      getValue: (row) => row.paiseByBand[band] || null,
    })),
    { header: t('due'), kind: 'amount', getValue: (row) => row.duePaise },
  ];
  return {
    title,
    subtitle: [createFormatter(language).formatDate(today), ...filterLabels].join(' · '),
    fileName: `dues ${today}`,
    tables: [createReportTable(title, dues, columns)],
  };
}
