import { DAY, MINUTE, SECOND } from '@kinkeli/core';
import { describe, expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { startServer } from '../app/server';
import { warnOfUntestedCodes } from './availability';
import { readParticipants } from './participants';

const bank = setUpBank();

async function withSecondProcess(work) {
  const server = await startServer({ ...bank.context });
  await work(server).finally(server.stop);
}

const warnings = () => bank.logs.map((line) => JSON.parse(line)).filter(({ level }) => level === 40);

describe('the availability test', () => {
  const sent = () => bank.network.sentOf('testAvailability');

  async function startTesting() {
    const holders = [await bank.customer(), await bank.customer({ country: 'BJ' })];
    bank.settings.availabilityAccounts = holders.map(({ accounts }) => accounts[0].iban);
    await bank.query("delete from periodic_tasks where name like 'availability%'");
    bank.network.sent.length = 0;
    return holders;
  }

  test('goes out once for each member code within every five minutes, however many processes run', async () => {
    await startTesting();
    await withSecondProcess(async (other) => {
      const counts = [];
      for (const minutes of [0, 4, 1, 1, 4]) {
        bank.advance(minutes * MINUTE);
        await Promise.all([bank.runDue(), other.runDue()]);
        counts.push(sent().length);
      }
      expect(counts).toEqual([2, 2, 4, 4, 6]);
    });
    expect(sent().filter(({ holder }) => holder.participant === 'BJB700')).toHaveLength(3);
  });

  test('is sent again soon if the network did not take it', async () => {
    await startTesting();
    bank.network.delivery.testAvailability = 'unreachable';
    await bank.runDue();
    bank.advance(15 * SECOND);
    await bank.runDue();
    expect(sent()).toHaveLength(4);
  });

  test("is accepted when it comes back, and leaves the holder's balance and history alone", async () => {
    const [holder] = await startTesting();
    await bank.runDue();
    const { endToEndId } = sent().find((one) => one.holder.participant === 'SNB700');
    await bank.hear({ type: 'availabilityTested', messageId: 'M1', endToEndId, to: 'SNB700' });
    await bank.end({ transfer: { reference: endToEndId } });
    expect(bank.network.sentOf('answerTransfer', endToEndId)).toMatchObject([{ inReplyTo: 'M1', refusal: null }]);
    expect(await holder.overview()).toMatchObject({ accounts: [{ balance: 50_000 }], transfers: [] });
    expect(await bank.query('select * from early_callbacks')).toEqual([]);
  });

  test('of another participant is answered under the code that it names, and its early status is not kept', async () => {
    await bank.hear({ type: 'transferEnded', endToEndId: 'THEIRS', errorCode: null });
    await bank.hear({ type: 'availabilityTested', messageId: 'M2', endToEndId: 'THEIRS', to: 'BJB700' });
    await bank.runDue();
    expect(bank.network.sentOf('answerTransfer', 'THEIRS')).toMatchObject([{ from: 'BJB700', refusal: null }]);
    expect(await bank.query('select * from early_callbacks')).toEqual([]);
  });

  test('warns of a code with no account, of an account that is not imported, and of a rejection', async () => {
    await startTesting();
    bank.settings.availabilityAccounts[1] = 'BJ00BJ7000000000000000000001';
    await bank.runDue();
    await bank.hear({ type: 'transferEnded', endToEndId: sent()[0].endToEndId, errorCode: 'TRANSFER_DECLINED' });
    bank.settings.availabilityAccounts.pop();
    warnOfUntestedCodes(bank.context);
    expect(warnings().slice(-3)).toMatchObject([
      { memberCode: 'BJB700', msg: expect.stringContaining('not imported') },
      { memberCode: 'SNB700', msg: 'availability test rejected' },
      { memberCodes: ['BJB700'], msg: expect.stringContaining('AVAILABILITY_ACCOUNTS') },
    ]);
  });
});

describe('the list of participants', () => {
  const asked = () => bank.network.sentOf('listParticipants').length;
  const list = (...participants) => bank.hear({ type: 'participantsListed', participants });
  const coast = { code: 'SNB810', bankCode: 'SN810', name: 'Banque de la Côte', enabled: true };
  const newcomer = { code: 'MLB990', bankCode: 'ML990', name: 'Banque du Sahel', enabled: true };

  test('lets a new bank be paid, by every process, as soon as it is listed', async () => {
    const payer = await bank.customer();
    const byIban = { by: 'iban', iban: bank.outsider('Modibo Keïta', 'MLB990').party.account };
    await withSecondProcess(async (other) => {
      expect([...(await readParticipants(other.context)).keys()]).toEqual(['SNB810', 'CIB820']);
      expect(await payer.quote(byIban, 500)).toEqual({ errorCode: 'PAYEE_NOT_FOUND' });
      await list(coast, newcomer);
      expect((await payer.send(byIban, 500)).transfer.institution).toBe('Banque du Sahel');
      expect([...(await readParticipants(other.context)).keys()]).toEqual(['SNB810', 'MLB990']);
    });
    const offer = await bank.offer(payer, { amount: 700, payer: bank.outsider('Modibo Keïta', 'MLB990').party });
    await bank.end({ transfer: { reference: offer.endToEndId } });
    expect((await payer.overview()).transfers.find(({ amount }) => amount === 700).institution).toBe('Banque du Sahel');
  });

  test('names a disabled institution at the lookup, by alias and by IBAN', async () => {
    const payer = await bank.customer();
    const payee = bank.outsider();
    await list({ ...coast, enabled: false }, newcomer);
    for (const input of [payee, { by: 'iban', iban: payee.party.account }]) {
      expect(await payer.call('lookUp', { input })).toEqual({
        errorCode: 'INSTITUTION_UNAVAILABLE',
        institution: 'Banque de la Côte',
      });
    }
  });

  test('is asked for at each start and daily, and again until it comes', async () => {
    await bank.runDue();
    await list(coast);
    const before = asked();
    await withSecondProcess((other) => other.runDue().then(other.runDue));
    const counts = [];
    for (const wait of [DAY - MINUTE, MINUTE, MINUTE, 4 * MINUTE]) {
      bank.advance(wait);
      await bank.runDue();
      counts.push(asked() - before);
    }
    expect(counts).toEqual([1, 2, 2, 3]);
  });
});
