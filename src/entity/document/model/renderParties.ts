import { LICENCE_FIELDS } from '~/entity/shop/core';
import type { BillBuyer, BillSeller } from '~/shared/api';
import { html, renderParagraphs, type Html } from '~/shared/document/core';
import { formatPhone } from '~/shared/lib';

import type { DocumentText } from './createDocumentText';

/** Renders the non-empty `values` on one line, which wraps between them where possible. */
export function renderInlineList(values: readonly (Html | string | null | false)[]): Html | null {
  const items = values.filter(Boolean).map((value) => html`<span>${value}</span> `);
  return items.length > 0 ? html`<span class="inline-list">${items}</span>` : null;
}

export function listSellerDetails(seller: BillSeller, { t }: DocumentText) {
  return [
    seller.address,
    renderInlineList([
      t('phone', { phone: formatPhone(seller.phone) }),
      seller.gstin && html`<b>GSTIN ${seller.gstin}</b>`,
    ]),
  ];
}

export function renderLicences(seller: BillSeller, { t }: DocumentText): Html | null {
  const licences = renderInlineList(
    LICENCE_FIELDS.map((field) => seller[field] && `${t(field)}: ${seller[field]}`)
  );
  return licences && html`<p class="caption licences">${licences}</p>`;
}

export function renderBuyer(buyer: BillBuyer | null, { t, translateCommon }: DocumentText): Html {
  const details = buyer && [
    buyer.address,
    renderInlineList([
      buyer.village && t('village', { village: buyer.village }),
      buyer.phone && t('phone', { phone: formatPhone(buyer.phone) }),
      buyer.gstin && `GSTIN ${buyer.gstin}`,
    ]),
  ];
  return html`<div class="buyer">
    <p class="caption">${t('customer')}</p>
    <p class="name">${buyer?.name ?? translateCommon('walkIn')}</p>
    ${renderParagraphs(details ?? [])}
  </div>`;
}
