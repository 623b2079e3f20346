import { ErrorBoundary } from '~/shared/ui';
import { ReportsView } from '~/view/reports';
import { OwnerOnly } from '~/widget/owner-only';

export default function ReportsRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <ReportsView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
