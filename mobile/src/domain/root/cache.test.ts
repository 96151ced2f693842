import { phone } from '../../../test/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { bank } from '../../../test/bank';
import released from '../../../test/phone-1.0.0.json';
import { overview, PIN, transfer, transferState } from '../../../test/samples';
import { launchStore, pass, signedInStore } from '../../../test/store';
import { refreshOverview } from '../accounts/refresh';
import { balancesToggled } from '../accounts/slice';
import { pageRead } from '../accounts/transfersSlice';
import { unlockWithPin } from '../session/unlock';

// The file is the keychain and the storage as the app 1.0.0 left them, with one payment pending and one in doubt.
test('what version 1.0.0 stored opens whole, again once it is rewritten, and its payments are followed to their end', async () => {
  phone.keychain = new Map(released.keychain);
  await AsyncStorage.multiSet(released.storage);

  let app;
  for (const version of [1, 2]) {
    const sealed = await AsyncStorage.getItem('kinkeli.cache');
    app = await launchStore();
    const stored = JSON.parse(await app.device.crypto.open(app.vault.cacheKey(), sealed));
    expect(JSON.parse(stored._persist).version).toBe(version);

    const { accounts, transfers, savedLists, payments } = app.getState();
    expect(accounts).toMatchObject({
      user: { name: 'Awa Diop' },
      items: [{ balance: 73_500 }, { balance: 900 }],
      unread: 2,
      selectedId: 'savings',
      balancesHidden: true,
    });
    expect(accounts).not.toHaveProperty('transfers');
    expect(transfers.timeline).toEqual(['transfer', 'received', 'paid']);
    expect(transfers.ids).toEqual(transfers.timeline);
    expect(transfers.entities.transfer).toEqual(transfer({ status: 'pending' }));
    expect(savedLists.notifications).toMatchObject([{ amount: 5000 }]);
    expect(Object.values(payments.byKey)).toMatchObject([
      { key: released.keyInDoubt, amount: 7000, state: 'checking' },
    ]);
    app.dispatch(pageRead([transfer({ id: 'searched for' })]));
    await pass(50);
  }

  bank.answers.findOutcome = { outcome: 'sent', ...transferState({ id: 'was in doubt', amount: 7000 }) };
  bank.answers.getOverview = overview({ transfers: [transfer()] });
  await app.dispatch(unlockWithPin(PIN));
  await app.dispatch(refreshOverview());
  await pass();
  expect(app.getState().transfers.entities).toMatchObject({
    transfer: { status: 'settled' },
    'was in doubt': { status: 'settled' },
  });
});

test('a launch does not rewrite the cache, and every change does, even one back to what was read', async () => {
  await (await signedInStore()).dispatch(refreshOverview());
  await pass(50);
  const sealed = await AsyncStorage.getItem('kinkeli.cache');
  const app = await launchStore();
  await pass(50);
  expect(await AsyncStorage.getItem('kinkeli.cache')).toBe(sealed);

  for (const hidden of [true, false]) {
    app.dispatch(balancesToggled());
    await pass(50);
    expect((await launchStore()).getState().accounts.balancesHidden).toBe(hidden);
    await pass(50);
  }
});
