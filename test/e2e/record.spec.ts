import { registerCustomers } from '@kinkeli/server/accounts/register';
import { reregister } from '@kinkeli/server/admin/reregister';
import { openPool } from '@kinkeli/server/database/connect';
import { systemClock } from '@kinkeli/server/gateways/clock';
import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

test('an incomplete record is sent to the bank, gets its code once complete, and a new one with a new name', async ({
  newPhone,
  database,
}) => {
  const pool = openPool(database.url, 1);
  const store = { pool, clock: systemClock };
  const { customerNo, name, birthDate, phone: number, email, country, city } = CUSTOMERS.fatou;
  const record = {
    customerNo,
    name,
    birthDate,
    phone: number,
    email,
    country,
    city,
    idKind: 'passport',
    idNumber: 'A1',
  };
  const change = (facts) => registerCustomers(store, [{ ...record, accounts: [], ...facts }]);
  try {
    await pool.query('update users set birthplace = null where customer_no = $1', [customerNo]);
    const phone = await newPhone();
    const { t } = phone;
    await phone.verifyContact(number);
    await phone.field(t('identity.customerNo')).fill(customerNo);
    await phone.field(t('identity.birthDate')).pressSequentially('05031999');
    await phone.tap(t('common.continue'));
    phone.pin = '470258';
    await phone.enterPin();
    await phone.enterPin();
    await phone.tap(t('home.actions.myQr'));
    await phone.sees(t('askTheBank.record.title'));
    await phone.tap(t('support.contact'));
    await phone.sees('aide@kinkeli.example');
    await phone.back();
    await phone.back();

    await phone.fillRequest(PAYEES.kouassi.phone, 2000, 'Taxi');
    await phone.tap(t('newRequest.send'));
    await phone.sees(t('errors.RECORD_INCOMPLETE'));

    await phone.page.reload();
    await phone.enterPin();
    await phone.send(PAYEES.kouassi.phone, 2000);
    await phone.sees(t('errors.RECORD_INCOMPLETE'));

    await phone.page.reload();
    await phone.enterPin();
    await phone.tab(t('tabs.Settings'));
    await phone.open(t('aliases.title'));
    await phone.tap(t('aliases.add'));
    await phone.page.getByRole('textbox').fill(number);
    await phone.confirm('common.continue');
    await phone.enterCode(number);
    await phone.sees(t('askTheBank.record.title'));

    await change({ birthplace: 'Podor' });
    await phone.page.reload();
    await phone.enterPin();
    await phone.tap(t('home.actions.myQr'));
    const address = phone.text(/^[\w-]{36}$/);
    const first = await address.innerText();

    await change({ name: 'Fatou Sarr Diallo' });
    await reregister(store, customerNo, { actor: 'khady', reason: 'Married' });
    await expect(phone.toast()).toContainText(t('notifications.kinds.address_changed.title'));
    await expect(address).toHaveText(new RegExp(`^(?!${first})`));
  } finally {
    await pool.end();
  }
});
