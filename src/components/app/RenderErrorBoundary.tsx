import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from '../../screens/RecoveryScreen';

interface RenderErrorBoundaryState {
  hasError: boolean;
}

/** Alert delivery runs in the store, so it continues while this shows the recovery screen. */
export class RenderErrorBoundary extends Component<
  PropsWithChildren,
  RenderErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
