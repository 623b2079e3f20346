import type { BillRecord } from '~/shared/api';

/** Returns the route of the Bill view. A bill is located by its id and its date. */
export function getBillPath({ id, date }: Pick<BillRecord, 'id' | 'date'>) {
  return `/bills/${id}?date=${date}` as const;
}

/** Returns the route of a new bill that starts as a copy of the given one. */
export function getCopyBillPath({ id, date }: Pick<BillRecord, 'id' | 'date'>) {
  return `/bills/new?copyBillId=${id}&copyBillDate=${date}` as const;
}
