import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';

const bank = setUpBank({
  participants: new Map([
    ['SNE830', 'Sama Kalpe'],
    ['SNE831', 'Éclair Money'],
    ['SNB700', 'Banque du Fleuve'],
    ['MLD840', 'Caisse du Sahel'],
  ]),
});
const byNumber = (institution, number) => ({ by: 'account', institution, number });
const lookUp = (phone, ...account) => phone.call('lookUp', { input: byNumber(...account) });

function open(participant, number, name = 'Ndèye Sarr') {
  const party = { name, participant, country: participant.slice(0, 2), account: number, details: {} };
  bank.network.directory.set(`${participant} ${number}`, party);
  return party;
}

test('the other institutions are listed by name, with their country', async () => {
  expect((await (await bank.customer()).call('listInstitutions')).items).toEqual([
    { code: 'MLD840', name: 'Caisse du Sahel', country: 'ML' },
    { code: 'SNE831', name: 'Éclair Money', country: 'SN' },
    { code: 'SNE830', name: 'Sama Kalpe', country: 'SN' },
  ]);
});

test.each([
  ['+221761000001', '76 100 00 01'],
  ['221761000002', '76.100.00.02'],
  ['761000003', '٧٦١٠٠٠٠٠٣'],
])('a wallet that its issuer holds as %s is found however its number is typed', async (held, local) => {
  const payer = await bank.customer();
  open('SNE830', held);
  const payee = { name: 'Ndèye Sarr', institution: 'Sama Kalpe', country: 'SN', aliasOrIban: `+221${held.slice(-9)}` };
  for (const prefix of ['', '+221 ', '221', '00221 '])
    expect((await lookUp(payer, 'SNE830', prefix + local)).payee).toEqual(payee);
});

test('any other number is found with or without its dashes, and a silent institution is asked once', async () => {
  const payer = await bank.customer();
  open('MLD840', '0042117', 'Sékou Keïta');
  open('MLD840', '0042-118', 'Fanta Keïta');
  expect((await lookUp(payer, 'MLD840', '0042-117')).payee.name).toBe('Sékou Keïta');
  expect((await lookUp(payer, 'MLD840', '0042-118')).payee.name).toBe('Fanta Keïta');
  expect(await lookUp(payer, 'MLD840', '0042-119')).toEqual({ errorCode: 'PAYEE_NOT_FOUND' });

  bank.network.sent = [];
  bank.network.delivery.checkAccountNumber = 'unknown';
  expect(await lookUp(payer, 'MLD840', '0042-118')).toEqual({ errorCode: 'INSTITUTION_UNAVAILABLE' });
  expect(bank.network.sentOf('checkAccountNumber')).toHaveLength(1);
});

test("the network is not asked about the bank's own accounts, an unknown institution or what is no number", async () => {
  const payer = await bank.customer();
  bank.network.sent = [];
  expect(await lookUp(payer, 'SNB700', payer.accounts[0].iban)).toEqual({ errorCode: 'PAYEE_NOT_FOUND' });
  expect(await lookUp(payer, 'XXE999', '761000001')).toEqual({ errorCode: 'PAYEE_NOT_FOUND' });
  for (const number of ['', 'wallet', '<1>', '1'.repeat(35)])
    expect(await lookUp(payer, 'SNE830', number)).toEqual({ errorCode: 'ACCOUNT_NUMBER_INVALID' });
  expect(bank.network.sentOf('checkAccountNumber')).toEqual([]);
});

test('two wallets of one number are two beneficiaries, and each can be paid again and scheduled', async () => {
  const payer = await bank.customer();
  const wallets = [open('SNE830', '221761000004'), open('SNE831', '761000004', 'Omar Sarr')];
  for (const wallet of wallets) {
    const sent = await payer.send(byNumber(wallet.participant, '+221761000004'), 500);
    await bank.end(sent);
    expect(bank.network.sentOf('transfer', sent.transfer.reference)[0].payee).toEqual(wallet);
    expect((await payer.quote({ by: 'transfer', id: sent.transfer.id }, 500)).payee.name).toBe(wallet.name);
    bank.advance(1000);
  }
  const { beneficiaries } = await payer.overview();
  expect(beneficiaries.map(({ institution }) => institution)).toEqual(['Éclair Money', 'Sama Kalpe']);

  await payer.send({ by: 'beneficiary', id: beneficiaries[1].id }, 900, {
    schedule: { date: '2027-01-13', repeat: 'none' },
  });
  bank.setTime('2027-01-13T08:00:00Z');
  await bank.runDue();
  expect(bank.network.sentOf('transfer').at(-1)).toMatchObject({ amount: 900, payee: wallets[0] });
});
