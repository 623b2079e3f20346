export { BatchDetailView } from './ui/BatchDetailView';
