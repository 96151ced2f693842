import { formatXof } from '@kinkeli/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { returnedShare } from '../../../domain/accounts/transfers';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useReceipt } from '../../../domain/history/useTransaction';
import { useResult } from '../../../domain/payments/useResult';
import { Button } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { AmountBox, Summary } from '../../../shared/components/Summary';
import { useBalances } from '../../../shared/components/useBalances';
import { formatFee } from '../../../shared/money';
import { PayeeRow } from '../../common/components/PayeeRow';
import { Screen } from '../../common/components/Screen';
import { useContactBank } from '../../common/useContactBank';
import { useCopyable } from '../../common/useCopyable';
import { RETURNED_LOOK, STATUS_LOOKS } from '../../history/transferLook';
import { MoneyBackOffer } from '../../returns/components/MoneyBackOffer';
import type { ScreenProps } from '../../routes';

const LOOKS = {
  ...STATUS_LOOKS,
  checking: { icon: 'spinner', tone: 'primary' },
  sending: { icon: 'spinner', tone: 'primary' },
  refused: STATUS_LOOKS.rejected,
  not_sent: STATUS_LOOKS.failed,
} as const;

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { describe } = useBalances();
  const { labelOf } = useAccounts();
  const { payment, transfer, outcome, known, unpaid, cause } = useResult(route.params.paymentKey, useIsFocused());
  const copyable = useCopyable();
  const contactBank = useContactBank();
  const receipt = useReceipt(transfer);
  if (!payment) return null;

  const earlierId = cause?.transferId;
  const { returnOf, draft } = payment;

  function headline() {
    const returned = transfer && returnedShare(transfer);
    if (returned) return { ...RETURNED_LOOK, title: t(`returns.${returned}.title`) };
    if (returnOf && outcome === 'settled') return { title: t('transfer.kinds.return.out'), text: t('returns.done') };
    return { title: t(`result.${outcome}.title`), text: cause ? describe(cause) : t(`result.${outcome}.text`) };
  }

  const footer = (
    <>
      <ProblemNotice problem={receipt.problem} />
      <Button
        kind={known ? 'primary' : 'secondary'}
        label={t('result.home')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );

  return (
    <Screen noBanner title={t('result.header')} footer={footer}>
      <Hero {...LOOKS[outcome]} {...headline()} />
      {unpaid && outcome !== 'corrected_unpaid' && (
        <Notice
          icon="shield-checkmark-outline"
          text={t(earlierId ? 'result.notPaidTwice' : 'result.nothingLeft')}
          action={
            earlierId
              ? { label: t('scan.seePayment'), onPress: () => navigation.navigate('Transaction', { id: earlierId }) }
              : undefined
          }
        />
      )}
      <AmountBox label={t('facts.amount')} amount={formatXof(payment.amount)} tone={unpaid ? 'muted' : 'primary'} />
      <Summary
        facts={[
          [t('facts.fee'), transfer && !unpaid && formatFee(t, transfer.fee)],
          [t('facts.from'), !unpaid && labelOf(payment.fromAccountId)],
          [t('facts.date'), transfer && dates.moment(transfer.settledAt ?? transfer.createdAt)],
          copyable(t('facts.reference'), transfer?.reference),
        ]}
      >
        <PayeeRow {...payment.payee} />
      </Summary>
      {receipt.share && (
        <Button
          small
          kind="secondary"
          icon="share-outline"
          label={t('receipt.share')}
          busy={receipt.busy}
          onPress={receipt.share}
        />
      )}
      {transfer && <MoneyBackOffer payment={transfer} />}
      {unpaid && !earlierId && (
        <Button
          small
          kind="secondary"
          icon="paper-plane-outline"
          label={t(returnOf ? 'returns.retry' : 'result.newPayment')}
          onPress={() =>
            returnOf ? navigation.replace('Return', { id: returnOf }) : navigation.replace('Recipient', { draft })
          }
        />
      )}
      {unpaid && <Button kind="link" {...contactBank} />}
    </Screen>
  );
}
