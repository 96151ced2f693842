import { useTranslation } from 'react-i18next';
import { useBank } from '../../../domain/settings/useSettings';
import { unbrokenPhone } from '../../../shared/names';
import { SupportNotice } from '../../common/components/AskTheBank';

export function FraudNotice() {
  const { t } = useTranslation();
  const phone = unbrokenPhone(useBank().bank?.supportPhone ?? '');
  return <SupportNotice text={t('returns.ask.fraud', { phone })} />;
}
