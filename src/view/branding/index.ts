export { BrandingView } from './ui/BrandingView';
