import { ErrorBoundary } from '~/shared/ui';
import { CategoriesView } from '~/view/categories';
import { OwnerOnly } from '~/widget/owner-only';

export default function CategoriesRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <CategoriesView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
