import Papa from 'papaparse';

import { groupItems } from '~/shared/lib';

import { SpreadsheetError } from './SpreadsheetError';
import { createTextSheet, type TextSheet } from './TextSheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 30;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SpreadsheetError('notUtf8', 'File is neither an XLSX workbook nor UTF-8 text');
  }
}

/** Returns the size of the largest block of equally wide rows. Papa's detection fails on title rows. */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
  const rowsByWidth = groupItems(data, (cells) => cells.length);
  return Math.max(...Array.from(rowsByWidth, ([width, rows]) => (width - 1) * rows.length ** 2));
}

export function readCsv(bytes: Uint8Array): TextSheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new SpreadsheetError(
      'unclosedQuote',
      `Row ${rowNumber} has an unmatched quote`,
      rowNumber
    );
  }
  return createTextSheet(null, data);
}
