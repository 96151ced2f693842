import { parseIban } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { hasOutcome, isPaid, returnedShare, shownStatus } from '../../../domain/accounts/transfers';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { hasReceipt, kindOf, KINDS } from '../../../domain/history/kinds';
import { useReceipt, useTransaction } from '../../../domain/history/useTransaction';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Row } from '../../../shared/components/Row';
import { AmountBox, Summary } from '../../../shared/components/Summary';
import { formatFee } from '../../../shared/money';
import { shortIdentifier } from '../../../shared/names';
import { PayeeRow } from '../../common/components/PayeeRow';
import { Screen } from '../../common/components/Screen';
import { useCopyable } from '../../common/useCopyable';
import { MoneyBackOffer } from '../../returns/components/MoneyBackOffer';
import { Story } from '../../returns/components/Story';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { PayAgainButton } from '../components/PayAgainButton';
import { didNotMove, RETURNED_LOOK, rowLook, signedAmount, STATUS_LOOKS, statusBadge } from '../transferLook';

function Outcome({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { direction, errorCode } = transfer;
  const status = shownStatus(transfer);
  const kind = kindOf(transfer);
  const outgoing = direction === 'out';
  const returned = returnedShare(transfer);

  if (returned) return <Hero {...RETURNED_LOOK} title={t(`returns.${returned}.title`)} />;
  if (status === 'settled') {
    return (
      <Hero
        {...(hasReceipt(transfer) ? STATUS_LOOKS.settled : rowLook(transfer))}
        title={t(`transfer.kinds.${kind}.${direction}`)}
        text={kind === 'correction' ? t('transfer.aboutCorrection') : undefined}
      />
    );
  }
  const explanation =
    status === 'rejected' || status === 'failed'
      ? [errorCode && t(`errors.${errorCode}`), outgoing && t('result.nothingLeft')]
      : [t(status === 'pending' && !outgoing ? 'transfer.incomingPending' : `result.${status}.text`)];
  return (
    <Hero {...STATUS_LOOKS[status]} title={t(`result.${status}.title`)} text={explanation.filter(Boolean).join(' ')} />
  );
}

function LinkTo({ id, label }: { id: string | null; label: string }) {
  const navigation = useAppNavigation();
  return id && <Button small kind="secondary" label={label} onPress={() => navigation.push('Transaction', { id })} />;
}

function Details({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const dates = useDates();
  const copyable = useCopyable();
  const { labelOf } = useAccounts();
  const { counterpartyName: name, institution } = transfer;
  const ordered = dates.moment(transfer.createdAt);
  const completed = transfer.settledAt && isPaid(transfer) && dates.moment(transfer.settledAt);
  const outgoing = transfer.direction === 'out';
  // A correction or a posting has no payer, payee or method of its own.
  const betweenHolders = KINDS[kindOf(transfer)].receipt;
  const byNumber = outgoing && transfer.method === 'iban' && !parseIban(transfer.counterpartyId).ok;
  const charged = outgoing && !didNotMove(transfer) && (betweenHolders || transfer.fee > 0);

  return (
    <>
      <Outcome transfer={transfer} />
      <AmountBox
        label={t(`transfer.kinds.${kindOf(transfer)}.name`)}
        amount={signedAmount(transfer)}
        tone={hasOutcome(transfer) && !isPaid(transfer) ? 'muted' : 'primary'}
      />
      <Card>
        {transfer.kind === 'posting' ? (
          <Row icon={KINDS.posting.icon} title={name} subtitle={institution} />
        ) : (
          <PayeeRow {...{ name, institution }} />
        )}
      </Card>
      <Story payment={transfer} />
      <PayAgainButton transfer={transfer} />
      <MoneyBackOffer payment={transfer} />
      <LinkTo id={transfer.correctionId} label={t('transfer.seeCorrection')} />
      <LinkTo id={transfer.originalId} label={t('transfer.seeOriginal')} />
      <Summary
        facts={[
          [t('facts.status'), statusBadge(t, transfer).label],
          [t(outgoing ? 'facts.payee' : 'facts.payer'), betweenHolders && shortIdentifier(transfer.counterpartyId)],
          [t('facts.yourAccount'), labelOf(transfer.fromAccountId)],
          [t('facts.fee'), charged && formatFee(t, transfer.fee)],
          [t('facts.reason'), transfer.reason],
          [
            t('facts.method'),
            transfer.kind === 'payment' &&
              t(byNumber ? 'byNumber.account.label' : `transfer.methods.${transfer.method}`),
          ],
          [t('facts.createdAt'), ordered !== completed && ordered],
          [t('facts.settledAt'), completed],
          copyable(t('facts.reference'), transfer.reference),
        ]}
      />
    </>
  );
}

export function TransactionScreen({ route }: ScreenProps<'Transaction'>) {
  const { t } = useTranslation();
  const { transfer, ...status } = useTransaction(route.params.id);
  const { share, busy, problem } = useReceipt(transfer);

  const footer = share && (
    <>
      <ProblemNotice problem={problem} />
      <Button icon="share-outline" label={t('receipt.share')} busy={busy} onPress={share} />
    </>
  );

  return (
    <Screen title={t('transfer.title')} footer={footer}>
      {transfer ? <Details transfer={transfer} /> : <Placeholder {...status} />}
    </Screen>
  );
}
