export { canPushRecord } from './pushRecords';
export { SyncScheduler, type SyncStatus } from './SyncScheduler';
export { syncShop } from './syncShop';
