import { createUpiLink } from '~/entity/ledger/core';
import type { BillSeller } from '~/shared/api';
import { html, renderQrCode, type Html } from '~/shared/document/core';
import { formatMoney, truncateText } from '~/shared/lib';

import type { DocumentText } from './createDocumentText';

/** A Devanagari letter takes 9 characters in the link, so a longer name is too dense to scan. */
const MAX_PAYEE_NAME_LENGTH = 40;

/** Returns null unless money is due and the shop has a UPI ID. */
export function renderPaymentCode(
  { upiId, name }: Pick<BillSeller, 'upiId' | 'name'>,
  { amountPaise, note }: { amountPaise: number; note?: string },
  { t }: DocumentText
): Html | null {
  if (!upiId || amountPaise <= 0) return null;
  const payeeName = truncateText(name, MAX_PAYEE_NAME_LENGTH);
  return html`<div class="payment-code">
    ${renderQrCode(createUpiLink({ upiId, payeeName, amountPaise, note }))}
    <div>
      <p><b>${t('scanToPay', { amount: formatMoney(amountPaise) })}</b></p>
      <p class="caption">UPI: ${upiId}</p>
    </div>
  </div>`;
}
