import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBalances, readReportPage } from '../gateways/pi-spi/reports';
import { assembleReport } from './reports';

const ID = 'RECOSNB70020270112000000';

const page = (number, of, dateFinCompense = '2027-01-13T00:00:00Z') =>
  readReportPage({
    identifiantReleve: ID,
    pageCourante: String(number),
    dernierePage: String(number === of),
    dateDebutCompense: '2027-01-12T00:00:00Z',
    dateFinCompense,
    transactions: [{ endToEndId: 'E1', montant: number }],
  });

test('whichever pages come, in any order and however often, each counts once and the first one missing is named', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 12 }), (numbers) => {
      const report = assembleReport(
        ID,
        numbers.map((number) => page(number, 4)),
      );
      expect(report.lines.map(({ amount }) => amount)).toEqual([1, 2, 3, 4].filter((n) => numbers.includes(n)));
      expect(report.missingPage).toBe([1, 2, 3, 4].find((n) => !numbers.includes(n)) ?? null);
    }),
  );
});

test("a page fetched at noon does not stand in for one of the whole day's report", () => {
  expect(assembleReport(ID, [page(1, 1, '2027-01-12T12:00:00Z'), page(2, 2)]).missingPage).toBe(1);
});

test.each(['2027-01-12', '2027-01-12T23:59:59', '2027-01-12T23:59:59.999Z', '2027-01-13T01:00:00+01:00'])(
  'a period that ends at %s is the whole day',
  (dateFinCompense) => {
    const balance = {
      participant: 'SNB700',
      dateDebutCompense: '2027-01-12',
      dateFinCompense,
      montant: '70.00',
      operationType: 'DBIT',
    };
    expect(readBalances({ soldes: [balance, { ...balance, operationType: '?' }] })).toEqual([
      { memberCode: 'SNB700', period: { from: Date.parse('2027-01-12'), to: Date.parse('2027-01-13') }, net: -70 },
      undefined,
    ]);
  },
);
