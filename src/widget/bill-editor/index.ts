export { BillEditor } from './ui/BillEditor';
export { useOpenedEditor } from './ui/useOpenedEditor';
