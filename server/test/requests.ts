import { randomUUID } from 'node:crypto';

/** The steps that tests of requests share. A request is for 3,000 unless it says otherwise. */
export function requesting(bank) {
  const ask = (phone, { alias }, rest?, key = randomUUID()) =>
    phone.call('createRequest', {
      key,
      input: { payer: { by: 'alias', alias }, toAccountId: phone.accounts[0].id, amount: 3000, ...rest },
    });
  const accept = (phone, { id }) => phone.call('acceptRequest', { id, input: { fromAccountId: phone.accounts[0].id } });
  const statusOf = async (phone, { id }) => (await phone.call('getRequest', { id })).status;
  const listed = async (phone, direction) => (await phone.call('listRequests', { input: { direction } })).items;
  const settleIn = async (payee, fields) => {
    const { endToEndId } = await bank.offer(payee, { amount: 3000, ...fields });
    await bank.hear({ type: 'transferEnded', endToEndId, errorCode: null });
    return endToEndId;
  };

  async function twoCustomers() {
    const [requester, payer] = await Promise.all([
      bank.customer({ balances: [0] }),
      bank.customer({ name: 'Modou Fall' }),
    ]);
    payer.alias = (await bank.addAlias(payer, 'phone', payer.record.phone)).value;
    return [requester, payer];
  }

  return { ask, accept, statusOf, listed, settleIn, twoCustomers };
}
