export { SyncStatusView } from './ui/SyncStatusView';
