import type { TransferRow } from '../../store/tables/transfers';
import { recordedStatus } from '../../transfers/sent';
import { nameOf } from '../customers';
import { xof, type Section } from '../terminal';
import type { Records } from './records';
import { stepsOf } from './steps';

type Side = Records['rows'][number];

export const statusOf = (row: TransferRow): string =>
  row.correctionId ? `${row.status}, then corrected to ${recordedStatus(row)}` : row.status;

const describeSent = ({ row, account, user }: Side, payee: Side | undefined): Section => ({
  title: row.overNetwork ? 'Payment to another institution' : 'Payment inside the bank',
  facts: {
    Reference: row.endToEndId,
    Status: statusOf(row),
    Amount: xof(row.amount),
    Fee: xof(row.fee),
    Payer: nameOf(user),
    "Payer's account": account.iban,
    Payee: payee ? nameOf(payee.user) : `${row.counterpartyName}, at ${row.institution}`,
    "Payee's account": payee?.account.iban ?? row.payeeAccount ?? row.routing?.party.account ?? 'not kept',
    Method: `${row.method}: ${row.counterpartyId}`,
    Reason: row.reason,
  },
});

function describeReceived({ incoming, account, user }: Records['received'][number]): Section {
  const { payer, amount, method, reason, payeeIban, payeeNumber, payeeAlias } = incoming.message;
  return {
    title: 'Payment from another institution',
    facts: {
      Reference: incoming.id,
      Status: incoming.status,
      Amount: xof(amount),
      Payer: [payer.name, incoming.institution ?? payer.participant].filter(Boolean).join(', at '),
      "Payer's account": payer.account,
      Payee: user ? nameOf(user) : 'no customer of the bank',
      "Payee's account": account?.iban ?? payeeIban ?? payeeNumber ?? payeeAlias,
      Method: method,
      Reason: reason,
    },
  };
}

const describePosting = (
  { id, outcome, forced, createdAt }: Records['posted'][number],
  side: Side | undefined,
): Section => ({
  title: 'Posting',
  facts: {
    Reference: id,
    Status: 'errorCode' in outcome ? `refused: ${outcome.errorCode}` : `booked${forced ? ', forced' : ''}`,
    'Time (UTC)': createdAt,
    ...(side && {
      Amount: xof(side.row.direction === 'in' ? side.row.amount : -side.row.amount),
      Customer: nameOf(side.user),
      Account: side.account.iban,
      Label: side.row.counterpartyName,
    }),
  },
});

/** Empty if nothing is stored. A posting's id is the bank's own text, so a payment may have the same one. */
export function describePayment(records: Records): Section[] {
  const { rows, received, posted } = records;
  const payments = (direction: TransferRow['direction']) =>
    rows.filter(({ row }) => row.kind === 'payment' && row.direction === direction);
  const steps = stepsOf(records);
  return [
    ...payments('out').map((sent) => describeSent(sent, payments('in')[0])),
    ...received.map(describeReceived),
    ...posted.map((posting) =>
      describePosting(
        posting,
        rows.find(({ row }) => row.kind === 'posting'),
      ),
    ),
    ...(steps.length > 0 ? [{ title: 'Steps', lines: steps }] : []),
  ];
}
