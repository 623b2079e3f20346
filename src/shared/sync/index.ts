export { canPushRecord } from './pushRecords';
export { SyncScheduler, type SyncStatus } from './SyncScheduler';
export { syncShop } from './syncShop';
export { collectSums } from './pullChanges';
export { requestPull, requestPush } from './syncRequests';
export { getRetryDelay } from './getRetryDelay';
