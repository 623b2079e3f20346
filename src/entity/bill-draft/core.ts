export { readDraft, writeDraft } from './api/draftStorage';
export { evaluateDraft, type DraftEvaluation } from './api/evaluateDraft';
export { listProductsBySales } from './api/listProductsBySales';
export { InvalidDraftError, saveBill } from './api/saveBill';
export { addProduct, splitLine } from './model/assignBatches';
export {
  createDraft,
  type BillDraft,
  type BuyerDetails,
  type DraftLine,
  type DraftPayment,
} from './model/BillDraft';
export { copyBill } from './model/copyBill';
export { removeLine, setCustomer, updateLine, updatePayment } from './model/editDraft';
export { BUYER_DETAILS_THRESHOLD_PAISE, type BillIssue } from './model/findBillIssues';
export type { LineIssue } from './model/findLineIssues';
export { splitPayment } from './model/splitPayment';
