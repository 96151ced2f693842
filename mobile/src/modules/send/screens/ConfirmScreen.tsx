import { formatXof } from '@kinkeli/core';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useBalanceAfter } from '../../../domain/payments/useBalanceAfter';
import { useConfirm, type Confirmation } from '../../../domain/payments/useConfirm';
import { useScreenGuard } from '../../../domain/session/useScreenGuard';
import { Button } from '../../../shared/components/Button';
import { DoubleTapGuard } from '../../../shared/components/DoubleTapGuard';
import { Notice } from '../../../shared/components/Notice';
import { AmountBox, Summary } from '../../../shared/components/Summary';
import { Text } from '../../../shared/components/Text';
import { useBalances } from '../../../shared/components/useBalances';
import { formatFee } from '../../../shared/money';
import { useAccountSheet } from '../../common/components/AccountPickers';
import { useHoldBack } from '../../common/components/LeaveGuard';
import { SubmitButton } from '../../common/components/Offline';
import { PayeeRow } from '../../common/components/PayeeRow';
import { PinPrompt } from '../../common/components/PinPrompt';
import { Screen } from '../../common/components/Screen';
import { requestFacts } from '../../common/requestFacts';
import { LocationSheet } from '../../requests/components/LocationSheet';
import type { ScreenProps } from '../../routes';

function screenFor(confirmation: Confirmation) {
  if ('paymentKey' in confirmation) return 'Result';
  return 'schedule' in confirmation ? 'Scheduled' : 'Schedules';
}

export function ConfirmScreen({ navigation, route }: ScreenProps<'Confirm'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const balances = useBalances();
  const { labelOf } = useAccounts();

  // Only the tabs stay beneath the next screen, so that Back cannot reach this one again.
  function leaveFor(name: string, params: object) {
    const next = { key: `${route.key}-result`, name, params };
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), next] }),
    );
  }
  const showResult = (confirmation: Confirmation) => leaveFor(screenFor(confirmation), confirmation);

  const { quote, interruption, locationOffer, mayShowUnpaid, busy, problem, prompt, confirm, changeAccount } =
    useConfirm(route.params, showResult);
  const { amount, fee, schedule, returnOf, recalledTransferId } = quote;
  const balanceAfter = useBalanceAfter(quote, busy);
  const accountSheet = useAccountSheet(quote.fromAccountId, (id) => changeAccount?.(id), true);
  useScreenGuard('blockCapture');
  useHoldBack(busy);

  const footer = (
    <>
      <SubmitButton
        icon="lock-closed-outline"
        label={t(schedule ? 'confirm.schedule' : returnOf ? 'returns.confirm.action' : 'confirm.pay')}
        {...{ busy, problem }}
        onPress={confirm}
      />
      <DoubleTapGuard />
    </>
  );

  return (
    <Screen title={t('confirm.title')} noBanner={busy} footer={footer} cover={prompt && <PinPrompt {...prompt} />}>
      {interruption && <Notice tone="warning" icon="refresh" text={t(`confirm.${interruption}`)} />}
      {mayShowUnpaid && <Notice tone="warning" text={t('requests.mayShowUnpaid', { name: quote.payee.name })} />}
      {recalledTransferId && (
        <Notice
          tone="warning"
          text={t('returns.confirm.instead', { name: quote.payee.name })}
          action={
            busy
              ? undefined
              : { label: t('returns.confirm.useReturn'), onPress: () => leaveFor('Return', { id: recalledTransferId }) }
          }
        />
      )}
      {quote.warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={t(`confirm.warnings.${warning}`)} />
      ))}
      <AmountBox label={t(returnOf ? 'returns.confirm.amount' : 'confirm.amount')} amount={formatXof(amount)} />
      <Summary
        facts={[
          [t('schedule.date'), schedule && dates.long(schedule.date)],
          [t('schedule.repeat'), schedule && t(`schedule.repeats.${schedule.repeat}`)],
          ...requestFacts(t, quote.request),
          [t('facts.fee'), formatFee(t, fee)],
          [t('facts.total'), fee > 0 && formatXof(amount + fee)],
          [t('facts.from'), labelOf(quote.fromAccountId)],
          [t('facts.balanceAfter'), !schedule && balances.format(balanceAfter)],
          [t('facts.reason'), quote.reason],
        ]}
      >
        <PayeeRow {...quote.payee} />
      </Summary>
      {changeAccount && accountSheet.open && (
        <Button
          small
          kind="secondary"
          icon="swap-horizontal"
          label={t('account.switch')}
          disabled={busy}
          onPress={accountSheet.open}
        />
      )}
      <Text variant="caption" tone="muted" centered>
        {t(schedule ? 'schedule.runsAt' : 'confirm.final')}
      </Text>
      {accountSheet.sheet}
      {locationOffer && <LocationSheet name={quote.payee.name} {...locationOffer} />}
    </Screen>
  );
}
