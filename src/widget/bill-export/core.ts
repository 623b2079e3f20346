export { exportBills } from './api/exportBills';
