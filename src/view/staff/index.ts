export { StaffView } from './ui/StaffView';
