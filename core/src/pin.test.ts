import { expect, test } from 'vitest';
import { checkNewPin } from '.';

test.each([
  ['40817', 'PIN_FORMAT'],
  ['777777', 'PIN_REPEATED'],
  ['234567', 'PIN_RUN'],
  ['567890', 'PIN_RUN'],
  ['543210', 'PIN_RUN'],
  ['050388', 'PIN_BIRTH_DATE'],
  ['880305', 'PIN_BIRTH_DATE'],
  ['531988', 'PIN_BIRTH_DATE'],
  ['408172', null],
])('%s: %s', (pin, weakness) => {
  expect(checkNewPin(pin, '1988-03-05')).toBe(weakness);
});
