export { BillReturns } from './ui/BillReturns';
export { OverReturnNotices } from './ui/OverReturnNotices';
