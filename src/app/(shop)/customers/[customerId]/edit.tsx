import { useLocalSearchParams } from 'expo-router';

import { ErrorBoundary } from '~/shared/ui';
import { EditCustomerView } from '~/view/customer-form';
import { OwnerOnly } from '~/widget/owner-only';

export default function EditCustomerRoute() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <EditCustomerView customerId={customerId} />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
