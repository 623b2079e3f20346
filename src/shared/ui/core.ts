export { createQrPath } from './model/createQrPath';
export * from './model/fieldSchemas';
export type { Option } from './model/option';
