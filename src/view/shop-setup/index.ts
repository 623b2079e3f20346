export { ShopSetupView } from './ui/ShopSetupView';
