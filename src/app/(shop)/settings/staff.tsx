import { ErrorBoundary } from '~/shared/ui';
import { StaffView } from '~/view/staff';
import { OwnerOnly } from '~/widget/owner-only';

export default function StaffRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <StaffView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
