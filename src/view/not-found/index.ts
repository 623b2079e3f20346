export { NotFoundView } from './ui/NotFoundView';
