import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planBatches } from './batches';

const CUSTOMERS = [...'abcdefghijklmnop'];
const shuffled = fc.shuffledSubarray([...CUSTOMERS, 'new 1', 'new 2'], { minLength: CUSTOMERS.length });

test('after every batch each contact has one owner, and in the end the right one', () => {
  fc.assert(
    fc.property(fc.record({ phone: shuffled, email: shuffled }), fc.integer({ min: 1, max: 20 }), (wanted, size) => {
      const handovers = Object.entries(wanted).flatMap(([contact, givers]) =>
        CUSTOMERS.map((to, index) => ({ contact, from: givers[index], to })).filter(
          ({ from, to }) => from !== to && CUSTOMERS.includes(from),
        ),
      );
      for (const [contact, values] of Object.entries(wanted)) {
        const held = [...CUSTOMERS];
        for (const { customers, withheld } of planBatches(CUSTOMERS, handovers, size)) {
          expect(customers.length).toBeLessThanOrEqual(size);
          for (const customer of customers) {
            const index = CUSTOMERS.indexOf(customer);
            held[index] = withheld.get(customer)?.includes(contact) ? `none ${customer}` : values[index];
          }
          expect(new Set(held).size).toBe(CUSTOMERS.length);
        }
        expect(held).toEqual(values.slice(0, CUSTOMERS.length));
      }
    }),
  );
});

test('two who swap are written together, however far apart they stand', () => {
  const swap = ['cp', 'pc'].map(([from, to]) => ({ contact: 'phone', from, to }));
  const batches = [...planBatches(CUSTOMERS, swap, 3)];
  expect(batches.slice(0, 2).map(({ customers }) => customers.join(''))).toEqual(['ab', 'pcd']);
});

test('nobody goes without a phone in a long chain, and one customer in a long ring', () => {
  const customers = Array.from({ length: 20_000 }, (_, index) => String(index));
  const ring = customers.map((to, index) => ({
    contact: 'phone',
    from: customers[(index + 1) % customers.length],
    to,
  }));
  const without = (handovers) => [...planBatches(customers, handovers, 250)].flatMap(({ withheld }) => [...withheld]);
  expect([without(ring.slice(0, -1)).length, without(ring).length]).toEqual([0, 1]);
});
