import { fold, parseAmount, type Parsed } from '@kinkeli/core';

const DEBIT_MARK = /[\u2010-\u2015\u2212-]|\b(?:d|db|dr|debit|debiteur)\b\.?/g;
const CREDIT_MARK = /\+|\b(?:c|cr|credit|crediteur)\b\.?/g;
const IN_BRACKETS = /^([^\d()]*)\(([^\d()]*\d[^()]*)\)([^\d()]*)$/;

/** A balance as banks write it. An overdrawn one is `-5 000`, `5 000-`, `(5 000)` or `5 000 DB`. */
export function parseBalance(text: string): Parsed<number> {
  const written = fold(text);
  const signs = IN_BRACKETS.test(written) ? [-1] : [];
  const [, before = '', digits = '', after = ''] =
    /^(\D*)(\d(?:.*\d)?)(\D*)$/.exec(written.replace(IN_BRACKETS, '$1 $2 $3')) ?? [];
  const found = (sign: number) => () => {
    signs.push(sign);
    return ' ';
  };
  const unmarked = (part: string) => part.replace(DEBIT_MARK, found(-1)).replace(CREDIT_MARK, found(1));

  const francs = parseAmount(unmarked(before) + digits + unmarked(after));
  // In "-5 000 DB" the second mark may repeat the first or cancel it.
  if (!digits || signs.length > 1) return { ok: false, error: 'AMOUNT_INVALID' };
  return francs.ok && signs[0] === -1 ? { ok: true, value: 0 - francs.value } : francs;
}
