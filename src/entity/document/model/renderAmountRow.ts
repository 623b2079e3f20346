import { html, type Html } from '~/shared/document/core';
import { formatMoney } from '~/shared/lib';

type AmountEmphasis = 'plain' | 'secondary' | 'grand-total' | 'due';

export function renderAmountRow(
  label: string,
  paise: number,
  emphasis: AmountEmphasis = 'plain'
): Html {
  return html`<p class="amount-row ${emphasis}">
    <span>${label}</span><span class="numeric">${formatMoney(paise)}</span>
  </p>`;
}
