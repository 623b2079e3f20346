export { BillActions } from './ui/BillActions';
export { CreditNoteActions } from './ui/CreditNoteActions';
