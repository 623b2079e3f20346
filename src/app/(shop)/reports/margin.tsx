import { ErrorBoundary } from '~/shared/ui';
import { GrossMarginView } from '~/view/gross-margin';
import { OwnerOnly } from '~/widget/owner-only';

export default function GrossMarginRoute() {
  return (
    <ErrorBoundary>
      <OwnerOnly>
        <GrossMarginView />
      </OwnerOnly>
    </ErrorBoundary>
  );
}
