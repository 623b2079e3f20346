export { FirstDownloadView } from './ui/FirstDownloadView';
