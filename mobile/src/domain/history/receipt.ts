import { formatXof, maskIban } from '@kinkeli/core';
import type { Account, Bank, Transfer, User } from '@kinkeli/core/api';
import { formatFee } from '../../shared/money';
import { shortIdentifier } from '../../shared/names';
import { palettes } from '../../shared/theme';
import { returnedShare } from '../accounts/transfers';
import { pageHtml, tag, type Wording } from './page';

interface Facts {
  transfer: Transfer;
  user: User;
  bank: Bank;
  account: Account;
}

const { muted, border, success, warning } = palettes.light;
const STYLE = `
  body { max-width: 560px; margin: 48px auto; padding: 0 24px }
  h1 { font-size: 17px; color: ${success}; margin: 28px 0 0 }
  h2 { font-size: 38px; margin: 0 0 20px }
  h3 { display: inline-block; font-size: 20px; color: ${warning}; border: 2px solid; border-radius: 8px; padding: 4px 14px; margin: 0 0 20px }
  th, td { padding: 10px 0; border-top: 1px solid ${border}; vertical-align: top }
  th { text-align: left; font-weight: 400; color: ${muted}; padding-right: 24px; white-space: nowrap }
  td { text-align: right; font-weight: 600; overflow-wrap: anywhere; white-space: pre-line }`;

/** A receipt is passed on to others, so it holds no balance and no whole IBAN. */
export function receiptHtml({ transfer, user, bank, account }: Facts, wording: Wording): string {
  const { t, dates } = wording;
  const customer = [user.name, bank.name, maskIban(account.iban)];
  const counterparty = [transfer.counterpartyName, transfer.institution, shortIdentifier(transfer.counterpartyId)];
  const [payer, payee] = transfer.direction === 'out' ? [customer, counterparty] : [counterparty, customer];

  const share = returnedShare(transfer);
  const returns = (transfer.returns ?? []).flatMap(({ amount, settledAt }) =>
    settledAt ? `${formatXof(amount)}, ${dates.exact(settledAt)}` : [],
  );

  const rows: [string, string | null][] = [
    [t('facts.operation'), t(`transfer.kinds.${transfer.kind}.name`)],
    [t('facts.date'), dates.exact(transfer.settledAt ?? transfer.createdAt)],
    [t('facts.payer'), payer.join('\n')],
    [t('facts.payee'), payee.join('\n')],
    [t('facts.fee'), formatFee(t, transfer.fee)],
    [t('facts.total'), transfer.fee > 0 ? formatXof(transfer.amount + transfer.fee) : null],
    [t('facts.reason'), transfer.reason],
    [t('facts.reference'), transfer.reference],
    [t('returns.returned.status'), returns.join('\n')],
  ];

  const title = t('receipt.title');
  const body = [
    tag('h1', `✓ ${title}`),
    tag('h2', formatXof(transfer.amount)),
    share ? tag('h3', t(`returns.${share}.status`)) : '',
    '<table>',
    ...rows.map(([label, value]) => (value ? `<tr>${tag('th', label)}${tag('td', value)}</tr>` : '')),
    '</table>',
  ];
  return pageHtml({ bank, title, style: STYLE, body }, wording);
}
