import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette, type Tone } from '../theme';

export function Spinner({ tone = 'primary', large }: { tone?: Tone; large?: boolean }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[tone]} size={large ? 'large' : 'small'} />
  );
}
