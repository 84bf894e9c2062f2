import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { getServices } from '@/services/registry';

type ErrorBoundaryState = { hasError: boolean };

/** Reports a rendering error and offers to restart the interface. Stored data is not touched. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    getServices().crashReporter.recordError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="warning"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={
          <Button label={t('common.crash.restart')} onPress={() => this.setState({ hasError: false })} />
        }
      />
    );
  }
}
