import { fold } from '@kinkeli/core';
import { parseBalance } from '../../accounts/records/balances';
import { FIELDS, type Field } from '../../accounts/records/columns';

const LABEL = /^\W*((sous|sub|grand)\W?)?(totals?|totaux|somme|sum|cumul)\b|\btotal\W*$/;
const COUNT = /^(\d[\d ]*)( (compte|client|ligne|account|customer|row)\(?s?\)?)?$/;
const DESCRIBING = FIELDS.filter((field) => field !== 'openingBalance' && field !== 'side');

/**
 * Whether a row only sums up the rows above it. A customer may be called Total, so the row must also hold nothing that
 * could describe one. Without a label, its balance must be the sum.
 */
export function isTotal(
  cell: (field: Field) => string,
  cells: string[],
  above: { rows: number; sum: number },
): boolean {
  function describesNobody(field: Field): boolean {
    const text = fold(cell(field));
    const [, count, unit] = COUNT.exec(text) ?? [];
    if (count) return Number(count.replaceAll(' ', '')) <= above.rows && (field !== 'customerNo' || Boolean(unit));
    return !/[\p{L}\d]/u.test(text) || (LABEL.test(text) && !text.includes('@'));
  }
  if (!DESCRIBING.every(describesNobody)) return false;
  const balance = parseBalance(cell('openingBalance'));
  return cells.some((text) => LABEL.test(fold(text))) || (balance.ok && balance.value === above.sum);
}
