import type { BillDetails } from '~/entity/bill/core';
import { listRemainingQuantities } from '~/entity/sales-return/core';
import type { BillLine } from '~/shared/api';
import { parseQuantityOrZero } from '~/shared/lib';

export interface ReturnLineState {
  billLine: BillLine;
  remainingMilli: number;
  text: string;
  /** Zero while there is an `error`. */
  quantityMilli: number;
  error: 'invalidQuantity' | 'exceedsRemaining' | null;
}

/** Validates the typed quantity of each bill line. `texts` is by line index; blank means zero. */
export function parseReturnLines(
  { bill, returns }: BillDetails,
  texts: Readonly<Record<number, string>>
): ReturnLineState[] {
  const remainingQuantities = listRemainingQuantities(bill, returns);
  return bill.lines.map((billLine, lineIndex) => {
    const text = texts[lineIndex] ?? '0';
    const remainingMilli = Math.max(remainingQuantities[lineIndex] ?? 0, 0);
    const quantityMilli = parseQuantityOrZero(text.trim() || '0');
    const line = { billLine, remainingMilli, text, quantityMilli: 0 };
    if (quantityMilli === null) return { ...line, error: 'invalidQuantity' };
    if (quantityMilli > remainingMilli) return { ...line, error: 'exceedsRemaining' };
    return { ...line, quantityMilli, error: null };
  });
}
