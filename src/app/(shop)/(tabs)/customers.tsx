import { ErrorBoundary } from '~/shared/ui';
import { CustomersView } from '~/view/customers';

export default function CustomersRoute() {
  return (
    <ErrorBoundary>
      <CustomersView />
    </ErrorBoundary>
  );
}
