import type { QrPayload } from '@kinkeli/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLockedCode } from '../../../domain/qr/usePersonalCode';
import { useScreenGuard } from '../../../domain/session/useScreenGuard';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useBackButton } from '../../../shared/components/useBackButton';
import { Header } from '../../common/components/Header';
import { Page } from '../../common/components/Screen';
import { UnlockScreen } from '../../unlock/screens/UnlockScreen';
import { QrCard } from '../components/QrCard';

function LockedCode({ code, onUnlock }: { code: QrPayload; onUnlock: () => void }) {
  const { t } = useTranslation();
  useScreenGuard('keepAwake');
  useScreenGuard('allowCapture');
  useBackButton(onUnlock);

  return (
    <Page
      header={<Header title={t('myQr.title')} onBack={onUnlock} />}
      footer={<Button icon="lock-closed-outline" label={t('myQr.unlock')} onPress={onUnlock} />}
    >
      <QrCard code={code} />
      <Text variant="caption" tone="muted" centered>
        {t('myQr.locked')}
      </Text>
    </Page>
  );
}

/** What a locked app shows: Unlock, or the personal code, which is no secret. */
export function LockedScreen() {
  const { code, staysOnScreen } = useLockedCode();
  const [showingCode, setShowingCode] = useState(staysOnScreen);
  if (code && showingCode) return <LockedCode code={code} onUnlock={() => setShowingCode(false)} />;
  return <UnlockScreen onShowCode={code ? () => setShowingCode(true) : undefined} />;
}
