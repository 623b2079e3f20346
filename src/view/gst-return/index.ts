export { GstReturnView } from './ui/GstReturnView';
