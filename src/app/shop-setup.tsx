import { ErrorBoundary } from '~/shared/ui';
import { ShopSetupView } from '~/view/shop-setup';

export default function ShopSetupRoute() {
  return (
    <ErrorBoundary>
      <ShopSetupView />
    </ErrorBoundary>
  );
}
