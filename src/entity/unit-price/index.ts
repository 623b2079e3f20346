export { computeUnitTotals } from './model/computeUnitTotals';
