export * from './core';
export { BillTypeChip } from './ui/BillTypeChip';
