import { MINUTE } from '@kinkeli/core';
import { BIOMETRIC_KEY } from '../../dev/app/switches';
import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { goHome, type Tour } from '../e2e/support/tour';

async function forgottenPin({ phone, stop, customer }: Tour) {
  const { t } = phone;
  const { phone: number, email, customerNo, birthDate } = CUSTOMERS[customer];
  await phone.relaunch();
  await phone.enterPin('000001');
  await phone.sees(t('errors.PIN_WRONG'));
  await phone.relaunch();
  await stop('unlock-tries-left', 'unlock.text');

  await phone.tap(t('pin.forgot'));
  await phone.page.getByRole('textbox').fill(number);
  await phone.tap(t('welcome.sendCode'));
  await stop('forgot-pin-code', 'code.missing.signIn');
  await phone.back();
  await stop('forgot-pin-code-awaited', 'code.enterIt');
  await phone.tap(t('code.enterIt'));
  await phone.enterCode(number);

  await phone.field(t('identity.customerNo')).fill(customerNo);
  for (const day of ['01', '02', '03']) {
    await phone.field(t('identity.birthDate')).fill(`${day}/01/1990`);
    await phone.tap(t('common.continue'));
    await phone.sees(t('errors.MATCH_FAILED'));
  }
  await stop('identity-last-tries', 'identity.lastTries');
  await phone.field(t('identity.birthDate')).fill(birthDate);
  const mend = await phone.intercept('startRecovery', (route) =>
    route.fulfill({ status: 424, json: { errorCode: 'CODE_NOT_SENT' } }),
  );
  await phone.tap(t('common.continue'));
  await stop('identity-code-not-sent', 'recovery.notSent');
  mend();
  await phone.tap(t('common.continue'));
  await phone.enterCode(email);
  phone.pin = '902741';
  await phone.enterPin();
  await phone.enterPin();
  await phone.tap(t('biometrics.enable'));
  await phone.answer('succeed');

  await phone.tab(t('tabs.Settings'));
  await phone.open(t('limits.title'));
  await stop('limits-after-reset', 'recovery.left');
  await goHome(phone);
}

async function lapsedAlias({ phone, stop }: Tour) {
  const { t } = phone;
  await phone.tab(t('tabs.Settings'));
  await phone.open(t('aliases.title'));
  await phone.tap(t('aliases.add'));
  await phone.choose(t('aliases.types.custom'));
  await phone.page.getByRole('textbox').fill('atelier.bissap');
  await phone.confirm('common.continue');
  await phone.intercept('verifyAlias', (route) => route.fulfill({ status: 404, json: { errorCode: 'NOT_FOUND' } }));
  await phone.field(t('code.label')).fill('000000');
  await stop('alias-lapsed', 'aliases.lapsed.title');
}

async function newFingerprint({ phone, stop, payee }: Tour) {
  const { t } = phone;
  await phone.page.evaluate((name) => localStorage.removeItem(name), BIOMETRIC_KEY);
  await phone.lookUp(PAYEES[payee].phone);
  await phone.enterAmount(5000);
  await phone.tap(t('confirm.pay'));
  await stop('confirm-biometrics-changed', 'biometrics.turnedOff');

  for (const name of ['submitTransfer', 'findOutcome']) await phone.intercept(name, (route) => route.abort());
  await phone.enterPin();
  await phone.sees(t('result.checking.title'));
  await phone.relaunch();
  await phone.tap(t('settings.signOut'));
  await stop('sign-out-in-doubt', 'signOut.paymentInDoubt');
  await phone.tap(t('common.cancel'));

  for (let count = 0; count < 5; count++) await phone.enterPin('000001');
  await stop('welcome-signed-out', 'errors.PIN_TRIES_EXHAUSTED');
}

/** What can stand between a customer and their accounts. The phone has just signed in, and has biometrics. */
export async function visitAccessTroubles(tour: Tour) {
  await tour.phone.tap(tour.phone.t('biometrics.later'));
  await tour.phone.world.advanceClock({ by: 2 * MINUTE });
  for (const leg of [lapsedAlias, forgottenPin, newFingerprint]) await leg(tour);
}
