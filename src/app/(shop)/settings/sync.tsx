import { ErrorBoundary } from '~/shared/ui';
import { SyncStatusView } from '~/view/sync-status';

export default function SyncStatusRoute() {
  return (
    <ErrorBoundary>
      <SyncStatusView />
    </ErrorBoundary>
  );
}
