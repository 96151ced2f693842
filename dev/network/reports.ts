import { DAY } from '@kinkeli/core';
import type { Books, Platform, ReportPeriod } from './books';
import type { WireMessage } from './courier';
import { ownInstitution } from './directory';
import { holderOf } from './holders';
import { handler, newEndToEndId, newMessageId } from './messages';
import * as schema from './schema';

/** A line that the bank never heard of, a transfer left out, one with another amount, or no more differences. */
export const DIFFERENCES = ['extra', 'omitted', 'amount', 'none'] as const;

const LINES_PER_PAGE = 100;
const PLANTED_FRANCS = 777;

/** What settled for one member code in a period. `gain` is what the bank gains by a line. */
function linesOf(books: Books, { code, from, to }: ReportPeriod) {
  const transfers = [...books.transfers.values()]
    .filter(({ status }) => status === 'settled')
    .map(({ endToEndId, iban, at, direction, amount: trueAmount }) => {
      const amount = books.misreported.get(endToEndId) ?? trueAmount;
      return { endToEndId, at, amount, holder: iban, gain: direction === 'in' ? amount : -amount };
    });
  const returns = [...books.returns.values()]
    .filter(({ status }) => status === 'settled')
    .map(({ endToEndId, at, amount, direction }) => {
      const holder = books.transfers.get(endToEndId)?.iban ?? '';
      return { endToEndId, at, amount, holder, gain: direction === 'out' ? -amount : amount };
    });
  return [...transfers, ...returns, ...books.otherLines.values()].filter(
    ({ holder, at, amount }) => amount > 0 && holder.slice(0, 2) === code.slice(0, 2) && from <= at && at < to,
  );
}

function summaryOf(books: Books, period: ReportPeriod) {
  const lines = linesOf(books, period);
  const net = lines.reduce((sum, { gain }) => sum + gain, 0);
  return {
    lines,
    total: String(Math.abs(net)),
    side: net < 0 ? 'DBIT' : 'CRDT',
    dates: {
      dateDebutCompense: new Date(period.from).toISOString(),
      dateFinCompense: new Date(period.to).toISOString(),
    },
  };
}

const idOf = ({ code, from }: ReportPeriod): string =>
  `RECO${code}${new Date(from).toISOString().replace(/\D/g, '').slice(0, 14)}`;

export function balanceMessage(books: Books, period: ReportPeriod): WireMessage {
  const { total, side, dates } = summaryOf(books, period);
  return {
    path: '/reglements/soldes',
    body: { soldes: [{ participant: period.code, ...dates, montant: total, operationType: side }] },
  };
}

/** The last page comes first, since the bank must not count on their order. */
export function reportMessages(books: Books, period: ReportPeriod): WireMessage[] {
  const { lines, total, side, dates } = summaryOf(books, period);
  const pageCount = Math.ceil(lines.length / LINES_PER_PAGE) || 1;
  return Array.from({ length: pageCount }, (_, index) => ({
    path: '/rapports/telechargements/reponses',
    body: {
      identifiantReleve: idOf(period),
      codeMembreParticipant: period.code,
      pageCourante: String(index + 1),
      dernierePage: String(index + 1 === pageCount),
      ...dates,
      nbreTotalTransaction: String(lines.length),
      montantTotalCompensation: total,
      indicateurSolde: side,
      transactions: lines
        .slice(index * LINES_PER_PAGE, (index + 1) * LINES_PER_PAGE)
        .map(({ endToEndId, amount }) => ({ endToEndId, montant: String(amount) })),
    },
  })).reverse();
}

/** Reports and balances on request. A clearing period lasts a day from the instant asked for, or until now. */
export function createReports({ books, clock, post }: Platform) {
  const send = ({ path, body }: WireMessage) => post(path, { msgId: newMessageId(), ...body });
  const startOf = (request: schema.ReportRequest) =>
    Date.parse(`${request.dateDebutPeriode}T${request.heureDebutPeriode}`);

  function prepare(request: schema.ReportRequest) {
    const from = startOf(request);
    const period = { code: request.msgId.slice(1, 7), from, to: Math.min(from + DAY, clock.now().getTime() + 1) };
    if (request.typeRapport === 'COMP') return send(balanceMessage(books, period));
    books.reports.set(idOf(period), period);
    return send({
      path: '/notifications/info-warn',
      body: { evenement: 'INFO', evenementDescription: idOf(period), evenementDate: clock.now().toISOString() },
    });
  }

  return {
    handlers: {
      '/rapports/demandes': handler(schema.reportRequest, prepare, (request) => [
        startOf(request) > clock.now().getTime() && 'the period has not begun',
      ]),
      '/rapports/telechargements': handler(
        schema.reportDownload,
        ({ id }) => {
          const period = books.reports.get(id);
          return period && reportMessages(books, period).map(send);
        },
        ({ id }) => [!books.reports.has(id) && 'no report has this id'],
      ),
    },

    /**
     * Makes later reports and balances differ from what the bank was told. It concerns the last transfer that settled,
     * unless one is named. An extra line is that transfer's member code's.
     */
    plantDifference(kind: (typeof DIFFERENCES)[number], named?: string): { endToEndId?: string } {
      if (kind === 'none') {
        for (const id of [...books.misreported.keys()]) books.misreported.delete(id);
        for (const [id, { gain }] of [...books.otherLines]) if (gain !== 0) books.otherLines.delete(id);
        return {};
      }
      const transfer = [...books.transfers.values()]
        .filter(({ status, endToEndId }) => status === 'settled' && endToEndId === (named ?? endToEndId))
        .sort((one, other) => one.at - other.at)
        .at(-1);
      if (kind === 'extra') {
        const endToEndId = newEndToEndId(holderOf('cheikh').participant, clock.now());
        const holder = transfer?.iban ?? ownInstitution('SN').code;
        const at = clock.now().getTime();
        books.otherLines.set(endToEndId, { endToEndId, holder, at, amount: PLANTED_FRANCS, gain: PLANTED_FRANCS });
        return { endToEndId };
      }
      if (!transfer) throw new Error('Only a settled transfer can be misreported.');
      books.misreported.set(transfer.endToEndId, kind === 'omitted' ? 0 : transfer.amount + PLANTED_FRANCS);
      return { endToEndId: transfer.endToEndId };
    },
  };
}
