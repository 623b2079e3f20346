export { HomeView } from './ui/HomeView';
