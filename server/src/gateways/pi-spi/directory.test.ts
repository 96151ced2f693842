import { expect, test } from 'vitest';
import { customer, onWire } from '../../../test/wire';

test('an alias with no phone number asks for a payment address', () => {
  const create = (phone) => onWire({ type: 'createAlias', id: 'a', holder: customer, phone }).body;
  expect(create(null)).toMatchObject({ typeAlias: 'SHID', numeroPasseport: 'A01234567' });
  expect(create(null)).not.toHaveProperty('valeurAlias');
  expect(create('+221780000009')).toMatchObject({ typeAlias: 'MBNO', valeurAlias: '+221780000009' });
});
