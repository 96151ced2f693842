import { DAY, SECOND } from '@kinkeli/core';
import { PAYEES, UNKNOWN } from '../../dev/network/directory';
import { SAMPLE_CODES } from '../../dev/network/sample-codes';
import { CUSTOMERS } from '../../dev/server/customers';
import { pictureOf } from '../e2e/support/codes';
import { goHome, type Tour } from '../e2e/support/tour';

/** How to reach each list from Home, and the key of what it says when empty. */
const LISTS = [
  ['history', 'tabs.History', null, 'history.empty.title'],
  ['requests', 'tabs.Requests', null, 'requests.received.empty'],
  ['schedules', 'tabs.Home', 'home.actions.scheduled', 'schedule.empty.title'],
  ['notifications', 'tabs.Home', 'notifications.title', 'notifications.title'],
  ['aliases', 'tabs.Settings', 'aliases.title', 'aliases.empty.title'],
];

async function visitLists({ phone, stop }: Tour, state: string, key?: string) {
  for (const [name, tab, link, emptyKey] of LISTS) {
    await phone.tab(phone.t(tab));
    if (link) await phone.open(phone.t(link));
    await stop(`${name}-${state}`, key ?? emptyKey);
    await goHome(phone);
  }
}

/** A first sign-in while the bank answers badly, then well. */
export async function visitEmptyStates(tour: Tour) {
  const { phone, stop } = tour;
  const { t } = phone;
  const { fatou } = CUSTOMERS;
  await phone.page.getByRole('textbox').fill('+229 96 23 01 03');
  await phone.tap(t('welcome.sendCode'));
  await stop('welcome-error', 'errors.PHONE_OLD_BENIN');
  await phone.page.getByRole('textbox').fill(fatou.phone);
  await phone.tap(t('welcome.sendCode'));
  await phone.field(t('code.label')).fill('000000');
  await stop('code-error', 'errors.CODE_WRONG');
  await phone.enterCode(fatou.phone);
  await phone.field(t('identity.customerNo')).fill(fatou.customerNo);
  await phone.field(t('identity.birthDate')).fill('01/01/1990');
  await phone.tap(t('common.continue'));
  await stop('identity-error', 'errors.MATCH_FAILED');
  await phone.field(t('identity.birthDate')).fill(fatou.birthDate);
  await phone.tap(t('common.continue'));
  await phone.enterPin('123456');
  await stop('new-pin-error', 'errors.PIN_RUN');

  const fail = (route) => route.fulfill({ status: 503, json: { errorCode: 'SERVICE_UNAVAILABLE' } });
  let stopHolding;
  const held = new Promise((resolve) => (stopHolding = resolve));
  await phone.intercept('getOverview', (route) => held.then(() => fail(route)));
  await phone.enterPin('470258');
  await phone.enterPin('470258');
  await stop('home-loading', 'tabs.Home');
  stopHolding();
  await stop('home-error', 'common.notLoaded');
  await phone.intercept('getOverview', async (route) => {
    const overview = await (await route.fetch()).json();
    const accounts = overview.accounts.map((account) => ({ ...account, paymentAddress: null }));
    await route.fulfill({ json: { ...overview, accounts } });
  });
  await stop('home-empty', 'history.empty.title');
  await phone.tap(t('home.actions.myQr'));
  await stop('my-qr-preparing', 'myQr.preparing.title');
  await phone.back();
  await phone.page.unrouteAll({ behavior: 'wait' });

  const reads = ['listTransfers', 'listRequests', 'listSchedules', 'listNotifications', 'listAliases'];
  const menders = await Promise.all(reads.map((name) => phone.intercept(name, fail)));
  await visitLists(tour, 'error', 'common.notLoaded');
  for (const mend of menders) mend();
  await phone.setInFront(false);
  await phone.setInFront(true);
  await visitLists(tour, 'empty');
}

async function badInput({ phone, stop, payee }: Tour) {
  const { t } = phone;
  await phone.lookUp(UNKNOWN.phone);
  await phone.tap(t('contacts.pick'));
  await phone.answer('deny');
  await stop('recipient-alias-error', 'errors.ALIAS_NOT_FOUND');
  await phone.tab(t('recipient.tabs.iban'));
  await phone.field('IBAN').fill(PAYEES[payee].iban.replace(/\d\d/, '00'));
  await stop('recipient-iban-error', 'errors.IBAN_CHECK_DIGITS');
  await phone.tab(t('recipient.tabs.scan'));
  await stop('scan-denied', 'scan.denied.title');
  await phone.page.context().grantPermissions(['camera']);
  await phone.scanPicture(await pictureOf(SAMPLE_CODES.sale.raw));
  await stop('amount-locked', 'amount.locked');
  await phone.back();
  await phone.scanPicture(await pictureOf(SAMPLE_CODES.euros.raw));
  await stop('scan-unsupported', 'errors.QR_UNSUPPORTED');
  await goHome(phone);
  await phone.lookUp(PAYEES[payee].phone);
  await phone.field(t('facts.amount')).fill('2000001');
  await stop('amount-error', 'errors.AMOUNT_ABOVE_LIMIT');
  await goHome(phone);
  await phone.tab(t('tabs.History'));
  await phone.field(t('history.search')).fill('zzz');
  await stop('history-no-match', 'history.noMatch.title');
  await phone.tap(t('history.clearFilters'));
}

