import { ErrorBoundary } from '~/shared/ui';
import { BillsView } from '~/view/bills';

export default function BillsRoute() {
  return (
    <ErrorBoundary>
      <BillsView />
    </ErrorBoundary>
  );
}
