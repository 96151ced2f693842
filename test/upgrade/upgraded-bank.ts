import { INSTITUTIONS } from '@kinkeli/dev/network/directory';
import { setUpBankOnWire } from '@kinkeli/server/test/callbacks';
import { createPhone } from '@kinkeli/server/test/phone';
import { fixture, restoreFormat1 } from './restore';

/** What the first release's customers and its network knew when it stopped. `format-1/write.ts` tells their story. */
export const KNOWN = JSON.parse(fixture('known.json'));

/** Today's server on the first release's database, once migrated. */
export function setUpUpgradedBank() {
  const participants = new Map(INSTITUTIONS.map(({ code, name }) => [code, name]));
  const bank = setUpBankOnWire({ ...KNOWN.settings, participants }, restoreFormat1);
  return Object.assign(bank, {
    /** A device that the first release signed in, with the session that it had then. */
    phoneOf({ device, answers = [] }) {
      const accounts = answers.find(({ name }) => name === 'listAccounts')?.answer.items;
      return Object.assign(createPhone(bank.url, device, device.pinKey), { accounts });
    },
    /** An account's lines in order, each as its kind, its amount and the balance after it. */
    async journalOf(iban: string) {
      const lines = await bank.query(
        `select concat_ws(' ', kind, amount, '=', balance_after) as line from entries
         where account_id = (select id from accounts where iban = $1) order by sequence`,
        [iban],
      );
      return lines.map(({ line }) => line);
    },
    async totalOf(book: string) {
      const rows = await bank.query('select country, sum(amount)::int from entries where book = $1 group by 1', [book]);
      return Object.fromEntries(rows.map(({ country, sum }) => [country, sum]));
    },
  });
}
