import { html, type Html, type HtmlValue } from './html';

export interface TableColumn<Row> {
  label: string;
  renderCell: (row: Row, index: number) => HtmlValue;
  /** Right-aligned and never wrapped. */
  isNumeric?: boolean;
  /** The table ends with a row of totals if any column has one. */
  total?: HtmlValue;
}

/** Renders a table whose head is repeated on each page. A `false` column is omitted. */
export function renderTable<Row>(
  optionalColumns: readonly (TableColumn<Row> | false)[],
  rows: readonly Row[]
): Html {
  const columns = optionalColumns.filter((column) => column !== false);
  const getClass = (column: TableColumn<Row>) => column.isNumeric && 'numeric';
  const renderCells = (getValue: (column: TableColumn<Row>) => HtmlValue) =>
    columns.map((column) => html`<td class="${getClass(column)}">${getValue(column)}</td>`);
  const hasTotals = columns.some((column) => column.total !== undefined);
  return html`<table class="grid">
    <thead>
      <tr>
        ${columns.map((column) => html`<th class="${getClass(column)}">${column.label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row, index) =>
          html`<tr>
            ${renderCells((column) => column.renderCell(row, index))}
          </tr>`
      )}
      ${
        hasTotals &&
        html`<tr class="total">
          ${renderCells((column) => column.total)}
        </tr>`
      }
    </tbody>
  </table>`;
}
