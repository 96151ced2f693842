import { afterEach, describe, expect, test, vi } from 'vitest';
import { PIN, setUpBank } from '../../test/bank';
import { createPhone, deviceDetails, randomKey } from '../../test/phone';
import { shareOf } from '../support/shares';

/** Holds every hash back while `gate` is set, and counts those that have begun. */
const argon = vi.hoisted(() => ({ gate: null, open: () => {}, running: 0 }));
vi.mock('@node-rs/argon2', async (original) => {
  const real = await original();
  const gated =
    (work) =>
    async (...given) => {
      argon.running += 1;
      await argon.gate;
      return work(...given).finally(() => (argon.running -= 1));
    };
  return { hash: gated(real.hash), verify: gated(real.verify) };
});
const holdHashes = () => void (argon.gate = new Promise((resolve) => (argon.open = resolve)));
afterEach(() => argon.open());

const bank = setUpBank({ maxCallsInFlight: 80 });
const NEW_PIN = '739154';
const register = (ticket, fields) => bank.call('registerDevice', { ticket, ...deviceDetails(fields.pin), ...fields });

async function ticketToReset(record) {
  const { ticket } = await bank.verify(record.phone);
  await bank.call('startRecovery', { ticket, ...record });
  return ticket;
}

describe('a PIN is taken as it is meant', () => {
  test('a mistyped old one is wrong, also when the ticket could set a new one', async () => {
    const first = await bank.customer({ email: null });
    const ticket = await ticketToReset(first.record);
    expect(await register(ticket, { pin: '482914', newPin: false })).toEqual({ errorCode: 'PIN_WRONG', triesLeft: 4 });

    const deviceToken = randomKey();
    expect((await register(ticket, { pin: PIN, newPin: false, deviceToken })).http).toBe(200);
    expect(await register(ticket, { pin: NEW_PIN, newPin: true, deviceToken })).toEqual({
      errorCode: 'SIGN_IN_EXPIRED',
    });
    expect((await first.overview()).limits.recoveryLeft).toBeNull();
  });

  test('a new one needs a ticket that allows it', async () => {
    const { ticket } = await bank.verify((await bank.customer()).record.phone);
    expect(await register(ticket, { pin: NEW_PIN, newPin: true })).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
  });
});

describe('after a lost reply', () => {
  test('the same call gives the same device and session, and alerts once', async () => {
    const record = await bank.register({ email: null });
    const { ticket } = await bank.verify(record.phone);
    await bank.call('matchCustomer', { ticket, ...record });
    const details = deviceDetails(PIN);
    const [first, second] = await Promise.all([register(ticket, details), register(ticket, details)]);
    expect([second, await register(ticket, details)]).toEqual([first, first]);

    await bank.idle();
    expect((await createPhone(bank.url, first, details.pinKey).call('listDevices')).items).toHaveLength(1);
    expect(bank.messages.filter(({ to, text }) => to === record.phone && text.includes('not you'))).toHaveLength(1);
  });

  test('the PIN that was chosen last holds, until the device is revoked', async () => {
    const { record } = await bank.customer({ email: null });
    const [ticket, deviceToken, pinKey] = [await ticketToReset(record), randomKey(), randomKey()];
    await register(ticket, { pin: '158264', newPin: true, deviceToken });
    const phone = createPhone(
      bank.url,
      await register(ticket, { pin: NEW_PIN, newPin: true, deviceToken, pinKey }),
      pinKey,
    );
    expect((await phone.unlock()).http).toBe(200);
    expect((await phone.notifications()).filter(({ event }) => event === 'pin_reset')).toHaveLength(1);

    await (await bank.signIn(record, NEW_PIN)).authorised('revokeDevice', { id: phone.deviceId });
    expect(await register(ticket, { pin: PIN, newPin: true, deviceToken })).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
  });

  test("another device's token is of no use", async () => {
    const [{ record }, { deviceToken }] = [await bank.customer(), await bank.customer()];
    const { ticket } = await bank.verify(record.phone);
    expect(await register(ticket, { pin: PIN, deviceToken })).toEqual({ errorCode: 'SIGN_IN_EXPIRED' });
  });
});

describe('sign-ins by the dozen', () => {
  test('hold no connection or lock while they hash, leave room for payments, and count five wrong PINs', async () => {
    const [phone, payee] = [await bank.customer(), await bank.register()];
    const { ticket } = await bank.verify(phone.record.phone);
    holdHashes();
    const [answers, share] = [[], shareOf(bank.settings)];
    expect(share).toBeGreaterThan(bank.context.pool.options.max);
    const guesses = Array.from({ length: share + 18 }, async () =>
      answers.push(await register(ticket, { pin: NEW_PIN })),
    );
    await vi.waitUntil(() => answers.length === 18, 10_000);
    expect(answers.splice(0)).toEqual(Array(18).fill({ errorCode: 'SERVICE_UNAVAILABLE', retryAfter: 1 }));
    expect(argon.running).toBeLessThanOrEqual(2);
    expect((await phone.send(payee, 500)).transfer.status).toBe('settled');

    argon.open();
    await Promise.all(guesses);
    expect(answers.map(({ errorCode, triesLeft }) => triesLeft ?? errorCode).sort()).toEqual([
      ...[1, 2, 3, 4, 'PIN_TRIES_EXHAUSTED'],
      ...Array(share - 5).fill('SIGN_IN_EXPIRED'),
    ]);
    expect(await bank.query('select wrong_pins from users where id = $1', [phone.userId])).toEqual([{ wrong_pins: 5 }]);
  });

  test('let in no PIN that was changed while it was being checked', async () => {
    const [phone, other] = [await bank.customer(), await bank.signIn(await bank.register(), NEW_PIN)];
    const { ticket } = await bank.verify(phone.record.phone);
    holdHashes();
    const signingIn = register(ticket, { pin: PIN });
    await vi.waitUntil(() => argon.running === 1, 10_000);
    await bank.query('update users set pin_hash = (select pin_hash from users where id = $2) where id = $1', [
      phone.userId,
      other.userId,
    ]);
    argon.open();
    expect(await signingIn).toEqual({ errorCode: 'PIN_WRONG', triesLeft: 4 });
  });
});
