import { addDays, localDay, runInstant, SECOND } from '@kinkeli/core';
import { PAYEES } from '../../dev/network/directory';
import { goHome, type Tour } from '../e2e/support/tour';

const outlastToasts = ({ phone }: Tour) => phone.page.clock.fastForward(10 * SECOND);

async function shareLink(tour: Tour, pictureOfPage) {
  const { phone, stop, customer, payee, amount, reason } = tour;
  const { t, page } = phone;
  await phone.fillRequest(PAYEES.salif.phone, amount, reason);
  await phone.tap(t('newRequest.send'));
  await page.evaluate(() => delete Navigator.prototype.share);
  await phone.tap(t('requests.shareLink'));
  await phone.sees(t('requests.linkCopied'));
  const [url] = /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()));
  const shared = await page.context().newPage();
  await shared.goto(url);
  await shared.screenshot({ path: pictureOfPage, fullPage: true });
  await shared.close();

  await outlastToasts(tour);
  await phone.button(t('requests.cancel.action')).first().click();
  await stop('request-cancel-link', 'requests.cancel.title');
  await phone.tap(t('requests.keep'));
  await phone.world.moneyIn({ to: customer, from: payee, amount, method: 'qr' });
  await stop('request-maybe-paid', 'requests.maybePaid.meanwhile');
  await phone.tap(t('requests.maybePaid.yes'));
}

async function blocking(tour: Tour) {
  const { phone, stop, customer, payee, amount, reason } = tour;
  const { t } = phone;
  await phone.tab(t('tabs.Requests'));
  await phone.tab(t('requests.received.tab'));
  await phone.world.requestIn({ to: customer, from: payee, amount, reason });
  await phone.tap(t('requests.decline.action'));
  await phone.tap(t('requests.decline.confirm'));
  await outlastToasts(tour);
  await phone.open(t('requests.status.declined'));
  await stop('request-closed', 'requests.declinedBecause');
  await phone.tap(t('requests.block.action'));
  await stop('request-block', 'requests.block.text');
  await phone.tap(t('requests.block.confirm'));
  await phone.sees(t('requests.block.done'));
  await outlastToasts(tour);
  await phone.back();
  await phone.tab(t('tabs.Settings'));
  await phone.open(t('blocked.title'));
  await stop('blocked-requesters', 'blocked.unblock');
  await phone.tap(t('blocked.unblock'));
  await stop('blocked-requesters-empty', 'blocked.empty');
}

async function schedules(tour: Tour) {
  const { phone, stop, payee, amount } = tour;
  const { t, world } = phone;
  const { phone: alias, institution } = PAYEES[payee];
  const tomorrow = addDays(localDay(world.now(), 'SN'), 1);
  await phone.lookUp(alias);
  await phone.page.getByRole('switch').click();
  await phone.choose(t('schedule.repeats.monthly'));
  await phone.enterAmount(amount);
  await phone.confirm('confirm.schedule');
  await phone.sees(t('schedule.created.text'));

  await world.setInstitution({ code: institution.code, status: 'DSBL' });
  await world.advanceClock({ to: runInstant(tomorrow, 'SN') });
  await phone.relaunch();
  await phone.enterPin();
  await phone.tap(t('home.actions.scheduled'));
  await stop('schedules-delayed', 'schedule.status.delayed');
  await phone.open(t('schedule.status.delayed'));
  await stop('schedule-delayed', 'schedule.delayed');
  await phone.pickDate(t('schedule.date'), addDays(tomorrow, 2));
  await phone.tap(t('common.save'));
  await stop('schedule-move', 'schedule.move.title');
  await phone.tap(t('common.close'));
  await goHome(phone);

  // The phone then counts as another device.
  await phone.tab(t('tabs.Settings'));
  await phone.tap(t('settings.signOut'));
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings.signOut') })
    .click();
  await phone.sees(t('welcome.promise'));
  await phone.signIn(tour.customer);
  await phone.tab(t('tabs.Settings'));
  await phone.open(t('pin.change'));
  await phone.enterPin();
  await phone.sees(t('pin.choose.text'));
  await phone.enterPin('902741');
  await phone.enterPin('902741');
  await stop('settings-schedules-paused', 'schedule.seeAll');
  await outlastToasts(tour);
  await phone.tab(t('tabs.Home'));
  await stop('home-schedules-paused', 'schedule.seeAll');
  await phone.tap(t('schedule.seeAll'));
  await phone.open(t('schedule.safety.note'));
  await stop('schedule-paused-for-safety', 'schedule.safety.text');
  await phone.field(t('facts.amount')).fill('2000');
  await phone.tap(t('schedule.safety.keep'));
  await stop('schedule-stays-paused', 'schedule.willNotRun');
  await phone.tap(t('common.close'));
}

/** The phone starts on Home, with a clock that can be moved and a clipboard that can be read. */
export async function visitSchedulesAndRequests(tour: Tour, pictureOfPage: string) {
  for (const leg of [shareLink, blocking, schedules]) {
    await leg(tour, pictureOfPage);
    await outlastToasts(tour);
    await goHome(tour.phone);
  }
}
