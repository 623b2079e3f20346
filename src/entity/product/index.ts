export * from './core';
export { BatchDetailFields } from './ui/BatchDetailFields';
export { CategoryIcon } from './ui/CategoryIcon';
export { ExpiryBadge } from './ui/ExpiryBadge';
export { ProductBadges } from './ui/ProductBadges';
export { ProductLoader } from './ui/ProductLoader';
export { ProductRow } from './ui/ProductRow';
export { useInventory } from './ui/useInventory';
