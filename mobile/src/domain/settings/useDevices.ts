import type { Device } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { reads } from '../store/reads';
import { useRemoval } from './useRemoval';

export function useDevices() {
  const { t } = useTranslation();
  const { api } = useServices();
  const { remove, ...status } = useRemoval('devices');

  const revoke = ({ id, model }: Device) =>
    remove(t('devices.revokeNamed', { model }), (signer) => api.identity.revokeDevice(id, signer));

  return { ...status, listing: listingOf<Device>(reads.useDevicesQuery()), revoke };
}
