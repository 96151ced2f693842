import { LANGUAGES } from '@kinkeli/core';
import { entities } from '@kinkeli/core/api';
import { expect, test } from 'vitest';
import { toGsm } from '../messaging/gsm';
import { alertText, moreNewsText } from './wording';

const ONE_SEGMENT = /^[A-Za-z\d àäåèéìñòöùüÄÅÇÉÑÖÜ.,:'+/?-]{1,160}$/;
const { shape } = entities.notification;
const OUTCOMES = [null, 'settled', 'rejected', 'failed'];

test.each(LANGUAGES)('each text in %s fits one segment, with a large amount and the longest number', (language) => {
  const facts = { amount: 999_999_999, createdAt: new Date('2027-01-12T10:00Z') };
  const reader = { language, country: 'SN' };
  const kinds = [
    ...shape.type.options.flatMap((type) => OUTCOMES.map((event) => ({ type, event }))),
    // A security notice has the longer closing words.
    ...shape.event.unwrap().options.map((event) => ({ type: 'security', event })),
  ];
  const texts = kinds.flatMap((kind) => alertText({ ...kind, ...facts }, reader, '+123456789012345') ?? []);
  expect(texts.length).toBeGreaterThan(10);
  for (const text of [...texts, moreNewsText(facts, reader)]) expect(toGsm(text)).toMatch(ONE_SEGMENT);
});
