import { ErrorBoundary } from '~/shared/ui';
import { ProductsView } from '~/view/products';

export default function ProductsRoute() {
  return (
    <ErrorBoundary>
      <ProductsView />
    </ErrorBoundary>
  );
}
