import { DAY } from '@kinkeli/core';
import type { Books, Platform } from './books';
import type { WireMessage } from './courier';
import { ownInstitution } from './directory';
import { newMessageId } from './messages';

const BANK = ownInstitution('SN').code;

/** The bank's transfers that settled in the last 24 hours, and where they leave it. */
function lastDay(books: Books, now: Date) {
  const start = new Date(now.getTime() - DAY);
  const settled = [...books.transfers.values()].filter(
    ({ status, at }) => status === 'settled' && at >= start.getTime(),
  );
  const net = settled.reduce((sum, { direction, amount }) => sum + (direction === 'in' ? amount : -amount), 0);
  return {
    settled,
    total: String(Math.abs(net)),
    side: net < 0 ? 'DBIT' : 'CRDT',
    period: { dateDebutCompense: start.toISOString(), dateFinCompense: now.toISOString() },
  };
}

type Notice = (occasion: { books: Books; now: Date; text?: string }) => WireMessage;

const event =
  (path: string, evenement: string, usualText: string): Notice =>
  ({ now, text = usualText }) => ({
    path: `/notifications/${path}`,
    body: { evenement, evenementDescription: text, evenementDate: now.toISOString() },
  });

/** What the network tells a bank's operator. The fields of a guarantee warning and of an invoice are made up. */
export const NOTICES = {
  ping: event('test-connectivite', 'PING', 'Test de connectivité'),
  info: event('info-warn', 'INFO', 'La journée de compensation est ouverte'),
  warning: event('info-warn', 'WARN', 'Votre certificat expire dans 15 jours'),
  maintenance: event('info-warn', 'MAIN', 'Maintenance dimanche de 02:00 à 03:00 UTC'),
  guarantee: ({ now }) => ({
    path: '/notifications/garantie',
    body: { participant: BANK, montantGarantie: '500000000', montantRestant: '42000000', date: now.toISOString() },
  }),
  balance({ books, now }) {
    const { total, side, period } = lastDay(books, now);
    return {
      path: '/reglements/soldes',
      body: { soldes: [{ participant: BANK, ...period, montant: total, operationType: side }] },
    };
  },
  report({ books, now }) {
    const { settled, total, side, period } = lastDay(books, now);
    return {
      path: '/rapports/telechargements/reponses',
      body: {
        identifiantReleve: `RECO${BANK}${now.toISOString().replace(/\D/g, '').slice(0, 14)}`,
        pageCourante: '1',
        dernierePage: 'true',
        ...period,
        nbreTotalTransaction: String(settled.length),
        montantTotalCompensation: total,
        indicateurSolde: side,
        transactions: settled.map(({ endToEndId, amount }) => ({ endToEndId, montant: String(amount) })),
      },
    };
  },
  invoice: ({ now }) => ({
    path: '/reglements/factures',
    body: { participant: BANK, periode: now.toISOString().slice(0, 7), montant: '185000' },
  }),
} satisfies Record<string, Notice>;

export type NoticeKind = keyof typeof NOTICES;

export const createNotices =
  ({ books, clock, post }: Platform) =>
  async (kind: NoticeKind, text?: string) => {
    const { path, body } = NOTICES[kind]({ books, now: clock.now(), text });
    await post(path, { msgId: newMessageId(), ...body });
    return { path };
  };
