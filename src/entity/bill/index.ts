export * from './core';
export { BillRow } from './ui/BillRow';
export { BillStatusBadge } from './ui/BillStatusBadge';
export { BillSyncBadge } from './ui/BillSyncBadge';
export { BuyerAvatar } from './ui/BuyerAvatar';
