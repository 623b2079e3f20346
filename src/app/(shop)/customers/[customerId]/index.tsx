import { ErrorBoundary } from '~/shared/ui';
import { CustomerDetailView } from '~/view/customer-detail';

export default function CustomerDetailRoute() {
  return (
    <ErrorBoundary>
      <CustomerDetailView />
    </ErrorBoundary>
  );
}
