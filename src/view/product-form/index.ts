export { EditProductView } from './ui/EditProductView';
export { NewProductView } from './ui/NewProductView';
