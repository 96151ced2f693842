import { PAYEES } from '../../dev/network/directory';
import { expect, test } from './support/fixtures';

const SMALL = { width: 320, height: 568 };

test('a field that starts focused, on a page or in a sheet, stays in view when the keyboard takes room', async ({
  newPhone,
}) => {
  const phone = await newPhone({ customer: 'awa', viewport: SMALL });
  async function raiseKeyboard() {
    await expect(phone.field('Amount')).toBeFocused();
    await phone.page.setViewportSize({ ...SMALL, height: 280 });
    await expect(phone.field('Amount')).toBeInViewport({ ratio: 1 });
    await phone.page.setViewportSize(SMALL);
  }

  await phone.tap('My QR');
  await phone.open('Fixed amount');
  await raiseKeyboard();
  await phone.page.setViewportSize({ ...SMALL, height: 190 });
  await phone.field('Amount').fill('2000001');
  await expect(phone.text('above the limit per transfer')).toBeInViewport({ ratio: 1 });
  await expect(phone.field('Amount')).toBeInViewport({ ratio: 1 });
  await phone.page.setViewportSize(SMALL);
  await phone.tap('Close');
  await phone.back();
  await phone.lookUp(PAYEES.cheikh.phone);
  await raiseKeyboard();
});
