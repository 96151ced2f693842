import { useTranslation } from 'react-i18next';
import { useSchedules } from '../../../domain/schedules/useSchedules';
import { Hero } from '../../../shared/components/Hero';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { ScheduleEditor } from '../components/ScheduleEditor';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const { items, upToDate, problem, refresh } = useSchedules();
  const schedule = items?.find(({ id }) => id === route.params.id);

  if (schedule) return <ScheduleEditor key={schedule.id} schedule={schedule} />;
  return (
    <Screen title={t('schedule.title')}>
      {upToDate ? (
        <Hero alone icon="calendar-outline" tone="muted" title={t('schedule.done.deleted')} />
      ) : (
        <Placeholder {...{ problem, refresh }} />
      )}
    </Screen>
  );
}
