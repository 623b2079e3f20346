import { ErrorBoundary } from '~/shared/ui';
import { DaySummaryView } from '~/view/day-summary';
import { OwnerOnly } from '~/widget/owner-only';

export default function DaySummaryRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <DaySummaryView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
