import { ErrorBoundary } from '~/shared/ui';
import { HomeView } from '~/view/home';

export default function HomeRoute() {
  return (
    <ErrorBoundary>
      <HomeView />
    </ErrorBoundary>
  );
}
