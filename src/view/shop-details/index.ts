export { ShopDetailsView } from './ui/ShopDetailsView';
