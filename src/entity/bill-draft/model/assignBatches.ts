import type { ProductStock } from '~/entity/product/core';
import {
  createId,
  formatAmountInput,
  formatQuantity,
  MILLI_PER_UNIT,
  parseQuantity,
  sumItems,
} from '~/shared/lib';

import type { BillDraft, DraftLine } from './BillDraft';
import { removeLine, updateLine } from './editDraft';

function getQuantity(line: DraftLine): number {
  return parseQuantity(line.quantityText) ?? 0;
}

function sumDraftQuantity(lines: readonly DraftLine[]): number {
  return sumItems(lines, getQuantity);
}

/** Returns the sellable batches, earliest expiry first, with their stock after `lines`. */
function listAvailableBatches(lines: readonly DraftLine[], stock: ProductStock) {
  return stock.sellableBatches
    .map(({ batch, stockMilli }) => ({
      batchId: batch.id,
      availableMilli:
        stockMilli - sumDraftQuantity(lines.filter((line) => line.batchId === batch.id)),
    }))
    .filter(({ availableMilli }) => availableMilli > 0);
}

/** Adds to the line with the same batch and rate, or else inserts a line at `index`. */
function addQuantity(
  draft: BillDraft,
  fields: Pick<DraftLine, 'productId' | 'batchId' | 'rateText'>,
  quantityMilli: number,
  index = draft.lines.length
): BillDraft {
  const { productId, batchId, rateText } = fields;
  const sameLine = draft.lines.find(
    (line) => line.batchId === batchId && line.rateText === rateText
  );
  if (sameLine) {
    const quantityText = formatQuantity(getQuantity(sameLine) + quantityMilli);
    return updateLine(draft, sameLine.id, { quantityText });
  }
  const quantityText = formatQuantity(quantityMilli);
  const lines = [...draft.lines];
  lines.splice(index, 0, { id: createId(), productId, batchId, rateText, quantityText });
  return { ...draft, lines };
}

/**
 * Adds one unit, or the fraction that is left, from the earliest unexpired batch with stock.
 * Returns null when the draft already holds all of the product's sellable stock.
 */
export function addProduct(draft: BillDraft, stock: ProductStock): BillDraft | null {
  const [available] = listAvailableBatches(draft.lines, stock);
  if (!available) return null;
  const { id: productId, salePricePaise } = stock.product;
  const rateText =
    draft.lines.find((line) => line.productId === productId)?.rateText ??
    formatAmountInput(salePricePaise);
  const quantityMilli = Math.min(MILLI_PER_UNIT, available.availableMilli);
  return addQuantity(draft, { productId, batchId: available.batchId, rateText }, quantityMilli);
}

/**
 * Spreads the quantity of `line` over its own batch and then the others, earliest expiry first.
 * Returns null when the sellable batches together hold too little.
 */
export function splitLine(
  draft: BillDraft,
  line: DraftLine,
  stock: ProductStock
): BillDraft | null {
  let nextDraft = removeLine(draft, line.id);
  const batches = listAvailableBatches(nextDraft.lines, stock).sort(
    (left, right) => Number(right.batchId === line.batchId) - Number(left.batchId === line.batchId)
  );
  const followingLineCount = nextDraft.lines.length - draft.lines.indexOf(line);
  let remainingMilli = getQuantity(line);
  for (const { batchId, availableMilli } of batches) {
    if (remainingMilli === 0) break;
    const quantityMilli = Math.min(remainingMilli, availableMilli);
    const index = nextDraft.lines.length - followingLineCount;
    nextDraft = addQuantity(nextDraft, { ...line, batchId }, quantityMilli, index);
    remainingMilli -= quantityMilli;
  }
  return remainingMilli === 0 ? nextDraft : null;
}
