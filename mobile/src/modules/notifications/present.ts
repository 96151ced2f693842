import { formatPhone, formatXof } from '@kinkeli/core';
import type { Notification } from '@kinkeli/core/api';
import type { TFunction } from 'i18next';
import type { IconName } from '../../shared/components/Icon';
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
  run: { icon: 'calendar-outline', tone: 'primary', subject: 'Schedule' },
  run_failed: { icon: 'calendar-outline', tone: 'error', subject: 'Schedule' },
  new_device: { ...SECURITY, subject: 'Devices' },
  device_revoked: { ...SECURITY, subject: 'Devices' },
  pin_changed: { ...SECURITY, subject: 'Devices' },
  pin_reset: { ...SECURITY, subject: 'Devices' },
  unusual_sign_in: { ...SECURITY, subject: 'Devices' },
  unusual_transfer: { ...SECURITY, subject: 'Transaction' },
  security: { ...SECURITY, subject: 'Devices' },
  alias_added: ALIAS,
  alias_removed: ALIAS,
  alias_refused: { ...ALIAS, tone: 'error' },
  record_incomplete: { ...ALIAS, tone: 'warning', subject: 'Support' },
  address_changed: { icon: 'qr-code-outline', tone: 'warning', subject: 'MyQr' },
} as const satisfies Record<string, { icon: IconName; tone: Tone; subject: string }>;

function kindOf({ type, event }: Notification): keyof typeof KINDS {
  const settled = event === 'settled';
  if (type === 'scheduled_run') return settled ? 'run' : 'run_failed';
  if (type === 'request_declined' && event === 'failed') return 'request_undelivered';
  if (event !== null && !settled && event !== 'rejected' && event !== 'failed' && event in KINDS) return event;
  if (type === 'transfer_out') return settled ? 'sent' : 'unpaid';
  return type === 'transfer_in' ? 'received' : type;
}

/** A notification as a row or a toast: what it says, and where a tap leads. */
export function present(notification: Notification, t: TFunction, navigation: Pick<Navigation, 'navigate'>) {
  const kind = kindOf(notification);
  const { icon, tone, subject } = KINDS[kind];
  const facts = { name: formatPhone(notification.name ?? ''), amount: formatXof(notification.amount ?? 0) };
  return {
    icon,
    tone,
    title: t(`notifications.kinds.${kind}.title`),
    subtitle: t(`notifications.kinds.${kind}.text`, facts),
    onPress() {
      if (subject === 'Devices' || subject === 'Aliases' || subject === 'Support' || subject === 'MyQr')
        navigation.navigate(subject);
      else navigation.navigate(subject, { id: notification.payloadId });
    },
  };
}
