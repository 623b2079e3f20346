import { useLocalSearchParams } from 'expo-router';

import { ErrorBoundary } from '~/shared/ui';
import { StatementView } from '~/view/statement';

export default function StatementRoute() {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <ErrorBoundary>
      <StatementView customerId={customerId} />
    </ErrorBoundary>
  );
}
