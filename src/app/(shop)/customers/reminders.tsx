import { ErrorBoundary } from '~/shared/ui';
import { RemindersView } from '~/view/reminders';

export default function RemindersRoute() {
  return (
    <ErrorBoundary>
      <RemindersView />
    </ErrorBoundary>
  );
}
