import { ErrorBoundary } from '~/shared/ui';
import { SalesDetailView } from '~/view/sales-detail';
import { OwnerOnly } from '~/widget/owner-only';

export default function SalesDetailRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <SalesDetailView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
