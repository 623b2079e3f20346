import type { ProductRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

export type ProductFields = Omit<
  RecordInput<ProductRecord>,
  'type' | 'id' | 'isDeleted' | 'isArchived'
>;

export function createProductRecord(
  fields: ProductFields,
  id = createId()
): RecordInput<ProductRecord> {
  return { ...fields, type: 'product', id, isDeleted: false, isArchived: false };
}
