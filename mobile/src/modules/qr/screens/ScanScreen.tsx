import { useTranslation } from 'react-i18next';
import { Screen } from '../../common/components/Screen';
import { Scanner } from '../components/Scanner';

export function ScanScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.title')}>
      <Scanner />
    </Screen>
  );
}
