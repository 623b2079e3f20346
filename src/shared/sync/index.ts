export { canPushRecord } from './canPushRecord';
export { SyncScheduler, type SyncStatus } from './SyncScheduler';
export { syncShop } from './syncShop';
export { collectSums } from './collectSums';
export { requestPull, requestPush } from './syncRequests';
export { getRetryDelay } from './getRetryDelay';
