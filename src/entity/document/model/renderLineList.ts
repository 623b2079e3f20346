import type { BillLine } from '~/shared/api';
import { html, type Html } from '~/shared/document/core';
import { formatMoney } from '~/shared/lib';

import type { DocumentText } from './createDocumentText';
import { renderAmountRow } from './renderAmountRow';
import { renderInlineList } from './renderParties';
import type { PrintedBill } from './PrintedSale';

function renderLine(line: BillLine, isGst: boolean, text: DocumentText): Html {
  const { t, translateBill, formatDate, formatQuantityWithUnit } = text;
  const { batchNumber, expiryDate, discountPaise, gstRate } = line;
  const details = renderInlineList([
    line.manufacturer,
    line.hsn && `HSN ${line.hsn}`,
    batchNumber && translateBill('batchNumber', { batchNumber }),
    expiryDate && translateBill('expiryDate', { date: formatDate(expiryDate) }),
    isGst && `GST ${gstRate}%`,
    discountPaise > 0 && t('lineDiscount', { amount: formatMoney(discountPaise) }),
  ]);
  const price = `${formatQuantityWithUnit(line.quantityMilli, line.unit)} × ${formatMoney(line.ratePaise)}`;
  const isTaxAdded = gstRate > 0 && !line.isTaxInclusive;
  return html`<div class="line">
    <p><b>${line.name}</b></p>
    <p class="caption">${details}</p>
    ${renderAmountRow(isTaxAdded ? `${price} + GST` : price, line.amountPaise)}
  </div>`;
}

/** The lines of a bill on a roll, which is too narrow for columns. */
export function renderLineList({ billType, lines }: PrintedBill, text: DocumentText): Html {
  return html`<div class="lines">
    ${lines.map((line) => renderLine(line, billType === 'GST', text))}
  </div>`;
}
