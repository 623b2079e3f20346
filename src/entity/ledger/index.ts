export * from './core';
export { AllocationCard } from './ui/AllocationCard';
export { CashLimitNotice } from './ui/CashLimitNotice';
export { EntryIcon } from './ui/EntryIcon';
export { getBalanceColor } from './model/getBalanceColor';
export { PaymentModeControl } from './ui/PaymentModeControl';
export { UpiQrCard } from './ui/UpiQrCard';
export { useAccount } from './ui/useAccount';
