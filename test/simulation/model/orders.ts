import type { Quote } from '@kinkeli/core/api';
import { PAYEES } from '@kinkeli/dev/network/directory';
import type { Exchange } from '../witness';
import { walletHandle, type Party } from './directory';
import type { Model } from './model';
import { feeOf } from './tariff';

/** What a customer asked to have quoted, beside the quote that they got. */
interface Order {
  quote: Quote;
  accountId: string;
  payer: Party;
  /** Undefined if the quote names someone whom they did not ask for. */
  payee?: Party;
  /** What they typed or scanned. */
  given?: string;
  amount: number;
  fee: number;
  schedule?: { date: string; repeat: string };
}

/** By the quote's id. */
export function readOrders({ witness, books, directory }: Model): Map<string, Order> {
  const lookups = new Map(witness.answered('lookUp').map(({ input, answer }) => [answer.id, input]));
  const requestsListed = new Map(
    witness.answered('listRequests').flatMap(({ answer }) => answer.items.map((request) => [request.id, request])),
  );
  const beneficiaries = new Map(
    witness.answered('getOverview').flatMap(({ answer }) => answer.beneficiaries.map((it) => [it.id, it.aliasOrIban])),
  );
  const rows = new Map(
    witness.answered('listTransfers').flatMap(({ answer }) => answer.items.map((it) => [it.id, it.counterpartyId])),
  );
  const requestsMade = new Map(witness.calls('createRequest').map(({ input }) => [input.reason, input]));

  function asked({ name, id, input, answer, userId }: Exchange): { given?: string; amount: number } {
    if (name === 'createQuote') {
      const { alias, iban, raw, institution, number } = lookups.get(input.lookupId);
      return { given: alias ?? iban ?? raw ?? (number && walletHandle(institution, number)), amount: input.amount };
    }
    const request = requestsListed.get(id);
    const inBank = requestsMade.get(request.reason);
    if (inBank) return { given: directory.accounts.get(inBank.toAccountId).iban, amount: inBank.amount };
    // A bill has no reason to know it by.
    const isPayer = (iban: string) =>
      [...directory.accounts.values()].some((it) => it.iban === iban && it.userId === userId);
    const sent = [...books.requests.values()].find(
      (it) => it.amount === request.amount && PAYEES[it.outsider].name === answer.payee.name && isPayer(it.iban),
    );
    return { given: sent && PAYEES[sent.outsider].address, amount: request.amount };
  }

  const quoted = witness.answered('createQuote', 'acceptRequest').map((call) => ({ ...call, ...asked(call) }));

  // A beneficiary or a row of History is listed under what was typed, or under a masked number.
  const givenFor = new Map(quoted.map(({ answer, given }) => [answer.id, given]));
  const paid = [...witness.payments].map(([key, { id }]) => ({
    shownAs: witness.outcomeOf(key).answer?.transfer?.counterpartyId,
    given: givenFor.get(id),
  }));
  function behindListed({ input, answer }: Exchange) {
    const id = lookups.get(input.lookupId)?.id;
    const listedAs = beneficiaries.get(id) ?? rows.get(id);
    const isSame = ({ shownAs, given }) => shownAs === listedAs && given && directory.find(given, answer.payee.name);
    return listedAs && (paid.find(isSame)?.given ?? listedAs);
  }

  return new Map(
    quoted.map((call) => {
      const { input, answer: quote, amount, given = behindListed(call) } = call;
      const { fromAccountId: accountId, schedule } = input;
      const payer = directory.accounts.get(accountId);
      const payee = given && directory.find(given, quote.payee.name);
      const fee = payee ? feeOf(payer, payee, amount) : quote.fee;
      return [quote.id, { quote, accountId, payer, payee, given, amount, fee, schedule }];
    }),
  );
}

/** Inside the bank a payment settles at once. Outside, it settles if the network's books say so. */
export function expectPayment({ books, expect }: Model, { payer, payee, amount, fee, reference }) {
  const debit = { iban: payer.iban, kind: 'payment', amount: -amount, fee };
  if (payee?.iban) {
    expect(debit);
    expect({ iban: payee.iban, kind: 'payment', amount });
  } else expect({ ...debit, reference, settled: books.transfers.get(reference)?.status === 'settled' });
}
