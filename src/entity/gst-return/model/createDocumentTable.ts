import { createReportTable, type SaleDocument } from '~/entity/report/core';
import { listSeries } from './listSeries';
import type { GstTable } from './GstTable';

/** Returns docs. Both bill types share a series, so non-GST bills are counted too. */
export function createDocumentTable(documents: readonly SaleDocument[]): GstTable {
  return createReportTable('docs', listSeries(documents), [
    {
      header: 'Nature of Document',
      kind: 'text',
      getValue: ([first]) =>
        first?.record.type === 'bill' ? 'Invoices for outward supply' : 'Credit Note',
    },
    { header: 'Sr. No. From', kind: 'text', getValue: ([first]) => first?.record.number ?? null },
    {
      header: 'Sr. No. To',
      kind: 'text',
      getValue: (series) => series.at(-1)?.record.number ?? null,
    },
    { header: 'Total Number', kind: 'number', hasTotal: true, getValue: (series) => series.length },
    {
      header: 'Cancelled',
      kind: 'number',
      hasTotal: true,
      getValue: (series) => series.filter(({ isCancelled }) => isCancelled).length,
    },
  ]);
}
