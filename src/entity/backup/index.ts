export { downloadBackup } from './api/downloadBackup';
export { fetchBackupStatus } from './api/fetchBackupStatus';
export { removeMailAddress } from './api/removeMailAddress';
export { requestMailCode } from './api/requestMailCode';
export { verifyMailCode } from './api/verifyMailCode';
