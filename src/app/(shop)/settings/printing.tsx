import { ErrorBoundary } from '~/shared/ui';
import { PrintSettingsView } from '~/view/print-settings';

export default function PrintSettingsRoute() {
  return (
    <ErrorBoundary>
      <PrintSettingsView />
    </ErrorBoundary>
  );
}
