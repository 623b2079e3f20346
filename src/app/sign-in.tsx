import { ErrorBoundary } from '~/shared/ui';
import { SignInView } from '~/view/sign-in';

export default function SignInRoute() {
  return (
    <ErrorBoundary>
      <SignInView />
    </ErrorBoundary>
  );
}
