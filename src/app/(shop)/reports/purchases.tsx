import { ErrorBoundary } from '~/shared/ui';
import { PurchaseSummaryView } from '~/view/purchase-summary';
import { OwnerOnly } from '~/widget/owner-only';

export default function PurchaseSummaryRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <PurchaseSummaryView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
