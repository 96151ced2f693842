import { randomUUID } from 'node:crypto';
import { addDays, DAY, localDay, MAX_WAIT_SECONDS, REQUEST_EXPIRY_DAYS } from '@kinkeli/core';
import type { Input, Timing } from '@kinkeli/core/api';
import { registerCustomers, type CustomerRecord } from '@kinkeli/server/accounts/register';
import { feeFor } from '@kinkeli/server/transfers/fees';
import type { Pool } from 'pg';
import { payeeOf } from '../network/holders';
import { personalCode } from '../network/sample-codes';
import { openStore } from '../network/store';
import { listen } from '../network/listen';
import { linkTo, signIn, type Phone } from './client';
import { CUSTOMERS, type CustomerKey, type TestCustomer } from './customers';
import { HISTORY, HISTORY_DAYS, type Episode } from './history';
import { createInbox, type Inbox } from './inbox';
import { TARIFF } from './settings';
import { startStack, type Stack, type Surroundings } from './stack';

const KEYS = Object.keys(CUSTOMERS) as CustomerKey[];

function gainFrom(episode: Episode, who: CustomerKey, account: number): number {
  const { amount } = episode;
  if ('paysCustomer' in episode && episode.paysCustomer === who && account === 0) return amount;
  if (episode.who !== who || (episode.account ?? 0) !== account) return 0;
  if ('receives' in episode || ('asks' in episode && episode.answer === 'pay')) return amount;
  if ('paysCustomer' in episode) return -amount;
  if (!('pays' in episode) || episode.fate === 'rejected') return 0;
  return (episode.fate === 'returned' ? 0 : -amount) - feeFor(TARIFF, 'domestic', amount);
}

/** Each account opens with what its history turns into the promised balance. */
function recordOf(who: CustomerKey): CustomerRecord {
  const { customerNo, name, birthDate, phone, email, country, city, accounts }: TestCustomer = CUSTOMERS[who];
  const { sex, birthplace } = CUSTOMERS[who];
  return {
    ...{ customerNo, name, birthDate, phone, email, country, city, sex, birthplace },
    nationality: country,
    birthCountry: country,
    idKind: 'national_id',
    idNumber: `${country}${birthDate.slice(0, 4)}${customerNo}`,
    accounts: accounts.map(({ balance, ...account }, index) => ({
      ...account,
      openedOn: '2022-03-14',
      openingBalance: HISTORY.reduce((rest, episode) => rest - gainFrom(episode, who, index), balance),
    })),
  };
}

async function play(episode: Episode, phone: Phone, { network, catchUp }: Stack, today: string) {
  const { amount, reason } = episode;
  const { id: accountId, iban } = await phone.account(episode.account);
  const expiresInDays = REQUEST_EXPIRY_DAYS.maximum;

  async function confirm(payee: Input<'lookUp'>, schedule?: Timing) {
    const lookupId = (await phone.call('lookUp', { input: payee })).id;
    const input = { lookupId, fromAccountId: accountId, amount, reason, schedule };
    return phone.confirm(await phone.call('createQuote', { input }));
  }

  if ('receives' in episode) {
    await network.moneyIn({ from: episode.receives, iban, amount, reason, method: episode.by });
  } else if ('askedBy' in episode) {
    await network.requestIn({ from: episode.askedBy, iban, amount, reason, expiresInDays });
  } else if ('paysCustomer' in episode) {
    await phone.call('submitTransfer', await confirm({ by: 'alias', alias: CUSTOMERS[episode.paysCustomer].phone }));
  } else if ('schedules' in episode) {
    const timing: Timing = { date: addDays(today, episode.inDays), repeat: 'monthly' };
    await phone.call('createSchedule', await confirm({ by: 'alias', alias: payeeOf(episode.schedules).phone }, timing));
  } else if ('asks' in episode) {
    const payer = { by: 'alias', alias: payeeOf(episode.asks).phone } as const;
    await phone.call('createRequest', {
      key: randomUUID(),
      input: { payer, toAccountId: accountId, amount, reason, expiresInDays },
    });
    await catchUp();
    const reference = [...network.books.requests.keys()].pop();
    if (episode.answer && reference) await network.answerRequest(reference, episode.answer);
  } else {
    const payee = payeeOf(episode.pays);
    const lookup = { by: episode.by, alias: payee.phone, iban: payee.iban ?? '', raw: personalCode(payee) };
    const { transfer } = await phone.call('submitTransfer', await confirm(lookup));
    await phone.call('getTransfer', { id: transfer.id, input: { wait: MAX_WAIT_SECONDS } });
    if (episode.fate === 'returned') await network.returnMoney(transfer.reference);
  }
}

async function live(stack: Stack, apiUrl: string, inbox: Inbox) {
  const { clock, server, catchUp } = stack;
  const today = localDay(clock.now(), 'SN');
  clock.advance(-(HISTORY_DAYS + 7) * DAY);
  await registerCustomers(server.context, KEYS.map(recordOf));

  const phones = new Map<CustomerKey, Phone>();
  for (const who of KEYS) {
    const customer: TestCustomer = CUSTOMERS[who];
    if (!customer.pin) continue;
    const phone = await signIn(linkTo(apiUrl), { ...customer, pin: customer.pin }, inbox.codeFor);
    for (const { type, value } of customer.aliases) await phone.addAlias(type, value);
    phones.set(who, phone);
  }
  await catchUp();

  for (const episode of HISTORY) {
    const phone = phones.get(episode.who);
    if (!phone) throw new Error('Someone who has never signed in has no history.');
    clock.advance(Date.parse(`${addDays(today, -episode.daysAgo)}T${episode.time}Z`) - clock.now().getTime());
    await play(episode, phone, stack, today);
  }

  clock.advance(-clock.lead());
  for (const phone of phones.values()) {
    const { sequence } = await phone.call('getOverview', {});
    await phone.call('markNotificationsRead', { input: { from: 0, to: sequence } });
    await phone.call('signOut', {});
  }
  await catchUp();
}

export const isSeeded = async (pool: Pool): Promise<boolean> => (await openStore(pool)).table('world').has('seeded');

/** Fills empty tables by living the test customers' last months through the API, with the clock set back. */
export async function seed(surroundings: Surroundings) {
  const inbox = createInbox();
  const stack = await startStack({ ...surroundings, sms: inbox.sms, mail: inbox.mail }, 0);
  const api = await listen(stack.server.api);
  try {
    await live(stack, api.url, inbox);
    stack.store.table('world').set('seeded', true);
  } finally {
    await api.close();
    await stack.stop();
  }
}
