import { ErrorBoundary } from '~/shared/ui';
import { BillDetailView } from '~/view/bill-detail';

export default function BillRoute() {
  return (
    <ErrorBoundary>
      <BillDetailView />
    </ErrorBoundary>
  );
}
