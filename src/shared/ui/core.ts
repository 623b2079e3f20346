export { createQrPath } from './model/createQrPath';
export * from './model/fieldSchemas';
export type { Option } from './model/option';
export { default as THEME_COLORS } from './theme/colors.json';
