export * from './core';
export { useShopQuery } from './ui/useShopQuery';
export { setActiveShopStore, useShopStore } from './ui/useShopStore';
export { useShopValue } from './ui/useShopValue';
