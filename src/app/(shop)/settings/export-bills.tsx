import { ErrorBoundary } from '~/shared/ui';
import { ExportBillsView } from '~/view/export-bills';

export default function ExportBillsRoute() {
  return (
    <ErrorBoundary>
      <ExportBillsView />
    </ErrorBoundary>
  );
}
