export { GrossMarginView } from './ui/GrossMarginView';
