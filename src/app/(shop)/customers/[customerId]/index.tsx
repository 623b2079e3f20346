import { useLocalSearchParams } from 'expo-router';

import { ErrorBoundary } from '~/shared/ui';
import { CustomerDetailView } from '~/view/customer-detail';

export default function CustomerDetailRoute() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <ErrorBoundary>
      <CustomerDetailView customerId={customerId} />
    </ErrorBoundary>
  );
}
