import { transfer } from '../../../test/samples';
import { storyOf } from './story';

const day = (number) => `2027-03-${number}T09:00:00.000Z`;

test('a payment that was never asked back or returned has no story', () => expect(storyOf(transfer())).toEqual([]));

test('recalls, late answers and partial returns are told in the order in which they happened', () => {
  const earlier = [
    { reason: 'wrong_amount', askedAt: day(11), lapsedAt: null, refusedAt: null },
    { reason: null, askedAt: day(13), lapsedAt: day(23), refusedAt: day(24) },
  ];
  const recall = { status: 'open', reason: 'fraud', askedAt: day(25), lapsedAt: null, refusedAt: null, earlier };
  const returns = [
    { id: 'part', amount: 1000, settledAt: day(12) },
    { id: 'rest', amount: 4000, settledAt: null },
  ];
  const told = storyOf(transfer({ recall, returns })).map((step) => step.reason ?? step.what);
  expect(told).toEqual(['out', 'wrong_amount', 'returned', 'unknown', 'unanswered', 'refused', 'fraud', 'returning']);
});
