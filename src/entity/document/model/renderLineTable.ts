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
import { renderInlineList } from './renderParties';
import type { PrintedBill } from './PrintedSale';

function renderCaptioned(value: HtmlValue, caption: HtmlValue): Html {
  return html`${value}${caption && html`<p class="caption">${caption}</p>`}`;
}

function renderProduct({ name, manufacturer, hsn }: BillLine): Html {
  return renderCaptioned(
    html`<b>${name}</b>`,
    renderInlineList([manufacturer, hsn && `HSN ${hsn}`])
  );
}

function renderBatch({ batchNumber, expiryDate }: BillLine, { formatDate }: DocumentText): Html {
  const expiry = expiryDate && html`<span class="unbroken">${formatDate(expiryDate)}</span>`;
  return renderCaptioned(html`<p class="batch">${batchNumber}</p>`, expiry);
}

function createNumericColumn(
  label: string,
  getValue: (line: BillLine) => HtmlValue,
  getCaption?: (line: BillLine) => HtmlValue
): TableColumn<BillLine> {
  return {
    label,
    isNumeric: true,
    renderCell: (line) => renderCaptioned(getValue(line), getCaption?.(line)),
  };
}

/** The lines of a bill on A4 or A5. */
export function renderLineTable({ billType, lines }: PrintedBill, text: DocumentText): Html {
  const { t, translateCommon, formatQuantityWithUnit } = text;
  const isGst = billType === 'GST';
  const formatDiscount = ({ discountPaise }: BillLine) =>
    discountPaise > 0 && t('lineDiscount', { amount: formatMoney(discountPaise) });
  return renderTable<BillLine>(
    [
      { label: '#', isNumeric: true, renderCell: (_line, index) => index + 1 },
      { label: t('product'), renderCell: renderProduct },
      lines.some((line) => line.batchNumber || line.expiryDate) && {
        label: t('batch'),
        renderCell: (line) => renderBatch(line, text),
      },
      createNumericColumn(t('quantity'), (line) =>
        formatQuantityWithUnit(line.quantityMilli, line.unit)
      ),
      createNumericColumn(
        t('rate'),
        (line) => formatMoney(line.ratePaise),
        (line) => line.isTaxInclusive && line.gstRate > 0 && t('withGst')
      ),
      isGst &&
        createNumericColumn(t('taxable'), (line) => formatMoney(line.taxablePaise), formatDiscount),
      isGst &&
        createNumericColumn(
          'GST',
          (line) => formatMoney(sumTax(line)),
          (line) => `${line.gstRate}%`
        ),
      createNumericColumn(
        translateCommon('amount'),
        (line) => html`<b>${formatMoney(line.amountPaise)}</b>`,
        (line) => !isGst && formatDiscount(line)
      ),
    ],
    lines
  );
}
