import { SECOND } from '@kinkeli/core';
import { randomUUID } from 'node:crypto';
import { PAYEES } from '../../dev/network/directory';
import { goHome, type Tour } from '../e2e/support/tour';

async function endUnwatched({ phone, stop, payee, amount }: Tour) {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  const fail = (route) => route.fulfill({ status: 503, json: { errorCode: 'SERVICE_UNAVAILABLE' } });
  await phone.intercept('submitTransfer', (route) => route.fetch().then(() => fail(route)));
  await phone.intercept('findOutcome', (route) => answered.then(() => route.continue()));
  for (const { phone: alias } of [PAYEES[payee], PAYEES.boubacar]) {
    await phone.send(alias, amount);
    await phone.sees(phone.t('result.checking.title'));
    await goHome(phone);
  }
  answer();
  await phone.sees(phone.t('home.rejected').split('. ').at(-1));
  await phone.seesNo(phone.t('transfer.status.pending'));
  await phone.page.clock.fastForward(10 * SECOND);
  await stop('home-outcomes', 'common.details');
}

async function beOutdated({ phone, stop }: Tour) {
  const refuse = async (route) =>
    route.fulfill({ response: await route.fetch(), status: 403, json: { errorCode: 'UPDATE_REQUIRED' } });
  const serveAgain = await phone.intercept('getOverview', refuse);
  await phone.relaunch();
  await phone.enterPin();
  await stop('update', 'update.title');
  serveAgain();
  for (let left = 2; left > 0; left--) await phone.open(phone.t('common.dismiss'));
}

async function beCorrected({ phone, stop }: Tour) {
  const { t } = phone;
  const id = randomUUID();
  await phone.intercept('getTransfer', () => {});
  await phone.intercept('getOverview', async (route) => {
    const json = await (await route.fetch()).json();
    const [account] = json.accounts;
    const credit = json.transfers.find(
      ({ direction, fromAccountId }) => direction === 'in' && fromAccountId === account.id,
    );
    const now = { createdAt: json.serverTime, settledAt: json.serverTime };
    json.transfers.unshift({ ...credit, ...now, id, kind: 'correction', direction: 'out', originalId: credit.id });
    credit.correctionId = id;
    Object.assign(account, { balance: -12_500, availableBalance: -12_500 });
    await route.fulfill({ json });
  });
  await phone.relaunch();
  await phone.enterPin();
  await stop('home-overdrawn', 'home.overdrawn');
  await phone.open(t('transfer.kinds.correction.name'));
  await stop('transaction-correction', 'transfer.aboutCorrection');
  await phone.tap(t('transfer.seeOriginal'));
  await stop('transaction-corrected', 'result.corrected_unpaid.text');
}

/** The phone starts on Home, with a clock that can be moved. */
export async function visitLateOutcomes(tour: Tour) {
  for (const leg of [endUnwatched, beOutdated, beCorrected]) await leg(tour);
}
