export { AddStockView } from './ui/AddStockView';
