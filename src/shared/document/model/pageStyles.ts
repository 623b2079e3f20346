import { THEME_COLORS } from '~/shared/ui/core';

import { isRollPaper, PAPER_FORMATS, type Paper } from './paper';

const { light } = THEME_COLORS;

const BASE_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { background: white; print-color-adjust: exact; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font-family: Mukta, sans-serif; line-height: 1.35; color: var(--text); overflow-wrap: break-word; }
  table { width: 100%; border-collapse: collapse; }
  th, td { text-align: left; vertical-align: top; }
  h2 { font-size: 1.1rem; margin: 1rem 0 0.3rem; break-after: avoid; }
  .frame { table-layout: fixed; }
  .secondary { color: var(--secondary); }
  .caption { color: var(--secondary); font-size: 0.88rem; }
  .numeric { text-align: right; white-space: nowrap; }
  .letterhead h1 { font-size: 1.9rem; line-height: 1.25; color: var(--brand); }
  .letterhead .title { font-size: 1.25rem; font-weight: 700; }
  .grid tr { break-inside: avoid; }
  .grid .total td { font-weight: 700; }
  .qr-code { display: block; shape-rendering: crispEdges; }
`;

const SHEET_STYLES = `
  :root {
    --text: ${light.foreground}; --secondary: ${light.secondary}; --brand: ${light.summary};
    --tint: ${light['primary-container']}; --surface: ${light.surface};
    --border: ${light.border}; --danger: ${light.danger};
  }
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt Mukta; color: ${light.secondary}; } }
  .letterhead { display: flex; gap: 1rem; padding: 0.3rem 0 0.6rem; margin-bottom: 0.8rem; border-bottom: 2px solid var(--brand); }
  .letterhead img { width: 4.5rem; height: 4.5rem; object-fit: contain; }
  .letterhead .issuer { flex: 1; min-width: 0; }
  .letterhead .subject { max-width: 42%; padding-top: 0.4rem; text-align: right; }
  .grid th, .grid td { padding: 0.35rem 0.5rem; }
  .grid th { background: var(--tint); color: var(--brand); font-size: 0.88rem; vertical-align: middle; }
  .grid td { border-bottom: 1px solid var(--border); }
  .grid td:not(.numeric) { overflow-wrap: anywhere; }
  .grid .total td { background: var(--surface); border-bottom: 0; }
`;

// A thermal printer dithers colours and grey, so a roll has only black on white.
const ROLL_STYLES = `
  :root { --text: black; --secondary: black; --brand: black; --danger: black; }
  .letterhead { text-align: center; }
  .letterhead img { max-width: 60%; max-height: 4.5rem; }
  .letterhead h1 { font-size: 1.5rem; }
  .letterhead .subject { margin: 0.4rem 0; padding: 0.4rem 0; border: dashed black; border-width: 1px 0; }
  .grid { font-size: 0.88rem; }
  .grid th, .grid td { padding: 0.1rem; white-space: normal; }
`;

export function createPageStyles(paper: Paper): string {
  const { widthMm, heightMm, marginMm, fontSizePoints } = PAPER_FORMATS[paper];
  return `
    @page { size: ${widthMm}mm ${heightMm}mm; margin: ${marginMm}mm; }
    html { font-size: ${fontSizePoints}pt; }
    @media screen { html { padding: ${marginMm}mm; } }
    ${BASE_STYLES}
    ${isRollPaper(paper) ? ROLL_STYLES : SHEET_STYLES}
  `;
}
