export { SearchIndex } from './SearchIndex';
export { createTextKeys } from './searchKeys';
