import { expect, test } from 'vitest';
import { PAYEES } from './directory';
import { aMessageId, connect, IBAN } from './test-bank';

const member = PAYEES.cheikh.institution.code;

async function withMoneyIn() {
  const bank = await connect();
  await bank.register();
  void bank.network.moneyIn({ from: 'cheikh', iban: IBAN, amount: 900 });
  const [{ msgId: msgIdDemande, endToEndId }] = await bank.news();
  await bank.say('/transferts/reponses', { msgId: aMessageId(), msgIdDemande, endToEndId, statutTransaction: 'ACSP' });
  return { ...bank, endToEndId };
}

test('the bank returns a transfer whole and once, and may try again after a rejection', async () => {
  const { network, say, faults, endToEndId } = await withMoneyIn();
  async function sendBack(montantRetourne, msgId = aMessageId()) {
    const [answer] = await say('/retour-fonds', { msgId, endToEndId, montantRetourne, raisonRetour: 'MD06' });
    return answer.msgIdDemande === msgId && answer.statutTransaction;
  }
  await sendBack('899');
  await network.setMode('reject');
  expect(await sendBack('900')).toBe('RJCT');
  await network.setMode('settle');
  expect(await sendBack('900')).toBe('ACSC');
  await sendBack('900');
  expect(faults()).toEqual(['montantRetourne is not the whole amount', 'the transfer has been returned']);
});

test('a refusal must name its recall and the payer’s institution, and be true', async () => {
  const { network, say, faults, endToEndId } = await withMoneyIn();
  const { msgId } = await network.recallIn(endToEndId);
  const refusal = {
    msgIdDemande: msgId,
    endToEndId,
    codeMembreParticipantPayeur: member,
    statut: 'RJCR',
    raison: 'CUST',
  };
  const spoilt = [
    { msgIdDemande: `MPIUMOA${'0'.repeat(28)}` },
    { codeMembreParticipantPayeur: 'TGB999' },
    { raison: 'ARDT' },
  ];
  for (const change of spoilt) await say('/retour-fonds/reponses', { ...refusal, msgId: aMessageId(), ...change });
  expect([faults().length, network.books.recalls.get(msgId).status]).toEqual([3, 'pending']);
  await say('/retour-fonds/reponses', { ...refusal, msgId: aMessageId() });
  expect(network.books.recalls.get(msgId).status).toBe('refused');
});

test('a recall must name the institution that was paid', async () => {
  const { network, say, news, faults, transferTo } = await connect();
  const transfer = await transferTo('cheikh');
  await say('/transferts', transfer);
  const recall = { msgId: aMessageId(), endToEndId: transfer.endToEndId, raison: 'DUPL' };
  for (const codeMembreParticipantPaye of ['TGB999', member])
    await say('/retour-fonds/demande', { ...recall, codeMembreParticipantPaye });
  expect(faults()).toHaveLength(1);
  await network.answerRecall(recall.endToEndId, 'refuse');
  expect(await news()).toMatchObject([{ msgIdDemande: recall.msgId, statut: 'RJCR' }]);
});
