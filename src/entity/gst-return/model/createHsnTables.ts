import { createReportTable, mergeLines } from '~/entity/report/core';
import type { Unit } from '~/shared/api';
import { compareStrings, truncateText } from '~/shared/lib';

import { cessColumn, rateColumn, taxableColumn, type GstColumn } from './columns';
import type { GstLine } from './gstLines';
import type { GstTable } from './GstTable';

const MAX_DESCRIPTION_LENGTH = 30;

/** Unit quantity codes, spelled as in the template. */
const UQC_BY_UNIT: Record<Unit, string> = {
  bag: 'BAG-BAGS',
  bottle: 'BTL-BOTTLES',
  packet: 'PAC-PACKS',
  kg: 'KGS-KILOGRAMS',
  gram: 'GMS-GRAMMES',
  litre: 'LTR-LITRES',
  ml: 'MLT-MILILITRE',
  piece: 'PCS-PIECES',
  box: 'BOX-BOX',
  can: 'CAN-CANS',
  drum: 'DRM-DRUMS',
  quintal: 'QTL-QUINTAL',
  metre: 'MTR-METERS',
  other: 'OTH-OTHERS',
};

const columns: GstColumn[] = [
  { header: 'HSN', kind: 'text', getValue: (line) => line.hsn },
  {
    header: 'Description',
    kind: 'text',
    getValue: (line) => truncateText(line.name, MAX_DESCRIPTION_LENGTH),
  },
  { header: 'UQC', kind: 'text', getValue: (line) => UQC_BY_UNIT[line.unit] },
  { header: 'Total Quantity', kind: 'quantity', getValue: (line) => line.quantityMilli },
  { header: 'Total Value', kind: 'amount', getValue: (line) => line.amountPaise },
  rateColumn,
  taxableColumn,
  { header: 'Integrated Tax Amount', kind: 'amount', getValue: (line) => line.igstPaise },
  { header: 'Central Tax Amount', kind: 'amount', getValue: (line) => line.cgstPaise },
  { header: 'State/UT Tax Amount', kind: 'amount', getValue: (line) => line.sgstPaise },
  cessColumn,
];

function createHsnTable(name: GstTable['name'], lines: GstLine[]): GstTable {
  const rows = mergeLines(lines, (line) => `${line.hsn}/${line.unit}/${line.gstRate}`).sort(
    (left, right) => compareStrings(left.hsn ?? '', right.hsn ?? '') || left.gstRate - right.gstRate
  );
  return createReportTable(name, rows, columns);
}

/** Returns hsn(b2b) and hsn(b2c): a row for each HSN, unit and rate, net of returns. */
export function createHsnTables(lines: readonly GstLine[]): GstTable[] {
  const registeredLines = lines.filter(({ supplyKind }) => supplyKind === 'b2b');
  const unregisteredLines = lines.filter(({ supplyKind }) => supplyKind !== 'b2b');
  return [
    createHsnTable('hsn(b2b)', registeredLines),
    createHsnTable('hsn(b2c)', unregisteredLines),
  ];
}
