import { formatBalance, formatTimelineTitle, type TimelineItem } from '~/entity/ledger/core';
import type { BillBuyer, BillSeller } from '~/shared/api';
import {
  html,
  isRollPaper,
  renderLetterhead,
  renderTable,
  type Html,
  type PrintableDocument,
} from '~/shared/document/core';
import { formatMoney } from '~/shared/lib';

import type { Statement } from './buildStatement';
import { createDocumentText, type DocumentText } from './createDocumentText';
import { getDocumentStyles } from './documentStyles';
import type { PrintOptions } from './PrintOptions';
import { listSellerDetails, renderBuyer } from './renderParties';
import { renderPaymentCode } from './renderPaymentCode';

function renderFigures(statement: Statement, { t, language }: DocumentText): Html {
  const figures = [
    [t('openingBalance'), formatBalance(statement.openingPaise, language)],
    [t('debit'), formatMoney(statement.debitPaise)],
    [t('credit'), formatMoney(statement.creditPaise)],
    [t('closingBalance'), formatBalance(statement.closingPaise, language)],
  ];
  return html`<div class="figures">
    ${figures.map(
      ([label, value]) =>
        html`<div>
          <p class="caption">${label}</p>
          <b>${value}</b>
        </div>`
    )}
  </div>`;
}

function renderEntries(statement: Statement, text: DocumentText): Html {
  const { t, translateCommon, language, formatDate } = text;
  const createRow = (item: TimelineItem) => ({
    ...item,
    date: item.entry.date,
    title: formatTimelineTitle(item, language),
  });
  const openingRow = {
    date: statement.range.startDate,
    title: t('openingBalance'),
    changePaise: 0,
    balancePaise: statement.openingPaise,
  };
  return renderTable(
    [
      {
        label: translateCommon('date'),
        renderCell: (row) => html`<span class="unbroken">${formatDate(row.date)}</span>`,
      },
      { label: t('details'), renderCell: (row) => row.title, total: translateCommon('total') },
      {
        label: t('debit'),
        isNumeric: true,
        renderCell: (row) => row.changePaise > 0 && formatMoney(row.changePaise),
        total: formatMoney(statement.debitPaise),
      },
      {
        label: t('credit'),
        isNumeric: true,
        renderCell: (row) => row.changePaise < 0 && formatMoney(-row.changePaise),
        total: formatMoney(statement.creditPaise),
      },
      {
        label: t('balance'),
        isNumeric: true,
        renderCell: (row) => formatMoney(row.balancePaise),
        total: formatMoney(statement.closingPaise),
      },
    ],
    [openingRow, ...statement.items.map(createRow)]
  );
}

/** A roll is too narrow for the columns, so it is replaced by A4. */
export function createStatementDocument(
  statement: Statement,
  { seller, buyer }: { seller: BillSeller; buyer: BillBuyer },
  { language, logoDataUri, ...options }: PrintOptions
): PrintableDocument {
  const text = createDocumentText(language);
  const paper = isRollPaper(options.paper) ? 'a4' : options.paper;
  const { range, isCurrent, closingPaise } = statement;
  const header = renderLetterhead({
    shopName: seller.name,
    shopDetails: listSellerDetails(seller, text),
    logoDataUri,
    title: text.t('statement'),
    titleDetails: [`${text.formatDate(range.startDate)} – ${text.formatDate(range.endDate)}`],
  });
  const body = html`
    <div class="parties">${renderBuyer(buyer, text)}</div>
    ${renderFigures(statement, text)} ${renderEntries(statement, text)}
    ${isCurrent && html`<div class="closing">${renderPaymentCode(seller, { amountPaise: closingPaise }, text)}</div>`}
  `;
  const name = `${text.t('statement')} ${buyer.name}`;
  return { name, language, paper, header, body, styles: getDocumentStyles(paper) };
}
