import { contactHashInput, DAY, HOUR, MINUTE, VERSION_HEADER } from '@kinkeli/core';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { foreignEndToEndId, networkId, setUpBankOnWire } from '../../../test/callbacks';
import { setUpDirectory } from '../../../test/directory';
import { registerCustomers } from '../../accounts/register';

const bank = setUpBankOnWire({ lookupTimeout: 300 });
const directory = setUpDirectory(bank);

async function wait(time, ...phones) {
  await bank.idle();
  bank.advance(time);
  await bank.runDue();
  await bank.runDue();
  for (const phone of phones) await phone.unlock();
}
const aliasOf = async (phone) => (await phone.overview()).aliases[0];
const eventsOf = async (phone) => (await phone.notifications()).map(({ event }) => event).reverse();
const nameAt = async (phone, alias) => (await phone.call('lookUp', { input: { by: 'alias', alias } })).payee?.name;
const sent = (type, about) => bank.network.sentOf(type).filter(({ id, alias }) => [id, alias].includes(about));
const inDays = (days) => new Date(bank.now().getTime() + days * DAY).toISOString();

async function keep(phone) {
  const { id, value } = await aliasOf(phone);
  await phone.call('resendAliasCode', { id });
  return phone.call('verifyAlias', { id, input: { code: bank.codeFor(value) } });
}

async function held() {
  const [holder, claimant] = await Promise.all([bank.customer({ name: 'Old' }), bank.customer({ name: 'New' })]);
  const number = holder.record.phone;
  await bank.addAlias(holder, 'phone', number);
  await bank.idle();
  return { holder, claimant, number };
}

