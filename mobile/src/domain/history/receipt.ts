import { formatPhone, formatXof, maskIban } from '@kinkeli/core';
import type { Account, Bank, Transfer, User } from '@kinkeli/core/api';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import type { Dates } from '../../shared/i18n/dates';
import { formatFee } from '../../shared/money';
import { shortIdentifier } from '../../shared/names';
import { palettes } from '../../shared/theme';

interface Facts {
  transfer: Transfer;
  user: User;
  bank: Bank;
  account: Account;
}

interface Wording {
  t: TFunction;
  dates: Dates;
  language: string;
}

const { primary, text, muted, border, success } = palettes.light;
const STYLE = `
  body { font: 15px/1.5 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text}; max-width: 560px; margin: 48px auto; padding: 0 24px }
  header { color: ${primary}; font-size: 22px; font-weight: 800; border-bottom: 3px solid; padding-bottom: 12px }
  h1 { font-size: 17px; color: ${success}; margin: 28px 0 0 }
  h2 { font-size: 38px; margin: 0 0 20px }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 10px 0; border-top: 1px solid ${border}; vertical-align: top }
  th { text-align: left; font-weight: 400; color: ${muted}; padding-right: 24px; white-space: nowrap }
  td { text-align: right; font-weight: 600; overflow-wrap: anywhere; white-space: pre-line }
  footer { color: ${muted}; font-size: 13px; margin-top: 28px }`;

/** A receipt is passed on to others, so it holds no balance and no whole IBAN. */
export function receiptHtml({ transfer, user, bank, account }: Facts, { t, dates, language }: Wording): string {
  const customer = [user.name, bank.name, maskIban(account.iban)];
  const counterparty = [transfer.counterpartyName, transfer.institution, shortIdentifier(transfer.counterpartyId)];
  const [payer, payee] = transfer.direction === 'out' ? [customer, counterparty] : [counterparty, customer];

  const rows: [string, string | null][] = [
    [t('facts.operation'), t(`transfer.kinds.${transfer.kind}.name`)],
    [t('facts.date'), dates.exact(transfer.settledAt ?? transfer.createdAt)],
    [t('facts.payer'), payer.join('\n')],
    [t('facts.payee'), payee.join('\n')],
    [t('facts.fee'), formatFee(t, transfer.fee)],
    [t('facts.total'), transfer.fee > 0 ? formatXof(transfer.amount + transfer.fee) : null],
    [t('facts.reason'), transfer.reason],
    [t('facts.reference'), transfer.reference],
  ];
  const tag = (name: string, content: string) => `<${name}>${escapeHtml(content)}</${name}>`;

  return [
    `<!doctype html><html lang="${language}"><meta charset="utf-8">`,
    tag('title', t('receipt.title')),
    `<style>${STYLE}</style>`,
    tag('header', bank.name),
    tag('h1', `✓ ${t('receipt.title')}`),
    tag('h2', formatXof(transfer.amount)),
    '<table>',
    ...rows.map(([label, value]) => (value ? `<tr>${tag('th', label)}${tag('td', value)}</tr>` : '')),
    '</table>',
    tag('footer', t('receipt.footer', { phone: formatPhone(bank.supportPhone), email: bank.supportEmail })),
    '</html>',
  ].join('');
}
