export { CategoriesView } from './ui/CategoriesView';
