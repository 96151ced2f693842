import { DAY } from '@kinkeli/core';
import type { Books, Platform } from './books';
import type { WireMessage } from './courier';
import { ownInstitution } from './directory';
import { newMessageId } from './messages';
import { balanceMessage, reportMessages } from './reports';

const BANK = ownInstitution('SN').code;

const lastDay = (now: Date) => ({ code: BANK, from: now.getTime() - DAY, to: now.getTime() + 1 });

type Notice = (occasion: { books: Books; now: Date; text?: string }) => WireMessage | WireMessage[];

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
  balance: ({ books, now }) => balanceMessage(books, lastDay(now)),
  report: ({ books, now }) => reportMessages(books, lastDay(now)),
  invoice: ({ now }) => ({
    path: '/reglements/factures',
    body: { participant: BANK, periode: now.toISOString().slice(0, 7), montant: '185000' },
  }),
} satisfies Record<string, Notice>;

export type NoticeKind = keyof typeof NOTICES;

export const createNotices =
  ({ books, clock, post }: Platform) =>
  async (kind: NoticeKind, text?: string) => {
    const messages = [NOTICES[kind]({ books, now: clock.now(), text })].flat();
    for (const { path, body } of messages) await post(path, { msgId: newMessageId(), ...body });
    return { path: messages[0]?.path };
  };
