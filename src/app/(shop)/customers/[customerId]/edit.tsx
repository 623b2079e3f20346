import { ErrorBoundary } from '~/shared/ui';
import { EditCustomerView } from '~/view/customer-form';
import { OwnerOnly } from '~/widget/owner-only';

export default function EditCustomerRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <EditCustomerView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
