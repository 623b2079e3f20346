import { ErrorBoundary } from '~/shared/ui';
import { StockRegisterView } from '~/view/stock-register';
import { OwnerOnly } from '~/widget/owner-only';

export default function StockRegisterRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <StockRegisterView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
