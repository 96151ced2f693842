import { useTranslation } from 'react-i18next';
import { usePausedForSafety } from '../../../domain/schedules/useSchedules';
import { Notice } from '../../../shared/components/Notice';
import { useAppNavigation } from '../../routes';

/** Stays until each schedule that the bank paused has been resumed, deleted or kept paused. */
export function PausedSchedulesNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = usePausedForSafety();
  const action = { label: t('schedule.seeAll'), onPress: () => navigation.navigate('Schedules') };
  if (count === 0) return null;
  return <Notice tone="warning" icon="shield-outline" text={t('schedule.safety.count', { count })} action={action} />;
}
