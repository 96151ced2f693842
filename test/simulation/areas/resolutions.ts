import { resolveTransfer } from '@kinkeli/server/transfers/resolve';
import type { Model } from '../model/model';
import { TARIFF } from '../model/tariff';
import type { Turn } from '../turn';
import type { Area } from './area';

const RECENT = 30;
/** The operator's answers that say that the bank had no final status before. */
const FIRST_STATUS = ['entered', 'dropped'];
const ACCEPTED = [...FIRST_STATUS, 'corrected', 'confirmed'];

/** The operator enters final statuses: true ones from the network's report, mistaken ones, and second thoughts. */
export function resolutions(): Area {
  const entered: { reference: string; outcome: string; answer: string }[] = [];
  const underWay = new Set<string>();
  let mistakes = 0;

  /** One at a time for each reference, so that the model knows their order. */
  async function resolve({ store, reason }: Turn, reference: string, outcome: string, overturn: boolean) {
    if (underWay.has(reference)) return;
    underWay.add(reference);
    const answer = await resolveTransfer(store, { reference, outcome, overturn, reason, actor: 'operator' });
    entered.push({ reference, outcome, answer });
    underWay.delete(reference);
  }

  async function enterFromReport(turn: Turn) {
    const { dice, network, store, overruled } = turn;
    // What `review` lists, and some that have ended.
    const { rows } = await store.pool.query(
      `select end_to_end_id as id from transfers where status = 'pending'
       union all select id from incoming_transfers where status = 'pending'`,
    );
    const references = dice.chance(0.8) ? rows.map(({ id }) => id) : [...network.books.transfers.keys()].slice(-RECENT);
    const reported = references.map((id) => network.books.transfers.get(id));
    const ended = dice.pick(reported.filter((it) => it && it.status !== 'pending' && !overruled.has(it.endToEndId)));
    if (ended) await resolve(turn, ended.endToEndId, ended.status, false);
  }

  /** It leaves alone the payments of requests, sales and schedules, which the other rules expect to stay final. */
  async function overrule(turn: Turn) {
    const { dice, network, overruled } = turn;
    const returns = [...network.books.returns.values()];
    const isPlain = ({ endToEndId }) => {
      const { iban, reference, scheduled } = network.books.transfers.get(endToEndId);
      return iban && !reference && !scheduled;
    };
    const transfers = [...network.books.transfers.values()]
      .slice(-RECENT)
      .filter((it) => isPlain(it) && !returns.some(({ endToEndId }) => endToEndId === it.endToEndId));
    const hadFee = ({ direction, amount }) => direction === 'out' && amount > TARIFF.domestic.freeUpTo;
    const kinds = [
      transfers.filter(({ status }) => status !== 'settled').map((it) => [it.endToEndId, 'settled']),
      transfers.filter((it) => it.status !== 'rejected' && hadFee(it)).map((it) => [it.endToEndId, 'rejected']),
      transfers.filter(({ direction }) => direction === 'in').map((it) => [it.endToEndId, 'rejected']),
      // To overturn a customer's return would let them make it again, which the network refuses.
      returns
        .filter((it) => it.direction === 'in' && it.status === 'settled' && isPlain(it))
        .map((it) => [it.msgId, 'rejected']),
    ];
    // Each kind in turn, so that a short simulation has them all.
    const [reference, outcome] = dice.pick(kinds[mistakes++ % kinds.length]) ?? [];
    if (!reference) return;
    overruled.add(reference);
    await resolve(turn, reference, outcome, true);
  }

  async function thinkAgain(turn: Turn) {
    const reference = turn.dice.pick([...turn.overruled].slice(-5));
    const last = entered.findLast((it) => it.reference === reference);
    if (last) await resolve(turn, reference, last.outcome === 'settled' ? 'rejected' : 'settled', true);
  }

  function predict({ movements, expect, rule }: Model) {
    const wrongAnswer = rule('the operator is told whether the books were corrected');
    const byReference = new Map(movements.map((movement) => [movement.reference, movement]));
    const hasMoved = new Map<string, boolean>();

    for (const { reference, outcome, answer } of entered.filter((it) => ACCEPTED.includes(it.answer))) {
      const movement = byReference.get(reference);
      if (!movement) continue;
      const settles = outcome === 'settled';
      const isFirst = !hasMoved.has(reference) && FIRST_STATUS.includes(answer);
      const changes = settles !== (hasMoved.get(reference) ?? movement.settled);
      hasMoved.set(reference, settles);
      if (!isFirst && answer !== (changes ? 'corrected' : 'confirmed'))
        wrongAnswer(`${reference} ${outcome}: ${answer}`);

      // A credit that never settled has no row to correct, so it gets its first.
      if (isFirst || (movement.amount > 0 && !movement.settled)) movement.settled = settles;
      else if (changes) {
        const sign = settles ? 1 : -1;
        expect({ iban: movement.iban, kind: 'correction', amount: sign * movement.amount, fee: sign * movement.fee });
      }
    }
  }

  return {
    operations: {
      'operator: enter a status from the report': [2, enterFromReport],
      'operator: overrule the network': [4, overrule],
      'operator: think again': [1, thinkAgain],
    },
    predict,
  };
}
