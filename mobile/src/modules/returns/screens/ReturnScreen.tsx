import type { Transfer } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../../domain/connection/useOffline';
import { useTransaction } from '../../../domain/history/useTransaction';
import { useOffer, useReturnOrKeep } from '../../../domain/returns/useReturns';
import { Button, ButtonRow } from '../../../shared/components/Button';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Question } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { SubmitButton } from '../../common/components/Offline';
import { Screen } from '../../common/components/Screen';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { PaymentCard } from '../components/PaymentCard';
import { RecallCard } from '../components/RecallCard';
import { Story } from '../components/Story';

function Choice({ payment }: { payment: Transfer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useOffline();
  const offer = useOffer(payment);
  const [keeping, setKeeping] = useState(false);
  const { id, counterpartyName: name } = payment;
  const showDetail = () => navigation.popTo('Transaction', { id });
  const { giveBack, keep, doing, problem } = useReturnOrKeep(
    payment,
    (quoted) => navigation.navigate('Confirm', quoted),
    showDetail,
  );
  const asked = offer === 'answer';

  // An old notification leads here too, when there is nothing left to choose.
  if (!offer) {
    return (
      <Screen
        title={t('transfer.kinds.return.name')}
        footer={<Button label={t('common.details')} onPress={showDetail} />}
      >
        <PaymentCard payment={payment} />
        <ProblemNotice problem={problem} />
        <Story payment={payment} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ProblemNotice problem={problem} />
      <ButtonRow>
        {asked && (
          <Button
            grow
            kind="secondary"
            label={t('returns.keep.action')}
            busy={doing === 'keep'}
            disabled={offline}
            onPress={() => setKeeping(true)}
          />
        )}
        <SubmitButton grow label={t('returns.give.return')} busy={doing === 'return'} onPress={giveBack} />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('returns.give.action')} footer={footer}>
      {asked ? <RecallCard payment={payment} /> : <PaymentCard payment={payment} />}
      {asked && <Text>{t('returns.give.decide')}</Text>}
      <Notice tone="warning" icon="shield-outline" text={t('returns.give.safety')} />
      <Text variant="caption" tone="muted">
        {t('returns.give.terms')}
      </Text>
      {keeping && (
        <Question
          title={t('returns.keep.title')}
          text={t('returns.keep.text', { name })}
          confirm={t('returns.keep.confirm')}
          onConfirm={keep}
          onClose={() => setKeeping(false)}
        />
      )}
    </Screen>
  );
}

export function ReturnScreen({ route }: ScreenProps<'Return'>) {
  const { t } = useTranslation();
  const { transfer, ...status } = useTransaction(route.params.id);
  if (transfer) return <Choice payment={transfer} />;
  return (
    <Screen title={t('returns.give.action')}>
      <Placeholder {...status} />
    </Screen>
  );
}
