import type { BillRecord } from '~/shared/api';

/** Returns the route of the Bill view. A bill is located by its id and its date. */
export function getBillPath({ id, date }: Pick<BillRecord, 'id' | 'date'>) {
  return `/bills/${id}?date=${date}` as const;
}
