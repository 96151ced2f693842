import { PAYEES } from '@kinkeli/dev/network/directory';
import { NO_FAULT } from '@kinkeli/dev/network/failures';
import { auditLedger, type Finding } from '@kinkeli/server/ledger/audit';
import type { Area } from './areas/area';
import { dayAt } from './model/calendar';
import { DAILY_LIMIT, sum } from './model/funds';
import { compare, createModel } from './model/model';
import { SETTINGS } from './population';
import type { Stage } from './stage';

const EXAMPLES = 5;

const rowsOf = async ({ store }: Stage, query: string, values = []) => (await store.pool.query(query, values)).rows;

/** The keys whose items add up to more than the bound. */
function above<Item>(bound: number, items: Item[], keyOf: (item: Item) => string, sizeOf = (_: Item) => 1) {
  const totals = new Map<string, number>();
  for (const item of items) totals.set(keyOf(item), (totals.get(keyOf(item)) ?? 0) + sizeOf(item));
  return [...totals].filter(([, total]) => total > bound).map(([key, total]) => `${key}: ${total}`);
}

/** What the bank or the network has yet to finish. */
export async function unfinished(stage: Stage): Promise<string[]> {
  const atBank = await rowsOf(
    stage,
    `select 'transfer ' || end_to_end_id as work from transfers where status in ('initiated', 'pending')
     union all select 'incoming transfer ' || id from incoming_transfers where status = 'pending'
     union all select 'return ' || id from returns where status = 'pending'
     union all select 'recall ' || id from recalls where status <> 'returned' and (exchange -> 'unsent')::boolean or due_at < $1
     union all select 'request ' || id from requests
       where being_paid or refusal_due_at is not null or (status = 'pending' and expires_at < $1)
     union all select 'schedule ' || id from schedules where due_at < $1
     union all select 'directory entry ' || id from directory_entries where due_at is not null`,
    [stage.clock.now()],
  );
  const atNetwork = [...stage.network.books.transfers.values(), ...stage.network.books.returns.values()].filter(
    ({ status }) => status === 'pending',
  );
  return [...atBank.map(({ work }) => work), ...atNetwork.map(({ endToEndId }) => `network ${endToEndId}`)];
}

async function readBank(stage: Stage) {
  const [transfers, requests, aliases, contradictions, returns, holders, unread, settlement] = await Promise.all(
    [
      `select t.*, amount::int, fee::int, iban, country
       from transfers t join accounts a on a.id = account_id join users u on u.id = a.user_id`,
      'select * from requests',
      `select value, iban from aliases join accounts a on a.id = account_id where aliases.type = 'phone' and aliases.status = 'active'`,
      'select distinct end_to_end_id from contradictions',
      'select id, transfer_id from returns',
      'select iban, payment_address, city, id_kind, id_number from accounts join users u on u.id = user_id',
      `select path, summary from notices where kind in ('unreadable', 'unapplied')`,
      `select movement_id, amount::int from entries where book = 'settlement'`,
    ].map((query) => rowsOf(stage, query)),
  );
  return { transfers, requests, aliases, contradictions, returns, holders, unread, settlement };
}

type Bank = Awaited<ReturnType<typeof readBank>>;

/** Each side describes the same things in the same words. Lists what only one of them says. */
function differences(sides: Record<string, string[]>): string[] {
  const sets = Object.values(sides).map((lines) => new Set(lines));
  return Object.entries(sides).flatMap(([side, lines]) =>
    lines.filter((line) => !sets.every((set) => set.has(line))).map((line) => `only ${side}: ${line}`),
  );
}

