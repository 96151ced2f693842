import { SECOND } from '@kinkeli/core';
import type { Tour } from '../e2e/support/tour';

/** A bill and a request with cash back, on a phone with no location. It starts on Home, with a clock that can be moved. */
export async function visitBills({ phone, stop, customer: to }: Tour) {
  const { t, world, page } = phone;
  async function receive(request) {
    await world.requestIn({ to, ...request });
    await phone.button(t('requests.accept')).waitFor();
    await page.clock.fastForward(10 * SECOND);
  }

  await phone.tab(t('tabs.Requests'));
  await receive({ from: 'water', amount: 7450, channel: '401', documentNumber: 'EAU-2027-00412' });
  await stop('bill', 'requests.details.documentNumber');
  await phone.tap(t('requests.accept'));
  await stop('bill-location', 'requests.location.skip');
  await phone.tap(t('requests.location.skip'));
  await stop('bill-confirm-plain', 'confirm.title');
  await phone.back();
  await phone.tap(t('requests.decline.action'));
  await stop('request-decline', 'requests.decline.why');
  await phone.tap(t('requests.decline.confirm'));
  await phone.button(t('requests.accept')).waitFor({ state: 'hidden' });

  await receive({ from: 'grocer', amount: 7500, channel: '500', cashBack: 5000, cashBackFee: 50 });
  await stop('cash-back', 'requests.details.cashBack');
  await phone.tap(t('requests.accept'));
  await phone.tap(t('requests.location.allow'));
  await stop('cash-back-location', 'requests.location.unavailable');
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 14.79, longitude: -16.94 });
  await phone.tap(t('requests.location.allow'));
  await stop('cash-back-confirm', 'confirm.title');
  await world.setMode({ mode: 'reject' });
  await phone.confirm();
  await phone.sees(t('result.rejected.title'));
  await phone.back();
  await page.clock.fastForward(10 * SECOND);
  await stop('cash-back-unpayable', 'errors.REQUEST_NOT_PAYABLE');
}
