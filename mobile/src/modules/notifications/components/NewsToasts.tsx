import type { Notification } from '@kinkeli/core/api';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { isPaymentIn } from '../../../domain/notifications/isPaymentIn';
import { useUnannounced } from '../../../domain/notifications/useNotifications';
import { useAppSelector } from '../../../domain/store/hooks';
import { showToast, Toasts } from '../../../shared/components/Toasts';
import type { Routes } from '../../routes';
import { present } from '../present';

/** Shows toasts, and makes one of each notification that the screen in front does not show by itself. */
export function NewsToasts({ navigation }: { navigation: NavigationContainerRef<Routes> }) {
  const { t } = useTranslation();
  const { news, markAnnounced } = useUnannounced();
  const onMyQr = useAppSelector((state) => state.myQr.displayed?.accountId);

  const announce = useEffectEvent((notification: Notification) => {
    markAnnounced();
    if (isPaymentIn(notification) && notification.accountId === onMyQr) return;
    const front = navigation.isReady() && navigation.getCurrentRoute()?.name;
    const toast = present(notification, t, navigation);
    // A tap must not pull the user away from a payment that is being confirmed.
    showToast(front === 'Confirm' ? { ...toast, onPress: undefined } : toast);
  });

  useEffect(() => {
    if (news) announce(news);
  }, [news]);

  return <Toasts />;
}