function againstNetwork(bank: Bank, { network, customers, contradicted, relisted, overruled, lostReturns }: Stage) {
  const returnOf = (row) => bank.returns.find((it) => it.transfer_id === row.id)?.id;
  // Where the operator has overruled the network, only the model knows what the books should hold.
  const rows = bank.transfers.filter(
    (it) => it.kind !== 'correction' && !overruled.has(it.kind === 'return' ? returnOf(it) : it.end_to_end_id),
  );
  const compared = new Set(rows.map(({ id }) => id));
  const position = sum(bank.settlement.filter((it) => compared.has(it.movement_id)).map((it) => it.amount));
  const booked = [...network.books.transfers.values()];
  const settled = booked.filter((it) => it.status === 'settled' && !overruled.has(it.endToEndId));
  const settledAtBank = rows.filter((it) => it.over_network && it.status === 'settled');
  const sent = settled.filter(({ direction }) => direction === 'out');
  const returned = [...network.books.returns.values()].filter(
    (it) => it.status === 'settled' && !overruled.has(it.msgId),
  );
  const owed = sum([...settled, ...returned].map((it) => (it.direction === 'out' ? it.amount : -it.amount)));
  const refusals = [...network.books.refusals.values()];
  const turnedAway = new Set(refusals.filter(({ path }) => path === '/transferts').map((it) => it.endToEndId));
  // A message can cross a change to its customer's entry in the directory, and is then rightly refused.
  const mayHaveCrossed = new Set(
    [...bank.transfers, ...bank.requests]
      .filter((it) => relisted.has(it.user_id ?? it.requester_id))
      .map((it) => it.end_to_end_id),
  );
  const isExcused = (fault, endToEndId) =>
    fault === NO_FAULT ||
    (fault.endsWith('the directory') && mayHaveCrossed.has(endToEndId)) ||
    // The network cannot take the recall of a payment that only the operator has settled.
    (fault.endsWith('no such transfer') && overruled.has(endToEndId));
  const ownerOf = (iban) => customers.find(({ accounts }) => accounts.some((account) => account.iban === iban)).name;
  const bookingOf = (row) =>
    row.kind === 'return' ? network.books.returns.get(returnOf(row)) : network.books.transfers.get(row.end_to_end_id);
  const wasTurnedAway = (row) =>
    row.kind === 'return'
      ? lostReturns.has(returnOf(row)) ||
        refusals.some((it) => it.path === '/retour-fonds' && it.endToEndId === row.end_to_end_id)
      : turnedAway.has(row.end_to_end_id);
  // A rejection that names no message may be taken for that of a return.
  const hasReturn = new Set([...network.books.returns.values()].map(({ endToEndId }) => endToEndId));
  const isCompared = (id) => !overruled.has(id) && !(hasReturn.has(id) && contradicted.includes(id));

  return {
    'bank and network settled the same transfers': differences({
      'the bank': settledAtBank
        .filter(({ kind }) => kind === 'payment')
        .map((it) => `${it.end_to_end_id} ${it.direction} ${it.amount} ${it.iban} ${it.counterparty_name}`),
      'the network': settled.map(
        (it) => `${it.endToEndId} ${it.direction} ${it.amount} ${it.iban} ${PAYEES[it.outsider].name}`,
      ),
    }),
    'bank and network settled the same returns': differences({
      'the bank': settledAtBank
        .filter(({ kind }) => kind === 'return')
        .map((it) => `${returnOf(it)} ${it.end_to_end_id} ${it.amount} ${it.iban}`),
      'the network': returned.map(
        (it) => `${it.msgId} ${it.endToEndId} ${it.amount} ${network.books.transfers.get(it.endToEndId).iban}`,
      ),
    }),
    "the settlement book equals the network's position": position === owed ? [] : [`${position} against ${owed}`],
    'the network refused each rejected transfer': rows
      .filter((it) => it.status === 'rejected' && bookingOf(it)?.status !== 'rejected' && !wasTurnedAway(it))
      .map((it) => it.end_to_end_id),
    'no failed transfer reached the network': bank.transfers
      .filter((it) => it.status === 'failed' && (it.kind === 'return' ? bookingOf(it) : bookingOf(it)?.arrivals))
      .map((it) => it.end_to_end_id),
    'nothing is sent twice': booked.filter(({ arrivals }) => arrivals > 1).map((it) => it.endToEndId),
    'no status question overtakes its transfer': booked
      .filter((it) => it.arrivals && !it.iban)
      .map((it) => it.endToEndId),
    "every message follows the network's rules": refusals.flatMap(({ path, endToEndId, faults }) =>
      faults.filter((fault) => !isExcused(fault, endToEndId)).map((fault) => `${path}: ${fault}`),
    ),
    'no request with cash back is paid as a plain order': booked
      .filter((it) => it.channel === '999' && network.books.requests.get(it.reference)?.message?.montantRetrait)
      .map((it) => it.endToEndId),
    'a request paid over the network is accepted': bank.requests
      .filter((it) => it.status !== 'accepted' && network.books.requests.get(it.reference)?.status === 'paid')
      .map((it) => `${it.reference} is ${it.status}`),
    'a request or a single sale is paid once': above(
      1,
      sent.filter((it) => network.books.requests.has(it.reference) || (it.channel === '400' && !it.returned)),
      (it) => `${it.reference} by ${ownerOf(it.iban)}`,
    ),
    'bank and network list the same phone aliases': differences({
      'the bank': bank.aliases.map(({ value, iban }) => `${value} ${iban}`),
      'the network': [...network.books.aliases]
        .filter(([alias]) => alias.startsWith('+'))
        .map(([alias, { iban }]) => `${alias} ${iban}`),
    }),
    'bank and network list the same payment addresses': differences({
      'the bank': bank.holders.map((it) => `${it.payment_address} ${it.iban}`),
      'the network': [...network.books.aliases]
        .filter(([alias]) => !alias.startsWith('+'))
        .map(([alias, { iban }]) => `${alias} ${iban}`),
    }),
    "the directory has each customer's city and passport": [...network.books.aliases.values()]
      .filter(({ iban, city, idNumber }) => {
        const holder = bank.holders.find((it) => it.iban === iban);
        return city !== holder.city || (holder.id_kind === 'passport' && idNumber !== holder.id_number);
      })
      .map(({ alias, city, idNumber }) => `${alias} has ${city} and ${idNumber}`),
    'each contradiction is recorded, and nothing else as one': differences({
      'the bank': bank.contradictions.map((it) => it.end_to_end_id).filter(isCompared),
      'the network': contradicted.filter(isCompared),
    }),
    'the bank acknowledges every callback': network.unreadable.map(({ path }) => path),
    'the bank reads and applies every callback': bank.unread.map(({ path, summary }) => `${path}: ${summary}`),
  };
}

