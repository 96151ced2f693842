import { monthsBetween } from './months';

test('months run to their last day, and the present one to today', () => {
  expect(monthsBetween('2027-12-31', '2028-03-01')).toEqual([
    { from: '2028-03-01', to: '2028-03-01' },
    { from: '2028-02-01', to: '2028-02-29' },
    { from: '2028-01-01', to: '2028-01-31' },
    { from: '2027-12-01', to: '2027-12-31' },
  ]);
  expect(monthsBetween('2028-03-01', '2028-03-09')).toEqual([{ from: '2028-03-01', to: '2028-03-09' }]);
});
