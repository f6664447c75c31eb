import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { noteError } from '@/platform/errorLog';
import { Button } from './Button';
import { CopyDetails } from './CopyDetails';
import { EmptyState } from './EmptyState';
import { Body, Screen } from './Screen';

interface BoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

function Crashed({ onBack, onRetry }: { onBack?: () => void; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('app.name')} onBack={onBack}>
      <Body>
        <EmptyState icon="error-outline" title={t('failure.screenTitle')} text={t('failure.screenText')}>
          <Button title={t('common.retry')} onPress={onRetry} testID="retry" />
          <CopyDetails />
        </EmptyState>
      </Body>
    </Screen>
  );
}

export class ErrorBoundary extends Component<BoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    noteError('screen', error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onBack={this.props.onBack} onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
