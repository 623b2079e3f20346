import {
  html,
  isRollPaper,
  renderLetterhead,
  renderParagraphs,
  type Html,
  type PrintableDocument,
} from '~/shared/document/core';

import type { DocumentText } from './createDocumentText';
import { getDocumentStyles } from './documentStyles';
import { formatAmountInWords } from './formatAmountInWords';
import type { PrintOptions } from './PrintOptions';
import { renderLineList } from './renderLineList';
import { renderLineTable } from './renderLineTable';
import { listSellerDetails, renderBuyer, renderInlineList, renderLicences } from './renderParties';
import { renderTaxTable, renderTotals } from './renderTotals';
import type { PrintedSale } from './PrintedSale';

function renderStamp(date: string, { t, translateBill, formatDate }: DocumentText): Html {
  return html`<div class="stamp">
    <p class="word">${translateBill('cancelled')}</p>
    <p>${t('cancelledOn', { date: formatDate(date) })}</p>
  </div>`;
}

function renderSupply({ buyer, seller }: PrintedSale, { t, formatState }: DocumentText): Html {
  const { stateCode } = buyer ?? seller;
  return html`<div class="supply">
    <p class="caption">${t('placeOfSupply')}</p>
    <p>${formatState(stateCode)} (${stateCode})</p>
    <p class="caption">${t('noReverseCharge')}</p>
  </div>`;
}

function renderSummary(sale: PrintedSale, text: DocumentText): Html {
  const words = formatAmountInWords(sale.totalPaise, text.language);
  return html`<div class="summary">
    <div class="notes">
      <div>
        <p class="caption">${text.t('amountInWords')}</p>
        <p><b>${text.t('wordsOnly', { words })}</b></p>
      </div>
      ${sale.billType === 'GST' && renderTaxTable(sale, text)} ${sale.paymentCode}
    </div>
    <div class="totals">${renderTotals(sale, text)}${sale.settlement}</div>
  </div>`;
}

function renderTerms(terms: string, { t }: DocumentText): Html {
  return html`<div class="terms caption">
    <b>${t('terms')}</b>${renderParagraphs(terms.split('\n'))}
  </div>`;
}

function renderSignatures(signatureDataUri: string | null, { t }: DocumentText): Html {
  return html`<div class="signatures caption">
    <div class="signature"><p>${t('customerSignature')}</p></div>
    <div class="signature">
      ${signatureDataUri && html`<img src="${signatureDataUri}" alt="" />`}
      <p>${t('sellerSignature')}</p>
    </div>
  </div>`;
}

export function layOutSaleDocument(
  sale: PrintedSale,
  options: PrintOptions,
  text: DocumentText
): PrintableDocument {
  const { paper, language, logoDataUri, signatureDataUri } = options;
  const { seller, title, englishTitle, number, notice, cancellationDate } = sale;
  const hasSupplyDetails = sale.billType === 'GST' || seller.isComposition;
  const header = renderLetterhead({
    shopName: seller.name,
    shopDetails: listSellerDetails(seller, text),
    logoDataUri,
    title,
    titleDetails: [
      title !== englishTitle && html`<span class="caption">${englishTitle}</span>`,
      renderInlineList([html`${text.t('number')} <b>${number}</b>`, text.formatDate(sale.date)]),
    ],
  });
  const body = html`
    ${cancellationDate && renderStamp(cancellationDate, text)}
    ${notice && html`<p class="notice">${notice}</p>`} ${renderLicences(seller, text)}
    <div class="parties">
      ${renderBuyer(sale.buyer, text)}${hasSupplyDetails && renderSupply(sale, text)}
    </div>
    ${isRollPaper(paper) ? renderLineList(sale, text) : html`<div class="line-table">${renderLineTable(sale, text)}</div>`}
    <div class="closing">
      ${renderSummary(sale, text)}
      <div class="document-end">
        ${seller.billTerms && renderTerms(seller.billTerms, text)}
        ${renderSignatures(signatureDataUri, text)}
      </div>
    </div>
  `;
  return { name: number, language, paper, header, body, styles: getDocumentStyles(paper) };
}
