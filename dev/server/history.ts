import type { PayeeKey } from '../network/directory';
import type { CustomerKey } from './customers';

type Deed =
  | { receives: PayeeKey; by: 'alias' | 'iban' | 'qr' }
  | { pays: PayeeKey; by: 'alias' | 'iban' | 'qr'; fate?: 'rejected' | 'returned' }
  | { paysCustomer: CustomerKey }
  | { asks: PayeeKey; answer?: 'pay' | 'decline' }
  | { askedBy: PayeeKey }
  | { schedules: PayeeKey; inDays: number };

/** Something that a test customer did or saw, on their first account unless `account` gives another's index. */
export type Episode = Deed & {
  who: CustomerKey;
  account?: number;
  daysAgo: number;
  time: string;
  amount: number;
  reason?: string;
};

type Row = [daysAgo: number, time: string, deed: Deed & { account?: number }, amount: number, reason?: string];

const storyOf = (who: CustomerKey, rows: Row[]): Episode[] =>
  rows.map(([daysAgo, time, deed, amount, reason]) => ({ ...deed, who, daysAgo, time, amount, reason }));

export const HISTORY_DAYS = 120;

/** The row again every so many days into the past, with an amount that wanders by up to two steps either way. */
const every = (days: number, [latest, time, deed, amount, reason]: Row, step = 0): Row[] =>
  Array.from({ length: Math.ceil((HISTORY_DAYS - latest) / days) }, (_, turn) => [
    latest + turn * days,
    time.slice(0, 3) + String((Number(time.slice(3)) + turn * 17) % 60).padStart(2, '0'),
    deed,
    amount + (((turn * 3 + 2) % 5) - 2) * step,
    reason,
  ]);

const awa: Row[] = [
  [34, '18:12', { receives: 'mariama', by: 'iban', account: 1 }, 150_000, 'Tontine du quartier'],
  [19, '09:41', { receives: 'kouassi', by: 'alias' }, 60_000, 'Traduction du catalogue'],
  [16, '12:05', { pays: 'cheikh', by: 'iban' }, 25_000, 'Cours de conduite'],
  [11, '17:26', { paysCustomer: 'moussa' }, 18_000, 'Robe en wax'],
  [8, '20:03', { receives: 'eloise', by: 'iban', account: 1 }, 40_000, 'Ma part du voyage'],
  [6, '10:48', { pays: 'adjoua', by: 'alias' }, 7500, 'Joyeux anniversaire !'],
  [3, '19:15', { pays: 'mariama', by: 'alias' }, 5000, 'Déjeuner'],
  [1, '08:32', { receives: 'oumou', by: 'qr' }, 12_500],
];

const moussa: Row[] = [
  ...every(9, [1, '11:20', { receives: 'mariama', by: 'qr' }, 14_000, 'Retouches'], 2500),
  ...every(11, [2, '15:45', { receives: 'adjoua', by: 'alias' }, 45_000, 'Grand boubou brodé'], 5000),
  ...every(17, [5, '10:10', { receives: 'kouassi', by: 'iban' }, 110_000, 'Chemises pour la boutique'], 12_500),
  ...every(23, [7, '16:30', { receives: 'eloise', by: 'qr' }, 27_500], 3000),
  ...every(14, [4, '09:05', { pays: 'oumou', by: 'iban' }, 72_000, 'Bazin riche'], 8000),
  ...every(7, [2, '18:40', { pays: 'mariama', by: 'alias' }, 7500, 'Repas de l’atelier'], 250),
  ...every(30, [18, '08:15', { pays: 'cheikh', by: 'alias' }, 90_000, 'Loyer de l’atelier']),
  ...every(38, [13, '13:25', { pays: 'pharmacy', by: 'qr' }, 6350], 825),
  [52, '14:02', { pays: 'salif', by: 'alias', fate: 'returned' }, 35_000, 'Faso dan fani, 5 pagnes'],
  [27, '09:52', { asks: 'kouassi', answer: 'pay' }, 65_000, 'Solde de la commande'],
  [21, '11:37', { asks: 'adjoua', answer: 'decline' }, 10_000, 'Frais d’envoi'],
  [9, '17:08', { pays: 'boubacar', by: 'iban', fate: 'rejected' }, 22_000, 'Cuir pour sandales'],
  [3, '08:44', { schedules: 'cheikh', inDays: 15 }, 90_000, 'Loyer de l’atelier'],
  [1, '16:18', { asks: 'eloise' }, 30_000, 'Acompte, tenue de mariage'],
  [1, '19:02', { askedBy: 'oumou' }, 48_000, 'Teinture de 12 coupons'],
];

const senami: Row[] = [
  [22, '10:24', { receives: 'akouvi', by: 'alias' }, 85_000, 'Paniers tressés'],
  [12, '15:10', { paysCustomer: 'moussa' }, 32_000, 'Ensemble brodé'],
  [4, '18:55', { pays: 'eloise', by: 'alias' }, 20_000, 'Scolarité de Fifamè'],
];

const maria: Row[] = [
  [25, '09:30', { receives: 'kouassi', by: 'iban' }, 4_800_000, 'Castanha de caju, lote 14'],
  [10, '11:12', { pays: 'domingos', by: 'iban' }, 2_000_000, 'Transporte de Bafatá para o porto de Bissau'],
  [2, '16:47', { receives: 'domingos', by: 'qr', account: 1 }, 15_000, 'Almoço'],
];

/** Oldest first. Nothing happens today, so each customer starts with the whole daily limit. */
export const HISTORY: Episode[] = [
  ...storyOf('awa', awa),
  ...storyOf('moussa', moussa),
  ...storyOf('senami', senami),
  ...storyOf('maria', maria),
].sort((one, other) => other.daysAgo - one.daysAgo || one.time.localeCompare(other.time));
