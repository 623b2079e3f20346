import { ErrorBoundary } from '~/shared/ui';
import { NotFoundView } from '~/view/not-found';

export default function NotFoundRoute() {
  return (
    <ErrorBoundary>
      <NotFoundView />
    </ErrorBoundary>
  );
}
