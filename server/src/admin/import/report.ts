import { formatXof, groupDigits } from '@kinkeli/core';
import { replacedContacts } from '../../accounts/contact-changes';
import type { RecordChange } from '../../accounts/record-changes';
import { headingOf } from '../../accounts/records/columns';

/** Counts what an import changes, batch by batch. */
export class Tally {
  private newCustomers = 0;
  /** A customer can be in two batches. */
  private readonly updated = new Set<string>();
  private newAccounts = 0;
  private credited = 0;
  private overdrawn = 0;
  alerts = 0;

  add(changes: RecordChange[]): void {
    for (const change of changes) {
      if (!change.before) this.newCustomers++;
      if (change.changedFields.length > 0) this.updated.add(change.after.customerNo);
      this.alerts += replacedContacts(change).length;
      this.newAccounts += change.newAccounts.length;
      for (const { openingBalance } of change.newAccounts) {
        if (openingBalance > 0) this.credited += openingBalance;
        else this.overdrawn -= openingBalance;
      }
    }
  }

  lines(accountsInFile: number): [string, string][] {
    return [
      ['New customers', groupDigits(this.newCustomers)],
      ['Updated customers', groupDigits(this.updated.size)],
      ['New accounts', groupDigits(this.newAccounts)],
      ['Credited to them', formatXof(this.credited)],
      ['Known accounts, left as they are', groupDigits(accountsInFile - this.newAccounts)],
      ['Overdrafts of new accounts', formatXof(this.overdrawn)],
      ['Alerts to old phones and e-mails', groupDigits(this.alerts)],
    ];
  }
}

export function describeChange({ before, after, changedFields, newAccounts }: RecordChange): string {
  const parts = [
    ...(before ? [] : ['new customer']),
    ...changedFields.map((field) => `${headingOf(field)} ${before?.[field] ?? '(none)'} → ${after[field] ?? '(none)'}`),
    ...newAccounts.map(({ iban, openingBalance }) => `new account ${iban} with ${formatXof(openingBalance)}`),
  ];
  return `${after.customerNo} ${after.name}: ${parts.join('; ')}`;
}
