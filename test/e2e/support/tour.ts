import { formatIban, MINUTE } from '@kinkeli/core';
import { PAYEES, type PayeeKey } from '../../../dev/network/directory';
import { CUSTOMERS, type CustomerKey } from '../../../dev/server/customers';
import type { Phone } from './phone';

export interface Cast {
  customer: CustomerKey;
  payee: PayeeKey;
  amount: number;
  reason: string;
}

export interface Tour extends Cast {
  phone: Phone;
  /** Waits for the text that has this key, then looks at the screen. */
  stop: (name: string, key: string) => Promise<void>;
}

export async function goHome(phone: Phone) {
  const { t, page } = phone;
  const home = page.getByRole('tab', { name: t('tabs.Home') });
  const leave = phone.button(t('leave.confirm'));
  while (!(await home.isVisible())) await ((await leave.isVisible()) ? leave.click() : phone.back());
  await home.click();
}

async function sending({ phone, stop, payee, amount, reason }: Tour) {
  const { t } = phone;
  await stop('home', 'home.recent');
  await phone.tap(t('home.actions.send'));
  await stop('recipient-alias', 'recipient.aliasReach');
  await phone.tap(t('beneficiaries.manage'));
  await stop('beneficiaries', 'beneficiaries.title');
  await phone.back();
  await phone.tab(t('recipient.tabs.iban'));
  await phone.field('IBAN').fill(formatIban(PAYEES[payee].iban));
  await phone.field(t('recipient.name')).fill('Amadou Ba');
  await stop('recipient-iban', 'recipient.ibanHint');
  await phone.tap(t('common.continue'));
  await stop('recipient-other-name', 'recipient.doubt.text');
  await phone.tap(t('recipient.doubt.confirm'));
  await phone.field(t('facts.amount')).fill(String(amount));
  await stop('amount', 'amount.scheduleHint');
  await phone.enterAmount(amount, reason);
  await stop('confirm', 'confirm.final');
  await phone.tap(t('confirm.pay'));
  await stop('confirm-pin', 'pin.enter');
  await phone.enterPin();
  await stop('result-settled', 'result.settled.text');
}

async function history({ phone, stop, payee }: Tour) {
  const { t } = phone;
  await phone.tab(t('tabs.History'));
  await stop('history', 'history.period');
  await phone.tap(t('history.period'));
  await stop('history-period', 'history.show');
  await phone.tap(t('history.show'));
  await phone.open(PAYEES[payee].name);
  await stop('transaction', 'transfer.title');
}

async function qr({ phone, stop, customer, payee, amount }: Tour) {
  const { t } = phone;
  await phone.tap(t('scan.title'));
  await stop('scan', 'scan.picture');
  await phone.back();
  await phone.tap(t('home.actions.myQr'));
  await stop('my-qr', 'myQr.listening');
  await phone.open(t('myQr.fixedAmount'));
  await phone.field(t('facts.amount')).fill(String(amount));
  await stop('my-qr-amount', 'myQr.amountHint');
  await phone.tap(t('myQr.setAmount'));
  await phone.world.moneyIn({ to: customer, from: payee, amount, method: 'qr' });
  await phone.row(PAYEES[payee].name).waitFor();
  await stop('my-qr-paid', 'myQr.title');
}

async function requests({ phone, stop, customer, payee, amount, reason }: Tour) {
  const { t } = phone;
  await phone.fillRequest(PAYEES.salif.phone, amount, reason);
  await stop('request-new', 'newRequest.expiry');
  await phone.tap(t('newRequest.send'));
  await stop('requests-sent', 'requests.shareLink');
  await phone.tab(t('requests.received.tab'));
  await phone.world.requestIn({ to: customer, from: payee, amount, reason });
  await phone.toast().getByText(t('notifications.kinds.request_received.title')).click();
  await stop('request', 'requests.accept');
  await phone.back();
  await stop('requests-received', 'requests.accept');
  await phone.tab(t('tabs.Home'));
  await phone.open(t('notifications.title'));
  await stop('notifications', 'notifications.new');
}

