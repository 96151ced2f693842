import { expect, test } from 'vitest';
import { foreignEndToEndId, networkId, setUpBankOnWire } from '../../test/callbacks';

const bank = setUpBankOnWire();

async function offer(fields) {
  const body = { msgId: networkId(), endToEndId: foreignEndToEndId(), montant: '700', ...fields };
  await bank.post('/transferts', body);
  return { body, answer: bank.network.sentOf('answerTransfer', body.endToEndId).at(-1) };
}
const end = ({ body: { msgId, endToEndId } }, statutTransaction = 'ACCC') =>
  bank.post('/transferts/reponses', { msgIdDemande: msgId, endToEndId, statutTransaction });

async function payeeWithAliases(fields?) {
  const payee = await bank.customer(fields);
  await bank.addAlias(payee, 'phone', payee.record.phone);
  await bank.runDue();
  const [account] = await bank.query('select iban, payment_address as address from accounts where id = $1', [
    payee.accounts[0].id,
  ]);
  return { payee, phone: payee.record.phone, ...account };
}

test('a transfer with nothing but its ids, its amount and some name for its payee is credited', async () => {
  const { payee, iban, address, phone } = await payeeWithAliases({ country: 'BJ' });
  for (const naming of [
    { ibanClientPaye: iban },
    { otherClientPaye: iban },
    { otherClientPaye: iban.slice(4) },
    { otherClientPaye: phone },
    { aliasClientPaye: address.toUpperCase() },
    { aliasClientPaye: phone, ibanClientPaye: '' },
    { aliasClientPaye: address, otherClientPaye: '0042' },
  ]) {
    const offered = await offer(naming);
    expect(offered.answer, JSON.stringify(naming)).toMatchObject({ refusal: null, from: 'BJB700' });
    await end(offered);
  }
  expect(await payee.balances()).toEqual([[54_900, 54_900]]);
  expect((await payee.overview()).transfers[0]).toMatchObject({ direction: 'in', amount: 700 });
});

test('an alias is not believed beside an IBAN that the bank does not have', async () => {
  const { address } = await payeeWithAliases();
  for (const naming of [{ ibanClientPaye: bank.outsider().party.account, aliasClientPaye: address }, {}])
    expect((await offer(naming)).answer.refusal).toBe('no_account');
});

test('an end-to-end id that comes again with other content is refused and reported, and the first stands', async () => {
  const payee = await bank.customer();
  const first = await offer({ ibanClientPaye: payee.record.accounts[0].iban });
  expect((await offer({ ...first.body, msgId: networkId() })).answer.refusal).toBeNull();

  for (const change of [{ montant: '9000' }, { ibanClientPaye: (await bank.register()).accounts[0].iban }]) {
    const other = await offer({ ...first.body, msgId: networkId(), ...change });
    expect(other.answer).toMatchObject({ refusal: 'duplicate', inReplyTo: other.body.msgId });
    await end(other, 'RJCT');
  }
  await end(first);
  expect(await payee.balances()).toEqual([[50_700, 50_700]]);
  expect(await bank.review()).toContain('another transfer, 9000');
});

test('a transfer under the id of one that the bank sent is refused, and its rejection releases nothing', async () => {
  const { payer, endToEndId, read } = await bank.sendOut();
  const echo = await offer({ endToEndId, ibanClientPaye: payer.record.accounts[0].iban });
  await end(echo, 'RJCT');
  expect([echo.answer.refusal, (await read()).status]).toEqual(['duplicate', 'pending']);
});

test('a transfer under a request’s end-to-end id pays it with no reference, unless it was cancelled', async () => {
  const { payee, iban } = await payeeWithAliases();
  async function ask() {
    const { id } = await bank.requestFrom(payee, 700);
    const { endToEndId } = bank.network.sentOf('requestPayment').at(-1);
    return { id, pay: () => offer({ endToEndId, ibanClientPaye: iban }) };
  }
  const [open, cancelled] = [await ask(), await ask()];
  await payee.call('cancelRequest', { id: cancelled.id });
  expect((await cancelled.pay()).answer.refusal).toBe('request_closed');
  await end(await open.pay());
  expect(await bank.query('select status from requests where id = $1', [open.id])).toEqual([{ status: 'accepted' }]);
});
