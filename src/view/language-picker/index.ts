export { LanguagePickerView } from './ui/LanguagePickerView';
