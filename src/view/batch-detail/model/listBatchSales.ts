import type { BatchMovement } from '~/entity/product/core';
import type { BillRecord } from '~/shared/api';
import { groupItems, sumItems } from '~/shared/lib';

export interface BatchSale {
  bill: BillRecord;
  soldMilli: number;
  returnedMilli: number;
}

/** Returns each bill among one batch's `movements`, in their order, with its returned quantity. */
export function listBatchSales(movements: readonly BatchMovement[]): BatchSale[] {
  const returnsByBillId = groupItems(movements, ({ record }) =>
    record.type === 'salesReturn' ? record.billId : null
  );
  return movements.flatMap(({ record, quantityMilli }) => {
    if (record.type !== 'bill') return [];
    const returns = returnsByBillId.get(record.id) ?? [];
    const returnedMilli = sumItems(returns, (movement) => movement.quantityMilli);
    return [{ bill: record, soldMilli: -quantityMilli, returnedMilli }];
  });
}
