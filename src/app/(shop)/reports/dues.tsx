import { ErrorBoundary } from '~/shared/ui';
import { DuesReportView } from '~/view/dues-report';
import { OwnerOnly } from '~/widget/owner-only';

export default function DuesReportRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <DuesReportView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
