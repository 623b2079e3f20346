export * from './core';
export { useActiveShop } from './ui/useActiveShop';
export { useAuthController } from './ui/useAuthController';
export { useAuthState } from './ui/useAuthState';
export { useSyncStatus } from './ui/useSyncStatus';
export { ServerQueryResult } from './ui/ServerQueryResult';
export { useServerQuery } from './ui/useServerQuery';
