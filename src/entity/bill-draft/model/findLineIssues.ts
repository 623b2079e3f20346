import type { LineTotals } from '~/entity/bill/core';
import { getExpiryState } from '~/entity/product/core';
import type { BatchRecord, ProductRecord } from '~/shared/api';
import { groupItems, multiplyRate, sumItems, type CalendarDate } from '~/shared/lib';

export type LineIssue =
  | 'productUnavailable'
  | 'batchExpired'
  | 'invalidQuantity'
  | 'invalidRate'
  | 'insufficientStock'
  | 'aboveMrp';

/** A draft line with its records looked up and its text parsed. Invalid text gives null. */
export interface ParsedLine {
  id: string;
  product: ProductRecord;
  batch: BatchRecord;
  stockMilli: number;
  quantityMilli: number | null;
  ratePaise: number | null;
}

type TotalledLine = ParsedLine & Pick<LineTotals, 'amountPaise'>;

function findOwnIssue(line: ParsedLine, today: CalendarDate): LineIssue | null {
  const { product, batch } = line;
  if (product.isDeleted || product.isArchived || batch.isDeleted) return 'productUnavailable';
  if (getExpiryState(batch.expiryDate, today) === 'expired') return 'batchExpired';
  if (line.quantityMilli === null) return 'invalidQuantity';
  return line.ratePaise === null ? 'invalidRate' : null;
}

/** Checks the sums over `batchLines`, which all sell from the batch of `line`. */
function findBatchIssue(line: ParsedLine, batchLines: readonly TotalledLine[]): LineIssue | null {
  const { mrpPaise } = line.batch;
  if (sumItems(batchLines, ({ quantityMilli }) => quantityMilli ?? 0) > line.stockMilli) {
    return 'insufficientStock';
  }
  if (mrpPaise === null) return null;
  const excessPaise = sumItems(
    batchLines,
    ({ amountPaise, quantityMilli }) => amountPaise - multiplyRate(mrpPaise, quantityMilli ?? 0)
  );
  return excessPaise > 0 ? 'aboveMrp' : null;
}

/** Returns the first issue of each line. Expiry is judged on `today`, also on a back-dated bill. */
export function findLineIssues(
  lines: readonly TotalledLine[],
  today: CalendarDate
): Map<string, LineIssue> {
  const issuesByLineId = new Map<string, LineIssue>();
  const linesByBatchId = groupItems(lines, (line) => line.batch.id);
  for (const line of lines) {
    const issue =
      findOwnIssue(line, today) ?? findBatchIssue(line, linesByBatchId.get(line.batch.id) ?? []);
    if (issue) issuesByLineId.set(line.id, issue);
  }
  return issuesByLineId;
}
