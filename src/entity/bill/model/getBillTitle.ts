import type { BillRecord } from '~/shared/api';

export type BillTitle = 'taxInvoice' | 'billOfSupply' | 'invoiceCumBillOfSupply' | 'cashMemo';

/** Returns the title that the CGST Rules prescribe, as a key of `billMessages`. */
export function getBillTitle(
  bill: Pick<BillRecord, 'billType' | 'seller' | 'buyer' | 'lines'>
): BillTitle {
  if (bill.billType === 'NON_GST') return bill.seller.isComposition ? 'billOfSupply' : 'cashMemo';
  const exemptLineCount = bill.lines.filter((line) => line.gstRate === 0).length;
  if (exemptLineCount === bill.lines.length) return 'billOfSupply';
  return exemptLineCount === 0 || bill.buyer?.gstin ? 'taxInvoice' : 'invoiceCumBillOfSupply';
}
