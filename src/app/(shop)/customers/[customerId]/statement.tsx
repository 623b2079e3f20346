import { ErrorBoundary } from '~/shared/ui';
import { StatementView } from '~/view/statement';

export default function StatementRoute() {
  return (
    <ErrorBoundary>
      <StatementView />
    </ErrorBoundary>
  );
}
