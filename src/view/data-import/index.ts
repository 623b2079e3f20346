export { DataImportView } from './ui/DataImportView';
