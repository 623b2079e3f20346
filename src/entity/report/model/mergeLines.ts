import type { DocumentLine } from './SaleDocument';

/** Merges the lines of equal key into a copy of the first, with summed quantity and amounts. */
export function mergeLines<Line extends DocumentLine>(
  lines: readonly Line[],
  getKey: (line: Line) => string | number
): Line[] {
  const mergedLines = new Map<string | number, Line>();
  for (const line of lines) {
    const key = getKey(line);
    const mergedLine = mergedLines.get(key);
    if (!mergedLine) {
      mergedLines.set(key, { ...line });
      continue;
    }
    mergedLine.quantityMilli += line.quantityMilli;
    mergedLine.taxablePaise += line.taxablePaise;
    mergedLine.cgstPaise += line.cgstPaise;
    mergedLine.sgstPaise += line.sgstPaise;
    mergedLine.igstPaise += line.igstPaise;
    mergedLine.amountPaise += line.amountPaise;
  }
  return Array.from(mergedLines.values());
}
