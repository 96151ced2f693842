import { formatXof } from '@kinkeli/core';
import { Children, memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavedAliases } from '../../../domain/accounts/useAccounts';
import { useAliasOffer } from '../../../domain/home/useAliasOffer';
import { useUnseenPayments } from '../../../domain/home/useHome';
import { useAskedBack } from '../../../domain/returns/useReturns';
import { usePausedForSafety, useUnseenFailures } from '../../../domain/schedules/useSchedules';
import { isClaimed } from '../../../domain/settings/useAliases';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useCramped } from '../../../shared/theme';
import { PausedSchedulesNotice } from '../../common/components/PausedSchedulesNotice';
import { RecallCard } from '../../returns/components/RecallCard';
import { useAppNavigation } from '../../routes';
import { AliasOffer, ClaimNotice } from './AliasNotices';
import { PaymentNotice, wordsFor } from './PaymentNotice';

/** Shows as many of its children as leave the balance and Send in view, and the rest on request. */
function Folded({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const all = Children.toArray(children);
  const room = useCramped().short ? 1 : 2;
  const count = all.length - room;
  if (open && count <= 0) setOpen(false);

  return (
    <>
      {open ? all : all.slice(0, room)}
      {count > 0 && (
        <View style={styles.toggle}>
          <Button
            kind="link"
            label={open ? t('home.fewerNotices') : t('home.moreNotices', { count })}
            onPress={() => setOpen(!open)}
          />
        </View>
      )}
    </>
  );
}

/** All that waits for the user on Home, the most pressing first. A pending payment is not here, as the list has it. */
export const Notices = memo(function Notices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { payments } = useUnseenPayments();
  const { failed, dismiss } = useUnseenFailures();
  const paused = usePausedForSafety();
  const claimed = useSavedAliases().filter(isClaimed);
  const askedBack = useAskedBack();
  // An active alias is announced by its notification. Any other needs explaining.
  const offer = useAliasOffer(({ status }) => status !== 'active' && navigation.navigate('Aliases'));

  const paymentsThat = (match: (words: ReturnType<typeof wordsFor>) => boolean) =>
    payments
      .filter(({ outcome }) => match(wordsFor(outcome)))
      .map((payment) => (
        <PaymentNotice
          key={payment.key}
          payment={payment}
          onOpen={() => navigation.navigate('Result', { paymentKey: payment.key })}
        />
      ));

  return (
    <Folded>
      {paymentsThat((words) => words === 'checking')}
      {paymentsThat((words) => words !== 'checking' && words !== 'pending' && words !== 'settled')}
      {failed.map((schedule) => (
        <Notice
          key={schedule.id}
          tone="error"
          text={t('home.runFailed', { amount: formatXof(schedule.amount), name: schedule.payee.name })}
          action={{ label: t('common.details'), onPress: () => navigation.navigate('Schedule', { id: schedule.id }) }}
          onDismiss={() => dismiss(schedule)}
        />
      ))}
      {paused > 0 && <PausedSchedulesNotice />}
      {claimed.map(({ id, value, claim }) => (
        <ClaimNotice key={id} number={value} claim={claim} />
      ))}
      {askedBack.map((payment) => (
        <RecallCard key={payment.id} toAnswer payment={payment} />
      ))}
      {paymentsThat((words) => words === 'settled')}
      {offer && <AliasOffer offer={offer} />}
    </Folded>
  );
});

const styles = StyleSheet.create({ toggle: { marginVertical: -12 } });
