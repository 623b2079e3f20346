export { cancelBill } from './api/cancelBill';
export { getOpeningBalance } from './api/getOpeningBalance';
export { getOutstanding } from './api/getOutstanding';
export { getOutstandingTotals } from './api/getOutstandingTotals';
export { ledgerProjection } from './api/ledgerProjection';
export { readAccount } from './api/readAccount';
export { readPayment, type PaymentKey } from './api/readPayment';
export { readRefundablePaise, type RefundSource } from './api/readRefundablePaise';
export { savePayment } from './api/savePayment';
export { saveRefund } from './api/saveRefund';
export { voidPayment } from './api/voidPayment';
export type { Account, AccountEntry } from './model/Account';
export type { Allocation } from './model/Allocator';
export { buildTimeline, type TimelineItem } from './model/buildTimeline';
export {
  computeLedger,
  sumRemainingPaise,
  type Ledger,
  type OpenItem,
} from './model/computeLedger';
export { createUpiLink } from './model/createUpiLink';
export { formatBalance, formatEntryName, formatTimelineTitle } from './model/formatEntry';
export { getOldestDueDate } from './model/getOldestDueDate';
export {
  compareLedgerEntries,
  createLedgerEntry,
  isLedgerRecord,
  type LedgerEntry,
  type LedgerRecord,
} from './model/LedgerEntry';
export { OPENING_BALANCE_ID } from './model/LedgerReplay';
export { accountIndex, balanceTable, type CustomerBalance } from './model/ledgerTables';
export { previewPayment } from './model/previewPayment';
export { summarizeCredit } from './model/summarizeCredit';
