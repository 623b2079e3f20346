import type { BillRecord } from '~/shared/api';
import type { Html } from '~/shared/document/core';

export type PrintedBill = Pick<
  BillRecord,
  | 'number'
  | 'date'
  | 'billType'
  | 'seller'
  | 'buyer'
  | 'isInterState'
  | 'lines'
  | 'roundOffPaise'
  | 'totalPaise'
>;

/** What a bill and a credit note have in common on paper. */
export interface PrintedSale extends PrintedBill {
  title: string;
  /** The title that the CGST Rules prescribe, printed under a translated one. */
  englishTitle: string;
  /** A line that precedes the buyer. */
  notice: string | null;
  cancellationDate: string | null;
  /** The rows that follow the total. */
  settlement: Html | null;
  paymentCode: Html | null;
}