describe('inside the bank', () => {
  test('a stranger who cannot prove a number learns nothing of it and disturbs nobody', async () => {
    const { holder, claimant, number } = await held();
    const stranger = await bank.customer();
    await bank.addAlias(claimant, 'phone', number);
    const before = [await eventsOf(holder), await aliasOf(claimant)];

    const input = { accountId: stranger.accounts[0].id, type: 'phone', value: number };
    const { alias } = await stranger.authorised('addAlias', { input });
    const code = bank.codeFor(number) === '000000' ? '000001' : '000000';
    expect((await stranger.call('verifyAlias', { id: alias.id, input: { code } })).errorCode).toBe('CODE_WRONG');
    expect(await aliasOf(stranger)).toMatchObject({ status: 'pending', registering: false, claim: null });
    expect([await eventsOf(holder), await aliasOf(claimant)]).toEqual(before);
  });

  test('an unanswered number stops receiving on day 7 and passes on day 14', async () => {
    const { holder, claimant, number } = await held();
    const times = { stopsAt: inDays(7), endsAt: inDays(14) };
    const schedule = { date: inDays(8).slice(0, 10), repeat: 'weekly' };
    await claimant.send({ by: 'alias', alias: number }, 500, { schedule });
    const claimed = await bank.addAlias(claimant, 'phone', number);
    expect(claimed).toMatchObject({ status: 'pending', claim: { stage: 'made', ...times } });
    expect(await claimant.call('verifyAlias', { id: claimed.id, input: { code: '000000' } })).toEqual(claimed);
    await wait(0);
    expect((await aliasOf(holder)).claim).toEqual({ stage: 'received', ...times });
    expect(bank.messages).toContainEqual(
      expect.objectContaining({ to: number, text: expect.stringContaining('claimed your number') }),
    );

    await wait(7 * DAY - 1, claimant);
    expect(await nameAt(claimant, number)).toBe('Old');
    await wait(1, holder);
    expect(await nameAt(claimant, number)).toBeUndefined();
    const hash = createHash('sha256').update(contactHashInput(number)).digest('hex');
    expect((await claimant.call('lookUp', { input: { by: 'contact', hash } })).errorCode).toBe('CONTACT_NOT_FOUND');
    // The first app shows this as awaiting its code, which keeps the number.
    expect(await aliasOf(holder)).toMatchObject({ status: 'pending', registering: false });

    const { endToEndId } = await bank.offer(holder, { amount: 700, payeeAlias: number });
    expect(bank.network.sentOf('answerTransfer', endToEndId)).toMatchObject([{ refusal: 'no_account' }]);
    const request = { type: 'paymentRequested', channel: '631', request: { id: 'R1' }, amount: 700, reason: null };
    for (const alias of [number, undefined]) {
      const parties = { requester: bank.outsider().party, payer: { iban: holder.accounts[0].iban, alias } };
      await bank.hear({ ...request, ...parties, messageId: networkId(), endToEndId: foreignEndToEndId() });
    }
    expect((await holder.overview()).openRequests).toBe(1);
    await wait(DAY, claimant);
    expect((await claimant.call('listSchedules')).items).toMatchObject([{ errorCode: 'ALIAS_NOT_FOUND' }]);

    await wait(6 * DAY, holder);
    expect(await nameAt(holder, number)).toBe('New');
    expect(directory.held.get(number).iban).toBe(claimant.accounts[0].iban);
    expect((await eventsOf(holder)).filter(Boolean).join(' ')).toBe(
      'alias_added alias_claimed alias_suspended alias_lost',
    );
    const { items } = await holder.call('listNotifications', { headers: { [VERSION_HEADER]: '' } });
    expect(items.flatMap(({ event }) => event ?? [])).toEqual(['alias_removed', 'alias_added']);
  });

  test('only a code keeps a number, also a suspended one and after a PIN reset', async () => {
    const { holder, claimant, number } = await held();
    await bank.addAlias(claimant, 'phone', number);
    await wait(13 * DAY, claimant);
    const phone = await bank.resetPin(holder.record, '730418');
    const { id } = await aliasOf(phone);
    expect((await phone.call('verifyAlias', { id, input: { code: '123456' } })).errorCode).toBe('CODE_EXPIRED');
    expect(await keep(phone)).toMatchObject({ status: 'active', claim: null });

    await wait(2 * DAY, claimant);
    expect([await nameAt(claimant, number), await aliasOf(claimant)]).toEqual(['Old', undefined]);
    expect(await eventsOf(claimant)).toEqual(['claim_refused']);
  });

  test('a customer makes three claims in 30 days at most', async () => {
    const { holder, claimant, number } = await held();
    for (let made = 0; made < 3; made++)
      await claimant.authorised('removeAlias', await bank.addAlias(claimant, 'phone', number));
    expect(await bank.addAlias(claimant, 'phone', number)).toEqual({ errorCode: 'CLAIM_LIMIT' });
    expect((await eventsOf(holder)).filter((event) => event === 'alias_claimed')).toHaveLength(3);
    expect((await aliasOf(holder)).claim).toBeNull();
    await wait(30 * DAY, claimant);
    expect((await bank.addAlias(claimant, 'phone', number)).claim.stage).toBe('made');
  });

  test('whatever three customers do, the number leads to whom the rules give it', { timeout: 60_000 }, async () => {
    const phones = await Promise.all(['0', '1', '2'].map((name) => bank.customer({ name })));
    const steps = fc.array(fc.tuple(fc.constantFrom('prove', 'prove', 'remove', 'week'), fc.nat(2)), {
      minLength: 7,
      maxLength: 7,
    });
    let serial = 0;
    async function play(script) {
      const number = `+2217655500${10 + serial++}`;
      let [holder, claimant, weeks] = [undefined, undefined, 0];
      await wait(30 * DAY, ...phones);
      for (const [action, who] of script) {
        const phone = phones[who];
        if (action === 'prove') await bank.addAlias(phone, 'phone', number);
        const own = (await phone.overview()).aliases.find(({ value }) => value === number);
        if (action === 'remove' && own) await phone.authorised('removeAlias', own);
        await (action === 'week' ? wait(7 * DAY, ...phones) : wait(0));

        weeks = claimant === undefined ? 0 : weeks + Number(action === 'week');
        if (action === 'prove') claimant = (holder ??= who) === who ? undefined : who;
        else if (weeks === 2 || (action === 'remove' && who === holder)) [holder, claimant] = [claimant, undefined];
        else if (action === 'remove' && who === claimant) claimant = undefined;
        expect(await nameAt(phone, number)).toBe(claimant !== undefined && weeks ? undefined : holder?.toString());
        expect(directory.held.get(number)?.name).toBe(holder?.toString());
      }
    }
    const takeOver = ['prove 0', 'prove 1', 'week 0', 'prove 2', 'week 0', 'prove 0', 'remove 2'].map((step) => [
      step.slice(0, -2),
      Number(step.at(-1)),
    ]);
    await fc.assert(fc.asyncProperty(steps, play), { numRuns: 4, examples: [[takeOver]], endOnFailure: true });
  });
});

const report = (id, statut, more?) => ({ identifiantRevendication: id, alias: id.split('-')[0], statut, ...more });
const notice = (id, status) =>
  bank.post('/notifications/info-warn', { evenement: 'INFO', evenementDescription: `REVENDICATION-${id}-${status}` });

