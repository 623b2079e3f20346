export { DevicesView } from './ui/DevicesView';
