export { billDayProjection } from './api/billDayProjection';
export { listBillDays } from './api/listBillDays';
export { countBills } from './api/countBills';
export { searchBills, type BillGroup, type BillSearchResult } from './api/searchBills';
export { EMPTY_BILL_FILTER, type BillFilter, type BillSelection } from './model/BillFilter';
