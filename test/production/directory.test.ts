import { MINUTE } from '@kinkeli/core';
import { registerCustomers } from '@kinkeli/server/accounts/register';
import { setUpBank } from '@kinkeli/server/test/bank';
import { setUpDirectory } from '@kinkeli/server/test/directory';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { operatorOf } from './operator';

const bank = setUpBank();
const directory = setUpDirectory(bank);
const admin = operatorOf(bank, { SUDO_USER: 'khady' });

const accountOf = async (phone) => (await phone.call('listAccounts')).items[0];
const aliasesOf = async (phone) => (await phone.call('listAliases')).items;
const eventsOf = async (phone) => (await phone.notifications()).map(({ event }) => event);
const change = (phone, facts) => registerCustomers(bank.context, [Object.assign(phone.record, facts)]);
const reviewOf = async ({ record }) =>
  (await admin('review', '--all')).split('\n').filter((line) => line.includes(record.customerNo));

async function wait(minutes = 3) {
  for (let minute = 0; minute < minutes; minute++) {
    bank.advance(MINUTE);
    await bank.runDue();
  }
}

async function listedCustomer(facts?) {
  const owner = await bank.customer(facts);
  // Not the number on record, which would stop being an alias if the record changed.
  const alias = await bank.addAlias(owner, 'phone', owner.record.phone.replace('+22177', '+22176'));
  await bank.idle();
  directory.asked();
  return Object.assign(owner, { alias, address: owner.accounts[0].paymentAddress });
}

async function payerOnWire(phone) {
  const sent = await phone.send(bank.outsider(), 1000);
  await bank.end(sent);
  return bank.network.sentOf('transfer', sent.transfer.reference)[0].payer;
}

// The commands go by the system's clock.
beforeEach(() => bank.setTime(Date.now()));

describe('an incomplete record', () => {
  test('is named as the cause of each refusal, and the address comes once it is complete', async () => {
    const owner = await bank.customer({ birthplace: null, sex: null });
    await wait();
    expect(directory.asked()).toEqual(['createAlias']);
    expect(await owner.overview()).toMatchObject({
      user: { recordIncomplete: true },
      accounts: [{ paymentAddress: null, addressRefused: true }],
    });
    expect(await reviewOf(owner)).toEqual([
      expect.stringMatching(/create +Forbidden$/),
      expect.stringMatching(/yes +Sex, Birthplace$/),
    ]);

    expect(await bank.addAlias(owner, 'phone', owner.record.phone)).toEqual({ errorCode: 'RECORD_INCOMPLETE' });
    expect(await eventsOf(owner)).toContain('record_incomplete');
    expect(await bank.addAlias(owner, 'custom', 'sans.papiers')).toMatchObject({ status: 'active' });
    for (const cause of ['TRANSFER_DECLINED', 'PAYEE_BLOCKED']) {
      await bank.end(await owner.send(bank.outsider(), 1000), cause);
      bank.advance(1000);
    }
    expect((await owner.overview()).transfers.map(({ errorCode }) => errorCode)).toEqual([
      'PAYEE_BLOCKED',
      'RECORD_INCOMPLETE',
    ]);

    await change(owner, { birthplace: 'Podor', sex: 'F' });
    await wait(1);
    expect(await accountOf(owner)).toMatchObject({ paymentAddress: expect.any(String), addressRefused: false });
    expect(await reviewOf(owner)).toEqual([]);
  });

  test('is also one with only a consular card, until the customer brings a passport', async () => {
    const owner = await bank.customer({ idKind: 'consular_card' });
    await wait();
    await bank.end(await owner.send(bank.outsider(), 1000), 'TRANSFER_DECLINED');
    expect(await owner.overview()).toMatchObject({
      user: { recordIncomplete: true },
      accounts: [{ addressRefused: true }],
      transfers: [{ errorCode: 'RECORD_INCOMPLETE' }],
    });
    expect((await reviewOf(owner)).at(-1)).toMatch(/yes +National ID or passport$/);
    await expect(admin('reregister', owner.record.customerNo)).rejects.toThrow(
      'First import: National ID or passport.',
    );

    await change(owner, { idKind: 'passport' });
    await wait(1);
    expect((await accountOf(owner)).paymentAddress).not.toBeNull();
    expect(await reviewOf(owner)).toEqual([]);
  });

  test('that is completed while its refusal is on the way is asked for again', async () => {
    directory.next.createAlias = 'unanswered';
    const owner = await bank.customer({ sex: null });
    await change(owner, { sex: 'F' });
    await bank.hear({ type: 'aliasCreated', id: bank.network.sentOf('createAlias')[0].id, alias: null });
    await wait(1);
    expect((await accountOf(owner)).paymentAddress).not.toBeNull();
  });

  test('keeps what the directory has', async () => {
    const owner = await listedCustomer();
    await change(owner, { name: 'Aïssatou Sy' });
    await bank.query('update users set nationality = null where id = $1', [owner.userId]);
    await expect(admin('reregister', owner.record.customerNo)).rejects.toThrow('First import: Nationality.');
    expect(await admin('reregister', '--all')).toContain('until their record is complete: 1');
    await wait();
    expect(directory.asked()).toEqual([]);
  });
});

