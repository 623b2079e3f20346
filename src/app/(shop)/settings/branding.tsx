import { ErrorBoundary } from '~/shared/ui';
import { BrandingView } from '~/view/branding';
import { OwnerOnly } from '~/widget/owner-only';

export default function BrandingRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <BrandingView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
