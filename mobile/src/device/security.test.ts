import { enrolAnotherFinger, isIos, phone } from '../../test/phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import { createDecipheriv, createHash } from 'node:crypto';
import { biometrics } from './biometrics';
import { crypto } from './crypto';
import { screen } from './screen';
import { secrets } from './secrets';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('secrets', () => {
  test('a missing or removed one reads as null', async () => {
    expect(await secrets.getItem('token')).toBeNull();
    await secrets.setItem('token', 'abc');
    expect(await secrets.getItem('token')).toBe('abc');
    await secrets.removeItem('token');
    expect(await secrets.getItem('token')).toBeNull();
  });

  test('a broken keychain rejects, and nothing goes to plain storage', async () => {
    phone.keychainBroken = true;
    await expect(secrets.setItem('token', 'abc')).rejects.toThrow('keychain');
    await expect(secrets.getItem('token')).rejects.toThrow('keychain');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('biometrics', () => {
  test.each([
    ['nothing', ['fingerprint'], null],
    ['passcode', ['fingerprint'], null],
    ['weak', ['face'], null],
    ['strong', ['face'], 'face'],
    ['strong', ['face', 'fingerprint'], 'fingerprint'],
  ])('with %s enrolled on %j, the kind is %s', async (enrolled, sensors, kind) => {
    Object.assign(phone, { enrolled, sensors });
    expect(await biometrics.kind()).toBe(kind);
  });

  test('storing and releasing the key each show one prompt', async () => {
    expect(await biometrics.storeKey('k', 'Enable')).toBe('stored');
    expect(await biometrics.releaseKey('Unlock')).toEqual({ outcome: 'released', key: 'k' });
    expect(phone.prompts).toEqual(['Enable', 'Unlock']);
  });

  describe.each([
    ['cancelled', 'cancelled'],
    ['interrupted', 'cancelled'],
    ['unknown', 'failed'],
  ])('a prompt that ends as %s', (finger, outcome) => {
    test('stores nothing', async () => {
      phone.finger = finger;
      expect(await biometrics.storeKey('k', 'Enable')).toBe(outcome);
      expect(phone.keychain.size).toBe(0);
    });

    test('releases nothing, and keeps the key for another try', async () => {
      await biometrics.storeKey('k', 'Enable');
      phone.finger = finger;
      expect(await biometrics.releaseKey('Unlock')).toEqual({ outcome });
      phone.finger = 'recognised';
      expect(await biometrics.releaseKey('Unlock')).toEqual({ outcome: 'released', key: 'k' });
    });
  });

  test('after a new enrolment the key reads as invalidated, and other secrets stay', async () => {
    await secrets.setItem('token', 'abc');
    await biometrics.storeKey('k', 'Enable');
    enrolAnotherFinger();
    expect(await biometrics.releaseKey('Unlock')).toEqual({ outcome: 'invalidated' });
    expect(await secrets.getItem('token')).toBe('abc');
  });

  test('removing the key shows no prompt', async () => {
    await biometrics.storeKey('k', 'Enable');
    await biometrics.removeKey();
    expect(phone.keychain.size).toBe(0);
    expect(phone.prompts).toEqual(['Enable']);
  });
});

describe('crypto', () => {
  const key = 'a1'.repeat(32);

  test('seals with AES-256-GCM, and opens what it sealed', () =>
    fc.assert(
      fc.asyncProperty(fc.json({ stringUnit: 'binary' }), async (text) => {
        const sealed = await crypto.seal(key, text);
        const bytes = Buffer.from(sealed, 'base64');
        const cipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'hex'), bytes.subarray(0, 12));
        cipher.setAuthTag(bytes.subarray(-16));
        expect(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]).toString()).toBe(text);
        expect(await crypto.open(key, sealed)).toBe(text);
      }),
      { numRuns: 50 },
    ));

  test('uses a fresh nonce', async () => {
    expect(await crypto.seal(key, 'text')).not.toBe(await crypto.seal(key, 'text'));
  });

  test('refuses another key, an altered text and a cut one', async () => {
    const sealed = await crypto.seal(key, 'text');
    const altered = Buffer.from(sealed, 'base64');
    altered[13] ^= 1;
    await expect(crypto.open('b2'.repeat(32), sealed)).rejects.toBeDefined();
    await expect(crypto.open(key, altered.toString('base64'))).rejects.toBeDefined();
    await expect(crypto.open(key, sealed.slice(0, 10))).rejects.toBeDefined();
  });

  test('drops the unused end of an output buffer', async () => {
    const aes = jest.requireMock('expo-crypto/build/aes/ExpoCryptoAES').default;
    const decrypt = aes.decryptAsync;
    jest
      .spyOn(aes, 'decryptAsync')
      .mockImplementation(async (...input) => Uint8Array.of(...(await decrypt(...input)), ...new Uint8Array(16)));
    expect(await crypto.open(key, await crypto.seal(key, '{}'))).toBe('{}');
  });

  test('hashes, and makes random bytes and ids', async () => {
    expect(await crypto.sha256('Sènami')).toBe(createHash('sha256').update('Sènami').digest('hex'));
    expect(crypto.randomBytes(32)).toHaveLength(32);
    expect(crypto.randomBytes(32)).not.toEqual(crypto.randomBytes(32));
    expect(crypto.uuid()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
  });
});

describe('screen guard', () => {
  test('capture stays blocked until the last block ends, in any order, however often each is ended', () =>
    fc.assert(
      fc.property(fc.array(fc.nat(2)), (order) => {
        const blocks = [screen.blockCapture(), screen.blockCapture(), screen.blockCapture()];
        order.forEach((index) => blocks[index]());
        expect(phone.captureBlocked).toBe(new Set(order).size < blocks.length);
        blocks.forEach((end) => end());
        expect(phone.captureBlocked).toBe(false);
      }),
    ));

  test('the end of a block does not show the app in the switcher', () => {
    const isHidden = () => (isIos ? phone.blurredInSwitcher : phone.captureBlocked);
    const show = screen.hideFromSwitcher();
    screen.blockCapture()();
    expect(isHidden()).toBe(true);
    show();
    expect(isHidden()).toBe(false);
  });

  test.each([
    ['takes hold when the window appears', true],
    ['is forgotten if it ends first', false],
  ])('a block made before there is a window %s', async (_, held) => {
    jest.useFakeTimers();
    phone.hasWindow = false;
    const end = screen.blockCapture();
    await jest.advanceTimersByTimeAsync(500);
    if (!held) end();
    phone.hasWindow = true;
    await jest.advanceTimersByTimeAsync(500);
    expect(phone.captureBlocked).toBe(held);
    end();
  });
});
