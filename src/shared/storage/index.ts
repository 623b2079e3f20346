export * from './core';
export { useShopQuery } from './useShopQuery';
export { setActiveShopStore, useShopStore } from './useShopStore';
export { useShopValue } from './useShopValue';
