import { formatXof, REPEATS } from '@kinkeli/core';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAmountForm } from '../../../domain/payments/useAmountForm';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { SwitchRow } from '../../../shared/components/Row';
import { Segmented } from '../../../shared/components/Segmented';
import { useBalances } from '../../../shared/components/useBalances';
import { AccountField } from '../../common/components/AccountPickers';
import { RunDateField } from '../../common/components/DateField';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { AmountField, ReasonField } from '../../common/components/MoneyFields';
import { SubmitButton } from '../../common/components/Offline';
import { PayeeRow } from '../../common/components/PayeeRow';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

export function AmountScreen({ navigation, route }: ScreenProps<'Amount'>) {
  const { t } = useTranslation();
  const { payee, lockedAmount, schedulable } = route.params.recipient.lookup;
  const { control, edited, scheduled, leftToday, sendable, busy, problem, submit, ...form } = useAmountForm(
    route.params,
    (quoted) => navigation.navigate('Confirm', quoted),
  );
  const { hidden } = useBalances();
  const locked = lockedAmount !== null;
  const hints = [
    locked && t('amount.locked'),
    !scheduled && leftToday !== null && t('amount.leftToday', { amount: formatXof(leftToday) }),
  ];

  const footer = (
    <>
      {sendable !== undefined && (
        <Button
          small
          kind="secondary"
          label={t(hidden ? 'amount.useMostHidden' : 'amount.useMost', { amount: formatXof(sendable) })}
          onPress={() => form.setAmount(sendable)}
        />
      )}
      <SubmitButton label={t('common.continue')} {...{ busy, problem }} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('recipient.title')} footer={footer}>
      <Card>
        <PayeeRow {...payee} />
      </Card>
      <AmountField
        control={control}
        name="amount"
        check={form.checkAmount}
        problem={form.fundsProblem}
        readOnly={locked}
        autoFocus={!locked}
        hint={hints.filter(Boolean).join(' ')}
        onSubmitEditing={submit}
      />
      <ReasonField control={control} name="reason" />
      <AccountField control={control} name="accountId" title={t('facts.from')} except={form.destinationId} />
      {schedulable && (
        <Controller
          control={control}
          name="scheduled"
          render={({ field: { value, onChange } }) => (
            <Card>
              <SwitchRow
                icon="calendar-outline"
                title={t('amount.schedule')}
                subtitle={t('amount.scheduleHint')}
                {...{ value, onChange }}
              />
            </Card>
          )}
        />
      )}
      {scheduled && (
        <>
          <Controller
            control={control}
            name="repeat"
            render={({ field: { value, onChange } }) => (
              <Segmented
                label={t('schedule.repeat')}
                options={REPEATS}
                labelOf={(repeat) => t(`schedule.repeats.${repeat}`)}
                {...{ value, onChange }}
              />
            )}
          />
          <RunDateField control={control} name="date" />
        </>
      )}
      <LeaveGuard edited={edited} />
    </Screen>
  );
}
