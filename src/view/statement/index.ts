export { StatementView } from './ui/StatementView';
