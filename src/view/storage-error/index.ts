export { StorageErrorView } from './ui/StorageErrorView';
