import type { Report, ReportTable } from '~/entity/report/core';
import {
  html,
  renderLetterhead,
  renderTable,
  type Html,
  type HtmlValue,
  type PrintableDocument,
} from '~/shared/document/core';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Formatter,
  type Language,
} from '~/shared/i18n/core';
import { formatMoney, formatQuantity, sumItems } from '~/shared/lib';
import type { CellValue, ColumnKind } from '~/shared/spreadsheet';

import { messages } from '../locales';
import { formatCreationTime, type ReportContext } from './ReportContext';

/** About 150 pages. A phone's print engine lays out the whole document in memory. */
const MAX_PDF_ROW_COUNT = 6000;
const MAX_REGULAR_COLUMN_COUNT = 6;
const MAX_COMPACT_COLUMN_COUNT = 10;
/** Matches a code such as a bill number, which must not wrap at its hyphens. */
const CODE_PATTERN = /^\S{1,16}$/;

const STYLES = `
  .grid th.numeric { white-space: normal; }
  .grid td:not(.numeric) { overflow-wrap: break-word; }
  .code { white-space: nowrap; }
  .compact .grid, .compact .grid th { font-size: 0.85rem; }
  .compact .grid th, .compact .grid td { padding: 0.3rem; }
  .dense .grid, .dense .grid th { font-size: 0.66rem; }
  .dense .grid th, .dense .grid td { padding: 0.25rem 0.2rem; }
`;

function formatCell(value: CellValue, kind: ColumnKind, formatter: Formatter): HtmlValue {
  if (typeof value === 'string') {
    if (kind === 'date') return formatter.formatDate(value);
    return CODE_PATTERN.test(value) ? html`<span class="code">${value}</span>` : value;
  }
  if (value === null || kind === 'number') return value;
  return kind === 'amount' ? formatMoney(value) : formatQuantity(value);
}

function getDensityClass(columnCount: number): string {
  if (columnCount > MAX_COMPACT_COLUMN_COUNT) return 'dense';
  return columnCount > MAX_REGULAR_COLUMN_COUNT ? 'compact' : '';
}

/** Omits the columns that are empty in every row. */
function renderReportTable({ columns, rows, totals }: ReportTable, language: Language): Html {
  const formatter = createFormatter(language);
  const totalLabel = totals ? createTranslator(commonMessages, language)('total') : undefined;
  const tableColumns = columns.map(
    ({ header, kind }, index) =>
      rows.some((row) => row[index] !== null) && {
        label: header,
        isNumeric: kind !== 'text',
        renderCell: (row: readonly CellValue[]) => formatCell(row[index] ?? null, kind, formatter),
        total:
          index === 0
            ? totalLabel
            : (formatCell(totals?.[index] ?? null, kind, formatter) ?? undefined),
      }
  );
  const className = getDensityClass(columns.length);
  return html`<div class="${className}">${renderTable(tableColumns, rows)}</div>`;
}

export function isTooLongForPdf({ tables }: Report): boolean {
  return sumItems(tables, ({ rows }) => rows.length) > MAX_PDF_ROW_COUNT;
}

export function createReportDocument(report: Report, context: ReportContext): PrintableDocument {
  const { shop, language } = context;
  const t = createTranslator(messages, language);
  const sections = report.tables.map((table) => [
    report.tables.length > 1 && html`<h2>${table.name}</h2>`,
    table.rows.length > 0
      ? renderReportTable(table, language)
      : html`<p class="secondary">${t('noEntries')}</p>`,
  ]);
  return {
    name: report.fileName,
    language,
    paper: 'a4',
    styles: STYLES,
    header: renderLetterhead({
      shopName: shop.name,
      shopDetails: [shop.address, shop.gstin && `GSTIN ${shop.gstin}`],
      title: report.title,
      titleDetails: [
        report.subtitle,
        html`<span class="caption">${formatCreationTime(context)}</span>`,
      ],
    }),
    body: html`${sections}`,
  };
}
