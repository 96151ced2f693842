import { useTranslation } from 'react-i18next';
import type { Action } from '../../shared/components/Notice';
import { useAppNavigation } from '../routes';

export function useContactBank(): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('support.contact'), onPress: () => navigation.navigate('Support') };
}
