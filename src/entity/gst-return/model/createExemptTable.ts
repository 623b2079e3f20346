import { createReportTable } from '~/entity/report/core';
import { groupItems, sumItems } from '~/shared/lib';

import type { GstLine } from './gstLines';
import type { GstTable } from './GstTable';

function formatDescription(isInterState: boolean, isRegistered: boolean): string {
  const region = isInterState ? 'Inter-State' : 'Intra-State';
  return `${region} supplies to ${isRegistered ? 'registered' : 'unregistered'} persons`;
}

const DESCRIPTIONS = [
  formatDescription(true, true),
  formatDescription(false, true),
  formatDescription(true, false),
  formatDescription(false, false),
];

/** Returns exemp: the lines at 0%, net of returns, always in four rows. */
export function createExemptTable(lines: readonly GstLine[]): GstTable {
  const linesByDescription = groupItems(
    lines.filter(({ gstRate }) => gstRate === 0),
    (line) => formatDescription(line.saleDocument.bill.isInterState, line.supplyKind === 'b2b')
  );
  return createReportTable('exemp', DESCRIPTIONS, [
    { header: 'Description', kind: 'text', getValue: (description) => description },
    { header: 'Nil Rated Supplies', kind: 'amount', getValue: () => 0 },
    {
      header: 'Exempted(other than nil rated/non GST supply)',
      kind: 'amount',
      getValue: (description) =>
        sumItems(linesByDescription.get(description) ?? [], (line) => line.taxablePaise),
    },
    { header: 'Non-GST Supplies', kind: 'amount', getValue: () => 0 },
  ]);
}
