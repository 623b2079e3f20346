export { ContactsImportView } from './ui/ContactsImportView';
