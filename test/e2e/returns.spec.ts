import { DAY, MINUTE } from '@kinkeli/core';
import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';
import { goHome } from './support/tour';

const STEPS = /^(Sent|Received|Asked back|Refused|No answer|Return pending|Returned)$/;
const expectStory = (phone, ...steps) =>
  expect(
    phone
      .text(/^What happened$/)
      .locator('..')
      .getByText(STEPS),
  ).toHaveText(steps);

/** The server acts on the first such call, and its reply never arrives. */
async function loseReply(phone, name) {
  const stop = await phone.intercept(name, (route) => {
    stop();
    return route.fetch().then(() => route.abort());
  });
}

test('a payer asks a customer of the bank, who is kept from paying twice and returns it', async ({ newPhone }) => {
  const [payer, payee] = await Promise.all([newPhone({ customer: 'awa' }), newPhone({ customer: 'senami' })]);
  await payer.send(CUSTOMERS.senami.phone, 4000);
  await payer.tap('Ask for it back');
  await payer.sees('Nothing is held or taken back unless they agree');
  await expect(payer.button('Send request')).toBeDisabled();
  await payer.choose('Wrong recipient');
  await loseReply(payer, 'recallTransfer');
  await payer.tap('Send request');
  await expectStory(payer, 'Sent', 'Asked back');

  await expect(payee.row(/Awa Diop asks you to return 4\s000.*Wrong recipient/)).toBeVisible();
  await payee.lookUp(CUSTOMERS.awa.phone);
  await payee.enterAmount(4000);
  await payee.tap('Return that payment instead');
  await payee.sees('A return goes only to the account that paid');
  await payee.tap('Return');
  await expect(payee.fact('Fee')).toHaveText('Free');
  await payee.confirm('returns.confirm.action');
  await payee.sees('Money sent back');
  await expect(payee.button('Ask for it back')).toHaveCount(0);
  await payee.tap('Back to Home');
  await expect(payee.row(/Awa Diop \+4\s000.*Returned/)).toBeVisible();
  await payee.seesNo('Wrong recipient');

  await expectStory(payer, 'Sent', 'Asked back', 'Returned');
  const [receipt] = await Promise.all([payer.page.waitForEvent('popup'), payer.tap('Share receipt')]);
  await expect(receipt.getByRole('heading', { name: 'Returned' })).toBeVisible();
  await payer.open(/^Returned/);
  await payer.tap('See the original transfer');
  await expect(payer.fact('Status')).toHaveText('Returned');
  await goHome(payer);
  await expect(payer.balance()).toHaveText('50 000 XOF');
});

test("another bank's customer refuses, then does not answer, then returns it without the fee", async ({
  awa,
  world,
}) => {
  async function ask(reason) {
    await awa.tap('Ask for it back');
    await awa.choose(reason);
    if (reason.startsWith('Fraud')) await awa.sees(/call the bank at once on \+221/);
    await awa.tap('Send request');
    await expect.poll(() => world.state().recalls[0]?.status).toBe('pending');
    return world.state().recalls[0].endToEndId;
  }
  await awa.send(PAYEES.cheikh.phone, 10_000);
  const endToEndId = await ask('Paid twice');
  await world.answerRecall({ endToEndId, answer: 'refuse' });
  await expectStory(awa, 'Sent', 'Asked back', 'Refused');
  await ask('Fraud or scam');

  await world.advanceClock({ by: 10 * DAY });
  await awa.relaunch();
  await awa.enterPin();
  await awa.open('Notifications');
  await awa.open('No answer');
  await expect(awa.button('Ask for it back')).toBeVisible();
  await world.answerRecall({ endToEndId, answer: 'return' });
  await expectStory(awa, 'Sent', 'Asked back', 'Refused', 'Asked back', 'No answer', 'Returned');
  await goHome(awa);
  await expect(awa.balance()).toHaveText('49 950 XOF');
});

test("another bank's recall of an older payment waits on Home until the payee keeps it", async ({ awa, world }) => {
  const { endToEndId } = await world.moneyIn({ to: 'awa', amount: 7000 });
  for (let later = 0; later < 10; later++) await world.moneyIn({ to: 'awa', amount: 100 });
  await world.recallIn({ endToEndId, reasonCode: 'AM09' });
  await awa.relaunch();
  await awa.enterPin();
  await awa.open(/Cheikh Fall asks you to return 7\s000.*Wrong amount/);
  await awa.sees('Nothing is held or taken unless you agree');
  await loseReply(awa, 'refuseRecall');
  await awa.tap('Keep');
  await awa.tap('Keep the money');
  await expectStory(awa, 'Received', 'Asked back', 'Refused');
  await expect.poll(() => world.state().recalls).toMatchObject([{ status: 'refused', refusalCode: 'CUST' }]);
  await goHome(awa);
  await awa.seesNo('Wrong amount');
  await expect(awa.balance()).toHaveText('58 000 XOF');
});

test('an unasked return is rejected, made again, outlives a lost reply and a relaunch, and goes once', async ({
  awa,
  world,
}) => {
  await world.moneyIn({ to: 'awa', amount: 7000 });
  await world.setMode({ mode: 'reject' });
  await awa.open(/Cheikh Fall \+7\s000/);
  await awa.tap('Return this payment');
  await awa.tap('Return');
  await awa.confirm('returns.confirm.action');
  await awa.sees('No money left your account');

  await world.setMode({ mode: 'slow' });
  await loseReply(awa, 'submitTransfer');
  const reconnect = await awa.intercept('findOutcome', (route) => route.abort());
  await awa.tap('Try the return again');
  await awa.tap('Return');
  await awa.confirm('returns.confirm.action');
  await awa.sees('Checking your payment');
  await awa.relaunch();
  reconnect();
  await awa.enterPin();
  await awa.sees(/^Sending$/);
  await world.advanceClock({ by: MINUTE });
  await awa.sees('Money sent back');
  await awa.tap('Back to Home');
  await expect(awa.balance()).toHaveText('50 000 XOF');
  await expect(awa.row(/Cheikh Fall \+7\s000.*Returned/)).toBeVisible();
  const sent = world.state().returns.filter(({ direction }) => direction === 'out');
  expect(sent.map(({ status }) => status)).toEqual(['settled', 'rejected']);
});
