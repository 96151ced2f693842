import { useTranslation } from 'react-i18next';
import type { PinRequest } from '../../../domain/session/useAuthoriser';
import { useBackButton } from '../../../shared/components/useBackButton';
import { Header } from './Header';
import { PinEntry } from './PinEntry';
import { Page } from './Screen';

/** The `cover` of a screen whose action waits for the PIN. */
export function PinPrompt({ cancel, offline, ...entry }: PinRequest) {
  const { t } = useTranslation();
  useBackButton(cancel);
  const title = offline ? 'common.offline' : entry.busy ? 'pin.waiting' : 'pin.enter';
  return (
    <Page header={<Header title={t('pin.authorisation')} onBack={cancel} />}>
      <PinEntry {...entry} disabled={offline} title={t(title)} />
    </Page>
  );
}
