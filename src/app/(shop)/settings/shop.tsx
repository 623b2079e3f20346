import { ErrorBoundary } from '~/shared/ui';
import { ShopDetailsView } from '~/view/shop-details';
import { OwnerOnly } from '~/widget/owner-only';

export default function ShopDetailsRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <ShopDetailsView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
