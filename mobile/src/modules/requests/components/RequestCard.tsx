import { formatPhone, formatXof } from '@kinkeli/core';
import type { PaymentRequest } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import { useRequestAnswer } from '../../../domain/requests/useRequests';
import { Button, ButtonRow } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Question } from '../../../shared/components/Sheet';
import { Summary } from '../../../shared/components/Summary';
import { Text } from '../../../shared/components/Text';
import { showToast } from '../../../shared/components/Toasts';
import { IncompleteRecordNotice } from '../../common/components/AskTheBank';
import { MoneyRow } from '../../common/components/MoneyRow';
import { lookOf } from '../../common/looks';
import { requestFacts } from '../../common/requestFacts';
import { useAppNavigation } from '../../routes';
import { BlockButton } from './BlockButton';
import { ClosedRequest } from './ClosedRequest';
import { DeclineSheet } from './DeclineSheet';
import { LocationSheet } from './LocationSheet';
import { PaymentQuestion } from './PaymentQuestion';

const LOOKS = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  accepted: { icon: 'checkmark', tone: 'success' },
  declined: { icon: 'close', tone: 'error' },
  cancelled: { icon: 'ban-outline', tone: 'muted' },
  expired: { icon: 'time-outline', tone: 'muted' },
} as const;

/** In a list, a closed request is a row that leads to its own screen, where it is `opened`. */
export function RequestCard({ request: listed, opened }: { request: PaymentRequest; opened?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const offline = useOffline();
  const answer = useRequestAnswer(listed, (quoted) => navigation.navigate('Confirm', quoted));
  const { request, status, answering, problem, payable, accept, locationOffer, share } = answer;
  const [closing, setClosing] = useState(false);

  const { reason, beingPaid, shareUrl, possiblePayment } = request;
  const terms = {
    amount: formatXof(request.amount),
    name: request.counterpartyName ?? formatPhone(request.payerAlias),
  };
  const received = request.direction === 'received';
  const closure = received ? 'decline' : 'cancel';
  const pending = status === 'pending';
  const facts = requestFacts(t, request.details);
  const about = pending ? request.institution : (reason ?? request.details?.documentNumber ?? request.institution);
  const block = received && <BlockButton name={terms.name} answer={answer} />;

  const answers = possiblePayment ? (
    <PaymentQuestion answer={answer} />
  ) : (
    <>
      {!payable && <Notice tone="warning" text={t('errors.REQUEST_NOT_PAYABLE')} />}
      {received && payable && <Text variant="strong">{t('requests.youWillPay', terms)}</Text>}
      <Text variant="caption" tone="muted">
        {t('requests.expires', { when: dates.when(request.expiresAt) })}
      </Text>
      {!!shareUrl && <Notice text={t('requests.unreachable')} />}
      {!!shareUrl && <IncompleteRecordNotice />}
      <ButtonRow>
        <Button
          grow
          small
          kind="danger"
          label={t(`requests.${closure}.action`)}
          busy={answering === closure}
          disabled={offline}
          onPress={() => setClosing(true)}
        />
        {received && payable && (
          <Button
            grow
            small
            label={t('requests.accept')}
            busy={answering === 'accept'}
            disabled={offline}
            onPress={accept}
          />
        )}
        {!!shareUrl && (
          <Button
            grow
            small
            label={t('requests.shareLink')}
            onPress={() =>
              share(t('requests.shareText', { amount: terms.amount, url: shareUrl }), () =>
                showToast({ title: t('requests.linkCopied') }),
              )
            }
          />
        )}
      </ButtonRow>
      {block}
    </>
  );

  const card = (
    <Card>
      <MoneyRow
        {...lookOf(LOOKS, status)}
        {...terms}
        detail={[dates.time(request.createdAt), about].filter(Boolean).join(' · ')}
        badge={{ label: t(`requests.status.${status}`), tone: lookOf(LOOKS, status).tone }}
        onPress={pending || opened ? undefined : () => navigation.navigate('Request', { id: request.id })}
      />
      {pending && (
        <View style={styles.body}>
          {!!reason && <Text>{t('requests.reason', { reason })}</Text>}
          {facts.length > 0 && <Summary facts={facts} />}
          {beingPaid ? <Notice icon="hourglass-outline" text={t('requests.beingPaid')} /> : answers}
          <ProblemNotice problem={problem} />
        </View>
      )}
      {locationOffer && <LocationSheet name={terms.name} {...locationOffer} />}
      {closing && received && <DeclineSheet {...terms} onDecline={answer.decline} onClose={() => setClosing(false)} />}
      {closing && !received && (
        <Question
          danger
          title={t('requests.cancel.title')}
          text={t(shareUrl ? 'requests.cancel.linkText' : 'requests.cancel.text', terms)}
          confirm={t('requests.cancel.confirm')}
          cancel={t('requests.keep')}
          onConfirm={answer.cancel}
          onClose={() => setClosing(false)}
        />
      )}
    </Card>
  );
  if (pending || !opened) return card;
  return (
    <>
      {card}
      <ClosedRequest request={request} expired={status === 'expired'} />
      {block}
      <ProblemNotice problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({ body: { gap: 8, paddingHorizontal: 14, paddingBottom: 14 } });