describe('a changed record', () => {
  test('goes out for each entry until it is confirmed, and only then in messages', async () => {
    const owner = await listedCustomer({ idKind: 'passport' });
    const moved = { city: 'Mbour', idNumber: 'A7654321', phone: '+221765550000' };
    await change(owner, moved);
    expect(await payerOnWire(owner)).toMatchObject({ city: 'Thiès' });

    directory.asked();
    directory.next.modifyAlias = 'lost';
    await wait();
    expect(directory.asked()).toEqual(['modifyAlias', 'modifyAlias', 'modifyAlias']);
    expect([owner.address, owner.alias.value].map((alias) => directory.held.get(alias))).toMatchObject([moved, moved]);
    expect(await payerOnWire(owner)).toMatchObject(moved);
    expect(await reviewOf(owner)).toEqual([]);
  });

  test('that the network refuses is listed, and not sent again', async () => {
    const owner = await bank.customer();
    directory.next.modifyAlias = 'refused';
    await change(owner, { city: 'Mbour' });
    await wait();
    expect(directory.asked()).toEqual(['createAlias', 'modifyAlias']);
    expect(await reviewOf(owner)).toEqual([expect.stringMatching(/modify +Forbidden$/)]);
    expect(await payerOnWire(owner)).toMatchObject({ city: 'Thiès' });
  });

  test('with a new name waits for the operator to register the customer again', async () => {
    const owner = await listedCustomer();
    await change(owner, { name: 'Aïssatou Sy', idNumber: 'N1' });
    await wait();
    expect(directory.asked()).toEqual([]);
    expect(await payerOnWire(owner)).toMatchObject({ name: 'Aïssatou Bâ' });
    expect(await reviewOf(owner)).toEqual([expect.stringMatching(/Aïssatou Sy +Aïssatou Bâ +Name, ID number$/)]);

    directory.asked();
    expect(await admin('reregister', owner.record.customerNo, '--reason', 'Married')).toContain('old QR code');
    await wait();
    expect(directory.asked()).toEqual(['removeAlias', 'removeAlias', 'createAlias', 'createAlias']);
    const { paymentAddress } = await accountOf(owner);
    expect([owner.address, paymentAddress, owner.alias.value].map((alias) => directory.held.get(alias)?.name)).toEqual([
      undefined,
      'Aïssatou Sy',
      'Aïssatou Sy',
    ]);
    expect(await eventsOf(owner)).toEqual(['address_changed', 'settled', 'alias_added']);
    expect(await payerOnWire(owner)).toMatchObject({ name: 'Aïssatou Sy', idNumber: 'N1', paymentAddress });
    expect(await reviewOf(owner)).toEqual([]);

    expect(await admin('reregister', owner.record.customerNo)).toContain('Nothing was changed');
    const trail = await bank.query(
      `select note, actor from audit_events where user_id = $1 and action = 'reregister'`,
      [owner.userId],
    );
    expect(trail).toEqual([{ note: 'Married', actor: 'khady' }]);
  });

  test('of which nobody knows what was sent is read back from the directory', async () => {
    const owner = await bank.customer();
    await bank.query(`update directory_entries set holds = holds || '{"name": null}' where user_id = $1`, [
      owner.userId,
    ]);
    await change(owner, { name: 'Aïssatou Sy' });
    await wait();
    expect(directory.asked()).toEqual(['createAlias', 'findAlias', 'modifyAlias']);
    expect(await payerOnWire(owner)).toMatchObject({ name: 'Aïssatou Bâ' });
    expect(await reviewOf(owner)).toEqual([expect.stringMatching(/ Name$/)]);
  });

  test('whose name is only spelt another way keeps its QR code', async () => {
    const owner = await listedCustomer();
    await change(owner, { name: 'BA AISSATOU', birthplace: 'KAOLACK' });
    await wait(1);
    expect(await reviewOf(owner)).toEqual([]);
  });
});

