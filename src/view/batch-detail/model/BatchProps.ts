import type { BatchRecord, ProductRecord } from '~/shared/api';

export interface BatchProps {
  product: ProductRecord;
  batch: BatchRecord;
}
