import { countryOf, encodeQr, formatXof, LANGUAGES, utcOffset, type Language } from '@kinkeli/core';
import { values } from '@kinkeli/core/api';
import { eq } from 'drizzle-orm';
import escape from 'escape-html';
import type { RequestHandler } from 'express';
import { toString as drawQr } from 'qrcode';
import { holderOf, type Holder } from '../accounts/holders';
import type { Context } from '../context';
import { requests, type RequestRow } from '../store/tables/requests';
import { expireIfLapsed } from './expiry';

const WORDING = {
  fr: {
    locale: 'fr',
    title: 'Demande de paiement',
    asks: 'vous demande',
    scan: "Scannez ce code avec l'application de votre banque ou de votre portefeuille.",
    preparing: 'Le code QR est en préparation. Revenez dans un instant.',
    beingPaid: 'Un paiement de cette demande est en cours.',
    until: "Valable jusqu'au",
    ended: "Cette demande n'est plus valable.",
  },
  en: {
    locale: 'en-GB',
    title: 'Payment request',
    asks: 'is asking you for',
    scan: "Scan this code with your bank's or wallet's app.",
    preparing: 'The QR code is being prepared. Come back in a moment.',
    beingPaid: 'A payment of this request is under way.',
    until: 'Valid until',
    ended: 'This request is no longer valid.',
  },
  pt: {
    locale: 'pt-PT',
    title: 'Pedido de pagamento',
    asks: 'pede-lhe',
    scan: 'Leia este código com a aplicação do seu banco ou da sua carteira.',
    preparing: 'O código QR está a ser preparado. Volte dentro de instantes.',
    beingPaid: 'Está em curso um pagamento deste pedido.',
    until: 'Válido até',
    ended: 'Este pedido já não é válido.',
  },
} satisfies Record<Language, Record<string, string>>;

const STYLE = `
  body { margin: 0; background: #f8f9fa; color: #0a0f1e; font: 16px/1.45 system-ui, sans-serif; text-align: center }
  header { padding: 20px; background: #1e5fa8; color: #fff; font-size: 20px; font-weight: 700; border-radius: 0 0 24px 24px }
  main { box-sizing: border-box; width: min(400px, 100% - 32px); margin: 20px auto; padding: 12px 24px; overflow-wrap: anywhere;
    background: #fff; border: 1px solid #e0e0e0; border-radius: 20px }
  h1 { margin: 12px 0; font-size: 17px; font-weight: 400 }
  strong { display: block; color: #1e5fa8; font-size: 30px }
  svg { display: block; width: 100%; max-width: 280px; margin: auto }
  small { color: #5b6678; font-size: 14px }`;

const page = (language: Language, content: string): string => `<!doctype html>
<html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex"><title>${WORDING[language].title} · Kinkeli</title><style>${STYLE}</style>
<header>Kinkeli</header><main>${content}</main></html>`;

/** `Awa D.`: whoever holds the link can read the page. */
function shortName(name: string): string {
  const [first = '', ...rest] = name.split(' ');
  const [initial] = rest.at(-1) ?? '';
  return initial ? `${first} ${initial}.` : first;
}

async function describe(
  { amount, reason, expiresAt, beingPaid }: RequestRow,
  { user, account }: Holder,
  language: Language,
): Promise<string> {
  const words = WORDING[language];
  const { paymentAddress: address, iban } = account;
  const localExpiry = new Date(expiresAt.getTime() + utcOffset(user.country));
  const expiry = localExpiry.toLocaleString(words.locale, { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' });
  const code =
    address && !beingPaid && (await drawQr(encodeQr({ address, country: countryOf(iban), amount }), { type: 'svg' }));
  return `<h1><b>${escape(shortName(user.name))}</b> ${words.asks} <strong>${formatXof(amount)}</strong></h1>
    ${reason ? `<p>${escape(reason)}</p>` : ''}
    ${code ? `${code}<p>${words.scan}</p>` : `<p>${beingPaid ? words.beingPaid : words.preparing}</p>`}
    <p><small>${words.until} ${expiry}</small></p>`;
}

/** A request's read-only page, in the reader's language. It asks for nothing, and ends with the request. */
export const serveSharePage =
  (context: Context): RequestHandler =>
  async (request, response) => {
    const language = values.language.catch('fr').parse(request.acceptsLanguages(...LANGUAGES));
    const token = values.token.catch('').parse(request.params.token);
    const [found] = await context.db.select().from(requests).where(eq(requests.shareToken, token));
    const shared = found && (await expireIfLapsed(context, found));
    if (shared?.status === 'pending' && shared.toAccountId) {
      response.send(page(language, await describe(shared, await holderOf(context.db, shared.toAccountId), language)));
    } else {
      response.status(404).send(page(language, `<h1>${WORDING[language].ended}</h1>`));
    }
  };
