export { RemindersView } from './ui/RemindersView';
