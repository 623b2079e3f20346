export * from './core';
export { ShopSetupFields } from './ui/ShopSetupFields';
export { useShopSetupForm } from './ui/useShopSetupForm';
export { useShopDetailsForm } from './ui/useShopDetailsForm';
