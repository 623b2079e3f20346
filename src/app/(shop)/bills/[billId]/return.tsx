import { ErrorBoundary } from '~/shared/ui';
import { SalesReturnView } from '~/view/sales-return';
import { OwnerOnly } from '~/widget/owner-only';

export default function SalesReturnRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <SalesReturnView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
