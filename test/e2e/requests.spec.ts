import { readFileSync } from 'node:fs';
import { DAY, MINUTE } from '@kinkeli/core';
import { PAYEES } from '../../dev/network/directory';
import { CUSTOMERS } from '../../dev/server/customers';
import { expect, test } from './support/fixtures';

for (const push of ['granted', 'denied']) {
  test(`check 7: the requester hears within seconds that 3 000 was accepted, with push ${push}`, async ({
    newPhone,
    world,
  }) => {
    const requester = await newPhone({ switches: { push } });
    // With the waiting read held up, only a push can bring the news.
    if (push === 'granted') {
      await requester.intercept(
        'awaitNotifications',
        (route) => route.request().url().endsWith('wait=0') && route.fallback(),
      );
    }
    const [payer] = await Promise.all([newPhone({ customer: 'senami' }), requester.signIn('awa')]);
    await requester.fillRequest(CUSTOMERS.senami.phone, 3000, 'Taxi');
    await requester.sees('2 days');
    await requester.tap('Send request');
    await requester.sees(/^Pending$/);

    await payer.tab('Requests: 1 to answer');
    await payer.sees('You will pay 3 000 XOF to Awa Diop');
    await payer.tap('Accept');
    await expect(payer.fact('Amount to send')).toHaveText('3 000 XOF');
    await payer.confirm();
    await payer.sees('Money sent');

    await expect(requester.toast()).toContainText('Request accepted', { timeout: 5000 });
    await expect(requester.toast()).toBeInViewport();
    await requester.sees(/^Accepted$/);
    const pushed = world.pushes().filter(({ type }) => type === 'request_accepted');
    expect(pushed).toEqual(push === 'granted' ? [{ type: 'request_accepted', payloadId: expect.any(String) }] : []);

    await payer.back();
    await payer.sees(/^Accepted$/);
    await expect(payer.page.getByRole('tab', { name: 'Requests', exact: true })).toBeVisible();
  });
}

test('check 8: past its expiry on the server, a request shows expired and Accept is gone', async ({
  awa,
  newPhone,
  world,
}) => {
  const payer = await newPhone({ customer: 'senami' });
  await awa.fillRequest(CUSTOMERS.senami.phone, 3000);
  await awa.tap('One day less');
  await expect(awa.button('One day less')).toBeDisabled();
  await awa.tap('Send request');
  await payer.tab('Requests');
  await expect(payer.button('Accept')).toBeVisible();

  await world.advanceClock({ by: DAY + MINUTE });
  await payer.relaunch();
  await payer.enterPin();
  await payer.tab('Requests');
  await payer.sees(/^Expired$/);
  await expect(payer.button('Accept')).toBeHidden();
});

test('check 11: with contacts denied, a typed alias still makes a request, once even if the reply is lost', async ({
  awa,
}) => {
  await awa.tap('Request');
  await expect(awa.page.getByTestId('stand-in')).toBeHidden();
  await awa.tap('Pick a contact');
  await awa.answer('deny');
  await awa.sees('You can type the number or alias instead');

  const reconnect = await awa.intercept('createRequest', async (route) => {
    await route.fetch();
    reconnect();
    await route.abort();
  });
  await awa.field('Number or alias').fill('Atelier.Ndiaye');
  await awa.field('Amount').fill('1500');
  await awa.tap('Send request');
  await expect(awa.text('Moussa Ndiaye')).toHaveCount(1);
  expect(awa.callsTo('createRequest')).toHaveLength(2);

  await awa.tap('Cancel');
  await awa.tap('Cancel request');
  await awa.sees(/^Cancelled$/);
});

