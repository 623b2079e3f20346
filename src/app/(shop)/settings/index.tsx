import { ErrorBoundary } from '~/shared/ui';
import { SettingsView } from '~/view/settings';

export default function SettingsRoute() {
  return (
    <ErrorBoundary>
      <SettingsView />
    </ErrorBoundary>
  );
}
