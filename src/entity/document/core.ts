export { readPrintSettings, savePrintSettings } from './api/printSettings';
export { readBillDocument } from './api/readBillDocument';
export { readBillSms } from './api/readBillSms';
export { readCreditNoteDocument } from './api/readCreditNoteDocument';
export { getImageUri, readImage } from './api/readImage';
export { readPrintOptions } from './api/readPrintOptions';
export { createBillDocument } from './model/createBillDocument';
export type { PrintOptions, PrintSettings } from './model/PrintOptions';
export type { PrintedBill } from './model/SaleDocument';
