export { BillActions } from './ui/BillActions';
export { CreditNoteActions } from './ui/CreditNoteActions';
export { messages as billActionMessages } from './locales';
