import type { Alias } from '@kinkeli/core/api';
import type { Call } from '../http';
import type { Signer } from '../signer';

export const aliasesApi = (call: Call) => ({
  list: () => call('listAliases', {}),
  add: (alias: Pick<Alias, 'accountId' | 'type' | 'value'>, signer: Signer) =>
    call('addAlias', { input: { ...alias, authorisation: signer.authorise({ ...alias, type: 'addAlias' }) } }),
  resendCode: (id: string) => call('resendAliasCode', { id }),
  verify: (id: string, code: string) => call('verifyAlias', { id, input: { code } }),
  acceptOffer: (accountId: string) => call('acceptAliasOffer', { input: { accountId } }),
  move: (id: string, accountId: string, signer: Signer) =>
    call('moveAlias', {
      id,
      input: { accountId, authorisation: signer.authorise({ type: 'moveAlias', id, accountId }) },
    }),
  remove: (id: string, signer: Signer) =>
    call('removeAlias', { id, input: { authorisation: signer.authorise({ type: 'removeAlias', id }) } }),
});
