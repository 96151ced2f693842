import { formatIban } from '@kinkeli/core';
import type { Account, Bank, Output, Statement, StatementLine, User } from '@kinkeli/core/api';
import type { TFunction } from 'i18next';
import { balanceDigits, formatBalance } from '../../shared/money';
import { palettes } from '../../shared/theme';
import { kindOf } from './kinds';
import { pageHtml, tag, type Wording } from './page';

interface Facts {
  statement: Output<'getStatement'>;
  user: User;
  bank: Bank;
  account: Account;
}

const { primary, muted, border } = palettes.light;
const STYLE = `
  @page { margin: 14mm 0; @bottom-center { content: counter(page) " / " counter(pages); font: 10px sans-serif } }
  body { font-size: 11px; line-height: 1.35; max-width: 186mm; margin: 0 auto; padding: 0 12mm }
  h1 { font-size: 20px; margin: 20px 0 0 }
  h2 { font-size: 13px; margin: 16px 0 0 }
  p, dd { margin: 0 }
  dl { display: flex; justify-content: space-between; margin: 20px 0; padding: 12px; border: 1px solid ${border}; border-radius: 8px }
  dd { font-size: 13px; font-weight: 700 }
  dt, small { display: block; color: ${muted} }
  small { font-size: 10px }
  tr { break-inside: avoid }
  th, td { padding: 5px 0 5px 14px; border-bottom: 1px solid ${border}; text-align: right; vertical-align: top; white-space: nowrap }
  th { color: ${primary}; border-color: ${primary} }
  tr > :first-child { padding-left: 0; text-align: left }
  tr > :nth-child(2) { width: 100%; text-align: left; white-space: normal; word-break: break-word }`;

/** The figures that lead from the opening balance to the closing one. */
export function statementTotals(
  { openingBalance, lines, closingBalance }: Statement,
  t: TFunction,
  writeBalance = formatBalance,
): [string, string][] {
  const sum = (part: (line: StatementLine) => number) =>
    formatBalance(lines.reduce((all, line) => all + part(line), 0));
  return [
    [t('statement.opening'), writeBalance(openingBalance)],
    [t('history.directions.in'), sum(({ amount }) => Math.max(amount, 0))],
    [t('history.directions.out'), sum(({ amount }) => Math.max(-amount, 0))],
    [t('statement.fees'), sum(({ fee }) => fee)],
    [t('statement.closing'), writeBalance(closingBalance)],
  ];
}

const dayFirst = (day: string) => day.split('-').reverse().join('/');
const figure = (francs: number) => tag('td', francs === 0 ? '' : balanceDigits(francs));

function row(day: string, about: string, { amount = 0, fee = 0 }, balance: number): string {
  const figures = [Math.max(-amount, 0), Math.max(amount, 0), fee].map(figure).join('');
  return `<tr>${tag('td', dayFirst(day))}<td>${about}</td>${figures}${tag('td', balanceDigits(balance))}</tr>`;
}

function lineRow(line: StatementLine, { t, dates }: Wording): string {
  const { bookedAt, kind, label, reason, reference, balanceAfter } = line;
  if (kind === 'opening') return row(dates.dayOf(bookedAt), tag('p', t('statement.broughtIn')), line, balanceAfter);
  const operation = `${t(`transfer.kinds.${kindOf({ kind })}.name`)} · ${reference}`;
  const about = tag('p', label ?? '') + tag('small', reason ?? '') + tag('small', operation);
  return row(dates.dayOf(bookedAt), about, line, balanceAfter);
}

export function statementHtml({ statement, user, bank, account }: Facts, wording: Wording): string {
  const { t, dates } = wording;
  const { from, to, openingBalance, lines, closingBalance, issuedAt } = statement;
  const title = t('statement.title');
  const headings = [
    t('facts.date'),
    t('facts.operation'),
    t('statement.debit'),
    t('statement.credit'),
    t('facts.fee'),
    t('statement.balance'),
  ];
  const body = [
    tag('h1', title),
    tag('p', t('statement.period', { from: dates.long(from), to: dates.long(to) })),
    tag('h2', user.name),
    tag('p', `${t(`account.types.${account.type}`)} · IBAN ${formatIban(account.iban)}`),
    '<dl>',
    ...statementTotals(statement, t).map(([label, amount]) => `<div>${tag('dt', label)}${tag('dd', amount)}</div>`),
    `</dl><table><thead><tr>${headings.map((heading) => tag('th', heading)).join('')}</tr></thead>`,
    row(from, tag('b', t('statement.opening')), {}, openingBalance),
    ...lines.map((line) => lineRow(line, wording)),
    row(to, tag('b', t('statement.closing')), {}, closingBalance),
    '</table><br>',
    lines.length === 0 ? tag('p', t('statement.empty')) : '',
    tag('p', `${t('statement.issued', { when: dates.exact(issuedAt) })} ${t('statement.settledOnly')}`),
  ];
  return pageHtml({ bank, title, style: STYLE, body }, wording);
}
