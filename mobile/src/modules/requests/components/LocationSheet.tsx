import { useTranslation } from 'react-i18next';
import { useLocationOffer } from '../../../domain/requests/useLocationOffer';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';

interface Props {
  name: string;
  /** Cash back cannot be paid without a position. */
  cashBack: boolean;
  onContinue: (located: boolean) => void;
  onClose: () => void;
}

export function LocationSheet({ name, cashBack, onContinue, onClose }: Props) {
  const { t } = useTranslation();
  const { allow, busy, unavailable } = useLocationOffer(() => onContinue(true));
  return (
    <Sheet title={t('requests.location.title')} onClose={onClose}>
      <Text tone="muted">{t(cashBack ? 'requests.location.cashBackText' : 'requests.location.text', { name })}</Text>
      {unavailable && <Notice tone="warning" text={t('requests.location.unavailable')} />}
      <Button label={t('requests.location.allow')} busy={busy} onPress={allow} />
      {cashBack ? (
        <Button kind="link" label={t('common.cancel')} onPress={onClose} />
      ) : (
        <Button kind="link" label={t('requests.location.skip')} onPress={() => onContinue(false)} />
      )}
    </Sheet>
  );
}
