import { endpoints, IDEMPOTENCY_HEADER, proofMessage, VERSION, VERSION_HEADER } from '@kinkeli/core';
import { contract, values } from '@kinkeli/core/api';
import { deepStrictEqual } from 'node:assert';
import { createHmac, randomBytes, randomUUID } from 'node:crypto';

/** Calls the API and returns the body, with the HTTP status as `http`. Every body is held against the contract. */
export async function call(url, name, { id, key, input, bearer, headers } = {}) {
  const { method, path } = endpoints[name];
  const query = method === 'get' && input ? `?${new URLSearchParams(input)}` : '';
  const response = await fetch(url + path.replace(':id', id) + query, {
    method: method.toUpperCase(),
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${bearer}`,
      [VERSION_HEADER]: VERSION,
      ...(key && { [IDEMPOTENCY_HEADER]: key }),
      ...headers,
    },
    body: method === 'get' ? undefined : JSON.stringify(input),
  });
  const body = await response.json();
  deepStrictEqual(body, (response.ok ? contract[name].output : values.refusal).parse(body));
  return Object.defineProperty(body, 'http', { value: response.status });
}

export const randomKey = () => randomBytes(32).toString('hex');

export const deviceDetails = (pin) => ({
  pin,
  pinKey: randomKey(),
  platform: 'android',
  model: 'Itel A60',
  language: 'en',
});

/** A signed-in device. `signer` is `{ key, method }`, to prove with something other than its PIN. */
export function createPhone(url, registered, pinKey) {
  const phone = {
    ...registered,
    pinKey,
    call: (name, args?) =>
      call(url, name, { bearer: endpoints[name].token === 'device' ? phone.deviceToken : phone.sessionToken, ...args }),
    prove: (action, once, { key = phone.pinKey, method = 'pin' } = {}) => ({
      method,
      mac: createHmac('sha256', Buffer.from(key, 'hex')).update(proofMessage(action, once)).digest('hex'),
    }),
    authorise: (action, signer?, nonce = randomUUID()) => ({ ...phone.prove(action, nonce, signer), nonce }),
    /** Makes a call whose action has the call's name, id and input. */
    authorised: (name, { id, input } = {}, signer?) =>
      phone.call(name, {
        id,
        input: { ...input, authorisation: phone.authorise({ id, ...input, type: name }, signer) },
      }),
    async unlock(signer?) {
      const answer = await phone.authorised('unlock', {}, signer);
      phone.sessionToken = answer.sessionToken ?? phone.sessionToken;
      return answer;
    },
    overview: () => phone.call('getOverview'),
    balances: async () =>
      (await phone.overview()).accounts.map(({ balance, availableBalance }) => [balance, availableBalance]),
    notifications: async () => (await phone.call('listNotifications')).items,
    /** `to` is a lookup's input, or a customer of the bank. */
    async quote(to, amount, rest?) {
      const lookup = await phone.call('lookUp', { input: to.by ? to : { by: 'iban', iban: to.accounts[0].iban } });
      if (lookup.errorCode) return lookup;
      return phone.call('createQuote', {
        input: { lookupId: lookup.id, fromAccountId: phone.accounts[0].id, amount, ...rest },
      });
    },
    confirm: (quote, { key = randomUUID(), signer, position } = {}) =>
      phone.call(quote.schedule ? 'createSchedule' : 'submitTransfer', {
        key,
        input: { quoteId: quote.id, proof: phone.prove({ type: 'pay', quote }, key, signer), position },
      }),
    async send(to, amount, rest?) {
      const quote = await phone.quote(to, amount, rest);
      return quote.errorCode ? quote : phone.confirm(quote);
    },
  };
  return phone;
}
