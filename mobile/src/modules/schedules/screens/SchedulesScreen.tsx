import { formatXof } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../domain/accounts/useDates';
import { useSchedules } from '../../../domain/schedules/useSchedules';
import { Card } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Notice } from '../../../shared/components/Notice';
import { DayList } from '../../common/components/DayList';
import { MoneyRow } from '../../common/components/MoneyRow';
import { SubmitButton } from '../../common/components/Offline';
import { Screen } from '../../common/components/Screen';
import { lookOf } from '../../common/looks';
import type { ScreenProps } from '../../routes';
import { stateOf } from '../scheduleState';

const LOOKS = {
  active: { icon: 'calendar-outline', tone: 'primary' },
  delayed: { icon: 'time-outline', tone: 'warning' },
  paused: { icon: 'pause', tone: 'warning' },
  completed: { icon: 'flag-outline', tone: 'muted' },
  failed: { icon: 'alert', tone: 'error' },
} as const;

export function SchedulesScreen({ navigation, route }: ScreenProps<'Schedules'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const listing = useSchedules();
  const inDoubt = route.params?.mayBeScheduled;

  return (
    <Screen
      list
      title={t('schedule.listTitle')}
      footer={
        <SubmitButton
          icon="add"
          label={t('schedule.add')}
          onPress={() => navigation.navigate('Recipient', { scheduled: true })}
        />
      }
    >
      <DayList
        // A list that was read earlier would wrongly say that the payment was not scheduled.
        listing={inDoubt && !listing.upToDate ? { ...listing, items: undefined } : listing}
        header={inDoubt && <Notice tone="warning" text={t('schedule.mayExist')} />}
        renderItem={(schedule) => {
          const { id, payee, amount, repeat, nextRunAt, pausedForSafety } = schedule;
          const status = stateOf(schedule);
          return (
            <Card>
              <MoneyRow
                {...lookOf(LOOKS, status)}
                name={payee.name}
                detail={[status !== 'paused' && dates.relative(nextRunAt), t(`schedule.repeats.${repeat}`)]
                  .filter(Boolean)
                  .join(' · ')}
                note={pausedForSafety ? t('schedule.safety.note') : undefined}
                amount={formatXof(amount)}
                badge={{ label: t(`schedule.status.${status}`), tone: lookOf(LOOKS, status).tone }}
                onPress={() => navigation.navigate('Schedule', { id })}
              />
            </Card>
          );
        }}
        empty={<Hero alone icon="calendar-outline" title={t('schedule.empty.title')} text={t('schedule.empty.text')} />}
      />
    </Screen>
  );
}
