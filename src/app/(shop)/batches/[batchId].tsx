import { ErrorBoundary } from '~/shared/ui';
import { BatchDetailView } from '~/view/batch-detail';

export default function BatchDetailRoute() {
  return (
    <ErrorBoundary>
      <BatchDetailView />
    </ErrorBoundary>
  );
}
