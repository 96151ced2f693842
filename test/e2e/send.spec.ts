import { formatIban } from '@kinkeli/core';
import { PAYEES, UNKNOWN } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

test('check 3: 10 000 sent to an alias settles, and the balance falls by it and the fee', async ({ awa, world }) => {
  await awa.lookUp('00225 07.07.55.02.03');
  await awa.sees("Left of today's limit: 5 000 000 XOF");
  await awa.enterAmount(10_000, 'Books');
  await awa.sees('Kouassi N’Guessan');
  await awa.sees('Banque des Trois Lagunes');
  await awa.sees("Côte d'Ivoire");
  await awa.sees('Your first payment to this recipient');
  await expect(awa.fact('Fee')).toHaveText('50 XOF');
  await expect(awa.fact('Balance after')).toHaveText('39 950 XOF');

  await awa.confirm();
  await awa.sees('Money sent');
  await expect(awa.fact('Reference')).toHaveText(world.state().transfers[0].endToEndId);
  const made = ['lookUp', 'createQuote', 'submitTransfer', 'getTransfer', 'getOverview'].map(
    (name) => awa.callsTo(name).length,
  );
  expect(made, 'the overview is the one read at sign-in').toEqual([1, 1, 1, 1, 1]);

  await awa.back();
  await expect(awa.balance()).toHaveText('39 950 XOF');
  await expect(awa.page.getByText('Confirm and pay')).toHaveCount(0);
  await expect(awa.toast()).toBeHidden();
  await awa.tap('Send');
  await expect(awa.row('Kouassi N’Guessan')).toBeVisible();
});

test('check 4: wrong check digits show under the IBAN and disable Continue', async ({ awa }) => {
  const { iban } = PAYEES.eloise;
  await awa.tap('Send');
  await awa.tab('IBAN');
  await awa.field("Recipient's name").fill('Someone Else');
  await awa.field('IBAN').fill(`BJ00${iban.slice(4)}`);
  await awa.sees("This IBAN's check digits are wrong");
  await expect(awa.button('Continue')).toBeDisabled();
  expect(awa.callsTo('lookUp')).toEqual([]);

  await awa.field('IBAN').fill(`IBAN: ${formatIban(iban).toLowerCase()}`);
  await awa.tap('Continue');
  await expect(awa.fact('You typed')).toHaveText('Someone Else');
  await expect(awa.fact('Account holder')).toHaveText('Éloïse Agossou');
  await awa.tap('Cancel');

  await awa.field("Recipient's name").fill('AGOSSOU eloise');
  await awa.tap('Continue');
  await awa.choose('Savings account');
  await awa.enterAmount(100_000);
  await awa.confirm();
  await awa.sees('Money sent');
  await awa.tap('Back to Home');
  await expect(awa.balance()).toHaveText('324 500 XOF');
});

test('check 6: 2 000 001 shows the limit error and makes no call', async ({ newPhone }) => {
  const phone = await newPhone({ customer: 'maria' });
  await phone.lookUp(PAYEES.cheikh.phone);
  await phone.field('Amount').waitFor();
  const before = phone.requests.length;

  // What a small phone has left above its keyboard.
  await phone.page.setViewportSize({ width: 320, height: 320 });
  await phone.field('Amount').pressSequentially('2000001');
  await expect(phone.text('above the limit')).toBeInViewport({ ratio: 1 });
  await expect(phone.button('Continue')).toBeInViewport({ ratio: 1 });
  await phone.tap('Continue');
  await phone.sees('This is above the limit per transfer. Maximum: 2 000 000 XOF.');
  await expect(phone.field('Amount')).toHaveValue('2\u00a0000\u00a0001');
  for (const [typed, cause] of [
    ['99', 'Minimum: 100 XOF'],
    ['150,50', 'whole francs'],
    ['1e5', 'in digits'],
  ]) {
    await phone.field('Amount').fill(typed);
    await phone.tap('Continue');
    await phone.sees(cause);
  }
  expect(phone.requests.slice(before)).toEqual([]);

  await phone.field('Amount').fill('2.000.000,00 F CFA');
  await phone.tap('Continue');
  await expect(phone.fact('Amount to send')).toHaveText('2 000 000 XOF');
});

