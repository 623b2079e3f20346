export { saveCredentials, type Credentials } from './api/credentials';
export type { ActiveShop, AuthState } from './model/AuthState';
export { downloadServerFile } from './api/downloadServerFile';
