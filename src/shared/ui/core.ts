export { createQrPath } from './model/createQrPath';
export {
  amountSchema,
  createParsedSchema,
  createTextSchema,
  gstinSchema,
  gstinStateCheck,
  createOptionalSchema,
  phoneSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
  quantitySchema,
} from './model/fieldSchemas';
export type { Option } from './model/option';
export { default as THEME_COLORS } from './theme/colors.json';
