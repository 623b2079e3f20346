export { AlertPermissionNotice } from './ui/AlertPermissionNotice';
export { useStockAlerts } from './ui/useStockAlerts';
