import { ErrorBoundary } from '~/shared/ui';
import { ProductDetailView } from '~/view/product-detail';

export default function ProductDetailRoute() {
  return (
    <ErrorBoundary>
      <ProductDetailView />
    </ErrorBoundary>
  );
}
