export { SignInView } from './ui/SignInView';
