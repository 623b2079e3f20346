import { ErrorBoundary } from '~/shared/ui';
import { ExpiryListView } from '~/view/expiry-list';
import { OwnerOnly } from '~/widget/owner-only';

export default function ExpiryListRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <ExpiryListView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
