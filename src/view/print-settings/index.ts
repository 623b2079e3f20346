export { PrintSettingsView } from './ui/PrintSettingsView';
