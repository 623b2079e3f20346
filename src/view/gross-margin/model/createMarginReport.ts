import {
  createReportFileName,
  createReportTable,
  getMarginPercent,
  reportMessages,
  type ProductSales,
  type Report,
} from '~/entity/report/core';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';
import type { DateRange } from '~/shared/lib';

import { messages } from '../locales';

export function createMarginReport(
  products: readonly ProductSales[],
  range: DateRange,
  language: Language
): Report {
  const t = createTranslator(messages, language);
  const translateReport = createTranslator(reportMessages, language);
  const formatter = createFormatter(language);
  const title = translateReport('margin');
  const table = createReportTable(title, products, [
    { header: translateReport('product'), kind: 'text', getValue: (row) => row.product.name },
    {
      header: createTranslator(commonMessages, language)('quantity'),
      kind: 'quantity',
      getValue: (row) => row.quantityMilli,
    },
    {
      header: translateReport('unit'),
      kind: 'text',
      getValue: (row) => formatter.formatUnit(row.product.unit),
    },
    { header: t('salesWithoutTax'), kind: 'amount', getValue: (row) => row.taxablePaise },
    { header: t('cost'), kind: 'amount', getValue: (row) => row.costPaise },
    { header: title, kind: 'amount', getValue: (row) => row.marginPaise },
    { header: t('percent'), kind: 'number', getValue: getMarginPercent },
  ]);
  return {
    title,
    subtitle: formatter.formatDateRange(range.startDate, range.endDate),
    fileName: createReportFileName('gross-margin', range),
    tables: [table],
  };
}