const isRefusal = (answer: string) => /^[A-Z_]+$/.test(answer);

function againstClients(bank: Bank, { witness, overruled }: Stage) {
  const outgoing = bank.transfers.filter(({ direction, kind }) => direction === 'out' && kind === 'payment');
  const settledAmounts = new Map(
    bank.transfers.filter((it) => it.status === 'settled').map((it) => [it.id, it.amount]),
  );
  const dayOf = (transfer) => dayAt(transfer.created_at.getTime(), transfer.country);
  // Once its schedule is deleted, a key answers NOT_FOUND.
  const leftNothing = (answer: string) => answer === 'NOT_FOUND' || witness.deletedSchedules.has(answer);
  const disagree = (answers: string[]) =>
    answers.length > (answers.includes('NOT_FOUND') && answers.every(leftNothing) ? 2 : 1);
  const contradicted = (told: Map<string, Set<string>>, rows) => {
    const statuses = new Map(rows.map(({ id, status }) => [id, status]));
    return [...told]
      .filter(([id, answers]) => answers.size > 1 || !answers.has(statuses.get(id)))
      .map(([id, answers]) => `${id} was called ${[...answers].join(' and ')}, and is ${statuses.get(id)}`);
  };

  return {
    'a key has one answer': [...witness.keys]
      .filter(([, answers]) => disagree([...answers]))
      .map(([key, answers]) => `${key}: ${[...answers]}`),
    'each confirmed payment learns its outcome': [...witness.payments.keys()].filter((key) => !witness.keys.has(key)),
    'the transfers made are those that clients confirmed and were told of': differences({
      'the bank': outgoing
        .filter(({ method }) => method !== 'scheduled')
        .concat(bank.transfers.filter(({ direction, kind }) => direction === 'out' && kind === 'return'))
        .map((it) => `${it.id} ${it.amount}+${it.fee} from ${it.account_id} to ${it.counterparty_name}`),
      'a client': [...witness.payments].flatMap(([key, { amount, fee, fromAccountId, payee }]) =>
        [...(witness.keys.get(key) ?? [])]
          .filter((answer) => !isRefusal(answer))
          .map((id) => `${id} ${amount}+${fee} from ${fromAccountId} to ${payee.name}`),
      ),
    }),
    'no final status of a transfer is contradicted': contradicted(witness.transfers, bank.transfers),
    'no final status of a request is contradicted': contradicted(witness.requests, bank.requests),
    'an accepted request was paid in full': bank.requests
      .filter((it) => it.status === 'accepted' && settledAmounts.get(it.credit_id ?? it.debit_id) !== Number(it.amount))
      .map(({ id }) => id),
    'a credit closes one request at most': above(
      1,
      bank.requests.filter((it) => it.credit_id),
      (it) => it.credit_id,
    ),
    "nobody sends more than the limit in a day of their country's": above(
      DAILY_LIMIT,
      outgoing.filter((it) => it.status === 'settled' && !overruled.has(it.end_to_end_id)),
      (it) => `${it.user_id} on ${dayOf(it)}`,
      ({ amount }) => amount,
    ),
    'each amount is within the bounds': outgoing
      .filter(({ amount }) => amount < SETTINGS.limits.minimum || amount > SETTINGS.limits.perTransfer)
      .map(({ id }) => id),
    'a schedule runs once a date': above(
      1,
      outgoing.filter(({ method, superseded }) => method === 'scheduled' && !superseded),
      (it) => `${it.reason} on ${dayOf(it)}`,
    ),
    'the server has no internal error': witness.internalErrors,
  };
}

async function againstModel(stage: Stage, areas: Area[]) {
  const model = await createModel(stage);
  for (const area of areas) await area.predict?.(model);
  const fees = await rowsOf(stage, `select amount::int from entries where book = 'fees'`);
  compare(model, sum(fees.map(({ amount }) => amount)));
  return model.offenders;
}

/** One finding for each rule: the ledger's own, then those against the network's books, the clients' answers and the model. */
export async function audit(stage: Stage, areas: Area[]): Promise<Finding[]> {
  const bank = await readBank(stage);
  const offenders = {
    ...againstNetwork(bank, stage),
    ...againstClients(bank, stage),
    'nothing is left pending': await unfinished(stage),
    ...(await againstModel(stage, areas)),
  };
  return [
    ...(await auditLedger(stage.store.pool)),
    ...Object.entries(offenders).map(([rule, found]) => ({
      rule,
      violations: found.length,
      examples: found.slice(0, EXAMPLES),
    })),
  ];
}
