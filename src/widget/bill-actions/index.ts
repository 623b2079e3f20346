export { BillActions } from './ui/BillActions';
export { CreditNoteActions } from './ui/CreditNoteActions';
export { DocumentActions } from './ui/DocumentActions';
