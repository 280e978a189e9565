import { Component, type ReactNode } from 'react';
import { RenderErrorScreen } from './RenderErrorScreen';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** An uncaught render error would terminate the process, and with it the music. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
