import type { GstReturn } from '~/entity/gst-return/core';
import { createReportFileName, formatPeriod, type Period, type Report } from '~/entity/report/core';
import { createFormatter } from '~/shared/i18n/core';

/** Returns the tables that are exported: those with rows, and always the sales register. */
export function listFileTables({ tables, salesRegister }: GstReturn) {
  return [...tables.filter(({ rows }) => rows.length > 0), salesRegister];
}

/** In English, like the return. */
export function createGstReport(gstReturn: GstReturn, period: Period): Report {
  const isReturn = gstReturn.tables.length > 0;
  return {
    title: isReturn ? 'GSTR-1' : 'Sales register',
    subtitle: formatPeriod(period, createFormatter('en')),
    fileName: createReportFileName(isReturn ? 'GSTR-1' : 'sales', period),
    language: 'en',
    tables: listFileTables(gstReturn),
  };
}
