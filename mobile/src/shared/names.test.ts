import { briefIdentifier, shortIdentifier } from './names';

test.each([
  ['+2250705223344', '+225 07 05 22 33 44', '07 05 22 33 44'],
  ['TG53TG0090604310346500400070', 'TG53 •••• 0070', '•••• 0070'],
  ['5b2e8f10-77c4-4d9a-9e35-0a1b2c3d4e5f', '5b2e •••• 4e5f', '•••• 4e5f'],
  ['fanta.sy2@mail.example', 'fanta.sy2@mail.example', 'fanta.sy2@…'],
  ['boutique.de.fanta.2', 'boutique.de.fanta.2', 'boutiqu…fanta.2'],
])('%s is shown as %s, and under an avatar as %s', (value, ...shown) => {
  expect([shortIdentifier(value), briefIdentifier(value)]).toEqual(shown);
});
