import { deriveId } from '~/shared/lib';
import type { ReadonlyTable } from '~/shared/storage/core';

/**
 * Returns the id of the record that `key` names, so that a second import finds it even after a
 * rename. The id of a deleted record is not used again.
 */
export function deriveImportId(
  shopId: string,
  key: string,
  table: ReadonlyTable<{ isDeleted: boolean }>
): string {
  let id = deriveId(shopId, key);
  while (table.get(id)?.isDeleted) id = deriveId(id, key);
  return id;
}
