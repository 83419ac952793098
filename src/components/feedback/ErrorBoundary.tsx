import { Component, type ReactNode } from 'react';

import { i18n } from '../../i18n';
import { StateView } from './StateView';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError?: () => void;
}

/** Replaces a subtree that failed to render with a message, and mounts it again on Retry. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <StateView
        icon="compass-outline"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.retry'),
          icon: 'refresh',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
