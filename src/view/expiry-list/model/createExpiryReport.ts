import { createReportTable, reportMessages, type Report } from '~/entity/report/core';
import { createFormatter, createTranslator, type Language } from '~/shared/i18n/core';
import type { CalendarDate } from '~/shared/lib';

import { messages } from '../locales';
import type { ExpiringBatch } from '../api/listExpiringBatches';

export function createExpiryReport(
  rows: readonly ExpiringBatch[],
  lastDate: CalendarDate,
  language: Language
): Report {
  const t = createTranslator(messages, language);
  const translateReport = createTranslator(reportMessages, language);
  const formatter = createFormatter(language);
  const title = translateReport('expiryList');
  const table = createReportTable(title, rows, [
    { header: translateReport('product'), kind: 'text', getValue: (row) => row.product.name },
    { header: t('manufacturer'), kind: 'text', getValue: (row) => row.product.manufacturer },
    { header: translateReport('batch'), kind: 'text', getValue: (row) => row.batch.batchNumber },
    { header: translateReport('expiryDate'), kind: 'date', getValue: (row) => row.expiryDate },
    { header: t('stock'), kind: 'quantity', getValue: (row) => row.stockMilli },
    {
      header: translateReport('unit'),
      kind: 'text',
      getValue: (row) => formatter.formatUnit(row.product.unit),
    },
    { header: translateReport('valueAtCost'), kind: 'amount', getValue: (row) => row.valuePaise },
  ]);
  const subtitle = t('summary', { date: formatter.formatDate(lastDate) });
  return { title, subtitle, fileName: `expiry ${lastDate}`, tables: [table] };
}
