import { ErrorBoundary } from '~/shared/ui';
import { ArchivedCustomersView } from '~/view/archived-customers';

export default function ArchivedCustomersRoute() {
  return (
    <ErrorBoundary>
      <ArchivedCustomersView />
    </ErrorBoundary>
  );
}
