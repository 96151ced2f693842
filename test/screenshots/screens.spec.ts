import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import axe from 'axe-core';
import { expect, test } from '../e2e/support/fixtures';
import { visitEveryScreen } from '../e2e/support/tour';
import { visitAccessTroubles } from './access';
import { visitAccountStatuses } from './accounts';
import { visitAliasOffer, visitAliases } from './aliases';
import { visitBills } from './bills';
import { visitPayees } from './payees';
import { visitCounter } from './counter';
import { visitStatements } from './statements';
import { visitLateOutcomes } from './outcomes';
import { visitSchedulesAndRequests } from './schedules-and-requests';
import { visitMoneyBack } from './returns';
import { visitEmptyStates, visitTroubles } from './states';

const FOLDER = join(import.meta.dirname, '../../screenshots');

const usual = { customer: 'awa', payee: 'kouassi', amount: 15_000, reason: 'Tissu pour la fête' };
const longest = {
  customer: 'maria',
  payee: 'domingos',
  amount: 2_000_000,
  reason: 'Transporte de castanha de caju até ao porto',
};
const PROFILES = {
  'fr-light': { cast: usual, options: { language: 'fr', colorScheme: 'light' } },
  'fr-dark': { cast: usual, options: { language: 'fr', colorScheme: 'dark' } },
  'pt-small': { cast: longest, options: { language: 'pt', viewport: { width: 320, height: 568 } } },
};

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html.slice(0, 120)}`));
}

for (const [profile, { cast, options }] of Object.entries(PROFILES)) {
  const tourOf = (phone) => ({
    ...cast,
    phone,
    async stop(name, key) {
      await phone.sees(phone.t(key));
      // Sheets, toasts and the carousel move by script, which the screenshot does not wait for.
      await phone.page.waitForTimeout(400);
      await phone.page.screenshot({ path: join(FOLDER, profile, `${name}.png`) });
      expect.soft(await seriousViolations(phone.page), name).toEqual([]);
    },
  });
  const screen = { ...options, deviceScaleFactor: 2 };
  const { customer } = cast;

  test(`${profile}: every screen`, async ({ newPhone }) => {
    const phone = await newPhone({
      ...screen,
      customer,
      permissions: ['camera'],
      switches: { biometrics: 'fingerprint' },
    });
    const { t } = phone;
    await phone.tap(t('biometrics.later'));
    await visitEveryScreen(tourOf(phone));

    await phone.open(/−/);
    const [receipt] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap(t('receipt.share'))]);
    await receipt.setViewportSize({ width: 612, height: 792 });
    await receipt.screenshot({ path: join(FOLDER, profile, 'shared-receipt.png') });
    await receipt.close();
    await phone.back();
    await phone.tap(t('home.actions.myQr'));
    await phone.open(t('myQr.fixedAmount'));
    await phone.field(t('facts.amount')).fill(String(cast.amount));
    await phone.tap(t('myQr.setAmount'));
    writeFileSync(
      join(FOLDER, profile, 'shared-qr-card.png'),
      await phone.fileFrom(() => phone.tap(t('common.share'))),
    );
  });

  test(`${profile}: empty and failed lists`, async ({ newPhone }) => visitEmptyStates(tourOf(await newPhone(screen))));

  test(`${profile}: bills and cash back`, async ({ newPhone }) =>
    visitBills(tourOf(await newPhone({ ...screen, customer, clock: true }))));

  test(`${profile}: wallets, own accounts and paying again`, async ({ newPhone }) =>
    visitPayees(tourOf(await newPhone({ ...screen, customer: 'awa' }))));

  test(`${profile}: at the counter`, async ({ newPhone }) =>
    visitCounter(tourOf(await newPhone({ ...screen, customer, clock: true, permissions: ['camera'] }))));

  test(`${profile}: schedules and requests in trouble`, async ({ newPhone }) =>
    visitSchedulesAndRequests(
      tourOf(await newPhone({ ...screen, customer, clock: true, permissions: ['clipboard-read', 'clipboard-write'] })),
      join(FOLDER, profile, 'share-page.png'),
    ));

  test(`${profile}: statements`, async ({ newPhone }) =>
    visitStatements(
      tourOf(await newPhone({ ...screen, customer: 'moussa' })),
      join(FOLDER, profile, 'shared-statement.pdf'),
    ));

  test(`${profile}: getting back in`, async ({ newPhone }) =>
    visitAccessTroubles(tourOf(await newPhone({ ...screen, customer, switches: { biometrics: 'fingerprint' } }))));

  test(`${profile}: postings and account statuses`, async ({ newPhone }) =>
    visitAccountStatuses(tourOf(await newPhone({ ...screen, customer, clock: true }))));

  test(`${profile}: account details and claims`, async ({ newPhone }) => {
    await visitAliases(tourOf(await newPhone({ ...screen, customer, clock: true })));
    await visitAliasOffer(tourOf(await newPhone(screen)));
  });

  test(`${profile}: late outcomes and corrections`, async ({ newPhone }) =>
    visitLateOutcomes(tourOf(await newPhone({ ...screen, customer, clock: true }))));

  test(`${profile}: recalls and returns`, async ({ newPhone }) =>
    visitMoneyBack(tourOf(await newPhone({ ...screen, customer, clock: true }))));

  test(`${profile}: errors and offline`, async ({ newPhone }) =>
    visitTroubles(tourOf(await newPhone({ ...screen, customer, clock: true }))));
}
