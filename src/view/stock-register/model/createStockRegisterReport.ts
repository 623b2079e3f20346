import {
  createReportFileName,
  createReportTable,
  reportMessages,
  STOCK_QUANTITY_FIELDS,
  type ProductStockRow,
  type Report,
  type ReportColumn,
  type StockQuantities,
} from '~/entity/report/core';
import type { ProductRecord } from '~/shared/api';
import { createFormatter, createTranslator, type Language } from '~/shared/i18n/core';
import type { DateRange } from '~/shared/lib';

import { messages } from '../locales';

type StockRow = StockQuantities & { product: ProductRecord; valuePaise: number | null };

export function createStockRegisterReport(
  products: readonly ProductStockRow[],
  range: DateRange,
  language: Language
): Report {
  const t = createTranslator(messages, language);
  const translateReport = createTranslator(reportMessages, language);
  const formatter = createFormatter(language);
  const nameColumn: ReportColumn<StockRow> = {
    header: translateReport('product'),
    kind: 'text',
    getValue: (row) => row.product.name,
  };
  const stockColumns: ReportColumn<StockRow>[] = [
    {
      header: translateReport('unit'),
      kind: 'text',
      getValue: (row) => formatter.formatUnit(row.product.unit),
    },
    ...STOCK_QUANTITY_FIELDS.map((field): ReportColumn<StockRow> => ({
      header: t(field),
      kind: 'quantity',
      getValue: (row) => row[field],
    })),
    { header: translateReport('valueAtCost'), kind: 'amount', getValue: (row) => row.valuePaise },
  ];
  const batchRows = products.flatMap(({ product, batches }) =>
    batches.map((row) => ({ ...row, product }))
  );

  return {
    title: translateReport('stockRegister'),
    subtitle: formatter.formatDateRange(range.startDate, range.endDate),
    fileName: createReportFileName('stock-register', range),
    tables: [
      createReportTable(t('byProduct'), products, [nameColumn, ...stockColumns]),
      createReportTable(t('byBatch'), batchRows, [
        nameColumn,
        {
          header: translateReport('batch'),
          kind: 'text',
          getValue: (row) => row.batch.batchNumber,
        },
        {
          header: translateReport('expiryDate'),
          kind: 'date',
          getValue: (row) => row.batch.expiryDate,
        },
        ...stockColumns,
      ]),
    ],
  };
}
