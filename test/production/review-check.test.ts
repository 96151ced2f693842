import { MINUTE } from '@kinkeli/core';
import { foreignEndToEndId, networkId, setUpBankOnWire } from '@kinkeli/server/test/callbacks';
import { beforeEach, expect, test } from 'vitest';
import { followClockOf, operatorOf } from './operator';

const bank = setUpBankOnWire();
const admin = operatorOf(bank, { SUDO_USER: 'khady' });
const acknowledge = (...lines) => admin('acknowledge', ...lines, '--reason', 'Called them');
const needed = () =>
  admin('review', '--check').then(
    () => 0,
    (error) => Number(/person: (\d+)$/.exec(error.message)[1]),
  );
const warnings = (message) =>
  bank.logs.map((line) => JSON.parse(line)).filter(({ level, msg }) => level === 40 && msg === message);

beforeEach(() => followClockOf(bank));

test('routine notices and incomplete records need nobody', async () => {
  await bank.register({ sex: null });
  await bank.post('/notifications/info-warn', { evenement: 'INFO', evenementDescription: 'Ouverture' });
  await bank.post('/reglements/factures', {});
  expect(await admin('review')).toContain('Ouverture');
  expect(await admin('review', '--check')).toBe('Nothing needs a person.');
});

test('long-pending transfers and contradictions are each logged once, and count until they are resolved', async () => {
  const { endToEndId, msgId, payer } = await bank.sendOut();
  await bank.post('/message-envoi/echec-http', { msgId });
  const references = [endToEndId];
  for (let n = 0; n < 6; n++) references.push((await bank.offer(payer, { amount: 100 })).endToEndId);
  const counts = [];
  for (const minutes of [4, 1, 1]) {
    bank.advance(minutes * MINUTE);
    await Promise.all([bank.runDue(), bank.runDue()]);
    counts.push(warnings('transfer long pending').map(({ count, examples }) => [count, examples.length]));
  }
  expect(counts).toEqual([[], [[7, 5]], [[7, 5]]]);
  expect(await needed()).toBe(8);
  await expect(acknowledge(references[1])).rejects.toThrow('What is pending takes "resolve"');
  for (const reference of references) await admin('resolve', reference, 'settled', '--reason', 'Report');
  expect(await needed()).toBe(0);

  for (let n = 0; n < 2; n++) {
    await bank.post('/transferts/reponses', { endToEndId, statutTransaction: 'RJCT' });
    await bank.runDue();
  }
  expect(warnings('contradiction')).toMatchObject([{ count: 1, examples: [endToEndId] }]);
  expect(await needed()).toBe(1);
  await admin('resolve', endToEndId, 'rejected', '--reason', 'Report');
  expect(await needed()).toBe(0);
  bank.advance(MINUTE);
  await bank.runDue();
  expect(await bank.query('select * from logged_warnings')).toEqual([]);
});

test('what no command resolves counts until it is acknowledged, and again if it comes again', async () => {
  const [recalled, unknown] = [foreignEndToEndId(), foreignEndToEndId()];
  const warn = () =>
    bank.post('/notifications/info-warn', { msgId: networkId(), evenement: 'WARN', evenementDescription: 'Seuil' });
  await warn();
  await bank.post('/retour-fonds/demande', { endToEndId: recalled, raison: 'FRAD' });
  await bank.post('/transferts/reponses', { endToEndId: unknown, statutTransaction: 'ACSC' });
  await bank.post('/new/path', {});
  await bank.end(await (await bank.customer({ balances: [2_000_000] })).send(bank.outsider(), 1_500_000));
  bank.advance(5 * MINUTE);
  await bank.runDue();
  expect(await needed()).toBe(5);

  const [, id] = /^ +(\w+) .*Seuil/m.exec(await admin('review'));
  await expect(acknowledge(id, 'nothing')).rejects.toThrow('Nothing was changed');
  await expect(acknowledge()).rejects.toThrow('Give either');
  await acknowledge(id.toUpperCase(), recalled);
  expect(await needed()).toBe(3);
  expect(await bank.query("select note, actor, user_id from audit_events where action = 'acknowledge'")).toContainEqual(
    {
      note: `${id} (Warnings and the guarantee, ${JSON.parse((await bank.query("select body from notices where kind = 'warning'"))[0].body).msgId}): Called them`,
      actor: 'khady',
      user_id: null,
    },
  );
  await acknowledge('--all');
  expect(await needed()).toBe(0);
  await warn();
  expect(await needed()).toBe(1);
});
