import { z } from 'zod';
import type { Inbound, InboundMessage, Outbound } from '../network';
import type { Written } from './codec';
import { memberCode, optional, text } from './fields';

function answerClaim({ id, answer, at }: Outbound<'answerClaim'>): Written {
  const body = { identifiantRevendication: id, dateAction: at.toISOString() };
  if (answer === 'kept') return { path: '/revendications/rejet', body };
  const auteurAction = answer === 'conceded' ? 'CLIENT' : 'PARTICIPANT';
  return { path: '/revendications/acceptation', body: { ...body, auteurAction } };
}

export const claimWriters = {
  answerClaim,
  claimAlias: ({ alias }: Outbound<'claimAlias'>): Written => ({ path: '/revendications/creation', body: { alias } }),
  readClaim: ({ id }: Outbound<'readClaim'>): Written => ({
    path: '/revendications/recuperation',
    body: { identifiantRevendication: id },
  }),
};

/** The directory's own examples spell the first in both ways. */
const STATUSES = new Map<string | undefined, Inbound<'claimReported'>['status']>([
  ['INITIEE', 'open'],
  ['INITIE', 'open'],
  ['ACCEPTEE', 'conceded'],
  ['REJETEE', 'kept'],
]);

/** A claim's id starts with its number too. */
const NUMBER = /^\+\d+/;
const NOTICE = /^REVENDICATION-(.+)-(\w+)$/;

const claim = z.object({
  identifiantRevendication: optional(text),
  alias: optional(text),
  statut: optional(text),
  detenteur: optional(memberCode),
  dateCreation: optional(z.iso.datetime({ offset: true }).transform((written) => Date.parse(written))),
});

type Meaning = Pick<Inbound<'notice'>, 'outcomes' | 'routine'>;
type Refusal = (named: { id?: string; alias?: string }) => InboundMessage[];

/** A status is applied and needs nobody. Anything else is also left for the operator. */
const meaningOf =
  (refusal?: Refusal) =>
  (body: object): Meaning => {
    const { identifiantRevendication: id, statut, detenteur, dateCreation, ...rest } = claim.parse(body);
    const alias = NUMBER.exec(rest.alias ?? id ?? '')?.[0];
    const status = STATUSES.get(statut?.toUpperCase());
    if (!id || !alias || !status) return { outcomes: statut === 'ECHEC' ? refusal?.({ id, alias }) : undefined };
    return {
      routine: true,
      outcomes: [{ type: 'claimReported', id, alias, status, heldBy: detenteur, openedAt: dateCreation }],
    };
  };

export const claimCreation = meaningOf(({ alias }) => (alias ? [{ type: 'claimRefused', alias }] : []));
export const claimReading = meaningOf(({ id }) => (id ? [{ type: 'claimUnknown', id }] : []));
export const claimDecision = meaningOf();

export function claimInNotice(description: string, date: unknown): Meaning {
  const [, identifiantRevendication, statut] = NOTICE.exec(description) ?? [];
  return claimDecision({ identifiantRevendication, statut, dateCreation: date });
}
