export { billNumberProjection } from './api/billNumberProjection';
export { findBillsBySequence } from './api/findBillsBySequence';
export { canIssueGstBill } from './model/canIssueGstBill';
export {
  computeBillTotals,
  sumGross,
  type BillTotals,
  type LineTotals,
} from './model/computeBillTotals';
export { computeUnitTotals } from './model/computeUnitTotals';
export {
  computeSaleTotals,
  createBillRecord,
  createBuyer,
  type BillIdentity,
  type Sale,
  type SaleLine,
} from './model/createBillRecord';
export { formatBillNumber, formatCreditNoteNumber } from './model/formatBillNumber';
export { getBillBalance } from './api/getBillBalance';
export { readBill, type BillDetails, type BillKey } from './api/readBill';
export { readRecentBills } from './api/readRecentBills';
export { billMessages } from './locales';
export type { BillBalance, BillEntry, BillStatus } from './model/billStatus';
export { getBillPath, getCopyBillPath } from './model/billPaths';
export { getBillTitle, type BillTitle } from './model/getBillTitle';
export { groupTaxByRate, sumTax, type TaxGroup } from './model/groupTaxByRate';
export { listBillEntries } from './model/listBillEntries';
export { readBillCredits, type BillCredit } from './api/readBillCredits';
