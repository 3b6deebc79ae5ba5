import { Component, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui/primitives';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Discards whatever may have caused the error, before the children are mounted again. */
  onReset: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  resetError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="Sorry about that. Everything you’ve saved is safe."
          action={{ label: 'Try again', onPress: this.resetError }}
        />
      </Screen>
    );
  }
}
