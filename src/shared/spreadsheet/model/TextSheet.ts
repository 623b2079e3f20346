export interface TextRow {
  /** As the spreadsheet program shows it, from 1. */
  rowNumber: number;
  cells: string[];
}

/** The non-empty rows of a sheet, as trimmed text. */
export interface TextSheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: TextRow[];
}

export function createTextSheet(name: string | null, grid: string[][]): TextSheet {
  const rows: TextRow[] = [];
  // `forEach` skips the holes that a workbook leaves for its empty rows.
  grid.forEach((rawCells, index) => {
    const cells = rawCells.map((cell) => cell.replace(/\s+/g, ' ').trim());
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, cells });
  });
  return { name, rows };
}
