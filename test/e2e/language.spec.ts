import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/tour';
import { WORDS } from './support/words';

const fixedParts = (language) =>
  Object.values(WORDS[language]).flatMap((text) => text.split(/{{\w+}}/).map((part) => part.trim()));
const PORTUGUESE = new Set(fixedParts('pt'));
const FOREIGN = [...fixedParts('en'), ...fixedParts('fr')].filter((part) => part.length > 2 && !PORTUGUESE.has(part));
const isForeign = (line) => FOREIGN.some((part) => (part.length > 12 ? line.includes(part) : line === part));

const linesOn = (page) =>
  page.evaluate(() => [
    ...[...document.querySelectorAll('[dir=auto]')].map((element) => element.textContent),
    ...[...document.querySelectorAll('[aria-label], [placeholder]')].flatMap(({ ariaLabel, placeholder }) => [
      ariaLabel ?? '',
      placeholder ?? '',
    ]),
  ]);

test('check 12: after a switch to Portuguese, every screen is in Portuguese', async ({ newPhone, world }) => {
  test.slow();
  const phone = await newPhone({ customer: 'awa', switches: { biometrics: 'fingerprint' } });
  await phone.tap('Not now');
  await phone.sees('Recent transactions');
  expect((await linesOn(phone.page)).filter(isForeign)).toContain('Recent transactions');
  await phone.tab('Settings');
  await phone.open('Language');
  await phone.choose('Português');
  phone.language = 'pt';
  await phone.tab('Início');
  await expect(phone.row('Oumou Traoré')).toContainText('Ontem às 08:32');

  async function stop(name, key) {
    await phone.sees(phone.t(key));
    expect((await linesOn(phone.page)).filter(isForeign), name).toEqual([]);
  }
  await visitEveryScreen({ phone, stop, customer: 'awa', payee: 'domingos', amount: 12_000, reason: 'Renda' });
  expect(world.inbox.messages().find(({ to }) => to === 'boutique@example.com').text).toMatch(/código/i);
});

test('a phone in a language that Kinkeli lacks gets French', async ({ newPhone }) => {
  const phone = await newPhone({ locale: 'de-DE' });
  await expect(phone.button('Recevoir un code')).toBeVisible();
});
