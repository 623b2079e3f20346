import { ErrorBoundary } from '~/shared/ui';
import { GstReturnView } from '~/view/gst-return';
import { OwnerOnly } from '~/widget/owner-only';

export default function GstReturnRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <GstReturnView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
