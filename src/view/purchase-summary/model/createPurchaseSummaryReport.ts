import { billMessages } from '~/entity/bill/core';
import { getCategoryName } from '~/entity/product/core';
import {
  createReportFileName,
  createReportTable,
  formatPeriod,
  reportMessages,
  type Period,
  type PurchaseSummary,
  type Report,
} from '~/entity/report/core';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';

import { messages } from '../locales';

export function createPurchaseSummaryReport(
  { customers, categories, roundOffPaise }: PurchaseSummary,
  period: Period,
  language: Language
): Report {
  const t = createTranslator(messages, language);
  const translateReport = createTranslator(reportMessages, language);
  const translateCommon = createTranslator(commonMessages, language);
  const walkInName = translateCommon('walkIn');
  const amountColumn = {
    header: translateCommon('amount'),
    kind: 'amount',
    getValue: (row: { amountPaise: number }) => row.amountPaise,
  } as const;

  const categoryRows = categories.map(({ category, amountPaise }) => ({
    name: getCategoryName(category, language),
    amountPaise,
  }));
  if (roundOffPaise !== 0) {
    const name = createTranslator(billMessages, language)('roundOff');
    categoryRows.push({ name, amountPaise: roundOffPaise });
  }

  const categoryTable = createReportTable(t('byCategory'), categoryRows, [
    { header: t('category'), kind: 'text', getValue: (row) => row.name },
    amountColumn,
  ]);
  const customerTable = createReportTable(t('byCustomer'), customers, [
    {
      header: translateReport('customer'),
      kind: 'text',
      getValue: (row) => row.customer?.name ?? walkInName,
    },
    {
      header: translateReport('village'),
      kind: 'text',
      getValue: (row) => row.customer?.village ?? null,
    },
    {
      header: translateReport('bills'),
      kind: 'number',
      hasTotal: true,
      getValue: (row) => row.billCount,
    },
    amountColumn,
  ]);
  return {
    title: t('title'),
    subtitle: formatPeriod(period, createFormatter(language)),
    fileName: createReportFileName('purchases', period),
    tables: [categoryTable, customerTable],
  };
}
