import type { Language } from '~/shared/i18n/core';

import { html, Html } from './html';
import { createPageStyles } from './pageStyles';
import { isRollPaper, type Paper } from './paper';

/** TrueType data in base64. */
export interface DocumentFonts {
  regular: string;
  bold: string;
}

export interface PrintableDocument {
  /** The PDF's title, and its file name without the extension. */
  name: string;
  language: Language;
  paper: Paper;
  /** Repeated at the top of every sheet; printed once on a roll. */
  header: Html;
  body: Html;
  /** Additional CSS. It is not escaped, so it must hold no user input. */
  styles?: string;
}

function createFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Mukta; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

/** The print engine repeats a table's head on each page. */
function renderRepeatingFrame(header: Html, body: Html): Html {
  return html`<table class="frame" role="presentation">
    <thead>
      <tr>
        <td>${header}</td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${body}</td>
      </tr>
    </tbody>
  </table>`;
}

/** Returns a complete HTML page that refers to no external resource. */
export function renderPage(printable: PrintableDocument, fonts: DocumentFonts): string {
  const { name, language, paper, header, body, styles = '' } = printable;
  const fontFaces = createFontFace(400, fonts.regular) + createFontFace(700, fonts.bold);
  const styleElement = new Html(`<style>${fontFaces}${createPageStyles(paper)}${styles}</style>`);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${styleElement}
      </head>
      <body>
        ${isRollPaper(paper) ? [header, body] : renderRepeatingFrame(header, body)}
      </body>
    </html>`.markup;
}
