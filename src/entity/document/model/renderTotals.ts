import { groupTaxByRate, type TaxGroup } from '~/entity/bill/core';
import { html, renderTable, type Html } from '~/shared/document/core';
import { formatMoney, sumItems } from '~/shared/lib';

import type { DocumentText } from './createDocumentText';
import { renderAmountRow } from './renderAmountRow';
import type { PrintedBill } from './PrintedSale';

const INTER_STATE_TAXES = [{ name: 'IGST', field: 'igstPaise', rateShare: 1 }] as const;
const INTRA_STATE_TAXES = [
  { name: 'CGST', field: 'cgstPaise', rateShare: 0.5 },
  { name: 'SGST', field: 'sgstPaise', rateShare: 0.5 },
] as const;

function listTaxes({ billType, isInterState }: PrintedBill) {
  if (billType === 'NON_GST') return [];
  return isInterState ? INTER_STATE_TAXES : INTRA_STATE_TAXES;
}

export function renderTaxTable(bill: PrintedBill, { t }: DocumentText): Html {
  const taxColumns = listTaxes(bill).map(({ name, field, rateShare }) => ({
    label: name,
    isNumeric: true,
    renderCell: (group: TaxGroup) =>
      html`<span class="caption">${group.gstRate * rateShare}%</span> ${formatMoney(group[field])}`,
  }));
  return renderTable<TaxGroup>(
    [
      {
        label: 'GST',
        renderCell: (group) => html`<span class="unbroken">${group.gstRate}%</span>`,
      },
      {
        label: t('taxable'),
        isNumeric: true,
        renderCell: (group) => formatMoney(group.taxablePaise),
      },
      ...taxColumns,
    ],
    groupTaxByRate(bill.lines)
  );
}

export function renderTotals(bill: PrintedBill, text: DocumentText): Html {
  const { t, translateBill, translateCommon } = text;
  const { billType, lines, roundOffPaise, totalPaise } = bill;
  const discountPaise = sumItems(lines, (line) => line.discountPaise);
  const taxablePaise = sumItems(lines, (line) => line.taxablePaise);
  return html`${[
    discountPaise > 0 && renderAmountRow(t('discountDeducted'), discountPaise, 'secondary'),
    renderAmountRow(billType === 'GST' ? translateBill('taxable') : t('subtotal'), taxablePaise),
    listTaxes(bill).map(({ name, field }) =>
      renderAmountRow(
        name,
        sumItems(lines, (line) => line[field])
      )
    ),
    roundOffPaise !== 0 && renderAmountRow(translateBill('roundOff'), roundOffPaise),
    renderAmountRow(translateCommon('total'), totalPaise, 'grand-total'),
  ]}`;
}
