export { ArchivedCustomersView } from './ui/ArchivedCustomersView';