describe('by another institution', () => {
  const parties = { detenteur: 'SNB700', revendicateur: 'SNB810' };

  test('it is heard once, in either way, and the answer goes until the network confirms it', async () => {
    const { holder, number } = await held();
    const id = `${number}-17`;
    await bank.post('/revendications/reponses', report(id, 'INITIE', { ...parties, dateCreation: inDays(-1) }));
    await notice(id, 'INITIEE');
    expect((await aliasOf(holder)).claim).toMatchObject({ stage: 'received', endsAt: inDays(13) });

    await keep(holder);
    await wait(MINUTE);
    await wait(2 * MINUTE);
    expect(sent('answerClaim', id).map(({ answer }) => answer)).toEqual(['kept', 'kept']);
    await bank.post('/revendications/recuperation/reponses', report(id, 'REJETEE'));
    await notice(id, 'INITIEE');
    await wait(15 * DAY, holder);
    expect([sent('answerClaim', id).length, sent('readClaim', id).length]).toEqual([2, 1]);
    expect(await eventsOf(holder)).toEqual(['alias_added', 'alias_claimed', 'alias_kept']);
  });

  test.each(['conceded', 'lapsed'])('when it is %s, the entry is removed only after the claim', async (answer) => {
    const { holder, number } = await held();
    const id = `${number}-18`;
    await notice(id, 'INITIEE');
    if (answer === 'conceded') await holder.authorised('removeAlias', await aliasOf(holder));
    await wait(answer === 'lapsed' ? 14 * DAY : 0, holder);
    expect(sent('answerClaim', id)).toMatchObject([{ answer }]);
    expect([await nameAt(holder, number), directory.held.has(number)]).toEqual([undefined, true]);
    await bank.post('/revendications/acceptation/reponses', { identifiantRevendication: id, statut: 'ACCEPTEE' });
    expect(directory.held.has(number)).toBe(false);
  });

  test('the network’s word stands over an answer that came too late, but a bare notice is checked', async () => {
    const { holder, number } = await held();
    await notice(`${number}-1`, 'ACCEPTEE');
    expect([await nameAt(holder, number), sent('readClaim', `${number}-1`).length]).toEqual(['Old', 1]);

    await notice(`${number}-2`, 'INITIEE');
    await keep(holder);
    directory.held.delete(number);
    await notice(`${number}-2`, 'ACCEPTEE');
    expect([await aliasOf(holder), (await eventsOf(holder)).at(-1)]).toEqual([undefined, 'alias_lost']);
    expect(sent('removeAlias', number)).toEqual([]);
  });
});

describe('from another institution', () => {
  async function claimed() {
    const [claimant, { alias: number }] = [await bank.customer(), bank.outsider()];
    await bank.addAlias(claimant, 'phone', number);
    await bank.idle();
    expect([(await aliasOf(claimant)).claim.stage, sent('claimAlias', number).length]).toEqual(['requested', 1]);
    return { claimant, number, id: `${number}-19` };
  }

  test.each([
    ['ACCEPTEE', 'active', 'alias_added'],
    ['REJETEE', undefined, 'claim_refused'],
  ])('its end is asked for, and %s leaves the alias %s', async (statut, status, event) => {
    const { claimant, number, id } = await claimed();
    await bank.post('/revendications/reponses', report(id, 'INITIEE', { detenteur: 'SNB810' }));
    expect((await aliasOf(claimant)).claim).toMatchObject({ stage: 'made', endsAt: inDays(14) });
    await wait(6 * HOUR, claimant);
    expect(sent('readClaim', id)).toHaveLength(1);
    if (status) bank.network.directory.delete(number);
    await bank.post('/revendications/recuperation/reponses', report(id, statut));
    await notice(id, statut);
    expect([(await aliasOf(claimant))?.status, await eventsOf(claimant)]).toEqual([status, [event]]);
  });

  test('one whose id was lost outlives the refusal of its repeat', async () => {
    const { claimant, number, id } = await claimed();
    await wait(MINUTE);
    await bank.post('/revendications/reponses', { alias: number, statut: 'ECHEC' });
    await wait(14 * DAY, claimant);
    bank.network.directory.delete(number);
    await notice(id, 'ACCEPTEE');
    expect(await aliasOf(claimant)).toMatchObject({ status: 'active', claim: null });
  });

  test('one that is refused gets the number if it has come free, and otherwise ends after 15 days', async () => {
    const [lucky, other] = [await claimed(), await claimed()];
    bank.network.directory.delete(lucky.number);
    for (const { number } of [lucky, other])
      await bank.post('/revendications/reponses', { alias: number, statut: 'ECHEC' });
    expect(await aliasOf(lucky.claimant)).toMatchObject({ status: 'active', claim: null });
    expect(await bank.review()).toMatch(new RegExp(`${other.number.slice(1)}.*requested`));
    await wait(15 * DAY, other.claimant);
    expect([await aliasOf(other.claimant), await eventsOf(other.claimant)]).toEqual([undefined, ['alias_refused']]);
  });
});

test('contacts that the bank takes off a record stop being aliases, and are at once the next prover’s', async () => {
  const { holder, claimant, number } = await held();
  const { email } = holder.record;
  await bank.addAlias(holder, 'email', email);
  await bank.addAlias(holder, 'custom', 'ancien');
  await registerCustomers(bank.context, [{ ...holder.record, phone: '+221765559999', email: null }]);
  await wait(0);
  expect((await holder.overview()).aliases).toMatchObject([{ value: 'ancien' }]);
  expect((await eventsOf(holder)).slice(-2)).toEqual(['alias_off_record', 'alias_off_record']);
  expect(bank.messages.filter(({ text }) => text.includes('no longer an alias'))).toMatchObject([
    { to: '+221765559999' },
  ]);
  expect(directory.held.has(number)).toBe(false);

  expect(await bank.addAlias(claimant, 'email', email)).toMatchObject({ status: 'active' });
  expect((await bank.addAlias(claimant, 'phone', number)).claim).toBeNull();
  await bank.idle();
  expect(await nameAt(holder, number)).toBe('New');
});
