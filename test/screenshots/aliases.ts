import { DAY, SECOND } from '@kinkeli/core';
import { PAYEES } from '../../dev/network/directory';
import type { Tour } from '../e2e/support/tour';

/** Account details, and a claim on each side. It starts on Home, with a clock that can be moved. */
export async function visitAliases({ phone, stop, customer, payee }: Tour) {
  const { t, world, page } = phone;
  await phone.tap(t('details.title'));
  await stop('account-details', 'details.holder');
  await phone.open(t('aliases.title'));
  await phone.open(t('aliases.move'));
  await stop('alias-move', 'aliases.moveTitle');
  await phone.tap(t('common.close'));

  await phone.tap(t('aliases.add'));
  await page.getByRole('textbox').fill(PAYEES[payee].phone);
  await phone.confirm('common.continue');
  await phone.enterCode(PAYEES[payee].phone);
  await phone.text(t('aliases.states.made')).scrollIntoViewIfNeeded();
  await stop('claim-made', 'aliases.states.made');
  await phone.back();
  await phone.back();

  await world.claimIn({ to: customer });
  await stop('claim-toast', 'notifications.kinds.alias_claimed.title');
  await page.clock.fastForward(10 * SECOND);
  await stop('claim-on-home', 'aliases.onHome.answer');
  await phone.tap(t('aliases.onHome.answer'));
  await stop('claim-received', 'aliases.keep');
  await phone.tap(t('aliases.giveUp'));
  await stop('claim-give-up', 'aliases.giveUpText');

  await phone.comeBackAfter(7 * DAY);
  await phone.tap(t('aliases.onHome.answer'));
  await stop('claim-suspended', 'aliases.states.suspended');
}

export async function visitAliasOffer({ phone, stop }: Tour) {
  await phone.signInFirstTime('fatou');
  await stop('alias-offer', 'aliases.offer.accept');
}
