import { ErrorBoundary } from '~/shared/ui';
import { BackupView } from '~/view/backup';
import { OwnerOnly } from '~/widget/owner-only';

export default function BackupRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <BackupView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
