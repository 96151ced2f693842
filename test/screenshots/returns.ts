import { SECOND } from '@kinkeli/core';
import { expect } from '@playwright/test';
import { PAYEES } from '../../dev/network/directory';
import { goHome, type Tour } from '../e2e/support/tour';

async function afterToast({ phone }: Tour, kind: string) {
  await phone.sees(phone.t(`notifications.kinds.${kind}.title`));
  await phone.page.clock.fastForward(10 * SECOND);
}

async function askForItBack(tour: Tour) {
  const { phone, stop, payee, amount, reason } = tour;
  const { t, world } = phone;
  async function sendAndAnswer(answer) {
    await phone.tap(t('returns.ask.send'));
    await expect.poll(() => world.state().recalls[0]?.status).toBe('pending');
    if (answer === 'refuse') await stop('recall-open', 'returns.story.title');
    await world.answerRecall({ endToEndId: world.state().recalls[0].endToEndId, answer });
    await afterToast(tour, answer === 'refuse' ? 'recall_refused' : 'returned');
  }
  await phone.send(PAYEES[payee].phone, amount, reason);
  await phone.tap(t('returns.ask.action'));
  await stop('recall', 'returns.ask.why');
  await phone.choose(t('returns.reasons.fraud'));
  await stop('recall-fraud', 'support.contact');
  await expect(phone.page.getByRole('radio', { checked: true })).toBeInViewport();
  await sendAndAnswer('refuse');
  await phone.tap(t('returns.ask.action'));
  await phone.choose(t('returns.reasons.not_delivered'));
  await sendAndAnswer('return');
  await stop('transaction-returned', 'returns.returned.title');
}

async function beAsked(tour: Tour) {
  const { phone, stop, customer, payee, amount, reason } = tour;
  const { t, world } = phone;
  const { endToEndId } = await world.moneyIn({ to: customer, from: payee, amount, reason });
  await afterToast(tour, 'received');
  await phone.open(PAYEES[payee].name);
  await stop('transaction-received', 'returns.give.action');
  await phone.tap(t('returns.give.action'));
  await stop('return-unasked', 'returns.give.safety');
  await goHome(phone);
  await world.recallIn({ endToEndId });
  await afterToast(tour, 'recall_received');
  await stop('home-recall', 'returns.reasons.wrong_payee');
  await phone.lookUp(PAYEES[payee].phone);
  await phone.enterAmount(amount);
  await stop('confirm-recalled', 'returns.confirm.useReturn');
  await phone.tap(t('returns.confirm.useReturn'));
  await stop('return', 'returns.give.safety');
  await phone.tap(t('returns.keep.action'));
  await stop('return-keep', 'returns.keep.confirm');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('returns.give.return'));
  await stop('confirm-return', 'returns.confirm.amount');
  await phone.confirm('returns.confirm.action');
  await stop('result-returned', 'returns.done');
}

/** The phone starts on Home, with a clock that can be moved. */
export async function visitMoneyBack(tour: Tour) {
  for (const leg of [askForItBack, beAsked]) {
    await leg(tour);
    await goHome(tour.phone);
  }
}
