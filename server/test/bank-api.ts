import { deepStrictEqual, equal } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { BANK_CALLS, bankRefusal } from '../src/bank/contract';

/** One of the bank's other systems. Each answer is held against the contract, and has its HTTP status as `http`. */
export function coreSystem(urlOf: () => string, options = {}) {
  async function call(name, inPath?, input?) {
    const { method, path, output } = BANK_CALLS[name];
    const query = method === 'get' ? `?${new URLSearchParams(input)}` : '';
    const response = await fetch(urlOf() + path.replace(/:\w+/, () => encodeURIComponent(inPath)) + query, {
      method: method.toUpperCase(),
      headers: { 'Content-Type': 'application/json' },
      body: method === 'get' ? undefined : JSON.stringify(input),
      ...options,
    });
    const body = await response.json();
    deepStrictEqual(body, (response.ok ? output : bankRefusal).parse(body));
    return Object.defineProperty(body, 'http', { value: response.status });
  }
  return {
    call,
    post: (iban, amount, { id = randomUUID(), ...rest } = {}) =>
      call('putPosting', id, { iban, amount, label: amount > 0 ? 'Salaire' : 'Retrait', ...rest }),
    setStatus: (iban, status, reason?) => call('putAccountStatus', iban, { status, reason }),
    movements: (after?, limit = 1000) => call('listMovements', '', { ...(after && { after }), limit }),
  };
}

/** Keeps books from the movements alone. It throws at a line that is missed, repeated or out of order. */
export function movementReader(core) {
  const reader = {
    cursor: undefined,
    lines: [],
    /** By IBAN. */
    accounts: new Map(),
    async readPage(limit?) {
      const { items, cursor } = await core.movements(reader.cursor, limit);
      for (const line of items) {
        const { sequence, balance } = reader.accounts.get(line.iban) ?? { sequence: 0, balance: 0 };
        equal(line.sequence, sequence + 1);
        equal(line.balanceAfter, balance + line.amount);
        reader.accounts.set(line.iban, { sequence: sequence + 1, balance: balance + line.amount });
        reader.lines.push(line);
      }
      reader.cursor = cursor;
      return items;
    },
    /** Returns the lines that were new. */
    async catchUp(limit?) {
      const known = reader.lines.length;
      while ((await reader.readPage(limit)).length > 0);
      return reader.lines.slice(known);
    },
  };
  return reader;
}
