import { formatXof } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { Button } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { AmountBox, Summary } from '../../../shared/components/Summary';
import { formatFee } from '../../../shared/money';
import { PayeeRow } from '../../common/components/PayeeRow';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

/** The result of confirming a payment that has a date. */
export function ScheduledScreen({ navigation, route }: ScreenProps<'Scheduled'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { labelOf } = useAccounts();
  const { payee, amount, fee, nextRunAt, repeat, fromAccountId } = route.params.schedule;

  return (
    <Screen
      title={t('result.header')}
      footer={<Button label={t('schedule.seeAll')} onPress={() => navigation.replace('Schedules')} />}
    >
      <Hero icon="calendar-outline" title={t('schedule.created.title')} text={t('schedule.created.text')} />
      <AmountBox label={t('facts.amount')} amount={formatXof(amount)} />
      <Summary
        facts={[
          [t('schedule.date'), dates.long(nextRunAt)],
          [t('schedule.repeat'), t(`schedule.repeats.${repeat}`)],
          [t('facts.fee'), formatFee(t, fee)],
          [t('facts.from'), labelOf(fromAccountId)],
        ]}
      >
        <PayeeRow {...payee} />
      </Summary>
    </Screen>
  );
}
