export { ProductDetailView } from './ui/ProductDetailView';
