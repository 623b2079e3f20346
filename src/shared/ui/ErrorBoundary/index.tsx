import { Component, type ReactNode } from 'react';

import { useServices, type CrashReporter } from '~/shared/services';

import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';

interface BoundaryProps {
  children: ReactNode;
  crashReporter: CrashReporter;
}

class Boundary extends Component<BoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReporter.captureException(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}

/** Reports a render error of a route's view, and offers to render it again. */
export function ErrorBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices();
  return <Boundary crashReporter={crashReporter}>{children}</Boundary>;
}
