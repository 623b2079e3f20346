import { getMemberName } from '~/entity/member/core';
import {
  createReportTable,
  reportMessages,
  type DaySummary,
  type MemberTotals,
  type Report,
  type ReportColumn,
} from '~/entity/report/core';
import { createFormatter, createTranslator, type Language } from '~/shared/i18n/core';
import type { CalendarDate } from '~/shared/lib';

import { messages } from '../locales';
import { COUNTER_FIELDS } from './counterFields';

export function createDaySummaryReport(
  { members }: DaySummary,
  date: CalendarDate,
  language: Language
): Report {
  const t = createTranslator(messages, language);
  const translateReport = createTranslator(reportMessages, language);
  const title = translateReport('daySummary');
  const amountColumns = [...COUNTER_FIELDS, 'drawerPaise' as const].map(
    (field): ReportColumn<MemberTotals> => ({
      header: t(field),
      kind: 'amount',
      getValue: (row) => row[field],
    })
  );
  const table = createReportTable(title, members, [
    {
      header: t('member'),
      kind: 'text',
      getValue: (row) => getMemberName(row.member, language),
    },
    {
      header: translateReport('bills'),
      kind: 'number',
      hasTotal: true,
      getValue: (row) => row.billCount,
    },
    ...amountColumns,
  ]);
  const subtitle = createFormatter(language).formatDate(date);
  return { title, subtitle, fileName: `day-summary ${date}`, tables: [table] };
}
