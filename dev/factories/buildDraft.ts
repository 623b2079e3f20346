import { createDraft, type BillDraft, type DraftLine } from '~/entity/bill-draft/core';
import type { BatchRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput, ShopStore } from '~/shared/storage/core';

/** Builds a line of one unit at ₹100. */
export function buildDraftLine(
  batch: RecordInput<BatchRecord>,
  overrides: Partial<DraftLine> = {}
): DraftLine {
  const { productId, id: batchId } = batch;
  return { id: createId(), productId, batchId, quantityText: '1', rateText: '100', ...overrides };
}

/** Builds a draft for `saveBill`: by default a walk-in bill, paid in full in cash. */
export function buildDraft(
  store: ShopStore,
  lines: DraftLine[],
  overrides: Partial<BillDraft> = {}
): BillDraft {
  return { ...createDraft(store.shop), lines, ...overrides };
}
