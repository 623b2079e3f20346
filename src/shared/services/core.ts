export { assertFileName } from './model/assertFileName';
export type * from './model/components';
export type * from './model/files';
export type * from './model/messaging';
export type * from './model/permissions';
export type * from './model/services';
export type * from './model/system';
