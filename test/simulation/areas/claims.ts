import { DAY } from '@kinkeli/core';
import type { Model } from '../model/model';
import type { Stage } from '../stage';
import { anAccount, SPARE_ALIASES, type Turn } from '../turn';
import type { Span } from '../witness';
import type { Area } from './area';
import { addAlias, removeAlias, verifyAlias } from './directory';

/** Whose a number was at some time in a span. `userId` is undefined for someone at another institution. */
interface Sighting extends Span {
  number: string;
  userId?: string;
}

const SPARE_NUMBERS = SPARE_ALIASES.filter((alias) => alias.startsWith('+'));
/** Nobody pays these, so they are free to move between accounts. */
const UNPAID = '+221768';

const aNewNumber = ({ dice }: Turn) => UNPAID + dice.between(100_000, 999_999);
const isClaimed = ({ claim }) => ['received', 'suspended'].includes(claim?.stage);
const lookUp = ({ call }, alias: string) => call('lookUp', { input: { by: 'alias', alias } }).catch(() => undefined);

async function claimFromOutside({ dice, network }: Turn, number: string) {
  if (network.books.aliases.has(number) && !network.books.claimed.has(number))
    await network.claimIn(number, 'oumou', dice.pick(['answer', 'notice']));
}

async function answerClaim(turn: Turn) {
  const alias = (await turn.call('listAliases', {})).items.find(isClaimed);
  if (!alias) return;
  if (turn.dice.chance(0.5)) await removeAlias(turn, alias.id);
  else await turn.call('resendAliasCode', { id: alias.id }).then(() => verifyAlias(turn, alias));
  await lookUp(turn, alias.value);
}

async function claimFromInside(turn: Turn, number: string) {
  const customer = turn.dice.pick(turn.customers);
  await addAlias({ ...turn, customer, call: customer.call }, number, customer.accounts[0].id);
}

/** A customer proves a number of their own, and then someone else has the phone. */
const passNumberOn = (claim: typeof claimFromInside) => async (turn: Turn) => {
  const number = aNewNumber(turn);
  await addAlias(turn, number, anAccount(turn).id);
  await lookUp(turn, number);
  await claim(turn, number);
  if (turn.dice.chance(0.7)) await answerClaim(turn);
};

async function claimFromInstitution(turn: Turn) {
  const number = aNewNumber(turn);
  turn.network.books.newHolders.set(number, 'oumou');
  await addAlias(turn, number, anAccount(turn).id);
  if (turn.dice.chance(0.7)) await claimOrAnswerOutside(turn, number);
}

async function moveAlias(turn: Turn) {
  const { call, customer } = turn;
  const alias = (await call('listAliases', {})).items.find(({ value }) => value.startsWith(UNPAID));
  if (!alias) return;
  const [id, accountId] = [alias.id, anAccount(turn).id];
  const authorisation = customer.authorise({ type: 'moveAlias', id, accountId });
  await call('moveAlias', { id, input: { accountId, authorisation } });
}

async function claimOrAnswerOutside(turn: Turn, number = turn.dice.pick(SPARE_NUMBERS)) {
  const { dice, network } = turn;
  const claim = network.books.claims.get(network.books.claimed.get(number));
  if (claim?.direction === 'out') await network.answerClaim(number, dice.pick(['keep', 'concede']));
  else await claimFromOutside(turn, number);
  await lookUp(turn, number);
}

/** So that even a short run leaves a claim unanswered in each direction. */
async function claimEachWay(stage: Stage) {
  const { customers, network } = stage;
  const [inside, inward, outward] = [1, 2, 3].map((serial) => `${UNPAID}00000${serial}`);
  const add = (customer, number: string) =>
    addAlias({ ...stage, customer, call: customer.call }, number, customer.accounts[0].id).catch((error) => {
      if (!['ALIAS_LIMIT', 'CLAIM_LIMIT', 'RECOVERY_RESTRICTED'].includes(error.refusal?.errorCode)) throw error;
    });
  const [holder, claimant] = customers.slice(-2);
  network.books.newHolders.set(outward, 'oumou');
  for (const number of [inside, inward]) await add(holder, number);
  for (const number of [inside, outward]) await add(claimant, number);
  await stage.idle();
  if (network.books.aliases.has(inward)) await network.claimIn(inward, 'oumou');
}

