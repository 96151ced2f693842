import { addDays, localDay } from '@kinkeli/core';
import type { Tour } from '../e2e/support/tour';

/** The statement's states, and its PDF, which is written to `pdfPath`. It starts on Home. */
export async function visitStatements({ phone, stop }: Tour, pdfPath: string) {
  const { t, world, page } = phone;
  const today = localDay(world.now(), 'SN');
  await phone.tab(t('tabs.History'));
  await phone.tap(t('statement.title'));
  await stop('statement', 'statement.closing');
  await phone.open(t('statement.choosePeriod'));
  await stop('statement-months', 'statement.otherDates');
  await phone.choose(t('statement.otherDates'));
  await phone.pickDate(t('history.from'), today);
  await stop('statement-empty', 'statement.empty');

  const restore = await phone.intercept('getStatement', (route) =>
    route.fulfill({ status: 422, json: { errorCode: 'STATEMENT_TOO_LONG' } }),
  );
  await phone.pickDate(t('history.from'), addDays(today, -61));
  await stop('statement-too-long', 'errors.STATEMENT_TOO_LONG');
  restore();

  await phone.pickDate(t('history.from'), addDays(today, -60));
  const [printed] = await Promise.all([page.waitForEvent('popup'), phone.tap(t('statement.share'))]);
  await printed.waitForLoadState();
  await printed.pdf({ path: pdfPath, format: 'A4' });
  await printed.close();

  await phone.setOffline(true);
  await phone.pickDate(t('history.from'), addDays(today, -59));
  await stop('statement-offline', 'common.notLoaded');
}
