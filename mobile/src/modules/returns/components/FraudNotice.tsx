import { formatPhone } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useBank } from '../../../domain/settings/useSettings';
import { SupportNotice } from '../../common/components/AskTheBank';

export function FraudNotice() {
  const { t } = useTranslation();
  const phone = formatPhone(useBank().bank?.supportPhone ?? '').replaceAll(' ', '\u00a0');
  return <SupportNotice text={t('returns.ask.fraud', { phone })} />;
}
