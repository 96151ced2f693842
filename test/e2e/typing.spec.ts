import { formatIban } from '@kinkeli/core';
import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

const inArabic = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

/** Types a text, steps back over its last characters, and replaces the one before them. */
async function mend(field, text, stepsBack, replacement) {
  await field.clear();
  await field.pressSequentially(text);
  for (const key of [...Array(stepsBack).fill('ArrowLeft'), 'Backspace']) await field.page().keyboard.press(key);
  await field.page().keyboard.type(replacement);
}

test('fields show what they took from a message, and an edit in the middle stays there', async ({ awa }) => {
  const [alias, iban, amount] = ['Number or alias', 'IBAN', 'Amount'].map(awa.field);
  await awa.tap('Send');
  await alias.fill(`My account: ${PAYEES.cheikh.iban}, thanks`);
  await awa.sees('This is an IBAN or a RIB');
  await awa.tap('Pay by IBAN');
  await expect(iban).toHaveValue(formatIban(PAYEES.cheikh.iban));
  await iban.fill('RIB TG009 06043 103465004000 70');
  await expect(iban).toHaveValue('TG53 TG00 9060 4310 3465 0040 0070');
  await mend(iban, 'TG53 TG50 9060', 6, '0');
  await expect(iban).toHaveValue('TG53 TG00 9060');

  await awa.tab('Alias');
  await mend(alias, '77 545 02 01', 7, inArabic('5'));
  await expect(alias).toHaveValue('77 555 02 01');
  await alias.fill('Please send 12 500 F to 78 555 02 02 by 12/03/2027');
  await expect(alias).toHaveValue('78 555 02 02');
  await awa.tap('Continue');

  await mend(amount, '10000', 2, '34');
  await expect(amount).toHaveValue('103\u00a0400');
  await mend(amount, '12500', 2, '7');
  await expect(amount).toHaveValue('12\u00a0700');
  await awa.tap('Continue');
  await expect(awa.fact('Amount to send')).toHaveText('12 700 XOF');
});

test('a first sign-in can be typed in Arabic digits', async ({ newPhone, world }) => {
  const phone = await newPhone();
  const { phone: number, customerNo, birthDate } = CUSTOMERS.fatou;
  const dayFirst = birthDate.split('-').reverse();
  await phone.page.getByRole('textbox').fill(inArabic(number));
  await phone.tap('Send me a code');
  await phone.field('6-digit code').fill(inArabic(await world.inbox.codeFor(number)));
  await phone.field(phone.t('identity.customerNo')).fill(inArabic(customerNo));
  const date = phone.field(phone.t('identity.birthDate'));
  await mend(date, inArabic(dayFirst.join('')), 5, inArabic(dayFirst[1][1]));
  await expect(date).toHaveValue(dayFirst.join('/'));
  await phone.tap('Continue');
  await phone.sees('Choose a PIN');
});
