import { ErrorBoundary } from '~/shared/ui';
import { AddStockView } from '~/view/add-stock';
import { OwnerOnly } from '~/widget/owner-only';

export default function AddStockRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <AddStockView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
