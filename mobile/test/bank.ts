// Scripted answers under the real axios client, on a clock that the test moves. The real server's are in the browser tests.
import { endpoints, VERSION } from '@kinkeli/core';
import axios from 'axios';
import { NOW, overview } from './samples';

export const refusal = (status, errorCode, more = {}) => ({ status, data: { errorCode, ...more } });
/** From something between the phone and the server. */
export const foreign = (status, data) => ({ status, data, headers: {} });
export const noReply = () => Promise.reject(new Error('Network Error'));

const usualAnswers = () => ({
  getBank: overview().bank,
  sendCode: { id: 'challenge', sentTo: '+221771230101', resendAfter: 0 },
  verifyCode: { ticket: 'ticket', next: 'pin' },
  registerDevice: { deviceToken: 'the-device-token', sessionToken: 'first-session' },
  unlock: { sessionToken: 'next-session' },
  reportSignOut: {},
  enableBiometrics: {},
  getOverview: () => overview(),
});

export const bank = {
  /** By endpoint: a body, a `{ status, data }`, or a function of the call that gives one. With none, the call stays open. */
  answers: {},
  calls: [],
  callsTo: (name) => bank.calls.filter((call) => call.name === name),
  /** Keeps an endpoint's next call open, and returns the function that answers it. */
  hold(name) {
    const usual = bank.answers[name];
    let answer;
    const held = new Promise((resolve) => (answer = resolve));
    bank.answers[name] = () => {
      bank.answers[name] = usual;
      return held;
    };
    return answer;
  },
};

const nameOf = ({ method, url }) =>
  Object.keys(endpoints).find(
    (name) =>
      endpoints[name].method === method && new RegExp(`^${endpoints[name].path.replace(':id', '[^/]+')}$`).test(url),
  );

axios.defaults.adapter = (config) =>
  new Promise((resolve, reject) => {
    const { headers, params, data, signal } = config;
    const call = {
      name: nameOf(config),
      headers: headers.toJSON(),
      input: params ?? JSON.parse(data ?? '{}'),
      at: Date.now(),
    };
    bank.calls.push(call);
    signal?.addEventListener('abort', reject);

    const answer = bank.answers[call.name];
    if (!answer) return;
    Promise.resolve(typeof answer === 'function' ? answer(call) : answer).then(
      (given) =>
        resolve({
          headers: { 'kinkeli-version': VERSION },
          ...('data' in given ? given : { status: 200, data: given }),
        }),
      reject,
    );
  });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  Object.assign(bank, { answers: usualAnswers(), calls: [] });
});
