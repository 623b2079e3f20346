export { ExpiryListView } from './ui/ExpiryListView';
