import { ErrorBoundary } from '~/shared/ui';
import { NewProductView } from '~/view/product-form';
import { OwnerOnly } from '~/widget/owner-only';

export default function NewProductRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <NewProductView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
