import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';

const bank = setUpBank();
const again = (phone, { transfer }) => phone.call('lookUp', { input: { by: 'transfer', id: transfer.id } });

test.each([null, 'PAYEE_LIMIT'])(
  'a payment that ended with error %s is looked up anew, and names a former holder',
  async (errorCode) => {
    const [payer, payee] = [await bank.customer(), bank.outsider()];
    const sent = await payer.send(payee, 500);
    await bank.end(sent, errorCode);
    expect(await again(payer, sent)).toMatchObject({ formerHolder: null, payee: { aliasOrIban: payee.alias } });

    bank.network.directory.set(payee.alias, bank.outsider('Binta Camara').party);
    await bank.end(await payer.send(payee, 600));
    expect(await again(payer, sent)).toMatchObject({ formerHolder: 'Koffi Yao', payee: { name: 'Binta Camara' } });
  },
);

test('a paid request can be paid again, and its account stays masked', async () => {
  const [payer, requester] = await Promise.all([bank.customer(), bank.customer({ name: 'Modou Fall' })]);
  await bank.addAlias(payer, 'custom', 'chez.aissatou');
  const { id } = await requester.call('createRequest', {
    key: randomUUID(),
    input: { payer: { by: 'alias', alias: 'chez.aissatou' }, toAccountId: requester.accounts[0].id, amount: 500 },
  });
  const sent = await payer.confirm(
    await payer.call('acceptRequest', { id, input: { fromAccountId: payer.accounts[0].id } }),
  );
  await payer.call('removeBeneficiary', (await payer.overview()).beneficiaries[0]);
  expect(await again(payer, sent)).toMatchObject({
    lockedAmount: null,
    formerHolder: null,
    payee: { name: 'Modou Fall', aliasOrIban: expect.stringContaining('••••') },
  });

  const [credit] = (await requester.overview()).transfers;
  for (const transfer of [sent.transfer, credit])
    expect(await again(requester, { transfer })).toEqual({ errorCode: 'NOT_FOUND' });
});
