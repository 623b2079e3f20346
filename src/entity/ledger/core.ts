export { getOpeningBalance } from './api/getOpeningBalance';
export { getOutstanding } from './api/getOutstanding';
export { getOutstandingTotals } from './api/getOutstandingTotals';
export { ledgerProjection } from './api/ledgerProjection';
export type { Allocation } from './model/Allocator';
export { computeLedger, type Ledger, type OpenItem } from './model/computeLedger';
export * from './model/LedgerEntry';
export { OPENING_BALANCE_ID } from './model/LedgerReplay';
export * from './model/ledgerTables';
