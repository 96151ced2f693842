import { formatXof } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import type { TFunction } from 'i18next';
import type { IconName } from '../../shared/components/Icon';
import { unbrokenPhone } from '../../shared/names';
import type { Tone } from '../../shared/theme';
import type { Navigation } from '../routes';

const SECURITY = { icon: 'shield-outline', tone: 'warning' } as const;
const ALIAS = { icon: 'at', tone: 'primary', subject: 'Aliases' } as const;

const KINDS = {
  received: { icon: 'arrow-down', tone: 'success', subject: 'Transaction' },
  returned: { icon: 'arrow-undo-outline', tone: 'success', subject: 'Transaction' },
  posted: { icon: 'business-outline', tone: 'success', subject: 'Transaction' },
  sent: { icon: 'arrow-up', tone: 'primary', subject: 'Transaction' },
  unpaid: { icon: 'close', tone: 'error', subject: 'Transaction' },
  corrected: { icon: 'construct-outline', tone: 'warning', subject: 'Transaction' },
  request_received: { icon: 'download-outline', tone: 'primary', subject: 'Request' },
  request_accepted: { icon: 'checkmark', tone: 'success', subject: 'Request' },
  request_declined: { icon: 'close', tone: 'error', subject: 'Request' },
  request_undelivered: { icon: 'link-outline', tone: 'warning', subject: 'Request' },
  request_cancelled: { icon: 'ban-outline', tone: 'muted', subject: 'Request' },
  request_maybe_paid: { icon: 'help-outline', tone: 'warning', subject: 'Request' },
  recall_sent: { icon: 'arrow-undo-outline', tone: 'primary', subject: 'Transaction' },
  recall_received: { icon: 'arrow-undo-outline', tone: 'warning', subject: 'Return' },
  recall_refused: { icon: 'close', tone: 'error', subject: 'Transaction' },
  recall_unanswered: { icon: 'time-outline', tone: 'muted', subject: 'Transaction' },
  run: { icon: 'calendar-outline', tone: 'primary', subject: 'Schedule' },
  run_failed: { icon: 'calendar-outline', tone: 'error', subject: 'Schedule' },
  run_delayed: { icon: 'time-outline', tone: 'warning', subject: 'Schedule' },
  schedule_created: { ...SECURITY, subject: 'Schedules' },
  schedule_changed: { ...SECURITY, subject: 'Schedules' },
  schedules_paused: { ...SECURITY, subject: 'Schedules' },
  new_device: { ...SECURITY, subject: 'Devices' },
  device_revoked: { ...SECURITY, subject: 'Devices' },
  pin_changed: { ...SECURITY, subject: 'Devices' },
  pin_reset: { ...SECURITY, subject: 'Devices' },
  unusual_sign_in: { ...SECURITY, subject: 'Devices' },
  unusual_transfer: { ...SECURITY, subject: 'Transaction' },
  security: { ...SECURITY, subject: 'Devices' },
  alias_added: ALIAS,
  alias_removed: ALIAS,
  alias_moved: ALIAS,
  alias_off_record: { ...ALIAS, tone: 'warning' },
  alias_claimed: { ...ALIAS, tone: 'warning' },
  alias_suspended: { ...ALIAS, tone: 'error' },
  alias_kept: { ...ALIAS, tone: 'success' },
  alias_lost: { ...ALIAS, tone: 'error' },
  claim_refused: { ...ALIAS, tone: 'error' },
  alias_refused: { ...ALIAS, tone: 'error' },
  record_incomplete: { ...ALIAS, tone: 'warning', subject: 'Support' },
  address_changed: { icon: 'qr-code-outline', tone: 'warning', subject: 'MyQr' },
  unknown: { icon: 'notifications-outline', tone: 'muted', subject: 'Support' },
} as const satisfies Record<string, { icon: IconName; tone: Tone; subject: string }>;

type Kind = keyof typeof KINDS;

/** By type, then by event. A pair that is not here comes from a newer server, and could mean anything. */
const KIND_OF: Record<Notification['type'], Partial<Record<NonNullable<Notification['event']> | 'none', Kind>>> = {
  transfer_in: { settled: 'received', returned: 'returned', corrected: 'corrected', posted: 'posted' },
  transfer_out: { settled: 'sent', rejected: 'unpaid', failed: 'unpaid', corrected: 'corrected' },
  request_received: { none: 'request_received' },
  request_accepted: { none: 'request_accepted' },
  request_declined: { none: 'request_declined', failed: 'request_undelivered' },
  request_cancelled: { none: 'request_cancelled' },
  request_maybe_paid: { none: 'request_maybe_paid' },
  recall_sent: { none: 'recall_sent' },
  recall_received: { none: 'recall_received' },
  recall_refused: { none: 'recall_refused' },
  recall_unanswered: { none: 'recall_unanswered' },
  scheduled_run: { settled: 'run', rejected: 'run_failed', failed: 'run_failed', delayed: 'run_delayed' },
  security: {
    none: 'security',
    new_device: 'new_device',
    device_revoked: 'device_revoked',
    pin_changed: 'pin_changed',
    pin_reset: 'pin_reset',
    unusual_sign_in: 'unusual_sign_in',
    unusual_transfer: 'unusual_transfer',
    alias_added: 'alias_added',
    alias_removed: 'alias_removed',
    alias_moved: 'alias_moved',
    alias_off_record: 'alias_off_record',
    alias_claimed: 'alias_claimed',
    alias_suspended: 'alias_suspended',
    alias_kept: 'alias_kept',
    alias_lost: 'alias_lost',
    claim_refused: 'claim_refused',
    alias_refused: 'alias_refused',
    record_incomplete: 'record_incomplete',
    address_changed: 'address_changed',
    schedule_created: 'schedule_created',
    schedule_changed: 'schedule_changed',
    schedules_paused: 'schedules_paused',
  },
};

const kindOf = ({ type, event }: Notification): Kind => KIND_OF[type]?.[event ?? 'none'] ?? 'unknown';

/** A notification as a row or a toast: what it says, and where a tap leads. */
export function present(notification: Notification, t: TFunction, navigation: Pick<Navigation, 'navigate'>) {
  const kind = kindOf(notification);
  const { icon, tone, subject } = KINDS[kind];
  const facts = { name: unbrokenPhone(notification.name ?? ''), amount: formatXof(notification.amount ?? 0) };
  return {
    icon,
    tone,
    title: t(`notifications.kinds.${kind}.title`),
    subtitle: t(`notifications.kinds.${kind}.text`, facts),
    onPress() {
      // A run that failed leads to its schedule, which says why and can be resumed.
      if (kind === 'run' && notification.transferId)
        navigation.navigate('Transaction', { id: notification.transferId });
      else if (subject === 'Schedules') navigation.navigate(subject);
      else if (subject === 'Devices' || subject === 'Aliases' || subject === 'Support' || subject === 'MyQr')
        navigation.navigate(subject);
      else navigation.navigate(subject, { id: notification.payloadId });
    },
  };
}
