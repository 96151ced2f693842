import '../../../test/phone';
import { MINUTE } from '@kinkeli/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { bank, noReply, refusal } from '../../../test/bank';
import { PIN } from '../../../test/samples';
import { launchStore, pass, signedInStore } from '../../../test/store';
import { refreshOverview } from '../accounts/refresh';
import { lock, signOut } from './lifecycle';
import { pinSigner, unlockWithPin } from './unlock';

const session = (app) => app.getState().session;
const bearers = (name) => bank.callsTo(name).map(({ headers }) => headers.Authorization);

async function lockedStore() {
  await signedInStore();
  return launchStore();
}

test('an expired session locks the app, and the call is made again in the next one', async () => {
  const app = await signedInStore();
  bank.hold('getOverview')(refusal(403, 'SESSION_EXPIRED'));
  const reading = app.dispatch(refreshOverview());
  await pass(MINUTE);
  expect(session(app).status).toBe('locked');

  await app.dispatch(unlockWithPin(PIN));
  await reading;
  expect(bearers('unlock')).toEqual(['Bearer the-device-token']);
  expect(bearers('getOverview')).toEqual(['Bearer first-session', 'Bearer next-session']);
});

test('after an offline unlock the session is asked for again, with a new nonce each time', async () => {
  const app = await lockedStore();
  const usual = bank.answers.unlock;
  bank.answers.unlock = noReply;
  await app.dispatch(unlockWithPin(PIN));
  await expect(app.dispatch(refreshOverview())).rejects.toThrow('UNREACHABLE');
  expect(app.getState()).toMatchObject({ session: { status: 'unlocked' }, connection: { reachable: false } });

  bank.answers.unlock = usual;
  await Promise.all([app.dispatch(refreshOverview()), app.dispatch(refreshOverview())]);
  const nonces = bank.callsTo('unlock').map(({ input }) => input.authorisation.nonce);
  expect([nonces.length, new Set(nonces).size]).toEqual([2, 2]);
  expect(bank.callsTo('unlock').map(({ input }) => input.withOverview)).toEqual([true, undefined]);
  expect(app.getState().connection.reachable).toBe(true);
});

describe('the overview that comes with an unlock', () => {
  const withUnread = (unread) => ({
    sessionToken: 'next-session',
    overview: { ...bank.answers.getOverview(), unread },
  });

  test('serves the refresh that awaits it, and no later one', async () => {
    const app = await lockedStore();
    const answer = bank.hold('unlock');
    await app.dispatch(unlockWithPin(PIN));
    const reading = app.dispatch(refreshOverview());
    answer(withUnread(7));
    await reading;
    expect([app.getState().accounts.unread, bearers('getOverview')]).toEqual([7, []]);

    await app.dispatch(refreshOverview());
    expect([app.getState().accounts.unread, bearers('getOverview')]).toEqual([0, ['Bearer next-session']]);
  });

  test.each(Object.entries({ lock, signOut }))('is dropped after %s', async (_, leave) => {
    const app = await lockedStore();
    const answer = bank.hold('unlock');
    await app.dispatch(unlockWithPin(PIN));
    void app.dispatch(refreshOverview());
    await app.dispatch(leave());
    answer(withUnread(7));
    await pass(10);
    expect(app.getState().accounts).toMatchObject({ user: null, unread: 0 });
  });
});

test('a PIN that the server refuses no longer opens the cache', async () => {
  const app = await lockedStore();
  bank.answers.unlock = refusal(403, 'PIN_WRONG', { triesLeft: 2 });
  await app.dispatch(unlockWithPin(PIN));
  void app.dispatch(refreshOverview());
  await pass();
  expect(session(app)).toMatchObject({ status: 'locked', problem: { triesLeft: 2 } });

  bank.answers.unlock = noReply;
  await app.dispatch(unlockWithPin(PIN));
  expect(session(app).status).toBe('locked');
});

test("a right PIN at Confirm clears the phone's count, and a wrong one does not", async () => {
  const app = await signedInStore();
  await app.vault.update({ wrongPins: 3 });
  await app.dispatch(pinSigner('000001'));
  expect(app.vault.read().wrongPins).toBe(3);
  await app.dispatch(pinSigner(PIN));
  expect(session(await launchStore()).problem).toBeNull();
});

test('a 401 wipes the device and says why', async () => {
  const app = await signedInStore();
  await app.dispatch(refreshOverview());
  bank.answers.getOverview = refusal(401, 'CUSTOMER_BLOCKED');
  await expect(app.dispatch(refreshOverview())).rejects.toThrow();
  await pass(10);
  expect(session(app)).toMatchObject({ status: 'signedOut', problem: { errorCode: 'CUSTOMER_BLOCKED' } });
  expect(JSON.stringify(app.getState())).not.toMatch(/\bAwa\b/);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('only a read that follows a touch counts as activity', async () => {
  const app = await signedInStore();
  await pass(MINUTE);
  await app.dispatch(refreshOverview());
  app.presence.acted();
  await app.dispatch(refreshOverview());
  expect(bank.callsTo('getOverview').map(({ headers }) => headers['Kinkeli-Background'])).toEqual(['1', undefined]);
});

test('a cache of another format version is discarded', async () => {
  const app = await signedInStore();
  await app.dispatch(refreshOverview());
  await pass(10);
  const cache = JSON.parse(await app.sealed.getItem('kinkeli.cache'));
  expect((await launchStore()).getState().accounts.items).toHaveLength(1);
  await pass(10);

  await app.sealed.setItem('kinkeli.cache', JSON.stringify({ ...cache, _persist: '{"version":0}' }));
  expect((await launchStore()).getState().accounts.items).toEqual([]);
});
