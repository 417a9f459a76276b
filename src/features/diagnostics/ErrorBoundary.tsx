import { Component, type ContextType, type ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { resetNavigation } from '@/navigation/navigationRef';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  /** For the error report. The default is the screen that was last in front. */
  screenName?: string;
  children: ReactNode;
}

/** Reports an error thrown during rendering, and shows the recovery screen instead of its children. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  static contextType = ServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    const services = this.context as ContextType<typeof ServicesContext>;
    void services?.errorReporter.report(error, this.props.screenName);
  }

  private readonly retry = () => this.setState({ hasError: false });

  private readonly goHome = () => {
    resetNavigation();
    this.retry();
  };

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen onRetry={this.retry} onGoHome={this.goHome} />;
    }
    return this.props.children;
  }
}
