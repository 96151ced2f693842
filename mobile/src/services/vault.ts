import { ProblemError } from '../shared/problem';
import type { Device } from './device';
import { createQueue } from './queue';
import { mac, randomKey, type Signer } from './signer';

/** `suspended`: the phone's enrolment changed, and only the PIN can turn biometrics on again. */
export type BiometricsSetting = 'off' | 'on' | 'suspended';

interface Credentials {
  deviceToken: string;
  /** Never leaves the device. The PIN's key is derived from it. */
  secret: string;
  salt: string;
  /** Null once the server has refused the PIN that it stood for. */
  verifier: string | null;
  /** A change of PIN that the server may or may not have made. Until it says, the new PIN is recognised too. */
  pinChange?: { nonce: string; verifier: string };
  wrongPins: number;
  biometrics: BiometricsSetting;
  cacheKey: string;
}

const CREDENTIALS = 'kinkeli.credentials';
/** In plain storage, which a reinstall empties: credentials found without it are left over. */
const SIGNED_IN = 'kinkeli.signed-in';

/** The device's secrets. They are in secure storage or nowhere. */
export function createVault({ secrets, storage, crypto, biometrics }: Device) {
  const inTurn = createQueue();
  let credentials: Credentials | null = null;

  function read(): Credentials {
    if (!credentials) throw new ProblemError({ errorCode: 'DROPPED' });
    return credentials;
  }

  async function update(change: Partial<Credentials>) {
    credentials = { ...read(), ...change };
    const text = JSON.stringify(credentials);
    await inTurn(() => secrets.setItem(CREDENTIALS, text));
  }

  async function wipe() {
    credentials = null;
    await inTurn(() =>
      Promise.allSettled([storage.removeItem(SIGNED_IN), secrets.removeItem(CREDENTIALS), biometrics.removeKey()]),
    );
  }

  return {
    read,
    update,
    wipe,
    cacheKey: () => credentials?.cacheKey,
    deviceToken: () => credentials?.deviceToken,
    wrongPins: () => credentials?.wrongPins ?? 0,
    pinKey: (pin: string) => mac(read().secret, pin),
    recognises: (pinKey: string) => [read().verifier, read().pinChange?.verifier].includes(mac(read().salt, pinKey)),
    acceptPin: (pinKey: string) => update({ verifier: mac(read().salt, pinKey), wrongPins: 0 }),
    async refusePin(signer: Signer) {
      if (signer.verifier(read().salt) === read().verifier) await update({ verifier: null });
    },
    async clearWrongPins() {
      if (read().wrongPins > 0) await update({ wrongPins: 0 });
    },

    beginPinChange: (nonce: string, pinKey: string) =>
      update({ pinChange: { nonce, verifier: mac(read().salt, pinKey) } }),
    async endPinChange(nonce: string, made: boolean) {
      const { pinChange, verifier } = read();
      if (pinChange?.nonce === nonce)
        await update({ pinChange: undefined, verifier: made ? pinChange.verifier : verifier });
    },

    async load(): Promise<Credentials | null> {
      const text = (await storage.getItem(SIGNED_IN)) && (await secrets.getItem(CREDENTIALS));
      credentials = text ? (JSON.parse(text) as Credentials) : null;
      return credentials;
    },

    async create(deviceToken: string, secret: string, pinKey: string) {
      const salt = randomKey(crypto);
      const created: Credentials = {
        deviceToken,
        secret,
        salt,
        verifier: mac(salt, pinKey),
        wrongPins: 0,
        biometrics: 'off',
        cacheKey: randomKey(crypto),
      };
      await inTurn(async () => {
        await secrets.setItem(CREDENTIALS, JSON.stringify(created));
        await storage.setItem(SIGNED_IN, '1');
      });
      credentials = created;
    },
  };
}

export type Vault = ReturnType<typeof createVault>;