function checkLookups({ witness, directory, books, rule }: Model, unanswered: Sighting[]) {
  const stale = rule('no lookup made after a number has changed hands gives its former owner');
  const receiving = rule('a number whose claim is unanswered stops receiving on day 7');

  const lookups: Sighting[] = witness
    .answered('lookUp')
    .flatMap(({ input: { alias: number }, answer, from, to }) =>
      number?.startsWith('+') ? { number, userId: directory.find(number, answer.payee.name)?.userId, from, to } : [],
    );
  const shown: Sighting[] = witness
    .answered('verifyAlias', 'listAliases')
    .flatMap(({ answer, userId, from, to }) =>
      (answer.items ?? [answer]).flatMap(({ status, value }) =>
        status === 'active' ? { number: value, userId, from, to } : [],
      ),
    );
  const conceded: Sighting[] = [...books.claims.values()].flatMap(({ alias, direction, status, endedAt }) =>
    direction === 'in' && status === 'ACCEPTEE' ? { number: alias, from: endedAt, to: endedAt } : [],
  );
  const numberOf = new Map(witness.answered('addAlias').map(({ answer }) => [answer.alias.id, answer.alias.value]));
  const givenUp: Sighting[] = witness
    .answered('removeAlias')
    .map(({ id, userId, from, to }) => ({ number: numberOf.get(id), userId, from, to }));
  const sightings = [...lookups, ...shown, ...conceded];
  const proofs = witness.calls('verifyAlias');

  for (const { number, userId, from, to } of lookups.filter((lookup) => lookup.userId)) {
    const seen = sightings.filter((one) => one.number === number && one.to < from);
    const isTheirs = (one: Sighting) => one.number === number && one.userId === userId && one.to < from;
    // Only a new proof can bring a number back.
    const provedSince = (time: number) =>
      proofs.some((it) => it.userId === userId && numberOf.get(it.id) === number && it.to >= time && it.from <= to);
    const lost = seen.filter((own) => isTheirs(own) && seen.some((one) => one.userId !== userId && one.from > own.to));
    if ([...lost, ...givenUp.filter(isTheirs)].some((own) => !provedSince(own.from))) stale(`${number} gave ${userId}`);
    if (unanswered.some(isTheirs)) receiving(`${number} gave ${userId}`);
  }
}

export function claims(): Area {
  const unanswered: Sighting[] = [];
  const unended: string[] = [];
  const underClaim = async ({ customers }: Stage) =>
    (await Promise.all(customers.map(({ call }) => call('listAliases', {})))).flatMap(({ items }) =>
      items.filter(({ claim }) => claim),
    );

  return {
    operations: {
      'pass a number to a customer': [2, passNumberOn(claimFromInside)],
      'pass a number to another institution': [2, passNumberOn(claimFromOutside)],
      'claim a number from another institution': [2, claimFromInstitution],
      'answer a claim': [1, answerClaim],
      'move an alias': [1, moveAlias],
      'network: claim a number, or answer a claim': [1, claimOrAnswerOutside],
    },

    /** Nobody answers any more. The third week is for a claim that the network took only in the first. */
    async windDown(stage) {
      await claimEachWay(stage);
      const contested = await underClaim(stage);
      for (let week = 1; week <= 3; week++) {
        const now = stage.clock.now().getTime();
        await stage.faults.jump(7 * DAY);
        await Promise.all([stage.network.runDue(), stage.runDue()]);
        await stage.idle();
        for (const { value, userId } of contested.filter(isClaimed))
          unanswered.push({ number: value, userId, from: now, to: now });
        for (const { value } of contested) await lookUp(stage.customers[0], value);
      }
      unended.push(...(await underClaim(stage)).map(({ value, claim }) => `${value} is ${claim.stage}`));
    },

    predict(model) {
      checkLookups(model, unanswered);
      unended.forEach(model.rule('each claim ends'));
    },
  };
}
