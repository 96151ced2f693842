import { MINUTE } from '@kinkeli/core';
import { SAMPLE_CODES } from '../../dev/network/sample-codes';
import { posterOf } from '../e2e/support/codes';
import type { Tour } from '../e2e/support/tour';

/** Both sides of a shop's counter. It starts on Home, with a clock that can be moved. */
export async function visitCounter({ phone, stop, customer: to, payee, amount }: Tour) {
  const { t, world, page } = phone;
  const { shop, fixedAmount, unknownAddress, link } = SAMPLE_CODES;

  await phone.tap(t('home.actions.myQr'));
  const ownCode = await phone.fileFrom(() => phone.tap(t('common.share')));
  await phone.open(t('myQr.fixedAmount'));
  await phone.field(t('facts.amount')).fill('2000001');
  await stop('my-qr-amount-error', 'errors.AMOUNT_ABOVE_LIMIT');
  await phone.field(t('facts.amount')).fill('1500');
  await phone.tap(t('myQr.setAmount'));
  for (const from of ['cheikh', 'mariama']) await world.moneyIn({ to, from, amount: 1500, method: 'qr' });
  await world.moneyIn({ to, from: payee, amount, method: 'qr' });
  await phone.sees('(3)');
  await stop('my-qr-busy', 'myQr.title');
  await phone.tap(t('common.dismiss'));
  await phone.text('Cheikh').scrollIntoViewIfNeeded();
  await stop('my-qr-earlier', 'myQr.earlier');

  await page.clock.fastForward(16 * MINUTE);
  await stop('my-qr-locked', 'myQr.locked');
  await phone.tap(t('myQr.unlock'));
  await stop('unlock-from-my-qr', 'unlock.text');
  await phone.enterPin();
  await phone.back();

  await phone.tap(t('scan.title'));
  await phone.scanPicture(ownCode);
  await stop('scan-own-code', 'errors.QR_OWN');
  await phone.scanPicture(await posterOf(link.raw, shop.raw, fixedAmount.raw, unknownAddress.raw));
  await stop('scan-several-codes', 'scan.whichCode');
}
