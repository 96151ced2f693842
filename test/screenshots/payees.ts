import { PAYEES } from '../../dev/network/directory';
import { goHome, type Tour } from '../e2e/support/tour';

async function byNumber({ phone, stop, reason }: Tour) {
  const { t } = phone;
  await phone.lookUp(PAYEES.binta.phone);
  await stop('recipient-wallets', 'recipient.tryWallet');
  await phone.field(t('fields.alias')).fill(PAYEES.cheikh.iban);
  await stop('recipient-iban-as-alias', 'errors.ALIAS_IS_IBAN');
  await phone.tab(t('recipient.tabs.iban'));
  await stop('recipient-no-iban', 'byNumber.noIban');
  await phone.open(t('byNumber.noIban'));
  await stop('institutions', 'countries.BJ');
  await phone.field(t('byNumber.search')).fill('zzz');
  await stop('institutions-none', 'byNumber.none.title');
  await phone.field(t('byNumber.search')).fill('pirogue');
  await phone.open(PAYEES.binta.institution.name);
  await phone.field(t('byNumber.wallet.label')).fill('78 555 02 22');
  await stop('account-number', 'byNumber.wallet.hint');
  await phone.tap(t('common.continue'));
  await phone.enterAmount(3000, reason);
  await phone.tap(t('confirm.pay'));
  await phone.setOffline(true);
  await stop('confirm-pin-offline', 'errors.OFFLINE');
  await phone.setOffline(false);
  await phone.sees(t('pin.enter'));
  await phone.enterPin();
  await stop('result-wallet', 'result.settled.text');
  await goHome(phone);
  await phone.open(PAYEES.binta.name);
  await stop('transaction-pay-again', 'recipient.payAgain');
  await phone.tap(t('recipient.payAgain'));
  await phone.field(t('facts.amount')).waitFor();
  await phone.back();
  await stop('recipient-again', 'beneficiaries.title');
}

async function wholeBalance({ phone, stop }: Tour) {
  const { t } = phone;
  await phone.lookUp(PAYEES.cheikh.phone);
  await phone.field(t('facts.amount')).fill('47000');
  await phone.tap(t('common.continue'));
  await stop('amount-maximum', 'errors.INSUFFICIENT_FUNDS');
}

async function ownAccountWithBalancesHidden({ phone, stop }: Tour) {
  const { t } = phone;
  await phone.tap(t('home.hideBalances'));
  await phone.tap(t('home.actions.send'));
  await phone.open(t('account.types.savings'));
  await stop('amount-own-account', 'facts.from');
  await phone.enterAmount(5000);
  await stop('confirm-own-account', 'confirm.amount');
}

async function arabicName({ phone, stop }: Tour) {
  await phone.intercept('listNotifications', async (route) => {
    const response = await route.fetch();
    const page = await response.json();
    const items = page.items.map((item) => (item.amount ? { ...item, name: 'محمد ولد أحمد' } : item));
    await route.fulfill({ response, json: { ...page, items } });
  });
  await phone.open(phone.t('notifications.title'));
  await phone.sees('محمد');
  await stop('notifications-arabic-name', 'notifications.title');
}

/** Awa's phone starts on Home. */
export async function visitPayees(tour: Tour) {
  for (const leg of [byNumber, wholeBalance, ownAccountWithBalancesHidden, arabicName]) {
    await leg(tour);
    await goHome(tour.phone);
  }
}
