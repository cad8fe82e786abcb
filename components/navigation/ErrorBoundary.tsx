import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, ScreenFrame } from '../ui';

interface ErrorBoundaryProps {
  /** Leaves the failed screen. Omit it where there is none to return to. */
  onBack?: () => void;
  children: ReactNode;
}

/** Replaces children that throw while rendering, and mounts them afresh on "Try again". */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RenderFailure
        onBack={this.props.onBack}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

interface RenderFailureProps {
  onBack?: () => void;
  onRetry: () => void;
}

function RenderFailure({ onBack, onRetry }: RenderFailureProps) {
  const { t } = useTranslation(['errors', 'common']);
  return (
    <ScreenFrame title={t('common:appName')} onBack={onBack}>
      <ErrorState
        title={t('renderFailed.title')}
        message={t('renderFailed.message')}
        onRetry={onRetry}
      />
    </ScreenFrame>
  );
}
