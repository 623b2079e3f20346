import { ErrorBoundary } from '~/shared/ui';
import { LanguagePickerView } from '~/view/language-picker';

export default function LanguagePickerRoute() {
  return (
    <ErrorBoundary>
      <LanguagePickerView />
    </ErrorBoundary>
  );
}
