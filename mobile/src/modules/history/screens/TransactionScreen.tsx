import { formatXof } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { shownStatus } from '../../../domain/accounts/transfers';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useReceipt, useTransaction } from '../../../domain/history/useTransaction';
import { Button } from '../../../shared/components/Button';
import { Hero } from '../../../shared/components/Hero';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { AmountBox, Summary } from '../../../shared/components/Summary';
import { shortIdentifier } from '../../../shared/names';
import { PayeeRow } from '../../common/components/PayeeRow';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { didNotMove, signedAmount, STATUS_LOOKS } from '../transferLook';

function Details({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { labelOf } = useAccounts();
  const { direction, kind, errorCode, settledAt } = transfer;
  const status = shownStatus(transfer);
  const ordered = dates.moment(transfer.createdAt);
  const completed = settledAt && dates.moment(settledAt);
  const outgoing = direction === 'out';

  const explanation = [
    errorCode && t(`errors.${errorCode}`),
    outgoing && didNotMove(transfer) && t('result.nothingLeft'),
    status === 'pending' && t(outgoing ? 'result.pending.text' : 'transfer.incomingPending'),
  ];

  return (
    <>
      <Hero
        {...STATUS_LOOKS[status]}
        title={status === 'settled' && !outgoing ? t(`transfer.received.${kind}`) : t(`result.${status}.title`)}
        text={explanation.filter(Boolean).join(' ')}
      />
      <AmountBox
        label={t(`transfer.kinds.${kind}`)}
        amount={signedAmount(transfer)}
        tone={didNotMove(transfer) ? 'muted' : 'primary'}
      />
      <Summary
        facts={[
          [t('facts.status'), t(`transfer.status.${status}`)],
          [t(outgoing ? 'facts.payee' : 'facts.payer'), shortIdentifier(transfer.counterpartyId)],
          [t('facts.yourAccount'), labelOf(transfer.fromAccountId)],
          [t('facts.fee'), outgoing && !didNotMove(transfer) && formatXof(transfer.fee)],
          [t('facts.reason'), transfer.reason],
          [t('facts.method'), t(`transfer.methods.${transfer.method}`)],
          [t('facts.createdAt'), ordered !== completed && ordered],
          [t('facts.settledAt'), completed],
          [t('facts.reference'), transfer.reference],
        ]}
      >
        <PayeeRow name={transfer.counterpartyName} institution={transfer.institution} />
      </Summary>
    </>
  );
}

export function TransactionScreen({ route }: ScreenProps<'Transaction'>) {
  const { t } = useTranslation();
  const { transfer, ...status } = useTransaction(route.params.id, route.params.listed);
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
