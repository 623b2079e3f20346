import type { BillDetails } from '~/entity/bill/core';

import { listRemainingQuantities } from './prorateReturn';

export function hasReturnableLines({ bill, isCancelled, returns }: BillDetails): boolean {
  return (
    !isCancelled &&
    listRemainingQuantities(bill, returns).some((remainingMilli) => remainingMilli > 0)
  );
}
