import { ErrorBoundary } from '~/shared/ui';
import { NewBillView } from '~/view/new-bill';

export default function NewBillRoute() {
  return (
    <ErrorBoundary>
      <NewBillView />
    </ErrorBoundary>
  );
}
