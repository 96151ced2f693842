import { parsePhone } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { PAYEES, UNKNOWN } from '../network/directory';
import { CUSTOMERS } from '../server/customers';
import { ADDRESS_BOOK } from './addressBook';

test.each([
  ['awa', [{ value: CUSTOMERS.awa.phone }]],
  ['cheikh', [{ value: PAYEES.cheikh.phone }]],
  ['moussa', [{ error: 'PHONE_INVALID' }, { value: CUSTOMERS.moussa.phone }, { value: UNKNOWN.phone }]],
  ['senami', [{ error: 'PHONE_OLD_BENIN', suggestion: CUSTOMERS.senami.phone }]],
  ['abroad', [{ error: 'PHONE_OUTSIDE_ZONE' }]],
])('the contact %s shows the case that it is there for', (key, readings) => {
  expect(ADDRESS_BOOK[key].numbers.map((number) => parsePhone(number, 'SN'))).toMatchObject(readings);
});
