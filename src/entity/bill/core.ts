export {
  billNumberProjection,
  findBillsBySequence,
  type BillReference,
} from './api/billNumberProjection';
export * from './model/computeBillTotals';
export * from './model/createBillRecord';
export * from './model/formatBillNumber';
