export { AuthController, type AuthServices } from './api/AuthController';
export { saveCredentials, type Credentials } from './api/credentials';
export type { ActiveShop, AuthState, SignOutReason } from './model/AuthState';
export { downloadServerFile } from './api/downloadServerFile';