async function schedules({ phone, stop, payee, amount, reason }: Tour) {
  const { t } = phone;
  await phone.lookUp(PAYEES[payee].phone);
  await phone.field(t('facts.amount')).fill(String(amount));
  await phone.page.getByRole('switch').click();
  await phone.choose(t('schedule.repeats.monthly'));
  await stop('amount-scheduled', 'schedule.runsAt');
  await phone.enterAmount(amount, reason);
  await stop('confirm-scheduled', 'confirm.schedule');
  await phone.confirm('confirm.schedule');
  await stop('result-scheduled', 'schedule.created.text');
  await phone.tap(t('schedule.seeAll'));
  await stop('schedules', 'schedule.status.active');
  await phone.open(PAYEES[payee].name);
  await stop('schedule', 'schedule.pause');
}

async function settings({ phone, stop }: Tour) {
  const { t } = phone;
  await phone.tab(t('tabs.Settings'));
  await stop('settings', 'settings.help');
  for (const [name, link, shown] of [
    ['limits', 'limits.title', 'limits.howCounted'],
    ['change-pin', 'pin.change', 'pin.present.title'],
    ['devices', 'devices.title', 'devices.current'],
    ['support', 'support.title', 'support.stolen'],
    ['privacy', 'privacy.title', 'privacy.money.title'],
  ]) {
    await phone.open(t(link));
    await stop(name, shown);
    await phone.back();
  }
  await phone.page.getByRole('switch', { name: t('biometrics.title') }).click();
  await stop('biometrics-pin', 'biometrics.warning');
  await phone.back();
  await phone.open(t('aliases.title'));
  await stop('aliases', 'aliases.everywhere');
  await phone.tap(t('aliases.add'));
  await phone.choose(t('aliases.types.email'));
  await phone.field(t('fields.email')).fill('boutique@example.com');
  await stop('alias-new', 'aliases.reach.email');
  await phone.confirm('common.continue');
  await stop('alias-code', 'code.neverShare');
}

async function signingIn({ phone, stop, customer }: Tour) {
  const { t, world } = phone;
  const { phone: number, email, customerNo, birthDate } = CUSTOMERS[customer];
  await world.advanceClock({ by: 2 * MINUTE });
  await phone.relaunch();
  await stop('unlock', 'unlock.text');
  await phone.tap(t('pin.forgot'));
  await stop('forgot-pin', 'recovery.text');
  await phone.back();
  await phone.enterPin();
  await phone.tab(t('tabs.Settings'));
  await phone.tap(t('settings.signOut'));
  await stop('sign-out', 'settings.signOutText');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings.signOut') })
    .click();

  await stop('welcome', 'welcome.promise');
  await phone.open(t('fields.country'));
  await stop('welcome-country', 'countries.ML');
  await phone.tap(t('common.close'));
  await phone.page.getByRole('textbox').fill(number);
  await phone.tap(t('welcome.sendCode'));
  await stop('code', 'code.neverShare');
  await phone.enterCode(number);
  await stop('sign-in-pin', 'pin.existing');
  await phone.tap(t('pin.forgot'));
  await phone.field(t('identity.customerNo')).fill(customerNo);
  await stop('identity', 'identity.text');
  await phone.field(t('identity.birthDate')).fill(birthDate);
  await phone.tap(t('common.continue'));
  await stop('recovery-code', 'code.neverShare');
  await phone.enterCode(email);
  await stop('new-pin', 'pin.choose.text');
  await phone.enterPin('902741');
  await phone.enterPin('902741');
  await stop('biometrics-offer', 'biometrics.offer.text');
  await phone.tap(t('biometrics.later'));
}

/** Visits every screen. The phone has biometrics that are not turned on, and starts on Home. */
export async function visitEveryScreen(tour: Tour) {
  for (const leg of [sending, history, qr, requests, schedules, settings, signingIn]) {
    await leg(tour);
    await goHome(tour.phone);
  }
}
