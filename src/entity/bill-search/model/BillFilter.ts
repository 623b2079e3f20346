import type { BillStatus } from '~/entity/bill/core';
import type { BillType } from '~/shared/api';
import type { DateRange } from '~/shared/lib';

/** A null field matches every bill. */
export interface BillSelection {
  range: DateRange | null;
  billType: BillType | null;
}

export interface BillFilter extends BillSelection {
  status: BillStatus | null;
  /** A bill number or its end, a customer's name, village or phone, or a walk-in's name. */
  query: string;
}

export const EMPTY_BILL_FILTER: BillFilter = {
  range: null,
  billType: null,
  status: null,
  query: '',
};
