import { ErrorBoundary } from '~/shared/ui';
import { NewCustomerView } from '~/view/customer-form';

export default function NewCustomerRoute() {
  return (
    <ErrorBoundary>
      <NewCustomerView />
    </ErrorBoundary>
  );
}
