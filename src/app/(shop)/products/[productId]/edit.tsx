import { ErrorBoundary } from '~/shared/ui';
import { EditProductView } from '~/view/product-form';
import { OwnerOnly } from '~/widget/owner-only';

export default function EditProductRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <EditProductView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
