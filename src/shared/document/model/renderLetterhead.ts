import { html, type Html, type HtmlValue } from './html';

interface Letterhead {
  shopName: string;
  /** Lines under the shop's name. Empty ones are omitted. */
  shopDetails?: readonly HtmlValue[];
  logoDataUri?: string | null;
  title: string;
  /** Lines under the title, such as a number and a date. */
  titleDetails: readonly HtmlValue[];
}

/** Renders each non-empty value as a paragraph. */
export function renderParagraphs(values: readonly HtmlValue[]): Html {
  return html`${values.filter(Boolean).map((value) => html`<p>${value}</p>`)}`;
}

export function renderLetterhead(letterhead: Letterhead): Html {
  const { shopName, shopDetails = [], logoDataUri, title, titleDetails } = letterhead;
  return html`<header class="letterhead">
    ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
    <div class="issuer">
      <h1>${shopName}</h1>
      ${renderParagraphs(shopDetails)}
    </div>
    <div class="subject">
      <p class="title">${title}</p>
      ${renderParagraphs(titleDetails)}
    </div>
  </header>`;
}
