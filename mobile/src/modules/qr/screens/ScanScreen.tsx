import { useTranslation } from 'react-i18next';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { Scanner } from '../components/Scanner';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.title')}>
      <Scanner onFound={(recipient) => navigation.navigate('Amount', { recipient })} />
    </Screen>
  );
}
