import { ErrorBoundary } from '~/shared/ui';
import { ShopDetailsView } from '~/view/shop-details';

export default function ShopDetailsRoute() {
  return (
    <ErrorBoundary>
      <ShopDetailsView />
    </ErrorBoundary>
  );
}
