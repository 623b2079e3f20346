export { OwnerOnly } from './ui/OwnerOnly';
