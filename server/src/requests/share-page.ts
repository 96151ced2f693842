import { countryOf, encodeQr, formatXof, LANGUAGES, utcOffset, type Language } from '@kinkeli/core';
import { values } from '@kinkeli/core/api';
import { eq } from 'drizzle-orm';
import escape from 'escape-html';
import type { RequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { createHash } from 'node:crypto';
import { toBuffer as drawPng, toString as drawQr } from 'qrcode';
import { holderOf, type Holder } from '../accounts/holders';
import type { Context } from '../context';
import { requests, type RequestRow } from '../store/tables/requests';
import { expireIfLapsed } from './expiry';
import { WORDING } from './share-wording';

const STYLE = `
  body { margin: 0; background: #f8f9fa; color: #0a0f1e; font: 16px/1.45 system-ui, sans-serif; text-align: center }
  header { padding: 20px; background: #1e5fa8; color: #fff; font-size: 20px; font-weight: 700; border-radius: 0 0 24px 24px }
  main { box-sizing: border-box; width: min(400px, 100% - 32px); margin: 20px auto; padding: 12px 24px; overflow-wrap: anywhere;
    background: #fff; border: 1px solid #e0e0e0; border-radius: 20px }
  h1 { margin: 12px 0; font-size: 17px; font-weight: 400 }
  strong { display: block; color: #1e5fa8; font-size: min(30px, 8vw) }
  svg { display: block; width: 100%; max-width: 280px; margin: auto }
  small { color: #5b6678; font-size: 14px }
  code { display: block; margin: 8px 0 12px; padding: 8px; background: #f8f9fa; border-radius: 12px; font-size: 14px;
    -webkit-user-select: all; user-select: all }
  a, button { display: block; box-sizing: border-box; width: 100%; margin: 8px 0; padding: 11px; background: #fff; color: #1e5fa8;
    font: inherit; font-weight: 600; text-decoration: none; border: 1px solid #e0e0e0; border-radius: 16px }
  a:active, button:active { opacity: 0.6 }
  [hidden] { display: none }`;

/** Where a browser runs no script or has no clipboard, the button stays hidden, and one tap selects the address. */
const SCRIPT = `
  var button = document.querySelector('button'), address = document.querySelector('code');
  button.hidden = !navigator.clipboard;
  button.onclick = function () {
    navigator.clipboard.writeText(address.textContent).then(
      function () { button.textContent = button.dataset.done },
      function () { getSelection().selectAllChildren(address) });
  };`;

const allowOnlyThatScript = contentSecurityPolicy({
  directives: { scriptSrc: [`'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`] },
});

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

type Words = (typeof WORDING)[Language];

interface Payable {
  address: string;
  code: string;
}

/** How the request can be paid now or, as the key of its words, why it cannot. */
function wayToPay({ amount, beingPaid, possiblePayments }: RequestRow, { account }: Holder): Payable | keyof Words {
  const { paymentAddress: address, iban } = account;
  if (beingPaid) return 'beingPaid';
  if (possiblePayments) return 'maybePaid';
  return address ? { address, code: encodeQr({ address, country: countryOf(iban), amount }) } : 'preparing';
}

const offerCode = async ({ address, code }: Payable, words: Words): Promise<string> =>
  `${await drawQr(code, { type: 'svg' })}<p>${words.scan}</p>
    <small>${words.onePhone}</small><code>${escape(address)}</code>
    <a href="?picture">${words.save}</a>
    <button type="button" hidden aria-live="polite" data-done="${words.copied}">${words.copy}</button>
    <script>${SCRIPT}</script>`;

async function describe(request: RequestRow, holder: Holder, words: Words): Promise<string> {
  const { amount, reason, expiresAt } = request;
  const localExpiry = new Date(expiresAt.getTime() + utcOffset(holder.user.country));
  const expiry = localExpiry.toLocaleString(words.locale, { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' });
  const way = wayToPay(request, holder);
  return `<h1><b><bdi>${escape(shortName(holder.user.name))}</bdi></b> ${words.asks} <strong>${formatXof(amount)}</strong></h1>
    ${reason ? `<p dir="auto">${escape(reason)}</p>` : ''}
    ${typeof way === 'string' ? `<p>${words[way]}</p>` : await offerCode(way, words)}
    <p><small>${words.until} ${expiry}</small></p>`;
}

/**
 * A request's read-only page, in the reader's language, or with `?picture` its code as a file. It asks for nothing,
 * and ends with the request.
 */
export const serveSharePage = (context: Context): RequestHandler[] => [
  allowOnlyThatScript,
  async (request, response) => {
    const language = values.language.catch('fr').parse(request.acceptsLanguages(...LANGUAGES));
    const words = WORDING[language];
    const token = values.token.catch('').parse(request.params.token);
    const [found] = await context.db.select().from(requests).where(eq(requests.shareToken, token));
    const shared = found && (await expireIfLapsed(context, found));
    if (shared?.status !== 'pending' || !shared.toAccountId)
      return void response.status(404).send(page(language, `<h1>${words.ended}</h1><p>${words.doNotPay}</p>`));

    const holder = await holderOf(context.db, shared.toAccountId);
    const way = wayToPay(shared, holder);
    if ('picture' in request.query && typeof way !== 'string')
      response.attachment('kinkeli-qr.png').send(await drawPng(way.code, { scale: 12 }));
    else response.send(page(language, await describe(shared, holder, words)));
  },
];
