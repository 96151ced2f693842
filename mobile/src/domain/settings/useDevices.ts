import type { Device } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useAuthoriser } from '../session/useAuthoriser';
import { useAppDispatch, useServices } from '../store/hooks';
import { listingOf } from '../store/listing';
import { readAgain, reads } from '../store/reads';

export function useDevices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const { authorise, busy, problem, prompt } = useAuthoriser();

  const revoke = ({ id, model }: Device) =>
    authorise({ text: t('devices.revokeNamed', { model }) }, (signer) =>
      api.identity.revokeDevice(id, signer).then(() => dispatch(readAgain('devices'))),
    );

  return { listing: listingOf<Device>(reads.useDevicesQuery()), busy, problem, prompt, revoke };
}
