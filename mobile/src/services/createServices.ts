import { createI18n } from '../shared/i18n/createI18n';
import { accountsApi } from './api/accounts';
import { aliasesApi } from './api/aliases';
import { identityApi } from './api/identity';
import { notificationsApi } from './api/notifications';
import { requestsApi } from './api/requests';
import { schedulesApi } from './api/schedules';
import { transfersApi } from './api/transfers';
import { createAwaitedCode } from './awaitedCode';
import { createClient, type ClientEvents } from './client';
import type { Outside } from './outside';
import { createPresence } from './presence';
import { createSealedStorage } from './sealedStorage';
import type { Signer } from './signer';
import { createSignOuts } from './signOuts';
import { createVault } from './vault';

export function createServices(outside: Outside, events: ClientEvents) {
  const presence = createPresence();
  const { device } = outside;
  const vault = createVault(device);
  const { call, ...session } = createClient(outside.apiUrl, vault, presence, events);
  /** The PIN that was just entered, held while biometrics are on offer so that it is not asked for twice. */
  const offer: { signer: Signer | null } = { signer: null };
  /** The device that a sign-in is trying to register. */
  const registration: { attempt: Record<'ticket' | 'deviceToken' | 'secret', string> | null } = { attempt: null };

  return {
    device,
    push: outside.push,
    presence,
    vault,
    sealed: createSealedStorage(device, vault),
    session,
    offer,
    registration,
    signOuts: createSignOuts(device),
    awaitedCode: createAwaitedCode(device),
    i18n: createI18n(device.languages()),
    api: {
      identity: identityApi(call),
      accounts: accountsApi(call),
      transfers: transfersApi(call),
      requests: requestsApi(call),
      schedules: schedulesApi(call),
      aliases: aliasesApi(call),
      notifications: notificationsApi(call),
    },
  };
}

export type Services = ReturnType<typeof createServices>;
export type Api = Services['api'];
