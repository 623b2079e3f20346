export * from './core';
export { CategoryIcon } from './ui/CategoryIcon';
export { ExpiryBadge } from './ui/ExpiryBadge';
export { ProductBadges } from './ui/ProductBadges';
export { ProductRow } from './ui/ProductRow';
export { useInventory } from './ui/useInventory';
