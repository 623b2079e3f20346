export * from './core';
export { ShopSetupFields } from './ui/ShopSetupFields';
export { useShopDetailsForm, useShopSetupForm } from './ui/useShopForms';
