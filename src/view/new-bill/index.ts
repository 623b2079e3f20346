export { NewBillView } from './ui/NewBillView';
