import type { BatchRecord } from '~/shared/api';
import { deriveId, normalizeDigits } from '~/shared/lib';

type BatchIdentity = Pick<BatchRecord, 'batchNumber' | 'expiryDate'>;

/** Ignores letter case, whitespace and the script of digits. Unnumbered batches differ by expiry. */
function getBatchKey({ batchNumber, expiryDate }: BatchIdentity): string {
  const normalizedNumber = normalizeDigits(batchNumber).replace(/\s/g, '').toUpperCase();
  return normalizedNumber || `expiry ${expiryDate}`;
}

/** Returns the batch among one product's `batches` that `identity` denotes. */
export function findBatch<Batch extends BatchIdentity>(
  batches: readonly Batch[],
  identity: BatchIdentity
): Batch | undefined {
  const key = getBatchKey(identity);
  return batches.find((batch) => getBatchKey(batch) === key);
}

/** Returns the id of a new batch. It is the same on every device, so offline receipts add up. */
export function deriveBatchId(
  productId: string,
  identity: BatchIdentity,
  existingBatches: readonly Pick<BatchRecord, 'id'>[]
): string {
  const key = getBatchKey(identity);
  const usedIds = new Set(existingBatches.map(({ id }) => id));
  let batchId = deriveId(productId, key);
  // A batch keeps its id when its number is corrected, so that id can be in use.
  while (usedIds.has(batchId)) batchId = deriveId(batchId, key);
  return batchId;
}
