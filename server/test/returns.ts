import { randomUUID } from 'node:crypto';
import { resolveTransfer } from '../src/transfers/resolve';
import { foreignEndToEndId, networkId, setUpBankOnWire } from './callbacks';

/** A test bank on the wire, with settled payments as each of their holders handles them. */
export function setUpBankWithPayments() {
  const bank = setUpBankOnWire();

  function sideOf(phone, { id, reference: endToEndId }) {
    const act = (name, args?) => phone.call(name, { id, ...args }).finally(bank.idle);
    return {
      ...{ phone, id, endToEndId },
      read: async () => (await act('getTransfer')).transfer,
      recall: (reason = 'wrong_payee', key = randomUUID()) => act('recallTransfer', { key, input: { reason } }),
      keep: () => act('refuseRecall'),
      quote: () => act('quoteReturn'),
      async sendBack() {
        const quote = await act('quoteReturn');
        return quote.errorCode ? quote : phone.confirm(quote).finally(bank.idle);
      },
      balances: async () => (await phone.balances())[0],
      /** Oldest first. */
      news: async () =>
        (await phone.notifications()).flatMap(({ type }) => (type.startsWith('recall') ? type : [])).reverse(),
      sent: (type) => bank.network.sentOf(type, endToEndId),
      status: (statutTransaction, msgIdDemande?) =>
        bank.post('/transferts/reponses', { msgId: networkId(), msgIdDemande, endToEndId, statutTransaction }),
    };
  }
  const latestOf = async (phone) => sideOf(phone, (await phone.overview()).transfers[0]);

  return Object.assign(bank, {
    sideOf,
    async paidInBank(amount = 5000, payeeFields = {}) {
      const [from, to] = await Promise.all([bank.customer(), bank.customer({ name: 'Moussa Sow', ...payeeFields })]);
      await from.send(to, amount);
      return { payer: await latestOf(from), payee: await latestOf(to) };
    },
    async paidOut() {
      const { payer, msgId } = await bank.sendOut(5000);
      const side = await latestOf(payer);
      await side.status('ACSC', msgId);
      return { ...side, msgId };
    },
    async paidIn(amount = 5000, fields?) {
      const [phone, msgId, from] = [await bank.customer(fields), networkId(), bank.outsider()];
      const endToEndId = foreignEndToEndId();
      await bank.offer(phone, { endToEndId, messageId: msgId, amount, payer: from.party });
      await bank.hear({ type: 'transferEnded', endToEndId, errorCode: null });
      return { ...(await latestOf(phone)), msgId, from };
    },
    async recallIn({ endToEndId }, raison = 'AC03', msgId = networkId()) {
      await bank.post('/retour-fonds/demande', { msgId, endToEndId, raison, codeMembreParticipantPayeur: 'SNB810' });
      return msgId;
    },
    async pass(milliseconds, ...sides) {
      bank.advance(milliseconds);
      await bank.runDue();
      for (const { phone } of sides) await phone.unlock();
    },
    resolve: (reference, outcome, overturn = true) =>
      resolveTransfer(bank.context, { reference, outcome, overturn, actor: 'khady', reason: 'Daily report' }),
    contradictionsOf: (...ids) =>
      bank.query('select recorded, claimed from contradictions where end_to_end_id = any($1) and resolved_at is null', [
        ids,
      ]),
  });
}
