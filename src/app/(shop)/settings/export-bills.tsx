import { ErrorBoundary } from '~/shared/ui';
import { ExportBillsView } from '~/view/export-bills';
import { OwnerOnly } from '~/widget/owner-only';

export default function ExportBillsRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <ExportBillsView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