test('a payer whom the network cannot reach gets a link to a page, and the requester says who paid it', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone({ customer: 'awa', permissions: ['clipboard-read', 'clipboard-write'] });
  const reason = '<b>50% & "more"</b>';
  await phone.page.evaluate(() => delete Navigator.prototype.share);
  await phone.fillRequest(PAYEES.salif.phone, 8000, reason);
  await phone.tap('Send request');
  await phone.tap('Share link');
  await expect(phone.toast()).toContainText('Link copied');

  const [url] = /http\S+/.exec(await phone.page.evaluate(() => navigator.clipboard.readText()));
  const page = await phone.page.context().newPage();
  await page.goto(url);
  await expect(page.getByRole('main')).toContainText(`8 000 XOF ${reason}`);
  await page.getByRole('button', { name: 'Copy the address' }).click();
  await expect(page.getByRole('button')).toHaveText('Address copied');
  const address = await page.evaluate(() => navigator.clipboard.readText());
  expect(address).toMatch(/^[\da-f-]{36}$/);
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Save the code' }).click(),
  ]);

  const payer = await newPhone({ customer: 'senami' });
  await payer.tap(payer.t('scan.title'));
  await payer.scanPicture(readFileSync(await saved.path()));
  await payer.sees('Awa Diop');
  await expect(payer.field('Amount')).toHaveValue(/^8\s000$/);

  for (const answer of ['No', 'Yes']) {
    await expect(phone.button('Share link')).toBeVisible();
    await world.moneyIn({ to: 'awa', amount: 8000, method: 'qr' });
    await phone.sees(/Cheikh Fall sent you 8\s000\sXOF .* Was that the payment of this request/);
    await phone.tap(answer);
  }
  await phone.open('Accepted');
  await expect(phone.fact('Reason')).toHaveText(reason);
});

test('requests from the network are declined, or paid from the account that the user picks', async ({ awa, world }) => {
  await awa.tab('Requests');
  // The first account covers this amount, and not its fee.
  await world.requestIn({ to: 'awa', amount: 50_000 });
  await awa.toast().getByText('Request received').click();
  await awa.tap('Accept');
  await expect(awa.fact('From')).toContainText('Savings account');
  await awa.back();
  await awa.back();
  await awa.tap('Decline');
  await awa.tap('Decline request');
  await awa.sees(/^Declined$/);

  await world.requestIn({ to: 'awa', amount: 6000, from: 'oumou' });
  await awa.tap('Accept');
  await awa.tap('Switch account');
  await awa.choose('Savings account');
  await expect(awa.fact('Balance after')).toHaveText('419 000 XOF');
  await awa.confirm();
  await awa.sees('Money sent');
  await awa.tap('Back to Home');
  await expect(awa.page.getByRole('tab', { name: 'Requests', exact: true })).toBeVisible();
});

test('a requester is blocked from their request, and unblocked in Settings', async ({ awa, world }) => {
  await awa.tab('Requests');
  await world.requestIn({ to: 'awa', amount: 700 });
  await awa.tap('Block');
  await awa.tap('Block their requests');
  await awa.sees(/^Declined$/);
  await world.requestIn({ to: 'awa', amount: 800 });

  await awa.tab('Settings');
  await awa.open('Blocked requesters');
  await awa.tap('Unblock');
  await awa.sees('Nobody is blocked');
  await world.requestIn({ to: 'awa', amount: 900 });
  await awa.back();
  await awa.tab('Requests: 1 to answer');
  await awa.sees('You will pay 900 XOF');
});

test('a request is declined although the reply is lost, and can then be opened to read why', async ({ awa, world }) => {
  await awa.tab('Requests');
  await world.requestIn({ to: 'awa', from: 'cheikh', amount: 700 });
  const mend = await awa.intercept('declineRequest', async (route) => {
    mend();
    await route.fetch();
    await route.abort();
  });
  await awa.tap('Decline');
  await awa.choose('I have already paid');
  await awa.tap('Decline request');
  await expect.poll(() => awa.callsTo('declineRequest').length).toBe(2);
  await awa.open('Declined');
  await expect(awa.fact('Declined because')).toHaveText('“I have already paid”');
});
