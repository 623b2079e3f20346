import { sumTax } from '~/entity/bill/core';
import type { BillLine } from '~/shared/api';
import {
  html,
  renderTable,
  type Html,
  type HtmlValue,
  type TableColumn,
} from '~/shared/document/core';
import { formatMoney } from '~/shared/lib';

import type { DocumentText } from './createDocumentText';
import type { PrintedBill } from './SaleDocument';

function renderCaptionedValue(value: HtmlValue, caption: HtmlValue): Html {
  return html`${value}${caption && html`<p class="caption">${caption}</p>`}`;
}

function createNumericColumn(
  label: string,
  renderCell: (line: BillLine) => HtmlValue
): TableColumn<BillLine> {
  return { label, renderCell, isNumeric: true };
}

/** The lines of a bill on A4 or A5. A column that no line needs is omitted. */
export function renderLineTable({ billType, lines }: PrintedBill, text: DocumentText): Html {
  const { t, translateBill, translateCommon, formatDate, formatQuantityWithUnit } = text;
  const isGst = billType === 'GST';
  return renderTable<BillLine>(
    [
      { label: '#', isNumeric: true, renderCell: (_line, index) => index + 1 },
      {
        label: t('product'),
        renderCell: (line) => renderCaptionedValue(html`<b>${line.name}</b>`, line.manufacturer),
      },
      lines.some((line) => line.hsn) && {
        label: 'HSN',
        renderCell: (line) => html`<span class="unbroken">${line.hsn}</span>`,
      },
      lines.some((line) => line.batchNumber || line.expiryDate) && {
        label: t('batch'),
        renderCell: ({ batchNumber, expiryDate }) =>
          renderCaptionedValue(
            batchNumber,
            expiryDate && html`<span class="unbroken">${formatDate(expiryDate)}</span>`
          ),
      },
      createNumericColumn(t('quantity'), (line) =>
        formatQuantityWithUnit(line.quantityMilli, line.unit)
      ),
      createNumericColumn(t('rate'), (line) =>
        renderCaptionedValue(
          formatMoney(line.ratePaise),
          line.isTaxInclusive && line.gstRate > 0 && t('withGst')
        )
      ),
      lines.some((line) => line.discountPaise > 0) &&
        createNumericColumn(translateBill('discount'), (line) => formatMoney(line.discountPaise)),
      isGst && createNumericColumn(t('taxable'), (line) => formatMoney(line.taxablePaise)),
      isGst &&
        createNumericColumn('GST', (line) =>
          renderCaptionedValue(formatMoney(sumTax(line)), `${line.gstRate}%`)
        ),
      createNumericColumn(
        translateCommon('amount'),
        (line) => html`<b>${formatMoney(line.amountPaise)}</b>`
      ),
    ],
    lines
  );
}