test('a beneficiary is three taps from Confirm, and two equal payments both appear', async ({ awa }) => {
  for (const repeated of [false, true]) {
    await awa.tap('Send');
    await awa.open('Moussa Ndiaye');
    await expect(awa.field('Amount')).toBeFocused();
    await awa.page.keyboard.type('2500');
    await awa.tap('Continue');
    await awa.sees('Check and confirm');
    await expect(awa.text('this same amount less than 10 minutes ago')).toBeVisible({ visible: repeated });
    await awa.confirm();
    await awa.tap('Back to Home');
  }
  await expect(awa.row(/Moussa Ndiaye.*2\s500/)).toHaveCount(2);
  await expect(awa.balance()).toHaveText('45 000 XOF');

  await awa.tap('Send');
  await awa.open('Moussa Ndiaye');
  await awa.choose('Savings account');
  await awa.enterAmount(250_000);
  await awa.sees('far more than you usually send them');
});

test('a beneficiary whose holder changed asks first, and one can be removed', async ({ awa, world }) => {
  await world.changeHolder({ of: 'mariama', to: 'cheikh' });
  await awa.tap('Send');
  await awa.open('Mariama Sow');
  await expect(awa.fact('Saved as')).toHaveText('Mariama Sow');
  await expect(awa.fact('Account holder')).toHaveText('Cheikh Fall');
  await awa.tap('Cancel');

  await awa.tap('Manage');
  await awa.tap('Remove Mariama Sow');
  await awa.tap('Remove');
  await awa.seesNo('Mariama Sow');
});

test('each alias that leads nowhere has its own message, and what was typed stays', async ({ awa }) => {
  await awa.tap('Send');
  for (const [typed, cause] of [
    [UNKNOWN.phone, 'No account has this alias'],
    ['+33 6 39 98 12 34', 'not from a UEMOA country'],
    ['+225 07 55 02 03', 'Ivorian numbers now have 10 digits'],
  ]) {
    await awa.field('Number or alias').fill(typed);
    await awa.tap('Continue');
    await awa.sees(cause);
    await expect(awa.field('Number or alias')).toHaveValue(typed);
  }

  await awa.field('Number or alias').fill('97 55 02 05');
  await awa.open('Country of the number: Senegal');
  await awa.choose('Benin');
  await awa.tap('Use +229 01 97 55 02 05');
  await awa.tap('Continue');
  await awa.sees('Éloïse Agossou');

  await awa.field('Amount').fill('49900');
  await awa.tap('Continue');
  await awa.sees('does not cover the amount and the fee. Available: 50 000 XOF.');
  await awa.back();
  await awa.tap('Keep editing');
  await expect(awa.field('Amount')).toHaveValue('49\u00a0900');
  await awa.back();
  await awa.tap('Discard');
  await expect(awa.field('Number or alias')).toBeVisible();
});

test("a contact leaves the phone as a hash, and its number only with the user's consent", async ({ awa }) => {
  const sent = () => awa.callsTo('lookUp').map((request) => request.postDataJSON());
  const hashed = { by: 'contact', hash: expect.stringMatching(/^[\da-f]{64}$/) };
  await awa.tap('Send');
  await awa.tap('Pick a contact');
  await awa.answer('allow');
  await awa.answer('contact-moussa');
  await awa.choose('+221 77 123 01 02');
  await awa.sees(CUSTOMERS.moussa.name);

  await awa.back();
  await awa.tap('Pick a contact');
  await awa.answer('contact-cheikh');
  await awa.tap('Use this number');
  await expect(awa.field('Number or alias')).toHaveValue('+221 77 555 02 01');
  expect(sent()).toEqual([hashed, hashed]);

  await awa.tap('Continue');
  await awa.sees('Banque du Fromager');
  expect(sent()[2]).toEqual({ by: 'alias', alias: PAYEES.cheikh.phone });
});

test('the second tap of a double tap on Continue does not confirm', async ({ newPhone }) => {
  const awa = await newPhone({ customer: 'awa', clock: true });
  const { mouse, clock } = awa.page;
  await awa.lookUp(PAYEES.cheikh.phone);
  await awa.field('Amount').fill('500');
  const { x, y } = await awa.button('Continue').boundingBox();
  await clock.pauseAt(Date.now() + 5000);
  await mouse.click(x + 100, y + 20);
  await awa.sees('Check and confirm');
  await clock.runFor(300);
  await mouse.click(x + 100, y + 20);
  await clock.resume();
  await awa.seesNo('Enter your PIN');
  await awa.tap('Confirm and pay');
  await awa.sees('Enter your PIN');
});
