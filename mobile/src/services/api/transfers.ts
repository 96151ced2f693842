import { SECOND } from '@kinkeli/core';
import type { Input, Position, Quote } from '@kinkeli/core/api';
import { REPLY_TIMEOUT, type Call } from '../http';
import type { Signer } from '../signer';

export const transfersApi = (call: Call) => ({
  institutions: () => call('listInstitutions', {}),
  lookUp: (input: Input<'lookUp'>) => call('lookUp', { input }),
  removeBeneficiary: (id: string) => call('removeBeneficiary', { id }),
  quote: (input: Input<'createQuote'>) => call('createQuote', { input }),
  submit: (key: string, quote: Quote, signer: Signer, position?: Position) =>
    call('submitTransfer', {
      key,
      input: { quoteId: quote.id, proof: signer.prove({ type: 'pay', quote }, key), position },
    }),
  quoteReturn: (id: string) => call('quoteReturn', { id }),
  recall: (key: string, id: string, input: Input<'recallTransfer'>) => call('recallTransfer', { key, id, input }),
  refuseRecall: (id: string) => call('refuseRecall', { id }),
  findOutcome: (key: string) => call('findOutcome', { key }),
  read: (id: string, wait = 0, signal?: AbortSignal) =>
    call('getTransfer', { id, input: { wait } }, { signal, timeout: wait * SECOND + REPLY_TIMEOUT }),
  list: (accountId: string, input: Input<'listTransfers'>) => call('listTransfers', { id: accountId, input }),
});
