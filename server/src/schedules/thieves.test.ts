import { MINUTE } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { randomKey } from '../../test/phone';
import { listed } from '../../test/schedules';

const bank = setUpBank();
const schedule = { date: '2027-01-13', repeat: 'weekly' };
const paused = async (phone) =>
  (await listed(phone))
    .filter((one) => one.pausedForSafety)
    .map(({ amount }) => amount)
    .sort();

/** The owner has set 1,000. The thief has set 2,000 and edited 3,000. Nobody knows where 4,000 was set. */
async function robbed() {
  const [owner, payee] = [await bank.customer(), await bank.register()];
  bank.advance(MINUTE);
  const thief = await bank.signIn(owner.record);
  const own = await owner.send(payee, 1000, { schedule });
  const stolen = await thief.send(payee, 2000, { schedule });
  const { id } = await owner.send(payee, 300, { schedule });
  await thief.authorised('editSchedule', { id, input: { amount: 3000, fee: 0, date: schedule.date } });
  const old = await owner.send(payee, 4000, { schedule });
  await bank.query('update schedules set device_id = null where id = $1', [old.id]);
  bank.advance(MINUTE);
  return { owner, thief, own, stolen };
}

test('a reset pauses every schedule and says so, and the customer can resume one at once', async () => {
  const { owner, own, stolen } = await robbed();
  const phone = await bank.resetPin(owner.record, '739154');
  expect(await paused(phone)).toEqual([1000, 2000, 3000, 4000]);
  expect((await phone.notifications())[0]).toMatchObject({ event: 'schedules_paused', read: false });

  await phone.authorised('resumeSchedule', { id: own.id });
  expect(await phone.call('pauseSchedule', { id: stolen.id })).toMatchObject({
    status: 'paused',
    pausedForSafety: false,
  });
  bank.setTime('2027-01-13T08:00:00Z');
  await bank.runDue();
  await phone.unlock();
  expect(await phone.overview()).toMatchObject({ pausedSchedules: 2, accounts: [{ balance: 49_000 }] });
});

test('a change of PIN pauses those not known to be set on the device in hand', async () => {
  const { owner } = await robbed();
  await owner.authorised('changePin', { input: { pin: '739154', pinKey: randomKey() } });
  expect(await paused(owner)).toEqual([2000, 3000, 4000]);
});

test('removing a device pauses those set on it, and signing out pauses none', async () => {
  const { owner, thief } = await robbed();
  await owner.authorised('revokeDevice', { id: thief.deviceId });
  await owner.call('signOut');
  expect(await paused(await bank.signIn(owner.record))).toEqual([2000, 3000]);
});

test('each new or edited schedule is a security notice to the other devices, and an SMS', async () => {
  const { owner } = await robbed();
  const unread = (await owner.notifications()).filter(({ read, amount }) => amount && !read);
  expect(unread).toMatchObject([
    { type: 'security', event: 'schedule_changed', amount: 3000 },
    { type: 'security', event: 'schedule_created', amount: 2000 },
  ]);
  await bank.runDue();
  const texts = bank.messages.filter(({ to }) => to === owner.record.phone).map(({ text }) => text);
  expect(texts).toContainEqual(expect.stringMatching(/A payment of 2\s000\sXOF was scheduled/));
});
