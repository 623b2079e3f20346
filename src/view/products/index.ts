export { ProductsView } from './ui/ProductsView';