async function badOutcomes({ phone, stop, payee, amount }: Tour) {
  const { t, world } = phone;
  await phone.lookUp(PAYEES.boubacar.phone);
  await phone.enterAmount(amount);
  await phone.tap(t('confirm.pay'));
  await phone.enterPin('000001');
  await stop('confirm-pin-error', 'errors.PIN_WRONG');
  await phone.enterPin();
  await stop('result-rejected', 'result.rejected.title');
  await goHome(phone);

  const mendSubmit = await phone.intercept('submitTransfer', (route) => route.abort());
  const mendOutcome = await phone.intercept('findOutcome', (route) => route.abort());
  await phone.send(PAYEES[payee].phone, amount);
  await stop('result-checking', 'result.checking.title');
  await goHome(phone);
  await stop('home-checking', 'common.details');
  await phone.tap(t('common.details'));
  mendSubmit();
  mendOutcome();
  await stop('result-not-sent', 'result.not_sent.text');
  await goHome(phone);

  await phone.lookUp(PAYEES[payee].phone);
  await phone.enterAmount(amount);
  await world.setMode({ mode: 'silent' });
  await phone.confirm();
  await stop('result-sending', 'result.sending.text');
  await phone.page.clock.fastForward(30 * SECOND);
  await stop('result-pending', 'result.pending.text');
  await goHome(phone);
  await stop('home-pending', 'transfer.status.pending');
  await phone.open(PAYEES[payee].name);
  await stop('transaction-pending', 'result.pending.text');
  await phone.back();
  await world.setMode({ mode: 'settle' });
  await stop('home-toast', 'notifications.kinds.sent.title');
  await phone.page.clock.fastForward(10 * SECOND);
}

async function failedSchedule({ phone, stop, customer, payee, amount }: Tour) {
  await phone.lookUp(PAYEES.boubacar.phone);
  await phone.page.getByRole('switch').click();
  await phone.choose(phone.t('schedule.repeats.weekly'));
  await phone.enterAmount(amount);
  await phone.confirm('confirm.schedule');
  await phone.sees(phone.t('schedule.created.text'));
  const tomorrowAtNine = new Date(phone.world.now().getTime() + DAY).setUTCHours(9);
  await phone.world.advanceClock({ to: new Date(tomorrowAtNine) });
  await phone.relaunch();
  await phone.enterPin();
  await phone.sees(phone.t('home.runFailed').split('  ')[0]);
  await phone.world.claimIn({ to: customer });
  const { endToEndId } = await phone.world.moneyIn({ to: customer, from: payee, amount });
  await phone.world.recallIn({ endToEndId });
  await phone.sees(phone.t('notifications.kinds.recall_received.title'));
  await phone.page.clock.fastForward(10 * SECOND);
  await stop('home-notices-folded', 'common.details');
  await phone.tap(new RegExp(phone.t('home.moreNotices_other', { count: '\\d' })));
  await stop('home-notices-open', 'home.fewerNotices');
  await phone.tap(phone.t('home.fewerNotices'));
  await phone.tap(phone.t('home.actions.scheduled'));
  await phone.open(new RegExp(`XOF.*${phone.t('schedule.status.failed')}`));
  await phone.page.clock.fastForward(10 * SECOND);
  await stop('schedule-failed', 'schedule.stopped');
}

async function offline(tour: Tour) {
  const { phone, stop, customer, payee, amount } = tour;
  await phone.tab(phone.t('tabs.Requests'));
  await phone.world.requestIn({ to: customer, from: payee, amount });
  await phone.tap(phone.t('requests.accept'));
  await phone.sees(phone.t('confirm.final'));
  await phone.page.clock.fastForward(10 * SECOND);
  await phone.setOffline(true);
  await stop('confirm-offline', 'common.offline');
  await goHome(phone);
  await stop('home-offline', 'common.offline');
  await phone.tap(phone.t('home.actions.myQr'));
  await stop('my-qr-offline', 'myQr.cannotConfirm');
  await phone.back();
  await visitLists(tour, 'offline', 'common.offline');
  await phone.tab(phone.t('tabs.Settings'));
  await stop('settings-offline', 'common.offline');
}

/** The phone starts on Home, with a clock that can be moved. */
export async function visitTroubles(tour: Tour) {
  for (const leg of [badInput, badOutcomes, failedSchedule, offline]) {
    await leg(tour);
    await goHome(tour.phone);
  }
}
