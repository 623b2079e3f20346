import { billMessages } from '~/entity/bill/core';
import {
  createReportTable,
  reportMessages,
  type DocumentLine,
  type PurchaseHistory,
  type Report,
  type ReportColumn,
} from '~/entity/report/core';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';
import { sumItems, type DateRange } from '~/shared/lib';

import { messages } from '../locales';

type PurchaseLine = Pick<DocumentLine, 'name' | 'amountPaise'> & Partial<DocumentLine>;

export function createPurchaseHistoryReport(
  { documents, products }: PurchaseHistory,
  { customerName, range }: { customerName: string; range: DateRange | null },
  language: Language
): Report {
  const t = createTranslator(messages, language);
  const translateReport = createTranslator(reportMessages, language);
  const translateCommon = createTranslator(commonMessages, language);
  const formatter = createFormatter(language);
  const roundOffName = createTranslator(billMessages, language)('roundOff');

  function appendRoundOff(lines: readonly PurchaseLine[], amountPaise: number) {
    return amountPaise === 0 ? lines : [...lines, { name: roundOffName, amountPaise }];
  }

  const lineColumns: ReportColumn<PurchaseLine>[] = [
    { header: translateReport('product'), kind: 'text', getValue: (line) => line.name },
    {
      header: translateCommon('quantity'),
      kind: 'quantity',
      getValue: (line) => line.quantityMilli ?? null,
    },
    {
      header: translateReport('unit'),
      kind: 'text',
      getValue: ({ unit }) => (unit ? formatter.formatUnit(unit) : null),
    },
    { header: translateCommon('amount'), kind: 'amount', getValue: (line) => line.amountPaise },
  ];
  const billRows = documents.flatMap(({ record, lines, roundOffPaise }) =>
    appendRoundOff(lines, roundOffPaise).map((line) => ({ ...line, record }))
  );
  const productRows = appendRoundOff(
    products,
    sumItems(documents, ({ roundOffPaise }) => roundOffPaise)
  );
  const period = range ? formatter.formatDateRange(range.startDate, range.endDate) : t('allDates');

  return {
    title: t('title'),
    subtitle: `${customerName} · ${period}`,
    fileName: `purchases ${customerName}`,
    tables: [
      createReportTable(t('byBill'), billRows, [
        { header: translateCommon('date'), kind: 'date', getValue: (row) => row.record.date },
        {
          header: translateReport('billNumber'),
          kind: 'text',
          getValue: (row) => row.record.number,
        },
        ...lineColumns,
      ]),
      createReportTable(t('byProduct'), productRows, lineColumns),
    ],
  };
}
