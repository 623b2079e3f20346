export * from './core';
export { LOCAL_QUERY_OPTIONS } from './ui/localQueryOptions';
export { useShopQuery } from './ui/useShopQuery';
export { setActiveShopStore, useShopStore } from './ui/useShopStore';
export { useShopValue } from './ui/useShopValue';
