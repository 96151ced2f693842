import { formatXof } from '@kinkeli/core';
import { REFUSAL_CODES } from '../../gateways/pi-spi/assumptions';
import type { RecallRow } from '../../store/tables/recalls';
import type { IncomingTransferRow, ReturnRow, TransferRow } from '../../store/tables/transfers';
import type { Line } from '../terminal';
import type { Records } from './records';

/** Database format 1 kept fewer times. A step that has none is listed after the one before it. */
type Step = [at: Date | null, what: string];

const reasonIn = (code: string | null): string => (code ? `, with the network's reason ${code}` : '');

const answerOf = (refusal: keyof typeof REFUSAL_CODES | null): string =>
  refusal ? `refused with ${REFUSAL_CODES[refusal]} (${refusal.replace('_', ' ')})` : 'accepted';

function stepsOfSent(row: TransferRow): Step[] {
  const confirmed: Step = [row.createdAt, row.scheduleId ? 'Made by a schedule' : 'Confirmed by the payer'];
  const sent: Step[] = row.overNetwork ? [[row.sentAt, 'Sent to the network']] : [];
  const told = `The customer was told ${row.errorCode}, and the money is released`;
  switch (row.status) {
    case 'initiated':
      return [confirmed, [null, 'Not sent yet. The money is held']];
    case 'pending':
      return [confirmed, ...sent, [row.dueAt, 'Its status is next asked for. The money is held']];
    case 'settled':
      return [confirmed, ...sent, [row.settledAt, 'Settled']];
    case 'rejected':
      return [confirmed, ...sent, [row.releasedAt, `Rejected${reasonIn(row.reasonCode)}. ${told}`]];
    case 'failed':
      return [confirmed, [row.releasedAt, `Failed before it reached the network. ${told}`]];
  }
}

function stepsOfRow({ row, account }: Records['rows'][number]): Step[] {
  if (row.kind === 'payment' && row.direction === 'out') return stepsOfSent(row);
  if (row.status !== 'settled') return [];
  const moved = row.direction === 'in' ? 'credited to' : 'debited from';
  return [[row.settledAt, `${formatXof(row.amount + row.fee)} ${moved} ${account.iban}, as a ${row.kind}`]];
}

function stepsOfReceived({ createdAt, refusal, status, dueAt, rejectedAt, reasonCode }: IncomingTransferRow): Step[] {
  const steps: Step[] = [[createdAt, `Received from the network, and ${answerOf(refusal)}`]];
  if (status === 'pending') steps.push([dueAt, 'Its status is next asked for. Nothing is credited until it comes']);
  if (rejectedAt) steps.push([rejectedAt, `Rejected${reasonIn(reasonCode)}`]);
  return steps;
}

const REFUSALS = {
  kept: 'the payee keeps the money',
  already_returned: 'the money had gone back already',
  account_closed: "the payee's account is closed",
};

function stepsOfRecall({
  number,
  reason,
  status,
  exchange,
  refusal,
  createdAt,
  lapsedAt,
  refusedAt,
}: RecallRow): Step[] {
  const name = `Recall ${number}`;
  const steps: Step[] = [
    [createdAt, `${name} made by the payer: ${reason?.replace('_', ' ') ?? 'no known reason'}. It is ${status}`],
  ];
  if (lapsedAt) steps.push([lapsedAt, `${name} had no answer in 10 days`]);
  if (refusal) steps.push([refusedAt, `${name} refused: ${REFUSALS[refusal]}`]);
  if (exchange?.unsent && status !== 'returned')
    steps.push([null, `The network has yet to take the bank's message about recall ${number}`]);
  return steps;
}

function stepsOfReturn(returned: ReturnRow, row: TransferRow | undefined): Step[] {
  const { id, direction, amount, reasonCode, refusal, status, createdAt } = returned;
  const name = `Return ${id} of ${formatXof(amount)}`;
  if (direction === 'in' || !row)
    return [[createdAt, `${name} received${reasonIn(reasonCode)}, and ${answerOf(refusal)}. It is ${status}`]];

  const steps: Step[] = [[createdAt, `${name} confirmed by the payee${reasonIn(reasonCode)}. It is ${status}`]];
  if (row.sentAt && row.status !== 'failed') steps.push([row.sentAt, 'The return was sent to the network']);
  if (status === 'pending')
    steps.push([null, "The money is held until the return's final status, or until resolve enters one"]);
  if (row.releasedAt) {
    const ending = row.status === 'failed' ? 'never reached the network' : `was rejected${reasonIn(row.reasonCode)}`;
    steps.push([row.releasedAt, `The return ${ending}, and the money is released`]);
  }
  return steps;
}

function stepsOfContradiction(contradiction: Records['contradicted'][number]): Step[] {
  const { createdAt, recorded, claimed, resolvedAt, reason } = contradiction;
  const found: Step = [createdAt, `Contradiction: the books said "${recorded}", and the network "${claimed}"`];
  return resolvedAt ? [found, [resolvedAt, `The operator closed the contradiction: ${reason}`]] : [found];
}

/** In the order in which they happened. */
export function stepsOf({ rows, received, recalled, returned, contradicted, unmatched, noticed }: Records): Line[] {
  const isPayment = ({ row }: Records['rows'][number]) => row.kind === 'payment';
  const stories: Step[][] = [
    ...received.map(({ incoming }) => stepsOfReceived(incoming)),
    ...rows.filter(isPayment).map(stepsOfRow),
    ...recalled.map(stepsOfRecall),
    ...returned.map((one) => stepsOfReturn(one, rows.find(({ row }) => row.id === one.transferId)?.row)),
    ...contradicted.map(stepsOfContradiction),
    ...rows.filter((one) => !isPayment(one)).map(stepsOfRow),
    unmatched.map(({ createdAt, message }) => [
      createdAt,
      `A final status came that cannot be applied: ${message.errorCode ? 'rejected' : 'settled'}${reasonIn(message.reasonCode ?? null)}`,
    ]),
    noticed.map(({ at, kind, summary }) => [at, `From the network (${kind}): ${summary}`]),
  ];
  let time = 0;
  return stories
    .flat()
    .map(([at, what]) => ({ time: (time = at?.getTime() ?? time), line: { 'Time (UTC)': at, Step: what } }))
    .sort((one, other) => one.time - other.time)
    .map(({ line }) => line);
}
