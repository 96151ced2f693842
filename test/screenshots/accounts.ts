import { SECOND } from '@kinkeli/core';
import { CUSTOMERS } from '../../dev/server/customers';
import type { Tour } from '../e2e/support/tour';

/** A posting, and an account that is frozen and then closed. It starts on Home, with a clock that can be moved. */
export async function visitAccountStatuses({ phone, stop, customer: to }: Tour) {
  const { t, world, page } = phone;
  const { accounts } = CUSTOMERS[to];
  const account = accounts.length - 1;
  async function setStatus(status) {
    await world.setAccountStatus({ to, account, status });
    await phone.setInFront(false);
    await phone.setInFront(true);
  }

  for (let position = 1; position <= account; position++)
    await phone.tap(t('home.nextAccount', { position, total: accounts.length }));
  const { balanceAfter } = await world.post({ to, account, amount: 325_000, label: 'Salaire de janvier' });
  await stop('posting-toast', 'notifications.kinds.posted.title');
  await page.clock.fastForward(10 * SECOND);
  await phone.open(/Salaire de janvier.*\+/);
  await stop('posting', 'transfer.title');
  await phone.back();

  await setStatus('frozen');
  await stop('account-frozen', 'account.frozen.text');
  await world.post({ to, account, amount: -balanceAfter, label: 'Solde de tout compte', force: true });
  await setStatus('closed');
  await stop('account-closed', 'account.closed.text');
  await phone.tap(t('home.actions.myQr'));
  await stop('account-closed-qr', 'askTheBank.closed.text');
}
