import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/components/Button';
import { Hero } from '../shared/components/Hero';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Hero alone icon="alert" tone="error" title={t('common.notLoaded')} text={t('common.crashed')}>
      <Button small label={t('common.retry')} onPress={onRetry} />
    </Hero>
  );
}

/** A screen that throws would close the app, and stop it from following a payment. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
