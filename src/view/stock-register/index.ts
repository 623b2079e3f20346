export { StockRegisterView } from './ui/StockRegisterView';
