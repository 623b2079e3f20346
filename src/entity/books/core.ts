export { openBooks } from './api/openBooks';
