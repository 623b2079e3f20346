import { ErrorBoundary } from '~/shared/ui';
import { PurchaseHistoryView } from '~/view/purchase-history';

export default function PurchaseHistoryRoute() {
  return (
    <ErrorBoundary>
      <PurchaseHistoryView />
    </ErrorBoundary>
  );
}
