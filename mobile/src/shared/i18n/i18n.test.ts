import { anchored } from '../direction';
import { createI18n } from './createI18n';
import { createDates } from './dates';
import { describeProblem } from './describe';
import { en } from './en';
import { fr } from './fr';
import { pt } from './pt';

const placeholders = (words) =>
  typeof words === 'string'
    ? (words.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, placeholders(inner)]));

test('each text has the same placeholders in all three languages', () => {
  expect(placeholders(en)).toEqual(placeholders(fr));
  expect(placeholders(pt)).toEqual(placeholders(fr));
});

test.each([
  [['wo', 'pt', 'fr'], 'pt'],
  [['de'], 'fr'],
  [[], 'fr'],
])('a phone in %j gets %s', (languages, expected) => expect(createI18n(languages).language).toBe(expected));

test.each([
  ['fr', 'SN', 'Hier à 23:30', '9 mars 2027 à 23:30 (UTC)'],
  ['fr', 'BJ', 'Aujourd’hui à 00:30', '10 mars 2027 à 00:30 (UTC+1)'],
  ['pt', 'GW', 'Ontem às 23:30', '9 de março de 2027 às 23:30 (UTC)'],
])('in %s, an instant is written in the time of %s', (language, country, moment, exact) => {
  const dates = createDates(createI18n([language]).t, language, country, '2027-03-10');
  expect(dates.moment('2027-03-09T23:30:00.000Z')).toBe(moment);
  expect(dates.exact('2027-03-09T23:30:00.000Z')).toBe(exact);
});

test.each([
  [
    { errorCode: 'DAILY_LIMIT_EXCEEDED', limit: 0 },
    'This is above your daily limit. You cannot send any more for now.',
  ],
  [{ errorCode: 'PIN_WRONG', triesLeft: 1 }, 'Wrong PIN. 1 try left.'],
  [{ errorCode: 'RATE_LIMITED', retryAfter: 61 }, 'Too many attempts. Wait 2 minutes.'],
  [{ errorCode: 'INSUFFICIENT_FUNDS' }, "This account's balance does not cover the amount and the fee."],
])('%j is described with its figures', (problem, text) =>
  expect(describeProblem(createI18n(['en']).t, problem)).toBe(text),
);

test('a name in a right-to-left script is isolated in its sentence, and any other is left as it is', () => {
  const sentence = (name) => createI18n(['en']).t('confirm.payPrompt', { name, amount: '500' });
  for (const name of ['محمد ولد', 'ߛߎ߬ߟߏ', '𞤀𞤤𞤭']) expect(sentence(name)).toBe(`Pay 500 to \u200e\u2068${name}\u2069`);
  expect(sentence('N’Dao & <Fils> $&')).toBe('Pay 500 to N’Dao & <Fils> $&');
  expect(['09:30 · إيجار', 'إيجار!'].map(anchored)).toEqual(['\u200e09:30 · إيجار', 'إيجار!']);
});

test.each([
  ['French', fr, / [:?!;»]|« |'|destinataire|porte-monnaie|rectifi/i],
  ['Portuguese', pt, /destinatário|celular|aplicativo|\bcontato|compartilh|registr[oa]|\btela\b|você/i],
])('%s keeps to its punctuation, and to one word for each thing', (_, words, unwanted) =>
  expect(JSON.stringify(words).match(unwanted)?.[0]).toBeUndefined(),
);
