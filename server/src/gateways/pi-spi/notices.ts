import { z } from 'zod';
import type { NoticeKind } from '../messages/notices';
import type { Inbound } from '../network';
import { claimCreation, claimDecision, claimInNotice, claimReading } from './claims';
import { NO_EFFECT, reader, type Reader } from './codec';
import { optional, text } from './fields';
import { readBalances, readReportPage, REPORT_ID } from './reports';

/** The network writes numbers and booleans with or without quotes. */
const scalar = optional(z.union([text, z.number().transform(String), z.boolean().transform(String)]));

const SUMMARY_LENGTH = 300;

/** Under the network's own field names, which are those that an operator quotes to the central bank. */
function summarise(body: Record<string, unknown>, fields: string[]): string {
  const given = fields.flatMap((field) => {
    const value = scalar.parse(body[field]);
    return value ? [`${field} ${value}`] : [];
  });
  return given.join(', ');
}

type Coverage = (
  body: Record<string, unknown>,
) => Pick<Inbound<'notice'>, 'memberCode' | 'period' | 'outcomes' | 'routine'>;

const noticeOf = (kind: NoticeKind, referenceField: string, fields: string[], coverage?: Coverage): Reader =>
  reader({}, (body) => ({
    type: 'notice',
    kind,
    reference: scalar.parse(body[referenceField]),
    summary: summarise(body, fields),
    ...coverage?.(body),
  }));

const event = reader({ evenement: scalar, evenementDescription: scalar, msgId: scalar }, (body) => {
  const { evenement: name, evenementDescription: description } = body;
  if (name === 'PING') return NO_EFFECT;
  const kind = description?.startsWith('REVENDICATION-') ? 'claim' : name === 'WARN' ? 'warning' : 'information';
  const id = kind === 'information' && REPORT_ID.exec(description ?? '')?.[0];
  return {
    type: 'notice',
    kind,
    reference: body.msgId,
    summary: [name, description].filter(Boolean).join(': '),
    outcomes: id ? [{ type: 'reportReady', id }] : undefined,
    ...(kind === 'claim' && claimInNotice(description ?? '', body.evenementDate)),
  };
});

const ping = reader({ evenement: scalar }, (body) => (body.evenement ? event(body) : NO_EFFECT));

const listOf = (kind: NoticeKind, listField: string, fields: string[], coverage?: Coverage): Reader =>
  reader({ msgId: scalar }, (body) => {
    const items = z.array(z.looseObject({})).catch([body]).parse(body[listField]);
    const summary = items.map((item) => summarise(item, fields)).join('; ');
    return {
      type: 'notice',
      kind,
      reference: body.msgId,
      summary: summary.slice(0, SUMMARY_LENGTH),
      ...coverage?.(body),
    };
  });

const reportCoverage: Coverage = (body) => {
  const { memberCode, period } = readReportPage({ ...body, transactions: [] });
  return { memberCode, period };
};

const balanceCoverage: Coverage = (body) => {
  const bounds = readBalances(body).flatMap((balance) => (balance ? [balance.period.from, balance.period.to] : []));
  return bounds.length > 0 ? { period: { from: Math.min(...bounds), to: Math.max(...bounds) } } : {};
};

const guarantee = noticeOf('guarantee', 'msgId', [
  'typeOperationGarantie',
  'montantGarantie',
  'montantRestantGarantie',
  'montantGarantiePlafond',
]);
const report = noticeOf(
  'report',
  'identifiantReleve',
  ['pageCourante', 'dernierePage', 'nbreTotalTransaction', 'montantTotalCompensation', 'indicateurSolde'],
  reportCoverage,
);
const balances = listOf(
  'balance',
  'soldes',
  ['participant', 'montant', 'operationType', 'dateFinCompense'],
  balanceCoverage,
);
const invoices = listOf('invoice', 'listeGroupeFacture', ['groupeId', 'senderName']);
export const recallNotice = noticeOf('recall', 'endToEndId', ['statut', 'raison']);
const claim = (meaning: Coverage) =>
  noticeOf(
    'claim',
    'identifiantRevendication',
    ['alias', 'statut', 'detenteur', 'revendicateur', 'raisonRejet'],
    meaning,
  );

export const noticeReaders = {
  '/notifications/test-connectivite': ping,
  '/notifications/info-warn': event,
  '/notifications/accuse-reception': event,
  '/notifications/garantie': guarantee,
  '/notifications/garanties': guarantee,
  '/notifications/relation': guarantee,
  '/reglements/solde': balances,
  '/reglements/soldes': balances,
  '/reglements/facture': invoices,
  '/reglements/factures': invoices,
  '/rapports/factures/reponses': invoices,
  '/rapports/telechargements/reponse': report,
  '/rapports/telechargements/reponses': report,
  '/revendications/reponses': claim(claimCreation),
  '/revendications/recuperation/reponses': claim(claimReading),
  '/revendications/acceptation/reponses': claim(claimDecision),
  '/revendications/rejet/reponses': claim(claimDecision),
};
