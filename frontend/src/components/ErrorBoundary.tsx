import { Component, type ReactNode } from 'react';
import { ErrorState, FixedScreen, Stack } from './ui';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a crashed tree with a screen whose Retry mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <FixedScreen>
        <Stack justify="center" isFlexible>
          <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
        </Stack>
      </FixedScreen>
    );
  }
}
