import { RECALL_REASONS } from '@kinkeli/core';
import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useTransaction } from '../../../domain/history/useTransaction';
import { useRecall } from '../../../domain/returns/useReturns';
import { Section } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Choices } from '../../../shared/components/Sheet';
import { SubmitButton } from '../../common/components/Offline';
import { Screen } from '../../common/components/Screen';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { FraudNotice } from '../components/FraudNotice';
import { PaymentCard } from '../components/PaymentCard';

function RecallForm({ payment }: { payment: Transfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, counterpartyName: name, fee } = payment;
  const { reason, setReason, ask, busy, problem } = useRecall(payment, () => navigation.popTo('Transaction', { id }));

  const footer = (
    <>
      {reason === 'fraud' && <FraudNotice />}
      <SubmitButton label={t('returns.ask.send')} disabled={!reason} {...{ busy, problem }} onPress={ask} />
    </>
  );

  return (
    <Screen title={t('returns.ask.action')} footer={footer}>
      <PaymentCard payment={payment} />
      <Notice text={[t('returns.ask.decides', { name }), fee > 0 && t('returns.ask.fee')].filter(Boolean).join(' ')} />
      <Section title={t('returns.ask.why')}>
        <Choices
          title={t('returns.ask.why')}
          choices={RECALL_REASONS.map((value) => ({ value, title: t(`returns.reasons.${value}`) }))}
          value={reason}
          onChoose={setReason}
        />
      </Section>
    </Screen>
  );
}

/** It opens only from a payment that is on screen, so the store holds that. */
export function RecallScreen({ route }: ScreenProps<'Recall'>) {
  const { transfer } = useTransaction(route.params.id);
  return transfer && <RecallForm payment={transfer} />;
}
