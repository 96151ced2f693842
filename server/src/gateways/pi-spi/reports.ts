import { DAY, HOUR, SECOND } from '@kinkeli/core';
import { z } from 'zod';
import type { ClearingPeriod, NetworkBalance, ReportPage } from '../messages/reports';
import type { Outbound } from '../network';
import type { Written } from './codec';
import { memberCode, optional, text } from './fields';
import { newMessageId } from './identifiers';

export const REPORT_ID = /\bRECO([A-Z]{3}\d{3})\d{14}\b/;

function askForReport({ from, kind, since }: Outbound<'askForReport'>): Written {
  const [dateDebutPeriode, heureDebutPeriode] = since.toISOString().split('T');
  const typeRapport = kind === 'report' ? 'TRANS' : 'COMP';
  return {
    path: '/rapports/demandes',
    body: { msgId: newMessageId(from), typeRapport, dateDebutPeriode, heureDebutPeriode },
  };
}

const fetchReport = ({ id }: Outbound<'fetchReport'>): Written => ({ path: '/rapports/telechargements', body: { id } });

export const reportWriters = { askForReport, fetchReport };

// The network writes numbers and booleans with or without quotes.
const whole = z
  .union([text.regex(/^\d+(\.0+)?$/), z.number()])
  .transform(Number)
  .pipe(z.int().nonnegative());
const flag = z.union([z.boolean(), z.stringbool()]);

const dateAlone = z.iso.date().transform(Date.parse);
/** One that names no zone is in UTC, the central bank's own time. */
const instant = z.union([
  z.iso.datetime({ offset: true }).transform(Date.parse),
  z.iso.datetime({ local: true }).transform((written) => Date.parse(`${written}Z`)),
]);

/** A period that ends at 23:59:59 includes that second. */
function exclusive(end: number): number {
  const nextHour = Math.ceil(end / HOUR) * HOUR;
  return nextHour - end <= SECOND ? nextHour : end;
}

const PERIOD = {
  dateDebutCompense: optional(instant.or(dateAlone)),
  dateFinCompense: optional(instant.transform(exclusive).or(dateAlone.transform((start) => start + DAY))),
};

/** A date at either end of the calendar stands for none. */
const [EARLIEST, LATEST] = [Date.UTC(2000), Date.UTC(3000)];

const periodOf = ({
  dateDebutCompense: from,
  dateFinCompense: to,
}: z.output<z.ZodObject<typeof PERIOD>>): ClearingPeriod | undefined =>
  from && to && EARLIEST <= from && from < to && to <= LATEST ? { from, to } : undefined;

const side = optional(z.enum(['DBIT', 'CRDT']));

function netOf(amount: number | undefined, indicator: z.output<typeof side>): number | undefined {
  if (!amount) return amount;
  return indicator && (indicator === 'DBIT' ? -amount : amount);
}

const line = z
  .object({ endToEndId: text, montant: whole })
  .transform(({ endToEndId, montant }) => ({ endToEndId, amount: montant }));

const page = z.object({
  identifiantReleve: optional(text),
  codeMembreParticipant: optional(memberCode),
  pageCourante: optional(whole.refine(Boolean)),
  dernierePage: optional(flag),
  ...PERIOD,
  nbreTotalTransaction: optional(whole),
  montantTotalCompensation: optional(whole),
  indicateurSolde: side,
  transactions: z.array(optional(line)).catch([]),
});

export function readReportPage(body: object): ReportPage {
  const read = page.parse(body);
  return {
    memberCode: REPORT_ID.exec(read.identifiantReleve ?? '')?.[1] ?? read.codeMembreParticipant,
    number: read.pageCourante,
    last: read.dernierePage,
    period: periodOf(read),
    lineCount: read.nbreTotalTransaction,
    net: netOf(read.montantTotalCompensation, read.indicateurSolde),
    lines: read.transactions,
  };
}

const balance = z
  .object({ participant: memberCode, ...PERIOD, montant: whole, operationType: side })
  .transform((read) => {
    const [period, net] = [periodOf(read), netOf(read.montant, read.operationType)];
    return period && net !== undefined ? { memberCode: read.participant, period, net } : undefined;
  });

/** One that cannot be read is undefined. */
export const readBalances = (body: { soldes?: unknown }): (NetworkBalance | undefined)[] =>
  z.array(optional(balance)).parse(Array.isArray(body.soldes) ? body.soldes : [body]);
