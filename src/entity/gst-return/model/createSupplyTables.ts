import { createReportTable, mergeLines } from '~/entity/report/core';

import {
  applicablePercentColumn,
  cessColumn,
  createConstantColumn,
  createDateColumn,
  createNumberColumn,
  createValueColumn,
  eCommerceColumn,
  placeOfSupplyColumn,
  rateColumn,
  recipientColumns,
  reverseChargeColumn,
  statedTaxableColumn,
  taxableColumn,
} from './columns';
import { getSupplyStateCode, type GstLine, type SupplyKind } from './gstLines';
import type { GstTable } from './GstTable';

const invoiceColumns = [
  createNumberColumn('Invoice Number'),
  createDateColumn('Invoice date'),
  createValueColumn('Invoice Value'),
  placeOfSupplyColumn,
];

const noteColumns = [
  createNumberColumn('Note Number'),
  createDateColumn('Note Date'),
  createConstantColumn('Note Type', 'C'),
  placeOfSupplyColumn,
];

const noteAmountColumns = [
  createValueColumn('Note Value'),
  applicablePercentColumn,
  rateColumn,
  statedTaxableColumn,
  cessColumn,
];

const rateColumns = [applicablePercentColumn, rateColumn, taxableColumn, cessColumn];

/** Returns b2b, b2cl, b2cs, cdnr and cdnur, which hold the lines that have a rate above 0%. */
export function createSupplyTables(allLines: readonly GstLine[]): GstTable[] {
  const lines = allLines.filter(({ gstRate }) => gstRate > 0);

  function listDocumentRows(supplyKind: SupplyKind, type: 'bill' | 'salesReturn'): GstLine[] {
    return mergeLines(
      lines.filter(
        (line) => line.supplyKind === supplyKind && line.saleDocument.record.type === type
      ),
      (line) => `${line.saleDocument.record.id}/${line.gstRate}`
    );
  }

  const stateRows = mergeLines(
    lines.filter(({ supplyKind }) => supplyKind === 'b2cs'),
    (line) => `${getSupplyStateCode(line.saleDocument.bill)}/${line.gstRate}`
  )
    .filter(({ taxablePaise }) => taxablePaise !== 0)
    .sort((left, right) => left.gstRate - right.gstRate);

  return [
    createReportTable('b2b', listDocumentRows('b2b', 'bill'), [
      ...recipientColumns,
      ...invoiceColumns,
      reverseChargeColumn,
      applicablePercentColumn,
      createConstantColumn('Invoice Type', 'Regular B2B'),
      eCommerceColumn,
      rateColumn,
      taxableColumn,
      cessColumn,
    ]),
    createReportTable('b2cl', listDocumentRows('b2cl', 'bill'), [
      ...invoiceColumns,
      ...rateColumns,
      eCommerceColumn,
    ]),
    createReportTable('b2cs', stateRows, [
      createConstantColumn('Type', 'OE'),
      placeOfSupplyColumn,
      ...rateColumns,
      eCommerceColumn,
    ]),
    createReportTable('cdnr', listDocumentRows('b2b', 'salesReturn'), [
      ...recipientColumns,
      ...noteColumns,
      reverseChargeColumn,
      createConstantColumn('Note Supply Type', 'Regular B2B'),
      ...noteAmountColumns,
    ]),
    createReportTable('cdnur', listDocumentRows('b2cl', 'salesReturn'), [
      createConstantColumn('UR Type', 'B2CL'),
      ...noteColumns,
      ...noteAmountColumns,
    ]),
  ];
}
