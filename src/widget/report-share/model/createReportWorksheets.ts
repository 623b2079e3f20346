import type { Report } from '~/entity/report/core';
import { commonMessages, createTranslator } from '~/shared/i18n/core';
import type { Worksheet } from '~/shared/spreadsheet';

import { messages } from '../locales';
import { formatCreationTime, type ReportContext } from './ReportContext';

/** Returns a sheet for each table, with its header in row 1, then one that names the report. */
export function createReportWorksheets(report: Report, context: ReportContext): Worksheet[] {
  const totalLabel = createTranslator(commonMessages, context.language)('total');
  const tableSheets = report.tables.map(({ name, columns, rows, totals }) => ({
    name,
    columns,
    rows: totals ? [...rows, [totalLabel, ...totals.slice(1)]] : rows,
  }));
  const aboutSheet: Worksheet = {
    name: createTranslator(messages, context.language)('about'),
    columns: [{ header: report.title, kind: 'text' }],
    rows: [[context.shop.name], [report.subtitle], [formatCreationTime(context)]],
  };
  return [...tableSheets, aboutSheet];
}
