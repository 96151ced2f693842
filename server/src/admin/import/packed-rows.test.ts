import { expect, test } from 'vitest';
import { PackedRows } from './packed-rows';

test('rows come back as they went in, across pages', () => {
  const rows = Array.from({ length: 6000 }, (_, row) => ({ row, name: 'Bâ ɓ\n'.repeat(row % 97), email: null }));
  const packed = new PackedRows();
  for (const row of rows) packed.push(row);
  expect(packed.slice(0, 7000)).toEqual(rows);
});
