import { groupDigits, SECOND } from '@kinkeli/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { withoutContacts } from '../../accounts/contact-changes';
import { changesOf, type CustomerRecord } from '../../accounts/record-changes';
import { toRecords } from '../../accounts/records/rows';
import { registerCustomers, type WriteOptions } from '../../accounts/register';
import type { Store } from '../../context';
import { INDEX_PLANS_ONLY, inSnapshot } from '../../database/connect';
import { isLockTimeout } from '../../database/failures';
import type { Author } from '../../store/unit-of-work';
import { progress, say } from '../terminal';
import { planBatches } from './batches';
import type { CheckedFile } from './check';
import { describeChange, Tally } from './report';

/** A payment to or from one of these customers waits while their batch is written. */
const CUSTOMERS_PER_BATCH = 250;
const CUSTOMERS_PER_REPORT = 5000;
/** A batch that waits for one customer's lock holds the locks of the others, so it lets go soon and tries again. */
const LOCK_TIMEOUT = SECOND / 4;
const TRIES = 100;
/** Thousands of alerts at once would use up the ceiling on SMS, which sign-in codes share. */
const TIME_PER_ALERT = SECOND / 2;

function* batchesOf({ rows, accepted, handovers }: CheckedFile) {
  for (const { customers, withheld } of planBatches(accepted.keys(), handovers, CUSTOMERS_PER_BATCH)) {
    const places = customers.flatMap((customerNo) => accepted.get(customerNo) ?? []);
    const records = toRecords(places.map((index) => rows.at(index)));
    yield {
      records: records.map((record) => {
        const contacts = withheld.get(record.customerNo);
        return contacts ? withoutContacts(record, contacts) : record;
      }),
      finished: customers.length - withheld.size,
    };
  }
}

async function writeBatch(store: Store, records: CustomerRecord[], options: WriteOptions) {
  for (let tries = 1; ; tries++) {
    try {
      return await registerCustomers(store, records, { ...options, lockTimeout: LOCK_TIMEOUT });
    } catch (error) {
      if (!isLockTimeout(error) || tries === TRIES) throw error;
      await sleep(LOCK_TIMEOUT);
    }
  }
}

export async function writeChanges(store: Store, file: CheckedFile, author: Author): Promise<Tally> {
  const tally = new Tally();
  const start = store.clock.now().getTime();
  let written = 0;
  let reported = 0;
  const soFar = () => `${groupDigits(written)} of ${groupDigits(file.accepted.size)} customers`;
  try {
    for (const { records, finished } of batchesOf(file)) {
      const alertAt = new Date(Math.max(store.clock.now().getTime(), start + tally.alerts * TIME_PER_ALERT));
      tally.add(await writeBatch(store, records, { author, alertAt }));
      written += finished;
      if (written - reported < CUSTOMERS_PER_REPORT) continue;
      reported = written;
      progress(`Wrote ${soFar()}`);
    }
  } catch (error) {
    say(`The import stopped after ${soFar()}. Run it again to finish it.`);
    throw error;
  }
  return tally;
}

export async function listChanges({ pool }: Store, file: CheckedFile): Promise<Tally> {
  const tally = new Tally();
  // Nothing is written, so no contact needs to be freed first.
  for (const { records } of batchesOf({ ...file, handovers: [] })) {
    const changes = await inSnapshot(pool, (tx) => changesOf(tx, records), INDEX_PLANS_ONLY);
    for (const change of changes) say(describeChange(change));
    tally.add(changes);
  }
  return tally;
}
