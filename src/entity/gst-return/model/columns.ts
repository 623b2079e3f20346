import { negateAmount, type ReportColumn } from '~/entity/report/core';

import { formatPlaceOfSupply, type GstLine } from './gstLines';

// The columns that several tables share. Headers are those of the offline tool's template 2.1.

export type GstColumn = ReportColumn<GstLine>;

export function createConstantColumn(header: string, value: string | null): GstColumn {
  return { header, kind: 'text', getValue: () => value };
}

/** The return states a credit note's amounts as positive values. */
function getStatedAmount({ saleDocument }: GstLine, paise: number): number {
  return saleDocument.record.type === 'salesReturn' ? negateAmount(paise) : paise;
}

export function createNumberColumn(header: string): GstColumn {
  return { header, kind: 'text', getValue: (line) => line.saleDocument.record.number };
}

export function createDateColumn(header: string): GstColumn {
  return { header, kind: 'date', getValue: (line) => line.saleDocument.record.date };
}

/** Has no total, because the document's value is repeated in its row for each rate. */
export function createValueColumn(header: string): GstColumn {
  return {
    header,
    kind: 'amount',
    hasTotal: false,
    getValue: (line) => line.saleDocument.record.totalPaise,
  };
}

export const recipientColumns: GstColumn[] = [
  {
    header: 'GSTIN/UIN of Recipient',
    kind: 'text',
    getValue: (line) => line.saleDocument.bill.buyer?.gstin ?? null,
  },
  {
    header: 'Receiver Name',
    kind: 'text',
    getValue: (line) => line.saleDocument.bill.buyer?.name ?? null,
  },
];

export const placeOfSupplyColumn: GstColumn = {
  header: 'Place Of Supply',
  kind: 'text',
  getValue: (line) => formatPlaceOfSupply(line.saleDocument.bill),
};

export const rateColumn: GstColumn = {
  header: 'Rate',
  kind: 'number',
  getValue: (line) => line.gstRate,
};

export const taxableColumn: GstColumn = {
  header: 'Taxable Value',
  kind: 'amount',
  getValue: (line) => line.taxablePaise,
};

export const statedTaxableColumn: GstColumn = {
  ...taxableColumn,
  getValue: (line) => getStatedAmount(line, line.taxablePaise),
};

export const cessColumn: GstColumn = { header: 'Cess Amount', kind: 'amount', getValue: () => 0 };
export const reverseChargeColumn = createConstantColumn('Reverse Charge', 'N');
export const applicablePercentColumn = createConstantColumn('Applicable % of Tax Rate', null);
export const eCommerceColumn = createConstantColumn('E-Commerce GSTIN', null);
