import { normalizeWord } from './createWordMatcher';
import type { ImportTable } from './findTable';
import { matchCellWord } from './parseCells';
import { RowReader } from './RowReader';

/** Returns a reader for each row, without totals, rules such as `-----` and repeated headers. */
export function listDataRows({ header, rows, mapping }: ImportTable): RowReader[] {
  const headerText = header?.cells.join();
  // An unquoted separator inside a value makes its row wider than the header and the other rows.
  const narrowestWidth = rows.reduce((width, { cells }) => Math.min(width, cells.length), Infinity);
  const headerWidth = header?.cells.length ?? Infinity;
  return rows.flatMap(({ rowNumber, cells }) => {
    const reader = new RowReader(rowNumber, cells, mapping);
    const label = reader.getText('name') || (cells.find(Boolean) ?? '');
    const rowText = cells.join();
    const isRuleLine = normalizeWord(rowText) === '';
    if (isRuleLine || rowText === headerText || matchCellWord(label)?.key === 'total') return [];
    const hasExtraCells =
      cells.length > Math.max(headerWidth, narrowestWidth) ||
      cells.slice(headerWidth).some(Boolean);
    if (hasExtraCells) reader.addProblem('shiftedCells', 'name');
    return [reader];
  });
}
