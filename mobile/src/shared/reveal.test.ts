import { offsetToReveal } from './reveal';

const viewport = { top: 50, bottom: 450 };
const at = (top, height = 60) => ({ top, bottom: top + height });

test.each([
  ['a field in view stays', at(200), 'focused', null, 0],
  ['a field that the footer has covered comes up', at(420), 'visited', null, 38],
  ['an error that was scrolled past comes down', at(-40), 'wrong', null, -98],
  ['a page with no notice opens at its top', at(500), 'untouched', null, 0],
  ['a field that a notice has pushed down comes up with it', at(500), 'untouched', at(300), 118],
  ['a notice far above an untouched field stays in view', at(700), 'untouched', at(60), 0],
  ['an error under the field comes up with it', at(300), 'focused', at(420), 38],
  ['the field wins where both do not fit', at(100), 'focused', at(700), 0],
])('%s', (_, field, rank, notice, offset) => expect(offsetToReveal(viewport, field, rank, notice)).toBe(offset));
