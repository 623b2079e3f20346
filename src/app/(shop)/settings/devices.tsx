import { ErrorBoundary } from '~/shared/ui';
import { DevicesView } from '~/view/devices';
import { OwnerOnly } from '~/widget/owner-only';

export default function DevicesRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <DevicesView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
