export { previewImport, type ImportRow } from './api/previewImport';
export { saveImport } from './api/saveImport';
export { fieldMessages } from './locales/fields';
export { createTemplate } from './model/createTemplate';
export {
  findTable,
  IMPORT_FIELDS,
  listIgnoredHeaders,
  listMissingFields,
  type ColumnMapping,
  type ImportKind,
  type ImportTable,
} from './model/findTable';
export { formatProblem, formatRefusal } from './model/formatProblem';
export { isBlockingProblem } from './model/RowReader';
