import type { BillType } from '~/shared/api';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';
import type { ShopStore } from '~/shared/storage/core';

import { reportMessages } from '../locales';
import { formatPeriod } from '../model/formatPeriod';
import type { Period } from '../model/period';
import {
  createReportFileName,
  createReportTable,
  type Report,
  type ReportTable,
} from '../model/Report';
import type { SaleDocument } from '../model/SaleDocument';
import type { Sales } from '../model/Sales';
import { listSalesBreakdown } from './listSalesBreakdown';
import { readSaleDocuments } from './readSaleDocuments';

function createDayTable(documents: SaleDocument[], language: Language): ReportTable {
  const t = createTranslator(reportMessages, language);
  const walkInName = createTranslator(commonMessages, language)('walkIn');
  const getTypeAmount = ({ bill, totalPaise }: SaleDocument, billType: BillType) =>
    bill.billType === billType ? totalPaise : null;
  const activeDocuments = documents.filter(({ isCancelled }) => !isCancelled);
  return createReportTable(t('sales'), activeDocuments, [
    { header: t('billNumber'), kind: 'text', getValue: ({ record }) => record.number },
    { header: t('customer'), kind: 'text', getValue: ({ bill }) => bill.buyer?.name ?? walkInName },
    { header: t('gst'), kind: 'amount', getValue: (row) => getTypeAmount(row, 'GST') },
    { header: t('nonGst'), kind: 'amount', getValue: (row) => getTypeAmount(row, 'NON_GST') },
    { header: t('netSales'), kind: 'amount', getValue: (row) => row.totalPaise },
  ]);
}

function createBreakdownTable(rows: Sales[], language: Language): ReportTable {
  const t = createTranslator(reportMessages, language);
  const formatter = createFormatter(language);
  return createReportTable(t('sales'), rows, [
    { header: t('period'), kind: 'text', getValue: (row) => formatPeriod(row.period, formatter) },
    { header: t('bills'), kind: 'number', hasTotal: true, getValue: (row) => row.billCount },
    { header: t('gst'), kind: 'amount', getValue: (row) => row.gstPaise },
    { header: t('nonGst'), kind: 'amount', getValue: (row) => row.nonGstPaise },
    { header: t('netSales'), kind: 'amount', getValue: (row) => row.netPaise },
    { header: t('returnsDeducted'), kind: 'amount', getValue: (row) => row.returnsPaise },
  ]);
}

/** Lists a year by month, a month by day, and a day by bill. */
export async function readSalesReport(
  store: ShopStore,
  period: Period,
  language: Language
): Promise<Report> {
  const table =
    period.kind === 'day'
      ? createDayTable(await readSaleDocuments(store, [period.startDate]), language)
      : createBreakdownTable(listSalesBreakdown(store, period), language);
  return {
    title: table.name,
    subtitle: formatPeriod(period, createFormatter(language)),
    fileName: createReportFileName('sales', period),
    tables: [table],
  };
}