describe('after a lost reply', () => {
  test('an address is learnt from the refusal of the repeat, and checked by a search', async () => {
    directory.next.createAlias = 'unanswered';
    const owner = await bank.customer();
    await wait();
    expect(directory.asked()).toEqual(['createAlias', 'createAlias', 'findAlias']);
    expect(directory.held.get((await accountOf(owner)).paymentAddress).iban).toBe(owner.accounts[0].iban);
  });

  test('a quoted address of another account is not taken', async () => {
    const quotedAddress = (await listedCustomer()).address;
    directory.next.createAlias = 'lost';
    const owner = await bank.customer();
    await bank.hear({ type: 'aliasCreated', id: bank.network.sentOf('createAlias')[0].id, alias: null, quotedAddress });
    await wait();
    expect(await accountOf(owner)).toMatchObject({ paymentAddress: null, addressRefused: true });

    await admin('reregister', owner.record.customerNo);
    await wait(1);
    expect((await accountOf(owner)).paymentAddress).not.toBeNull();
  });

  test.each([
    ['unanswered', false],
    ['lost', true],
  ])('a phone alias that was %s is searched for before any repeat', async (fate, repeated) => {
    const owner = await bank.customer();
    directory.asked();
    directory.next = { createAlias: fate, removeAlias: fate };
    const alias = await bank.addAlias(owner, 'phone', owner.record.phone);
    await wait();
    expect(directory.asked()).toEqual(['createAlias', 'findAlias', ...(repeated ? ['createAlias'] : [])]);
    expect(await aliasesOf(owner)).toMatchObject([{ status: 'active' }]);

    await owner.authorised('removeAlias', alias);
    await wait();
    expect(directory.asked()).toEqual(['removeAlias', 'findAlias', ...(repeated ? ['removeAlias'] : [])]);
    expect(directory.held.has(alias.value)).toBe(false);
  });

  test('a refused removal is listed only if the alias is still there', async () => {
    const [kept, gone] = [await listedCustomer(), await listedCustomer()];
    directory.next.removeAlias = 'refused';
    directory.held.delete(gone.alias.value);
    for (const owner of [kept, gone]) {
      await owner.authorised('removeAlias', owner.alias);
      await wait();
      expect(directory.asked()).toEqual(['removeAlias', 'findAlias']);
    }
    expect(await reviewOf(kept)).toEqual([expect.stringMatching(/remove +Forbidden$/)]);
    expect(await reviewOf(gone)).toEqual([]);
  });
});

test('whatever is lost on the way, the directory ends up as the record', async () => {
  const fate = fc.constantFrom('lost', 'unanswered', undefined);
  const step = fc.record({
    next: fc.record({ createAlias: fate, modifyAlias: fate, removeAlias: fate }),
    facts: fc.record({ name: fc.constantFrom('Awa Sy', 'Awa Ka'), city: fc.constantFrom('Mbour', 'Podor') }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 4 }), async (steps) => {
      const owner = await listedCustomer();
      for (const { next, facts } of steps) {
        directory.next = { ...next };
        await change(owner, facts);
        await admin('reregister', owner.record.customerNo);
        await wait(1);
      }
      await wait(5);
      await admin('reregister', owner.record.customerNo);
      await wait(5);

      await owner.unlock();
      const { paymentAddress, iban } = await accountOf(owner);
      const { name, city } = owner.record;
      const theirs = [...directory.held].filter(([, held]) => held.iban === iban);
      expect(Object.fromEntries(theirs.map(([alias, held]) => [alias, [held.name, held.city]]))).toEqual({
        [paymentAddress]: [name, city],
        [owner.alias.value]: [name, city],
      });
    }),
    { numRuns: 6 },
  );
}, 60_000);
