import { ErrorBoundary } from '~/shared/ui';
import { DataImportView } from '~/view/data-import';
import { OwnerOnly } from '~/widget/owner-only';

export default function DataImportRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <DataImportView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
