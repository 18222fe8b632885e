import { useTranslation } from '@bank/client/i18n';
import { CircleAlert } from 'lucide-react';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/Feedback';

function ReloadPrompt() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('ui.loadFailed')}
      message={t('desktop.states.reloadHint')}
      action={<Button onClick={() => window.location.reload()}>{t('desktop.states.reload')}</Button>}
    />
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? <ReloadPrompt /> : this.props.children;
  }
}
